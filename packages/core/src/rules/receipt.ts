import type { LedgerEntry } from '../contract/ledger';
import type { PriceLine } from '../contract/quotes';
import type { Order } from '../contract/shop';
import type { Parcel, Trip } from '../contract/trips';
import { sum } from '../values/money';
import { lineCents, lineTitle } from './orders';

/** "Bag 2 (Golf clubs)": the number matches the label, the nickname the traveller's memory. */
export function bagTitle({ position, nickname }: Pick<Parcel, 'position' | 'nickname'>): string {
  return nickname ? `Bag ${position} (${nickname})` : `Bag ${position}`;
}

/** They add up to the trip's total. */
export function tripPriceLines(trip: Trip): PriceLine[] {
  const whenCharged = [
    { label: 'Pickup', cents: trip.pickupCents },
    { label: 'Declared value coverage', cents: trip.coverageCents },
    { label: `Promo code ${trip.promoCode}`, cents: -trip.discountCents },
  ];
  return [
    ...trip.parcels.map((parcel) => ({ label: bagTitle(parcel), cents: parcel.rateCents ?? 0 })),
    ...whenCharged.filter((line) => line.cents !== 0),
    { label: 'Tax', cents: trip.taxCents },
  ];
}

/** They add up to the order's total. */
export function orderPriceLines(order: Order): PriceLine[] {
  const discount = { label: `Promo code ${order.promoCode}`, cents: -order.discountCents };
  return [
    ...order.lines.map((line) => ({ label: lineTitle(line), cents: lineCents(line) })),
    ...(order.discountCents > 0 ? [discount] : []),
    { label: 'Tax', cents: order.taxCents },
  ];
}

const REASONS: Record<LedgerEntry['reason'], string> = {
  booking: 'the booking',
  change: 'a change',
  order: 'the order',
  deposit: 'the deposit',
  balance: 'the balance',
  cancellation: 'cancelling',
  pickup_fee: 'the pickup fee',
  staff: 'a settlement with support',
};

/** "Charged for the booking", "Refund under way for a change" */
export function paymentTitle({ kind, reason, pending }: LedgerEntry): string {
  const what = kind === 'charge' ? 'Charged' : pending ? 'Refund under way' : 'Refunded';
  return `${what} for ${REASONS[reason]}`;
}

/** A refund is negative. */
export function signedCents({ kind, amountCents }: Pick<LedgerEntry, 'kind' | 'amountCents'>): number {
  return kind === 'charge' ? amountCents : -amountCents;
}

/** Charges less refunds, those still on their way included. It is also the most that can be refunded. */
export function netPaidCents(entries: readonly Pick<LedgerEntry, 'kind' | 'amountCents'>[]): number {
  return sum(entries.map(signedCents));
}

/** A refund that is owed but is not among the payments yet, if there is one. */
export function heldRefundLines({ payments, refund }: Pick<Trip, 'payments' | 'refund'>): PriceLine[] {
  const heldCents =
    (refund?.amountCents ?? 0) + netPaidCents(payments.filter(({ kind }) => kind === 'refund'));
  return heldCents > 0 ? [{ label: 'To be refunded once the old label is void', cents: -heldCents }] : [];
}
