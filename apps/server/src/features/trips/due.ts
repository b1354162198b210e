import { addMinutes } from '@luggage/core';
import { inArray, lte } from 'drizzle-orm';
import type { Services } from '../../services';
import { trips } from './tables';

/** The columns that say when a sweep is next due. */
type Alarm = 'nextPollAt' | 'remindAt' | 'handoverCheckAt' | 'scheduleDueAt' | 'cancelAt' | 'purgeAt';

const BATCH = 25;
/** A claimed trip falls due again after this, should the carrier not answer or the process die. */
const RETRY_MINUTES = 10;

/** Works through the trips whose time in this column has come, in batches that no other process takes too. */
export async function forEachDueBatch(
  { db, clock, background }: Services,
  column: Alarm,
  work: (tripIds: string[]) => Promise<unknown>,
): Promise<void> {
  while (!background.stopping) {
    const now = clock.now();
    const due = db.orm
      .select({ id: trips.id })
      .from(trips)
      .where(lte(trips[column], now))
      .orderBy(trips[column])
      .limit(BATCH)
      .for('no key update', { skipLocked: true });
    const claimed = await db.orm
      .update(trips)
      .set({ [column]: addMinutes(now, RETRY_MINUTES) })
      .where(inArray(trips.id, due))
      .returning({ id: trips.id });
    if (claimed.length === 0) return;
    await work(claimed.map(({ id }) => id));
  }
}
