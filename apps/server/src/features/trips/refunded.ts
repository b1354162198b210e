import { eq, sql } from 'drizzle-orm';
import type { Services } from '../../services';
import { trips } from './tables';

/** Called in the transaction that records a refund as confirmed. */
export async function recordTripRefund({ db }: Services, tripId: string, amountCents: number): Promise<void> {
  await db.orm
    .update(trips)
    .set({ refundedCents: sql`${trips.refundedCents} + ${amountCents}` })
    .where(eq(trips.id, tripId));
}
