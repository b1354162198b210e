import { formatCents, sum } from '@luggage/core';
import { conflict } from '../errors';
import type { AuthorizeRequest } from '../ports/payments';
import { referenceFor } from './procedure';
import type { LedgerRow } from './tables';

export interface Charge {
  /** The attempt knows whose it is. */
  request: Omit<AuthorizeRequest, 'customerId'>;
  /** What it pays for. One payment covers both orders of a mixed cart. */
  entries: Pick<LedgerRow, 'subjectId' | 'amountCents' | 'reason'>[];
}

/** What the processor knows a payment by. A payment has its attempt's id. */
export function holdReference(attemptId: string): string {
  return referenceFor(attemptId, 'hold');
}

/** A total of $0 skips the processor. */
export function chargeOf(
  attemptId: string,
  paymentMethodRef: string,
  wanted: Charge['entries'],
): Charge | null {
  const entries = wanted.filter(({ amountCents }) => amountCents > 0);
  if (entries.length === 0) return null;
  const amountCents = sum(entries.map((entry) => entry.amountCents));
  return { entries, request: { reference: holdReference(attemptId), amountCents, paymentMethodRef } };
}

/** Nobody is charged an amount that they were not shown. */
export function checkExpectedTotal(totalCents: number, expectedCents: number): void {
  if (totalCents === expectedCents) return;
  throw conflict(
    'total_changed',
    `The total is ${formatCents(totalCents)}, not ${formatCents(expectedCents)}. Check it and pay again`,
  );
}
