import type { Trip } from '@luggage/core';
import { createSelector, type UnknownAction } from '@reduxjs/toolkit';
import { api } from './api';
import type { AppState } from './store';

export interface KnownTrip {
  trip: Trip;
  /** By this device's clock, where the trip's `asOf` is by the server's. */
  receivedAt: number;
}
type TripsById = Record<string, KnownTrip>;

const NONE: TripsById = {};

/** Every answer that holds a trip puts it into this one entry, and every screen reads it from there. */
const knownTripsApi = api.injectEndpoints({
  endpoints: (build) => ({
    knownTrips: build.query<TripsById, void>({
      queryFn: () => ({ data: NONE }),
      keepUnusedDataFor: Infinity,
      merge(known, arrived) {
        for (const [id, copy] of Object.entries(arrived)) {
          // A slow reply must not undo a newer one.
          const overtaken = copy.trip.asOf < (known[id]?.trip.asOf ?? '');
          if (!overtaken) known[id] = copy;
        }
      },
    }),
  }),
});

export function tripsKnown(copies: KnownTrip[]): UnknownAction {
  const value = Object.fromEntries(copies.map((copy) => [copy.trip.id, copy]));
  return knownTripsApi.util.upsertQueryEntries([{ endpointName: 'knownTrips', arg: undefined, value }]);
}

/** Shows these trips wherever they belong, offline too. */
export function tripsSeen(trips: Trip[]): UnknownAction {
  return tripsKnown(trips.map((trip) => ({ trip, receivedAt: Date.now() })));
}

export function tripSeen(trip: Trip): UnknownAction {
  return tripsSeen([trip]);
}

export function tripGone(id: string): ReturnType<typeof knownTripsApi.util.updateQueryData> {
  return knownTripsApi.util.updateQueryData('knownTrips', undefined, (known) => void delete known[id]);
}

const selectEntry = knownTripsApi.endpoints.knownTrips.select();

export function selectTripsById(state: AppState): TripsById {
  return selectEntry(state).data ?? NONE;
}

export function selectTrip(state: AppState, id: string | null | undefined): Trip | undefined {
  return selectTripsById(state)[id ?? '']?.trip;
}

/** Newest first, as the server lists them: ids grow with time. */
export const selectKnownTrips = createSelector([selectTripsById], (known) =>
  Object.values(known)
    .map(({ trip }) => trip)
    .sort((one, other) => (one.id < other.id ? 1 : -1)),
);
