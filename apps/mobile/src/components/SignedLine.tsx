import { formatCents } from '@luggage/core';
import type { ReactElement } from 'react';
import { AmountLine } from '../kit/AmountLine';

/** An amount that may go either way. What comes back to the traveller is green, with a minus. */
export function SignedLine({
  label,
  cents,
  testID,
}: {
  label: string;
  cents: number;
  testID: string;
}): ReactElement {
  const value = `${cents < 0 ? '−' : ''}${formatCents(Math.abs(cents))}`;
  return <AmountLine label={label} value={value} saving={cents < 0} testID={testID} />;
}
