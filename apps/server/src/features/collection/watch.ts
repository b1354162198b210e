import { instantAt } from '@luggage/core';
import { eq } from 'drizzle-orm';
import { queueMail } from '../../mail/outbox';
import type { Services } from '../../services';
import { askCarrier } from '../tracking/ask-carrier';
import { forEachDueBatch } from '../trips/due';
import { lockTrip } from '../trips/queries';
import { trips, type TripRow } from '../trips/tables';
import { notCollectedMail, reminderMail } from './mails';
import { pickupAlarms } from './pickups';

/** Acts on an alarm once, unless the pickup was moved after the alarm was claimed. */
function onAlarm(
  services: Services,
  tripId: string,
  alarm: 'remindAt' | 'missCheckAt',
  act: (trip: TripRow, opens: Date) => Promise<unknown>,
): Promise<void> {
  const { db, clock } = services;
  return db.transaction(async () => {
    const trip = await lockTrip(services, tripId);
    const { collection, timeZone } = trip;
    if (!trip[alarm] || trip.activity || collection.collection !== 'pickup') return;
    const due = pickupAlarms(
      { date: collection.pickupDate, closeTime: collection.closeTime },
      timeZone,
      new Date(0),
    )[alarm];
    if (due && due > clock.now()) return;
    await db.orm
      .update(trips)
      .set({ [alarm]: null })
      .where(eq(trips.id, tripId));
    if (trip.status === 'labeled')
      await act(trip, instantAt(collection.pickupDate, collection.readyTime, timeZone));
  });
}

export function remindOfPickups(services: Services): Promise<void> {
  return forEachDueBatch(services, 'remindAt', async (tripIds) => {
    for (const tripId of tripIds) {
      await onAlarm(services, tripId, 'remindAt', async ({ userId, revision }, opens) => {
        // After downtime, a reminder of a window that has already opened would only confuse.
        if (opens > services.clock.now())
          await queueMail(services, reminderMail, { userId, subjectId: tripId, data: { revision } });
      });
    }
  });
}

/** Only the carrier's own answer can show that nothing was scanned. */
export function noticeMissedPickups(services: Services): Promise<void> {
  return forEachDueBatch(services, 'missCheckAt', async (tripIds) => {
    for (const tripId of await askCarrier(services, tripIds)) {
      await onAlarm(services, tripId, 'missCheckAt', async ({ userId, revision }) => {
        await services.db.orm.update(trips).set({ pickupMissed: true }).where(eq(trips.id, tripId));
        await queueMail(services, notCollectedMail, { userId, subjectId: tripId, data: { revision } });
      });
    }
  });
}
