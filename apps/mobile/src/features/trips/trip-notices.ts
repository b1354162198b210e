import { bagName, formatCents, type Refund, type Trip } from '@luggage/core';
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
  const wayOn = trip.status === 'labeled' ? 'Please try cancelling again.' : 'The carrier has it now.';
  const message = `Your request didn’t get through, and this trip is still booked. ${wayOn}`;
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
    const message = `${refund ? `${refundSentence(refund)} ` : ''}Destroy any labels that you printed.`;
    return { kind: 'info', title: 'Trip cancelled', message };
  }
  if (failure?.code === 'partly_cancelled') {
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

export function exceptionNotice(trip: Trip): TripNotice | null {
  const held = trip.parcels.filter((parcel) => parcel.status === 'exception');
  if (held.length === 0) return null;
  const lines = held.map(
    (parcel) => `${bagName(parcel, parcel.position)}: ${parcel.lastEvent?.description ?? 'Delayed'}`,
  );
  return { kind: 'trouble', title: 'The carrier reports a problem', message: lines.join('\n') };
}
