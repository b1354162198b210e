import { counted, formatCents, formatDay, formatDelivery, formatWindow, type Trip } from '@luggage/core';
import { collectionFacts } from '../labels/collection-facts';
import { pickupCalendarEntry } from '../labels/pickup-calendar';
import { layOut, type Email } from '../../mail/layout';
import type { MailKind } from '../../mail/outbox';
import { ownedTrip } from '../trips/queries';
import { getTrip } from '../trips/view';

/** Each is withdrawn if the collection has changed again, or the bags have gone, before it could be sent. */
function collectionMail(
  name: string,
  write: (trip: Trip) => Email,
  withCalendar = false,
): MailKind<{ revision: number }> {
  return {
    name,
    subjectKind: 'trip',
    async compose(services, { userId, subjectId, data }) {
      const { revision, status } = await ownedTrip(services, userId, subjectId);
      if (revision !== data.revision || status !== 'labeled') return null;
      const trip = await getTrip(services, userId, subjectId);
      const { blocks, ...email } = write(trip);
      const entry = withCalendar ? await pickupCalendarEntry(trip) : null;
      return {
        ...layOut({
          ...email,
          blocks: [...blocks, trip.carrierNotice !== null && { kind: 'notice', text: trip.carrierNotice }],
        }),
        attachments: entry ? [entry] : [],
      };
    },
  };
}

function windowOf({ shipDate, readyTime, closeTime }: Trip): string {
  return readyTime && closeTime
    ? `${formatDay(shipDate)}, ${formatWindow(readyTime, closeTime)}`
    : formatDay(shipDate);
}

export const reminderMail = collectionMail('pickup reminder', (trip) => ({
  subject: `Reminder: luggage pickup on ${windowOf(trip)} (trip ${trip.reference})`,
  title: 'Your pickup is coming up',
  blocks: [
    {
      kind: 'paragraph',
      text: `A ${trip.carrierName} driver is coming for ${counted(trip.parcels.length, 'bag')}.`,
    },
    collectionFacts(trip),
    {
      kind: 'steps',
      steps: [
        'Take off old tags, and attach a label to each bag.',
        'Put an address slip inside each one.',
        'Have them ready when the window opens.',
      ],
    },
    {
      kind: 'paragraph',
      text: 'Plans changed? Move the pickup or switch to drop-off in the app. It’s free, and your labels stay valid.',
    },
  ],
}));

export const notCollectedMail = collectionMail('not collected', (trip) => ({
  subject: `Not collected: your luggage pickup (trip ${trip.reference})`,
  title: 'Your bags were not collected',
  blocks: [
    {
      kind: 'paragraph',
      text: `The pickup window (${windowOf(trip)}) closed, and ${trip.carrierName} has scanned none of your bags. We’re sorry.`,
    },
    { kind: 'heading', text: 'Two ways on' },
    {
      kind: 'steps',
      steps: [
        'Move the pickup to another day, free.',
        'Or switch to drop-off, and we refund the pickup fee.',
      ],
    },
    { kind: 'paragraph', text: 'Open this trip in the app to choose. Your labels stay valid either way.' },
  ],
}));

export const collectionChangedMail = collectionMail(
  'collection changed',
  (trip) => {
    const title = trip.collection === 'pickup' ? 'Your pickup has moved' : 'You’ve switched to drop-off';
    return {
      subject: `${title}: ${windowOf(trip)} (trip ${trip.reference})`,
      title,
      blocks: [
        { kind: 'paragraph', text: 'Keep the labels that you have: they are still valid.' },
        collectionFacts(trip),
        trip.estDeliveryDate !== null && {
          kind: 'paragraph',
          text: `Delivery is now expected ${formatDelivery(trip.estDeliveryDate, trip.dueBy)}.`,
        },
        trip.refund && {
          kind: 'paragraph',
          text: `The pickup fee of ${formatCents(trip.refund.amountCents)} is on its way back to you.`,
        },
      ],
    };
  },
  true,
);
