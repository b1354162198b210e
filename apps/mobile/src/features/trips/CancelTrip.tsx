import { formatCents, type Trip } from '@luggage/core';
import { type ReactElement, useState } from 'react';
import { useOnline } from '../../data/connection';
import { canChange, isPartlyCancelled, liveParcels } from '../../data/trip-state';
import { Button } from '../../kit/Button';
import { Dialog } from '../../kit/Dialog';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import type { Cancellation } from './cancellation';

interface Props {
  trip: Trip;
  other?: Trip;
  cancellation: Cancellation;
}

export function legName({ returnOf, returnTripId }: Trip): string {
  if (returnOf) return 'return';
  return returnTripId ? 'outbound trip' : 'trip';
}

function consequences(trip: Trip): string {
  const { status, collection, pickupOutcome, refundableCents } = trip;
  if (status === 'scheduled') return 'Nothing has been charged for it, and nothing will be.';
  if (status !== 'labeled') return 'We’ll void and refund each label that the carrier hasn’t scanned.';
  const refund =
    refundableCents > 0
      ? `We’ll refund ${formatCents(refundableCents)} to your payment method.`
      : 'There is nothing to refund.';
  const pickup = collection === 'pickup' && !pickupOutcome ? ', and we’ll call off the pickup' : '';
  return `${refund} Your ${liveParcels(trip).length > 1 ? 'labels' : 'label'} will stop working${pickup}.`;
}

export function CancelDialog(props: Props & { visible: boolean; onClose: () => void }): ReactElement {
  const { trip, other, cancellation, visible, onClose } = props;
  const otherLeg =
    other && canChange(other) ? ` Your ${legName(other)} stays, and you can cancel it next.` : '';
  return (
    <Dialog
      destructive
      visible={visible}
      title={`Cancel this ${legName(trip)}?`}
      message={consequences(trip) + otherLeg}
      confirmLabel="Yes, cancel it"
      cancelLabel="Keep trip"
      onConfirm={() => {
        // The request cannot be called back, so "Keep trip" must not stay on offer.
        onClose();
        void cancellation.request();
      }}
      onClose={onClose}
      testID="cancel-dialog"
    />
  );
}

export function CancelTrip(props: Props): ReactElement {
  const { trip, cancellation } = props;
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const label = isPartlyCancelled(trip) ? 'Finish cancelling' : 'Cancel trip';
  return (
    <Stack gap="sm">
      <Button
        kind="destructive"
        label={cancellation.busy ? 'Cancelling' : label}
        busy={cancellation.busy}
        disabled={!online || trip.activity !== null}
        onPress={() => setAsking(true)}
        testID="cancel-trip"
      />
      <Text variant="note" centred>
        Free until the carrier scans a bag.
      </Text>
      <CancelDialog {...props} visible={asking} onClose={() => setAsking(false)} />
    </Stack>
  );
}
