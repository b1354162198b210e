import { eq } from 'drizzle-orm';
import type { Services } from '../../services';
import { lockOrder, moveOrder } from './moves';
import { orders } from './tables';
import { paidCentsOf } from './view';

/** Called in the transaction that records a refund as confirmed. A deposit and a balance come back separately. */
export async function recordOrderRefund(
  services: Services,
  orderId: string,
  amountCents: number,
): Promise<void> {
  const order = await lockOrder(services, orderId);
  const refundedCents = order.refundedCents + amountCents;
  if (refundedCents >= paidCentsOf(order))
    await moveOrder(services, order, 'confirm_refund', { refundedCents });
  else await services.db.orm.update(orders).set({ refundedCents }).where(eq(orders.id, orderId));
}
