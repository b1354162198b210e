import type { DropoffBag } from '@luggage/core';
import type { ReactElement } from 'react';
import { offeredDays, withShipDate } from '../../data/collection-draft';
import { DayStrip } from './DayStrip';
import { DropoffFields } from './DropoffFields';
import type { CollectionFieldsProps } from './fields-props';
import { PickupFields } from './PickupFields';

export function CollectionFields(
  props: CollectionFieldsProps & { bags: readonly DropoffBag[] },
): ReactElement {
  const { draft, onChange, options, check } = props;
  const isPickup = draft.method === 'pickup';
  return (
    <>
      <DayStrip
        key={draft.method}
        {...check.field('date')}
        label={isPickup ? 'Pickup day' : 'Drop-off day'}
        days={offeredDays(draft.method, options)}
        options={options}
        value={draft.date}
        onChange={(date) => onChange(withShipDate(draft, date))}
        testID={`${draft.method}-day`}
      />
      {isPickup ? <PickupFields {...props} /> : <DropoffFields {...props} />}
    </>
  );
}
