import { formatCents, type Trip } from '@luggage/core';
import type { ReactElement } from 'react';
import { ActionDialog } from '../../components/ActionDialog';
import { useCancelAsStaff, useResendAsStaff } from '../../data/admin';
import { CloseTripSheet } from './CloseTripSheet';

export type TripAction = 'resend' | 'cancel' | 'close';

interface Props {
  trip: Trip;
  action: TripAction;
  onClose: () => void;
}

function cancelMessage({ status, refundableCents, returnOf, returnTripId }: Trip): string {
  return [
    status === 'scheduled'
      ? 'Nothing was charged, and it will not be booked.'
      : `Its labels are voided and ${formatCents(refundableCents)} is refunded.`,
    (returnOf ?? returnTripId) && 'The other leg of the round trip is not cancelled with it.',
    'The traveller is told by e-mail. This can’t be undone.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function TripActionDialog({ trip, action, onClose }: Props): ReactElement {
  const resend = useResendAsStaff();
  const cancel = useCancelAsStaff();
  const request = { params: { id: trip.id }, body: {} };
  if (action === 'close') return <CloseTripSheet trip={trip} onClose={onClose} />;
  return action === 'resend' ? (
    <ActionDialog
      title={`Resend the labels of ${trip.reference}?`}
      message="They go to the e-mail address of the traveller’s account."
      confirmLabel="Resend labels"
      action={() => resend.run(request)}
      done="Sending the labels"
      onClose={onClose}
      testID="admin-dialog"
    />
  ) : (
    <ActionDialog
      destructive
      title={`Cancel trip ${trip.reference}?`}
      message={cancelMessage(trip)}
      confirmLabel="Cancel trip"
      cancelLabel="Keep trip"
      action={() => cancel.run(request)}
      done="Cancellation sent"
      onClose={onClose}
      testID="admin-dialog"
    />
  );
}
