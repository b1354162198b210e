import { fractionOf, type PriceLine, type PostalAddress } from '@luggage/core';
import { feeCents, type Measured } from './measure';
import { entry, TARIFF, type Service } from './tariff';

export interface Lane {
  zoneIndex: number;
  toHome: boolean;
}

export interface Pricing {
  parcel(parcel: Measured, service: Service, lane: Lane): { charges: PriceLine[]; rateCents: number };
  pickupCents(address: Pick<PostalAddress, 'kind'>): number;
}

const { anchorsLb, fuelBasisPoints, pickup } = TARIFF;

/** On the straight line between two anchor weights, and past the last one at its price a pound. */
export function baseCents(service: Service, zoneIndex: number, billableLb: number): number {
  const prices = entry(service.baseCents, zoneIndex);
  const below = anchorsLb.findLastIndex((anchor) => anchor <= billableLb);
  const [fromLb, fromCents] = [entry(anchorsLb, below), entry(prices, below)];
  if (below === anchorsLb.length - 1) return fractionOf(fromCents, billableLb, fromLb);
  const rise = entry(prices, below + 1) - fromCents;
  return fromCents + fractionOf(rise, billableLb - fromLb, entry(anchorsLb, below + 1) - fromLb);
}

function fuelOn(cents: number): number {
  return fractionOf(cents, fuelBasisPoints, 10_000);
}

/** A negative mark-up is a discount. */
export function createPricing(markupPercent: number): Pricing {
  const basisPoints = 10_000 + Math.round(markupPercent * 100);
  const marked = (cents: number): number => fractionOf(cents, basisPoints, 10_000);

  return {
    parcel({ billableLb, fee }, service, { zoneIndex, toHome }) {
      const base = marked(baseCents(service, zoneIndex, billableLb));
      const handling = marked(feeCents(fee, zoneIndex));
      const home = toHome ? marked(service.residentialCents) : 0;
      const fuel = fuelOn(base + handling + home);
      const charges = [{ label: `Shipping, ${billableLb} lb`, cents: base }];
      if (fee) charges.push({ label: fee.label, cents: handling });
      if (toHome) charges.push({ label: 'Delivery to a home', cents: home });
      charges.push({ label: 'Fuel', cents: fuel });
      return { charges, rateCents: base + handling + home + fuel };
    },
    pickupCents({ kind }) {
      const fee = marked(pickup.cents + (kind === 'residential' ? pickup.residentialCents : 0));
      return fee + fuelOn(fee);
    },
  };
}
