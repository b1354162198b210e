import { id as idSchema, tripTotals, type Quote, type TripTotals } from '@luggage/core';
import { conflict, notFound, type Refusal } from '../../errors';
import type { Services } from '../../services';
import { usablePromo } from '../promos/promos';
import { findDraft, ownedTrip } from '../trips/queries';
import type { DraftRow } from '../trips/tables';

export function quoteExpired(): Refusal {
  return conflict('quote_expired', 'This price has expired. Get a fresh quote before paying');
}

export function liveQuote({ clock }: Services, draft: DraftRow, quoteId: string): Quote {
  if (!quoteId.startsWith(draft.id)) throw notFound('quote');
  const quote = draft.quotes?.quotes.find(({ id }) => id === quoteId);
  if (!quote || Date.parse(quote.expiresAt) <= clock.now().getTime()) throw quoteExpired();
  return quote;
}

/** The draft that a quote's id names. */
export async function draftOfQuote(services: Services, userId: string, quoteId: string): Promise<DraftRow> {
  const tripId = idSchema.safeParse(quoteId.split('.')[0]).data;
  if (!tripId) throw notFound('quote');
  const draft = await findDraft(services, userId, tripId);
  if (draft) return draft;
  await ownedTrip(services, userId, tripId);
  throw quoteExpired();
}

export async function tryPromo(
  services: Services,
  userId: string,
  quoteId: string,
  code: string,
): Promise<TripTotals> {
  const draft = await draftOfQuote(services, userId, quoteId);
  const quote = liveQuote(services, draft, quoteId);
  return tripTotals({ ...quote, taxRatePpm: draft.taxRatePpm }, await usablePromo(services, code, 'trip'));
}
