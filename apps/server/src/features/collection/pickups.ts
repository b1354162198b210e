import { addDays, endOfDay, instantAt, shipDateOf } from '@luggage/core';
import { eq } from 'drizzle-orm';
import { referenceFor } from '../../checkout/procedure';
import type { PlannedUndo } from '../../checkout/reversals';
import type { PickupContents, PickupRequest } from '../../ports/carrier';
import type { ReversalListener, Services } from '../../services';
import type { Agreement } from '../trips/agreement';
import type { StoredTrip } from '../trips/queries';
import { pickups, type PickupRow, type TripRow } from '../trips/tables';

const REMINDER_TIME = '18:00';

/** None for a drop-off. */
export function pickupRequestsOf(
  attemptId: string,
  { from, collection }: Agreement,
  labelReferences: string[],
): PickupRequest[] {
  if (collection.collection !== 'pickup') return [];
  const { pickupDate: date, readyTime, closeTime, pickupSpot: spot, driverNote: note } = collection;
  return [
    {
      reference: referenceFor(attemptId, 'pickup'),
      address: from,
      date,
      readyTime,
      closeTime,
      spot,
      note,
      labelReferences,
    },
  ];
}

/** What the carrier has on record for a visit. */
export function contentsOf(trip: StoredTrip, { parcelIds, spot, note }: PickupRow): PickupContents {
  const labelReferences = trip.parcels.flatMap(({ id, label }) =>
    label && parcelIds.includes(id) ? label.reference : [],
  );
  return { labelReferences, spot, note };
}

export type Alarms = Pick<TripRow, 'remindAt' | 'handoverCheckAt'>;

/** When to remind the traveller of a pickup, and when to see whether the bags were handed over. */
export function collectionAlarms(
  { collection, timeZone }: Pick<Agreement, 'collection' | 'timeZone'>,
  now: Date,
): Alarms {
  const date = shipDateOf(collection);
  if (collection.collection === 'dropoff')
    return { remindAt: null, handoverCheckAt: endOfDay(date, timeZone) };
  const eveningBefore = instantAt(addDays(date, -1), REMINDER_TIME, timeZone);
  // Whoever books later than that has just had the details by e-mail.
  return {
    remindAt: eveningBefore > now ? eveningBefore : null,
    handoverCheckAt: instantAt(date, collection.closeTime, timeZone),
  };
}

export async function updatePickup({ db }: Services, id: string, changes: Partial<PickupRow>): Promise<void> {
  await db.orm.update(pickups).set(changes).where(eq(pickups.id, id));
}

/** Gives up the trip's latest visit, unless it was made. Returns what the carrier must be told. */
export async function giveUpPickup(
  services: Services,
  trip: StoredTrip,
  dropoffDate: string | null = null,
): Promise<PlannedUndo[]> {
  const pickup = trip.pickups.at(-1);
  if (pickup?.state !== 'booked' || pickup.outcome === 'made' || !pickup.handle) return [];
  await updatePickup(services, pickup.id, { state: 'cancelling' });
  return [{ id: pickup.id, kind: 'booked_pickup', handle: pickup.handle, dropoffDate }];
}

export const pickupCancelled: ReversalListener = {
  subjectKind: 'trip',
  kind: 'booked_pickup',
  async done(services, _tripId, ids) {
    for (const id of ids) await updatePickup(services, id, { state: 'cancelled' });
  },
};
