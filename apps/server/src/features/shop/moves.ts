import { isDeepStrictEqual } from 'node:util';
import { statusAfter, type OrderEvent, type OrderStatus } from '@luggage/core';
import { eq } from 'drizzle-orm';
import { Raced } from '../../checkout/attempts';
import { conflict, notFound } from '../../errors';
import type { Services } from '../../services';
import { orders, type OrderRow } from './tables';

/** Why an order in this state cannot make the move that was asked of it. */
const STANDING: Record<OrderStatus, string> = {
  pending_payment: 'This order hasn’t been paid for',
  paid: 'This order was paid in full at checkout, so it has no balance',
  deposit_paid: 'Only the deposit is paid, and the balance hasn’t been requested yet',
  balance_due: 'The balance has been requested, and hasn’t been paid yet',
  balance_paid: 'The balance has already been paid',
  shipped: 'This order has already shipped',
  cancelled: 'This order was cancelled',
  refunded: 'This order was cancelled and refunded',
};

/** The status that a move leads to. Throws the reason if the order cannot make it. */
export function checkMove({ status }: OrderRow, event: OrderEvent): OrderStatus {
  const next = statusAfter(status, event);
  if (!next) throw conflict(`order_${status}`, STANDING[status]);
  return next;
}

export async function lockOrder({ db }: Services, id: string): Promise<OrderRow> {
  const [order] = await db.orm.select().from(orders).where(eq(orders.id, id)).for('update');
  if (!order) throw notFound('order');
  return order;
}

/** Refuses while a payment for it is running. */
export async function lockIdleOrder(services: Services, id: string): Promise<OrderRow> {
  const order = await lockOrder(services, id);
  if (!order.activity) return order;
  throw conflict('work_in_progress', 'The buyer is paying for or changing this order. Try again in a moment');
}

/** Takes an order for a payment, provided that it is still as it was when the payment was priced. */
export async function claimOrder(services: Services, priced: OrderRow): Promise<void> {
  if (priced.activity || !isDeepStrictEqual(await lockOrder(services, priced.id), priced)) throw new Raced();
  await updateOrder(services, priced.id, { activity: 'paying' });
}

export async function updateOrder(
  { db }: Services,
  id: string,
  changes: Partial<Omit<OrderRow, 'status'>>,
): Promise<void> {
  await db.orm.update(orders).set(changes).where(eq(orders.id, id));
}

/** A checkout's orders, always locked in the same sequence. */
export function lockCheckout({ db }: Services, checkoutId: string): Promise<OrderRow[]> {
  return db.orm
    .select()
    .from(orders)
    .where(eq(orders.checkoutId, checkoutId))
    .orderBy(orders.id)
    .for('update');
}

/** The only writer of an order's status. The caller holds the order's lock. */
export async function moveOrder(
  { db }: Services,
  order: OrderRow,
  event: OrderEvent,
  also: Partial<OrderRow> = {},
): Promise<OrderRow> {
  const changes = { ...also, status: checkMove(order, event) };
  await db.orm.update(orders).set(changes).where(eq(orders.id, order.id));
  return { ...order, ...changes };
}
