import { isActiveTrip, isUnscanned, tripStatusOf } from '@luggage/core';
import { eq } from 'drizzle-orm';
import { Raced, runAttempt, type AttemptAnswer, type Opening } from '../../checkout/attempts';
import {
  referenceFor,
  repeatUntilAnswered,
  settle,
  type Attempt,
  type Procedure,
} from '../../checkout/procedure';
import {
  dropReversal,
  pendingReversals,
  queueReversals,
  tryReversals,
  type PlannedUndo,
} from '../../checkout/reversals';
import { conflict, type Refusal } from '../../errors';
import { newId } from '../../ids';
import { queueMail } from '../../mail/outbox';
import { carrierUnavailable } from '../../ports/guard';
import { UNKNOWN } from '../../ports/outcome';
import type { Services } from '../../services';
import { addStaffTask, closeStaffTask } from '../../staff-queue/tasks';
import { contentsOf, giveUpPickup, updatePickup } from '../collection/pickups';
import { returnPromoUse } from '../promos/promos';
import { askCarrier } from '../tracking/ask-carrier';
import { agreementOf, costOf } from '../trips/agreement';
import { refundExcess, subjectOf } from '../trips/money';
import {
  currentPickup,
  liveParcels,
  lockTrip,
  ownedTrip,
  updateTrip,
  type StoredParcel,
  type StoredTrip,
} from '../trips/queries';
import { labels, parcels } from '../trips/tables';
import { cancellationMail } from './cancellation-email';

/** The trip when the attempt opened, which tells what this attempt has voided since. */
interface CancelPlan {
  parcelIds: string[];
  costCents: number;
}
type Cancelling = Attempt<CancelPlan>;

/** Returns the carrier's reason if it will never void this label. */
async function voidLabel(
  services: Services,
  attempt: Cancelling,
  { id, tripId, position, label }: StoredParcel,
): Promise<string | null> {
  if (!label) return null;
  const { db, carrier } = services;
  const stuck = {
    subjectKind: 'trip' as const,
    reason: `Cancelling: the carrier has not confirmed voiding ${label.trackingNumber}`,
  };
  let refusals = 0;
  const outcome = await repeatUntilAnswered(services, attempt, stuck, async () => {
    const reference = referenceFor(attempt.id, `v${position}.${refusals}`);
    const answer = await carrier.voidLabel({ reference, handle: label.handle, position });
    if (answer.state !== 'refused' || answer.final) return answer;
    refusals++;
    return UNKNOWN;
  });
  if (outcome.state === 'refused') return outcome.reason;
  await db.transaction(async () => {
    await lockTrip(services, tripId);
    await db.orm.update(parcels).set({ status: 'voided' }).where(eq(parcels.id, id));
    await db.orm.update(labels).set({ state: 'void', pdf: null }).where(eq(labels.id, label.id));
  });
  return null;
}

/** The pickup goes with its last bag. Until then, the carrier is told which bags are left on it. */
async function adjustPickup(services: Services, trip: StoredTrip): Promise<PlannedUndo[]> {
  const pickup = currentPickup(trip);
  if (!pickup?.handle) return [];
  // An older list of bags must not reach the carrier after this one.
  for (const id of await pendingReversals(services, subjectOf(trip), ['pickup_bags', 'pickup_update']))
    await dropReversal(services, id);
  const parcelIds = liveParcels(trip).flatMap(({ id }) => (pickup.parcelIds.includes(id) ? id : []));
  if (parcelIds.length === 0) return giveUpPickup(services, trip);
  if (pickup.state !== 'booked' || pickup.outcome) return [];
  await updatePickup(services, pickup.id, { parcelIds });
  return [
    { kind: 'pickup_bags', handle: pickup.handle, contents: contentsOf(trip, { ...pickup, parcelIds }) },
  ];
}

/** Refunds what was voided: everything, or those parcels' shares if the carrier kept the rest. */
async function recordCancellation(
  services: Services,
  { subjectId, plan }: Cancelling,
  stoppedBy: Refusal | null,
): Promise<string[]> {
  const trip = await lockTrip(services, subjectId);
  const live = liveParcels(trip);
  const whole = live.length === 0;
  await updateTrip(services, trip.id, {
    activity: null,
    failure: stoppedBy?.problem ?? null,
    status: tripStatusOf(live.map(({ status }) => status)),
    ...(whole && { nextPollAt: null, remindAt: null, handoverCheckAt: null }),
  });
  const voided = trip.parcels.filter(({ id, status }) => status === 'voided' && plan.parcelIds.includes(id));
  if (voided.length === 0) return [];

  const subject = subjectOf(trip);
  if (whole) {
    await returnPromoUse(services, trip.promoCode);
    await closeStaffTask(services, trip.id);
  } else {
    const reason = `Cancelling left ${live.length} of ${plan.parcelIds.length} labels live. ${stoppedBy?.message}`;
    await addStaffTask(services, { ...subject, kind: 'partial_cancel', sourceId: trip.id, reason });
  }
  const data = {
    refundCents: plan.costCents - costOf(agreementOf(trip)),
    voidedPositions: voided.map(({ position }) => position),
  };
  await queueMail(services, cancellationMail, { userId: trip.userId, subjectId, data });
  return [
    ...(await refundExcess(services, trip, 'cancellation')),
    ...(await queueReversals(services, subject, await adjustPickup(services, trip))),
  ];
}

/** One label at a time, so that a bag scanned meanwhile stops it while nothing has changed. After that, all are tried. */
export const cancellation: Procedure<CancelPlan> = {
  name: 'cancel-trip',
  subjectKind: 'trip',
  async run(services, attempt) {
    const trip = await ownedTrip(services, attempt.userId, attempt.subjectId);
    const kept: string[] = [];
    let begun = isPartlyCancelled(trip);
    for (const parcel of liveParcels(trip)) {
      const reason = await voidLabel(services, attempt, parcel);
      if (reason === null) begun = true;
      else
        kept.push(
          `The carrier wouldn’t void the label for bag ${parcel.position}: ${reason.replace(/\.$/, '')}.`,
        );
      if (!begun) break;
    }
    const [code, rest] = begun
      ? ['partly_cancelled', 'The other labels are void, and their share is being refunded.']
      : ['cancel_refused', 'Nothing has changed.'];
    const stoppedBy = kept.length > 0 ? conflict(code, [...kept, rest].join(' ')) : null;
    await tryReversals(
      services,
      await settle(services, attempt, stoppedBy, () => recordCancellation(services, attempt, stoppedBy)),
    );
  },
};

function isPartlyCancelled(trip: StoredTrip): boolean {
  return trip.parcels.some(({ status, removed }) => status === 'voided' && !removed);
}

/** A cancellation that stopped halfway can go on for as long as an unscanned label is live. */
function refuseIfScanned(trip: StoredTrip): void {
  const live = liveParcels(trip);
  const canGoOn = isPartlyCancelled(trip) && live.some(({ status }) => status === 'labeled');
  if (isActiveTrip(trip.status) && (isUnscanned(live) || canGoOn)) return;
  throw conflict(
    'already_scanned',
    'The carrier already has at least one of these bags, so the trip can’t be cancelled',
  );
}

async function prepareCancellation(
  services: Services,
  userId: string,
  tripId: string,
): Promise<Opening<CancelPlan> | null> {
  const notBooked = conflict('not_booked', 'This trip isn’t booked, so there is nothing to cancel');
  const stored = await ownedTrip(services, userId, tripId, notBooked);
  if (stored.status === 'cancelled') return null;
  refuseIfScanned(stored);
  // Stored tracking can be two hours old, so the carrier decides.
  const answered = await askCarrier(services, [tripId]);
  const trip = await ownedTrip(services, userId, tripId);
  if (trip.activity || trip.status === 'cancelled') throw new Raced();
  refuseIfScanned(trip);
  if (!answered.has(tripId)) throw carrierUnavailable();
  return {
    subjectId: tripId,
    plan: { parcelIds: liveParcels(trip).map(({ id }) => id), costCents: costOf(agreementOf(trip)) },
    async claim() {
      const now = await lockTrip(services, tripId);
      if (
        now.activity ||
        now.status !== trip.status ||
        now.revision !== trip.revision ||
        liveParcels(now).length !== liveParcels(trip).length
      )
        throw new Raced();
      await updateTrip(services, tripId, { activity: 'cancelling', failure: null });
    },
  };
}

/** Needs no key from the caller: a second request follows the first, or finds the trip cancelled. */
export function cancelTrip(services: Services, userId: string, tripId: string): Promise<AttemptAnswer> {
  const prepare = (): Promise<Opening<CancelPlan> | null> => prepareCancellation(services, userId, tripId);
  return runAttempt(services, {
    procedure: cancellation,
    userId,
    key: newId(),
    input: null,
    subjectId: tripId,
    prepare,
  });
}
