import { addMonths, localMoment, type CollectionOptions } from '@luggage/core';
import { addBusinessDays, dateOf, dayOf, holidayOn, isBusinessDay, WORKING_WEEKDAYS } from './calendar';
import { entry, TARIFF } from './tariff';

type CollectionDays = Omit<CollectionOptions, 'pickupFeeCents'>;

const { pickup, lastDropoff, planMonthsAhead } = TARIFF;

// Every quote asks, and the answer for a time zone cannot change within a minute.
const latest = new Map<string, { minute: number; offered: CollectionDays }>();

function workOut(now: Date, timeZone: string): CollectionDays {
  const { date: today, time } = localMoment(now, timeZone);
  const days = Array.from({ length: pickup.businessDaysAhead }, (_, at) => ({
    date: dateOf(addBusinessDays(dayOf(today), at + 1)),
  }));
  const stillOpen = isBusinessDay(dayOf(today)) && time < lastDropoff;

  const lastPlanDay = addBusinessDays(dayOf(addMonths(today, planMonthsAhead)) + 1, -1);
  const closedDays = [];
  for (let day = dayOf(today); day < lastPlanDay; day += 1) {
    const name = holidayOn(day);
    if (name) closedDays.push({ date: dateOf(day), name });
  }
  return {
    timeZone,
    today,
    timeNow: time,
    days,
    dropoffDays: stillOpen ? [{ date: today }, ...days] : days,
    holidays: closedDays.filter(({ date }) => date < entry(days, days.length - 1).date),
    lastPlanDate: dateOf(lastPlanDay),
    workingWeekdays: WORKING_WEEKDAYS,
    closedDays,
    window: pickup.window,
  };
}

export function collectionDays(now: Date, timeZone: string): CollectionDays {
  const minute = Math.floor(now.getTime() / 60_000);
  const known = latest.get(timeZone);
  if (known?.minute === minute) return known.offered;
  const offered = workOut(now, timeZone);
  latest.set(timeZone, { minute, offered });
  return offered;
}
