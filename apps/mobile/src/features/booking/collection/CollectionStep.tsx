import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { useAddresses } from '../../../data/addresses';
import { measuredBags } from '../../../data/bag-draft';
import { useCollectionOptions } from '../../../data/collection';
import { type CollectionDraft, withFromAddress } from '../../../data/collection-draft';
import { collectionChanged } from '../../../data/draft';
import { useAppNavigation } from '../../../data/navigation';
import { useAppDispatch, useAppSelector } from '../../../data/store';
import { Notice } from '../../../kit/Notice';
import { useCollectionCheck } from '../../../components/collection/collection-check';
import { CollectionFields } from '../../../components/collection/CollectionFields';
import { MethodSelector } from '../../../components/collection/MethodSelector';
import { Loaded } from '../../../components/Loaded';
import { useNextStep } from '../steps';
import { WizardFrame } from '../WizardFrame';
import { MethodSummary } from './MethodSummary';

const FRAME = { step: 'Collection', question: 'How will the carrier get your bags?' } as const;

export function CollectionStep(): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const goOn = useNextStep('Collection');
  const trip = useAppSelector(
    ({ draft: { fromAddressId, collection, bags } }) => ({ fromAddressId, collection, bags }),
    shallowEqual,
  );
  const addresses = useAddresses();
  const from = addresses.data?.find(({ id }) => id === trip.fromAddressId);
  const options = useCollectionOptions(from ? { query: { addressId: from.id } } : null);

  // Defaults are shown at once, but stored only by a change or by Continue. A stored day is never replaced.
  const stored = from ? withFromAddress(trip.collection, from) : trip.collection;
  const draft = stored.date ? stored : { ...stored, date: options.data?.days[0]?.date ?? null };
  const bags = measuredBags(trip.bags);
  const check = useCollectionCheck(draft, options.data, bags);
  const change = (changed: CollectionDraft): void => void dispatch(collectionChanged(changed));

  if (!from) {
    return (
      <WizardFrame {...FRAME} continueLabel="Choose addresses" onContinue={() => navigation.popTo('FromTo')}>
        <Loaded query={addresses} what="your addresses">
          {() => <Notice kind="info" message="Choose where your bags start from first." />}
        </Loaded>
      </WizardFrame>
    );
  }

  function submit(): void {
    if (!options.data) void options.refetch();
    if (!check.passes()) return;
    change(draft);
    goOn();
  }

  return (
    <WizardFrame {...FRAME} onContinue={submit} busy={!options.data && !options.failure}>
      <MethodSelector value={draft.method} onChange={(method) => change({ ...draft, method })} />
      <Loaded query={options} what="collection days">
        {(offered) => (
          <>
            <MethodSummary method={draft.method} from={from} pickupFeeCents={offered.pickupFeeCents} />
            <CollectionFields
              draft={draft}
              onChange={change}
              options={offered}
              from={from}
              check={check}
              bags={bags}
            />
          </>
        )}
      </Loaded>
    </WizardFrame>
  );
}
