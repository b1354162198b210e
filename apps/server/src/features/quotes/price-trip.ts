// Prices a trip and writes nothing. A stored trip can be passed as it is, with its own copies of the addresses.
import {
  booksOnFor,
  deadlineOf,
  refusalAt,
  shipDateOf,
  type Bag,
  type CollectionInput,
  type CollectionOptions,
  type HoldFor,
  type PostalAddress,
  type QuotedTrip,
  type ServicePrice,
} from '@luggage/core';
import type { RateRequest, Rates } from '../../ports/carrier';
import { needed } from '../../ports/guard';
import type { Services } from '../../services';
import { chooseCollection, type DriverNotes } from '../collection/choice';
import type { TripCollection } from '../trips/tables';
import { dayAdvice, NO_DAY_ADVICE, type DayAdvice } from './day-advice';
import { datesWorthRating, estimateDays } from './days';
import { priceService } from './pricing';

export interface TripToPrice {
  from: PostalAddress;
  to: PostalAddress;
  bags: Bag[];
  collection: CollectionInput;
  needBy: string | null;
  holdFor: HoldFor | null;
  taxRatePpm: number;
}

export interface DayPrices {
  /** Slowest first. Empty on a day when the carrier is closed. */
  prices: ServicePrice[];
  unavailable: QuotedTrip['unavailable'];
}

export interface PricedTrip extends DayPrices {
  advice: DayAdvice;
  /** Filled out as the trip will store it. */
  collection: TripCollection;
  options: CollectionOptions;
  deadline: string | null;
  booksOn: string | null;
}

function rateRequest(trip: TripToPrice, shipDates: string[]): RateRequest {
  const { from, to, bags, collection } = trip;
  return {
    from,
    to,
    parcels: bags,
    collection: collection.collection,
    shipDates,
    deadline: deadlineOf(trip),
  };
}

function pricesOnShipDay({ days, unavailable }: Rates, trip: TripToPrice): DayPrices {
  const rates = days.find(({ shipDate }) => shipDate === shipDateOf(trip.collection))?.services ?? [];
  return { prices: rates.map((rate) => priceService(rate, trip)), unavailable };
}

/** Every service on the trip's ship day, whether or not that day is still on sale: for changing a booked trip. */
export async function priceShipDay({ carrier }: Services, trip: TripToPrice): Promise<DayPrices> {
  const rated = await carrier.quote(rateRequest(trip, [shipDateOf(trip.collection)]));
  return pricesOnShipDay(needed(rated), trip);
}

/** Also refuses a day, window or counter that the carrier does not offer, and looks for a better day. */
export async function priceTrip(
  services: Services,
  trip: TripToPrice,
  { planAhead = false, remembered }: { planAhead?: boolean; remembered?: DriverNotes } = {},
): Promise<PricedTrip> {
  const { from, bags } = trip;
  const shipDate = shipDateOf(trip.collection);
  const deadline = deadlineOf(trip);
  const otherDates = deadline ? datesWorthRating(services.clock.now(), deadline) : [];
  const [{ options, collection }, rated] = await Promise.all([
    chooseCollection(services, trip.collection, { from, bags, remembered, planAhead }),
    services.carrier.quote(rateRequest(trip, [...new Set([shipDate, ...otherDates])].sort())),
  ]);
  const rates = needed(rated);

  const counterTakes = ({ shipDate: date }: { shipDate: string }): boolean =>
    collection.collection === 'pickup' ||
    !collection.location ||
    !refusalAt(collection.location, { date, bags, noPrinter: collection.noPrinter, now: options });
  const advice = deadline
    ? dayAdvice(estimateDays(rates, trip).filter(counterTakes), { shipDate, deadline }, options)
    : NO_DAY_ADVICE;
  const booksOn = booksOnFor(shipDate, options);
  const { prices, unavailable } = pricesOnShipDay(rates, trip);
  return { prices, unavailable, advice, collection, options, deadline, booksOn };
}
