// Moves scheduled trips on as their days come: the notice, the booking, a reminder, and the end.
import { dateIn } from '@luggage/core';
import fastq from 'fastq';
import { ignoreRefusal } from '../../errors';
import { queueMail } from '../../mail/outbox';
import type { Services } from '../../services';
import { cancelTrip } from '../cancellation/cancel';
import { comingChargeMail, decisionMail } from '../schedules/mails';
import { bookingMoment, endOfShipDay, noticeMoment } from '../schedules/timing';
import { forEachDueBatch } from '../trips/due';
import { findTrip, lockTrip, updateTrip, type StoredTrip } from '../trips/queries';
import { bookScheduledTrip } from './automatic';

/** Few enough that travellers who are quoting meanwhile do not notice. */
const BOOKINGS_AT_ONCE = 4;

type Due = 'booking' | 'cancelling' | null;

/** Under the trip's lock: queues any e-mail that is due, and says what else is. */
async function sendNotices(services: Services, trip: StoredTrip): Promise<Due> {
  const { id, userId, schedule, booksOn, timeZone, returnOf } = trip;
  if (!schedule || !booksOn || trip.activity) return null;
  const now = services.clock.now();
  if (now >= endOfShipDay(trip)) return 'cancelling';

  if (trip.failure && schedule.remindAt && now < new Date(schedule.remindAt)) {
    await updateTrip(services, id, { scheduleDueAt: new Date(schedule.remindAt) });
  } else if (trip.failure) {
    if (schedule.told === 'failure')
      await queueMail(services, decisionMail, { userId, subjectId: id, data: { reminder: true } });
    await updateTrip(services, id, {
      schedule: { ...schedule, told: 'reminder' },
      scheduleDueAt: endOfShipDay(trip),
    });
  } else if (now < noticeMoment(booksOn, timeZone)) {
    await updateTrip(services, id, { scheduleDueAt: noticeMoment(booksOn, timeZone) });
  } else if (dateIn(now, timeZone) < booksOn) {
    if (schedule.told === 'plan')
      await queueMail(services, comingChargeMail, { userId, subjectId: id, data: null });
    const scheduleDueAt = bookingMoment(booksOn, timeZone);
    await updateTrip(services, id, { schedule: { ...schedule, told: 'coming_charge' }, scheduleDueAt });
  } else if (!returnOf || (await findTrip(services, userId, returnOf))?.status !== 'scheduled') {
    return 'booking';
  }
  return null;
}

export async function advanceSchedule(services: Services, tripId: string): Promise<void> {
  const { trip, due } = await services.db.transaction(async () => {
    const locked = await lockTrip(services, tripId);
    return { trip: locked, due: await sendNotices(services, locked) };
  });
  if (due === 'cancelling')
    await cancelTrip(services, trip.userId, tripId, 'never_booked').catch(ignoreRefusal);
  if (due === 'booking' && trip.schedule) await bookScheduledTrip(services, trip, trip.schedule);
}

export function advanceSchedules(services: Services): Promise<void> {
  const line = fastq.promise(
    (id: string) => services.background.run(`Scheduled trip ${id}`, () => advanceSchedule(services, id)),
    BOOKINGS_AT_ONCE,
  );
  return forEachDueBatch(services, 'scheduleDueAt', (tripIds) =>
    Promise.all(tripIds.map((id) => line.push(id))),
  );
}
