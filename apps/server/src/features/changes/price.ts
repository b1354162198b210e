import { isDeepStrictEqual } from 'node:util';
import { coverageFeeCents, type Bag, type PostalAddress, type ServicePrice } from '@luggage/core';
import type { Services } from '../../services';
import { priceShipDay } from '../quotes/price-trip';
import { shippingTaxPpm } from '../quotes/tax-rate';
import { bagOf, withPrice, type Agreement, type RatedParcel } from '../trips/agreement';
import type { StoredTrip } from '../trips/queries';
import type { Wanted } from './wanted';

interface Pricing {
  trip: StoredTrip;
  before: Agreement;
  wanted: Wanted;
  shipDate: string;
  /** The bags are to be handed over at another time, or in another way. */
  moved: boolean;
  /** The carrier has some of the bags. Those left behind are collected free. */
  underWay: boolean;
}

const ratedPlace = ({ zip, kind }: PostalAddress): string => `${zip.slice(0, 5)} ${kind}`;
const ratedBag = ({ kind, packaging, lengthIn, widthIn, heightIn, weightLb }: Bag): string =>
  [kind, packaging, lengthIn, widthIn, heightIn, weightLb].join();
const costsOf = (parcels: RatedParcel[]): unknown[] =>
  parcels.map(({ id, rateCents, coverageCents }) => [id, rateCents, coverageCents]);

/** What was paid for keeps its price while nothing that the carrier rates it by has changed. */
function agreementAt(
  fresh: ServicePrice,
  { trip, before, wanted, moved, underWay }: Pricing,
  taxRatePpm: number,
): Agreement {
  const { copied: _copied, options: _options, ...terms } = wanted;
  const isPaid = trip.status !== 'scheduled';
  const sameFrom = isPaid && ratedPlace(wanted.from) === ratedPlace(before.from);
  const sameLane =
    sameFrom && ratedPlace(wanted.to) === ratedPlace(before.to) && fresh.serviceCode === before.serviceCode;

  const parcels = wanted.parcels.map((parcel, at) => {
    const paid = before.parcels.find(({ id }) => id === parcel.id);
    const rate = sameLane && paid && ratedBag(paid) === ratedBag(parcel) ? paid : fresh.parcels[at];
    if (!rate) throw new Error('The carrier left a parcel out of its rates');
    return {
      ...parcel,
      charges: rate.charges,
      rateCents: rate.rateCents,
      coverageCents: coverageFeeCents(parcel),
    };
  });
  const paidPickupCents = before.price.pickupRefunded ? 0 : before.price.pickupCents;
  const keepsFee = underWay || (sameFrom && wanted.collection.collection === before.collection.collection);
  const pickupCents = keepsFee ? paidPickupCents : fresh.pickupCents;

  const costsTheSame =
    pickupCents === paidPickupCents &&
    taxRatePpm === before.price.taxRatePpm &&
    isDeepStrictEqual(costsOf(parcels), costsOf(before.parcels));
  const priced = costsTheSame
    ? {
        price: before.price,
        parcels: parcels.map((parcel, at) => ({
          ...parcel,
          shareCents: before.parcels[at]?.shareCents ?? 0,
        })),
      }
    : withPrice(parcels, pickupCents, { taxRatePpm, discount: before.price.discount });
  const { serviceCode, serviceName } = fresh;
  const { estDeliveryDate, dueBy } = sameLane && !moved ? before : fresh;
  return { ...terms, ...priced, serviceCode, serviceName, estDeliveryDate, dueBy };
}

/** The wanted trip at every speed that the carrier offers for it. The tax rate stays while the From state does. */
export async function priceEachService(services: Services, pricing: Pricing): Promise<Agreement[]> {
  const { before, wanted, shipDate } = pricing;
  const { from, collection } = wanted;
  const taxRatePpm =
    from.state === before.from.state ? before.price.taxRatePpm : await shippingTaxPpm(services, from.state);
  const { prices } = await priceShipDay(services, {
    ...wanted,
    taxRatePpm,
    bags: wanted.parcels.map(bagOf),
    collection:
      collection.collection === 'pickup'
        ? { ...collection, pickupDate: shipDate }
        : { ...collection, shipDate },
  });
  return prices.map((price) => agreementAt(price, pricing, taxRatePpm));
}
