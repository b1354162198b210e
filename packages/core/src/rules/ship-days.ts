// The carrier's calendar, as far as its answer to `GET /pickup-options` tells it.
import type { CollectionOptions } from '../contract/collection';
import { addDays } from './dates';

type Calendar = Pick<CollectionOptions, 'workingWeekdays' | 'closedDays'>;

export function isWorkingDay(date: string, { workingWeekdays, closedDays }: Calendar): boolean {
  return workingWeekdays.includes(new Date(date).getUTCDay()) && !closedDays.some((day) => day.date === date);
}

/** Counts forward, or back when `count` is negative. */
export function addWorkingDays(date: string, count: number, calendar: Calendar): string {
  let day = date;
  for (let left = Math.abs(count); left > 0;) {
    day = addDays(day, Math.sign(count));
    if (isWorkingDay(day, calendar)) left -= 1;
  }
  return day;
}

/** The days for which labels and pickups are sold now. */
export function daysOnSale(
  collection: 'pickup' | 'dropoff',
  options: CollectionOptions,
): CollectionOptions['days'] {
  return collection === 'pickup' ? options.days : options.dropoffDays;
}

function isPastDaysOnSale(date: string, { days, today }: CollectionOptions): boolean {
  return date > (days.at(-1)?.date ?? today);
}

/** Whether bags can leave on this day, be it on sale now or planned ahead. */
export function canShipOn(
  date: string,
  collection: 'pickup' | 'dropoff',
  options: CollectionOptions,
): boolean {
  return isPastDaysOnSale(date, options)
    ? date <= options.lastPlanDate && isWorkingDay(date, options)
    : daysOnSale(collection, options).some((day) => day.date === date);
}

/** The first day on which a ship day will be on sale, or `null` if it is already. */
export function booksOnFor(shipDate: string, options: CollectionOptions): string | null {
  return isPastDaysOnSale(shipDate, options) ? addWorkingDays(shipDate, -options.days.length, options) : null;
}
