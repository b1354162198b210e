import { and, inArray, isNull } from 'drizzle-orm';
import { newId } from '../ids';
import type { Services } from '../services';
import { staffTasks, type StaffTaskRow } from './tables';

export type NewStaffTask = Pick<
  StaffTaskRow,
  'kind' | 'sourceId' | 'userId' | 'subjectKind' | 'subjectId' | 'reason'
>;

/** A source has one open task, which carries its latest kind and reason. */
export async function addStaffTask({ db, clock }: Services, task: NewStaffTask): Promise<void> {
  await db.orm
    .insert(staffTasks)
    .values({ ...task, id: newId(), createdAt: clock.now() })
    .onConflictDoUpdate({
      target: staffTasks.sourceId,
      targetWhere: isNull(staffTasks.resolvedAt),
      set: { kind: task.kind, reason: task.reason },
    });
}

export async function closeStaffTask(
  { db, clock }: Services,
  sourceIds: string | string[],
  staffId: string | null = null,
): Promise<void> {
  await db.orm
    .update(staffTasks)
    .set({ resolvedAt: clock.now(), resolvedBy: staffId })
    .where(and(inArray(staffTasks.sourceId, [sourceIds].flat()), isNull(staffTasks.resolvedAt)));
}
