import dayjs from 'dayjs';
import { localMoment } from './dates';

/** "Wed, Mar 10" */
export function formatDay(date: string): string {
  return dayjs(date).format('ddd, MMM D');
}

/** "Wednesday, March 10, 2027" */
export function formatFullDay(date: string): string {
  return dayjs(date).format('dddd, MMMM D, YYYY');
}

/** "9 AM", "10:30 AM" */
export function formatTime(time: string): string {
  return dayjs(`2000-01-01T${time}`).format('h:mm A').replace(':00', '');
}

export function formatWindow(readyTime: string, closeTime: string): string {
  return `${formatTime(readyTime)} to ${formatTime(closeTime)}`;
}

/** "Wed, Mar 10 by 10:30 AM"; with no time, "Wed, Mar 10 by end of day". */
export function formatDelivery(date: string, dueBy: string | null): string {
  return `${formatDay(date)} by ${dueBy ? formatTime(dueBy) : 'end of day'}`;
}

/** Where room is short: "Wed, Mar 10, 10:30 AM", or the day alone. */
export function formatDue(date: string, dueBy: string | null): string {
  return dueBy ? `${formatDay(date)}, ${formatTime(dueBy)}` : formatDay(date);
}

/** "Wed, Mar 10 at 2:05 PM", in the given zone or else the reader's own. */
export function formatMoment(instant: string | Date, timeZone?: string): string {
  const { date, time } = timeZone
    ? localMoment(new Date(instant), timeZone)
    : { date: dayjs(instant).format('YYYY-MM-DD'), time: dayjs(instant).format('HH:mm') };
  return `${formatDay(date)} at ${formatTime(time)}`;
}
