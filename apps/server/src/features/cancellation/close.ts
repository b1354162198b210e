// Staff end a trip that cannot end by itself, such as one with a lost bag.
import { formatCents, isActiveTrip, netPaidCents } from '@luggage/core';
import { inArray } from 'drizzle-orm';
import { stillWorking } from '../../checkout/attempts';
import { entriesOf } from '../../checkout/ledger';
import { queueRefund, queueReversals } from '../../checkout/reversals';
import { conflict, invalid } from '../../errors';
import { queueMail } from '../../mail/outbox';
import type { Services } from '../../services';
import { closeStaffTask } from '../../staff-queue/tasks';
import { giveUpLabels } from '../changes/old-labels';
import { giveUpPickup, updatePickup } from '../collection/pickups';
import { agreementOf, costOf } from '../trips/agreement';
import { refundExcess, subjectOf } from '../trips/money';
import { dropPickupFee, paysForUnmadePickup } from '../trips/pickup-fee';
import { wasCollected } from '../trips/progress';
import { currentPickup, liveParcels, lockTrip, updateTrip, type StoredTrip } from '../trips/queries';
import { parcels } from '../trips/tables';
import { closedMail } from './closed-email';
import { cancelSchedule } from './scheduled';

export interface Closing {
  /** The traveller reads it. */
  reason: string;
  refundCents: number;
}

function refuseUnlessClosable(trip: StoredTrip, refundCents: number, paidCents: number): void {
  if (trip.activity) throw stillWorking();
  if (trip.status === 'scheduled')
    throw conflict('not_booked', 'This trip is only scheduled, so cancel it instead');
  if (!isActiveTrip(trip.status)) throw conflict('trip_ended', `This trip is already ${trip.status}`);
  if (refundCents > paidCents)
    throw invalid({ refundCents: `Refund at most ${formatCents(paidCents)}, which is what remains paid` });
}

/** Staff's refund comes on top of what is owed anyway, as far as the payments reach. */
async function settleMoney(
  services: Services,
  before: StoredTrip,
  refundCents: number,
  paidCents: number,
): Promise<{ queued: string[]; returnedCents: number }> {
  const trip = paysForUnmadePickup(before) ? await dropPickupFee(services, before) : before;
  const settledCents = Math.max(0, Math.min(paidCents, costOf(agreementOf(trip))) - refundCents);
  const price = { ...trip.price, settledCents };
  await updateTrip(services, trip.id, { price });
  const queued = [
    ...(await queueRefund(services, subjectOf(trip), {
      amountCents: refundCents,
      reason: 'staff',
      note: null,
    })),
    ...(await refundExcess(services, { ...trip, price }, 'pickup_fee')),
  ];
  return { queued, returnedCents: paidCents - settledCents };
}

async function giveUpUnused(services: Services, trip: StoredTrip): Promise<string[]> {
  const unscanned = liveParcels(trip).filter(({ status }) => status === 'labeled');
  const ids = unscanned.map(({ id }) => id);
  await services.db.orm.update(parcels).set({ status: 'voided' }).where(inArray(parcels.id, ids));
  const undos = [...(await giveUpLabels(services, unscanned)), ...(await giveUpPickup(services, trip))];
  return queueReversals(services, subjectOf(trip), undos);
}

/** With no bag delivered, a scheduled return would be charged with nothing to bring back. */
async function cancelEmptyReturn(services: Services, trip: StoredTrip): Promise<void> {
  if (!trip.returnTripId || trip.parcels.some(({ status }) => status === 'delivered')) return;
  const wayBack = await lockTrip(services, trip.returnTripId);
  if (wayBack.activity) throw stillWorking();
  if (wayBack.status === 'scheduled') await cancelSchedule(services, wayBack, 'outbound_cancelled');
}

/** Joins the caller's transaction. Pass what it returns to `tryReversals` once that has committed. */
export function closeTrip(
  services: Services,
  tripId: string,
  { reason, refundCents }: Closing,
): Promise<string[]> {
  return services.db.transaction(async () => {
    const trip = await lockTrip(services, tripId);
    const paidCents = netPaidCents(await entriesOf(services, [tripId]));
    refuseUnlessClosable(trip, refundCents, paidCents);
    const pickup = currentPickup(trip);
    // Its window may still be open, in which case nothing has recorded this yet.
    if (pickup && wasCollected(trip, pickup)) {
      pickup.outcome = 'made';
      await updatePickup(services, pickup.id, { outcome: 'made' });
    }

    const { queued, returnedCents } = await settleMoney(services, trip, refundCents, paidCents);
    const atCarrier = await giveUpUnused(services, trip);
    await updateTrip(services, tripId, { status: 'closed', failure: null, handoverCheckAt: null });
    for (const { id } of [trip, ...trip.parcels]) await closeStaffTask(services, id);
    await queueMail(services, closedMail, {
      userId: trip.userId,
      subjectId: tripId,
      data: { reason, refundCents: returnedCents },
    });
    await cancelEmptyReturn(services, trip);
    return [...queued, ...atCarrier];
  });
}
