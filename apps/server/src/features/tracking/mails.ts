import { bagTitle, counted, formatMoment, formatTown, type Parcel, type Trip } from '@luggage/core';
import { locateZip } from '@luggage/core/zips';
import type { Block } from '../../mail/blocks';
import type { MailKind } from '../../mail/outbox';
import { getTrip } from '../trips/view';

function latestScans(trip: Trip, parcels: Parcel[]): Block {
  const scanText = ({ trackingNumber, lastEvent: event }: Parcel): string => {
    if (!event) return trackingNumber ?? '';
    const place = [event.city, event.state].filter(Boolean).join(', ');
    const when = `${formatMoment(event.occurredAt, locateZip(trip.to.zip)?.timeZone)}, ${trip.to.city} time`;
    return [event.description, place, when, trackingNumber].filter(Boolean).join('\n');
  };
  return { kind: 'facts', rows: parcels.map((parcel) => [bagTitle(parcel), scanText(parcel)]) };
}

export const deliveredMail: MailKind<null> = {
  name: 'delivered',
  subjectKind: 'trip',
  async compose(services, { userId, subjectId }) {
    const trip = await getTrip(services, userId, subjectId);
    const delivered = trip.parcels.filter((parcel) => parcel.status === 'delivered');
    return {
      subject: `Your luggage was delivered in ${formatTown(trip.to)} (trip ${trip.reference})`,
      title: 'Your luggage has arrived',
      blocks: [
        {
          kind: 'paragraph',
          text: `${trip.carrierName} delivered ${counted(delivered.length, 'bag')} to ${trip.to.line1}, ${formatTown(trip.to)}.`,
        },
        trip.carrierNotice !== null && { kind: 'notice', text: trip.carrierNotice },
        latestScans(trip, delivered),
        {
          kind: 'paragraph',
          text: 'Coming back the same way? Open this trip in the app and choose “Book the return”.',
        },
      ],
    };
  },
};

/** Its data is the positions of the parcels in trouble. */
export const exceptionMail: MailKind<number[]> = {
  name: 'exception',
  subjectKind: 'trip',
  async compose(services, { userId, subjectId, data: positions }) {
    const trip = await getTrip(services, userId, subjectId);
    return {
      subject: `A delivery problem with your luggage (trip ${trip.reference})`,
      title: 'The carrier reported a problem',
      blocks: [
        {
          kind: 'paragraph',
          text: `${trip.carrierName} reported an exception for ${counted(positions.length, 'bag')} on the way to ${formatTown(trip.to)}.`,
        },
        trip.carrierNotice !== null && { kind: 'notice', text: trip.carrierNotice },
        latestScans(
          trip,
          trip.parcels.filter(({ position }) => positions.includes(position)),
        ),
        {
          kind: 'paragraph',
          text: 'The app shows each new scan. If nothing moves within a business day, reply to this e-mail.',
        },
      ],
    };
  },
};
