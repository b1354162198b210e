import { isActiveTrip, type Trip } from '@luggage/core';
import { labelShelf } from '../device/label-shelf';
import { isOnline, onConnectionChange } from './connection';
import type { Outcome } from './failure';
import { selectKnownTrips } from './known-trips';
import { type LabelFile, labelFilesOf } from './label-files';
import { pause } from './pause';
import { store } from './store';
import { loadTrip } from './trips';

/** Before each trip's files. A new device may have hundreds to fetch, and the screens come first. */
const REST_MS = 1_000;

const RECEIPTS = 'receipts/';

const NOT_SAVED = unavailable('not_saved', 'The file couldn’t be saved. Free some space on this device.');
const WITHDRAWN = unavailable('label_withdrawn', 'This label is no longer available.');

const downloads = new Map<string, Promise<Outcome<unknown>>>();

let holds = 0;

const knownTrips = (): Trip[] => selectKnownTrips(store.getState());
const isSignedIn = (): boolean => !!store.getState().user;
const allowedKeys = (trips: Trip[]): Set<string> =>
  new Set(trips.flatMap(labelFilesOf).map(({ key }) => key));

function unavailable(code: string, message: string): Outcome<string> {
  return { ok: false, failure: { kind: 'refused', code, message } };
}

async function downloadToShelf({ tripId, key, download }: LabelFile): Promise<Outcome<unknown>> {
  const outcome = await download();
  if (!outcome.ok) {
    if (outcome.failure.code === 'label_voided') await loadTrip(tripId);
    return outcome;
  }
  if (!allowedKeys(knownTrips().filter(({ id }) => id === tripId)).has(key)) return WITHDRAWN;
  await labelShelf.put(key, outcome.data);
  return outcome;
}

/** A screen and the background share one download. */
function save(file: LabelFile): Promise<Outcome<unknown>> {
  const saving = downloads.get(file.key) ?? downloadToShelf(file).finally(() => downloads.delete(file.key));
  downloads.set(file.key, saving);
  return saving;
}

async function findOrDownload(file: LabelFile): Promise<Outcome<string>> {
  let uri = await labelShelf.find(file.key);
  if (!uri) {
    const outcome = await save(file);
    if (!outcome.ok) return outcome;
    uri = await labelShelf.find(file.key);
  }
  return uri ? { ok: true, data: uri } : WITHDRAWN;
}

/** The URI of a file on this device, which is downloaded first if need be. It never throws. */
export function openLabelFile(file: LabelFile): Promise<Outcome<string>> {
  return findOrDownload(file).catch(() => NOT_SAVED);
}

/** Gives its URI, and never throws. */
export function saveReceipt(name: string, bytes: Uint8Array): Promise<Outcome<string>> {
  const key = RECEIPTS + name;
  return labelShelf
    .remove(key)
    .then(() => labelShelf.put(key, bytes))
    .then(() => labelShelf.find(key))
    .then((uri): Outcome<string> => (uri ? { ok: true, data: uri } : NOT_SAVED))
    .catch(() => NOT_SAVED);
}

/** Removes voided and replaced labels, those of trips that this device no longer holds, and on signing out the receipts. */
async function removeWithdrawn(): Promise<void> {
  const keys = await labelShelf.keys();
  const allowed = allowedKeys(knownTrips());
  const stays = (key: string): boolean => (key.startsWith(RECEIPTS) ? isSignedIn() : allowed.has(key));
  await Promise.all(keys.filter((key) => !stays(key)).map(labelShelf.remove));
}

/** One at a time, to leave the connection to the screens. A failure is tried again when a trip is next seen. */
async function saveMissing(): Promise<void> {
  const saved = new Set(await labelShelf.keys());
  const firstMissing = (trip: Trip | undefined): LabelFile | undefined =>
    trip && isActiveTrip(trip.status) ? labelFilesOf(trip).find(({ key }) => !saved.has(key)) : undefined;
  let lastTripId: string | undefined;
  while (isOnline()) {
    const next = firstMissing(knownTrips().find(firstMissing));
    if (!next) return;
    if (holds > 0 || next.tripId !== lastTripId) {
      lastTripId = next.tripId;
      await pause(REST_MS);
      continue;
    }
    if (!(await save(next)).ok) return;
    saved.add(next.key);
  }
}

/** Stops background downloads until the function that it gives is called. */
export function holdLabelDownloads(): () => void {
  holds += 1;
  return () => void (holds -= 1);
}

/** From now on, the labels on this device follow the trips in the store, which must have been restored. */
export function keepLabelsSaved(): void {
  let followed: Trip[] | undefined;
  let signedIn: boolean | undefined;
  let saving: Promise<unknown> | undefined;
  const follow = (): void => {
    followed = knownTrips();
    signedIn = isSignedIn();
    void Promise.allSettled([removeWithdrawn()]);
    saving ??= Promise.allSettled([saveMissing()]).finally(() => (saving = undefined));
  };
  store.subscribe(() => {
    if (knownTrips() !== followed || isSignedIn() !== signedIn) follow();
  });
  onConnectionChange(follow);
  follow();
}
