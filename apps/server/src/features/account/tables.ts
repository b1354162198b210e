import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../../db/columns';

/** Mails that may have been on their way when their account was erased, and so may yet leave a copy. */
export const strayMails = pgTable(
  'stray_mails',
  { id: uuid().primaryKey(), forgetAt: moment().notNull() },
  (table) => [index('stray_mails_due').on(table.forgetAt)],
);
