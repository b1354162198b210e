import { addMinutes, LIMITS } from '@luggage/core';
import { and, count, eq, inArray, isNull, lt } from 'drizzle-orm';
import { statement, type Given } from '../../db/statement';
import { Refusal } from '../../errors';
import type { Services } from '../../services';
import { isUnpaid, trips } from '../trips/tables';

const countDrafts = statement((orm, given: Given<Record<string, unknown>>) =>
  orm
    .select({ drafts: count() })
    .from(trips)
    .where(and(eq(trips.userId, given('userId')), isUnpaid)),
);

export async function checkDraftLimit({ db, settings }: Services, userId: string): Promise<void> {
  if (!settings.rateLimits) return;
  const [{ drafts } = { drafts: 0 }] = await countDrafts(db, { userId });
  if (drafts < LIMITS.draftsPerUser) return;
  const message = `You can start at most ${LIMITS.draftsPerUser} unpaid trips in ${LIMITS.draftDays} days. Carry on with one of those`;
  throw new Refusal(429, 'too_many_drafts', message);
}

const PURGE_BATCH = 5_000;

export async function purgeOldDrafts({ db, clock }: Services): Promise<void> {
  const stale = and(
    isUnpaid,
    isNull(trips.activity),
    lt(trips.quotedAt, addMinutes(clock.now(), -LIMITS.draftDays * 24 * 60)),
  );
  const batch = db.orm
    .select({ id: trips.id })
    .from(trips)
    .where(stale)
    .limit(PURGE_BATCH)
    .for('update', { skipLocked: true });
  while (
    (await db.orm.delete(trips).where(inArray(trips.id, batch)).returning({ id: trips.id })).length ===
    PURGE_BATCH
  );
}
