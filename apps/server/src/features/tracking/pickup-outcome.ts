import { isUnscanned } from '@luggage/core';
import { eq } from 'drizzle-orm';
import { queueMail } from '../../mail/outbox';
import type { Services } from '../../services';
import { agreementOf, costOf } from '../trips/agreement';
import { refundExcess } from '../trips/money';
import { dropPickupFee, paysForUnmadePickup } from '../trips/pickup-fee';
import { wasCollected } from '../trips/progress';
import { currentPickup, liveParcels, type StoredTrip } from '../trips/queries';
import { pickups } from '../trips/tables';
import { pickupRefundMail } from './notices';

/** Its pickup is on record as missed, and bags have since been scanned, with the driver or without. */
export function hasPickupToSettle(trip: StoredTrip): boolean {
  const pickup = currentPickup(trip);
  if (pickup?.outcome !== 'missed' || isUnscanned(liveParcels(trip))) return false;
  return paysForUnmadePickup(trip) || wasCollected(trip, pickup);
}

/** With the trip locked. Returns the refunds to try once the transaction has committed. */
export async function settlePickup(services: Services, before: StoredTrip): Promise<string[]> {
  const pickup = currentPickup(before);
  if (!pickup || !hasPickupToSettle(before)) return [];
  // The driver's scans reached us only after the window had closed.
  if (wasCollected(before, pickup)) {
    await services.db.orm.update(pickups).set({ outcome: 'made' }).where(eq(pickups.id, pickup.id));
    return [];
  }
  const trip = await dropPickupFee(services, before);
  const refundCents = costOf(agreementOf(before)) - costOf(agreementOf(trip));
  if (refundCents > 0)
    await queueMail(services, pickupRefundMail, {
      userId: trip.userId,
      subjectId: trip.id,
      data: { refundCents },
    });
  return refundExcess(services, trip, 'pickup_fee');
}
