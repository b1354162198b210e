import { isCancelledOrder, netPaidCents, type Order } from '@luggage/core';
import { stillWorking } from '../../checkout/attempts';
import { entriesOf } from '../../checkout/ledger';
import { queueRefund, tryReversals } from '../../checkout/reversals';
import { queueMail } from '../../mail/outbox';
import type { Services } from '../../services';
import { returnPromoUse } from '../promos/promos';
import { orderCancelledMail } from './mails';
import { lockCheckout, moveOrder } from './moves';
import type { OrderRow } from './tables';
import { getOrder, ownedOrder } from './view';

async function recordCancellation(
  services: Services,
  { id, userId, checkoutId }: OrderRow,
): Promise<string[]> {
  // The other half of a mixed cart is locked too, so that exactly one cancellation is the last.
  const standing = (await lockCheckout(services, checkoutId)).filter(
    ({ status }) => !isCancelledOrder(status),
  );
  const order = standing.find((candidate) => candidate.id === id);
  if (!order) return [];
  if (order.activity) throw stillWorking();
  await moveOrder(services, order, 'cancel');
  if (standing.length === 1) await returnPromoUse(services, userId, order.promoCode);
  await queueMail(services, orderCancelledMail, { userId, subjectId: id, data: null });
  const amountCents = netPaidCents(await entriesOf(services, [id]));
  return queueRefund(
    services,
    { userId, subjectKind: 'order', subjectId: id },
    { amountCents, reason: 'cancellation', note: null },
  );
}

/** One transaction decides it, so it needs no attempt. A second call finds the order cancelled. */
export async function cancelOrder(services: Services, userId: string, orderId: string): Promise<Order> {
  const order = await ownedOrder(services, userId, orderId);
  const refunds = await services.db.transaction(() => recordCancellation(services, order));
  await tryReversals(services, refunds);
  return getOrder(services, userId, orderId);
}
