import { addMinutes } from '@luggage/core';
import { Refusal } from '../../errors';
import type { Services } from '../../services';
import { forEachDueBatch } from '../trips/due';
import { cancellingMoment } from '../trips/progress';
import { lockTrip, updateTrip } from '../trips/queries';
import { cancelTrip } from './cancel';

const AFTER_REFUSAL_MINUTES = 24 * 60;

async function cancelIfStillDue(services: Services, tripId: string): Promise<void> {
  const { db, clock } = services;
  const due = await db.transaction(async () => {
    const trip = await lockTrip(services, tripId);
    const cancelAt = cancellingMoment(trip);
    if (cancelAt && cancelAt <= clock.now()) return trip;
    await updateTrip(services, tripId, { cancelAt });
    return null;
  });
  if (!due) return;
  try {
    await cancelTrip(services, due.userId, tripId, 'never_scanned');
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    // The carrier is unlikely to change its mind within minutes. Polling puts the trip in the staff queue.
    if (error.code === 'cancel_refused')
      await updateTrip(services, tripId, { cancelAt: addMinutes(clock.now(), AFTER_REFUSAL_MINUTES) });
  }
}

/** Cancels and refunds the trips whose traveller was warned, and of which still nothing is scanned. */
export function cancelUnusedTrips(services: Services): Promise<void> {
  return forEachDueBatch(services, 'cancelAt', async (tripIds) => {
    for (const id of tripIds)
      await services.background.run(`Unused trip ${id}`, () => cancelIfStillDue(services, id));
  });
}
