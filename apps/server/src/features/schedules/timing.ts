// When the server next looks at a scheduled trip. Times are those of its From address.
import { addDays, addMinutes, instantAt } from '@luggage/core';
import type { TripRow } from '../trips/tables';

/** Leaves three hours for a busy morning or a silent provider, before the 09:00 that we promise. */
const BOOKING_TIME = '06:00';
const NOTICE_DAYS = 3;
const REMINDER_MINUTES = 2 * 24 * 60;

/** For a trip that is booked or cancelled. */
export const NO_SCHEDULE = { booksOn: null, schedule: null, scheduleDueAt: null };

export function bookingMoment(booksOn: string, timeZone: string): Date {
  return instantAt(booksOn, BOOKING_TIME, timeZone);
}

export function noticeMoment(booksOn: string, timeZone: string): Date {
  return bookingMoment(addDays(booksOn, -NOTICE_DAYS), timeZone);
}

/** For a plan that was agreed just now. Its own e-mail does for the notice, if the time for that has passed. */
export function scheduleColumns(
  { booksOn, timeZone, paymentMethodRef }: { booksOn: string; timeZone: string; paymentMethodRef: string },
  now: Date,
): Pick<TripRow, 'status' | 'booksOn' | 'schedule' | 'scheduleDueAt'> {
  const noticeAt = noticeMoment(booksOn, timeZone);
  return {
    status: 'scheduled',
    booksOn,
    schedule: { paymentMethodRef, told: 'plan' },
    scheduleDueAt: noticeAt > now ? noticeAt : bookingMoment(booksOn, timeZone),
  };
}

type Shipping = Pick<TripRow, 'shipDate' | 'timeZone'>;

export function endOfShipDay({ shipDate, timeZone }: Shipping): Date {
  return instantAt(addDays(shipDate, 1), '00:00', timeZone);
}

/** Two days on, or half-way to the end of the ship day if that is sooner. */
export function reminderMoment(trip: Shipping, now: Date): Date {
  const minutesLeft = (endOfShipDay(trip).getTime() - now.getTime()) / 60_000;
  return addMinutes(now, Math.min(REMINDER_MINUTES, minutesLeft / 2));
}
