import type { ReactElement } from 'react';
import { Text } from '../kit/Text';
import { tones } from '../kit/tokens';

/** Goes under any amount shown as paid. It draws nothing once the processor is a real one. */
export function PaymentNote({ notice }: { notice: string | null }): ReactElement | null {
  if (!notice) return null;
  return (
    <Text variant="label" color={tones.waiting.text} testID="payment-notice">
      {notice}
    </Text>
  );
}
