import { bagTitle, counted, formatDelivery, formatTown, type Trip } from '@luggage/core';
import type { Email } from '../../mail/blocks';
import type { MailKind } from '../../mail/outbox';
import { collectionFacts } from '../labels/collection-facts';
import { labelsAttachment } from '../labels/label-files';
import { pickupCalendarEntry } from '../labels/pickup-calendar';
import { receiptBlocks, trackingNumbers } from '../trips/email-blocks';
import { getTrip } from '../trips/view';

interface ChangeReport {
  sentences: string[];
  /** The labels that the change bought. */
  labelIds: string[];
  toDestroy: { position: number; trackingNumber: string }[];
}

function changeEmail(trip: Trip, { sentences, toDestroy }: ChangeReport, newPositions: number[]): Email {
  const renewed = trip.parcels.filter(({ position }) => newPositions.includes(position));
  const others = trip.parcels.some((parcel) => parcel.status === 'labeled' && !renewed.includes(parcel));
  const howToGet = trip.noPrinter
    ? 'Show the codes in the app at the counter, which prints the labels.'
    : 'Print the attached PDF at actual size (100%), and attach each label to its bag.';
  return {
    subject: `Your trip to ${formatTown(trip.to)} has changed${renewed.length > 0 ? `: ${counted(renewed.length, 'new label')}` : ''} (trip ${trip.reference})`,
    title: 'Your trip has changed',
    blocks: [
      { kind: 'paragraph', text: sentences.map((sentence) => `${sentence}.`).join('\n') },
      trip.carrierNotice !== null && { kind: 'notice', text: trip.carrierNotice },
      toDestroy.length > 0 && { kind: 'heading', text: 'Destroy these labels' },
      toDestroy.length > 0 && {
        kind: 'facts',
        rows: toDestroy.map(({ position, trackingNumber }) => [`Bag ${position}`, trackingNumber]),
      },
      renewed.length > 0 && { kind: 'heading', text: 'New labels' },
      renewed.length > 0 && { kind: 'paragraph', text: howToGet },
      renewed.length > 0 && trackingNumbers(renewed),
      others && {
        kind: 'paragraph',
        text: `Your ${renewed.length + toDestroy.length > 0 ? 'other ' : ''}labels are still valid.`,
      },
      trip.status === 'labeled' &&
        !trip.pickupMissed && { kind: 'heading', text: trip.collection === 'pickup' ? 'Pickup' : 'Drop-off' },
      trip.status === 'labeled' && !trip.pickupMissed && collectionFacts(trip),
      trip.estDeliveryDate !== null && {
        kind: 'paragraph',
        text: `Delivery is expected ${formatDelivery(trip.estDeliveryDate, trip.dueBy)}.`,
      },
      ...receiptBlocks(trip),
    ],
  };
}

export const changeMail: MailKind<ChangeReport> = {
  name: 'trip changed',
  subjectKind: 'trip',
  async compose(services, { userId, subjectId, data }) {
    const trip = await getTrip(services, userId, subjectId);
    // A label that a later change has replaced again is left out.
    const printed = await labelsAttachment(services, trip, data.labelIds);
    const entry = trip.status === 'labeled' ? await pickupCalendarEntry(trip) : null;
    const attachments = [printed?.attachment, entry].flatMap((attachment) => attachment ?? []);
    return { ...changeEmail(trip, data, printed?.positions ?? []), attachments };
  },
};

export const oldLabelUsedMail: MailKind<{ position: number }> = {
  name: 'old label used',
  subjectKind: 'trip',
  async compose(services, { userId, subjectId, data }) {
    const trip = await getTrip(services, userId, subjectId);
    const parcel = trip.parcels.find(({ position }) => position === data.position);
    if (!parcel) return null;
    return {
      subject: `A bag left under its old label (trip ${trip.reference})`,
      title: 'A bag left under its old label',
      blocks: [
        {
          kind: 'paragraph',
          text: `${trip.carrierName} scanned ${bagTitle(parcel)} before we could void its old label, so it travels to the address and at the speed on that label. We are tracking it under this number, and our staff have been told.`,
        },
        trackingNumbers([parcel]),
        {
          kind: 'paragraph',
          text: 'If you printed a new label for this bag, destroy it. Reply to this e-mail if the bag is going to the wrong place.',
        },
      ],
    };
  },
};
