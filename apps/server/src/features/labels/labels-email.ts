import {
  counted,
  formatDay,
  formatDelivery,
  formatTime,
  formatTown,
  type PostalAddress,
  type Trip,
} from '@luggage/core';
import type { Email } from '../../mail/blocks';
import { holdForLine, streetLines, townLine } from '../../printing/address-lines';
import { receiptBlocks, stacked, trackingNumbers } from '../trips/email-blocks';
import { collectionFacts } from './collection-facts';

function addressBlock(address: PostalAddress): string {
  return stacked([address.name, ...streetLines(address), townLine(address)]);
}

function nextSteps(trip: Trip): string[] {
  const day = formatDay(trip.shipDate);
  if (trip.noPrinter) {
    return [
      'Put a note with your name, phone number and destination inside each bag, and take off old tags.',
      `On ${day}, take your bags to a location that prints labels.`,
      'Open this trip in the app and show each bag’s code. The counter prints the label and attaches it.',
    ];
  }
  return [
    'Print the attached PDF at actual size (100%), single-sided. There is a page for each bag.',
    'Cut out each label and its slip. The slip goes inside the bag.',
    'Take off old tags, then attach the label with its barcodes flat.',
    trip.readyTime
      ? `On ${day}, have your bags ready by ${formatTime(trip.readyTime)}.`
      : `Drop your bags off on ${day}, and keep the counter’s receipt.`,
  ];
}

/** The booking's one e-mail, which a resend repeats. Voided labels are not listed. */
export function labelsEmail(trip: Trip): Email {
  const live = trip.parcels.filter((parcel) => parcel.status !== 'voided');
  const isPickup = trip.collection === 'pickup';
  const arrival = trip.estDeliveryDate && formatDelivery(trip.estDeliveryDate, trip.dueBy);
  const canCancel =
    trip.status === 'labeled'
      ? ' You can change the trip, or cancel it for a full refund, until a bag is scanned.'
      : '';
  const labels = live.length === 1 ? 'label' : 'labels';
  return {
    subject: `Your luggage ${labels} for ${formatTown(trip.to)} (trip ${trip.reference})`,
    title: live.length === 1 ? 'Your label is ready' : 'Your labels are ready',
    blocks: [
      {
        kind: 'paragraph',
        text: `You’re booked: ${counted(live.length, 'bag')} from ${formatTown(trip.from)} to ${formatTown(trip.to)}.${trip.noPrinter ? '' : ' The attached PDF has everything to print.'}`,
      },
      trip.carrierNotice !== null && { kind: 'notice', text: trip.carrierNotice },
      { kind: 'heading', text: 'What to do next' },
      { kind: 'steps', steps: nextSteps(trip) },
      { kind: 'heading', text: isPickup ? 'Pickup' : 'Drop-off' },
      collectionFacts(trip),
      { kind: 'heading', text: 'Delivery' },
      {
        kind: 'facts',
        rows: [
          ['Expected', arrival],
          ['To', stacked([addressBlock(trip.to), trip.holdFor && holdForLine(trip.holdFor)])],
          ['Service', stacked([trip.serviceName, trip.carrierName])],
          ['Trip', trip.reference],
        ],
      },
      { kind: 'heading', text: 'Tracking numbers' },
      trackingNumbers(live),
      ...receiptBlocks(trip),
      {
        kind: 'paragraph',
        text: `This price is final. In the app you can follow each bag and get 4 × 6 in labels for a label printer.${canCancel}`,
      },
    ],
  };
}
