import { isLate, type OtherDay, type Quote, recommend, secondsLeft } from '@luggage/core';
import { useIsFocused } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { FailureNotice } from '../../../components/FailureNotice';
import { DayAdvice } from '../../../components/rates/DayAdvice';
import { RateList } from '../../../components/rates/RateList';
import { bagDraftName } from '../../../data/bag-draft';
import { withShipDate } from '../../../data/collection-draft';
import { useOnline } from '../../../data/connection';
import { draftChanged } from '../../../data/draft';
import { useAppNavigation } from '../../../data/navigation';
import { selectChosenQuote, selectPaying, selectQuoteRequest, selectRates } from '../../../data/rates';
import { useAppDispatch, useAppSelector } from '../../../data/store';
import { Skeleton } from '../../../kit/Skeleton';
import { Stack } from '../../../kit/Stack';
import { Text } from '../../../kit/Text';
import { TextLink } from '../../../kit/TextLink';
import { space } from '../../../kit/tokens';
import { WizardFrame } from '../WizardFrame';
import { useQuoting } from '../quoting';
import { useNextStep } from '../steps';
import { ChosenRate } from './ChosenRate';
import { Countdown } from './Countdown';

/** Also explains why the bags' own prices add up to less than the total. */
function finalPriceText({ parcels, pickupCents, coverageCents, taxCents }: Quote): string {
  const extras = [pickupCents > 0 && 'pickup', coverageCents > 0 && 'coverage', taxCents > 0 && 'tax'].filter(
    Boolean,
  );
  const listed = extras.join(', ').replace(/, (\w+)$/, ' and $1');
  const explained = parcels.length > 1 && listed ? `Each total adds ${listed} to the bags’ prices. ` : '';
  return `${explained}Totals are final: nothing is billed later.`;
}

export function RatesStep(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const next = useNextStep('Rates');
  const online = useOnline();
  const focused = useIsFocused();
  const quoting = useQuoting();
  const signature = useAppSelector((state) => selectQuoteRequest(state)?.signature);
  const paying = useAppSelector(selectPaying);
  const stored = useAppSelector(selectRates);
  const picked = useAppSelector(selectChosenQuote);
  const bags = useAppSelector((state) => state.draft.bags);
  const collection = useAppSelector((state) => state.draft.collection);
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
    const acceptedLateDate = isLate(quote) ? quote.estDeliveryDate : null;
    dispatch(draftChanged({ serviceCode: quote.serviceCode, acceptedLateDate }));
  }

  /** The service on offer is the one that will be recommended on that day. */
  function moveTo({ shipDate }: OtherDay): void {
    dispatch(draftChanged({ collection: withShipDate(collection, shipDate), serviceCode: null }));
  }

  function onContinue(): void {
    setChecked(!chosen);
    if (!chosen) return;
    // A pick that no longer holds gives way to the recommendation on show.
    if (!picked) dispatch(draftChanged({ serviceCode: null }));
    next();
  }

  const missing = rates ? 'Choose a service' : 'Prices have not loaded yet';
  return (
    <WizardFrame
      step="Rates"
      question="How fast should they get there?"
      summary={chosen && <ChosenRate quote={chosen} />}
      problem={checked && !chosen ? missing : undefined}
      disabled={!online}
      onContinue={onContinue}
    >
      {online && <FailureNotice failure={quoting.failure} onRetry={quoting.run} />}
      {!rates && online && !quoting.failure && <Skeleton cards={4} label="Getting prices" />}
      {rates && (
        <>
          <DayAdvice answer={rates.answer} chosen={chosen} onMove={moveTo} />
          <RateList
            {...rates.answer}
            chosenCode={chosen?.serviceCode}
            onChoose={choose}
            bagNames={bags.map((bag, at) => bagDraftName(bag, at + 1))}
            onEditBags={() => navigation.popTo('Bags')}
          />
        </>
      )}
      <Stack gap="none" style={{ marginTop: -space.md }}>
        <Stack row spread wrap gap="none">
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
        {chosen && <Text variant="note">{finalPriceText(chosen)}</Text>}
      </Stack>
    </WizardFrame>
  );
}
