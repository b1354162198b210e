import { addMinutes, LIMITS, type ParcelTracking } from '@luggage/core';
import { and, eq, gt, isNull, lte, or } from 'drizzle-orm';
import { statement, type Given } from '../../db/statement';
import { notFound } from '../../errors';
import type { Services } from '../../services';
import { forEachDueBatch } from '../trips/due';
import { isActive, parcels, trips } from '../trips/tables';
import { askCarrier } from './ask-carrier';
import { eventsOf } from './events';

const findParcel = statement((orm, given: Given<{ id: string; userId: string }>) =>
  orm
    .select({ tripId: parcels.tripId, status: parcels.status, checkedAt: trips.checkedAt })
    .from(parcels)
    .innerJoin(trips, eq(trips.id, parcels.tripId))
    .where(and(eq(parcels.id, given('id')), eq(trips.userId, given('userId')))),
);

/** Inside the five minutes it does nothing, and the caller shows what is stored. Returns whether it asked. */
export async function refreshTracking(services: Services, userId: string, tripId: string): Promise<boolean> {
  const now = services.clock.now();
  const longEnoughAgo = or(
    isNull(trips.refreshedAt),
    lte(trips.refreshedAt, addMinutes(now, -LIMITS.trackingRefreshMinutes)),
    // The clock was set back.
    gt(trips.refreshedAt, addMinutes(now, 1)),
  );
  const claimed = await services.db.orm
    .update(trips)
    .set({ refreshedAt: now })
    .where(and(eq(trips.id, tripId), eq(trips.userId, userId), isActive, longEnoughAgo))
    .returning({ id: trips.id });
  if (claimed.length > 0) await askCarrier(services, [tripId]);
  return claimed.length > 0;
}

export async function trackParcel(services: Services, userId: string, id: string): Promise<ParcelTracking> {
  let [parcel] = await findParcel(services.db, { id, userId });
  if (parcel && (await refreshTracking(services, userId, parcel.tripId)))
    [parcel] = await findParcel(services.db, { id, userId });
  if (!parcel?.status) throw notFound('parcel');
  return {
    status: parcel.status,
    events: await eventsOf(services, id),
    checkedAt: parcel.checkedAt?.toISOString() ?? null,
  };
}

export function pollActiveTrips(services: Services): Promise<void> {
  return forEachDueBatch(services, 'nextPollAt', (tripIds) => askCarrier(services, tripIds));
}
