import { formatCents, type Order, type OrderAddressPrice, owesBalance } from '@luggage/core';
import type { ReactElement } from 'react';
import { AmountLine } from '../../kit/AmountLine';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';

/** What another address does to an order's tax, and how that is settled. */
export function TaxChange({ order, next }: { order: Order; next: OrderAddressPrice }): ReactElement {
  if (next.taxCents === order.taxCents)
    return <Text testID="tax-change">The tax is the same there, so your total doesn’t change.</Text>;
  return (
    <Stack gap="sm" testID="tax-change">
      <AmountLine label="Tax at the old address" value={formatCents(order.taxCents)} />
      <AmountLine label="Tax at the new address" value={formatCents(next.taxCents)} />
      {owesBalance(order.status) ? (
        <>
          <AmountLine total label="New balance" value={formatCents(next.balanceCents)} />
          <Text variant="note">Nothing is charged now. You pay the balance before it ships.</Text>
        </>
      ) : (
        <AmountLine
          total
          label={next.differenceCents > 0 ? 'To pay now' : 'To be refunded'}
          value={formatCents(Math.abs(next.differenceCents))}
        />
      )}
    </Stack>
  );
}
