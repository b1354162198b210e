// Writes an agreement, and what the carrier sold for it, as rows.
import { shipDateOf } from '@luggage/core';
import { eq, getTableColumns } from 'drizzle-orm';
import type { Bought } from '../../checkout/purchase';
import type { PurchasePlan } from '../../checkout/steps';
import { rowInserter, rowUpdater } from '../../db/statement';
import { newId } from '../../ids';
import type { Pickup } from '../../ports/carrier';
import type { Services } from '../../services';
import type { Agreement } from './agreement';
import { takeDraft } from './draft-store';
import { updateTrip, type StoredTrip } from './queries';
import {
  labels,
  parcels,
  pickups,
  trips,
  type LabelRow,
  type ParcelRow,
  type PickupRow,
  type TripRow,
} from './tables';

const insertTrips = rowInserter(trips);
export const insertParcels = rowInserter(parcels);
export const rewriteParcels = rowUpdater(parcels);
export const insertLabels = rowInserter(labels);
export const insertPickups = rowInserter(pickups);

type AgreedColumns = Omit<Agreement, 'collection' | 'parcels'> & Pick<TripRow, 'shipDate' | 'dropoff'>;

export function tripColumnsOf({ collection, parcels: _, ...columns }: Agreement): AgreedColumns {
  const dropoff =
    collection.collection === 'dropoff'
      ? { location: collection.location, noPrinter: collection.noPrinter }
      : null;
  return { ...columns, dropoff, shipDate: shipDateOf(collection) };
}

export function labelRowsOf(
  { parcels: agreed }: Agreement,
  plan: PurchasePlan<unknown>,
  bought: Bought,
): LabelRow[] {
  return plan.labels.map(({ reference, position, shipDate }, at) => {
    const [parcel, label] = [agreed.find((candidate) => candidate.position === position), bought.labels[at]];
    if (!parcel || !label) throw new Error(`Label ${reference} has no parcel`);
    return { ...label, id: newId(), parcelId: parcel.id, state: 'live', reference, shipDate };
  });
}

/** A parcel starts afresh with each new label. */
export function parcelRowOf(
  tripId: string,
  parcel: Agreement['parcels'][number],
  bought: LabelRow[],
): ParcelRow {
  const labelId = bought.find(({ parcelId }) => parcelId === parcel.id)?.id ?? null;
  return {
    ...parcel,
    tripId,
    labelId,
    status: labelId ? 'labeled' : null,
    lastEvent: null,
    firstScanAt: null,
    leftBehind: false,
    following: false,
    late: false,
    removed: false,
  };
}

/** None for a drop-off. Without the carrier's answer, the pickup is only planned. */
export function pickupRowsOf(
  tripId: string,
  { collection }: Agreement,
  parcelIds: string[],
  booked?: Pickup,
): PickupRow[] {
  if (collection.collection !== 'pickup') return [];
  const { pickupDate: date, readyTime, closeTime, pickupSpot: spot, driverNote: note } = collection;
  const { handle = null, confirmation = null } = booked ?? {};
  const state = booked ? 'booked' : 'planned';
  return [
    {
      id: newId(),
      tripId,
      state,
      outcome: null,
      date,
      readyTime,
      closeTime,
      spot,
      note,
      parcelIds,
      handle,
      confirmation,
    },
  ];
}

export type NewTrip = Pick<TripRow, 'id' | 'userId' | 'status' | 'reference' | 'revision' | 'createdAt'> &
  Partial<TripRow>;

const UNSET = Object.fromEntries(Object.keys(getTableColumns(trips)).map((name) => [name, null])) as Record<
  keyof TripRow,
  null
>;

export async function insertTrip({ db }: Services, trip: NewTrip, agreement: Agreement): Promise<void> {
  await insertTrips(db, [{ ...UNSET, ...tripColumnsOf(agreement), ...trip }]);
}

/** For a scheduled trip, which is locked. Nothing was bought for its parcels or its pickup, so they simply go. */
export async function replaceAgreement(
  services: Services,
  { id, revision }: StoredTrip,
  agreement: Agreement,
  changes: Partial<TripRow>,
): Promise<void> {
  const draft = await takeDraft(services, id);
  for (const table of [parcels, pickups]) await services.db.orm.delete(table).where(eq(table.tripId, id));
  await updateTrip(services, id, {
    ...tripColumnsOf(agreement),
    ...changes,
    activity: null,
    failure: null,
    revision: Math.max(revision, draft?.revision ?? 0) + 1,
  });
}

/** For a trip that has neither yet. */
export async function insertParcelsAndPickup(
  { db }: Services,
  tripId: string,
  agreement: Agreement,
  bought: LabelRow[] = [],
  pickup?: Pickup,
): Promise<void> {
  await insertParcels(
    db,
    agreement.parcels.map((parcel) => parcelRowOf(tripId, parcel, bought)),
  );
  await insertLabels(db, bought);
  await insertPickups(
    db,
    pickupRowsOf(
      tripId,
      agreement,
      agreement.parcels.map(({ id }) => id),
      pickup,
    ),
  );
}
