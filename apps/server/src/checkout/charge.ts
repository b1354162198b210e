import { formatCents } from '@luggage/core';
import { conflict } from '../errors';
import type { AuthorizeRequest } from '../ports/payments';
import { referenceFor } from './procedure';
import type { PaymentRow } from './tables';

export interface Charge {
  purpose: PaymentRow['purpose'];
  request: AuthorizeRequest;
}

/** What the processor knows a payment by. A payment has its attempt's id. */
export function holdReference(attemptId: string): string {
  return referenceFor(attemptId, 'hold');
}

/** A total of $0 skips the processor. */
export function chargeOf(
  attemptId: string,
  purpose: Charge['purpose'],
  amountCents: number,
  paymentMethodRef: string,
): Charge | null {
  if (amountCents === 0) return null;
  return { purpose, request: { reference: holdReference(attemptId), amountCents, paymentMethodRef } };
}

/** Nobody is charged an amount that they were not shown. */
export function checkExpectedTotal(totalCents: number, expectedCents: number): void {
  if (totalCents === expectedCents) return;
  throw conflict(
    'total_changed',
    `The total is ${formatCents(totalCents)}, not ${formatCents(expectedCents)}. Check it and pay again`,
  );
}
