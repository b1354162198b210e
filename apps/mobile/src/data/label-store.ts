import { isActiveTrip, type Trip } from '@luggage/core';
import { labelShelf } from '../device/label-shelf';
import { call, onSignOut } from './client';
import { isOnline, onConnectionChange } from './connection';
import type { Outcome } from './failure';
import { type LabelFile, labelFilesOf } from './label-files';
import { tripSeen } from './saved';
import { persistor, store } from './store';

const opening = new Map<string, Promise<Outcome<string>>>();

const knownTrips = (): Trip[] => store.getState().saved.trips;
const allowedKeys = (): Set<string> =>
  new Set(
    knownTrips()
      .flatMap(labelFilesOf)
      .map(({ key }) => key),
  );

function unavailable(code: string, message: string): Outcome<string> {
  return { ok: false, failure: { kind: 'refused', code, message } };
}

async function reloadTrip(id: string): Promise<void> {
  const outcome = await call('getTrip', { params: { id } });
  if (outcome.ok) store.dispatch(tripSeen(outcome.data));
}

async function findOrDownload({ tripId, key, download }: LabelFile): Promise<Outcome<string>> {
  const saved = await labelShelf.find(key);
  if (saved) return { ok: true, accepted: false, data: saved };
  const outcome = await download();
  if (!outcome.ok) {
    if (outcome.failure.code === 'label_voided') await reloadTrip(tripId);
    return outcome;
  }
  if (!allowedKeys().has(key)) return unavailable('label_withdrawn', 'This label is no longer available.');
  return { ...outcome, data: await labelShelf.put(key, outcome.data) };
}

/** The URI of a file on this device, which is downloaded first if need be. It never throws. */
export function openLabelFile(file: LabelFile): Promise<Outcome<string>> {
  const opened =
    opening.get(file.key) ??
    findOrDownload(file)
      .catch(() => unavailable('not_saved', 'The label couldn’t be saved. Free some space on this device.'))
      .finally(() => opening.delete(file.key));
  opening.set(file.key, opened);
  return opened;
}

/** Removes voided labels, and those of trips that this device no longer holds. */
async function removeWithdrawn(): Promise<void> {
  const keys = await labelShelf.keys();
  const allowed = allowedKeys();
  await Promise.all(keys.filter((key) => !allowed.has(key)).map(labelShelf.remove));
}

/** One at a time, to leave the connection to the screens. A failure is tried again when a trip is next seen. */
async function saveMissing(): Promise<void> {
  const saved = new Set(await labelShelf.keys());
  while (isOnline()) {
    const next = knownTrips()
      .filter((trip) => isActiveTrip(trip.status))
      .flatMap(labelFilesOf)
      .find(({ key }) => !saved.has(key));
    if (!next || !(await openLabelFile(next)).ok) return;
    saved.add(next.key);
  }
}

/** From now on, the labels on this device follow the trips in the store. */
export function keepLabelsSaved(): void {
  let followed: Trip[] | undefined;
  let listed: string[] = [];
  let saving: Promise<unknown> | undefined;
  const follow = (): void => {
    // Until the store is restored it has no trips, and every label would look withdrawn.
    if (!persistor.getState().bootstrapped) return;
    followed = knownTrips();
    // A trip that has left the active list may be cancelled, and too far down the past list to be seen there.
    const active = store.getState().saved.tripIds.active ?? [];
    for (const { id, status } of followed)
      if (isActiveTrip(status) && listed.includes(id) && !active.includes(id)) void reloadTrip(id);
    listed = active;
    void Promise.allSettled([removeWithdrawn()]);
    saving ??= Promise.allSettled([saveMissing()]).finally(() => (saving = undefined));
  };
  store.subscribe(() => {
    if (knownTrips() !== followed) follow();
  });
  persistor.subscribe(follow);
  onConnectionChange(follow);
  onSignOut(removeWithdrawn);
}
