// The pickup's calendar entry (RFC 5546). With one id for the trip and a rising sequence, each replaces the last.
import { counted, formatAddress, instantAt, type Trip } from '@luggage/core';
import type { Attachment } from '../../ports/mail';
import type { Services } from '../../services';
import { waitingBags } from '../trips/email-blocks';
import type { StoredTrip } from '../trips/queries';
import type { PickupRow } from '../trips/tables';

const ALARM_SECONDS = 60 * 60;

export type TripHistory = Pick<StoredTrip, 'revision' | 'pickups'>;
type Visit = Pick<PickupRow, 'date' | 'readyTime' | 'closeTime'> & { isOff: boolean };

/** The visit that bags wait for, or else one that was called off. One whose window has closed is left alone. */
function visitOf(trip: Trip, { pickups }: TripHistory): Visit | null {
  const { pickupDate: date, readyTime, closeTime, pickupOutcome, collection, status } = trip;
  if (date && readyTime && closeTime && !pickupOutcome && waitingBags(trip).length > 0)
    return { date, readyTime, closeTime, isOff: false };
  const last = pickups.at(-1);
  const isOff = collection === 'dropoff' || status === 'cancelled' || status === 'closed';
  return isOff && last && !last.outcome ? { ...last, isOff } : null;
}

/** `null` if no calendar needs to be told anything. */
export async function pickupCalendarEntry(
  { settings }: Services,
  trip: Trip,
  history: TripHistory,
): Promise<Attachment | null> {
  const visit = visitOf(trip, history);
  if (!visit) return null;
  const { ICalAlarmType, ICalCalendar, ICalCalendarMethod, ICalEventStatus } = await import('ical-generator');
  const method = visit.isOff ? ICalCalendarMethod.CANCEL : ICalCalendarMethod.PUBLISH;
  const calendar = new ICalCalendar({ prodId: '//Luggage Shipping//Pickup//EN', method });
  const ageSeconds = Math.max(0, Math.floor((Date.parse(trip.asOf) - Date.parse(trip.createdAt)) / 1000));
  calendar.createEvent({
    id: `pickup-${trip.id}`,
    // A change raises the revision and a cancellation comes last, so it rises even within a second.
    sequence: ageSeconds + 2 * history.revision + Number(visit.isOff),
    stamp: new Date(trip.asOf),
    organizer: { name: 'Luggage Shipping', email: settings.mailFrom },
    start: instantAt(visit.date, visit.readyTime, trip.timeZone),
    end: instantAt(visit.date, visit.closeTime, trip.timeZone),
    location: formatAddress(trip.from),
    ...(visit.isOff
      ? { status: ICalEventStatus.CANCELLED, summary: 'Cancelled: luggage pickup' }
      : {
          status: ICalEventStatus.CONFIRMED,
          summary: `Luggage pickup: ${counted(waitingBags(trip).length, 'bag')}`,
          description: `Trip ${trip.reference}. Pickup confirmation ${trip.pickupConfirmation}. Have a label on every bag.`,
          alarms: [{ type: ICalAlarmType.display, trigger: ALARM_SECONDS }],
        }),
  });
  return {
    filename: 'pickup.ics',
    contentType: `text/calendar; charset=utf-8; method=${method}`,
    content: calendar.toString(),
  };
}
