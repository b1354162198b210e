import { id as idSchema, tripTotals, type Quote, type TripCosts, type TripTotals } from '@luggage/core';
import { conflict, notFound, type Refusal } from '../../errors';
import type { Services } from '../../services';
import { usablePromo } from '../promos/promos';
import { ownedTrip } from '../trips/queries';
import type { TripRow } from '../trips/tables';

export interface Offer {
  quote: Quote;
  costs: TripCosts;
  totals: TripTotals;
}

export function quoteExpired(): Refusal {
  return conflict('quote_expired', 'This price has expired. Get a fresh quote before paying');
}

/** A live quote with a promo code applied: the same sum for previewing and for paying. */
export async function offerOf(
  services: Services,
  trip: TripRow,
  quoteId: string,
  promoCode: string | null,
): Promise<Offer> {
  if (!quoteId.startsWith(trip.id)) throw notFound('quote');
  const quote = trip.quotes?.quotes.find(({ id }) => id === quoteId);
  if (!quote || Date.parse(quote.expiresAt) <= services.clock.now().getTime()) throw quoteExpired();
  const promo = promoCode ? await usablePromo(services, promoCode, 'trip') : null;
  const costs = { parcels: quote.parcels, pickupCents: quote.pickupCents, taxRatePpm: trip.taxRatePpm };
  return { quote, costs, totals: tripTotals(costs, promo) };
}

export async function tryPromo(
  services: Services,
  userId: string,
  quoteId: string,
  code: string,
): Promise<TripTotals> {
  const tripId = idSchema.safeParse(quoteId.split('.')[0]).data;
  if (!tripId) throw notFound('quote');
  return (await offerOf(services, await ownedTrip(services, userId, tripId), quoteId, code)).totals;
}
