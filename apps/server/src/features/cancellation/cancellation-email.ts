import { counted, formatTown, type Trip } from '@luggage/core';
import { standInNotice, type Block } from '../../mail/blocks';
import { handoverFiles } from '../labels/handover-files';
import { alwaysCopied, copiedMail, type Reading, type TripEmail } from '../trips/copy-mails';
import { trackingNumbers } from '../trips/email-blocks';
import { ownedTrip } from '../trips/queries';
import { refundText } from '../trips/refund-text';

/** The last three are the server's own: nothing was scanned, the ship day passed unbooked, or the outbound trip went. */
export type CancelCause = 'traveller' | 'staff' | 'never_scanned' | 'never_booked' | 'outbound_cancelled';

export const CAUSE_TEXTS: Record<CancelCause, string> = {
  traveller: '',
  staff: 'Our staff have cancelled this trip. ',
  never_scanned: 'The carrier never received these bags, so we have cancelled the trip. ',
  never_booked: 'Its ship day passed before it could be booked. ',
  outbound_cancelled: 'We cancelled its outbound trip, so this return is cancelled too. ',
};

export interface Cancellation {
  cause: CancelCause;
  refundCents: number;
  /** Fewer than all when the carrier would not void the rest. */
  voidedPositions: number[];
}

function pickupText({ collection, pickupCancelPending }: Trip): string {
  if (collection !== 'pickup') return '';
  return pickupCancelPending
    ? ' We have asked the carrier to call off the pickup. If a driver comes all the same, hand nothing over.'
    : ' You don’t need to wait for the driver.';
}

function moneyBlocks({ refund, paymentNotice }: Trip, refundCents: number): Block[] {
  return [
    { kind: 'heading', text: 'Your money' },
    { kind: 'paragraph', text: refundText(refundCents, refund) },
    ...standInNotice(paymentNotice),
  ];
}

/** For a cancelled trip, and for one where the carrier would void only some labels. */
function cancellationEmail(
  { trip, copyFrom }: Reading,
  { cause, refundCents, voidedPositions }: Cancellation,
): TripEmail {
  const voided = trip.parcels.filter((parcel) => voidedPositions.includes(parcel.position));
  const kept = trip.parcels.filter((parcel) => parcel.status !== 'voided');
  const partly = kept.length > 0;
  const route = `from ${formatTown(trip.from)} to ${formatTown(trip.to)}`;
  const why =
    copyFrom && cause === 'traveller' ? `${copyFrom} has cancelled this trip. ` : CAUSE_TEXTS[cause];
  const opening = partly
    ? `We cancelled ${voided.length} of your ${counted(trip.parcels.length, 'bag')} ${route}. The carrier would not cancel the rest, so our staff are looking into it.${copyFrom ? '' : ' You can try again in the app.'}`
    : `${why}Your ${counted(voided.length, 'bag')} ${route} will not be shipped.${pickupText(trip)}`;
  return {
    subject: `Trip ${trip.reference} is ${partly ? 'partly ' : ''}cancelled`,
    title: partly ? 'Part of your trip is cancelled' : 'Your trip is cancelled',
    blocks: [
      { kind: 'paragraph', text: opening },
      {
        kind: 'notice',
        text: 'Please destroy the void labels: take them off your bags, tear up any printouts and delete the PDF.',
      },
      { kind: 'heading', text: 'Void labels' },
      trackingNumbers(voided),
      partly && { kind: 'heading', text: 'Still booked' },
      partly && trackingNumbers(kept),
      ...(copyFrom ? [] : moneyBlocks(trip, refundCents)),
    ],
  };
}

export const cancellationMail = alwaysCopied(
  copiedMail<Cancellation>('cancellation', async (services, reading, cancellation) => {
    const history = await ownedTrip(services, reading.trip.userId, reading.trip.id);
    const attachments = await handoverFiles(services, reading, history);
    return { ...cancellationEmail(reading, cancellation), attachments };
  }),
  { isLastWord: true },
);
