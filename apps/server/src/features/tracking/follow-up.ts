// What follows when fresh tracking shows that a trip is not going as booked.
import { endOfDay, isActiveTrip } from '@luggage/core';
import { inArray } from 'drizzle-orm';
import { tryReversals } from '../../checkout/reversals';
import { queueMail } from '../../mail/outbox';
import type { Services } from '../../services';
import { cancellingMoment, estimateOf, handoverDay, isUnderWay, warningMoment } from '../trips/progress';
import { liveParcels, lockTrip, updateTrip, type StoredTrip } from '../trips/queries';
import { parcels } from '../trips/tables';
import { lateMail } from './mails';
import { unusedTripMail } from './notices';
import { hasPickupToSettle, settlePickup } from './pickup-outcome';
import { timingOf } from './timing';
import { updateTroubleTask } from './trouble';

/** Spares the trips that are going well any further statement. */
export function isOffCourse(trip: StoredTrip, now: Date): boolean {
  if (hasPickupToSettle(trip) || trip.status === 'exception' || estimateOf(trip, now) === null) return true;
  return (
    trip.status === 'in_transit' && liveParcels(trip).some((bag) => bag.status === 'labeled' || bag.late)
  );
}

async function markLate(services: Services, trip: StoredTrip): Promise<void> {
  const bags = liveParcels(trip).filter((bag) => isUnderWay(bag) && !bag.late);
  if (bags.length === 0) return;
  const [ids, positions] = [bags.map(({ id }) => id), bags.map(({ position }) => position)];
  await services.db.orm.update(parcels).set({ late: true }).where(inArray(parcels.id, ids));
  await queueMail(services, lateMail, { userId: trip.userId, subjectId: trip.id, data: positions });
}

/** Bags that are handed over at another time may not all go either. Any left at the end of that day gets a notice. */
async function watchRemainingBags(services: Services, trip: StoredTrip): Promise<void> {
  const day = handoverDay(trip);
  const isOneLeft = liveParcels(trip).some(({ status, leftBehind }) => status === 'labeled' && !leftBehind);
  if (day && isOneLeft && !trip.handoverCheckAt)
    await updateTrip(services, trip.id, { handoverCheckAt: endOfDay(day, trip.timeZone) });
}

async function warnIfUnused(services: Services, trip: StoredTrip): Promise<void> {
  const warnedAt = services.clock.now();
  if (trip.status !== 'labeled' || warnedAt < warningMoment(trip) || cancellingMoment(trip)) return;
  await updateTrip(services, trip.id, { warnedAt, cancelAt: cancellingMoment({ ...trip, warnedAt }) });
  await queueMail(services, unusedTripMail, { userId: trip.userId, subjectId: trip.id, data: null });
}

/** Without the carrier's answer only staff are told, since the bags may have moved on. */
export async function followUp(services: Services, seen: StoredTrip, answered: boolean): Promise<void> {
  const timing = answered && isActiveTrip(seen.status) ? await timingOf(services, seen) : null;
  const refunds = await services.db.transaction(async () => {
    const trip = await lockTrip(services, seen.id);
    // The next poll sees the trip as that work leaves it.
    if (trip.activity || trip.revision !== seen.revision) return [];
    if (timing && isActiveTrip(trip.status)) {
      if (timing.newDates) await updateTrip(services, trip.id, timing.newDates);
      if (timing.isLate) await markLate(services, trip);
      await watchRemainingBags(services, trip);
      await warnIfUnused(services, trip);
    }
    const queued = await settlePickup(services, trip);
    await updateTroubleTask(services, await lockTrip(services, trip.id), { unanswered: !answered });
    return queued;
  });
  await tryReversals(services, refunds);
}
