import { formatCents, type OrderAmounts } from '@luggage/core';
import type { ReactElement } from 'react';
import { AmountLine } from '../kit/AmountLine';
import { DiscountLine } from './DiscountLine';

interface Props {
  sums: Pick<OrderAmounts, 'subtotalCents' | 'discountCents' | 'taxCents'>;
  promoCode: string | null;
}

/** The lines above the total of a cart or an order. */
export function OrderSums({ sums, promoCode }: Props): ReactElement {
  return (
    <>
      <AmountLine label="Items" value={formatCents(sums.subtotalCents)} />
      <DiscountLine code={promoCode} cents={sums.discountCents} testID="order-discount" />
      <AmountLine label="Tax" value={formatCents(sums.taxCents)} testID="order-tax" />
    </>
  );
}
