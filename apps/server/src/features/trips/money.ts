import { netPaidCents, type RefundReason } from '@luggage/core';
import { and, eq } from 'drizzle-orm';
import { entriesOf } from '../../checkout/ledger';
import { queueRefund } from '../../checkout/reversals';
import type { Subject } from '../../checkout/tables';
import type { Services } from '../../services';
import { agreementOf, costOf } from './agreement';
import type { StoredTrip } from './queries';
import { labels, parcels, type TripRow } from './tables';

export function subjectOf({ id, userId }: Pick<TripRow, 'id' | 'userId'>): Subject {
  return { userId, subjectKind: 'trip', subjectId: id };
}

async function isVoidingLabels({ db }: Services, tripId: string): Promise<boolean> {
  const voiding = await db.orm
    .select({ id: labels.id })
    .from(labels)
    .innerJoin(parcels, eq(parcels.id, labels.parcelId))
    .where(and(eq(parcels.tripId, tripId), eq(labels.state, 'voiding')));
  return voiding.length > 0;
}

/** After a change, an amount off still comes off what is left, unless it now covers all of it. */
function promoNote({ promoCode, price }: StoredTrip, reason: RefundReason): string | null {
  const stillApplies = reason === 'change' && price.discount?.amountOffCents === price.discountCents;
  if (!promoCode || price.discountCents === 0 || stillApplies) return null;
  return `This is less than the listed price, because code ${promoCode} had already taken part of it off.`;
}

/**
 * Refunds whatever was paid beyond the trip's cost as it now stands, so no cent can go back twice. It waits while an
 * old label could still be used: confirming the last void calls it again. The caller holds the trip's lock.
 */
export async function refundExcess(
  services: Services,
  trip: StoredTrip,
  reason: RefundReason,
): Promise<string[]> {
  const amountCents = netPaidCents(await entriesOf(services, [trip.id])) - costOf(agreementOf(trip));
  if (amountCents <= 0 || (await isVoidingLabels(services, trip.id))) return [];
  return queueRefund(services, subjectOf(trip), { amountCents, reason, note: promoNote(trip, reason) });
}
