import { isActiveTrip, isBookedTrip, type Page, type Trip } from '@luggage/core';
import type { UnknownAction } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { api } from './api';
import { type Answer, BY_CURSOR, request } from './endpoints';
import { pagesHook, queryHook } from './hooks';
import { selectKnownTrips, selectTrip, tripGone, tripSeen, tripsSeen } from './known-trips';
import type { Loadable, PagedLoadable } from './loadable';
import { type AppState, store, useAppSelector } from './store';

export const TRIP_SCOPES = ['active', 'past'] as const;
export type TripScope = (typeof TRIP_SCOPES)[number];

export function scopeOf({ status }: Trip): TripScope | undefined {
  if (status === 'scheduled') return 'active';
  if (!isBookedTrip(status)) return undefined;
  return isActiveTrip(status) ? 'active' : 'past';
}

/** The known trips that belong in a list, down to the last that it has loaded. */
function tripsIn(scope: TripScope, known: Trip[], lastId = ''): Trip[] {
  return known.filter((trip) => scopeOf(trip) === scope && trip.id >= lastId);
}

/** Asks for a trip, and shows the answer everywhere. */
export async function loadTrip(id: string): Promise<Answer<null>> {
  const { error } = await request('getTrip', tripSeen)({ params: { id } });
  if (error?.code === 'not_found') store.dispatch(tripGone(id));
  return error ? { error } : { data: null };
}

async function loadPage(scope: TripScope, cursor: string): Promise<Answer<Page<string>>> {
  const list = request('listTrips', ({ items }) => tripsSeen(items));
  const page = await list({ query: { scope, cursor: cursor || undefined } });
  if (page.error) return page;
  const { nextCursor } = page.data;
  const ids = page.data.items.map(({ id }) => id);
  // A trip that we expected on this page has moved to the other list, perhaps too far down to be seen there.
  const moved = tripsIn(
    scope,
    selectKnownTrips(store.getState()),
    nextCursor ? ids.at(-1) : undefined,
  ).filter(({ id }) => !ids.includes(id) && (!cursor || id < (ids[0] ?? '')));
  await Promise.all(moved.map(({ id }) => loadTrip(id)));
  return { data: { items: ids, nextCursor } };
}

/** Home sorts these by their next event, and the nearest may be on the server's last page. */
async function loadAllActive(cursor: string): Promise<Answer<Page<string>>> {
  const page = await loadPage('active', cursor);
  if (page.error || !page.data.nextCursor) return page;
  const rest = await loadAllActive(page.data.nextCursor);
  return rest.error ? rest : { data: { items: [...page.data.items, ...rest.data.items], nextCursor: null } };
}

/** These hold how loading went, and a list's ids. The trips themselves are in `known-trips.ts`. */
export const tripsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listTrips: build.infiniteQuery<Page<string>, TripScope, string>({
      queryFn: ({ queryArg, pageParam }) =>
        queryArg === 'active' ? loadAllActive(pageParam) : loadPage(queryArg, pageParam),
      infiniteQueryOptions: BY_CURSOR,
      providesTags: ['Trips'],
    }),
    getTrip: build.query({ queryFn: loadTrip, providesTags: ['Trips'] }),
  }),
});

const useTripIds = pagesHook(tripsApi.useListTripsInfiniteQuery);
const useTripLoading = queryHook(tripsApi.useGetTripQuery);

/** A trip's own status decides which list shows it, so it moves as soon as any answer changes it. */
export function useTrips(scope: TripScope): PagedLoadable<Trip> {
  const list = useTripIds(scope);
  const known = useAppSelector(selectKnownTrips);
  const { data: ids, hasMore } = list;
  const data = useMemo(
    () => ids && tripsIn(scope, known, hasMore ? ids.at(-1) : undefined),
    [ids, hasMore, scope, known],
  );
  return { ...list, data };
}

/** The newest copy, whichever answer brought it, so it opens at once and offline. */
export function useTrip(tripId: string | null | undefined, options?: { pollMs?: number }): Loadable<Trip> {
  const loading = useTripLoading(tripId ?? null, options);
  return { ...loading, data: useAppSelector((state) => selectTrip(state, tripId)) };
}

export function selectFirstPage(state: AppState, scope: TripScope): Page<string> | undefined {
  return tripsApi.endpoints.listTrips.select(scope)(state).data?.pages[0];
}

export function firstPageKnown(scope: TripScope, page: Page<string>): UnknownAction {
  const value = { pages: [page], pageParams: [BY_CURSOR.initialPageParam] };
  return tripsApi.util.upsertQueryEntries([{ endpointName: 'listTrips', arg: scope, value }]);
}
