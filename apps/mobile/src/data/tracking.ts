import type { Parcel, ParcelTracking } from '@luggage/core';
import { api } from './api';
import { type Answer, request } from './endpoints';
import { mutationHook, queryHook } from './hooks';
import { selectKnownTrips, tripSeen } from './known-trips';
import { type AppState, store } from './store';
import { loadTrip } from './trips';

/** Whether the timeline and the trip agree on where a parcel is. */
export function endsWithLastEvent({ events }: ParcelTracking, { lastEventAt }: Parcel): boolean {
  return (events.at(-1)?.occurredAt ?? null) === lastEventAt;
}

/** Asks the carrier, so it may learn what the trip does not know yet. */
async function loadTimeline(id: string): Promise<Answer<ParcelTracking>> {
  const answer = await request('trackParcel')({ params: { id } });
  if (answer.error) return answer;
  const parcel = selectKnownTrips(store.getState())
    .flatMap((trip) => trip.parcels)
    .find((one) => one.id === id);
  if (parcel && !endsWithLastEvent(answer.data, parcel)) void loadTrip(parcel.tripId);
  return answer;
}

export const trackingApi = api.injectEndpoints({
  endpoints: (build) => ({
    // No tag: RTK Query drops an invalidated entry that no screen shows, and this one is read offline.
    trackParcel: build.query({ queryFn: loadTimeline, keepUnusedDataFor: Infinity }),
    trackTrip: build.mutation({ queryFn: request('trackTrip', tripSeen) }),
  }),
});

export function selectTimeline(state: Pick<AppState, 'api'>, parcelId: string): ParcelTracking | undefined {
  return trackingApi.endpoints.trackParcel.select(parcelId)(state).data;
}

export const useParcelTracking = queryHook(trackingApi.useTrackParcelQuery);
export const useTrackTrip = mutationHook(trackingApi.useTrackTripMutation);
