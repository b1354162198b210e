import { PROHIBITED_ITEMS } from '@luggage/core';
import Mail from 'lucide-react-native/icons/mail';
import { type ReactElement, useRef, useState } from 'react';
import { useUser } from '../../../data/auth';
import { draftChanged } from '../../../data/draft';
import { useAppDispatch, useAppSelector } from '../../../data/store';
import { BelowTheFold } from '../../../kit/BelowTheFold';
import { Checkbox } from '../../../kit/Checkbox';
import { IconWell } from '../../../kit/IconWell';
import type { Focusable } from '../../../kit/reveal';
import { Stack } from '../../../kit/Stack';
import { Text } from '../../../kit/Text';
import { PayButton } from '../../../components/PayButton';
import { PaymentMethodChooser } from '../../../components/PaymentMethodChooser';
import { WizardFrame } from '../WizardFrame';
import { type Checkout, useCheckout } from './checkout';
import { PaymentProgress } from './PaymentProgress';
import { PriceCard } from './PriceCard';
import { PromoField } from './PromoField';
import { RepricingNotice } from './RepricingNotice';
import { TripSummary } from './TripSummary';

const HEADINGS = {
  idle: 'Is everything right?',
  sending: 'Booking your trip',
  checking: 'Checking your payment',
};

/** The button names an amount only when a tap would charge it. */
function labelUnlessPayable({ payment, repricing, codeUnchecked }: Checkout): string | undefined {
  if (payment.phase !== 'idle') return 'Paying';
  if (repricing) return 'Updating the price';
  return codeUnchecked ? 'Check your code again' : undefined;
}

export function ReviewStep(): ReactElement {
  const dispatch = useAppDispatch();
  const email = useUser()?.email;
  const acceptedTerms = useAppSelector((state) => state.draft.acceptedTerms);
  const method = useAppSelector((state) => state.draft.paymentMethodRef);
  const checkout = useCheckout();
  const { quote, amounts, payment, repricing } = checkout;
  const terms = useRef<Focusable>(null);
  const [checked, setChecked] = useState(false);
  const paying = payment.phase !== 'idle';

  function onPay(): void {
    setChecked(true);
    if (acceptedTerms) checkout.pay();
    else terms.current?.focus();
  }

  return (
    <WizardFrame
      step="Review"
      question={HEADINGS[payment.phase]}
      notice={!paying && <RepricingNotice checkout={checkout} />}
      button={
        <PayButton
          cents={amounts.totalCents}
          label={labelUnlessPayable(checkout)}
          busy={paying || repricing}
          refusal={payment.refusal}
          onPress={onPay}
          testID="continue-Review"
        />
      }
    >
      {paying && <PaymentProgress payment={payment} />}
      {!paying && quote && (
        <>
          <TripSummary quote={quote} />
          <PriceCard quote={quote} amounts={amounts} />
          <BelowTheFold>
            <PromoField checkout={checkout} />
            <PaymentMethodChooser
              value={method}
              onChange={(paymentMethodRef) => dispatch(draftChanged({ paymentMethodRef }))}
            />
            <Stack row>
              <IconWell icon={Mail} size={36} />
              <Stack grow gap="none">
                <Text variant="note">Your labels go to</Text>
                <Text variant="strong" testID="labels-email">
                  {email}
                </Text>
              </Stack>
            </Stack>
            <Checkbox
              ref={terms}
              label={`My bags hold no ${PROHIBITED_ITEMS}.`}
              value={acceptedTerms}
              onChange={(value) => dispatch(draftChanged({ acceptedTerms: value }))}
              error={
                checked && !acceptedTerms ? 'Confirm that your bags hold no prohibited items' : undefined
              }
              testID="accept-terms"
            />
          </BelowTheFold>
        </>
      )}
    </WizardFrame>
  );
}
