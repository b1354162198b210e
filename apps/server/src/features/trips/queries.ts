import { addMinutes, hasEnded } from '@luggage/core';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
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

type Owned = Pick<TripRow, 'id' | 'userId'>;
type Listed = { tripIds: readonly string[] };

const findTripRow = statement((orm, given: Given<Owned>) =>
  orm
    .select()
    .from(trips)
    .where(and(eq(trips.id, given('id')), eq(trips.userId, given('userId')))),
);

const findDraftRow = statement((orm, given: Given<{ id: string }>) =>
  orm
    .select()
    .from(drafts)
    .where(eq(drafts.id, given('id'))),
);

const lockRow = statement((orm, given: Given<{ id: string }>) =>
  orm
    .select()
    .from(trips)
    .where(eq(trips.id, given('id')))
    .for('no key update'),
);

const findParcels = statement((orm, given: Given<Listed>) => {
  const { pdf, ...label } = getTableColumns(labels);
  return orm
    .select({ ...getTableColumns(parcels), label, hasFile: sql<boolean>`${pdf} is not null` })
    .from(parcels)
    .leftJoin(labels, eq(labels.id, parcels.labelId))
    .where(sql`${parcels.tripId} = any(${given('tripIds')}::uuid[])`)
    .orderBy(parcels.position);
});

const findPickups = statement((orm, given: Given<Listed>) =>
  orm
    .select()
    .from(pickups)
    .where(sql`${pickups.tripId} = any(${given('tripIds')}::uuid[])`)
    .orderBy(pickups.id),
);

/** By number, the removed ones included. */
export async function parcelsOf({ db }: Services, tripIds: readonly string[]): Promise<StoredParcel[]> {
  const rows = await findParcels(db, { tripIds });
  return rows.map(({ label, hasFile, ...parcel }) => ({ ...parcel, label: label && { ...label, hasFile } }));
}

export async function withParcelsAndPickups<Row extends TripRow>(
  services: Services,
  rows: Row[],
): Promise<(Row & StoredTrip)[]> {
  if (rows.length === 0) return [];
  const tripIds = rows.map(({ id }) => id);
  const allParcels = await parcelsOf(services, tripIds);
  const allPickups = await findPickups(services.db, { tripIds });
  return rows.map((row) => ({
    ...row,
    parcels: allParcels.filter(({ tripId }) => tripId === row.id),
    pickups: allPickups.filter(({ tripId }) => tripId === row.id),
  }));
}

export async function findTrip(
  services: Services,
  userId: string,
  id: string,
): Promise<StoredTrip | undefined> {
  return (await withParcelsAndPickups(services, await findTripRow(services.db, { id, userId })))[0];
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

/** Inside a transaction. Everything that changes a trip or its rows takes this lock first. */
export async function lockTrip(services: Services, id: string): Promise<StoredTrip> {
  const [trip] = await withParcelsAndPickups(services, await lockRow(services.db, { id }));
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
