import { formatAddress, formatCents, formatMoment, type Order } from '@luggage/core';
import type { ReactElement } from 'react';
import { AmountLine } from '../../kit/AmountLine';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { OrderSums } from '../../components/OrderSums';

export function OrderFacts({ order }: { order: Order }): ReactElement {
  const { shipTo } = order;
  return (
    <Stack gap="sm">
      <Text variant="note">
        Ordered {formatMoment(order.createdAt)}.{shipTo && ` For ${shipTo.name}, ${formatAddress(shipTo)}.`}
      </Text>
      <OrderSums sums={order} promoCode={order.promoCode} />
      <AmountLine label="Order total" value={formatCents(order.totalCents)} />
      <AmountLine
        label={order.paidCents < order.totalCents ? 'Deposit paid' : 'Paid'}
        value={formatCents(order.paidCents)}
      />
    </Stack>
  );
}
