import { isNotNull, isNull } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../db/columns';

export type SubjectKind = 'trip' | 'order' | 'account';

/** Ways in which a trip is stuck. Their task has the trip as its source, and is open for as long as one holds. */
export const TROUBLE_KINDS = ['exception', 'late', 'left_behind', 'never_scanned', 'no_tracking'] as const;
export type TroubleKind = (typeof TROUBLE_KINDS)[number];

/** What could not be put right automatically. Staff see the open ones under "Needs attention". */
export const staffTasks = pgTable(
  'staff_flags',
  {
    id: uuid().primaryKey(),
    kind: text()
      .$type<'reversal' | 'mail' | 'support' | 'attempt' | 'partial_cancel' | 'old_label' | TroubleKind>()
      .notNull(),
    /** The reversal, mail or attempt that is stuck. */
    sourceId: uuid().notNull(),
    userId: uuid().notNull(),
    subjectKind: text().$type<SubjectKind>().notNull(),
    subjectId: uuid().notNull(),
    /** Holds no personal data. */
    reason: text().notNull(),
    createdAt: moment().notNull(),
    resolvedAt: moment(),
    /** `null` when it came right by itself. */
    resolvedBy: uuid(),
  },
  (table) => [
    uniqueIndex('staff_flags_open_source').on(table.sourceId).where(isNull(table.resolvedAt)),
    index('staff_flags_resolved').on(table.resolvedAt).where(isNotNull(table.resolvedAt)),
    index('staff_flags_user').on(table.userId),
    index('staff_flags_open').on(table.id).where(isNull(table.resolvedAt)),
  ],
);
export type StaffTaskRow = typeof staffTasks.$inferSelect;
