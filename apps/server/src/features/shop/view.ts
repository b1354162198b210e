import { dueAtCheckout, isCancelledOrder, sum, type Order, type Page } from '@luggage/core';
import { and, desc, eq, lt } from 'drizzle-orm';
import { idsBelow, PAGE_PROBE, toPage } from '../../db/paging';
import { notFound } from '../../errors';
import type { Services } from '../../services';
import { isPlaced, orders, type OrderRow } from './tables';

/** This order's part of each payment that was taken for it. */
export function chargesOf(order: OrderRow): { paymentId: string; amountCents: number }[] {
  return [
    { paymentId: order.paymentId, amountCents: dueAtCheckout(order) },
    { paymentId: order.balancePaymentId, amountCents: order.balanceCents },
  ].flatMap(({ paymentId, amountCents }) => (paymentId && amountCents > 0 ? { paymentId, amountCents } : []));
}

export function paidCentsOf(order: OrderRow): number {
  return sum(chargesOf(order).map((charge) => charge.amountCents));
}

export function toOrder(order: OrderRow): Order {
  const paidCents = paidCentsOf(order);
  return {
    id: order.id,
    userId: order.userId,
    reference: order.reference,
    status: order.status,
    activity: order.activity,
    shipToAddressId: order.shipToAddressId,
    shipTo: order.shipTo,
    preorder: order.preorder,
    lines: order.lines.map((line, at) => ({ ...line, id: `${order.id}.${at + 1}`, orderId: order.id })),
    estShipDate: order.estShipDate,
    subtotalCents: order.subtotalCents,
    discountCents: order.discountCents,
    taxCents: order.taxCents,
    totalCents: order.totalCents,
    depositCents: order.depositCents,
    balanceCents: order.balanceCents,
    promoCode: order.promoCode,
    paidCents,
    refund:
      isCancelledOrder(order.status) && paidCents > 0
        ? { amountCents: paidCents, state: order.status === 'refunded' ? 'refunded' : 'pending' }
        : null,
    createdAt: order.createdAt.toISOString(),
    shippedAt: order.shippedAt?.toISOString() ?? null,
  };
}

export async function ownedOrder({ db }: Services, userId: string, id: string): Promise<OrderRow> {
  const [order] = await db.orm
    .select()
    .from(orders)
    .where(and(eq(orders.id, id), eq(orders.userId, userId), isPlaced));
  if (!order) throw notFound('order');
  return order;
}

export async function getOrder(services: Services, userId: string, id: string): Promise<Order> {
  return toOrder(await ownedOrder(services, userId, id));
}

export async function listOrders({ db }: Services, userId: string, cursor?: string): Promise<Page<Order>> {
  const rows = await db.orm
    .select()
    .from(orders)
    .where(and(eq(orders.userId, userId), isPlaced, lt(orders.id, idsBelow(cursor))))
    .orderBy(desc(orders.id))
    .limit(PAGE_PROBE);
  return toPage(rows.map(toOrder));
}

/** Goods in stock, then pre-orders. */
export async function ordersOfCheckout({ db }: Services, checkoutId: string): Promise<Order[]> {
  const rows = await db.orm
    .select()
    .from(orders)
    .where(eq(orders.checkoutId, checkoutId))
    .orderBy(orders.preorder);
  return rows.map(toOrder);
}
