import { formatCents, formatStreet, type PostalAddress } from '@luggage/core';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import type { CollectionDraft } from '../../../data/collection-draft';
import { Fact } from '../../../kit/Fact';

interface Props {
  method: CollectionDraft['method'];
  from: PostalAddress;
  pickupFeeCents: number;
}

/** What the chosen way costs, said before any rate is shown. */
export function MethodSummary({ method, from, pickupFeeCents }: Props): ReactElement {
  const fee = formatCents(pickupFeeCents);
  return method === 'pickup' ? (
    <Fact
      icon={Truck}
      title={`Pickup fee: ${fee} for all your bags`}
      notes={[`A driver comes to ${formatStreet(from)}. You can move the pickup later for free.`]}
      testID="collection-fee"
    />
  ) : (
    <Fact
      icon={Store}
      title={`No pickup fee: you save ${fee}`}
      notes={['Your labels work at any location that takes your bags.']}
      testID="collection-fee"
    />
  );
}
