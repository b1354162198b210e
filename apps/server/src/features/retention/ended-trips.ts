import { addMinutes } from '@luggage/core';
import { inArray } from 'drizzle-orm';
import { KEPT_DAYS } from '../../kept-days';
import type { Services } from '../../services';
import { trackingEvents } from '../tracking/tables';
import { forEachDueBatch } from '../trips/due';
import { lockTrip, updateTrip } from '../trips/queries';
import { labels } from '../trips/tables';

async function purgeTrip(services: Services, tripId: string): Promise<void> {
  const { db, clock } = services;
  const { endedAt, parcels } = await lockTrip(services, tripId);
  if (!endedAt) return;
  const parcelIds = parcels.map(({ id }) => id);
  await db.orm.update(labels).set({ pdf: null }).where(inArray(labels.parcelId, parcelIds));
  const scansGoAt = addMinutes(endedAt, KEPT_DAYS.scans * 24 * 60);
  const keepsScans = scansGoAt > clock.now();
  if (!keepsScans) await db.orm.delete(trackingEvents).where(inArray(trackingEvents.parcelId, parcelIds));
  await updateTrip(services, tripId, { purgeAt: keepsScans ? scansGoAt : null });
}

/** An ended trip falls due twice: for its label files, and later for its scans. */
export function purgeEndedTrips(services: Services): Promise<void> {
  return forEachDueBatch(services, 'purgeAt', async (tripIds) => {
    for (const id of tripIds) await services.db.transaction(() => purgeTrip(services, id));
  });
}
