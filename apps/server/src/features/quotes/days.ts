import { addDays, addMonths, LIMITS, type Estimate } from '@luggage/core';
import type { Rates } from '../../ports/carrier';
import { estimateService, type PricingTerms } from './pricing';

/** Holds ten ship days, whatever weekends and holidays fall among them. */
const DATES_ASKED = 24;

/**
 * The dates to ask the carrier about when the ship day is open: those up to the deadline, or else the next ones.
 * They are plain calendar dates, with a day to spare for time zones. The carrier drops those that it cannot offer.
 */
export function datesWorthRating(now: Date, deadline: string | null): string[] {
  const today = now.toISOString().slice(0, 10);
  const horizon = addDays(addMonths(today, LIMITS.planMonths), 1);
  const wanted = deadline ?? addDays(today, DATES_ASKED - 2);
  const last = wanted < horizon ? wanted : horizon;
  return Array.from({ length: DATES_ASKED }, (_, at) => addDays(last, at + 1 - DATES_ASKED));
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
