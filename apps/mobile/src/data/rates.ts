import {
  type Address,
  formatAddress,
  holdForSchema,
  isLate,
  type Quote,
  type QuoteInput,
  recommend,
} from '@luggage/core';
import { createSelector } from '@reduxjs/toolkit';
import { selectAddresses } from './addresses';
import { readBag } from './bag-draft';
import { call } from './client';
import { toCollectionInput } from './collection-draft';
import { type Draft, draftChanged } from './draft';
import type { Failure } from './failure';
import { slotOf } from './keyed-routes';
import { isOpen } from './pending';
import { type AppState, store } from './store';

export type Rates = NonNullable<Draft['rates']>;

interface QuoteRequest {
  body: QuoteInput;
  /** Equal for two requests that would be priced alike. */
  signature: string;
}

function quoteRequestOf(draft: Draft, addresses: Address[] | undefined): QuoteRequest | null {
  const { fromAddressId, toAddressId, needBy } = draft;
  const collection = toCollectionInput(draft.collection);
  const parcels = draft.bags.flatMap((bag) => readBag(bag).parcel ?? []);
  const holdFor = draft.holdFor.wanted ? holdForSchema.safeParse(draft.holdFor).data : null;
  if (!fromAddressId || !toAddressId || !collection || holdFor === undefined) return null;
  if (parcels.length === 0 || parcels.length < draft.bags.length) return null;
  const body = { fromAddressId, toAddressId, needBy, holdFor, parcels, ...collection };
  const ends = [fromAddressId, toAddressId].map((id) => addresses?.find((address) => address.id === id));
  const places = ends.map((end) => end && [formatAddress(end), end.kind]);
  return { body, signature: JSON.stringify([body, places]) };
}

/** null while the draft is incomplete. */
export const selectQuoteRequest = createSelector(
  [(state: AppState) => state.draft, selectAddresses],
  quoteRequestOf,
);

/** The stored rates, unless the draft was edited since. */
export function selectRates(state: AppState): Rates | null {
  const { rates } = state.draft;
  return rates && rates.request === selectQuoteRequest(state)?.signature ? rates : null;
}

/** The traveller's own pick, unless it has become unavailable or too late since. Without one, the recommendation. */
export function chosenQuoteOf(
  quotes: Quote[],
  { serviceCode, acceptedLateDate }: Pick<Draft, 'serviceCode' | 'acceptedLateDate'>,
): Quote | undefined {
  if (serviceCode === null) return recommend(quotes);
  const quote = quotes.find((each) => each.serviceCode === serviceCode);
  return quote && isLate(quote) && quote.estDeliveryDate !== acceptedLateDate ? undefined : quote;
}

export function selectChosenQuote({ draft }: AppState): Quote | undefined {
  return chosenQuoteOf(draft.rates?.answer.quotes ?? [], draft);
}

export function selectPaying(state: AppState): boolean {
  return isOpen(state.pending[slotOf('payForTrip')]);
}

const TRIP_OVER = ['not_found', 'already_booked'];
let requestsSent = 0;

/** Prices the draft and stores the answer. A reply that a newer request or an edit has overtaken is dropped. */
export async function requestRates(): Promise<Failure | undefined> {
  const request = selectQuoteRequest(store.getState());
  if (!request) return undefined;
  const { signature } = request;
  const body = { ...request.body, planAhead: true };
  const { rates, scheduledTripId } = store.getState().draft;
  const tripId = rates?.answer.tripId ?? scheduledTripId;
  const ticket = ++requestsSent;
  const overtaken = (): boolean =>
    ticket !== requestsSent || selectQuoteRequest(store.getState())?.signature !== signature;

  let outcome = await call('quoteTrip', { body: { ...body, tripId } });
  if (tripId && !outcome.ok && TRIP_OVER.includes(outcome.failure.code) && !overtaken())
    outcome = await call('quoteTrip', { body });
  if (overtaken()) return undefined;
  if (!outcome.ok) return outcome.failure;
  store.dispatch(
    draftChanged({ rates: { request: signature, answer: outcome.data, receivedAt: Date.now() } }),
  );
  return undefined;
}
