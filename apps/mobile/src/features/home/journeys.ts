import { daysBetween, type Trip } from '@luggage/core';
import { useMemo } from 'react';
import type { PagedLoadable } from '../../data/loadable';
import { type TripScope, useTrips } from '../../data/trips';
import { nextEventOf } from './next-event';

/** One trip, or both legs of a round trip with the outbound first. */
export interface Journey {
  id: string;
  legs: Trip[];
}

/** Those that need the traveller, then the rest by the day of their next event. */
function byWhatIsNext(trips: Trip[]): Trip[] {
  return trips
    .map((trip) => ({ trip, ...nextEventOf(trip) }))
    .sort((one, other) => Number(!one.urgent) - Number(!other.urgent) || daysBetween(other.day, one.day))
    .map(({ trip }) => trip);
}

/** A round trip takes the place of whichever leg comes first in the list. */
function paired(trips: Trip[]): Journey[] {
  const byId = new Map<string | null, Trip>(trips.map((trip) => [trip.id, trip]));
  const byReturnId = new Map(trips.map((trip) => [trip.returnTripId, trip]));
  const journeys = new Map<string, Trip[]>();
  for (const trip of trips) {
    const outbound = byReturnId.get(trip.id) ?? trip;
    const back = byId.get(outbound.returnTripId);
    journeys.set(outbound.id, back ? [outbound, back] : [outbound]);
  }
  return [...journeys].map(([id, legs]) => ({ id, legs }));
}

export function useJourneys(scope: TripScope): PagedLoadable<Journey> {
  const list = useTrips(scope);
  const trips = list.data;
  const data = useMemo(
    () => trips && paired(scope === 'active' ? byWhatIsNext(trips) : trips),
    [trips, scope],
  );
  return { ...list, data };
}
