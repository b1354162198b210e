import { entriesOf, refundOf } from '../../checkout/ledger';
import type { ReversalListener } from '../../services';
import { lockOrder, moveOrder } from './moves';

/** A deposit and a balance come back separately, and the order is refunded with the last. */
export const orderRefunded: ReversalListener = {
  subjectKind: 'order',
  kind: 'refund',
  async done(services, subjectId) {
    const order = await lockOrder(services, subjectId);
    if (
      order.status === 'cancelled' &&
      refundOf(await entriesOf(services, [subjectId]))?.state === 'refunded'
    )
      await moveOrder(services, order, 'confirm_refund');
  },
};
