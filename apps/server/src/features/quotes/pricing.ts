// The one pricing engine. Estimates, quotes and changes all price here, and a booking freezes the result unchanged.
import {
  coverageFeeCents,
  taxOn,
  tripTotals,
  type Bag,
  type EstimatedService,
  type ServicePrice,
  type TripTotals,
} from '@luggage/core';
import type { ServiceRate } from '../../ports/carrier';

/** What we add to the carrier's rates: each bag's coverage, and tax. */
export interface PricingTerms {
  bags: Bag[];
  taxRatePpm: number;
}

function coverageOf(bag: Bag | undefined): number {
  return bag ? coverageFeeCents(bag) : 0;
}

function totalsOf({ parcels, pickupCents }: ServiceRate, { bags, taxRatePpm }: PricingTerms): TripTotals {
  const costs = parcels.map(({ rateCents }, at) => ({ rateCents, coverageCents: coverageOf(bags[at]) }));
  return tripTotals({ parcels: costs, pickupCents, taxRatePpm });
}

/** A service's total and delivery, for comparing many days. */
export function estimateService(rate: ServiceRate, terms: PricingTerms): EstimatedService {
  const { serviceCode, serviceName, estDeliveryDate, dueBy, spareBusinessDays } = rate;
  const { totalCents } = totalsOf(rate, terms);
  return { serviceCode, serviceName, totalCents, estDeliveryDate, dueBy, spareBusinessDays };
}

/** The same total, itemised. */
export function priceService(rate: ServiceRate, terms: PricingTerms): ServicePrice {
  const { serviceCode, serviceName, estDeliveryDate, dueBy, spareBusinessDays, pickupCents } = rate;
  const { subtotalCents, coverageCents, taxCents, totalCents } = totalsOf(rate, terms);
  // A lower rate also lowers the tax, and advice must equal what a re-quote would give.
  const withTax = (saving: number): number =>
    saving + taxCents - taxOn(subtotalCents - saving, terms.taxRatePpm);
  return {
    serviceCode,
    serviceName,
    estDeliveryDate,
    dueBy,
    spareBusinessDays,
    parcels: rate.parcels.map(({ rateCents, charges, weightNote, advice }, at) => ({
      rateCents,
      coverageCents: coverageOf(terms.bags[at]),
      charges,
      weightNote,
      advice: advice.map((tip) => ({ ...tip, savingCents: withTax(tip.savingCents) })),
    })),
    pickupCents,
    subtotalCents,
    coverageCents,
    taxCents,
    totalCents,
  };
}
