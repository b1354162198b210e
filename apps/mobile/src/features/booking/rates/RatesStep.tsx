import { formatCents, isLate, type OtherDay, type Quote } from '@luggage/core';
import { useIsFocused } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { DayAdvice } from '../../../components/rates/DayAdvice';
import { RateList } from '../../../components/rates/RateList';
import { bagDraftName } from '../../../data/bag-draft';
import { withShipDate } from '../../../data/collection-draft';
import { useOnline } from '../../../data/connection';
import { draftChanged, legChanged } from '../../../data/draft';
import { legOf, legsOf, selectShownLeg } from '../../../data/legs';
import { useAppNavigation } from '../../../data/navigation';
import { selectPaying, selectQuoteRequest } from '../../../data/rates';
import { useAppDispatch, useAppSelector } from '../../../data/store';
import { Skeleton } from '../../../kit/Skeleton';
import { Stack } from '../../../kit/Stack';
import { Text } from '../../../kit/Text';
import { TextLink } from '../../../kit/TextLink';
import { space } from '../../../kit/tokens';
import { LegTabs } from '../LegTabs';
import { PricingFailure } from '../PricingFailure';
import { WizardFrame } from '../WizardFrame';
import { useQuoting } from '../quoting';
import { useNextStep } from '../steps';
import { ChosenRate } from './ChosenRate';
import { Countdown } from './Countdown';
import { isFresh, type LegRates, useLegRates } from './leg-rates';

/** Also explains why the bags' own prices add up to less than the total. */
function finalPriceText({ parcels, pickupCents, coverageCents, taxCents }: Quote): string {
  const extras = [pickupCents > 0 && 'pickup', coverageCents > 0 && 'coverage', taxCents > 0 && 'tax'].filter(
    Boolean,
  );
  const listed = extras.join(', ').replace(/, (\w+)$/, ' and $1');
  const explained = parcels.length > 1 && listed ? `Each total adds ${listed} to the bags’ prices. ` : '';
  return `${explained}Totals are final: nothing is added later.`;
}

function summaryOf({ chosen, rates }: LegRates): string {
  if (chosen) return `${chosen.serviceName} · ${formatCents(chosen.totalCents)}`;
  return rates ? 'Choose a service' : 'No price yet';
}

export function RatesStep(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const next = useNextStep('Rates');
  const online = useOnline();
  const focused = useIsFocused();
  const quoting = useQuoting();
  const signature = useAppSelector((state) => selectQuoteRequest(state, 'outbound')?.signature);
  const paying = useAppSelector(selectPaying);
  const legs = useAppSelector(({ draft }) => legsOf(draft));
  const leg = useAppSelector(selectShownLeg);
  const bags = useAppSelector(({ draft }) => legOf(draft, leg).bags);
  const collection = useAppSelector(({ draft }) => legOf(draft, leg).collection);
  const [checked, setChecked] = useState(false);

  // Asking again ends the earlier quotes, whether or not an answer comes.
  const ended = quoting.busy || !!quoting.failure;
  const outbound = useLegRates('outbound', ended);
  const back = useLegRates('return', ended || legs.length === 1);
  const byLeg = { outbound, return: back };
  const { rates, offer, chosen } = byLeg[leg];

  const quoteIfStale = useEffectEvent(() => {
    if (!legs.every((each) => isFresh(byLeg[each].rates))) void quoting.run();
  });
  useEffect(() => {
    if (focused && online && signature && !paying) quoteIfStale();
  }, [focused, online, signature, paying]);

  function choose(quote: Quote): void {
    const acceptedLateDate = isLate(quote) ? quote.estDeliveryDate : null;
    dispatch(legChanged({ leg, serviceCode: quote.serviceCode, acceptedLateDate }));
  }

  /** The service on offer is the one that will be recommended on that day. */
  function moveTo({ shipDate }: OtherDay): void {
    dispatch(legChanged({ leg, collection: withShipDate(collection, shipDate), serviceCode: null }));
  }

  function onContinue(): void {
    const undecided = legs.find((each) => !byLeg[each].chosen);
    setChecked(!!undecided);
    if (undecided) return void dispatch(draftChanged({ shownLeg: undecided }));
    // A pick that no longer holds gives way to the recommendation on show.
    for (const each of legs)
      if (!byLeg[each].pickHolds) dispatch(legChanged({ leg: each, serviceCode: null }));
    next();
  }

  const missing = rates ? 'Choose a service' : 'Prices have not loaded yet';
  return (
    <WizardFrame
      step="Rates"
      question={`How fast should they get ${leg === 'return' ? 'back' : 'there'}?`}
      summary={
        outbound.chosen &&
        legs.every((each) => byLeg[each].chosen) && <ChosenRate quote={outbound.chosen} back={back.chosen} />
      }
      problem={checked && !chosen ? missing : undefined}
      disabled={!online}
      onContinue={onContinue}
    >
      {legs.length > 1 && (
        <LegTabs summaries={{ outbound: summaryOf(outbound), return: summaryOf(back) }} testID="rates-leg" />
      )}
      {online && <PricingFailure failure={quoting.failure} onRetry={quoting.run} />}
      {!rates && online && !quoting.failure && <Skeleton cards={4} label="Getting prices" />}
      {offer && (
        <>
          <DayAdvice answer={offer} chosen={chosen} onMove={moveTo} />
          <RateList
            key={leg}
            {...offer}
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
