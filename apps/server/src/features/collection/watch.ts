import { instantAt } from '@luggage/core';
import { inArray } from 'drizzle-orm';
import { tryReversals } from '../../checkout/reversals';
import { queueMail } from '../../mail/outbox';
import type { Services } from '../../services';
import { askCarrier } from '../tracking/ask-carrier';
import { settlePickup } from '../tracking/pickup-outcome';
import { updateTroubleTask } from '../tracking/trouble';
import { agreementOf } from '../trips/agreement';
import { forEachDueBatch } from '../trips/due';
import { wasCollected } from '../trips/progress';
import { currentPickup, liveParcels, lockTrip, updateTrip, type StoredTrip } from '../trips/queries';
import { parcels } from '../trips/tables';
import { leftBehindMail, notCollectedMail, reminderMail } from './mails';
import { collectionAlarms, updatePickup, type Alarms } from './pickups';

/** Acts on an alarm once, unless the collection was moved after the alarm was claimed. */
function onAlarm<Result>(
  services: Services,
  tripId: string,
  alarm: keyof Alarms,
  act: (trip: StoredTrip) => Promise<Result>,
): Promise<Result | null> {
  const { db, clock } = services;
  return db.transaction(async () => {
    const trip = await lockTrip(services, tripId);
    if (!trip[alarm] || trip.activity) return null;
    const due = collectionAlarms(agreementOf(trip), new Date(0))[alarm];
    if (due && due > clock.now()) return null;
    await updateTrip(services, tripId, { [alarm]: null });
    return act(trip);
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
    const missed = !wasCollected(trip, pickup);
    await updatePickup(services, pickup.id, { outcome: missed ? 'missed' : 'made' });
    if (missed && waiting.length === live.length)
      await queueMail(services, notCollectedMail, aboutTrip(trip));
  }
  if (waiting.length === 0 || waiting.length === live.length) return;
  await services.db.orm.update(parcels).set({ leftBehind: true }).where(inArray(parcels.id, waiting));
  await queueMail(services, leftBehindMail, aboutTrip(trip));
}

/** Returns the refunds to try. */
async function settleHandover(services: Services, before: StoredTrip): Promise<string[]> {
  await recordHandover(services, before);
  const trip = await lockTrip(services, before.id);
  await updateTroubleTask(services, trip);
  return settlePickup(services, trip);
}

/** Finds missed pickups and bags left behind. Only the carrier's own answer can show that a bag was not scanned. */
export function checkHandovers(services: Services): Promise<void> {
  return forEachDueBatch(services, 'handoverCheckAt', async (tripIds) => {
    for (const tripId of await askCarrier(services, tripIds)) {
      const refunds = await onAlarm(services, tripId, 'handoverCheckAt', (trip) =>
        settleHandover(services, trip),
      );
      await tryReversals(services, refunds ?? []);
    }
  });
}
