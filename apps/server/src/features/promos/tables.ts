import type { PromoTerms } from '@luggage/core';
import { date, integer, pgTable, text } from 'drizzle-orm/pg-core';

export const promoCodes = pgTable('promo_codes', {
  /** In upper case. */
  code: text().primaryKey(),
  percentOff: integer(),
  amountOffCents: integer(),
  appliesTo: text().$type<PromoTerms['appliesTo']>().notNull(),
  validUntil: date().notNull(),
  maxUses: integer().notNull(),
  usedCount: integer().notNull().default(0),
});
export type PromoRow = typeof promoCodes.$inferSelect;
