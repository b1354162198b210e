import { formatCents, PROHIBITED_ITEMS } from '@luggage/core';
import { type ReactElement, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { PayButton } from '../../../components/PayButton';
import { PaymentMethodChooser } from '../../../components/PaymentMethodChooser';
import { draftChanged } from '../../../data/draft';
import { selectShownLeg } from '../../../data/legs';
import { useAppDispatch, useAppSelector } from '../../../data/store';
import { BelowTheFold } from '../../../kit/BelowTheFold';
import { Checkbox } from '../../../kit/Checkbox';
import type { Focusable } from '../../../kit/reveal';
import { Text } from '../../../kit/Text';
import { collectionSummary } from '../collection/handover-text';
import { LegTabs } from '../LegTabs';
import { WizardFrame } from '../WizardFrame';
import { whenCharged } from './charges';
import { type Checkout, useCheckout } from './checkout';
import { PaymentProgress } from './PaymentProgress';
import { PriceCard } from './PriceCard';
import { PromoField } from './PromoField';
import { Recipients } from './Recipients';
import { RepricingNotice } from './RepricingNotice';
import { RoundTripTotals } from './RoundTripTotals';
import { ScheduleNotice } from './ScheduleNotice';
import { TripSummary } from './TripSummary';

const IDLE = 'Is everything right?';
const PAYING = { idle: IDLE, sending: 'Booking your trip', checking: 'Checking your payment' };
const SCHEDULING = { idle: IDLE, sending: 'Scheduling your trip', checking: 'Checking your schedule' };

/** In points of ordinary text. On a lower screen, a footer with every word would leave no room for the page. */
const ROOMY_HEIGHT = 700;

/** The button names an amount only when a tap would agree to it. */
function buttonLabel(checkout: Checkout, roomy: boolean): string | undefined {
  const { payment, repricing, codeUnchecked, scheduling, charges, totalCents } = checkout;
  const [outbound, back] = charges;
  if (payment.phase !== 'idle') return scheduling ? 'Scheduling' : 'Paying';
  if (repricing || !outbound) return 'Updating the price';
  if (codeUnchecked) return 'Check your code again';
  if (scheduling && back) return `Schedule both ways · ${formatCents(totalCents)}`;
  if (scheduling) return `Schedule · ${formatCents(totalCents)} ${whenCharged(outbound)}`;
  if (!back?.booksOn) return undefined;
  return `Pay ${formatCents(outbound.totalCents)} ${roomy ? 'and schedule the return' : 'today'}`;
}

export function ReviewStep(): ReactElement {
  const dispatch = useAppDispatch();
  const acceptedTerms = useAppSelector(({ draft }) => draft.acceptedTerms);
  const method = useAppSelector(({ draft }) => draft.paymentMethodRef);
  const wayOut = useAppSelector(({ draft }) => draft.collection);
  const wayBack = useAppSelector(({ draft }) => draft.returnLeg?.collection);
  const shownLeg = useAppSelector(selectShownLeg);
  const { height, fontScale } = useWindowDimensions();
  const checkout = useCheckout();
  const { charges, payment, repricing } = checkout;
  const terms = useRef<Focusable>(null);
  const [checked, setChecked] = useState(false);
  const paying = payment.phase !== 'idle';
  const roomy = height / fontScale >= ROOMY_HEIGHT;
  const boxGivesWay = !roomy && acceptedTerms && !!payment.refusal;
  const shown = charges.find(({ leg }) => leg === shownLeg);

  function onAgree(): void {
    setChecked(true);
    if (acceptedTerms) checkout.agree();
    else terms.current?.focus();
  }

  const box = (
    <Checkbox
      ref={terms}
      label={roomy ? `My bags hold no ${PROHIBITED_ITEMS}.` : 'No prohibited items'}
      value={acceptedTerms}
      onChange={(value) => dispatch(draftChanged({ acceptedTerms: value }))}
      error={checked && !acceptedTerms ? 'Confirm that your bags hold no prohibited items' : undefined}
      testID="accept-terms"
    />
  );
  const button = (
    <>
      <PayButton
        cents={checkout.totalCents}
        label={buttonLabel(checkout, roomy)}
        busy={paying || repricing}
        refusal={payment.refusal}
        onPress={onAgree}
        testID="continue-Review"
      />
      {roomy && charges[1]?.booksOn && (
        <Text variant="small" centred testID="charge-days">
          {charges
            .map((charge) => `${formatCents(charge.totalCents)} ${whenCharged(charge)}`)
            .join(', then ')}
        </Text>
      )}
    </>
  );
  return (
    <WizardFrame
      step="Review"
      question={(checkout.scheduling ? SCHEDULING : PAYING)[payment.phase]}
      notice={!paying && <RepricingNotice checkout={checkout} />}
      summary={!paying && !boxGivesWay && box}
      button={button}
    >
      {paying && <PaymentProgress checkout={checkout} />}
      {!paying && shown && (
        <>
          {wayBack && (
            <>
              <RoundTripTotals charges={charges} />
              <LegTabs
                summaries={{ outbound: collectionSummary(wayOut), return: collectionSummary(wayBack) }}
                testID="review-leg"
              />
            </>
          )}
          {!wayBack && <ScheduleNotice charge={shown} />}
          <TripSummary charge={shown} />
          <PriceCard charge={shown} oneOfTwo={!!wayBack} />
          <BelowTheFold>
            <PromoField checkout={checkout} />
            <PaymentMethodChooser
              value={method}
              onChange={(paymentMethodRef) => dispatch(draftChanged({ paymentMethodRef }))}
            />
            <Recipients charges={charges} />
            {!roomy && (
              <Text variant="note">{`Prohibited items: bags may hold no ${PROHIBITED_ITEMS}.`}</Text>
            )}
          </BelowTheFold>
        </>
      )}
    </WizardFrame>
  );
}
