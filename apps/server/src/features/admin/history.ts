import type { Page, StaffAction, StaffActivity } from '@luggage/core';
import { and, desc, eq, inArray, lt, sql, type SQL } from 'drizzle-orm';
import { idsBelow, PAGE_PROBE, toPage } from '../../db/paging';
import { newId } from '../../ids';
import type { Services } from '../../services';
import { staffTasks } from '../../staff-queue/tables';
import { peopleOf, referencesOf } from './names';
import { closures, staffActions, type StaffActionRow } from './tables';

/** Call inside the transaction of the action itself. */
export async function recordAction(
  { db, clock }: Services,
  action: Omit<typeof staffActions.$inferInsert, 'id' | 'at'>,
): Promise<void> {
  await db.orm.insert(staffActions).values({ ...action, id: newId(), at: clock.now() });
}

async function newestActions(
  services: Services,
  where: SQL,
  limit?: number,
): Promise<{ row: StaffActionRow; shown: StaffAction }[]> {
  const query = services.db.orm
    .select({
      row: staffActions,
      reason: sql<string | null>`coalesce(${staffTasks.reason}, ${closures.reason})`,
    })
    .from(staffActions)
    .leftJoin(staffTasks, eq(staffTasks.id, staffActions.taskId))
    .leftJoin(closures, and(eq(closures.tripId, staffActions.subjectId), eq(staffActions.action, 'close')))
    .where(where)
    .orderBy(desc(staffActions.id));
  const found = await (limit ? query.limit(limit) : query);
  const person = await peopleOf(
    services,
    found.map(({ row }) => row.staffId),
  );
  return found.map(({ row, reason }) => ({
    row,
    shown: { id: row.id, action: row.action, by: person(row.staffId), at: row.at.toISOString(), reason },
  }));
}

/** Returns a look-up of what was done about one of these subjects, or about one of their tasks. */
export async function historiesOf(
  services: Services,
  subjectIds: string[],
): Promise<(id: string) => StaffAction[]> {
  const actions = (await newestActions(services, inArray(staffActions.subjectId, subjectIds))).reverse();
  return (id) =>
    actions.filter(({ row }) => row.subjectId === id || row.taskId === id).map(({ shown }) => shown);
}

export async function listStaffActivity(services: Services, cursor?: string): Promise<Page<StaffActivity>> {
  const actions = await newestActions(services, lt(staffActions.id, idsBelow(cursor)), PAGE_PROBE);
  const reference = await referencesOf(
    services,
    actions.map(({ row }) => row.subjectId),
  );
  return toPage(
    actions.map(({ row, shown }) => ({
      ...shown,
      subjectKind: row.subjectKind,
      reference: reference(row.subjectId),
    })),
  );
}
