import { splitDiscount, tripTotals, type Discount, type PromoTrial, type TripTotals } from '@luggage/core';
import type { Services } from '../../services';
import { usablePromo } from '../promos/promos';
import { offerOf, type Offer } from './offer';

/** A scheduled trip's own code needs no new use, and keeps its terms even if it has expired since. */
export function heldDiscount(offer: Offer | undefined, code: string | null): Discount | null {
  return offer?.scheduled?.promoCode === code ? offer.scheduled.price.discount : null;
}

/** What a code takes off a trip, and off the return that is agreed with it. */
export async function discountsFor(
  services: Services,
  code: string | null,
  outbound: Offer,
  back?: Offer,
): Promise<[outbound: Discount | null, back: Discount | null]> {
  if (!code) return [null, null];
  const held = heldDiscount(outbound, code);
  const heldByReturn = heldDiscount(back, code);
  // Legs that took a use each are split afresh, since together they keep only one.
  if (held && heldByReturn && back?.scheduled?.promoSharedWith) return [held, heldByReturn];
  const { percentOff, amountOffCents } =
    held ?? (await usablePromo(services, outbound.draft.userId, code, 'trip'));
  const discount = { percentOff, amountOffCents };
  return back ? splitDiscount(discount, outbound.quote.subtotalCents) : [discount, null];
}

type Discounted = Pick<TripTotals, 'discountCents' | 'taxCents' | 'totalCents'>;

function discounted({ quote, draft }: Offer, discount: Discount | null): Discounted {
  const { discountCents, taxCents, totalCents } = tripTotals(
    { ...quote, taxRatePpm: draft.taxRatePpm },
    discount,
  );
  return { discountCents, taxCents, totalCents };
}

export async function tryPromo(
  services: Services,
  userId: string,
  { code, quoteId, returnQuoteId }: PromoTrial,
): Promise<Discounted & { code: string; returnLeg?: Discounted }> {
  const outbound = await offerOf(services, userId, quoteId);
  const back = returnQuoteId ? await offerOf(services, userId, returnQuoteId) : undefined;
  const [there, home] = await discountsFor(services, code, outbound, back);
  return { code, ...discounted(outbound, there), returnLeg: back && discounted(back, home) };
}
