import {
  bagTitle,
  counted,
  formatCents,
  formatDay,
  formatDelivery,
  formatWindow,
  type Trip,
} from '@luggage/core';
import { standInNotice } from '../../mail/blocks';
import type { MailKind } from '../../mail/outbox';
import { collectionFacts } from '../labels/collection-facts';
import { handoverFiles, showCodesText } from '../labels/handover-files';
import { alwaysCopied, copiedMail, type Reading, type TripEmail } from '../trips/copy-mails';
import { waitingBags } from '../trips/email-blocks';
import { ownedTrip } from '../trips/queries';

/** Each is withdrawn if the collection has changed again, or the bags have gone, before it could be sent. */
function collectionMail<Data extends { revision: number }>(
  name: string,
  write: (reading: Reading, data: Data) => TripEmail,
  withFiles = false,
): MailKind<Data> {
  return copiedMail<Data>(name, async (services, reading, data) => {
    const { trip } = reading;
    const history = await ownedTrip(services, trip.userId, trip.id);
    if (history.revision !== data.revision || waitingBags(trip).length === 0) return null;
    const { blocks, ...email } = write(reading, data);
    return {
      ...email,
      blocks: [...blocks, ...standInNotice(trip.carrierNotice)],
      attachments: withFiles ? await handoverFiles(services, reading, history) : [],
    };
  });
}

function windowOf({ shipDate, readyTime, closeTime }: Trip): string {
  return readyTime && closeTime
    ? `${formatDay(shipDate)}, ${formatWindow(readyTime, closeTime)}`
    : formatDay(shipDate);
}

function reminderEmail({ trip, copyFrom }: Reading): TripEmail {
  const labels = trip.returnOf
    ? 'the labels from the way out, and attach a return label'
    : 'old tags, and attach a label';
  return {
    subject: `Reminder: luggage pickup on ${windowOf(trip)} (trip ${trip.reference})`,
    title: 'Your pickup is coming up',
    blocks: [
      {
        kind: 'paragraph',
        text: `A ${trip.carrierName} driver is coming for ${counted(waitingBags(trip).length, 'bag')}.`,
      },
      collectionFacts(trip),
      { kind: 'heading', text: 'Before the driver comes' },
      {
        kind: 'steps',
        steps: [
          `Take off ${labels} to each bag.`,
          'Put an address slip inside each one.',
          'Have them ready when the window opens.',
        ],
      },
      {
        kind: 'paragraph',
        text: `Plans changed? ${copyFrom ?? 'You'} can move the pickup or switch to drop-off in the app. It’s free, and your labels stay valid.`,
      },
    ],
  };
}

export const reminderMail = alwaysCopied(collectionMail('pickup reminder', reminderEmail));

export const notCollectedMail = collectionMail('not collected', ({ trip }) => ({
  subject: `Not collected: your luggage pickup (trip ${trip.reference})`,
  title: 'Your bags were not collected',
  blocks: [
    {
      kind: 'paragraph',
      text: `The pickup window (${windowOf(trip)}) closed, and ${trip.carrierName} has scanned none of your bags. We’re sorry.`,
    },
    { kind: 'paragraph', text: 'You have two choices, and your labels stay valid either way:' },
    {
      kind: 'steps',
      steps: [
        'Move the pickup to another day, free.',
        'Or switch to drop-off, and we refund the pickup fee.',
      ],
    },
  ],
}));

export const leftBehindMail = collectionMail('left behind', ({ trip }) => {
  const left = waitingBags(trip);
  const [title, them] =
    left.length === 1 ? ['A bag was left behind', 'it'] : [`${left.length} bags were left behind`, 'them'];
  return {
    subject: `${title} (trip ${trip.reference})`,
    title,
    blocks: [
      {
        kind: 'paragraph',
        text: `The rest of your luggage is on its way, but ${trip.carrierName} has not scanned ${left.map(bagTitle).join(', ')}.`,
      },
      { kind: 'paragraph', text: 'You have three choices:' },
      {
        kind: 'steps',
        steps: [
          'Book a second pickup, free.',
          `Or drop ${them} off at a carrier’s location.`,
          `Or remove ${them} from the trip, for a refund.`,
        ],
      },
    ],
  };
});

export interface CollectionChange {
  revision: number;
  /** To another day or window, as opposed to a new note or location. */
  moved: boolean;
  /** From a pickup to a drop-off, or back. */
  switched: boolean;
  refundCents: number;
}

function changeTitle({ trip, copyFrom }: Reading, { moved, switched }: CollectionChange): string {
  const what = trip.collection === 'pickup' ? 'pickup' : 'drop-off';
  if (switched) return `${copyFrom ? `${copyFrom} has` : 'You’ve'} switched to ${what}`;
  return moved ? `Your ${what} has moved` : `Your ${what} details have changed`;
}

function collectionChangedEmail(reading: Reading, change: CollectionChange): TripEmail {
  const { trip, copyFrom } = reading;
  const title = changeTitle(reading, change);
  const feeCents = copyFrom ? 0 : change.refundCents;
  return {
    subject: `${title}: ${windowOf(trip)} (trip ${trip.reference})`,
    title,
    blocks: [
      {
        kind: 'paragraph',
        text: trip.noPrinter
          ? `There is nothing to print. ${showCodesText(reading)}`
          : 'Keep the labels that we e-mailed you: they are still valid. Each bag needs its label printed and attached.',
      },
      collectionFacts(trip),
      trip.pickupCancelPending && {
        kind: 'paragraph',
        text: 'We have asked the carrier to call off the earlier pickup.',
      },
      trip.estDeliveryDate !== null && {
        kind: 'paragraph',
        text: `Delivery is ${change.moved ? 'now' : 'still'} expected ${formatDelivery(trip.estDeliveryDate, trip.dueBy)}.`,
      },
      feeCents > 0 && {
        kind: 'paragraph',
        text: `The pickup fee of ${formatCents(feeCents)} is on its way back to you.`,
      },
      ...(feeCents > 0 ? standInNotice(trip.paymentNotice) : []),
    ],
  };
}

export const collectionChangedMail = alwaysCopied(
  collectionMail('collection changed', collectionChangedEmail, true),
);
