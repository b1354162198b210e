import type { Attachment } from '../../ports/mail';
import type { Services } from '../../services';
import type { Reading } from '../trips/copy-mails';
import { waitingBags } from '../trips/email-blocks';
import { pickupCalendarEntry, type TripHistory } from './pickup-calendar';
import { renderCounterCode } from './printer';

/** Where a reader with no printer finds the codes that a counter scans. */
export function showCodesText({ copyFrom }: Reading): string {
  return copyFrom
    ? 'Show each bag’s code, attached to this e-mail, at the counter.'
    : 'Open this trip in the app and show each bag’s code at the counter.';
}

/** The calendar entry and, for a copy's reader who has neither a printer nor the app, the counter's codes. */
export async function handoverFiles(
  services: Services,
  { trip, copyFrom }: Reading,
  history: TripHistory,
): Promise<Attachment[]> {
  const entry = await pickupCalendarEntry(services, trip, history);
  const files = entry ? [entry] : [];
  if (!copyFrom || !trip.noPrinter) return files;
  for (const { position, trackingNumber } of waitingBags(trip)) {
    const content = await renderCounterCode(trackingNumber ?? '');
    files.push({ filename: `bag-${position}-code.png`, contentType: 'image/png', content });
  }
  return files;
}
