import { type PaymentStep, paymentStep } from '@luggage/core';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAnnouncement } from '../../../kit/announce';
import { Card } from '../../../kit/Card';
import { ProgressLine } from '../../../kit/ProgressLine';
import { Stack } from '../../../kit/Stack';
import { Text } from '../../../kit/Text';
import { color } from '../../../kit/tokens';
import type { Checkout } from './checkout';

const STEP_WORDS: Record<PaymentStep, string> = {
  authorize: 'Approving your payment',
  labels: 'Making your labels',
  pickup: 'Booking your pickup',
  capture: 'Completing your payment',
};

export function PaymentProgress({ checkout }: { checkout: Checkout }): ReactElement {
  const { payment, scheduling } = checkout;
  const step = scheduling ? null : payment.progress?.paymentStep;
  const sending = scheduling ? 'Saving your plan' : 'Paying and making your labels';
  const silent = payment.phase === 'sending' ? sending : 'Finding out if it went through';
  const words = step ? STEP_WORDS[step] : silent;
  useAnnouncement(words);
  return (
    <Card testID="payment-progress">
      <Stack row role="status" aria-live="polite">
        <ActivityIndicator aria-hidden color={color.red} />
        <Text variant="heading" style={{ flex: 1 }}>
          {words}
        </Text>
      </Stack>
      {step && (
        <ProgressLine
          label="Booking"
          done={paymentStep.options.indexOf(step) + 1}
          of={paymentStep.options.length + 1}
        />
      )}
      <Text muted>
        {`${scheduling ? 'Nothing is charged today' : 'You can’t be charged twice'}. You can close this and open your other trips: Home will say how it ended.`}
      </Text>
    </Card>
  );
}
