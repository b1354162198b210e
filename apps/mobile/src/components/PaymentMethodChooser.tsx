import { PAYMENT_METHODS } from '@luggage/core';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { ChoiceCard } from '../kit/ChoiceCard';
import { Stack } from '../kit/Stack';
import { Text } from '../kit/Text';

interface Props {
  value: string;
  onChange: (paymentMethodRef: string) => void;
  disabled?: boolean;
}

export function PaymentMethodChooser({ value, onChange, disabled }: Props): ReactElement {
  return (
    <Stack>
      <Stack gap="xs">
        <Text variant="section">Payment method</Text>
        <Text variant="note">These are test methods. No money moves.</Text>
      </Stack>
      <Stack role="radiogroup" aria-label="Payment method">
        {PAYMENT_METHODS.map((method) => (
          <ChoiceCard
            key={method.ref}
            icon={CreditCard}
            title={method.name}
            note={method.note}
            chosen={method.ref === value}
            disabled={disabled}
            onPress={() => onChange(method.ref)}
            testID={`payment-method-${method.ref}`}
          />
        ))}
      </Stack>
    </Stack>
  );
}
