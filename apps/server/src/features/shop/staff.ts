import type { Order } from '@luggage/core';
import { queueMail } from '../../mail/outbox';
import type { Services } from '../../services';
import { balanceNoticeMail, orderShippedMail } from './mails';
import { lockIdleOrder, moveOrder } from './moves';
import { showOrder } from './view';

// Both join the caller's transaction. Doing either twice is refused, so that two people don't pack one order.

export function markShipped(
  services: Services,
  orderId: string,
  trackingNumber: string | null = null,
): Promise<Order> {
  return services.db.transaction(async () => {
    const order = await lockIdleOrder(services, orderId);
    const shipped = await moveOrder(services, order, 'ship', {
      shippedAt: services.clock.now(),
      trackingNumber,
    });
    await queueMail(services, orderShippedMail, { userId: order.userId, subjectId: orderId, data: null });
    return showOrder(services, shipped);
  });
}

/** Nobody is asked to pay $0: such a balance counts as paid at once. */
export function requestBalance(services: Services, orderId: string): Promise<Order> {
  return services.db.transaction(async () => {
    const due = await moveOrder(services, await lockIdleOrder(services, orderId), 'request_balance');
    await queueMail(services, balanceNoticeMail, { userId: due.userId, subjectId: orderId, data: null });
    return showOrder(services, due.balanceCents === 0 ? await moveOrder(services, due, 'pay_balance') : due);
  });
}
