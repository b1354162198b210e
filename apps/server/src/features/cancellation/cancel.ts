import { sum, tripStatusOf } from '@luggage/core';
import { eq } from 'drizzle-orm';
import { runAttempt, Raced, type AttemptAnswer, type Opening } from '../../checkout/attempts';
import {
  repeatUntilAnswered,
  referenceFor,
  settle,
  type Attempt,
  type Procedure,
} from '../../checkout/procedure';
import { queueReversals, tryReversals } from '../../checkout/reversals';
import type { ReversalRow } from '../../checkout/tables';
import type { Undo } from '../../checkout/undo';
import { conflict, type Refusal } from '../../errors';
import { newId } from '../../ids';
import { UNKNOWN } from '../../ports/outcome';
import type { Services } from '../../services';
import { addStaffTask } from '../../staff-queue/tasks';
import { cancellationMail } from './cancellation-email';
import { queueMail } from '../../mail/outbox';
import { returnPromoUse } from '../promos/promos';
import { confirmUnscanned } from '../tracking/unscanned';
import { lockTrip, ownedTrip, parcelsOf } from '../trips/queries';
import { labelFiles, parcels, trips, type ParcelRow } from '../trips/tables';

type Cancelling = Attempt<object>;

function alreadyMoving(): Refusal {
  return conflict(
    'already_scanned',
    'The carrier already has at least one of these bags, so the trip can’t be cancelled',
  );
}

/** Returns the carrier's reason if it will never void this label. */
async function voidLabel(services: Services, attempt: Cancelling, parcel: ParcelRow): Promise<string | null> {
  const { db, carrier } = services;
  const { labelHandle: handle, position } = parcel;
  const stuck = {
    subjectKind: 'trip' as const,
    reason: `Cancelling: the carrier has not confirmed voiding ${parcel.trackingNumber}`,
  };
  let refusals = 0;
  const outcome = await repeatUntilAnswered(services, attempt, stuck, async () => {
    const answer = await carrier.voidLabel({
      reference: referenceFor(attempt.id, `v${position}.${refusals}`),
      handle,
      position,
    });
    if (answer.state !== 'refused' || answer.final) return answer;
    refusals++;
    return UNKNOWN;
  });
  if (outcome.state === 'refused') return outcome.reason;
  await db.transaction(async () => {
    await lockTrip(services, parcel.tripId);
    await db.orm.update(parcels).set({ status: 'voided' }).where(eq(parcels.id, parcel.id));
    await db.orm.delete(labelFiles).where(eq(labelFiles.parcelId, parcel.id));
  });
  return null;
}

/** Refunds what was voided: everything, or those parcels' shares if the carrier kept the rest. */
async function recordCancellation(
  services: Services,
  attempt: Cancelling,
  stoppedBy: Refusal | null,
): Promise<ReversalRow[]> {
  const { userId, subjectId } = attempt;
  const subject = { userId, subjectId, subjectKind: 'trip' as const };
  const trip = await lockTrip(services, subjectId);
  const all = await parcelsOf(services, [subjectId]);
  const voided = all.filter((parcel) => parcel.status === 'voided');
  const whole = voided.length === all.length;
  const refundCents = whole
    ? trip.totalCents - trip.refundOwedCents
    : sum(voided.map((parcel) => parcel.shareCents));
  await services.db.orm
    .update(trips)
    .set({
      activity: null,
      failure: stoppedBy?.problem ?? null,
      status: tripStatusOf(all.map((parcel) => parcel.status)),
      refundOwedCents: trip.refundOwedCents + refundCents,
      ...(whole && { nextPollAt: null, remindAt: null, missCheckAt: null }),
    })
    .where(eq(trips.id, subjectId));
  if (voided.length === 0) return [];

  const undos: Undo[] = [];
  if (trip.paymentId && refundCents > 0)
    undos.push({ kind: 'refund', paymentId: trip.paymentId, amountCents: refundCents });
  if (whole && trip.pickupHandle)
    undos.push({ kind: 'booked_pickup', handle: trip.pickupHandle, dropoffDate: null });
  if (whole) await returnPromoUse(services, trip.promoCode);
  else {
    const reason = `Cancelling stopped after ${voided.length} of ${all.length} labels. ${stoppedBy?.message}`;
    await addStaffTask(services, { ...subject, kind: 'partial_cancel', sourceId: attempt.id, reason });
  }
  const data = { refundCents, voidedPositions: voided.map((parcel) => parcel.position) };
  await queueMail(services, cancellationMail, { userId, subjectId, data });
  return queueReversals(services, subject, undos);
}

/** One label at a time, so that a bag scanned meanwhile stops it as early as possible. */
export const cancellation: Procedure<object> = {
  name: 'cancel-trip',
  subjectKind: 'trip',
  async run(services, attempt) {
    let stoppedBy: Refusal | null = null;
    for (const parcel of await parcelsOf(services, [attempt.subjectId])) {
      const reason = parcel.status === 'voided' ? null : await voidLabel(services, attempt, parcel);
      if (reason === null) continue;
      const kept = `The carrier wouldn’t void the label for bag ${parcel.position}: ${reason.replace(/\.$/, '')}.`;
      stoppedBy =
        parcel.position === 1
          ? conflict('cancel_refused', `${kept} Nothing has changed.`)
          : conflict(
              'partly_cancelled',
              `${kept} The labels before it are void, and their share is being refunded.`,
            );
      break;
    }
    await tryReversals(
      services,
      await settle(services, attempt, stoppedBy, () => recordCancellation(services, attempt, stoppedBy)),
    );
  },
};

async function prepareCancellation(
  services: Services,
  userId: string,
  tripId: string,
): Promise<Opening<object> | null> {
  const { status, failure } = await ownedTrip(services, userId, tripId);
  if (status === 'cancelled') return null;
  if (status === 'quoted')
    throw conflict('not_booked', 'This trip isn’t booked, so there is nothing to cancel');
  if (failure?.code === 'partly_cancelled') throw conflict(failure.code, failure.message);
  if (status !== 'labeled') throw alreadyMoving();
  try {
    await confirmUnscanned(services, tripId, alreadyMoving());
  } catch (error) {
    // Another request's cancellation makes the parcels look changed too.
    const trip = await ownedTrip(services, userId, tripId);
    throw trip.activity || trip.status !== 'labeled' ? new Raced() : error;
  }
  return {
    subjectId: tripId,
    plan: {},
    async claim() {
      const trip = await lockTrip(services, tripId);
      if (trip.status !== 'labeled' || trip.activity) throw new Raced();
      await services.db.orm
        .update(trips)
        .set({ activity: 'cancelling', failure: null })
        .where(eq(trips.id, tripId));
    },
  };
}

/** Needs no key from the caller: a second request follows the first, or finds the trip cancelled. */
export function cancelTrip(services: Services, userId: string, tripId: string): Promise<AttemptAnswer> {
  const prepare = (): Promise<Opening<object> | null> => prepareCancellation(services, userId, tripId);
  return runAttempt(services, {
    procedure: cancellation,
    userId,
    key: newId(),
    input: null,
    subjectId: tripId,
    prepare,
  });
}
