import {
  counted,
  formatCents,
  formatDay,
  formatFullDay,
  formatTown,
  tripPriceLines,
  type Trip,
} from '@luggage/core';
import { standInNotice, type Block, type Email } from '../../mail/blocks';
import { collectionFacts } from '../labels/collection-facts';
import { deliveryFacts, tripButton } from '../trips/email-blocks';

export type ScheduledTrip = Trip & { booksOn: string };

const paragraph = (text: string): Block => ({ kind: 'paragraph', text });

function nameOf({ returnOf, to }: Trip): string {
  return `${returnOf ? 'return' : 'trip'} to ${formatTown(to)}`;
}

function planBlocks(trip: Trip): Block[] {
  return [
    { kind: 'heading', text: trip.collection === 'pickup' ? 'Planned pickup' : 'Planned drop-off' },
    collectionFacts(trip),
    { kind: 'heading', text: 'Planned delivery' },
    deliveryFacts(trip),
    { kind: 'heading', text: 'Agreed price' },
    { kind: 'amounts', lines: tripPriceLines(trip), totalLabel: 'To be charged' },
    ...standInNotice(trip.paymentNotice),
  ];
}

function promiseOf({ booksOn, totalCents, returnOf }: ScheduledTrip): string {
  const condition = returnOf ? ', provided that your outbound trip is booked' : '';
  return `On ${formatFullDay(booksOn)} we charge ${formatCents(totalCents)} and e-mail your labels${condition}. If the price has risen by then, we ask you first. Until then you can change or cancel it free.`;
}

export function planEmail(trip: ScheduledTrip, { changed }: { changed: boolean }): Email {
  const title = changed ? `Your scheduled ${nameOf(trip)} has changed` : `Your ${nameOf(trip)} is scheduled`;
  return {
    subject: `${title} (trip ${trip.reference})`,
    title,
    button: tripButton(trip),
    blocks: [
      paragraph(
        `${counted(trip.parcels.length, 'bag')} will leave ${formatTown(trip.from)} on ${formatFullDay(trip.shipDate)}. Nothing has been charged for this yet.`,
      ),
      paragraph(promiseOf(trip)),
      ...planBlocks(trip),
    ],
  };
}

export function comingChargeEmail(trip: ScheduledTrip): Email {
  return {
    subject: `We’ll charge ${formatCents(trip.totalCents)} on ${formatDay(trip.booksOn)} for your ${nameOf(trip)} (trip ${trip.reference})`,
    title: `We’re about to book your ${nameOf(trip)}`,
    button: tripButton(trip),
    blocks: [paragraph(promiseOf(trip)), ...planBlocks(trip)],
  };
}

export function lowerPriceEmail(trip: ScheduledTrip, { totalCents }: { totalCents: number }): Email {
  return {
    subject: `Your ${nameOf(trip)} now costs ${formatCents(totalCents)} (trip ${trip.reference})`,
    title: 'The price has gone down',
    button: tripButton(trip),
    blocks: [
      paragraph(
        `You agreed to ${formatCents(trip.totalCents)}. Today’s price is ${formatCents(totalCents)}, so that is what we are about to charge. Your labels follow in another e-mail.`,
      ),
      ...standInNotice(trip.paymentNotice),
    ],
  };
}

export function decisionEmail(trip: ScheduledTrip, { reminder }: { reminder: boolean }): Email | null {
  if (!trip.failure) return null;
  return {
    subject: `${reminder ? 'Reminder: your' : 'Your'} ${nameOf(trip)} needs your decision (trip ${trip.reference})`,
    title: `We couldn’t book your ${nameOf(trip)}`,
    button: tripButton(trip, 'Decide what to do'),
    blocks: [
      { kind: 'notice', text: trip.failure.message },
      paragraph(
        'Open the trip to see today’s prices and pay, to move it to a later day, or to cancel it free.',
      ),
      paragraph(
        `There are no labels until you decide. If it is still unbooked after ${formatDay(trip.shipDate)}, we cancel it.`,
      ),
    ],
  };
}
