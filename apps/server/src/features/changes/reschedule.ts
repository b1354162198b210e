import { type CollectionInput } from '@luggage/core';
import { eq } from 'drizzle-orm';
import { runAttempt, Raced, type AttemptAnswer, type Opening } from '../../checkout/attempts';
import { queueReversals } from '../../checkout/reversals';
import { purchaseProcedure, type PurchasePlan } from '../../checkout/runner';
import type { Undo } from '../../checkout/undo';
import { conflict, type Refusal } from '../../errors';
import { queueMail } from '../../mail/outbox';
import type { Services } from '../../services';
import { rememberPickupHabits } from '../addresses/addresses';
import { chooseCollection } from '../collection/choice';
import { collectionChangedMail } from '../collection/mails';
import { pickupAlarms, pickupRequestOf } from '../collection/pickups';
import { priceShipDay } from '../quotes/price-trip';
import { confirmUnscanned } from '../tracking/unscanned';
import { endActivity, lockTrip, ownedTrip } from '../trips/queries';
import { trips, type TripCollection, type TripRow } from '../trips/tables';

export interface ReschedulePreview {
  estDeliveryDate: string;
  dueBy: string | null;
  refundCents: number;
}

interface Change extends ReschedulePreview {
  collection: TripCollection;
}

function tooLate(): Refusal {
  return conflict(
    'already_scanned',
    'The carrier already has at least one of these bags, so the pickup can’t be changed',
  );
}

async function planChange(services: Services, trip: TripRow, input: CollectionInput): Promise<Change> {
  const { price, from, bags } = trip;
  if (!price || trip.status === 'cancelled' || trip.collection.collection !== 'pickup') {
    throw conflict('no_pickup', 'This trip has no pickup to change');
  }
  if (trip.status !== 'labeled') throw tooLate();
  const { collection } = await chooseCollection(services, input, { from, bags, remembered: trip.collection });
  const { prices } = await priceShipDay(services, { ...trip, collection });
  const service = prices.find(({ serviceCode }) => serviceCode === price.serviceCode);
  if (!service)
    throw conflict('service_unavailable', `${price.serviceName} doesn’t run on that day. Choose another`);
  return {
    collection,
    estDeliveryDate: service.estDeliveryDate,
    dueBy: service.dueBy,
    refundCents: input.collection === 'dropoff' ? trip.pickupShareCents : 0,
  };
}

export async function previewReschedule(
  services: Services,
  userId: string,
  tripId: string,
  input: CollectionInput,
): Promise<ReschedulePreview> {
  const { collection, ...preview } = await planChange(
    services,
    await ownedTrip(services, userId, tripId),
    input,
  );
  return preview;
}

/** The old pickup is cancelled only here, once the new arrangement stands. */
export const rescheduling = purchaseProcedure<Change>({
  name: 'reschedule',
  subjectKind: 'trip',
  reassurance: 'Your earlier pickup still stands.',

  async succeed(services, { subjectId, userId, plan }, { pickup }) {
    const { collection, estDeliveryDate, refundCents } = plan.detail;
    const before = await lockTrip(services, subjectId);
    if (plan.pickup) await rememberPickupHabits(services, before.fromAddressId, plan.pickup);
    const revision = before.revision + 1;
    await services.db.orm
      .update(trips)
      .set({
        ...pickupAlarms(plan.pickup, before.timeZone, services.clock.now()),
        activity: null,
        revision,
        collection,
        estDeliveryDate,
        pickupHandle: pickup?.handle ?? null,
        pickupConfirmation: pickup?.confirmation ?? null,
        pickupMissed: false,
        refundOwedCents: before.refundOwedCents + refundCents,
      })
      .where(eq(trips.id, subjectId));
    await queueMail(services, collectionChangedMail, { userId, subjectId, data: { revision } });

    const undos: Undo[] = [];
    const dropoffDate = collection.collection === 'dropoff' ? collection.shipDate : null;
    if (before.pickupHandle) undos.push({ kind: 'booked_pickup', handle: before.pickupHandle, dropoffDate });
    if (before.paymentId && refundCents > 0)
      undos.push({ kind: 'refund', paymentId: before.paymentId, amountCents: refundCents });
    return queueReversals(services, { userId, subjectId, subjectKind: 'trip' }, undos);
  },

  fail: endActivity,
});

export function reschedule(
  services: Services,
  userId: string,
  tripId: string,
  key: string,
  input: CollectionInput,
): Promise<AttemptAnswer> {
  async function prepare(attemptId: string): Promise<Opening<PurchasePlan<Change>>> {
    const trip = await ownedTrip(services, userId, tripId);
    const detail = await planChange(services, trip, input);
    const labelReferences = (await confirmUnscanned(services, tripId, tooLate())).map(
      (parcel) => parcel.labelReference,
    );
    const pickup = pickupRequestOf(attemptId, trip.from, detail.collection, labelReferences);
    return {
      subjectId: tripId,
      plan: { charge: null, labels: [], pickup, promoCode: null, detail },
      async claim() {
        const { status, revision } = await lockTrip(services, tripId);
        if (status !== 'labeled' || revision !== trip.revision) throw new Raced();
        await services.db.orm
          .update(trips)
          .set({ activity: 'rescheduling', failure: null })
          .where(eq(trips.id, tripId));
      },
    };
  }
  return runAttempt(services, {
    procedure: rescheduling,
    userId,
    key,
    input,
    subjectId: tripId,
    prepare,
    followOnlyRepeats: true,
  });
}
