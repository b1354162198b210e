import {
  type Address,
  earlyReturnProblem,
  formatAddress,
  formatDay,
  hasEnded,
  holdForSchema,
  isLate,
  type Quote,
  type QuotedTrip,
  type QuoteInput,
  recommend,
} from '@luggage/core';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { selectAddresses } from './addresses';
import { readBag } from './bag-draft';
import { call } from './client';
import { toCollectionInput } from './collection-draft';
import { type Draft, legChanged } from './draft';
import type { Leg } from './draft-schema';
import type { Failure } from './failure';
import { slotOf } from './keyed-routes';
import { selectTrip } from './known-trips';
import { legOf, legsOf } from './legs';
import { isOpen } from './pending';
import { type AppState, store } from './store';

export type Rates = NonNullable<Draft['rates']>;

interface QuoteRequest {
  body: QuoteInput;
  /** Equal for two requests that would be priced alike. */
  signature: string;
}

const quoteRequestOf = weakMapMemoize(
  (draft: Draft, addresses: Address[] | undefined, leg: Leg): QuoteRequest | null => {
    const trip = legOf(draft, leg);
    const { fromAddressId, toAddressId, needBy } = trip;
    const collection = toCollectionInput(trip.collection);
    const parcels = trip.bags.flatMap((bag) => readBag(bag).parcel ?? []);
    const holdFor = trip.holdFor.wanted ? holdForSchema.safeParse(trip.holdFor).data : null;
    if (!fromAddressId || !toAddressId || !collection || holdFor === undefined) return null;
    if (parcels.length === 0 || parcels.length < trip.bags.length) return null;
    const returnOf = leg === 'return' ? draft.rates?.answer.tripId : (draft.returnOf ?? undefined);
    const body = { fromAddressId, toAddressId, needBy, holdFor, parcels, ...collection, returnOf };
    const ends = [fromAddressId, toAddressId].map((id) => addresses?.find((address) => address.id === id));
    const places = ends.map((end) => end && [formatAddress(end), end.kind]);
    return { body, signature: JSON.stringify([body, places]) };
  },
);

/** null while the draft is incomplete. */
export function selectQuoteRequest(state: AppState, leg: Leg): QuoteRequest | null {
  return quoteRequestOf(state.draft, selectAddresses(state), leg);
}

/** The stored rates, unless the draft was edited since. */
export function selectRates(state: AppState, leg: Leg): Rates | null {
  const { rates } = legOf(state.draft, leg);
  return rates && rates.request === selectQuoteRequest(state, leg)?.signature ? rates : null;
}

/** The day on which the bags start back, whether that return is in the draft or agreed already. */
export function selectReturnDay(state: AppState): string | null {
  const { returnLeg, scheduledTripId } = state.draft;
  if (returnLeg) return returnLeg.collection.date;
  const agreed = selectTrip(state, selectTrip(state, scheduledTripId)?.returnTripId);
  return agreed && !hasEnded(agreed.status) ? agreed.shipDate : null;
}

const arrivingBy = weakMapMemoize((answer: QuotedTrip, returnDay: string | null): QuotedTrip => {
  if (!returnDay) return answer;
  const slow = answer.quotes.filter(({ estDeliveryDate }) => earlyReturnProblem(estDeliveryDate, returnDay));
  const ruledOut = slow.map(({ serviceCode, serviceName, estDeliveryDate }) => ({
    serviceCode,
    serviceName,
    reason: `Arrives ${formatDay(estDeliveryDate)}, after your return leaves on ${formatDay(returnDay)}`,
  }));
  return {
    ...answer,
    quotes: answer.quotes.filter((quote) => !slow.includes(quote)),
    unavailable: [...ruledOut, ...answer.unavailable],
  };
});

/** A leg's latest quote, in which a service that would arrive after the return has left is unavailable. */
export function selectOffer(state: AppState, leg: Leg): QuotedTrip | undefined {
  const answer = legOf(state.draft, leg).rates?.answer;
  return answer && arrivingBy(answer, leg === 'outbound' ? selectReturnDay(state) : null);
}

/** The traveller's own pick, unless it has become unavailable or too late since. Without one, the recommendation. */
export function selectChosenQuote(state: AppState, leg: Leg): Quote | undefined {
  if (!legsOf(state.draft).includes(leg)) return undefined;
  const { serviceCode, acceptedLateDate } = legOf(state.draft, leg);
  const quotes = selectOffer(state, leg)?.quotes ?? [];
  if (serviceCode === null) return recommend(quotes);
  const quote = quotes.find((each) => each.serviceCode === serviceCode);
  return quote && isLate(quote) && quote.estDeliveryDate !== acceptedLateDate ? undefined : quote;
}

/** The calls that Review's button makes. */
export const AGREEING_CALLS = ['payForTrip', 'scheduleTrip'] as const;
export type AgreeingCall = (typeof AGREEING_CALLS)[number];

/** Whether the draft is being paid for or scheduled. */
export function selectPaying(state: AppState): boolean {
  return AGREEING_CALLS.some((name) => isOpen(state.pending[slotOf(name)]));
}

const TRIP_OVER = ['not_found', 'already_booked'];
let requestsSent = 0;

export type RatesFailure = Failure & { leg: Leg };

/**
 * Prices each leg in turn, since the return names the outbound trip, and stores the answers. A reply that a newer
 * request or an edit has overtaken is dropped.
 */
export async function requestRates(): Promise<RatesFailure | undefined> {
  const ticket = ++requestsSent;
  const { draft } = store.getState();
  for (const leg of legsOf(draft)) {
    const request = selectQuoteRequest(store.getState(), leg);
    if (!request) return undefined;
    const { signature } = request;
    const body = { ...request.body, planAhead: true };
    const tripId = draft.scheduledTripId ?? legOf(draft, leg).rates?.answer.tripId;
    const overtaken = (): boolean =>
      ticket !== requestsSent || selectQuoteRequest(store.getState(), leg)?.signature !== signature;

    let outcome = await call('quoteTrip', { body: { ...body, tripId } });
    // A new trip in place of a scheduled one that has booked itself meanwhile would ship the bags twice.
    const replaceable = tripId && !draft.scheduledTripId;
    if (replaceable && !outcome.ok && TRIP_OVER.includes(outcome.failure.code) && !overtaken())
      outcome = await call('quoteTrip', { body });
    if (overtaken()) return undefined;
    if (!outcome.ok) return { ...outcome.failure, leg };
    const rates = { request: signature, answer: outcome.data, receivedAt: Date.now() };
    store.dispatch(legChanged({ leg, rates }));
  }
  return undefined;
}
