import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { document, moment } from '../db/columns';
import type { SubjectKind } from '../staff-queue/tables';

/** Every e-mail, from when it is queued. Its content is composed when it is sent. */
export const mails = pgTable(
  'mails',
  {
    id: uuid().primaryKey(),
    userId: uuid().notNull(),
    kind: text().notNull(),
    recipient: text().notNull(),
    subjectKind: text().$type<SubjectKind>().notNull(),
    subjectId: uuid().notNull(),
    data: document<unknown>(),
    status: text().$type<'sending' | 'sent' | 'failed'>().notNull().default('sending'),
    createdAt: moment().notNull(),
    sentAt: moment(),
  },
  (table) => [index('mails_user').on(table.userId), index('mails_age').on(table.createdAt)],
);
export type MailRow = typeof mails.$inferSelect;
