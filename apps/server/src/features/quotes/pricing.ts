// The one pricing engine. Every trip price comes from here, and a booking freezes the result unchanged.
import {
  coverageFeeCents,
  taxOn,
  tripTotals,
  type Bag,
  type CollectionOptions,
  type Quote,
  type QuotedTrip,
} from '@luggage/core';
import type { ServiceRate } from '../../ports/carrier';

export interface PricingTerms {
  tripId: string;
  revision: number;
  bags: Bag[];
  taxRatePpm: number;
  expiresAt: string;
}

export function priceService(
  service: ServiceRate,
  { tripId, revision, bags, taxRatePpm, expiresAt }: PricingTerms,
): Quote {
  const parcels = service.parcels.map(({ rateCents, charges, weightNote, advice }, at) => {
    const bag = bags[at];
    return { rateCents, coverageCents: bag ? coverageFeeCents(bag) : 0, charges, weightNote, advice };
  });
  const { pickupCents } = service;
  const { subtotalCents, coverageCents, taxCents, totalCents } = tripTotals({
    parcels,
    pickupCents,
    taxRatePpm,
  });
  if (taxRatePpm > 0) {
    // A lower rate also lowers the tax, and advice must equal what a re-quote would give.
    const withTax = (saving: number): number => saving + taxCents - taxOn(subtotalCents - saving, taxRatePpm);
    for (const parcel of parcels)
      parcel.advice = parcel.advice.map((tip) => ({ ...tip, savingCents: withTax(tip.savingCents) }));
  }
  return {
    id: `${tripId}.${revision}.${service.serviceCode}`,
    tripId,
    serviceCode: service.serviceCode,
    serviceName: service.serviceName,
    estDeliveryDate: service.estDeliveryDate,
    dueBy: service.dueBy,
    spareBusinessDays: service.timing?.spareBusinessDays ?? null,
    expiresAt,
    parcels,
    pickupCents,
    subtotalCents,
    coverageCents,
    taxCents,
    totalCents,
  };
}

function cheapest(quotes: Quote[], fewestSpareDays: number): Quote | undefined {
  return quotes
    .filter((quote) => (quote.spareBusinessDays ?? -1) >= fewestSpareDays)
    .sort((one, other) => one.totalCents - other.totalCents)[0];
}

/** What a need-by date adds: which service to take, and whether shipping earlier would cost less. */
export function timingAdvice(
  quotes: Quote[],
  services: ServiceRate[],
  openDays: CollectionOptions['days'],
  shipDate: string,
): Pick<QuotedTrip, 'recommendedQuoteId' | 'earlierShipping'> {
  const recommended = cheapest(quotes, 1);
  const inTime = recommended ?? cheapest(quotes, 0);

  const earlier = (limit: 'lastSafeShipDate' | 'lastShipDate'): QuotedTrip['earlierShipping'] | undefined =>
    quotes
      .map((quote, at) => {
        const last = services[at]?.timing?.[limit] ?? '';
        return { quote, day: last < shipDate ? openDays.findLast(({ date }) => date <= last) : undefined };
      })
      .filter(({ quote }) => !inTime || quote.totalCents < inTime.totalCents)
      .sort((one, other) => one.quote.totalCents - other.quote.totalCents)
      .flatMap(({ quote: { serviceCode, serviceName, totalCents }, day }) =>
        day
          ? [
              {
                shipDate: day.date,
                serviceCode,
                serviceName,
                savingCents: inTime ? inTime.totalCents - totalCents : null,
              },
            ]
          : [],
      )[0];

  return {
    recommendedQuoteId: recommended?.id ?? null,
    // A day to spare is never traded for a saving.
    earlierShipping: earlier('lastSafeShipDate') ?? (recommended ? null : (earlier('lastShipDate') ?? null)),
  };
}
