import {
  formatDay,
  formatStreet,
  formatTime,
  formatWindow,
  PICKUP_SPOT_NAMES,
  type Trip,
} from '@luggage/core';
import { townLine } from '../../printing/address-lines';
import type { Block } from '../../mail/blocks';
import { stacked, waitingBags } from '../trips/email-blocks';

type Facts = Extract<Block, { kind: 'facts' }>['rows'];

function pickupFacts(trip: Trip): Facts {
  const window =
    trip.readyTime && trip.closeTime && `${formatWindow(trip.readyTime, trip.closeTime)}, local time`;
  return [
    ['When', stacked([formatDay(trip.shipDate), window])],
    [
      'Where',
      stacked([
        trip.from.company,
        formatStreet(trip.from),
        townLine(trip.from),
        trip.pickupSpot && PICKUP_SPOT_NAMES[trip.pickupSpot],
      ]),
    ],
    ['Driver note', trip.driverNote],
    ['Confirmation', trip.pickupConfirmation],
  ];
}

function dropoffFacts({ shipDate, dropoffLocation: place, carrierName, noPrinter }: Trip): Facts {
  const hours = place?.hours[new Date(shipDate).getUTCDay()];
  const anywhere = `Any ${carrierName} location that ${noPrinter ? 'prints labels and ' : ''}takes your bags`;
  return [
    [
      'When',
      stacked([
        formatDay(shipDate),
        hours ? `Last drop-off ${formatTime(hours.lastDropoff)}` : 'Before the location’s last drop-off time',
      ]),
    ],
    ['Where', place ? stacked([place.name, place.addressLine, townLine(place)]) : anywhere],
    ['Or', place && anywhere],
  ];
}

/** When and where the bags change hands. */
export function collectionFacts(trip: Trip): Block {
  return { kind: 'facts', rows: trip.collection === 'pickup' ? pickupFacts(trip) : dropoffFacts(trip) };
}

/** Some bags wait, and no driver has been and gone. */
export function isHandoverAhead(trip: Trip): boolean {
  return waitingBags(trip).length > 0 && trip.pickupOutcome === null;
}

/** The facts under a heading, while they are still to come. */
export function collectionSection(trip: Trip): Block[] {
  const text = trip.collection === 'pickup' ? 'Pickup' : 'Drop-off';
  return isHandoverAhead(trip) ? [{ kind: 'heading', text }, collectionFacts(trip)] : [];
}
