// E-mails about what the traveller paid for and did not use.
import { formatCents, formatDay, formatDelivery, formatTown } from '@luggage/core';
import { standInNotice } from '../../mail/blocks';
import type { MailKind } from '../../mail/outbox';
import { tripButton } from '../trips/email-blocks';
import { refundText } from '../trips/refund-text';
import { getTrip } from '../trips/view';

export const pickupRefundMail: MailKind<{ refundCents: number }> = {
  name: 'pickup refund',
  subjectKind: 'trip',
  async compose(services, { userId, subjectId, data }) {
    const trip = await getTrip(services, userId, subjectId);
    const expected = trip.status === 'in_transit' ? trip.estDeliveryDate : null;
    return {
      subject: `Your pickup fee is coming back (trip ${trip.reference})`,
      title: 'No pickup, so no pickup fee',
      button: tripButton(trip, 'Track your bags'),
      blocks: [
        {
          kind: 'paragraph',
          text: `Your luggage reached ${trip.carrierName} without the pickup that you paid for. ${refundText(data.refundCents, trip.refund)}`,
        },
        expected !== null && {
          kind: 'paragraph',
          text: `Delivery is expected ${formatDelivery(expected, trip.dueBy)}.`,
        },
        ...standInNotice(trip.paymentNotice),
      ],
    };
  },
};

/** Withdrawn if a bag is scanned, or the trip moved or cancelled, before it could be sent. */
export const unusedTripMail: MailKind<null> = {
  name: 'unused trip',
  subjectKind: 'trip',
  async compose(services, { userId, subjectId }) {
    const trip = await getTrip(services, userId, subjectId);
    if (!trip.cancelsOn || trip.activity === 'cancelling') return null;
    const day = formatDay(trip.cancelsOn);
    const refund = trip.refundableCents > 0 ? ` and refund ${formatCents(trip.refundableCents)}` : '';
    return {
      subject: `Still sending your luggage? We cancel trip ${trip.reference} on ${day}`,
      title: 'Still sending your luggage?',
      button: tripButton(trip),
      blocks: [
        {
          kind: 'paragraph',
          text: `Your luggage from ${formatTown(trip.from)} to ${formatTown(trip.to)} was to leave on ${formatDay(trip.shipDate)}, but ${trip.carrierName} has scanned none of it.`,
        },
        { kind: 'notice', text: `Unless a bag is scanned before ${day}, we will cancel the trip${refund}.` },
        {
          kind: 'paragraph',
          text: 'To keep the trip, open it and choose a new day. If you no longer need it, you can cancel it now.',
        },
        ...standInNotice(trip.paymentNotice),
      ],
    };
  },
};
