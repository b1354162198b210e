import { formatCents, type Order } from '@luggage/core';
import type { ReactElement } from 'react';
import { useCancelOrder } from '../../data/orders';
import { ActionDialog } from '../../components/ActionDialog';

export function CancelOrderDialog({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const cancel = useCancelOrder();
  const refund =
    order.paidCents > 0
      ? `We’ll refund the ${formatCents(order.paidCents)} that you have paid for it.`
      : 'Nothing was charged for it, so there is nothing to refund.';
  return (
    <ActionDialog
      destructive
      title={`Cancel order ${order.reference}?`}
      message={`${refund} This can’t be undone.`}
      confirmLabel="Cancel order"
      cancelLabel="Keep order"
      action={() => cancel.run({ params: { id: order.id }, body: {} })}
      done="Order cancelled"
      onClose={onClose}
      testID="cancel-order-dialog"
    />
  );
}
