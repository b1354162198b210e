import type { PaymentStep } from '@luggage/core';
import { and, eq, exists, isNull, or, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { statement, type Given } from '../db/statement';
import { Refusal, signedOut } from '../errors';
import type { Services } from '../services';
import { users } from '../users/tables';
import { newLease } from './lease';
import { attempts, spentKeys, type AttemptRow } from './tables';

export type Progress = Pick<
  AttemptRow,
  'id' | 'key' | 'fingerprint' | 'procedure' | 'subjectId' | 'status' | 'failure'
>;
const { id, key, fingerprint, procedure, subjectId, status, failure } = attempts;
const progress = { userId: attempts.userId, id, key, fingerprint, procedure, subjectId, status, failure };

interface Related {
  userId: string;
  key: string;
  subjectId: string | null;
}

const findByKeyOrSubject = statement((orm, given: Given<Related>) =>
  orm
    .select(progress)
    .from(attempts)
    .where(
      or(
        and(eq(attempts.userId, given('userId')), eq(key, given('key'))),
        and(eq(subjectId, given('subjectId')), sql`status = 'running'`),
      ),
    ),
);

/** The user's attempt under this key, and the one that is running on this subject. */
export async function findRelated(db: Database, wanted: Related): Promise<Progress[]> {
  return (await findByKeyOrSubject(db, wanted)).filter(({ userId }) => userId === wanted.userId);
}

export const findProgress = statement((orm, given: Given<{ id: string }>) =>
  orm
    .select(progress)
    .from(attempts)
    .where(eq(id, given('id'))),
);

export const KEY_EXPIRED = new Refusal(
  410,
  'key_expired',
  'This request is too old to repeat. Your trips and orders show how it ended',
);

/** Deleting an account locks the same row, so the two cannot cross. */
const holdAccount = statement((orm, given: Given<Pick<AttemptRow, 'userId' | 'key'>>) =>
  orm
    .select({
      isSpent: exists(
        orm
          .select({ key: spentKeys.key })
          .from(spentKeys)
          .where(and(eq(spentKeys.userId, given('userId')), eq(spentKeys.key, given('key')))),
      ),
    })
    .from(users)
    .where(and(eq(users.id, given('userId')), isNull(users.deletedAt)))
    .for('key share'),
);

const insert = statement((orm, given: Given<Omit<AttemptRow, 'step' | 'leaseUntil'>>) =>
  orm
    .insert(attempts)
    .values({
      ...given.columns(attempts, [
        'id',
        'userId',
        'key',
        'fingerprint',
        'procedure',
        'subjectId',
        'status',
        'plan',
        'failure',
        'openedAt',
      ]),
      leaseUntil: newLease,
    })
    .onConflictDoNothing()
    .returning({ id }),
);

/** False if its key is taken, or if it would be the second to run on its subject. */
export function insertAttempt(db: Database, row: Omit<AttemptRow, 'step' | 'leaseUntil'>): Promise<boolean> {
  return db.transaction(async () => {
    const [account] = await holdAccount(db, row);
    if (!account) throw signedOut();
    if (account.isSpent) throw KEY_EXPIRED;
    return (await insert(db, row)).length > 0;
  });
}

/** How far the attempt that is running on a subject has come. */
export async function runningStep({ db }: Services, subject: string): Promise<PaymentStep | null> {
  const [running] = await db.orm
    .select({ step: attempts.step })
    .from(attempts)
    .where(and(eq(subjectId, subject), eq(status, 'running')));
  return running?.step ?? null;
}

export async function hasSucceeded(
  { db }: Services,
  wanted: Pick<AttemptRow, 'userId' | 'subjectId' | 'procedure'>,
): Promise<boolean> {
  const matching = and(
    eq(attempts.userId, wanted.userId),
    eq(subjectId, wanted.subjectId),
    eq(procedure, wanted.procedure),
    eq(status, 'succeeded'),
  );
  return (await db.orm.$count(attempts, matching)) > 0;
}
