import { hundredths, lengthPlusGirthIn, LIMITS, longestFirst, sizeProblem, type Bag } from '@luggage/core';
import { entry, TARIFF, type Fee, type Service, type SizeFee } from './tariff';

/** What a parcel is billed by, whichever service carries it. */
export interface Measured {
  billableLb: number;
  weightNote: string | null;
  /** The one handling or large-parcel fee that applies. */
  fee: Fee | null;
}

const { fees } = TARIFF;

export function feeCents(fee: Fee | null, zoneIndex: number): number {
  return fee ? entry(fee.cents, zoneIndex) : 0;
}

function weightNoteFor(billableLb: number, scaleLb: number, sizeLb: number): string | null {
  if (billableLb === scaleLb) return null;
  if (billableLb === Math.ceil(scaleLb)) return `Billed as ${billableLb} lb, rounded up to the next pound`;
  if (billableLb === sizeLb) return `Billed as ${billableLb} lb because of its size`;
  return `Billed as ${billableLb} lb, the minimum for a parcel of its size`;
}

/** Fees go by the exact sides. Only the billable weight rounds them up. */
export function measure(bag: Bag, zoneIndex: number): Measured {
  const [longest, middle, shortest] = longestFirst(bag);
  const lengthPlusGirth = lengthPlusGirthIn(bag);
  const cubicIn = (hundredths(longest) * hundredths(middle) * hundredths(shortest)) / 1_000_000;
  const exceeds = (fee: SizeFee): boolean =>
    longest > fee.overSideIn || lengthPlusGirth > fee.overLengthPlusGirthIn || cubicIn > fee.overCubicIn;
  const large = exceeds(fees.large) || bag.weightLb > fees.large.overLb;
  const bulky = exceeds(fees.size) || middle > fees.size.overSecondSideIn;

  const handling = [
    bulky ? fees.size : null,
    bag.weightLb > fees.weight.overLb ? fees.weight : null,
    bag.packaging === 'case' ? fees.packaging : null,
  ].reduce((highest, fee) => (feeCents(fee, zoneIndex) > feeCents(highest, zoneIndex) ? fee : highest));

  const roundedCubicIn = Math.ceil(longest) * Math.ceil(middle) * Math.ceil(shortest);
  const sizeLb = Math.ceil(roundedCubicIn / TARIFF.cubicInchesPerLb);
  const minimumLb = Math.max(large ? fees.large.minBillableLb : 1, bulky ? fees.size.minBillableLb : 1);
  const billableLb = Math.max(Math.ceil(bag.weightLb), sizeLb, minimumLb);
  return {
    billableLb,
    weightNote: weightNoteFor(billableLb, bag.weightLb, sizeLb),
    fee: large ? fees.large : handling,
  };
}

function longestSide(bag: Bag): number {
  return Math.max(bag.lengthIn, bag.widthIn, bag.heightIn);
}

/** Why no service takes this parcel. */
export function parcelRefusal(bag: Bag): string | null {
  if (bag.weightLb > LIMITS.maxWeightLb) return `The carrier takes nothing over ${LIMITS.maxWeightLb} lb`;
  if (longestSide(bag) > LIMITS.maxSideIn)
    return `The carrier takes nothing over ${LIMITS.maxSideIn} in long`;
  return sizeProblem(bag);
}

export function serviceRefusal(service: Service, bag: Bag): string | null {
  return longestSide(bag) > service.maxSideIn
    ? `This service takes nothing over ${service.maxSideIn} in long`
    : null;
}
