import type { OrderLine, OrderStatus, PostalAddress } from '@luggage/core';
import { isNotNull, sql } from 'drizzle-orm';
import { boolean, date, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { document, moment } from '../../db/columns';
import { ORDER_WORDS, searchIndex } from '../../db/search-terms';
import { users } from '../../users/tables';

/** Leaves out checkouts that are still running or have failed. Written out so that it matches its index. */
export const isPlaced = sql.raw(`orders.status <> 'pending_payment'`);

/** A failed checkout's rows stay unlisted in `pending_payment`, since its payment and any stuck hold point at them. */
export const orders = pgTable(
  'orders',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** The id of the checkout's first order. A mixed cart's two orders share it, a payment and a promo use. */
    checkoutId: uuid().notNull(),
    reference: text().notNull(),
    status: text().$type<OrderStatus>().notNull().default('pending_payment'),
    /** Set while an attempt runs. Whatever else would change the order is refused meanwhile. */
    activity: text().$type<'paying'>(),
    shipToAddressId: uuid().notNull(),
    shipTo: document<PostalAddress>(),
    preorder: boolean().notNull(),
    lines: document<OrderLine[]>().notNull(),
    estShipDate: date(),

    subtotalCents: integer().notNull(),
    discountCents: integer().notNull(),
    taxCents: integer().notNull(),
    totalCents: integer().notNull(),
    depositCents: integer().notNull(),
    balanceCents: integer().notNull(),
    promoCode: text(),
    createdAt: moment().notNull(),
    shippedAt: moment(),
    trackingNumber: text(),
  },
  (table) => [
    index('orders_user').on(table.userId, table.id),
    index('orders_checkout').on(table.checkoutId),
    index('orders_all_placed').on(table.id).where(isPlaced),
    uniqueIndex('orders_reference').on(table.reference),
    index('orders_status').on(table.status, table.id),
    index('orders_tracking').on(table.trackingNumber).where(isNotNull(table.trackingNumber)),
    searchIndex('orders_search', ORDER_WORDS),
  ],
);
export type OrderRow = typeof orders.$inferSelect;
