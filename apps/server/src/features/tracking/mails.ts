import { bagTitle, counted, formatMoment, formatTown, type Parcel, type Trip } from '@luggage/core';
import { locateZip } from '@luggage/core/zips';
import { standInNotice, type Block } from '../../mail/blocks';
import type { MailKind } from '../../mail/outbox';
import { tripButton } from '../trips/email-blocks';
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

function troubleBlocks(trip: Trip, bags: Parcel[], whatHappened: string): Block[] {
  return [
    { kind: 'paragraph', text: whatHappened },
    latestScans(trip, bags),
    {
      kind: 'paragraph',
      text: 'Our staff have been told, and the app shows each new scan. If nothing moves within a business day, reply to this e-mail.',
    },
    ...standInNotice(trip.carrierNotice),
  ];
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
      button: tripButton(trip),
      blocks: [
        {
          kind: 'paragraph',
          text: `${trip.carrierName} delivered ${counted(delivered.length, 'bag')} to ${trip.to.line1}, ${formatTown(trip.to)}.`,
        },
        latestScans(trip, delivered),
        !trip.returnOf &&
          !trip.returnTripId && {
            kind: 'paragraph',
            text: 'Coming back the same way? Open this trip in the app and choose “Book the return”.',
          },
        ...standInNotice(trip.carrierNotice),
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
    const bags = trip.parcels.filter(({ position }) => positions.includes(position));
    return {
      subject: `A delivery problem with your luggage (trip ${trip.reference})`,
      title: 'The carrier reported a problem',
      button: tripButton(trip, 'Track your bags'),
      blocks: troubleBlocks(
        trip,
        bags,
        `${trip.carrierName} reported an exception for ${counted(bags.length, 'bag')} on the way to ${formatTown(trip.to)}.`,
      ),
    };
  },
};

/** Its data is the positions of the parcels that have just turned late. */
export const lateMail: MailKind<number[]> = {
  name: 'late',
  subjectKind: 'trip',
  async compose(services, { userId, subjectId, data: positions }) {
    const trip = await getTrip(services, userId, subjectId);
    const bags = trip.parcels.filter(({ position, late }) => late && positions.includes(position));
    if (bags.length === 0) return null;
    const title = bags.length === 1 ? 'A bag is late' : `${bags.length} bags are late`;
    return {
      subject: `${title} (trip ${trip.reference})`,
      title,
      button: tripButton(trip, 'Track your bags'),
      blocks: troubleBlocks(
        trip,
        bags,
        `${trip.carrierName} has not yet delivered ${counted(bags.length, 'bag')} that should have reached ${formatTown(trip.to)} by now. We’re sorry.`,
      ),
    };
  },
};
