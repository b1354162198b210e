import { formatAddress, formatCents, formatMoment, type Order } from '@luggage/core';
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

export function OrderFacts({ order }: { order: Order }): ReactElement {
  const { shipTo } = order;
  return (
    <Stack gap="sm">
      <Text variant="note">
        Ordered {formatMoment(order.createdAt)}.{shipTo && ` For ${shipTo.name}, ${formatAddress(shipTo)}.`}
      </Text>
      <OrderSums sums={order} promoCode={order.promoCode} />
      <AmountLine label="Order total" value={formatCents(order.totalCents)} testID="order-total" />
      <AmountLine
        label={order.paidCents < order.totalCents ? 'Deposit paid' : 'Paid'}
        value={formatCents(order.paidCents)}
        testID="order-paid"
      />
      <Remainder order={order} />
    </Stack>
  );
}
