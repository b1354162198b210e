// Labels that a change has replaced or removed. They are voided last, and only then is anything refunded.
import { parcelStatusOf, tripStatusOf } from '@luggage/core';
import { eq, inArray } from 'drizzle-orm';
import { dropReversals, queueReversals, tryReversals, type PlannedUndo } from '../../checkout/reversals';
import { queueMail } from '../../mail/outbox';
import type { ReversalListener, Services } from '../../services';
import { addStaffTask } from '../../staff-queue/tasks';
import { askCarrier } from '../tracking/ask-carrier';
import { pricedParcelOf, withPrice } from '../trips/agreement';
import { refundExcess, subjectOf } from '../trips/money';
import { liveParcels, lockTrip, updateTrip, type StoredParcel, type StoredTrip } from '../trips/queries';
import { labels, parcels, type LabelRow } from '../trips/tables';
import { oldLabelUsedMail } from './emails';

/** Their files go at once. Returns what the carrier must be told. */
export async function giveUpLabels({ db }: Services, outdated: StoredParcel[]): Promise<PlannedUndo[]> {
  const undos = outdated.flatMap(({ label, position }) =>
    label?.state === 'live'
      ? { id: label.id, kind: 'booked_label' as const, handle: label.handle, position }
      : [],
  );
  if (undos.length > 0)
    await db.orm
      .update(labels)
      .set({ state: 'voiding', pdf: null })
      .where(
        inArray(
          labels.id,
          undos.map(({ id }) => id),
        ),
      );
  return undos;
}

/** A removed bag that left all the same is part of the trip, and of its price, again. */
async function putBack(services: Services, trip: StoredTrip, parcel: StoredParcel): Promise<void> {
  const travelling = [...liveParcels(trip), parcel].sort((one, other) => one.position - other.position);
  const { parcels: priced, price } = withPrice(
    travelling.map(pricedParcelOf),
    trip.price.pickupCents,
    trip.price,
  );
  for (const { id, shareCents } of priced)
    await services.db.orm.update(parcels).set({ shareCents, removed: false }).where(eq(parcels.id, id));
  await updateTrip(services, trip.id, { price });
}

/** The bag is tracked under its old label, and its new one is given up instead. */
async function followOldLabel(services: Services, tripId: string, old: LabelRow): Promise<string[] | null> {
  const { orm } = services.db;
  const before = await lockTrip(services, tripId);
  if (before.status === 'closed') return null;
  const parcel = before.parcels.find(({ id }) => id === old.parcelId);
  // If the new label is travelling too, or the trip is being changed again, the next try or staff must decide.
  if (!parcel || before.activity || (parcel.status !== 'labeled' && parcel.status !== 'voided')) return null;
  if ((await dropReversals(services, [old.id])).length === 0) return null;

  const undos = await giveUpLabels(services, [parcel]);
  if (parcel.status === 'voided') await putBack(services, before, parcel);
  await orm.update(labels).set({ state: 'live' }).where(eq(labels.id, old.id));
  await orm.update(parcels).set({ labelId: old.id, status: 'in_transit' }).where(eq(parcels.id, parcel.id));
  const trip = await lockTrip(services, tripId);
  await updateTrip(services, tripId, {
    status: tripStatusOf(liveParcels(trip).map(({ status }) => status)),
    nextPollAt: services.clock.now(),
  });

  const subject = subjectOf(trip);
  const reason = `Bag ${parcel.position} was scanned under ${old.trackingNumber}, a label that a change had given up. Check its address and its price`;
  await addStaffTask(services, { ...subject, kind: 'old_label', sourceId: parcel.id, reason });
  await queueMail(services, oldLabelUsedMail, {
    userId: trip.userId,
    subjectId: tripId,
    data: { position: parcel.position },
  });
  return [
    ...(await queueReversals(services, subject, undos)),
    ...(await refundExcess(services, trip, 'change')),
  ];
}

export const oldLabelVoided: ReversalListener = {
  subjectKind: 'trip',
  kind: 'booked_label',

  async done(services, subjectId, ids) {
    const trip = await lockTrip(services, subjectId);
    await services.db.orm.update(labels).set({ state: 'void' }).where(inArray(labels.id, ids));
    return refundExcess(services, trip, trip.status === 'cancelled' ? 'cancellation' : 'change');
  },

  async refused(services, { id, subjectId }) {
    const { db, carrier } = services;
    const [found] = await db.orm
      .select({ old: labels, position: parcels.position })
      .from(labels)
      .innerJoin(parcels, eq(parcels.id, labels.parcelId))
      .where(eq(labels.id, id));
    if (!found) return false;
    const tracked = await carrier.track({
      trackingNumber: found.old.trackingNumber,
      position: found.position,
    });
    if (tracked.state !== 'done' || parcelStatusOf(tracked.value) === 'labeled') return false;
    const queued = await db.transaction(() => followOldLabel(services, subjectId, found.old));
    if (!queued) return false;
    await tryReversals(services, queued);
    await askCarrier(services, [subjectId]);
    return true;
  },
};
