import type { DropoffBag } from '@luggage/core';
import type { ReactElement } from 'react';
import { DropoffFields } from './DropoffFields';
import type { CollectionFieldsProps } from './fields-props';
import { PickupFields } from './PickupFields';

export function CollectionFields(
  props: CollectionFieldsProps & { bags: readonly DropoffBag[] },
): ReactElement {
  return props.draft.method === 'pickup' ? <PickupFields {...props} /> : <DropoffFields {...props} />;
}
