import {
  formatTown,
  isLate,
  LIMITS,
  optionsOfDays,
  recommend,
  type Estimate,
  type EstimateInput,
} from '@luggage/core';
import { findZip, zipState } from '@luggage/core/zips';
import { needed } from '../../ports/guard';
import type { Services } from '../../services';
import { checkZips } from '../collection/options';
import { datesWorthRating, estimateDays } from './days';
import { measureBags } from './measure-bags';
import { shippingTaxPpm } from './tax-rate';

function daysToShow(days: Estimate['days'], deadline: string | null): Estimate['days'] {
  if (!deadline) return days.slice(0, LIMITS.daysPerEstimate);
  const inTime = days.filter(({ services }) => !services.every(isLate));
  return inTime.slice(-LIMITS.daysPerEstimate);
}

function townOf(zip: string): string | null {
  const place = findZip(zip);
  return place ? formatTown(place) : null;
}

/** Prices many days with one call to the carrier, and stores nothing. */
export async function estimate(services: Services, input: EstimateInput): Promise<Estimate> {
  const { fromZip, toZip, collection, shipDates, needBy: deadline = null } = input;
  checkZips({ fromZip, toZip });
  const bags = await measureBags(services, input.parcels);
  const [taxRatePpm, rated] = await Promise.all([
    shippingTaxPpm(services, input.fromState ?? zipState(fromZip) ?? ''),
    services.carrier.quote({
      from: { zip: fromZip, kind: input.fromKind },
      to: { zip: toZip, kind: input.toKind },
      parcels: bags,
      collection,
      shipDates: shipDates
        ? [...new Set(shipDates)].sort()
        : datesWorthRating(services.clock.now(), deadline),
      deadline,
    }),
  ]);

  const rates = needed(rated);
  const priced = estimateDays(rates, { bags, taxRatePpm });
  const days = shipDates ? priced : daysToShow(priced, deadline);
  const best = deadline ? recommend(optionsOfDays(days)) : undefined;
  return {
    fromTown: townOf(fromZip),
    toTown: townOf(toZip),
    days,
    recommended: best ? { shipDate: best.shipDate, serviceCode: best.serviceCode } : null,
    unavailable: rates.unavailable,
  };
}
