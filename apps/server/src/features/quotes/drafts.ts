import { addMinutes, LIMITS } from '@luggage/core';
import { and, count, eq, inArray, isNull, lt } from 'drizzle-orm';
import { statement, type Given } from '../../db/statement';
import { Refusal } from '../../errors';
import type { Services } from '../../services';
import { drafts } from '../trips/tables';

const countDrafts = statement((orm, given: Given<{ userId: string }>) =>
  orm
    .select({ stored: count() })
    .from(drafts)
    .where(eq(drafts.userId, given('userId'))),
);

export async function checkDraftLimit({ db, settings }: Services, userId: string): Promise<void> {
  if (!settings.rateLimits) return;
  const [{ stored } = { stored: 0 }] = await countDrafts(db, { userId });
  if (stored < LIMITS.draftsPerUser) return;
  const message = `You can start at most ${LIMITS.draftsPerUser} unpaid trips in ${LIMITS.draftDays} days. Carry on with one of those`;
  throw new Refusal(429, 'too_many_drafts', message);
}

const PURGE_BATCH = 5_000;

export async function purgeOldDrafts({ db, clock }: Services): Promise<void> {
  const stale = and(
    isNull(drafts.activity),
    lt(drafts.quotedAt, addMinutes(clock.now(), -LIMITS.draftDays * 24 * 60)),
  );
  const batch = db.orm
    .select({ id: drafts.id })
    .from(drafts)
    .where(stale)
    .limit(PURGE_BATCH)
    .for('update', { skipLocked: true });
  while (
    (await db.orm.delete(drafts).where(inArray(drafts.id, batch)).returning({ id: drafts.id })).length ===
    PURGE_BATCH
  );
}
