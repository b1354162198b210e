import { sum, tripShares, tripTotals, type Bag, type ServicePrice } from '@luggage/core';
import { currentPickup, liveParcels, type StoredTrip } from './queries';
import type { ParcelRow, TripCollection, TripPrice, TripRow } from './tables';

export type RatedParcel = Bag &
  Pick<ParcelRow, 'id' | 'position' | 'charges' | 'rateCents' | 'coverageCents'>;
export type PricedParcel = RatedParcel & Pick<ParcelRow, 'shareCents'>;

/** A trip as the traveller agrees to it. Booking, scheduling and changing each freeze one, and then store it. */
export interface Agreement extends Pick<
  TripRow,
  | 'fromAddressId'
  | 'toAddressId'
  | 'from'
  | 'to'
  | 'timeZone'
  | 'needBy'
  | 'holdFor'
  | 'serviceCode'
  | 'serviceName'
  | 'estDeliveryDate'
  | 'dueBy'
  | 'price'
  | 'promoCode'
> {
  collection: TripCollection;
  parcels: PricedParcel[];
}

export function bagOf(parcel: Bag): Bag {
  const {
    kind,
    bagModelId,
    packaging,
    nickname,
    lengthIn,
    widthIn,
    heightIn,
    weightLb,
    declaredValueCents,
    coverage,
  } = parcel;
  return {
    kind,
    bagModelId,
    packaging,
    nickname,
    lengthIn,
    widthIn,
    heightIn,
    weightLb,
    declaredValueCents,
    coverage,
  };
}

export function pricedParcelOf(parcel: ParcelRow): PricedParcel {
  const { id, position, charges, rateCents, coverageCents, shareCents } = parcel;
  return { ...bagOf(parcel), id, position, charges, rateCents, coverageCents, shareCents };
}

export function collectionOf(trip: StoredTrip): TripCollection {
  const pickup = currentPickup(trip);
  if (!pickup)
    return {
      collection: 'dropoff',
      shipDate: trip.shipDate,
      location: null,
      noPrinter: false,
      ...trip.dropoff,
    };
  const { date, readyTime, closeTime, spot, note } = pickup;
  return { collection: 'pickup', pickupDate: date, readyTime, closeTime, pickupSpot: spot, driverNote: note };
}

/** Where and when the bags go, which a draft knows too. */
type Journey = Pick<
  Agreement,
  'fromAddressId' | 'toAddressId' | 'from' | 'to' | 'timeZone' | 'needBy' | 'holdFor' | 'collection'
>;

function journeyOf(journey: Journey): Journey {
  const { fromAddressId, toAddressId, from, to, timeZone, needBy, holdFor, collection } = journey;
  return { fromAddressId, toAddressId, from, to, timeZone, needBy, holdFor, collection };
}

export function agreementOf(trip: StoredTrip): Agreement {
  const { serviceCode, serviceName, estDeliveryDate, dueBy, price, promoCode } = trip;
  const service = { serviceCode, serviceName, estDeliveryDate, dueBy };
  return {
    ...journeyOf({ ...trip, collection: collectionOf(trip) }),
    ...service,
    price,
    promoCode,
    parcels: liveParcels(trip).map(pricedParcelOf),
  };
}

/** Applies the discount and the tax, and gives each parcel and the pickup its share of the total. */
export function withPrice(
  rated: RatedParcel[],
  pickupCents: number,
  { taxRatePpm, discount }: Pick<TripPrice, 'taxRatePpm' | 'discount'>,
): Pick<Agreement, 'parcels' | 'price'> {
  const costs = { parcels: rated, pickupCents, taxRatePpm };
  const totals = tripTotals(costs, discount);
  const shares = tripShares(costs, totals);
  const { discountCents, taxCents } = totals;
  return {
    parcels: rated.map((parcel, at) => ({ ...parcel, shareCents: shares.parcels[at] ?? 0 })),
    price: {
      taxRatePpm,
      discount,
      discountCents,
      taxCents,
      pickupCents,
      pickupShareCents: shares.pickup,
      pickupRefunded: false,
    },
  };
}

/** A journey and its bags at one service's price. */
export function agreementAtPrice(
  journey: Journey,
  bags: (Bag & Pick<ParcelRow, 'id' | 'position'>)[],
  service: ServicePrice,
  { promoCode, ...terms }: Pick<TripPrice, 'taxRatePpm' | 'discount'> & Pick<Agreement, 'promoCode'>,
): Agreement {
  const { serviceCode, serviceName, estDeliveryDate, dueBy, pickupCents } = service;
  const rated = bags.map((bag, at) => {
    const price = service.parcels[at];
    if (!price) throw new Error(`The price of ${serviceCode} leaves a bag out`);
    const { charges, rateCents, coverageCents } = price;
    return { ...bag, charges, rateCents, coverageCents };
  });
  const chosen = { serviceCode, serviceName, estDeliveryDate, dueBy };
  return { ...journeyOf(journey), ...chosen, promoCode, ...withPrice(rated, pickupCents, terms) };
}

/** What the trip costs as it stands. The traveller has paid exactly this, net, once every refund is made. */
export function costOf({ parcels, price }: Pick<Agreement, 'parcels' | 'price'>): number {
  if (price.settledCents !== undefined) return price.settledCents;
  if (parcels.length === 0) return 0;
  return (
    sum(parcels.map(({ shareCents }) => shareCents)) + (price.pickupRefunded ? 0 : price.pickupShareCents)
  );
}
