import type { PaymentStep, Problem } from '@luggage/core';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { document, moment } from '../db/columns';
import { users } from '../users/tables';
import type { SubjectKind } from '../staff-queue/tables';
import type { Undo } from './undo';

/** One run of a payment, a change of pickup or a cancellation; or a refusal of one, which keeps its key. */
export const attempts = pgTable(
  'attempts',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    key: text().notNull(),
    /** A hash of the request, to tell a repeat from a different request under the same key. */
    fingerprint: text().notNull(),
    procedure: text().notNull(),
    subjectId: uuid().notNull(),
    status: text().$type<'running' | 'succeeded' | 'failed'>().notNull().default('running'),
    /** The furthest step whose calls may have been sent. */
    step: text().$type<PaymentStep>().notNull().default('authorize'),
    /** Cleared at the end, since it holds addresses. */
    plan: document<unknown>(),
    failure: document<Problem & { status: number }>(),
    /** In the database's own time. Once it has passed, another process may take over. */
    leaseUntil: moment().notNull(),
    openedAt: moment().notNull(),
  },
  (table) => [
    uniqueIndex('attempts_key').on(table.userId, table.key),
    uniqueIndex('attempts_one_live')
      .on(table.subjectId)
      .where(sql`status = 'running'`),
  ],
);
export type AttemptRow = typeof attempts.$inferSelect;

/** Written when its attempt ends, under that attempt's id. It holds no personal data and outlives the account. */
export const payments = pgTable(
  'payments',
  {
    id: uuid().primaryKey(),
    userId: uuid().notNull(),
    purpose: text().$type<'trip' | 'shop' | 'deposit' | 'balance'>().notNull(),
    refId: uuid().notNull(),
    processorId: text(),
    amountCents: integer().notNull(),
    refundedCents: integer().notNull().default(0),
    status: text().$type<'succeeded' | 'failed' | 'refunded'>().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [index('payments_ref').on(table.refId)],
);
export type PaymentRow = typeof payments.$inferSelect;

/** Something to take back at a provider. The row goes once it is done. */
export const reversals = pgTable(
  'reversals',
  {
    id: uuid().primaryKey(),
    userId: uuid().notNull(),
    subjectKind: text().$type<SubjectKind>().notNull(),
    subjectId: uuid().notNull(),
    undo: document<Undo>().notNull(),
    /** Part of its reference. It rises only after a refusal, so an unanswered call is always repeated as it was. */
    refusals: integer().notNull().default(0),
  },
  (table) => [index('reversals_user').on(table.userId)],
);
export type ReversalRow = typeof reversals.$inferSelect;
