import { hundredths, type Bag, type SavingAdvice } from '@luggage/core';
import { feeCents, measure, type Measured } from './measure';
import { TARIFF } from './tariff';

type Tweak = Pick<SavingAdvice, 'action' | 'change'>;

/** Advice without its saving, which depends on the service. */
export interface Alternative extends Omit<SavingAdvice, 'savingCents'> {
  measured: Measured;
}

const { fees, advice: near } = TARIFF;
const SIDES = ['lengthIn', 'widthIn', 'heightIn'] as const;
const SMALLER = ['shorter', 'narrower', 'thinner'];

function less(value: number, cut: number): number {
  return (hundredths(value) - hundredths(cut)) / 100;
}

/** Small changes that a traveller could make, easiest first. */
function* tweaks(bag: Bag): Generator<Tweak> {
  for (const { overLb } of [fees.weight, fees.large]) {
    const excess = less(bag.weightLb, overLb);
    if (excess > 0 && excess <= near.withinLb)
      yield { action: `${excess} lb lighter`, change: { weightLb: overLb } };
  }
  if (bag.kind === 'app_bag') return;
  if (bag.packaging === 'case') yield { action: 'Boxing this case', change: { packaging: 'box' } };
  const sides = SIDES.toSorted((one, other) => bag[other] - bag[one]);
  for (const [rank, side] of sides.entries()) {
    // No one can take a third off a side and still pack the same things.
    for (let cut = 1; cut <= near.withinIn && cut < bag[side] / 3; cut += 1)
      yield { action: `${cut} in ${SMALLER[rank]}`, change: { [side]: less(bag[side], cut) } };
  }
}

/** The easiest small change that rids a parcel of the fee it pays. It pays one at most. */
export function cheaperAlternative(bag: Bag, { fee }: Measured, zoneIndex: number): Alternative | null {
  if (!fee) return null;
  for (const { action, change } of tweaks(bag)) {
    const measured = measure({ ...bag, ...change }, zoneIndex);
    if (feeCents(measured.fee, zoneIndex) < feeCents(fee, zoneIndex))
      return { action, change, avoids: fee.name, measured };
  }
  return null;
}
