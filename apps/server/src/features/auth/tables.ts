import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { moment } from '../../db/columns';

export const rateCounts = pgTable(
  'rate_counts',
  { key: text().primaryKey(), count: integer().notNull(), resetsAt: moment().notNull() },
  (table) => [index('rate_counts_expiry').on(table.resetsAt)],
);
