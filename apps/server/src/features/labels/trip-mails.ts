import { TryAgain } from '../../jobs/jobs';
import { copiedMail } from '../trips/copy-mails';
import { ownedTrip } from '../trips/queries';
import { handoverFiles } from './handover-files';
import { labelsAttachment } from './label-files';
import { labelsEmail } from './labels-email';

/** A booking's own e-mail is spared reading a history that it does not have. */
const JUST_BOOKED = { revision: 0, pickups: [] };

export const labelsMail = copiedMail<{ resent: true } | null>('labels', async (services, reading, data) => {
  const { trip } = reading;
  if (trip.activity === 'cancelling') throw new TryAgain();
  const pdf = (await labelsAttachment(services, trip))?.attachment;
  if (!pdf) return null;
  const history = data ? await ownedTrip(services, trip.userId, trip.id) : JUST_BOOKED;
  return {
    ...labelsEmail(reading),
    attachments: [pdf, ...(await handoverFiles(services, reading, history))],
  };
});
