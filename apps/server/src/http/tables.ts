import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { document, moment } from '../db/columns';

/** What a `repeatable` route answered to an Idempotency-Key. Kept for a day, and erased with the account. */
export const keptAnswers = pgTable(
  'kept_answers',
  {
    userId: uuid().notNull(),
    key: text().notNull(),
    /** A hash of the request, to tell a repeat from a different request under the same key. */
    fingerprint: text().notNull(),
    answer: document<unknown>(),
    keptAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] }), index('kept_answers_age').on(table.keptAt)],
);
