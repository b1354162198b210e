import type { PromoTerms } from '@luggage/core';
import { date, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

export const promoCodes = pgTable('promo_codes', {
  /** In upper case. */
  code: text().primaryKey(),
  percentOff: integer(),
  amountOffCents: integer(),
  appliesTo: text().$type<PromoTerms['appliesTo']>().notNull(),
  validUntil: date().notNull(),
  maxUses: integer().notNull(),
  usedCount: integer().notNull().default(0),
  usesPerUser: integer(),
});
export type PromoRow = typeof promoCodes.$inferSelect;

/** How many of a code's uses each account holds. */
export const promoUses = pgTable(
  'promo_uses',
  { code: text().notNull(), userId: uuid().notNull(), count: integer().notNull() },
  (table) => [primaryKey({ columns: [table.code, table.userId] })],
);
