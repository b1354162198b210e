import { addMinutes, LIMITS, type ParcelTracking } from '@luggage/core';
import { and, eq, gt, inArray, isNull, lte, or } from 'drizzle-orm';
import { statement, type Given } from '../../db/statement';
import { notFound } from '../../errors';
import type { Services } from '../../services';
import { forEachDueBatch } from '../trips/due';
import { isActive, parcels, trips } from '../trips/tables';
import { askCarrier } from './ask-carrier';
import { eventsOf } from './events';

const findParcel = statement((orm, given: Given<{ id: string; userId: string }>) =>
  orm
    .select({
      tripId: parcels.tripId,
      status: parcels.status,
      lastEvent: parcels.lastEvent,
      checkedAt: trips.checkedAt,
    })
    .from(parcels)
    .innerJoin(trips, eq(trips.id, parcels.tripId))
    .where(and(eq(parcels.id, given('id')), eq(trips.userId, given('userId')))),
);

/**
 * For one of the user's active trips, or all. Inside a trip's five minutes it does nothing, and the caller shows what
 * is stored. A try that the carrier did not answer does not use them up.
 */
export async function refreshTracking(
  services: Services,
  userId: string,
  tripId?: string,
): Promise<{ asked: boolean; checkFailed: boolean }> {
  const { orm } = services.db;
  const now = services.clock.now();
  const longEnoughAgo = or(
    isNull(trips.refreshedAt),
    lte(trips.refreshedAt, addMinutes(now, -LIMITS.trackingRefreshMinutes)),
    // The clock was set back.
    gt(trips.refreshedAt, addMinutes(now, 1)),
  );
  const claimed = await orm
    .update(trips)
    .set({ refreshedAt: now })
    .where(and(tripId ? eq(trips.id, tripId) : undefined, eq(trips.userId, userId), isActive, longEnoughAgo))
    .returning({ id: trips.id });
  const ids = claimed.map(({ id }) => id);
  if (ids.length === 0) return { asked: false, checkFailed: false };
  const answered = await askCarrier(services, ids);
  const unanswered = ids.filter((id) => !answered.has(id));
  if (unanswered.length > 0)
    await orm.update(trips).set({ refreshedAt: null }).where(inArray(trips.id, unanswered));
  return { asked: true, checkFailed: unanswered.length > 0 };
}

export async function trackParcel(
  services: Services,
  userId: string,
  id: string,
): Promise<ParcelTracking & { checkFailed: boolean }> {
  let [parcel] = await findParcel(services.db, { id, userId });
  const refresh = parcel && (await refreshTracking(services, userId, parcel.tripId));
  if (refresh?.asked) [parcel] = await findParcel(services.db, { id, userId });
  if (!parcel?.status) throw notFound('parcel');
  const events = await eventsOf(services, id);
  return {
    status: parcel.status,
    // Its last scan outlives the purge of the others.
    events: events.length === 0 && parcel.lastEvent ? [parcel.lastEvent] : events,
    checkedAt: parcel.checkedAt?.toISOString() ?? null,
    checkFailed: refresh?.checkFailed ?? false,
  };
}

export function pollActiveTrips(services: Services): Promise<void> {
  return forEachDueBatch(services, 'nextPollAt', (tripIds) => askCarrier(services, tripIds));
}
