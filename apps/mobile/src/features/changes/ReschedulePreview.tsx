import {
  type ChangePreview,
  deadlineOf,
  formatCents,
  formatDay,
  formatDelivery,
  type Trip,
} from '@luggage/core';
import type { ReactElement } from 'react';
import type { CollectionDraft } from '../../data/collection-draft';
import type { Loadable } from '../../data/loadable';
import { AmountLine } from '../../kit/AmountLine';
import { useAnnouncement } from '../../kit/announce';
import { Notice } from '../../kit/Notice';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { labelSentences, lateText } from './change-text';
import { PreviewFailure } from './PreviewFailure';

interface Props {
  trip: Trip;
  draft: CollectionDraft;
  preview: Loadable<ChangePreview>;
}

/** What the change would do to the day, the delivery, the labels and the price. */
export function ReschedulePreview({
  trip,
  draft: { date },
  preview: { data, failure, refetch },
}: Props): ReactElement {
  const delivery = data && formatDelivery(data.estDeliveryDate, data.dueBy);
  useAnnouncement(delivery && `Delivery ${delivery}`);
  if (failure) return <PreviewFailure trip={trip} failure={failure} onRetry={refetch} />;
  const late = data && lateText(data.estDeliveryDate, deadlineOf(trip));
  const labels = data && labelSentences(trip, data.labels).join(' ');
  const cents = data?.differenceCents ?? 0;
  return (
    <Stack gap="xs" aria-live="polite">
      {date && date !== trip.shipDate && (
        <Text variant="strong" testID="day-change">
          {`The day changes from ${formatDay(trip.shipDate)} to ${formatDay(date)}.`}
        </Text>
      )}
      {late && <Notice kind="warning" message={late} testID="arrives-late" />}
      {!!labels && <Notice kind="info" message={labels} testID="change-labels" />}
      <AmountLine label="Delivery" value={delivery ?? 'Checking…'} testID="new-delivery" />
      {cents < 0 && (
        <AmountLine saving label="Pickup fee refund" value={formatCents(-cents)} testID="pickup-refund" />
      )}
      {cents > 0 && <AmountLine label="Pickup fee" value={formatCents(cents)} testID="pickup-charge" />}
    </Stack>
  );
}
