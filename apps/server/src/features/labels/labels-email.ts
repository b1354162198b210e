import { counted, formatDay, formatTime, formatTown, type Trip } from '@luggage/core';
import { standInNotice, type Block } from '../../mail/blocks';
import type { Reading, TripEmail } from '../trips/copy-mails';
import { deliveryFacts, receiptBlocks, trackingNumbers, waitingBags } from '../trips/email-blocks';
import { collectionSection, isHandoverAhead } from './collection-facts';
import { showCodesText } from './handover-files';
import { RETURN_MARK } from './printable';

function handoverStep({ trip, copyFrom }: Reading): string {
  const day = formatDay(trip.shipDate);
  if (!isHandoverAhead(trip))
    return `The pickup on ${day} is over. ${copyFrom ?? 'You'} can book another, or a drop-off, in the app.`;
  return trip.readyTime
    ? `On ${day}, have your bags ready by ${formatTime(trip.readyTime)}.`
    : `Drop your bags off on ${day}, and ${copyFrom ? 'see that each one is scanned' : 'keep the counter’s receipt'}.`;
}

function nextSteps(reading: Reading): Block[] {
  const { trip } = reading;
  if (waitingBags(trip).length === 0) return [];
  const steps = trip.noPrinter
    ? [
        'Put a note with your name, phone number and destination inside each bag, and take off old tags.',
        `On ${formatDay(trip.shipDate)}, take your bags to a location that prints labels.`,
        `${showCodesText(reading)} They print the label and attach it.`,
      ]
    : [
        'Print the attached PDF at actual size (100%), single-sided. There is a page for each bag.',
        ...(trip.returnOf ? ['Pack the sheets. Do the rest only when the bags are ready to come back.'] : []),
        'Cut out each label and its slip. The slip goes inside the bag.',
        'Take off old tags, then attach the label with its barcodes flat.',
        handoverStep(reading),
      ];
  return [
    { kind: 'heading', text: 'What to do next' },
    { kind: 'steps', steps },
  ];
}

/** A return label on a bag that is on its way out would send it straight home. */
export function returnNotice({ returnOf, noPrinter, from }: Trip): Block[] {
  const text = `${RETURN_MARK}. It is for the way back from ${formatTown(from)}.`;
  return returnOf && !noPrinter ? [{ kind: 'notice', text }] : [];
}

function forThePayer(trip: Trip): Block[] {
  const canCancel =
    trip.status === 'labeled'
      ? ' You can change the trip, or cancel it for a full refund, until a bag is scanned.'
      : '';
  const text = `This price is final. In the app you can follow each bag and get 4 × 6 in labels for a label printer.${canCancel}`;
  return [...receiptBlocks(trip), { kind: 'paragraph', text }];
}

/** The booking's one e-mail, which a resend repeats. Voided labels are not listed. */
export function labelsEmail(reading: Reading): TripEmail {
  const { trip, copyFrom } = reading;
  const live = trip.parcels.filter((parcel) => parcel.status !== 'voided');
  const [labels, are] = live.length === 1 ? ['label', 'is'] : ['labels', 'are'];
  const bags = `${counted(live.length, 'bag')} from ${formatTown(trip.from)} to ${formatTown(trip.to)}`;
  return {
    subject: `Your luggage ${labels} for ${trip.returnOf ? 'the return to ' : ''}${formatTown(trip.to)} (trip ${trip.reference})`,
    title: `Your ${trip.returnOf ? 'return ' : ''}${labels} ${are} ready`,
    blocks: [
      {
        kind: 'paragraph',
        text: `${copyFrom ? `${copyFrom} has booked` : 'You’re booked:'} ${bags}.${trip.noPrinter ? '' : ' The attached PDF has everything to print.'}`,
      },
      ...returnNotice(trip),
      ...standInNotice(trip.carrierNotice),
      ...nextSteps(reading),
      ...collectionSection(trip),
      { kind: 'heading', text: 'Delivery' },
      deliveryFacts(trip),
      { kind: 'heading', text: 'Tracking numbers' },
      trackingNumbers(live),
      ...(copyFrom ? [] : forThePayer(trip)),
    ],
  };
}
