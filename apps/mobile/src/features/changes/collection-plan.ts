import type { CollectionOptions, DropoffBag, Trip } from '@luggage/core';
import { type CollectionCheck, useCollectionCheck } from '../../components/collection/collection-check';
import { useCollectionOptions } from '../../data/collection';
import { type CollectionDraft, collectionOfTrip, toCollectionInput } from '../../data/collection-draft';
import type { Loadable } from '../../data/loadable';
import { isHandoverOver } from '../../data/trip-state';

export function isTripsOwn(draft: CollectionDraft, trip: Trip): boolean {
  return (
    JSON.stringify(toCollectionInput(draft)) === JSON.stringify(toCollectionInput(collectionOfTrip(trip)))
  );
}

/** At the trip's own From address, unless it is being changed to a saved one. */
export function useTripOptions(trip: Trip, newFromId?: string): Loadable<CollectionOptions> {
  return useCollectionOptions({
    query: newFromId ? { addressId: newFromId } : { addressId: trip.fromAddressId, tripId: trip.id },
  });
}

/** A pickup stands on its own day, when the carrier takes no new ones, so that day can be kept. */
export function withStandingDay(options: CollectionOptions, trip: Trip): CollectionOptions {
  const { pickupDate: date } = trip;
  const stands = date && !isHandoverOver(trip) && options.days.every((day) => day.date > date);
  return stands ? { ...options, days: [{ date }, ...options.days] } : options;
}

/** Later days pass, since the preview answers them with a way on. */
export function useChangeCheck(
  trip: Trip,
  draft: CollectionDraft,
  options: CollectionOptions | undefined,
  bags: readonly DropoffBag[],
): CollectionCheck {
  return useCollectionCheck(draft, options && withStandingDay(options, trip), bags, { planAhead: true });
}
