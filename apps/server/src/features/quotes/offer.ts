import { id as idSchema, type Quote } from '@luggage/core';
import { conflict, notFound, type Refusal } from '../../errors';
import type { Services } from '../../services';
import { tripBehind } from '../trips/draft-store';
import { findDraft, ownedTrip, type StoredTrip } from '../trips/queries';
import type { DraftRow } from '../trips/tables';

export function quoteExpired(): Refusal {
  return conflict('quote_expired', 'This price has expired. Get a fresh quote before paying');
}

/** A live quote with its draft. */
export interface Offer {
  draft: DraftRow;
  quote: Quote;
  /** The scheduled trip that agreeing to it would replace. */
  scheduled: StoredTrip | undefined;
}

export async function offerIn(services: Services, draft: DraftRow, quoteId: string): Promise<Offer> {
  if (!quoteId.startsWith(draft.id)) throw notFound('quote');
  const quote = draft.quotes?.quotes.find(({ id }) => id === quoteId);
  if (!quote || Date.parse(quote.expiresAt) <= services.clock.now().getTime()) throw quoteExpired();
  const scheduled = await tripBehind(services, draft);
  if (scheduled && scheduled.status !== 'scheduled') throw quoteExpired();
  return { draft, quote, scheduled };
}

/** From a quote's id alone, which names its draft. */
export async function offerOf(services: Services, userId: string, quoteId: string): Promise<Offer> {
  const tripId = idSchema.safeParse(quoteId.split('.')[0]).data;
  if (!tripId) throw notFound('quote');
  const draft = await findDraft(services, userId, tripId);
  if (draft) return offerIn(services, draft, quoteId);
  await ownedTrip(services, userId, tripId);
  throw quoteExpired();
}
