import type { LedgerEntry, PaymentStep, Problem } from '@luggage/core';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { document, moment } from '../db/columns';
import type { LabelRequest, PickupContents, PickupRequest, PickupUpdate } from '../ports/carrier';
import type { AuthorizeRequest } from '../ports/payments';
import type { SubjectKind } from '../staff-queue/tables';
import { users } from '../users/tables';

/** One run of a payment, a change or a cancellation; or a refusal of one, which keeps its key. */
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
    index('attempts_age').on(table.openedAt),
    uniqueIndex('attempts_one_live')
      .on(table.subjectId)
      .where(sql`status = 'running'`),
  ],
);
export type AttemptRow = typeof attempts.$inferSelect;

/** What stays of a purged attempt, so that its key can never be used again. It goes with the account. */
export const spentKeys = pgTable(
  'spent_keys',
  { userId: uuid().notNull(), key: text().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);

/** Whose trip or order a row is about. */
export type Subject = Pick<ReversalRow, 'userId' | 'subjectKind' | 'subjectId'>;

/**
 * One charge, or one refund of a charge. Entries are only added, and only a refund's state ever changes. They hold
 * no personal data, and outlive the account.
 */
export const ledger = pgTable(
  'ledger',
  {
    id: uuid().primaryKey(),
    userId: uuid().notNull(),
    subjectKind: text().$type<SubjectKind>().notNull(),
    subjectId: uuid().notNull(),
    kind: text().$type<LedgerEntry['kind']>().notNull(),
    /** A charge is `done` or `failed`. A refund is `pending` until the processor confirms it. */
    state: text().$type<'pending' | 'done' | 'failed'>().notNull(),
    amountCents: integer().notNull(),
    reason: text().$type<LedgerEntry['reason']>().notNull(),
    note: text(),
    /** The id of the attempt that charged. A refund has its charge's, as it has the next two. */
    paymentId: uuid().notNull(),
    processorId: text(),
    paymentMethodRef: text(),
    createdAt: moment().notNull(),
  },
  (table) => [index('ledger_subject').on(table.subjectId)],
);
export type LedgerRow = typeof ledger.$inferSelect;

/** The first four hold a call that may have been sent. The rest reverse what is known to stand. */
export type Undo =
  | { kind: 'hold'; request: AuthorizeRequest }
  | { kind: 'label'; request: LabelRequest }
  | { kind: 'pickup'; request: PickupRequest }
  | { kind: 'pickup_update'; request: PickupUpdate; before: PickupContents }
  | { kind: 'booked_label'; handle: string; position: number }
  | { kind: 'booked_pickup'; handle: string; dropoffDate: string | null }
  | { kind: 'pickup_bags'; handle: string; contents: PickupContents }
  | { kind: 'refund'; paymentId: string; handle: string; amountCents: number };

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
