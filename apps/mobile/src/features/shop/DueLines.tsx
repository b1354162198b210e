import { type CartPrice, formatCents } from '@luggage/core';
import type { ReactElement } from 'react';
import { AmountLine } from '../../kit/AmountLine';

/** What of a cart is paid now, and what before its pre-order ships. */
export function DueLines({ price, testID }: { price: CartPrice; testID: string }): ReactElement {
  const preorder = price.orders.find((order) => order.preorder);
  const inStock = price.orders.find((order) => !order.preorder);
  return (
    <>
      {preorder && inStock && (
        <AmountLine
          label="In stock, paid in full"
          value={formatCents(inStock.totalCents)}
          testID={`${testID}-in-stock`}
        />
      )}
      {preorder && (
        <AmountLine
          label="Pre-order deposit"
          value={formatCents(preorder.depositCents)}
          testID={`${testID}-deposit`}
        />
      )}
      <AmountLine total label="Due now" value={formatCents(price.dueNowCents)} testID={`${testID}-now`} />
      {preorder && (
        <AmountLine
          label="Due before your pre-order ships"
          value={formatCents(price.dueLaterCents)}
          testID={`${testID}-later`}
        />
      )}
    </>
  );
}
