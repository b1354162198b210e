import { allocate, fractionOf, sum } from '../values/money';
import { discountOn, type Discount } from './promo';

/** What the carrier owes for a lost parcel when no coverage is bought. */
export const INCLUDED_LIABILITY_CENTS = 10_000;

export function coverageFeeCents(parcel: { declaredValueCents: number; coverage: boolean }): number {
  if (!parcel.coverage) return 0;
  return Math.ceil(Math.max(0, parcel.declaredValueCents - INCLUDED_LIABILITY_CENTS) / 100);
}

/** Rates are parts per million, so that 8.875% is the whole number 88750. */
export function taxOn(cents: number, ratePpm: number): number {
  return fractionOf(cents, ratePpm, 1_000_000);
}

export interface TripCosts {
  parcels: readonly { rateCents: number; coverageCents: number }[];
  pickupCents: number;
  taxRatePpm: number;
}

export interface TripTotals {
  /** Shipping with its fees, the pickup included. */
  subtotalCents: number;
  coverageCents: number;
  discountCents: number;
  taxCents: number;
  totalCents: number;
}

export function tripTotals(costs: TripCosts, discount: Discount | null = null): TripTotals {
  const subtotalCents = sum(costs.parcels.map((parcel) => parcel.rateCents)) + costs.pickupCents;
  const coverageCents = sum(costs.parcels.map((parcel) => parcel.coverageCents));
  const discountCents = discountOn(subtotalCents, discount);
  const taxCents = taxOn(subtotalCents - discountCents, costs.taxRatePpm);
  const totalCents = subtotalCents - discountCents + coverageCents + taxCents;
  return { subtotalCents, coverageCents, discountCents, taxCents, totalCents };
}

/** What was really paid for each parcel and for the pickup, which is what a partial refund returns. */
export function tripShares(costs: TripCosts, totals: TripTotals): { parcels: number[]; pickup: number } {
  const [pickup = 0, ...shipping] = allocate(totals.totalCents - totals.coverageCents, [
    costs.pickupCents,
    ...costs.parcels.map((parcel) => parcel.rateCents),
  ]);
  return { pickup, parcels: costs.parcels.map((parcel, at) => (shipping[at] ?? 0) + parcel.coverageCents) };
}
