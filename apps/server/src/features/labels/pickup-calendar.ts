import { counted, formatAddress, instantAt, type Trip } from '@luggage/core';
import type { Attachment } from '../../ports/mail';

const ALARM_SECONDS = 60 * 60;

/** A calendar entry for the pickup window, or `null` for a drop-off. */
export async function pickupCalendarEntry(trip: Trip): Promise<Attachment | null> {
  const { pickupDate, readyTime, closeTime, timeZone } = trip;
  if (!pickupDate || !readyTime || !closeTime) return null;
  const { ICalAlarmType, ICalCalendar, ICalCalendarMethod } = await import('ical-generator');
  const calendar = new ICalCalendar({
    prodId: '//Luggage Shipping//Pickup//EN',
    method: ICalCalendarMethod.PUBLISH,
  });
  calendar.createEvent({
    // With one id for the trip and a rising sequence, a later copy replaces the entry.
    id: `pickup-${trip.id}`,
    sequence: Math.max(0, Math.floor((Date.parse(trip.asOf) - Date.parse(trip.createdAt)) / 1000)),
    start: instantAt(pickupDate, readyTime, timeZone),
    end: instantAt(pickupDate, closeTime, timeZone),
    summary: `Luggage pickup: ${counted(trip.parcels.length, 'bag')}`,
    location: formatAddress(trip.from),
    description: `Trip ${trip.reference}. Pickup confirmation ${trip.pickupConfirmation}. Have a label on every bag.`,
    alarms: [{ type: ICalAlarmType.display, trigger: ALARM_SECONDS }],
  });
  return {
    filename: 'pickup.ics',
    contentType: 'text/calendar; charset=utf-8; method=PUBLISH',
    content: calendar.toString(),
  };
}
