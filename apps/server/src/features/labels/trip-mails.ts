import { TryAgain } from '../../jobs/jobs';
import { layOut } from '../../mail/layout';
import type { MailKind } from '../../mail/outbox';
import { getTrip } from '../trips/view';
import { labelsFileName, liveLabels, printLabels } from './label-files';
import { labelsEmail } from './labels-email';
import { pickupCalendarEntry } from './pickup-calendar';

export const labelsMail: MailKind<null> = {
  name: 'labels',
  subjectKind: 'trip',
  async compose(services, { userId, subjectId }) {
    // The files are read first: a label voided after that shows in the trip.
    const stored = await liveLabels(services, subjectId);
    const trip = await getTrip(services, userId, subjectId);
    if (trip.activity === 'cancelling') throw new TryAgain();
    const files = stored.filter(({ position }) => trip.parcels[position - 1]?.status !== 'voided');
    if (files.length === 0) return null;

    const content = await printLabels(trip, files, 'letter');
    const pdf = { filename: labelsFileName(trip), contentType: 'application/pdf', content };
    const calendarEntry = await pickupCalendarEntry(trip);
    return { ...layOut(labelsEmail(trip)), attachments: calendarEntry ? [pdf, calendarEntry] : [pdf] };
  },
};
