import { formatCents, type Refund } from '@luggage/core';

/** Says "refunded" only once the processor has confirmed it. */
export function refundText(cents: number, refund: Refund | null): string {
  if (cents === 0) return 'There is nothing to pay back.';
  const amount = formatCents(cents);
  return refund?.state === 'refunded'
    ? `We have refunded ${amount} to the payment method you used.`
    : `Your refund of ${amount} is under way, to the payment method you used. The app shows when it is complete.`;
}
