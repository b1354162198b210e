import { addWorkingDays, type CollectionOptions, hasEnded, isWorkingDay, optionsOfDays } from '@luggage/core';
import { type CollectionCheck, useCollectionCheck } from '../../../components/collection/collection-check';
import { useAddresses } from '../../../data/addresses';
import { measuredBags } from '../../../data/bag-draft';
import { useCollectionOptions } from '../../../data/collection';
import { type CollectionDraft, withFromAddress } from '../../../data/collection-draft';
import type { Leg } from '../../../data/draft-schema';
import { deadlineOfLeg, legOf } from '../../../data/legs';
import type { Loadable } from '../../../data/loadable';
import { useAppSelector } from '../../../data/store';
import { useTrip } from '../../../data/trips';
import { type Shipment, useDayEstimate } from './day-estimate';

/** A leg's collection as it is shown: its stored answers, and the app's suggestions for the rest. */
export interface CollectionPlan extends Shipment {
  leg: Leg;
  options: Loadable<CollectionOptions>;
  collection: CollectionDraft;
  /** The best day for the deadline, where there is one. */
  recommendedDay: string | undefined;
  /** Set for a return, which cannot leave before the bags have got there. */
  homeward: Homeward | undefined;
  /** The days, or the day to suggest, are still on their way. */
  loading: boolean;
  check: CollectionCheck;
}

export interface Homeward {
  notBefore: string | null;
  headsHomeOn: string | null;
}

/** The day the traveller leaves, or the next on which the carrier works, once the bags are there. */
function returnDay({ notBefore, headsHomeOn }: Homeward, options: CollectionOptions): string | undefined {
  const day = [notBefore, headsHomeOn, options.days[0]?.date].filter(Boolean).sort().at(-1) ?? undefined;
  return day && !isWorkingDay(day, options) ? addWorkingDays(day, 1, options) : day;
}

/** `wanted` is false for the return of a one-way trip, which asks the server for nothing. */
function usePlan(leg: Leg, wanted: boolean, homeward: Homeward | undefined): CollectionPlan {
  const trip = useAppSelector(({ draft }) => legOf(draft, leg));
  const addresses = useAddresses().data;
  const [from, to] = [trip.fromAddressId, trip.toAddressId].map((id) =>
    wanted ? addresses?.find((address) => address.id === id) : undefined,
  );
  const options = useCollectionOptions(from ? { query: { addressId: from.id } } : null);
  const hasDeadline = deadlineOfLeg(trip) !== null;
  const best = useDayEstimate({ trip, from, to }, hasDeadline ? 'best' : []);
  const recommendedDay = best.data?.recommended?.shipDate;

  // Suggestions are shown at once, but stored only by a change or by Continue.
  const stored = from ? withFromAddress(trip.collection, from) : trip.collection;
  const picked = stored.date !== null && !stored.dateSuggested;
  const awaitsBest = !picked && hasDeadline && !best.data && !best.failure;
  const suggested =
    options.data &&
    (homeward ? returnDay(homeward, options.data) : (recommendedDay ?? options.data.days[0]?.date));
  const collection = picked ? stored : { ...stored, date: suggested ?? null, dateSuggested: true };

  const rules = { planAhead: true, notBefore: homeward?.notBefore };
  const check = useCollectionCheck(collection, options.data, measuredBags(trip.bags), rules);
  const loading = wanted && ((!options.data && !options.failure) || awaitsBest);
  return { leg, trip, from, to, options, collection, recommendedDay, homeward, loading, check };
}

export function useCollectionPlans(): { outbound: CollectionPlan; return: CollectionPlan | undefined } {
  const roundTrip = useAppSelector(({ draft }) => draft.returnLeg !== null);
  const returnOf = useAppSelector(({ draft }) => draft.returnOf);
  const headsHomeOn = useAppSelector(({ draft }) => draft.headsHomeOn);
  const wayThere = useTrip(returnOf).data;
  const arrivesOn = wayThere && !hasEnded(wayThere.status) ? wayThere.estDeliveryDate : null;
  const outbound = usePlan('outbound', true, returnOf ? { notBefore: arrivesOn, headsHomeOn } : undefined);

  // The speed is chosen in the next step, so here only the fastest one binds the return.
  const { date } = outbound.collection;
  const wayOut = useDayEstimate(outbound, roundTrip && date && !outbound.loading ? [date] : []);
  const arrivals = optionsOfDays(wayOut.data?.days ?? []).map(({ estDeliveryDate }) => estDeliveryDate);
  const notBefore = arrivals.sort()[0] ?? (outbound.loading ? null : date);
  const back = usePlan('return', roundTrip, { notBefore, headsHomeOn });
  return { outbound, return: roundTrip ? back : undefined };
}
