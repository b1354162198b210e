import type { Trip } from '@luggage/core';
import { useMemo } from 'react';
import { pagedQuery, query } from './endpoints';
import type { Loadable, PagedLoadable } from './loadable';
import { type TripScope, tripSeen, tripsSeen } from './saved';
import { useAppSelector } from './store';

const useTripPages = pagedQuery('listTrips', {
  tags: ['Trips'],
  keep: (page, input) => tripsSeen({ scope: input.query.scope ?? 'active', trips: page.items }),
});
const useOneTrip = query('getTrip', { tags: ['Trips'], keep: tripSeen });

export function useTrips(scope: TripScope): PagedLoadable<Trip> {
  const pages = useTripPages({ query: { scope } });
  const ids = useAppSelector((state) => state.saved.tripIds[scope]);
  const trips = useAppSelector((state) => state.saved.trips);
  const saved = useMemo(() => {
    const byId = new Map(trips.map((trip) => [trip.id, trip]));
    return ids?.flatMap((id) => byId.get(id) ?? []);
  }, [ids, trips]);
  return { ...pages, data: pages.data ?? saved };
}

/** The copy seen last, whether a list, this query or a `tripSeen` brought it, so it opens at once and offline. */
export function useTrip(tripId: string | null | undefined, options?: { pollMs?: number }): Loadable<Trip> {
  const loaded = useOneTrip(tripId ? { params: { id: tripId } } : null, options);
  const saved = useAppSelector((state) => state.saved.trips.find((trip) => trip.id === tripId));
  return { ...loaded, data: saved ?? loaded.data };
}
