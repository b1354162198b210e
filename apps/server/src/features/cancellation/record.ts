// Stores a cancellation once the carrier has voided what it will.
import { tripStatusOf } from '@luggage/core';
import type { Attempt } from '../../checkout/procedure';
import { dropReversals, pendingReversals, queueReversals, type PlannedUndo } from '../../checkout/reversals';
import type { Refusal } from '../../errors';
import { queueMail } from '../../mail/outbox';
import type { Services } from '../../services';
import { addStaffTask, closeStaffTask } from '../../staff-queue/tasks';
import { contentsOf, giveUpPickup, updatePickup } from '../collection/pickups';
import { releasePromoUse } from '../promos/trip-use';
import { agreementOf, costOf } from '../trips/agreement';
import { refundExcess, subjectOf } from '../trips/money';
import { currentPickup, liveParcels, updateTrip, type StoredTrip } from '../trips/queries';
import { cancellationMail, type CancelCause } from './cancellation-email';

/** The trip when the attempt opened, which tells what this attempt has voided since. */
export interface CancelPlan {
  parcelIds: string[];
  costCents: number;
  cause: CancelCause;
}
export type Cancelling = Attempt<CancelPlan>;

/** The pickup goes with its last bag. Until then, the carrier is told which bags are left on it. */
async function adjustPickup(services: Services, trip: StoredTrip): Promise<PlannedUndo[]> {
  const pickup = currentPickup(trip);
  if (!pickup?.handle) return [];
  // An older list of bags must not reach the carrier after this one.
  await dropReversals(
    services,
    await pendingReversals(services, subjectOf(trip), ['pickup_bags', 'pickup_update']),
  );
  const parcelIds = liveParcels(trip).flatMap(({ id }) => (pickup.parcelIds.includes(id) ? id : []));
  if (parcelIds.length === 0) return giveUpPickup(services, trip);
  if (pickup.state !== 'booked' || pickup.outcome) return [];
  await updatePickup(services, pickup.id, { parcelIds });
  return [
    { kind: 'pickup_bags', handle: pickup.handle, contents: contentsOf(trip, { ...pickup, parcelIds }) },
  ];
}

/** With both legs locked. Refunds what was voided: everything, or those parcels' shares if the carrier kept the rest. */
export async function recordCancellation(
  services: Services,
  trip: StoredTrip,
  { subjectId, plan }: Cancelling,
  stoppedBy: Refusal | null,
): Promise<string[]> {
  const live = liveParcels(trip);
  const whole = live.length === 0;
  await updateTrip(services, trip.id, {
    activity: null,
    failure: stoppedBy?.problem ?? null,
    status: tripStatusOf(live.map(({ status }) => status)),
    ...(whole && { handoverCheckAt: null }),
  });
  const voided = trip.parcels.filter(({ id, status }) => status === 'voided' && plan.parcelIds.includes(id));
  if (voided.length === 0) return [];

  const subject = subjectOf(trip);
  if (whole) {
    await releasePromoUse(services, trip);
    await closeStaffTask(services, trip.id);
  } else {
    const reason = `Cancelling left ${live.length} of ${plan.parcelIds.length} labels live. ${stoppedBy?.message}`;
    await addStaffTask(services, { ...subject, kind: 'partial_cancel', sourceId: trip.id, reason });
  }
  const data = {
    cause: plan.cause,
    refundCents: plan.costCents - costOf(agreementOf(trip)),
    voidedPositions: voided.map(({ position }) => position),
  };
  await queueMail(services, cancellationMail, { userId: trip.userId, subjectId, data });
  return [
    ...(await refundExcess(services, trip, 'cancellation')),
    ...(await queueReversals(services, subject, await adjustPickup(services, trip))),
  ];
}
