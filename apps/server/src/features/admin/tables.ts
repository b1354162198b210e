import type { StaffAction } from '@luggage/core';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../../db/columns';
import type { SubjectKind } from '../../staff-queue/tables';
import { trips } from '../trips/tables';

/** Who did what. Ids only, so that deleting an account leaves nothing to erase here. */
export const staffActions = pgTable(
  'staff_actions',
  {
    id: uuid().primaryKey(),
    staffId: uuid().notNull(),
    action: text().$type<StaffAction['action']>().notNull(),
    subjectKind: text().$type<SubjectKind>().notNull(),
    subjectId: uuid().notNull(),
    taskId: uuid('flag_id'),
    at: moment().notNull(),
  },
  (table) => [index('staff_actions_subject').on(table.subjectId), index('staff_actions_age').on(table.at)],
);
export type StaffActionRow = typeof staffActions.$inferSelect;

/** Why staff closed a trip. Their words may name someone, so they are erased with the trip. */
export const closures = pgTable('closures', {
  tripId: uuid()
    .primaryKey()
    .references(() => trips.id, { onDelete: 'cascade' }),
  reason: text().notNull(),
});
