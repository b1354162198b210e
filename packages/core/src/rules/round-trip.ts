import { formatDay } from './format-dates';
import type { Discount } from './promo';

/** Why a return cannot leave on this day, if it cannot. */
export function earlyReturnProblem(outboundDelivery: string, returnShipDate: string): string | null {
  return returnShipDate < outboundDelivery
    ? `The return can’t leave on ${formatDay(returnShipDate)}, before the bags arrive on ${formatDay(outboundDelivery)}`
    : null;
}

/** One code on two legs: a percentage comes off both, and an amount off the outbound first. */
export function splitDiscount(
  discount: Discount,
  outboundSubtotalCents: number,
): [outbound: Discount, back: Discount] {
  const { amountOffCents } = discount;
  if (amountOffCents == null) return [discount, discount];
  const first = Math.min(amountOffCents, outboundSubtotalCents);
  return [
    { percentOff: null, amountOffCents: first },
    { percentOff: null, amountOffCents: amountOffCents - first },
  ];
}
