import { netPaidCents, type Order, type Page } from '@luggage/core';
import { and, desc, eq, lt } from 'drizzle-orm';
import { entriesOf, refundOf, toLedgerEntry } from '../../checkout/ledger';
import type { LedgerRow } from '../../checkout/tables';
import { idsBelow, PAGE_PROBE, toPage } from '../../db/paging';
import { notFound } from '../../errors';
import type { Services } from '../../services';
import { currentShipDates } from './ship-dates';
import { isPlaced, orders, type OrderRow } from './tables';

const isForCancelling = ({ reason }: LedgerRow): boolean => reason === 'cancellation';

function toOrder({ payments }: Services, order: OrderRow, entries: LedgerRow[]): Order {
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
    paidCents: netPaidCents(entries.filter((entry) => !isForCancelling(entry))),
    payments: entries.map(toLedgerEntry),
    paymentNotice: payments.identity.notice,
    refund: refundOf(entries.filter(isForCancelling)),
    createdAt: order.createdAt.toISOString(),
    shippedAt: order.shippedAt?.toISOString() ?? null,
    trackingNumber: order.trackingNumber,
  };
}

export async function toOrders(services: Services, rows: OrderRow[]): Promise<Order[]> {
  const entries = await entriesOf(
    services,
    rows.map(({ id }) => id),
  );
  const dated = await currentShipDates(services, rows);
  return rows.map((row) =>
    toOrder(
      services,
      dated(row),
      entries.filter(({ subjectId }) => subjectId === row.id),
    ),
  );
}

export async function showOrder(services: Services, row: OrderRow): Promise<Order> {
  const dated = await currentShipDates(services, [row]);
  return toOrder(services, dated(row), await entriesOf(services, [row.id]));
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
  return showOrder(services, await ownedOrder(services, userId, id));
}

export async function listOrders(services: Services, userId: string, cursor?: string): Promise<Page<Order>> {
  const rows = await services.db.orm
    .select()
    .from(orders)
    .where(and(eq(orders.userId, userId), isPlaced, lt(orders.id, idsBelow(cursor))))
    .orderBy(desc(orders.id))
    .limit(PAGE_PROBE);
  return toPage(await toOrders(services, rows));
}

/** Goods in stock, then pre-orders. */
export async function ordersOfCheckout(services: Services, checkoutId: string): Promise<Order[]> {
  const rows = await services.db.orm
    .select()
    .from(orders)
    .where(eq(orders.checkoutId, checkoutId))
    .orderBy(orders.preorder);
  return toOrders(services, rows);
}
