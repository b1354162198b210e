import type { Parcel, Trip } from '@luggage/core';
import { addressListApi } from './addresses';
import { bagsApi } from './bags';
import { isOnline } from './connection';
import { selectKnownTrips } from './known-trips';
import { pause } from './pause';
import { store } from './store';
import { endsWithLastEvent, selectTimeline, trackingApi } from './tracking';
import { TRIP_SCOPES, tripsApi } from './trips';

/** Before each timeline. A new device may have many to fetch, and the screens come first. */
const REST_MS = 300;

/** These lists stay subscribed until the cache is reset, so a change reloads them and never drops them. */
function subscribeToLists(): void {
  const always = { subscriptionOptions: { refetchOnReconnect: true } };
  void store.dispatch(addressListApi.endpoints.listAddresses.initiate(undefined, always));
  void store.dispatch(bagsApi.endpoints.listOwnedBags.initiate(undefined, always));
  void store.dispatch(bagsApi.endpoints.listProducts.initiate(undefined, always));
  // Home reloads these by itself.
  for (const scope of TRIP_SCOPES)
    void store.dispatch(tripsApi.endpoints.listTrips.initiate(scope, { ...always, forceRefetch: false }));
}

/** Until a bag is scanned, its trip holds the whole of its timeline. */
function lacksTimeline(parcel: Parcel): boolean {
  if (!parcel.lastEvent || parcel.lastEvent.kind === 'label_created') return false;
  const timeline = selectTimeline(store.getState(), parcel.id);
  return !timeline || !endsWithLastEvent(timeline, parcel);
}

/** One at a time, and each once. A failure is tried again when a trip is next seen. */
async function fetchMissingTimelines(): Promise<void> {
  const asked = new Set<Parcel>();
  const nextParcel = (): Parcel | undefined =>
    selectKnownTrips(store.getState())
      .flatMap((trip) => trip.parcels)
      .find((parcel) => !asked.has(parcel) && lacksTimeline(parcel));
  while (isOnline() && nextParcel()) {
    await pause(REST_MS);
    const parcel = nextParcel();
    if (!parcel) return;
    asked.add(parcel);
    await store.dispatch(
      trackingApi.endpoints.trackParcel.initiate(parcel.id, { subscribe: false, forceRefetch: true }),
    );
  }
}

/** From now on, fetches what must be readable offline, whether or not its screen is ever opened. */
export function keepReadyForOffline(): void {
  let userId: string | undefined;
  let trips: Trip[] | undefined;
  let fetching: Promise<void> | undefined;
  const follow = (): void => {
    const state = store.getState();
    if (state.user?.id !== userId) {
      userId = state.user?.id;
      if (userId) subscribeToLists();
    }
    if (selectKnownTrips(state) !== trips) {
      trips = selectKnownTrips(state);
      fetching ??= fetchMissingTimelines().finally(() => (fetching = undefined));
    }
  };
  store.subscribe(follow);
  follow();
}
