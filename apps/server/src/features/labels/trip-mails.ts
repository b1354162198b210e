import { TryAgain } from '../../jobs/jobs';
import type { MailKind } from '../../mail/outbox';
import { getTrip } from '../trips/view';
import { labelsAttachment } from './label-files';
import { labelsEmail } from './labels-email';
import { pickupCalendarEntry } from './pickup-calendar';

export const labelsMail: MailKind<null> = {
  name: 'labels',
  subjectKind: 'trip',
  async compose(services, { userId, subjectId }) {
    const trip = await getTrip(services, userId, subjectId);
    if (trip.activity === 'cancelling') throw new TryAgain();
    const pdf = (await labelsAttachment(services, trip))?.attachment;
    if (!pdf) return null;
    const calendarEntry = await pickupCalendarEntry(trip);
    return { ...labelsEmail(trip), attachments: calendarEntry ? [pdf, calendarEntry] : [pdf] };
  },
};
