import {
  CART_LIMITS,
  formatCents,
  orderLineOf,
  priceCart,
  sum,
  type CartInput,
  type CartPrice,
  type OrderLine,
  type PostalAddress,
} from '@luggage/core';
import { eq, inArray } from 'drizzle-orm';
import { invalid } from '../../errors';
import type { Services } from '../../services';
import { ownedAddress } from '../addresses/addresses';
import { bagModels } from '../bags/tables';
import { usablePromo } from '../promos/promos';
import { taxRates } from '../taxes/tables';

/** At today's prices. A product that is listed twice becomes one line. */
async function freezeLines({ db }: Services, wanted: CartInput['lines']): Promise<OrderLine[]> {
  const ids = wanted.map((line) => line.bagModelId);
  const products = await db.orm.select().from(bagModels).where(inArray(bagModels.id, ids));
  return [...new Set(ids)].map((id) => {
    const path = `lines.${ids.indexOf(id)}`;
    const product = products.find((candidate) => candidate.id === id);
    if (!product?.active) {
      const message = `${product?.name ?? 'This product'} is no longer sold. Remove it from your cart`;
      throw invalid({ [`${path}.bagModelId`]: message }, 'product_unavailable');
    }
    const qty = sum(wanted.filter((line) => line.bagModelId === id).map((line) => line.qty));
    if (qty > CART_LIMITS.qtyPerLine)
      throw invalid({ [`${path}.qty`]: `An order holds at most ${CART_LIMITS.qtyPerLine} of one product` });
    return orderLineOf(product, qty);
  });
}

export async function goodsTaxPpm({ db }: Services, { state }: PostalAddress): Promise<number> {
  const [rates] = await db.orm.select().from(taxRates).where(eq(taxRates.state, state));
  return rates?.goodsPpm ?? 0;
}

export async function priceOf(
  services: Services,
  userId: string,
  { lines, promoCode }: CartInput,
  shipTo: PostalAddress | null,
): Promise<CartPrice> {
  const price = priceCart(
    await freezeLines(services, lines),
    promoCode ? await usablePromo(services, userId, promoCode, 'shop') : null,
    shipTo ? await goodsTaxPpm(services, shipTo) : 0,
  );
  if (price.subtotalCents > CART_LIMITS.subtotalCents)
    throw invalid({ lines: `One checkout can come to at most ${formatCents(CART_LIMITS.subtotalCents)}` });
  return price;
}

export async function previewOrder(services: Services, userId: string, cart: CartInput): Promise<CartPrice> {
  const address = cart.shipToAddressId ? await ownedAddress(services, userId, cart.shipToAddressId) : null;
  return priceOf(services, userId, cart, address?.postal ?? null);
}
