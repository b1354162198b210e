import { integer, pgTable, text } from 'drizzle-orm/pg-core';

/** The operator's data, in parts per million. Shipping is taxed by its From state, goods by where they go. */
export const taxRates = pgTable('tax_rates', {
  state: text().primaryKey(),
  shippingPpm: integer().notNull().default(0),
  goodsPpm: integer().notNull().default(0),
});
