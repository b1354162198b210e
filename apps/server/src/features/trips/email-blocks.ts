import {
  dateIn,
  formatDay,
  formatDelivery,
  hasEnded,
  heldRefundLines,
  paymentTitle,
  signedCents,
  tripPriceLines,
  type LedgerEntry,
  type Parcel,
  type Trip,
} from '@luggage/core';
import { standInNotice } from '../../mail/blocks';
import type { Block, Button } from '../../mail/blocks';
import { addressLines, holdForLine } from '../../printing/address-lines';

export function stacked(lines: (string | null)[]): string {
  return lines.filter(Boolean).join('\n');
}

export function tripButton({ id }: Pick<Trip, 'id'>, label = 'Open your trip'): Button {
  return { label, path: `/trips/${id}` };
}

/** Those that have yet to be handed over. */
export function waitingBags({ parcels, status }: Trip): Parcel[] {
  return hasEnded(status) ? [] : parcels.filter((parcel) => parcel.status === 'labeled');
}

export function trackingNumbers(parcels: Parcel[]): Block {
  return {
    kind: 'facts',
    rows: parcels.map((bag) => [`Bag ${bag.position}`, stacked([bag.trackingNumber, bag.nickname])]),
  };
}

export function deliveryFacts(trip: Trip): Block {
  return {
    kind: 'facts',
    rows: [
      ['Expected', trip.estDeliveryDate && formatDelivery(trip.estDeliveryDate, trip.dueBy)],
      ['To', stacked([...addressLines(trip.to), trip.holdFor && holdForLine(trip.holdFor)])],
      ['Service', stacked([trip.serviceName, trip.carrierName])],
      ['Trip', trip.reference],
    ],
  };
}

/** What the trip costs and, once more than one payment or refund has been made, how that was paid. */
export function receiptBlocks(trip: Trip): Block[] {
  const { payments, refund, timeZone } = trip;
  const isSimple = payments.length <= 1 && !refund;
  const dated = (entry: LedgerEntry): string =>
    `${formatDay(dateIn(new Date(entry.createdAt), timeZone))}: ${paymentTitle(entry)}`;
  const movements = [
    ...payments.map((entry) => ({ label: dated(entry), cents: signedCents(entry) })),
    ...heldRefundLines(trip),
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
