import { type Address, type CartPrice, PAYMENT_METHODS } from '@luggage/core';
import { useState } from 'react';
import { useAddresses } from '../../data/addresses';
import { useProducts } from '../../data/bags';
import { cartBought } from '../../data/cart';
import type { InputOf } from '../../data/client';
import type { Failure } from '../../data/failure';
import { type KeyedCall, useKeyedCall } from '../../data/keyed-call';
import type { Loadable } from '../../data/loadable';
import { useAppNavigation } from '../../data/navigation';
import { useCartPrice } from '../../data/orders';
import { useAppDispatch, useAppSelector } from '../../data/store';
import { showToast } from '../../kit/toast';
import { linesOnSale } from './cart-lines';

interface Checkout {
  cart: InputOf<'previewOrder'>['body'];
  /** The saved addresses, once the catalogue is there too. */
  addresses: Loadable<Address[]>;
  address: Address | undefined;
  price: Loadable<CartPrice>;
  typedCode: string;
  setTypedCode: (text: string) => void;
  method: string;
  setMethod: (paymentMethodRef: string) => void;
  phase: KeyedCall<'placeOrder'>['phase'];
  /** The server's no, or what is missing. */
  refusal: Failure | undefined;
  pay: () => void;
}

export function useCheckout(): Checkout {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const products = useProducts();
  const addresses = useAddresses();
  const { lines, addressId, promoCode } = useAppSelector((state) => state.cart);
  const [typedCode, setTypedCode] = useState('');
  const [method, setMethod] = useState<string>(PAYMENT_METHODS[0].ref);
  const [refusal, setRefusal] = useState<Failure>();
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
    tags: ['Orders', 'Products', 'Addresses'],
    onDone(_placed, { body }) {
      dispatch(cartBought(body.lines));
      showToast('Order placed. Your receipt is on its way');
      navigation.popTo('Tabs', { screen: 'Orders' });
    },
    onRefused(failure) {
      setRefusal(failure);
      void price.refetch();
    },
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
    price,
    typedCode,
    setTypedCode,
    method,
    setMethod,
    phase: payment.phase,
    refusal: triedToPay && missing ? { kind: 'refused', code: 'incomplete', message: missing } : refusal,
    pay(): void {
      setTriedToPay(missing !== undefined);
      if (missing || !address || !price.data) return;
      setRefusal(undefined);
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
