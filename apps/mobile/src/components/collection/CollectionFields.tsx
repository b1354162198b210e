import { daysOnSale } from '@luggage/core';
import type { ReactElement, ReactNode } from 'react';
import { withShipDate } from '../../data/collection-draft';
import { DayStrip } from './DayStrip';
import { DropoffFields } from './DropoffFields';
import type { CollectionFieldsProps } from './fields-props';
import { PickupFields } from './PickupFields';

export const DAY_LABELS = { pickup: 'Pickup day', dropoff: 'Drop-off day' };

/** `days` takes the place of the plain strip of days on sale. */
export function CollectionFields({
  days,
  ...props
}: CollectionFieldsProps & { days?: ReactNode }): ReactElement {
  const { draft, onChange, options, check } = props;
  return (
    <>
      {days ?? (
        <DayStrip
          key={draft.method}
          {...check.field('date')}
          label={DAY_LABELS[draft.method]}
          dates={daysOnSale(draft.method, options).map(({ date }) => date)}
          options={options}
          value={draft.date}
          onChange={(date) => onChange(withShipDate(draft, date))}
          testID={`${draft.method}-day`}
        />
      )}
      {draft.method === 'pickup' ? <PickupFields {...props} /> : <DropoffFields {...props} />}
    </>
  );
}
