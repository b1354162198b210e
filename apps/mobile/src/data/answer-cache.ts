import {
  addressSchema,
  LIMITS,
  ownedBagSchema,
  pageOf,
  parcelTrackingSchema,
  productSchema,
  tripSchema,
} from '@luggage/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSelector, type UnknownAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { z } from 'zod';
import { addressListApi, selectAddresses } from './addresses';
import { bagsApi } from './bags';
import { selectKnownTrips, selectTripsById, tripsKnown } from './known-trips';
import { labelFilesOf } from './label-files';
import { type AppState, store } from './store';
import { selectTimeline, trackingApi } from './tracking';
import { firstPageKnown, selectFirstPage } from './trips';
import { STORAGE_VERSION, upgradeAnswers, upgradeLabels } from './upgrade';

// A record of its own: it is large, and the account's record is rewritten on every keystroke.
const KEY = 'saved-answers';

/** How many trips are kept beyond a page of each list. */
const UNLISTED_TRIPS = 20;

interface SavedAnswer {
  select: (state: AppState) => unknown;
  /** Ignores a value that does not fit. */
  restore: (stored: unknown) => void;
}

function saved<Value>(
  schema: z.ZodType<Value>,
  select: (state: AppState) => Value | undefined,
  putBack: (value: Value) => UnknownAction,
): SavedAnswer {
  return {
    select,
    restore(stored) {
      const { success, data } = schema.safeParse(stored);
      if (success) store.dispatch(putBack(data));
    },
  };
}

const selectActivePage = (state: AppState): ReturnType<typeof selectFirstPage> =>
  selectFirstPage(state, 'active');
const selectPastPage = (state: AppState): ReturnType<typeof selectFirstPage> =>
  selectFirstPage(state, 'past');

const selectSavedTrips = createSelector(
  [selectTripsById, selectActivePage, selectPastPage],
  (known, active, past) => {
    // The active list is loaded whole, and each stored trip slows the next start.
    const shipDay = (id: string): number => Date.parse(known[id]?.trip.shipDate ?? '');
    const soonest = [...(active?.items ?? [])].sort((one, other) => shipDay(one) - shipDay(other));
    const listed = new Set([...soonest.slice(0, LIMITS.pageSize), ...(past?.items ?? [])]);
    let room = UNLISTED_TRIPS;
    return Object.values(known)
      .sort((one, other) => other.receivedAt - one.receivedAt)
      .filter(({ trip }) => listed.has(trip.id) || room-- > 0);
  },
);

const selectSavedTimelines = createSelector(
  [selectSavedTrips, (state: AppState) => state.api],
  (trips, api) => {
    // This runs at every change of the cache, and most parcels have no timeline to look up.
    const cached = new Set(trackingApi.util.selectCachedArgsForQuery({ api }, 'trackParcel'));
    return Object.fromEntries(
      trips
        .flatMap(({ trip }) => trip.parcels)
        .flatMap(({ id }) => {
          const timeline = cached.has(id) && selectTimeline({ api }, id);
          return timeline ? [[id, timeline] as const] : [];
        }),
    );
  },
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

const { listOwnedBags, listProducts } = bagsApi.endpoints;
const selectOwnedBags = listOwnedBags.select();
const selectProducts = listProducts.select();

/** The part of the cache that is stored, and so all that can be read offline after a restart. */
const ALLOW_LIST = {
  trips: saved(z.array(z.object({ trip: tripSchema, receivedAt: z.number() })), selectSavedTrips, tripsKnown),
  activeTrips: saved(pageOf(z.string()), selectActivePage, (page) => firstPageKnown('active', page)),
  pastTrips: saved(pageOf(z.string()), selectPastPage, (page) => firstPageKnown('past', page)),
  timelines: saved(z.record(z.string(), parcelTrackingSchema), selectSavedTimelines, (timelines) =>
    trackingApi.util.upsertQueryEntries(
      Object.entries(timelines).map(([arg, value]) => ({ endpointName: 'trackParcel' as const, arg, value })),
    ),
  ),
  addresses: saved(z.array(addressSchema), selectAddresses, (value) =>
    addressListApi.util.upsertQueryEntries([{ endpointName: 'listAddresses', arg: undefined, value }]),
  ),
  ownedBags: saved(
    z.array(ownedBagSchema),
    (state) => selectOwnedBags(state).data,
    (value) => bagsApi.util.upsertQueryEntries([{ endpointName: 'listOwnedBags', arg: undefined, value }]),
  ),
  products: saved(
    z.array(productSchema),
    (state) => selectProducts(state).data,
    (value) => bagsApi.util.upsertQueryEntries([{ endpointName: 'listProducts', arg: undefined, value }]),
  ),
};

const recordSchema = z.object({
  version: z.int(),
  userId: z.string(),
  answers: z.record(z.string(), z.unknown()),
});

function selectAnswers(state: AppState): Record<string, unknown> {
  return Object.fromEntries(Object.entries(ALLOW_LIST).map(([name, { select }]) => [name, select(state)]));
}

/** Gives nothing if the record is missing or unreadable. */
async function readRecord(): Promise<z.infer<typeof recordSchema> | undefined> {
  try {
    return recordSchema.parse(upgradeAnswers(JSON.parse((await AsyncStorage.getItem(KEY)) ?? '')));
  } catch {
    return undefined;
  }
}

/** Without a user, erases the record. A failed write only leaves less to read offline. */
function writeRecord(userId: string | undefined, answers: Record<string, unknown>): void {
  const written = userId
    ? AsyncStorage.setItem(KEY, JSON.stringify({ version: STORAGE_VERSION, userId, answers }))
    : AsyncStorage.removeItem(KEY);
  written.catch(() => undefined);
}

/** Puts the user's stored answers into the cache, and from then on stores each change to them. */
export async function restoreAnswers(): Promise<void> {
  const record = await readRecord();
  if (record && record.userId === store.getState().user?.id) {
    for (const [name, { restore }] of Object.entries(ALLOW_LIST)) restore(record.answers[name]);
    // A label that cannot be moved is downloaded again.
    await upgradeLabels(() => selectKnownTrips(store.getState()).flatMap(labelFilesOf), record.version).catch(
      () => undefined,
    );
  }

  let written = { userId: record?.userId, answers: selectAnswers(store.getState()) };
  store.subscribe(() => {
    const state = store.getState();
    const [userId, answers] = [state.user?.id, selectAnswers(state)];
    if (userId === written.userId && shallowEqual(answers, written.answers)) return;
    written = { userId, answers };
    writeRecord(userId, answers);
  });
}
