import { formatDay, formatDelivery, type Quote, recommend, secondsLeft } from '@luggage/core';
import { useIsFocused } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useOnline } from '../../../data/connection';
import { draftChanged } from '../../../data/draft';
import {
  needsLateConsent,
  selectChosenQuote,
  selectPaying,
  selectQuoteRequest,
  selectRates,
} from '../../../data/rates';
import { useAppDispatch, useAppSelector } from '../../../data/store';
import { Dialog } from '../../../kit/Dialog';
import { Skeleton } from '../../../kit/Skeleton';
import { Stack } from '../../../kit/Stack';
import { Text } from '../../../kit/Text';
import { TextLink } from '../../../kit/TextLink';
import { space } from '../../../kit/tokens';
import { FailureNotice } from '../../../components/FailureNotice';
import { useQuoting } from '../quoting';
import { useNextStep } from '../steps';
import { WizardFrame } from '../WizardFrame';
import { ChosenRate } from './ChosenRate';
import { Countdown } from './Countdown';
import { RateList } from './RateList';
import { TimingAdvice } from './TimingAdvice';

export function RatesStep(): ReactElement {
  const dispatch = useAppDispatch();
  const next = useNextStep('Rates');
  const online = useOnline();
  const focused = useIsFocused();
  const quoting = useQuoting();
  const signature = useAppSelector((state) => selectQuoteRequest(state)?.signature);
  const paying = useAppSelector(selectPaying);
  const stored = useAppSelector(selectRates);
  const picked = useAppSelector(selectChosenQuote);
  const needBy = useAppSelector((state) => state.draft.needBy);
  const acceptedLateDate = useAppSelector((state) => state.draft.acceptedLateDate);
  const [late, setLate] = useState<Quote>();
  const [checked, setChecked] = useState(false);

  const quoteIfStale = useEffectEvent(() => {
    const fresh = stored && secondsLeft(stored.answer, Date.now() - stored.receivedAt) > 0;
    if (!fresh || quoting.failure) void quoting.run();
  });
  useEffect(() => {
    if (focused && online && signature && !paying) quoteIfStale();
  }, [focused, online, signature, paying]);

  // Asking again ends the earlier quotes, whether or not an answer comes.
  const rates = quoting.busy || quoting.failure ? null : stored;
  const chosen = rates ? (picked ?? recommend(rates.answer.quotes)) : undefined;

  function choose(quote: Quote): void {
    if (needsLateConsent(quote, { acceptedLateDate })) setLate(quote);
    else dispatch(draftChanged({ serviceCode: quote.serviceCode }));
  }

  function acceptLate({ serviceCode, estDeliveryDate }: Quote): void {
    dispatch(draftChanged({ serviceCode, acceptedLateDate: estDeliveryDate }));
    setLate(undefined);
  }

  function onContinue(): void {
    setChecked(!chosen);
    if (!chosen) return;
    choose(chosen);
    next();
  }

  const missing = rates ? 'Choose a service' : 'Prices have not loaded yet';
  return (
    <WizardFrame
      step="Rates"
      question="How fast should they get there?"
      note="Each price is all-in and final. Nothing is billed later."
      summary={chosen && <ChosenRate quote={chosen} />}
      problem={checked && !chosen ? missing : undefined}
      disabled={!online}
      onContinue={onContinue}
    >
      <Stack row spread wrap gap="none" style={{ marginVertical: -space.md }}>
        {rates ? (
          <Countdown rates={rates} />
        ) : (
          <Text variant="note">{quoting.busy ? 'Asking the carrier…' : 'No prices yet'}</Text>
        )}
        <TextLink
          icon={RefreshCw}
          label="Refresh"
          disabled={!online || quoting.busy}
          onPress={() => void quoting.run()}
          testID="refresh-rates"
        />
      </Stack>
      {online && <FailureNotice failure={quoting.failure} onRetry={quoting.run} />}
      {!rates && online && !quoting.failure && <Skeleton cards={4} label="Getting prices" />}
      {rates && (
        <>
          <TimingAdvice answer={rates.answer} />
          <RateList answer={rates.answer} chosen={chosen} onChoose={choose} />
        </>
      )}
      {late && needBy && (
        <Dialog
          visible
          title="This arrives too late"
          message={`${late.serviceName} arrives ${formatDelivery(late.estDeliveryDate, late.dueBy)}, and you need your bags by ${formatDay(needBy)}.`}
          confirmLabel="Choose it anyway"
          cancelLabel="Pick another"
          destructive
          onConfirm={() => acceptLate(late)}
          onClose={() => setLate(undefined)}
          testID="late"
        />
      )}
    </WizardFrame>
  );
}
