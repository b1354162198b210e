import { formatCents } from '@luggage/core';
import { done, type Outcome } from '../ports/outcome';
import type { Services } from '../services';
import { holdReference } from './charge';
import type { Undo } from './tables';

/** Repeating the call is the only way to learn what it did. A refused one left nothing to reverse. */
async function reverseIfDone(
  repeated: Outcome<{ handle: string }>,
  reverse: (handle: string) => Promise<Outcome<unknown>>,
): Promise<Outcome<unknown>> {
  if (repeated.state === 'done') return reverse(repeated.value.handle);
  return repeated.state === 'refused' ? done(null) : repeated;
}

export async function performUndo(
  services: Services,
  undo: Undo,
  reference: string,
): Promise<Outcome<unknown>> {
  const { carrier, payments: processor } = services;
  switch (undo.kind) {
    case 'hold':
      return reverseIfDone(await processor.authorize(undo.request), (handle) =>
        processor.release({ reference, handle }),
      );
    case 'label':
      return reverseIfDone(await carrier.buyLabel(undo.request), (handle) =>
        carrier.voidLabel({ reference, handle, position: undo.request.position }),
      );
    case 'pickup':
      return reverseIfDone(await carrier.schedulePickup(undo.request), (handle) =>
        carrier.cancelPickup({ reference, handle, dropoffDate: null }),
      );
    case 'pickup_update':
      return reverseIfDone(await carrier.updatePickup(undo.request), (handle) =>
        carrier.updatePickup({ ...undo.before, reference, handle }),
      );
    case 'booked_label':
      return carrier.voidLabel({ reference, handle: undo.handle, position: undo.position });
    case 'booked_pickup':
      return carrier.cancelPickup({ reference, handle: undo.handle, dropoffDate: undo.dropoffDate });
    case 'pickup_bags':
      return carrier.updatePickup({ ...undo.contents, reference, handle: undo.handle });
    case 'refund':
      return processor.refund({ reference, handle: undo.handle, amountCents: undo.amountCents });
  }
}

/** For staff, with what they need to find it at the provider. */
export function describeUndo(undo: Undo): string {
  switch (undo.kind) {
    case 'hold':
      return `Releasing the ${formatCents(undo.request.amountCents)} hold (reference ${undo.request.reference})`;
    case 'label':
      return `Voiding label ${undo.request.position} (reference ${undo.request.reference})`;
    case 'pickup':
      return `Cancelling the pickup (reference ${undo.request.reference})`;
    case 'pickup_update':
      return `Putting the pickup back as it was (carrier’s id ${undo.request.handle})`;
    case 'booked_label':
      return `Voiding the old label of bag ${undo.position} (carrier’s id ${undo.handle})`;
    case 'booked_pickup':
      return `Cancelling the pickup (carrier’s id ${undo.handle})`;
    case 'pickup_bags':
      return `Taking cancelled bags off the pickup (carrier’s id ${undo.handle})`;
    case 'refund':
      return `Refunding ${formatCents(undo.amountCents)} of the payment (reference ${holdReference(undo.paymentId)})`;
  }
}
