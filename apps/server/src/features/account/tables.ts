import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../../db/columns';
import { users } from '../../users/tables';

/** The code itself is stored nowhere: it is a keyed hash of the row's id. */
export const mailedCodes = pgTable(
  'mailed_codes',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    purpose: text().$type<'reset_password' | 'change_email'>().notNull(),
    sentTo: text().notNull(),
    tries: integer().notNull().default(0),
    expiresAt: moment().notNull(),
  },
  (table) => [
    uniqueIndex('mailed_codes_user').on(table.userId, table.purpose),
    index('mailed_codes_expiry').on(table.expiresAt),
  ],
);
export type MailedCodeRow = typeof mailedCodes.$inferSelect;

/** Mails that may have been on their way when their account was erased, and so may yet leave a copy. */
export const strayMails = pgTable(
  'stray_mails',
  { id: uuid().primaryKey(), forgetAt: moment().notNull() },
  (table) => [index('stray_mails_due').on(table.forgetAt)],
);
