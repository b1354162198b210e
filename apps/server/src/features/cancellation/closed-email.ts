import { formatTown } from '@luggage/core';
import { standInNotice } from '../../mail/blocks';
import type { MailKind } from '../../mail/outbox';
import { handoverFiles } from '../labels/handover-files';
import { trackingNumbers, tripButton } from '../trips/email-blocks';
import { findTrip, ownedTrip } from '../trips/queries';
import { refundText } from '../trips/refund-text';
import { getTrip } from '../trips/view';

export const closedMail: MailKind<{ reason: string; refundCents: number }> = {
  name: 'closed',
  subjectKind: 'trip',
  async compose(services, { userId, subjectId, data }) {
    const trip = await getTrip(services, userId, subjectId);
    const history = await ownedTrip(services, userId, subjectId);
    const wayBack = trip.returnTripId ? await findTrip(services, userId, trip.returnTripId) : undefined;
    const unused = trip.parcels.filter(({ status }) => status === 'voided');
    return {
      subject: `Trip ${trip.reference} is closed`,
      title: 'We have closed your trip',
      button: tripButton(trip),
      attachments: await handoverFiles(services, { trip, copyFrom: null }, history),
      blocks: [
        {
          kind: 'paragraph',
          text: `Our staff have closed your trip from ${formatTown(trip.from)} to ${formatTown(trip.to)}, and its bags are no longer tracked. To claim for a lost or damaged bag, reply to this e-mail.`,
        },
        { kind: 'facts', rows: [['Reason', data.reason]] },
        (wayBack?.status === 'scheduled' || wayBack?.status === 'labeled') && {
          kind: 'notice',
          text: `Your return, trip ${wayBack.reference}, still stands. You can change or cancel it in the app.`,
        },
        { kind: 'heading', text: 'Your money' },
        {
          kind: 'paragraph',
          text:
            data.refundCents > 0
              ? refundText(data.refundCents, trip.refund)
              : 'It was closed without a refund.',
        },
        ...standInNotice(trip.paymentNotice),
        unused.length > 0 && { kind: 'heading', text: 'Please destroy these unused labels' },
        unused.length > 0 && trackingNumbers(unused),
      ],
    };
  },
};
