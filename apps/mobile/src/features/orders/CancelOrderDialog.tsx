import { formatCents, type Order } from '@luggage/core';
import type { ReactElement } from 'react';
import { useCancelOrder } from '../../data/orders';
import { Dialog } from '../../kit/Dialog';
import { showToast } from '../../kit/toast';
import { FailureNotice } from '../../parts/FailureNotice';

export function CancelOrderDialog({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const cancel = useCancelOrder();

  async function confirm(): Promise<void> {
    if (!(await cancel.run({ params: { id: order.id }, body: {} })).ok) return;
    showToast('Order cancelled');
    onClose();
  }

  return (
    <Dialog
      visible
      destructive
      title={`Cancel order ${order.reference}?`}
      message={
        order.paidCents > 0
          ? `We’ll refund the ${formatCents(order.paidCents)} that you have paid for it. This can’t be undone.`
          : 'Nothing was charged for it, so there is nothing to refund. This can’t be undone.'
      }
      confirmLabel="Cancel order"
      cancelLabel="Keep order"
      busy={cancel.busy}
      onConfirm={() => void confirm()}
      onClose={onClose}
      testID="cancel-order-dialog"
    >
      <FailureNotice failure={cancel.failure} />
    </Dialog>
  );
}
