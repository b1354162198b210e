import { counted, formatDay, formatTown, isActiveTrip, type Trip } from '@luggage/core';
import { standInNotice } from '../../mail/blocks';
import { copiedMail, type TripEmail } from '../trips/copy-mails';

/** It says no more than the tracking page does, so it names nobody. */
function linkEmail({ parcels, from, to, estDeliveryDate, carrierNotice }: Trip): TripEmail {
  const bags = counted(parcels.filter(({ status }) => status !== 'voided').length, 'bag');
  const title = `Follow ${bags} to ${formatTown(to)}`;
  return {
    subject: title,
    title,
    footer: 'The person who booked this trip asked us to send you its tracking link.',
    blocks: [
      {
        kind: 'paragraph',
        text: 'Someone is shipping their luggage with us, and wants you to see where it is. You need no account and no app.',
      },
      {
        kind: 'facts',
        rows: [
          ['From', formatTown(from)],
          ['To', formatTown(to)],
          ['Expected', estDeliveryDate && formatDay(estDeliveryDate)],
        ],
      },
      ...standInNotice(carrierNotice),
    ],
  };
}

export const linkMail = copiedMail<null>(
  'tracking link',
  (_services, { trip }) =>
    Promise.resolve(trip.shareUrl && isActiveTrip(trip.status) ? linkEmail(trip) : null),
  'anyone',
);
