import CreditCard from 'lucide-react-native/icons/credit-card';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { usePaymentMethods } from '../data/payment-methods';
import { ChoiceCard } from '../kit/ChoiceCard';
import { Notice } from '../kit/Notice';
import { Skeleton } from '../kit/Skeleton';
import { Stack } from '../kit/Stack';
import { Text } from '../kit/Text';

interface Props {
  /** Start with `''`. Whenever it is not on offer, the processor's preferred method is chosen. */
  value: string;
  onChange: (paymentMethodRef: string) => void;
  disabled?: boolean;
}

export function PaymentMethodChooser({ value, onChange, disabled }: Props): ReactElement {
  const { data, failure, refetch } = usePaymentMethods({});
  const offered = !data || data.items.some(({ ref }) => ref === value) ? value : (data.items[0]?.ref ?? '');
  const choose = useEffectEvent(onChange);
  useEffect(() => {
    if (offered !== value) choose(offered);
  }, [offered, value]);

  return (
    <Stack>
      <Stack gap="xs">
        <Text variant="section">Payment method</Text>
        {data?.notice && <Text variant="note">These are test methods. No money moves.</Text>}
      </Stack>
      {!data && !failure && <Skeleton cards={1} label="Loading payment methods" />}
      {!data && failure && (
        <Notice
          kind="trouble"
          title="Couldn’t load your payment methods"
          message={failure.message}
          action={{ label: 'Try again', onPress: () => void refetch() }}
          testID="payment-methods-failure"
        />
      )}
      {data?.items.length === 0 && (
        <Notice
          kind="warning"
          message="Your account has no payment method yet. Write to support to add one."
          testID="no-payment-method"
        />
      )}
      <Stack role="radiogroup" aria-label="Payment method">
        {data?.items.map(({ ref, name, note }) => (
          <ChoiceCard
            key={ref}
            icon={CreditCard}
            title={name}
            note={note ?? undefined}
            chosen={ref === value}
            disabled={disabled}
            onPress={() => onChange(ref)}
            testID={`payment-method-${ref}`}
          />
        ))}
      </Stack>
    </Stack>
  );
}
