import { counted, dateIn, formatCents, formatDay, formatWindow, hasEnded, type Trip } from '@luggage/core';

/** What a trip's card says of it. */
export interface NextEvent {
  /** What happens next, or how the trip ended. */
  headline: string;
  details: (string | null | false)[];
  /** The day of the headline's event. */
  day: string;
  /** The traveller has something to do. */
  urgent?: boolean;
}

function endingOf({ status, shipDate: day, refund }: Trip): NextEvent {
  const refunded =
    refund &&
    `${formatCents(refund.amountCents)} ${refund.state === 'refunded' ? 'refunded' : 'to be refunded'}`;
  const headline = `${status === 'cancelled' ? 'Was to ship' : 'Shipped'} ${formatDay(day)}`;
  return { headline: status === 'closed' ? 'Closed by support' : headline, details: [refunded], day };
}

function beforeHandover(trip: Trip): NextEvent {
  const { shipDate: day, readyTime, closeTime, estDeliveryDate, booksOn, cancelsOn } = trip;
  if (trip.status === 'scheduled' && trip.failure)
    return {
      headline: `Not booked for ${formatDay(day)}`,
      details: [trip.failure.message],
      day,
      urgent: true,
    };

  const warning = cancelsOn && `We cancel and refund it on ${formatDay(cancelsOn)} if no bag is scanned`;
  if (trip.pickupMissed) {
    const details = ['Book another pickup, or drop the bags off', warning];
    return { headline: `Pickup missed on ${formatDay(day)}`, details, day, urgent: true };
  }
  if (warning || !estDeliveryDate) {
    const details = [`Was to ship ${formatDay(day)}`, warning];
    return { headline: 'No bag scanned yet', details, day, urgent: true };
  }

  const hours = readyTime && closeTime ? `, ${formatWindow(readyTime, closeTime)}` : '';
  return {
    headline:
      trip.collection === 'pickup' ? `Pickup ${formatDay(day)}${hours}` : `Drop off ${formatDay(day)}`,
    details: [
      `Arrives ${formatDay(estDeliveryDate)}`,
      booksOn && `Labels come ${formatDay(booksOn)}, when you pay ${formatCents(trip.totalCents)}`,
    ],
    day,
  };
}

function onTheWay({ parcels, status, estDeliveryDate: due, shipDate, asOf, timeZone }: Trip): NextEvent {
  const bags = parcels.filter((bag) => bag.status !== 'voided');
  const delivered = bags.filter((bag) => bag.status === 'delivered').length;
  const left = bags.filter((bag) => bag.leftBehind).length;
  const progress = delivered > 0 && `${delivered} of ${bags.length} delivered`;
  const late = bags.some((bag) => bag.late);
  const today = dateIn(new Date(asOf), timeZone);
  const arrival = due && `${due < today ? 'Was due' : 'Arrives'} ${formatDay(due)}`;
  const day = due ?? shipDate;
  if (left > 0) {
    const details = ['Choose a second pickup, a drop-off or a refund', progress];
    return {
      headline: `${counted(left, 'bag was', 'bags were')} not collected`,
      details,
      day: shipDate,
      urgent: true,
    };
  }
  if (status === 'exception') {
    const problem = bags.find((bag) => bag.status === 'exception')?.lastEvent?.description ?? null;
    return { headline: 'The carrier reports a problem', details: [problem, progress], day, urgent: true };
  }
  return {
    headline: arrival ?? (late ? 'Later than estimated' : 'With the carrier'),
    details: [progress],
    day,
  };
}

export function nextEventOf(trip: Trip): NextEvent {
  if (hasEnded(trip.status)) return endingOf(trip);
  if (trip.activity === 'cancelling') return endingOf({ ...trip, status: 'cancelled' });
  return trip.status === 'in_transit' || trip.status === 'exception' ? onTheWay(trip) : beforeHandover(trip);
}
