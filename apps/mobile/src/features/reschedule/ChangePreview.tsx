import { formatCents, formatDay, formatDelivery, type Trip } from '@luggage/core';
import type { ReactElement } from 'react';
import type { OutputOf } from '../../data/client';
import type { Loadable } from '../../data/loadable';
import { AmountLine } from '../../kit/AmountLine';
import { useAnnouncement } from '../../kit/announce';
import { Notice } from '../../kit/Notice';
import { Stack } from '../../kit/Stack';
import { FailureNotice } from '../../components/FailureNotice';

interface Props {
  trip: Trip;
  preview: Loadable<OutputOf<'previewReschedule'>>;
}

/** What the change would do to delivery and to the price. */
export function ChangePreview({ trip, preview: { data, failure, refetch } }: Props): ReactElement {
  const delivery = data && formatDelivery(data.estDeliveryDate, data.dueBy);
  useAnnouncement(delivery && `Delivery ${delivery}`);
  if (!data && failure) return <FailureNotice failure={failure} onRetry={refetch} />;
  return (
    <Stack gap="xs" aria-live="polite">
      {data && trip.needBy && data.estDeliveryDate > trip.needBy && (
        <Notice
          kind="warning"
          message={`Arrives after ${formatDay(trip.needBy)}, when you need it.`}
          testID="arrives-late"
        />
      )}
      <AmountLine label="Delivery" value={delivery ?? 'Checking…'} testID="new-delivery" />
      {!!data?.refundCents && (
        <AmountLine
          saving
          label="Pickup fee refund"
          value={formatCents(data.refundCents)}
          testID="pickup-refund"
        />
      )}
    </Stack>
  );
}
