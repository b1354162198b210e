import { hash } from 'node:crypto';
import { and, eq, lt } from 'drizzle-orm';
import { keyReused } from '../errors';
import type { Services } from '../services';
import { keptAnswers } from './tables';

const KEEP_FOR_MS = 24 * 60 * 60 * 1_000;

interface KeyedRequest {
  userId: string;
  key: string;
  /** The route and its input. */
  asked: unknown;
}

/**
 * Does the work once for a key, and gives each repeat the first answer. Key and work commit together, so a
 * refusal leaves the key unused, and a copy that arrives meanwhile waits for the first.
 */
export function answerOnce(
  { db, clock }: Services,
  { userId, key, asked }: KeyedRequest,
  work: () => Promise<unknown>,
): Promise<unknown> {
  const fingerprint = hash('sha256', JSON.stringify(asked), 'base64url');
  const thisKey = and(eq(keptAnswers.userId, userId), eq(keptAnswers.key, key));
  return db.transaction(async () => {
    const taken = await db.orm
      .insert(keptAnswers)
      .values({ userId, key, fingerprint, keptAt: clock.now() })
      .onConflictDoNothing()
      .returning({ key: keptAnswers.key });
    if (taken.length === 0) {
      const [first] = await db.orm.select().from(keptAnswers).where(thisKey);
      if (first?.fingerprint !== fingerprint) throw keyReused();
      return first.answer;
    }
    const answer = await work();
    await db.orm.update(keptAnswers).set({ answer }).where(thisKey);
    return answer;
  });
}

export async function dropOldAnswers({ db, clock }: Services): Promise<void> {
  await db.orm
    .delete(keptAnswers)
    .where(lt(keptAnswers.keptAt, new Date(clock.now().getTime() - KEEP_FOR_MS)));
}
