import { addMinutes, hasEnded } from '@luggage/core';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { jsonRow } from '../../db/json-row';
import { statement, type Given } from '../../db/statement';
import { notFound, type Refusal } from '../../errors';
import { KEPT_DAYS } from '../../kept-days';
import type { Services } from '../../services';
import {
  drafts,
  labels,
  parcels,
  pickups,
  trips,
  type DraftRow,
  type LabelRow,
  type ParcelRow,
  type PickupRow,
  type TripRow,
} from './tables';

export interface StoredParcel extends ParcelRow {
  label: (Omit<LabelRow, 'pdf'> & { hasFile: boolean }) | null;
}

/** A trip with the rows that belong to it. */
export interface StoredTrip extends TripRow {
  /** By number, the removed ones included. */
  parcels: StoredParcel[];
  /** Oldest first. */
  pickups: PickupRow[];
}

type Listed = { tripIds: readonly string[] };

const { pdf, ...labelColumns } = getTableColumns(labels);
const [PARCEL, LABEL, PICKUP] = [
  jsonRow(getTableColumns(parcels)),
  jsonRow(labelColumns),
  jsonRow(getTableColumns(pickups)),
];

function readParcel([own, label, hasFile]: [unknown[], unknown[], boolean]): StoredParcel {
  const parcel = PARCEL.read(own);
  return { ...parcel, label: parcel.labelId ? { ...LABEL.read(label), hasFile } : null };
}

/** Selects a `StoredTrip` in one statement, and so as it stood at one moment. */
export const STORED_TRIP = {
  ...getTableColumns(trips),
  parcels: sql`(
    select coalesce(json_agg(json_build_array(${PARCEL.json}, ${LABEL.json}, pdf is not null) order by position), '[]')
    from parcels left join labels on labels.id = label_id where trip_id = trips.id)`.mapWith(
    (rows: Parameters<typeof readParcel>[0][]) => rows.map(readParcel),
  ),
  pickups:
    sql`(select coalesce(json_agg(${PICKUP.json} order by id), '[]') from pickups where trip_id = trips.id)`.mapWith(
      (rows: unknown[][]) => rows.map(PICKUP.read),
    ),
};

const findStored = statement((orm, given: Given<Listed>) =>
  orm
    .select(STORED_TRIP)
    .from(trips)
    .where(sql`${trips.id} = any(${given('tripIds')}::uuid[])`),
);

const findDraftRow = statement((orm, given: Given<{ id: string }>) =>
  orm
    .select()
    .from(drafts)
    .where(eq(drafts.id, given('id'))),
);

/** In order of id, so that two overlapping batches cannot deadlock. */
const lockRows = statement((orm, given: Given<Listed>) =>
  orm
    .select({ id: trips.id })
    .from(trips)
    .where(sql`${trips.id} = any(${given('tripIds')}::uuid[])`)
    .orderBy(trips.id)
    .for('no key update'),
);

export function storedTrips({ db }: Services, tripIds: readonly string[]): Promise<StoredTrip[]> {
  return findStored(db, { tripIds });
}

export async function findTrip(
  services: Services,
  userId: string,
  id: string,
): Promise<StoredTrip | undefined> {
  return (await storedTrips(services, [id])).find((trip) => trip.userId === userId);
}

export async function findDraft({ db }: Services, userId: string, id: string): Promise<DraftRow | undefined> {
  return (await findDraftRow(db, { id })).find((draft) => draft.userId === userId);
}

/** Refuses one that is only quoted with `notBooked`, or else as not found. */
export async function ownedTrip(
  services: Services,
  userId: string,
  id: string,
  notBooked?: Refusal,
): Promise<StoredTrip> {
  const trip = await findTrip(services, userId, id);
  if (trip) return trip;
  throw notBooked && (await findDraft(services, userId, id)) ? notBooked : notFound('trip');
}

/** They are read afterwards, since a statement that waits for a lock sees other tables as they were before. */
export async function lockTrips(services: Services, tripIds: readonly string[]): Promise<StoredTrip[]> {
  await lockRows(services.db, { tripIds });
  return storedTrips(services, tripIds);
}

/** Inside a transaction. Everything that changes a trip or its rows takes this lock first. */
export async function lockTrip(services: Services, id: string): Promise<StoredTrip> {
  const [trip] = await lockTrips(services, [id]);
  if (!trip) throw notFound('trip');
  return trip;
}

function endingColumns(status: TripRow['status'], now: Date): Partial<TripRow> {
  if (!hasEnded(status)) return { endedAt: null, purgeAt: null };
  const purgeAt = addMinutes(now, KEPT_DAYS.labelFiles * 24 * 60);
  return { endedAt: now, purgeAt, nextPollAt: null, remindAt: null, cancelAt: null };
}

export async function updateTrip(
  { db, clock }: Services,
  id: string,
  changes: Partial<TripRow>,
): Promise<void> {
  const ending = changes.status && endingColumns(changes.status, clock.now());
  await db.orm
    .update(trips)
    .set({ ...changes, ...ending })
    .where(eq(trips.id, id));
}

/** Frees a trip whose attempt failed, and keeps the reason for an app that lost the answer. */
export function endActivity(
  services: Services,
  attempt: { subjectId: string },
  reason: Refusal,
): Promise<void> {
  return updateTrip(services, attempt.subjectId, { activity: null, failure: reason.problem });
}

/** Those that are neither removed nor cancelled. */
export function liveParcels(trip: Pick<StoredTrip, 'parcels'>): StoredParcel[] {
  return trip.parcels.filter(({ status, removed }) => !removed && status !== 'voided');
}

export function isPartlyCancelled(trip: StoredTrip): boolean {
  return trip.parcels.some(({ status, removed }) => status === 'voided' && !removed);
}

/** The visit that the bags wait for or left with; none for a drop-off. */
export function currentPickup(trip: StoredTrip): PickupRow | undefined {
  return trip.dropoff ? undefined : trip.pickups.at(-1);
}
