// Stores a change once the carrier and the processor have done their parts.
import { isDeepStrictEqual } from 'node:util';
import { shipDateOf, tripStatusOf } from '@luggage/core';
import { inArray } from 'drizzle-orm';
import type { Procedure } from '../../checkout/procedure';
import { purchaseProcedure, type Bought, type Purchase, type PurchasePlan } from '../../checkout/purchase';
import { queueReversals, type PlannedUndo } from '../../checkout/reversals';
import { queueMail } from '../../mail/outbox';
import type { Services } from '../../services';
import { rememberPickupHabits } from '../addresses/addresses';
import { collectionChangedMail } from '../collection/mails';
import { collectionAlarms, giveUpPickup, updatePickup } from '../collection/pickups';
import { planMail } from '../schedules/mails';
import { endOfShipDay, scheduleColumns } from '../schedules/timing';
import { trackingEvents } from '../tracking/tables';
import { updateTroubleTask } from '../tracking/trouble';
import { agreementOf, costOf, pricedParcelOf, type Agreement } from '../trips/agreement';
import { refundExcess, subjectOf } from '../trips/money';
import {
  currentPickup,
  endActivity,
  liveParcels,
  lockTrip,
  ownedTrip,
  updateTrip,
  type StoredTrip,
} from '../trips/queries';
import {
  insertLabels,
  insertParcels,
  insertParcelsAndPickup,
  insertPickups,
  labelRowsOf,
  parcelRowOf,
  pickupRowsOf,
  replaceAgreement,
  rewriteParcels,
  tripColumnsOf,
} from '../trips/store';
import { parcels, type LabelRow, type ParcelRow } from '../trips/tables';
import { changeMail } from './emails';
import { giveUpLabels } from './old-labels';
import type { Change } from './plan';

export interface ChangeDetail extends Pick<Change, 'after' | 'waitingIds' | 'pickup' | 'moved' | 'booksOn'> {
  /** What changes, for the e-mail. `null` if it is only the collection, at no charge. */
  sentences: string[] | null;
  /** Where a failure leaves the traveller. */
  standing: string;
}
export type ChangePlan = PurchasePlan<ChangeDetail>;

async function storeParcels(
  { db }: Services,
  trip: StoredTrip,
  { after }: ChangeDetail,
  bought: LabelRow[],
): Promise<void> {
  const keptIds = after.parcels.map(({ id }) => id);
  // Bags that a halfway cancellation voided drop out of the price here too, unless it is left as it was.
  const repriced = !isDeepStrictEqual(after.price, trip.price);
  const removed = (repriced ? trip.parcels : liveParcels(trip)).filter(
    ({ id, removed }) => !removed && !keptIds.includes(id),
  );
  if (removed.length > 0)
    await db.orm
      .update(parcels)
      .set({ removed: true, status: 'voided' })
      .where(
        inArray(
          parcels.id,
          removed.map(({ id }) => id),
        ),
      );

  const [added, edited]: [ParcelRow[], ParcelRow[]] = [[], []];
  for (const parcel of after.parcels) {
    const stored = trip.parcels.find(({ id }) => id === parcel.id);
    const row = parcelRowOf(trip.id, parcel, bought);
    if (!stored) added.push(row);
    else if (row.labelId) edited.push(row);
    else if (!isDeepStrictEqual(parcel, pricedParcelOf(stored))) edited.push({ ...stored, ...parcel });
  }
  await rewriteParcels(db, edited);
  await insertParcels(db, added);
  await insertLabels(db, bought);
  if (bought.length > 0)
    await db.orm.delete(trackingEvents).where(
      inArray(
        trackingEvents.parcelId,
        bought.map(({ parcelId }) => parcelId),
      ),
    );
}

/** The old pickup is given up only here, once the new arrangement stands. */
async function storePickup(
  services: Services,
  trip: StoredTrip,
  plan: ChangePlan,
  bought: Bought,
): Promise<PlannedUndo[]> {
  const { after, pickup: change, waitingIds } = plan.detail;
  const { collection } = after;
  const standing = currentPickup(trip);
  if (change === 'kept' && !standing) return [];
  if (collection.collection === 'dropoff') return giveUpPickup(services, trip, collection.shipDate);
  if (change === 'given_up') return giveUpPickup(services, trip);

  const { pickupSpot: spot, driverNote: note } = collection;
  const habits = { address: after.from, spot, note };
  if (change !== 'kept') await rememberPickupHabits(services, after.fromAddressId, habits);
  if (change === 'booked') {
    await insertPickups(services.db, pickupRowsOf(trip.id, after, waitingIds, bought.pickups[0]));
    return giveUpPickup(services, trip);
  }
  const update = change === 'updated' && { ...bought.updatedPickups[0], parcelIds: waitingIds };
  if (standing) await updatePickup(services, standing.id, { spot, note, ...update });
  return [];
}

/** Its new total becomes the agreed one. */
async function changeSchedule(
  services: Services,
  trip: StoredTrip,
  after: Agreement,
  booksOn: string,
): Promise<void> {
  const { id, userId, schedule } = trip;
  const plan = { booksOn, timeZone: after.timeZone, paymentMethodRef: schedule?.paymentMethodRef ?? '' };
  await replaceAgreement(services, trip, after, scheduleColumns(plan, services.clock.now()));
  await insertParcelsAndPickup(services, id, after);
  await queueMail(services, planMail, { userId, subjectId: id, data: { changed: true } });
}

const succeed: Purchase<ChangeDetail>['succeed'] = async (services, { subjectId, userId, plan }, bought) => {
  const { after, moved, waitingIds, sentences, booksOn } = plan.detail;
  const before = await lockTrip(services, subjectId);
  if (booksOn) return changeSchedule(services, before, after, booksOn);
  const labels = labelRowsOf(after, plan, bought);
  const keepsItsLabel = (id: string): boolean =>
    after.parcels.some((parcel) => parcel.id === id) && !labels.some(({ parcelId }) => parcelId === id);
  const outdated = liveParcels(before).filter(({ id }) => !keepsItsLabel(id));

  await storeParcels(services, before, plan.detail, labels);
  if (moved)
    await services.db.orm
      .update(parcels)
      .set({ leftBehind: false, following: waitingIds.length < after.parcels.length })
      .where(inArray(parcels.id, waitingIds));
  const undos = [
    ...(await giveUpLabels(services, outdated)),
    ...(await storePickup(services, before, plan, bought)),
  ];

  const trip = { ...(await ownedTrip(services, userId, subjectId)), ...tripColumnsOf(after) };
  const live = liveParcels(trip);
  if (trip.dropoff && (moved || labels.length > 0)) {
    const references = live.flatMap(({ id, label }) =>
      label && waitingIds.includes(id) ? label.reference : [],
    );
    await services.carrier.expectDropoff?.(references, shipDateOf(after.collection));
  }

  const revision = before.revision + 1;
  const toDestroy = outdated.map(({ position, label }) => ({
    position,
    trackingNumber: label?.trackingNumber ?? '',
  }));
  const about = { userId, subjectId };
  const mailId = await (sentences
    ? queueMail(services, changeMail, {
        ...about,
        data: { sentences, toDestroy, labelIds: labels.map(({ id }) => id) },
      })
    : queueMail(services, collectionChangedMail, {
        ...about,
        data: {
          revision,
          moved,
          switched: !before.dropoff !== !trip.dropoff,
          refundCents: costOf(agreementOf(before)) - costOf(after),
        },
      }));
  await updateTrip(services, subjectId, {
    ...tripColumnsOf(after),
    ...((moved || plan.detail.pickup === 'booked') && collectionAlarms(after, services.clock.now())),
    ...(labels.length > 0 && { labelMailId: mailId, resentAt: null }),
    status: tripStatusOf(live.map(({ status }) => status)),
    activity: null,
    revision,
  });
  if (before.status !== 'labeled') await updateTroubleTask(services, await lockTrip(services, subjectId));
  const refunds = await refundExcess(services, trip, sentences ? 'change' : 'pickup_fee');
  return [...refunds, ...(await queueReversals(services, subjectOf(trip), undos))];
};

function changeProcedure(name: string): Procedure<ChangePlan> {
  return purchaseProcedure<ChangeDetail>({
    name,
    subjectKind: 'trip',
    succeed,
    fail: endActivity,
    afterFailure: ({ standing }) => standing,
    lapsesAt: ({ after: { collection, timeZone }, moved, booksOn }) =>
      moved && !booksOn ? endOfShipDay({ shipDate: shipDateOf(collection), timeZone }) : null,
  });
}

// A key is bound to its procedure's name, so each route has its own.
export const changing = changeProcedure('change-trip');
export const rescheduling = changeProcedure('reschedule');
