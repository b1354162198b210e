import { and, eq, isNull } from 'drizzle-orm';
import { newId } from '../../ids';
import type { Services } from '../../services';
import { staffFlags, type FlagRow } from './tables';

export type NewFlag = Pick<FlagRow, 'kind' | 'sourceId' | 'userId' | 'subjectKind' | 'subjectId' | 'reason'>;

/** A source has one open flag, which carries its latest reason. */
export async function flagForStaff({ db, clock }: Services, flag: NewFlag): Promise<void> {
  await db.orm
    .insert(staffFlags)
    .values({ ...flag, id: newId(), createdAt: clock.now() })
    .onConflictDoUpdate({
      target: staffFlags.sourceId,
      targetWhere: isNull(staffFlags.resolvedAt),
      set: { reason: flag.reason },
    });
}

export async function clearFlag(
  { db, clock }: Services,
  sourceId: string,
  staffId: string | null = null,
): Promise<void> {
  await db.orm
    .update(staffFlags)
    .set({ resolvedAt: clock.now(), resolvedBy: staffId })
    .where(and(eq(staffFlags.sourceId, sourceId), isNull(staffFlags.resolvedAt)));
}
