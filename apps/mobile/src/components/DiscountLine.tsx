import { formatCents } from '@luggage/core';
import type { ReactElement } from 'react';
import { AmountLine } from '../kit/AmountLine';

interface Props {
  code: string | null | undefined;
  cents: number;
  testID: string;
}

export function DiscountLine({ code, cents, testID }: Props): ReactElement | null {
  if (!code || cents === 0) return null;
  return <AmountLine saving label={`Promo code ${code}`} value={`−${formatCents(cents)}`} testID={testID} />;
}
