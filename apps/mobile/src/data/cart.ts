import { CART_LIMITS, type Product, productSchema } from '@luggage/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

const cartLine = z.object({
  qty: z.int().min(1),
  /** As it was when added, so that the cart can tell of a new price and name a withdrawn product. */
  product: productSchema,
});
export type CartLine = z.infer<typeof cartLine>;

/** A stored cart that does not fit this is dropped. */
export const cartSchema = z.object({
  lines: z.array(cartLine),
  addressId: z.string().nullable(),
  promoCode: z.string().nullable(),
});

interface BoughtCart {
  lines: { bagModelId: string; qty: number }[];
  promoCode?: string | null;
}

const initialState: z.infer<typeof cartSchema> = { lines: [], addressId: null, promoCode: null };

export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    /** A quantity of 0 removes the line. */
    cartQuantitySet(cart, { payload: { product, qty } }: PayloadAction<{ product: Product; qty: number }>) {
      const at = cart.lines.findIndex((line) => line.product.id === product.id);
      const kept = qty > 0 ? [{ product, qty: Math.min(qty, CART_LIMITS.qtyPerLine) }] : [];
      if (at < 0) cart.lines.push(...kept);
      else cart.lines.splice(at, 1, ...kept);
    },
    cartAddressChosen(cart, { payload }: PayloadAction<string>) {
      cart.addressId = payload;
    },
    cartPromoChosen(cart, { payload }: PayloadAction<string | null>) {
      cart.promoCode = payload;
    },
    /** Whatever was added or chosen while the payment ran stays in the cart. */
    cartBought(cart, { payload: order }: PayloadAction<BoughtCart>) {
      const bought = new Map(order.lines.map((line) => [line.bagModelId, line.qty]));
      const lines = cart.lines
        .map(({ product, qty }) => ({ product, qty: qty - (bought.get(product.id) ?? 0) }))
        .filter((line) => line.qty > 0);
      if (lines.length === 0) return initialState;
      return { ...cart, lines, promoCode: cart.promoCode === order.promoCode ? null : cart.promoCode };
    },
  },
});

export const { cartQuantitySet, cartAddressChosen, cartPromoChosen, cartBought } = cartSlice.actions;
