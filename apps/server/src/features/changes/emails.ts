import { bagTitle, counted, formatTown, hasEnded } from '@luggage/core';
import { standInNotice } from '../../mail/blocks';
import type { MailKind } from '../../mail/outbox';
import { collectionSection } from '../labels/collection-facts';
import { handoverFiles, showCodesText } from '../labels/handover-files';
import { labelsAttachment } from '../labels/label-files';
import { returnNotice } from '../labels/labels-email';
import { alwaysCopied, copiedMail, type Reading, type TripEmail } from '../trips/copy-mails';
import { deliveryFacts, receiptBlocks, trackingNumbers, tripButton } from '../trips/email-blocks';
import { ownedTrip } from '../trips/queries';
import { getTrip } from '../trips/view';

interface ChangeReport {
  sentences: string[];
  /** The labels that the change bought. */
  labelIds: string[];
  toDestroy: { position: number; trackingNumber: string }[];
}

/** The sentences can hold a declared value or the driver note, so a copy is told only how the trip now stands. */
function opening({ trip, copyFrom }: Reading, sentences: string[]): string {
  if (!copyFrom) return sentences.map((sentence) => `${sentence}.`).join('\n');
  const bags = counted(trip.parcels.filter(({ status }) => status !== 'voided').length, 'bag');
  return `${copyFrom} has changed this trip. It now has ${bags} from ${formatTown(trip.from)} to ${formatTown(trip.to)}, as set out below.`;
}

function changeEmail(
  reading: Reading,
  { sentences, toDestroy }: ChangeReport,
  newPositions: number[],
): TripEmail {
  const { trip, copyFrom } = reading;
  const renewed = trip.parcels.filter(({ position }) => newPositions.includes(position));
  const others = trip.parcels.some((parcel) => parcel.status === 'labeled' && !renewed.includes(parcel));
  const howToGet = trip.noPrinter
    ? `There is nothing to print. ${showCodesText(reading)}`
    : `Print the attached PDF at actual size (100%), and attach each label to its bag${trip.returnOf ? ' when it is ready to come back' : ''}.`;
  return {
    subject: `Your trip to ${formatTown(trip.to)} has changed${renewed.length > 0 ? `: ${counted(renewed.length, 'new label')}` : ''} (trip ${trip.reference})`,
    title: 'Your trip has changed',
    blocks: [
      { kind: 'paragraph', text: opening(reading, sentences) },
      ...standInNotice(trip.carrierNotice),
      toDestroy.length > 0 && { kind: 'heading', text: 'Destroy these labels' },
      toDestroy.length > 0 && {
        kind: 'facts',
        rows: toDestroy.map(({ position, trackingNumber }) => [`Bag ${position}`, trackingNumber]),
      },
      renewed.length > 0 && { kind: 'heading', text: 'New labels' },
      renewed.length > 0 && { kind: 'paragraph', text: howToGet },
      ...(renewed.length > 0 ? [...returnNotice(trip), trackingNumbers(renewed)] : []),
      others && {
        kind: 'paragraph',
        text: `Your ${renewed.length + toDestroy.length > 0 ? 'other ' : ''}labels are still valid.`,
      },
      ...collectionSection(trip),
      { kind: 'heading', text: 'Delivery' },
      deliveryFacts(trip),
      ...(copyFrom ? [] : receiptBlocks(trip)),
    ],
  };
}

export const changeMail = alwaysCopied(
  copiedMail<ChangeReport>('trip changed', async (services, reading, report) => {
    const { trip, copyFrom } = reading;
    // The traveller is still owed the receipt.
    if (copyFrom && hasEnded(trip.status)) return null;
    // A label that a later change has replaced again is left out.
    const printed = await labelsAttachment(services, trip, report.labelIds);
    const files = await handoverFiles(services, reading, await ownedTrip(services, trip.userId, trip.id));
    const attachments = printed ? [printed.attachment, ...files] : files;
    return { ...changeEmail(reading, report, printed?.positions ?? []), attachments };
  }),
);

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
      button: tripButton(trip, 'Track your bags'),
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
