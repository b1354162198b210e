import type { Parcel, ParcelTracking } from '@luggage/core';
import { api } from './api';
import type { InputOf } from './client';
import { type Answer, request } from './endpoints';
import type { Failure } from './failure';
import { mutationHook, queryHook } from './hooks';
import { selectKnownTrips, tripSeen } from './known-trips';
import { type AppState, store } from './store';
import { loadTrip } from './trips';

/** What an answer with `checkFailed` means to the traveller. */
export const CARRIER_SILENT: Failure = {
  kind: 'server',
  code: 'check_failed',
  message: 'The carrier didn’t answer, so this is the last that we heard.',
};

/** Whether the timeline and the trip agree on where a parcel is. */
export function endsWithLastEvent({ events }: ParcelTracking, { lastEventAt }: Parcel): boolean {
  return (events.at(-1)?.occurredAt ?? null) === lastEventAt;
}

/** Asks the carrier, so it may learn what the trip does not know yet. */
async function loadTimeline(id: string): Promise<Answer<ParcelTracking & { checkFailed?: boolean }>> {
  const answer = await request('trackParcel')({ params: { id } });
  if (answer.error) return answer;
  const parcel = selectKnownTrips(store.getState())
    .flatMap((trip) => trip.parcels)
    .find((one) => one.id === id);
  if (parcel && !endsWithLastEvent(answer.data, parcel)) void loadTrip(parcel.tripId);
  return answer;
}

async function trackTrip(input: InputOf<'trackTrip'>): Promise<Answer<null>> {
  const answer = await request('trackTrip', tripSeen)(input);
  if (answer.error) return answer;
  return answer.data.checkFailed ? { error: CARRIER_SILENT } : { data: null };
}

export const trackingApi = api.injectEndpoints({
  endpoints: (build) => ({
    // No tag: RTK Query drops an invalidated entry that no screen shows, and this one is read offline.
    trackParcel: build.query({ queryFn: loadTimeline, keepUnusedDataFor: Infinity }),
    trackTrip: build.mutation({ queryFn: trackTrip }),
  }),
});

export function selectTimeline(state: Pick<AppState, 'api'>, parcelId: string): ParcelTracking | undefined {
  return trackingApi.endpoints.trackParcel.select(parcelId)(state).data;
}

export const useParcelTracking = queryHook(trackingApi.useTrackParcelQuery);
export const useTrackTrip = mutationHook(trackingApi.useTrackTripMutation);
