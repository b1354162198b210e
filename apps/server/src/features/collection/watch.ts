import { instantAt } from '@luggage/core';
import { inArray } from 'drizzle-orm';
import { queueMail } from '../../mail/outbox';
import type { Services } from '../../services';
import { askCarrier } from '../tracking/ask-carrier';
import { agreementOf } from '../trips/agreement';
import { forEachDueBatch } from '../trips/due';
import { currentPickup, liveParcels, lockTrip, updateTrip, type StoredTrip } from '../trips/queries';
import { parcels } from '../trips/tables';
import { leftBehindMail, notCollectedMail, reminderMail } from './mails';
import { collectionAlarms, updatePickup, type Alarms } from './pickups';

/** Acts on an alarm once, unless the collection was moved after the alarm was claimed. */
function onAlarm(
  services: Services,
  tripId: string,
  alarm: keyof Alarms,
  act: (trip: StoredTrip) => Promise<void>,
): Promise<void> {
  const { db, clock } = services;
  return db.transaction(async () => {
    const trip = await lockTrip(services, tripId);
    if (!trip[alarm] || trip.activity) return;
    const due = collectionAlarms(agreementOf(trip), new Date(0))[alarm];
    if (due && due > clock.now()) return;
    await updateTrip(services, tripId, { [alarm]: null });
    await act(trip);
  });
}

const aboutTrip = ({
  id,
  userId,
  revision,
}: StoredTrip): { userId: string; subjectId: string; data: { revision: number } } => ({
  userId,
  subjectId: id,
  data: { revision },
});

export function remindOfPickups(services: Services): Promise<void> {
  return forEachDueBatch(services, 'remindAt', async (tripIds) => {
    for (const tripId of tripIds) {
      await onAlarm(services, tripId, 'remindAt', async (trip) => {
        const pickup = currentPickup(trip);
        // After downtime, a reminder of a window that has already opened would only confuse.
        if (pickup && instantAt(pickup.date, pickup.readyTime, trip.timeZone) > services.clock.now())
          await queueMail(services, reminderMail, aboutTrip(trip));
      });
    }
  });
}

async function recordHandover(services: Services, trip: StoredTrip): Promise<void> {
  const live = liveParcels(trip);
  const waiting = live.filter(({ status }) => status === 'labeled').map(({ id }) => id);
  const pickup = currentPickup(trip);
  if (pickup?.state === 'booked' && !pickup.outcome) {
    const missed = pickup.parcelIds.every((id) => waiting.includes(id));
    await updatePickup(services, pickup.id, { outcome: missed ? 'missed' : 'made' });
    if (missed && waiting.length === live.length)
      await queueMail(services, notCollectedMail, aboutTrip(trip));
  }
  if (waiting.length === 0 || waiting.length === live.length) return;
  await services.db.orm.update(parcels).set({ leftBehind: true }).where(inArray(parcels.id, waiting));
  await queueMail(services, leftBehindMail, aboutTrip(trip));
}

/** Finds missed pickups and bags left behind. Only the carrier's own answer can show that a bag was not scanned. */
export function checkHandovers(services: Services): Promise<void> {
  return forEachDueBatch(services, 'handoverCheckAt', async (tripIds) => {
    for (const tripId of await askCarrier(services, tripIds))
      await onAlarm(services, tripId, 'handoverCheckAt', (trip) => recordHandover(services, trip));
  });
}
