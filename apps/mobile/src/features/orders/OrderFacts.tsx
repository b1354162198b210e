import { formatCents, formatMoment, type LedgerEntry, type Order } from '@luggage/core';
import type { ReactElement } from 'react';
import { AmountLine } from '../../kit/AmountLine';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { OrderSums } from '../../components/OrderSums';

/** What follows from the amount paid: the refund of a cancelled order, or the rest of a pre-order. */
function Remainder({ order }: { order: Order }): ReactElement | null {
  const { refund, status, balanceCents } = order;
  if (refund) {
    return (
      <AmountLine
        saving
        label={status === 'refunded' ? 'Refunded' : 'Refund under way'}
        value={`−${formatCents(refund.amountCents)}`}
        testID="order-refund"
      />
    );
  }
  if (status === 'balance_due')
    return <AmountLine total label="Balance due" value={formatCents(balanceCents)} testID="balance-due" />;
  if (status !== 'deposit_paid') return null;
  return <AmountLine label="Due before it ships" value={formatCents(balanceCents)} testID="order-balance" />;
}

function describeTaxChange({ kind, pending, amountCents }: LedgerEntry): string {
  const settled = kind === 'charge' ? 'was charged' : pending ? 'is being refunded' : 'was refunded';
  return `These amounts allow for ${formatCents(amountCents)} of tax that ${settled} for a new address.`;
}

export function OrderFacts({ order }: { order: Order }): ReactElement {
  const taxChanges = order.payments.filter(({ reason }) => reason === 'change');
  return (
    <Stack gap="sm">
      <Text variant="note">Ordered {formatMoment(order.createdAt)}.</Text>
      <OrderSums sums={order} promoCode={order.promoCode} />
      <AmountLine label="Order total" value={formatCents(order.totalCents)} testID="order-total" />
      <AmountLine
        label={order.paidCents < order.totalCents ? 'Deposit paid' : 'Paid'}
        value={formatCents(order.paidCents)}
        testID="order-paid"
      />
      <Remainder order={order} />
      {taxChanges.map((entry) => (
        <Text key={entry.id} variant="note" testID="order-tax-change">
          {describeTaxChange(entry)}
        </Text>
      ))}
    </Stack>
  );
}
