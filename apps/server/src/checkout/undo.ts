import { formatCents } from '@luggage/core';
import { eq } from 'drizzle-orm';
import type { LabelRequest, PickupRequest } from '../ports/carrier';
import { done, refused, type Outcome } from '../ports/outcome';
import type { AuthorizeRequest } from '../ports/payments';
import type { Services } from '../services';
import { holdReference } from './charge';
import { payments } from './tables';

/** The first three hold a call that may have been sent. The last two reverse what is known to stand. */
export type Undo =
  | { kind: 'hold'; request: AuthorizeRequest }
  | { kind: 'label'; request: LabelRequest }
  | { kind: 'pickup'; request: PickupRequest }
  | { kind: 'booked_pickup'; handle: string; dropoffDate: string | null }
  | { kind: 'refund'; paymentId: string; amountCents: number };

/** Repeating the call is the only way to learn what it did. A refused one left nothing to reverse. */
async function reverseIfDone(
  repeated: Outcome<{ handle: string }>,
  reverse: (handle: string) => Promise<Outcome<null>>,
): Promise<Outcome<null>> {
  if (repeated.state === 'done') return reverse(repeated.value.handle);
  return repeated.state === 'refused' ? done(null) : repeated;
}

export async function performUndo(services: Services, undo: Undo, reference: string): Promise<Outcome<null>> {
  const { carrier, payments: processor, db } = services;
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
    case 'booked_pickup':
      return carrier.cancelPickup({ reference, handle: undo.handle, dropoffDate: undo.dropoffDate });
    case 'refund': {
      const [payment] = await db.orm.select().from(payments).where(eq(payments.id, undo.paymentId));
      if (!payment?.processorId) return refused('No captured payment is on record');
      return processor.refund({ reference, handle: payment.processorId, amountCents: undo.amountCents });
    }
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
    case 'booked_pickup':
      return `Cancelling the pickup (carrier’s id ${undo.handle})`;
    case 'refund':
      return `Refunding ${formatCents(undo.amountCents)} of the payment (reference ${holdReference(undo.paymentId)})`;
  }
}
