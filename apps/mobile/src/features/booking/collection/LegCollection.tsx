import { formatCents, type PostalAddress } from '@luggage/core';
import type { ReactElement } from 'react';
import { CollectionFields } from '../../../components/collection/CollectionFields';
import { MethodSelector } from '../../../components/collection/MethodSelector';
import { Loaded } from '../../../components/Loaded';
import { measuredBags } from '../../../data/bag-draft';
import { type CollectionDraft, withShipDate } from '../../../data/collection-draft';
import { legChanged } from '../../../data/draft';
import { useAppNavigation } from '../../../data/navigation';
import { useAppDispatch } from '../../../data/store';
import { Notice } from '../../../kit/Notice';
import { Stack } from '../../../kit/Stack';
import { Text } from '../../../kit/Text';
import { handoverWarning } from './handover-text';
import type { CollectionPlan } from './plan';
import { ShipDays } from './ShipDays';

interface Props {
  plan: CollectionPlan;
  from: PostalAddress;
  /** The day on which the return leaves, if this is the way out. */
  arriveBy: string | null;
}

/** One leg's way of collection, day, and hours or location. */
export function LegCollection({ plan, from, arriveBy }: Props): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { leg, collection, options, homeward } = plan;
  const change = (changed: CollectionDraft): void => void dispatch(legChanged({ leg, collection: changed }));
  const fee = options.data && formatCents(options.data.pickupFeeCents);
  const handover = homeward && handoverWarning(collection, homeward.headsHomeOn, from);
  return (
    <>
      <Stack gap="sm">
        <MethodSelector value={collection.method} onChange={(method) => change({ ...collection, method })} />
        {fee && (
          <Text variant="note" centred testID="collection-fee">
            {collection.method === 'pickup'
              ? `Prices include ${fee} to collect from ${from.line1}.`
              : `No pickup fee: you save ${fee}.`}
          </Text>
        )}
      </Stack>
      <Loaded query={plan.loading ? { ...options, data: undefined } : options} what="collection days">
        {(offered) => (
          <CollectionFields
            draft={collection}
            onChange={change}
            options={offered}
            from={from}
            check={plan.check}
            bags={measuredBags(plan.trip.bags)}
            onChangeFrom={() => navigation.popTo('FromTo')}
            days={
              <>
                <ShipDays
                  key={collection.method}
                  plan={plan}
                  options={offered}
                  arriveBy={arriveBy}
                  onChange={(date) => change(withShipDate(collection, date))}
                />
                {handover && <Notice kind="warning" message={handover} testID="handover" />}
              </>
            }
          />
        )}
      </Loaded>
    </>
  );
}
