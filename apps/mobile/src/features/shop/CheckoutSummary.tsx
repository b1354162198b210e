import { type CartPrice, formatCents, formatShipDate, type OrderAmounts } from '@luggage/core';
import type { ReactElement } from 'react';
import { useUser } from '../../data/auth';
import { AmountLine } from '../../kit/AmountLine';
import { Card } from '../../kit/Card';
import { Rule } from '../../kit/Rule';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { OrderLines } from '../../components/OrderLines';
import { OrderSums } from '../../components/OrderSums';
import { DueLines } from './DueLines';

function headingOf({ preorder, estShipDate }: OrderAmounts): string {
  if (!preorder) return 'In stock';
  return estShipDate ? `Pre-order, ships about ${formatShipDate(estShipDate)}` : 'Pre-order';
}

export function CheckoutSummary({
  price,
  promoCode,
}: {
  price: CartPrice;
  promoCode: string | null;
}): ReactElement {
  const email = useUser()?.email;
  return (
    <Stack gap="sm">
      <Card>
        {price.orders.map((order) => (
          <Stack gap="sm" key={String(order.preorder)}>
            <Text variant="overline">{headingOf(order)}</Text>
            <OrderLines lines={order.lines} />
          </Stack>
        ))}
        <Rule />
        <OrderSums sums={price} promoCode={promoCode} />
        {price.orders.some((order) => order.preorder) && (
          <>
            <AmountLine label="Order total" value={formatCents(price.totalCents)} testID="order-total" />
            <Rule />
          </>
        )}
        <DueLines price={price} testID="due" />
      </Card>
      <Text variant="note">Your receipt goes to {email}.</Text>
    </Stack>
  );
}
