import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Loaded } from '../../../components/Loaded';
import { useAddresses } from '../../../data/addresses';
import { draftChanged, legChanged } from '../../../data/draft';
import { selectShownLeg } from '../../../data/legs';
import { useAppNavigation } from '../../../data/navigation';
import { selectReturnDay } from '../../../data/rates';
import { useAppDispatch, useAppSelector } from '../../../data/store';
import { Notice } from '../../../kit/Notice';
import { HeadsHomeField } from '../from-to/HeadsHomeField';
import { LegTabs } from '../LegTabs';
import { useNextStep } from '../steps';
import { WizardFrame } from '../WizardFrame';
import { collectionSummary } from './handover-text';
import { LegCollection } from './LegCollection';
import { type CollectionPlan, useCollectionPlans } from './plan';

const FRAME = { step: 'Collection', question: 'How will the carrier get your bags?' } as const;

function summaryOf({ collection: { method, date }, loading }: CollectionPlan): string {
  return collectionSummary({ method, date: loading ? null : date });
}

export function CollectionStep(): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const goOn = useNextStep('Collection');
  const addresses = useAddresses();
  const { outbound, return: back } = useCollectionPlans();
  const returnDay = useAppSelector(selectReturnDay);
  const plans = back ? [outbound, back] : [outbound];
  const shown = (useAppSelector(selectShownLeg) === 'return' && back) || outbound;

  // Whatever the server refused, it knew the time better than the days on show do.
  const sentBack = useAppSelector(({ draft }) => draft.sentBack?.step === 'Collection');
  const reloadDays = useEffectEvent(() => plans.forEach(({ options }) => void options.refetch()));
  useEffect(() => {
    if (sentBack) reloadDays();
  }, [sentBack]);

  if (!shown.from) {
    return (
      <WizardFrame {...FRAME} continueLabel="Choose addresses" onContinue={() => navigation.popTo('FromTo')}>
        <Loaded query={addresses} what="your addresses">
          {() => <Notice kind="info" message="Choose where your bags start from first." />}
        </Loaded>
      </WizardFrame>
    );
  }

  function submit(): void {
    const faulty = [shown, ...plans].find(({ check }) => !check.passes());
    if (faulty) {
      if (!faulty.options.data) void faulty.options.refetch();
      dispatch(draftChanged({ shownLeg: faulty.leg }));
      return;
    }
    for (const { leg, collection } of plans) dispatch(legChanged({ leg, collection }));
    goOn();
  }

  return (
    <WizardFrame {...FRAME} onContinue={submit} busy={plans.some(({ loading }) => loading)}>
      {back && (
        <LegTabs
          summaries={{ outbound: summaryOf(outbound), return: summaryOf(back) }}
          testID="collection-leg"
        />
      )}
      {outbound.homeward && <HeadsHomeField clock={outbound.options} optional />}
      <LegCollection
        key={shown.leg}
        plan={shown}
        from={shown.from}
        arriveBy={shown === outbound ? (back?.collection.date ?? returnDay) : null}
      />
    </WizardFrame>
  );
}
