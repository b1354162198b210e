import type { Address, CartPrice } from '@luggage/core';
import { useState } from 'react';
import { useAddresses } from '../../data/addresses';
import { useProducts } from '../../data/bags';
import { cartAddressChosen, cartQuantitySet } from '../../data/cart';
import type { InputOf } from '../../data/client';
import type { Failure } from '../../data/failure';
import { type CallPhase, useKeyedCall } from '../../data/keyed-call';
import type { Loadable } from '../../data/loadable';
import { useAppNavigation } from '../../data/navigation';
import { useCartPrice } from '../../data/orders';
import { store, useAppSelector } from '../../data/store';
import { linesOnSale } from './cart-lines';

interface Checkout {
  cart: InputOf<'previewOrder'>['body'];
  /** The saved addresses, once the catalogue is there too. */
  addresses: Loadable<Address[]>;
  address: Address | undefined;
  chooseAddress: (addressId: string) => void;
  price: Loadable<CartPrice>;
  typedCode: string;
  setTypedCode: (text: string) => void;
  method: string;
  setMethod: (paymentMethodRef: string) => void;
  phase: CallPhase;
  /** The open payment is for the cart as it was before. */
  payingEarlierCart: boolean;
  /** The server's no, or what is missing. */
  refusal: Failure | undefined;
  clearRefusal: () => void;
  pay: () => void;
}

export function useCheckout(): Checkout {
  const navigation = useAppNavigation();
  const products = useProducts();
  const addresses = useAddresses();
  const { lines, addressId, promoCode } = useAppSelector((state) => state.cart);
  const [typedCode, setTypedCode] = useState('');
  const [method, setMethod] = useState('');
  const [triedToPay, setTriedToPay] = useState(false);

  const saved = addresses.data ?? [];
  const address = saved.find(({ id }) => id === addressId) ?? saved.find(({ isDefault }) => isDefault);
  const cart = {
    lines: linesOnSale(lines, products.data).map(({ bagModelId, qty }) => ({ bagModelId, qty })),
    shipToAddressId: address?.id,
    promoCode,
  };
  const price = useCartPrice(cart.lines.length > 0 ? { body: cart } : null);

  const payment = useKeyedCall('placeOrder', {
    onDone() {
      if (store.getState().cart.lines.length === 0) navigation.popTo('Tabs', { screen: 'Orders' });
    },
    onRefused: () => void price.refetch(),
  });

  function whatIsMissing(): string | undefined {
    if (!address) return 'Choose or add the address to ship to.';
    if (typedCode.trim()) return 'Apply your promo code first, or clear it.';
    return price.failure?.message;
  }
  const missing = whatIsMissing();

  return {
    cart,
    addresses: products.data ? addresses : { ...products, data: undefined },
    address,
    chooseAddress: (id) => void store.dispatch(cartAddressChosen(id)),
    price,
    typedCode,
    setTypedCode,
    method,
    setMethod,
    phase: payment.phase,
    payingEarlierCart:
      !!payment.request && JSON.stringify(payment.request.body.lines) !== JSON.stringify(cart.lines),
    refusal:
      triedToPay && missing ? { kind: 'refused', code: 'incomplete', message: missing } : payment.refusal,
    clearRefusal: payment.clearRefusal,
    pay(): void {
      setTriedToPay(missing !== undefined);
      if (missing || !address || !price.data) return;
      // What is no longer sold goes now, so that whatever is in the cart afterwards was added since.
      for (const { product } of lines)
        if (!products.data?.some(({ id }) => id === product.id))
          store.dispatch(cartQuantitySet({ product, qty: 0 }));
      payment.start({
        body: {
          ...cart,
          shipToAddressId: address.id,
          paymentMethodRef: method,
          expectedTotalCents: price.data.dueNowCents,
          expectedLaterCents: price.data.dueLaterCents,
        },
      });
    },
  };
}
