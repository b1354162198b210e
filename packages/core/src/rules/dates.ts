// A plain date is `YYYY-MM-DD` and a time of day is `HH:MM`. Neither depends on the machine's zone.
import dayjs from 'dayjs';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

const wallClocks = new Map<string, Intl.DateTimeFormat>();

function wallClock(timeZone: string): Intl.DateTimeFormat {
  // Building a formatter costs far more than using one.
  const known = wallClocks.get(timeZone);
  if (known) return known;
  const made = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
  });
  wallClocks.set(timeZone, made);
  return made;
}

export function localMoment(instant: Date, timeZone: string): { date: string; time: string } {
  const [month, day, year, hour, minute] = wallClock(timeZone).format(instant).split(/\D+/);
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

export function dateIn(instant: Date, timeZone: string): string {
  return localMoment(instant, timeZone).date;
}

/** The instant at which clocks in a zone show this date and time. */
export function instantAt(date: string, time: string, timeZone: string): Date {
  const wanted = Date.parse(`${date}T${time}Z`);
  const correct = (guess: number): number => {
    const shown = localMoment(new Date(guess), timeZone);
    return guess + wanted - Date.parse(`${shown.date}T${shown.time}Z`);
  };
  // The first correction may use the offset from the other side of a clock change.
  return new Date(correct(correct(wanted)));
}

export function addDays(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

/** The same day of the month, or the month's last if it is shorter. */
export function addMonths(date: string, months: number): string {
  return dayjs(date).add(months, 'month').format('YYYY-MM-DD');
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function addMinutes(instant: Date, minutes: number): Date {
  return new Date(instant.getTime() + minutes * MINUTE_MS);
}

export function minutesOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function timeOfDay(minutes: number): string {
  return new Date(minutes * MINUTE_MS).toISOString().slice(11, 16);
}

/** Late in the evening, by when every counter's bags of the day have been scanned. */
export function endOfDay(date: string, timeZone: string): Date {
  return instantAt(date, '22:00', timeZone);
}
