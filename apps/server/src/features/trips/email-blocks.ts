import {
  dateIn,
  formatDay,
  paymentTitle,
  signedCents,
  sum,
  tripPriceLines,
  type LedgerEntry,
  type Parcel,
  type Trip,
} from '@luggage/core';
import { standInNotice } from '../../mail/blocks';
import type { Block, Button } from '../../mail/blocks';

export function stacked(lines: (string | null)[]): string {
  return lines.filter(Boolean).join('\n');
}

export function tripButton({ id }: Pick<Trip, 'id'>, label = 'Open your trip'): Button {
  return { label, path: `/trips/${id}` };
}

export function trackingNumbers(parcels: Parcel[]): Block {
  return {
    kind: 'facts',
    rows: parcels.map((bag) => [`Bag ${bag.position}`, stacked([bag.trackingNumber, bag.nickname])]),
  };
}

/** What the trip costs and, once more than one payment or refund has been made, how that was paid. */
export function receiptBlocks(trip: Trip): Block[] {
  const { payments, refund, timeZone } = trip;
  const isSimple = payments.length <= 1 && !refund;
  const dated = (entry: LedgerEntry): string =>
    `${formatDay(dateIn(new Date(entry.createdAt), timeZone))}: ${paymentTitle(entry)}`;
  const heldCents =
    (refund?.amountCents ?? 0) + sum(payments.map((entry) => Math.min(0, signedCents(entry))));
  const movements = [
    ...payments.map((entry) => ({ label: dated(entry), cents: signedCents(entry) })),
    ...(heldCents > 0 ? [{ label: 'To be refunded once the old label is void', cents: -heldCents }] : []),
  ];
  const notes = new Set(payments.flatMap(({ note }) => note ?? []));
  return [
    { kind: 'heading', text: 'Receipt' },
    { kind: 'amounts', lines: tripPriceLines(trip), totalLabel: isSimple ? 'Total paid' : 'Total' },
    ...(isSimple ? [] : [{ kind: 'amounts' as const, lines: movements, totalLabel: 'Paid in all' }]),
    ...[...notes].map((text) => ({ kind: 'paragraph' as const, text })),
    ...standInNotice(trip.paymentNotice),
  ];
}
