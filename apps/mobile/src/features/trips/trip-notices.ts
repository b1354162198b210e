import {
  bagName,
  formatCents,
  formatDay,
  isActiveTrip,
  type Parcel,
  type Refund,
  type Trip,
} from '@luggage/core';
import { listed } from '../../components/trip-text';
import {
  awaitsCollection,
  awaitsDecision,
  canCancel,
  isHandoverOver,
  wasBooked,
} from '../../data/trip-state';
import type { Cancellation } from './cancellation';

interface TripNotice {
  kind: 'info' | 'good' | 'warning' | 'trouble';
  title: string;
  message: string;
}

function refundSentence({ amountCents, state }: Refund): string {
  return `${formatCents(amountCents)} ${state === 'refunded' ? 'has been refunded' : 'is on its way back to you'}.`;
}

function unansweredNotice(trip: Trip, { reply }: Cancellation): TripNotice {
  if (trip.asOf === reply?.asOf) {
    const message = 'We don’t know yet whether it went through. This page will say as soon as we do.';
    return { kind: 'warning', title: 'Checking your cancellation', message };
  }
  const wayOn = canCancel(trip) ? 'Please try cancelling again.' : 'The carrier has it now.';
  const message = `Your request didn’t get through, and this trip is still ${trip.booksOn ? 'scheduled' : 'booked'}. ${wayOn}`;
  return { kind: 'trouble', title: 'Not cancelled', message };
}

/** Where a cancellation stands. The trip, as the server last gave it, outranks the reply to our own request. */
export function cancellationNotice(trip: Trip, cancellation: Cancellation): TripNotice | null {
  const { status, activity, failure, refund } = trip;
  if (activity === 'cancelling') {
    const message = 'The carrier is voiding your labels. This carries on if you leave the page.';
    return { kind: 'info', title: 'Cancelling your trip', message };
  }
  if (status === 'cancelled') {
    const message = wasBooked(trip)
      ? `${refund ? `${refundSentence(refund)} ` : ''}Destroy any labels that you printed.`
      : 'Nothing was charged for it.';
    return { kind: 'info', title: 'Trip cancelled', message };
  }
  if (failure?.code === 'partly_cancelled' && isActiveTrip(status)) {
    const voided = trip.parcels.filter((parcel) => parcel.status === 'voided').length;
    const message = [
      `The carrier voided ${voided} of ${trip.parcels.length} labels and kept the rest, which still work.`,
      refund && refundSentence(refund),
      'Our staff have been told.',
    ];
    return { kind: 'warning', title: 'Partly cancelled', message: message.filter(Boolean).join(' ') };
  }
  // The stored refusal is old news once the bags are moving, unless it answers a request just made.
  const stored =
    failure?.code === 'cancel_refused' && (status === 'labeled' || cancellation.reply) ? failure : null;
  const refusal = cancellation.unanswered ? stored : (cancellation.reply?.failure ?? stored);
  if (refusal) return { kind: 'trouble', title: 'Not cancelled', message: refusal.message };
  return cancellation.unanswered ? unansweredNotice(trip, cancellation) : null;
}

interface StateNotice extends TripNotice {
  testID: string;
  /** Offers "Report a problem" for this bag. */
  about?: Parcel;
}

const nameOf = (parcel: Parcel): string => bagName(parcel, parcel.position);

function decisionNotice(trip: Trip): StateNotice | null {
  if (!trip.failure || !awaitsDecision(trip)) return null;
  return {
    kind: 'warning',
    title: 'We couldn’t book this trip',
    message: `${trip.failure.message.replace(/\.?$/, '.')}\nSee today’s prices and pay, move it to a later day, or cancel it free. If it is still unbooked after ${formatDay(trip.shipDate)}, we cancel it.`,
    testID: 'decision-notice',
  };
}

function workNotice({ activity }: Trip): StateNotice | null {
  if (!activity || activity === 'cancelling') return null;
  const title = activity === 'paying' ? 'Booking this trip now' : 'Changing this trip';
  return { kind: 'info', title, message: 'This page will update when it is done.', testID: 'work-notice' };
}

function uncollectedNotice(trip: Trip): StateNotice | null {
  if (!awaitsCollection(trip)) return null;
  if (trip.cancelsOn) {
    const message = `No bag has been scanned. Unless you hand them over or choose a new day first, we cancel this trip on ${formatDay(trip.cancelsOn)} and refund it.`;
    return { kind: 'warning', title: 'Still sending these bags?', message, testID: 'cancels-on' };
  }
  if (trip.pickupMissed) {
    const message =
      'The window closed and no bag was scanned. Book another pickup for free, or drop the bags off and get the pickup fee back.';
    return { kind: 'trouble', title: 'Not collected', message, testID: 'not-collected' };
  }
  if (trip.collection === 'pickup' || !isHandoverOver(trip)) return null;
  const message =
    'The drop-off day has passed and no bag was scanned. If you still have the bags, choose a new day.';
  return { kind: 'warning', title: 'Not scanned yet', message, testID: 'not-dropped-off' };
}

function exceptionNotice({ status, parcels }: Trip): StateNotice | null {
  const held = parcels.filter((parcel) => parcel.status === 'exception');
  if (held.length === 0 || !isActiveTrip(status)) return null;
  const message = held
    .map((parcel) => `${nameOf(parcel)}: ${parcel.lastEvent?.description ?? 'Delayed'}`)
    .join('\n');
  return {
    kind: 'trouble',
    title: 'The carrier reports a problem',
    message,
    about: held[0],
    testID: 'exception-notice',
  };
}

function lateNotice({ status, parcels }: Trip): StateNotice | null {
  const late = parcels.filter((parcel) => parcel.late && parcel.status !== 'exception');
  if (late.length === 0 || !isActiveTrip(status)) return null;
  return {
    kind: 'warning',
    title: `${listed(late.map(nameOf))} ${late.length > 1 ? 'are' : 'is'} late`,
    message: 'The expected day has passed, and the carrier has given no new one. Our staff have been told.',
    about: late[0],
    testID: 'late-notice',
  };
}

function closedNotice({ status, refund }: Trip): StateNotice | null {
  if (status !== 'closed') return null;
  const message = `${refund ? `${refundSentence(refund)} ` : ''}Its bags are no longer tracked here.`;
  return { kind: 'info', title: 'Support has closed this trip', message, testID: 'closed-notice' };
}

function oldPickupNotice({ pickupCancelPending }: Trip): StateNotice | null {
  if (!pickupCancelPending) return null;
  const message =
    'The carrier hasn’t confirmed that the earlier pickup is off, so a driver may still come. We keep asking.';
  return { kind: 'warning', title: 'Calling off the earlier pickup', message, testID: 'old-pickup-notice' };
}

/** All that is out of the ordinary about a trip, the most pressing first. */
export function stateNotices(trip: Trip): StateNotice[] {
  return [
    decisionNotice,
    workNotice,
    uncollectedNotice,
    exceptionNotice,
    lateNotice,
    closedNotice,
    oldPickupNotice,
  ].flatMap((notice) => notice(trip) ?? []);
}
