import { addDays, addMonths, daysBetween, LIMITS, type Estimate } from '@luggage/core';
import type { Rates } from '../../ports/carrier';
import { estimateService, type PricingTerms } from './pricing';

/** Holds ten ship days, whatever weekends and holidays fall among them. */
const DATES_ASKED = 24;

let calendar = { today: '', dates: [] as string[] };

/** From yesterday to the day after the last that can be planned. Writing dates is slow, so the list lasts a day. */
function datesAround(today: string): string[] {
  if (calendar.today !== today) {
    const length = daysBetween(today, addMonths(today, LIMITS.planMonths)) + 3;
    calendar = { today, dates: Array.from({ length }, (_, at) => addDays(today, at - 1)) };
  }
  return calendar.dates;
}

/**
 * The dates to ask the carrier about when the ship day is open: those up to the deadline, or else the next ones.
 * They are plain calendar dates, with a day to spare for time zones. The carrier drops those that it cannot offer.
 */
export function datesWorthRating(now: Date, deadline: string | null): string[] {
  const today = now.toISOString().slice(0, 10);
  const count = deadline ? Math.max(1, daysBetween(today, deadline) + 2) : DATES_ASKED;
  return datesAround(today).slice(0, count).slice(-DATES_ASKED);
}

/** The rated days on which bags can still leave, each with its totals. */
export function estimateDays({ days, firstShipDate }: Rates, terms: PricingTerms): Estimate['days'] {
  return days
    .filter(({ shipDate }) => shipDate >= firstShipDate)
    .map(({ shipDate, services }) => ({
      shipDate,
      services: services.map((rate) => estimateService(rate, terms)),
    }));
}
