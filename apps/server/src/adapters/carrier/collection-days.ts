import { localMoment, type CollectionOptions } from '@luggage/core';
import { dateOf, dayOf, holidayOn, isBusinessDay } from './calendar';
import { TARIFF } from './tariff';

type CollectionDays = Omit<CollectionOptions, 'pickupFeeCents'>;

const { pickup, lastDropoff } = TARIFF;

// Every quote asks, and the answer for a time zone cannot change within a minute.
const latest = new Map<string, { minute: number; offered: CollectionDays }>();

function workOut(now: Date, timeZone: string): CollectionDays {
  const { date: today, time } = localMoment(now, timeZone);
  const days = [];
  const holidays = [];
  for (let day = dayOf(today); days.length < pickup.businessDaysAhead; day += 1) {
    const [date, name] = [dateOf(day), holidayOn(day)];
    if (name) holidays.push({ date, name });
    if (date !== today && isBusinessDay(day)) days.push({ date });
  }
  const stillOpen = isBusinessDay(dayOf(today)) && time < lastDropoff;
  const dropoffDays = stillOpen ? [{ date: today }, ...days] : days;
  return { timeZone, today, timeNow: time, days, dropoffDays, holidays, window: pickup.window };
}

export function collectionDays(now: Date, timeZone: string): CollectionDays {
  const minute = Math.floor(now.getTime() / 60_000);
  const known = latest.get(timeZone);
  if (known?.minute === minute) return known.offered;
  const offered = workOut(now, timeZone);
  latest.set(timeZone, { minute, offered });
  return offered;
}
