import { formatCents, type Order, shipmentBody } from '@luggage/core';
import type { ReactElement } from 'react';
import { ActionDialog } from '../../components/ActionDialog';
import { FailureNotice } from '../../components/FailureNotice';
import { useZodForm } from '../../components/form';
import { FormField } from '../../components/FormField';
import { useMarkShipped, useRequestBalance } from '../../data/admin';
import { Dialog } from '../../kit/Dialog';
import { showToast } from '../../kit/toast';

interface Props {
  order: Order;
  onClose: () => void;
}

export function ShipDialog({ order, onClose }: Props): ReactElement {
  const markShipped = useMarkShipped();
  const form = useZodForm(shipmentBody, { trackingNumber: '' }, async (body) => {
    const outcome = await markShipped.run({ params: { id: order.id }, body });
    if (!outcome.ok) return outcome;
    showToast('Marked shipped');
    return onClose();
  });
  return (
    <Dialog
      visible
      title={`Mark ${order.reference} shipped?`}
      message="The buyer is told by e-mail, and can no longer cancel it or change its address."
      confirmLabel="Mark shipped"
      busy={form.busy}
      onConfirm={form.submit}
      onClose={onClose}
      testID="admin-dialog"
    >
      <FormField
        form={form}
        name="trackingNumber"
        label="Tracking number (optional)"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        testID="admin-tracking-number"
      />
      <FailureNotice failure={form.failure} />
    </Dialog>
  );
}

export function BalanceDialog({ order, onClose }: Props): ReactElement {
  const requestBalance = useRequestBalance();
  return (
    <ActionDialog
      title={`Request the balance of ${order.reference}?`}
      message={
        order.balanceCents > 0
          ? `The buyer is asked by e-mail to pay ${formatCents(order.balanceCents)}.`
          : 'Nothing is left to pay, so the order is ready to ship at once.'
      }
      confirmLabel="Request balance"
      action={() => requestBalance.run({ params: { id: order.id }, body: {} })}
      done="Balance requested"
      onClose={onClose}
      testID="admin-dialog"
    />
  );
}
