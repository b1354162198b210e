import { formatCents, type Trip } from '@luggage/core';
import { type ReactElement, useState } from 'react';
import { useOnline } from '../../data/connection';
import { Button } from '../../kit/Button';
import { Dialog } from '../../kit/Dialog';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import type { Cancellation } from './cancellation';

function consequences({ parcels, collection, refundableCents }: Trip): string {
  const refund =
    refundableCents > 0
      ? `We’ll refund ${formatCents(refundableCents)} to your payment method.`
      : 'There is nothing to refund.';
  const pickup = collection === 'pickup' ? ', and the driver won’t come' : '';
  return `${refund} Your ${parcels.length > 1 ? 'labels' : 'label'} will stop working${pickup}.`;
}

export function CancelTrip({ trip, cancellation }: { trip: Trip; cancellation: Cancellation }): ReactElement {
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  return (
    <Stack gap="sm">
      <Button
        kind="destructive"
        label={cancellation.busy ? 'Cancelling' : 'Cancel trip'}
        busy={cancellation.busy}
        disabled={!online || trip.activity !== null}
        onPress={() => setAsking(true)}
        testID="cancel-trip"
      />
      <Text variant="note" centred>
        Free until the carrier scans a bag.
      </Text>
      <Dialog
        destructive
        visible={asking}
        title="Cancel this trip?"
        message={consequences(trip)}
        confirmLabel="Yes, cancel it"
        cancelLabel="Keep trip"
        onConfirm={() => {
          // The request cannot be called back, so "Keep trip" must not stay on offer.
          close();
          void cancellation.request();
        }}
        onClose={close}
        testID="cancel-dialog"
      />
    </Stack>
  );
}
