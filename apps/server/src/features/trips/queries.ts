import { and, eq, sql } from 'drizzle-orm';
import { statement, type Given } from '../../db/statement';
import { notFound, type Refusal } from '../../errors';
import type { Services } from '../../services';
import { parcels, trips, type ParcelRow, type TripRow } from './tables';

const findOwned = statement((orm, given: Given<Record<string, unknown>>) =>
  orm
    .select()
    .from(trips)
    .where(and(eq(trips.id, given('id')), eq(trips.userId, given('userId')))),
);

const findParcels = statement((orm, given: Given<Record<string, unknown>>) =>
  orm
    .select()
    .from(parcels)
    .where(sql`${parcels.tripId} = any(${given('tripIds')}::uuid[])`)
    .orderBy(parcels.position),
);

export async function ownedTrip({ db }: Services, userId: string, id: string): Promise<TripRow> {
  const [trip] = await findOwned(db, { id, userId });
  if (!trip) throw notFound('trip');
  return trip;
}

/** Inside a transaction. Everything that changes a trip or its parcels takes this lock first. */
export async function lockTrip({ db }: Services, id: string): Promise<TripRow> {
  const [trip] = await db.orm.select().from(trips).where(eq(trips.id, id)).for('no key update');
  if (!trip) throw notFound('trip');
  return trip;
}

/** In order of position. */
export function parcelsOf({ db }: Services, tripIds: readonly string[]): Promise<ParcelRow[]> {
  return findParcels(db, { tripIds });
}

/** Frees a trip whose attempt failed, and keeps the reason for an app that lost the answer. */
export async function endActivity(
  { db }: Services,
  attempt: { subjectId: string },
  reason: Refusal,
): Promise<void> {
  await db.orm
    .update(trips)
    .set({ activity: null, failure: reason.problem })
    .where(eq(trips.id, attempt.subjectId));
}
