import { hash } from 'node:crypto';
import { and, eq, isNull, or, sql } from 'drizzle-orm';
import { given, givenColumns, statement } from '../db/statement';
import { conflict, Refusal, signedOut } from '../errors';
import { users } from '../features/auth/tables';
import { newId } from '../ids';
import type { Services } from '../services';
import { LEASE_SECONDS, newLease, runLeased } from './lease';
import type { Attempt, Procedure } from './procedure';
import { attempts, type AttemptRow } from './tables';

/** Under the 10 s that we promise, and well under the app's 15 s timeout. */
const ANSWER_WITHIN_MS = 9_000;
const FOLLOW_MS = 100;
const MOST_RACES = 5;

/** Thrown by `prepare` or `claim` when what was read has changed since. The request starts over. */
export class Raced extends Error {}

export interface Opening<Plan> {
  subjectId: string;
  plan: Plan;
  /** Runs in the opening transaction: takes the subject, any promo use, and whatever else must hold. */
  claim(): Promise<void>;
}

export interface AttemptRequest<Plan> {
  procedure: Procedure<Plan>;
  userId: string;
  key: string;
  /** What was asked. The same key with anything else is refused. */
  input: unknown;
  /** The trip or order, if it exists already. A second device follows the attempt that is running on it. */
  subjectId: string | null;
  /** Set where a second request may want something else, so that the first one's answer would mislead it. */
  followOnlyRepeats?: true;
  /** Checks the request and freezes the plan, with no transaction open. `null` if it is already done. */
  prepare(attemptId: string): Promise<Opening<Plan> | null>;
}

export interface AttemptAnswer {
  subjectId: string | null;
  /** The route should answer 202. */
  running: boolean;
}

type Progress = Pick<
  AttemptRow,
  'id' | 'key' | 'fingerprint' | 'procedure' | 'subjectId' | 'status' | 'failure'
>;
const { id, key, fingerprint, procedure, subjectId, status, failure } = attempts;
const progress = { id, key, fingerprint, procedure, subjectId, status, failure };

const findRelated = statement((orm) =>
  orm
    .select(progress)
    .from(attempts)
    .where(
      or(
        and(eq(attempts.userId, given('userId')), eq(key, given('key'))),
        and(
          eq(subjectId, given('subjectId')),
          sql`status = 'running'`,
          sql`(${attempts.userId} = ${given('userId')}) is true`,
        ),
      ),
    ),
);

const findProgress = statement((orm) =>
  orm
    .select(progress)
    .from(attempts)
    .where(eq(id, given('id'))),
);

/** Deleting an account locks the same row, so the two cannot cross. */
const holdAccount = statement((orm) =>
  orm
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, given('userId')), isNull(users.deletedAt)))
    .for('key share'),
);

const insertAttempt = statement((orm) =>
  orm
    .insert(attempts)
    .values({
      ...givenColumns(attempts, [
        'id',
        'userId',
        'key',
        'fingerprint',
        'procedure',
        'subjectId',
        'plan',
        'openedAt',
      ]),
      leaseUntil: newLease,
    })
    .onConflictDoNothing()
    .returning({ id }),
);

export function stillWorking(): Refusal {
  return conflict(
    'work_in_progress',
    'We’re still working on your last request for this. Try again in a moment',
  );
}

async function findToFollow(
  services: Services,
  request: AttemptRequest<unknown>,
  print: string,
): Promise<Progress | undefined> {
  const related = await findRelated(services.db, { ...request });
  const repeated = related.find((attempt) => attempt.key === request.key);
  if (repeated && repeated.fingerprint !== print) {
    throw new Refusal(
      422,
      'idempotency_key_reused',
      'This Idempotency-Key was already used for a different request',
    );
  }
  const found = repeated ?? related[0];
  const differs = request.followOnlyRepeats
    ? found?.fingerprint !== print
    : found?.procedure !== request.procedure.name;
  if (found && differs) throw stillWorking();
  return found;
}

async function open<Plan>(
  services: Services,
  request: AttemptRequest<Plan>,
  print: string,
): Promise<Attempt<Plan> | null> {
  const { db, jobs, clock } = services;
  const { userId } = request;
  const attemptId = newId();
  const opening = await request.prepare(attemptId);
  if (!opening) return null;
  const attempt = {
    id: attemptId,
    userId,
    subjectId: opening.subjectId,
    plan: opening.plan,
    openedAt: clock.now(),
  };
  await db.transaction(async () => {
    if ((await holdAccount(db, { userId })).length === 0) throw signedOut();
    const inserted = await insertAttempt(db, {
      ...attempt,
      key: request.key,
      fingerprint: print,
      procedure: request.procedure.name,
    });
    if (inserted.length === 0) throw new Raced();
    await opening.claim();
    await jobs.enqueue('resume-attempt', attemptId, LEASE_SECONDS);
  });
  return { ...attempt, step: 'authorize' };
}

async function follow(
  { db, background }: Services,
  attemptId: string,
  deadline: number,
): Promise<AttemptAnswer> {
  for (;;) {
    const [attempt] = await findProgress(db, { id: attemptId });
    if (!attempt) throw signedOut();
    if (attempt.failure)
      throw new Refusal(attempt.failure.status, attempt.failure.code, attempt.failure.message);
    const running = attempt.status === 'running';
    if (!running || Date.now() >= deadline) return { subjectId: attempt.subjectId, running };
    await background.pause(FOLLOW_MS);
  }
}

function untilDeadline(work: Promise<unknown>, deadline: number): Promise<unknown> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, deadline - Date.now());
    void work.then(() => resolve(clearTimeout(timer)));
  });
}

/** Opens and runs an attempt, or follows the one that this key or subject already has. Throws its failure. */
export async function carryOut<Plan>(
  services: Services,
  request: AttemptRequest<Plan>,
): Promise<AttemptAnswer> {
  const deadline = Date.now() + ANSWER_WITHIN_MS;
  const print = hash(
    'sha256',
    JSON.stringify([request.procedure.name, request.subjectId, request.input]),
    'base64url',
  );
  let refusal: Refusal | undefined;
  for (let races = 0; races < MOST_RACES; races++) {
    const existing = await findToFollow(services, request, print);
    if (existing) return follow(services, existing.id, deadline);
    if (refusal) throw refusal;
    let attempt;
    try {
      attempt = await open(services, request, print);
    } catch (error) {
      // A twin of this request may have caused the refusal, say by taking a code's last use. So look once more.
      if (error instanceof Refusal) refusal = error;
      else if (!(error instanceof Raced)) throw error;
      continue;
    }
    if (!attempt) return { subjectId: request.subjectId, running: false };
    await untilDeadline(runLeased(services, request.procedure, attempt), deadline);
    return follow(services, attempt.id, deadline);
  }
  throw refusal ?? stillWorking();
}
