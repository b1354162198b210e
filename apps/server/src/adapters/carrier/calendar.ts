import { allForYear } from '@18f/us-federal-holidays';
import { addDays } from '@luggage/core';
import { TARIFF } from './tariff';

// A `day` here is a count of days from Thursday 1970-01-01, so that a quote does no date formatting.

const DAY_MS = 86_400_000;
const HOLIDAYS_A_YEAR = Object.keys(TARIFF.holidays).length;

const dates = new Map<number, string>();
const holidaysByYear = new Map<number, { day: number; name: string }[]>();

export function dayOf(date: string): number {
  return Date.parse(date) / DAY_MS;
}

export function dateOf(day: number): string {
  let date = dates.get(day);
  if (!date) dates.set(day, (date = addDays('1970-01-01', day)));
  return date;
}

/** May be one out within two days of New Year, which `holidaysFrom` allows for. */
function roughYear(day: number): number {
  return 1970 + Math.floor(day / 365.2425);
}

/** Observed days of this year and the next, whose New Year's Day may be observed in December. */
function holidaysFrom(year: number): { day: number; name: string }[] {
  let holidays = holidaysByYear.get(year);
  if (!holidays) {
    holidays = [...allForYear(year), ...allForYear(year + 1)].flatMap((holiday) => {
      const name = TARIFF.holidays[holiday.name];
      return name ? [{ day: dayOf(holiday.dateString), name }] : [];
    });
    holidaysByYear.set(year, holidays);
  }
  return holidays;
}

export function holidayOn(day: number): string | undefined {
  return holidaysFrom(roughYear(day)).find((holiday) => holiday.day === day)?.name;
}

/** From Sunday, which is 0. */
export const WORKING_WEEKDAYS = [1, 2, 3, 4, 5];

export function isBusinessDay(day: number): boolean {
  return WORKING_WEEKDAYS.includes((day + 4) % 7) && !holidayOn(day);
}

/** Counts forward, or back when `count` is negative. */
export function addBusinessDays(from: number, count: number): number {
  const step = Math.sign(count);
  let day = from;
  for (let left = Math.abs(count); left > 0;) {
    day += step;
    if (isBusinessDay(day)) left -= 1;
  }
  return day;
}

/** A running count that rises by one on each business day. A need-by date centuries away costs no more. */
function businessDayCount(day: number): number {
  const year = roughYear(day);
  const weekdays = 5 * Math.floor((day + 3) / 7) + Math.min((day + 3) % 7, 4);
  const passed = holidaysFrom(year).findLastIndex((holiday) => holiday.day <= day) + 1;
  return weekdays - HOLIDAYS_A_YEAR * year - passed;
}

/** Business days after `from` up to and including `to`; negative when `to` comes first. */
export function businessDaysBetween(from: number, to: number): number {
  return businessDayCount(to) - businessDayCount(from);
}
