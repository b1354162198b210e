import { hash } from 'node:crypto';
import { conflict, keyReused, Refusal, signedOut } from '../errors';
import { newId } from '../ids';
import type { Services } from '../services';
import { CLOSED_KEY } from './close-key';
import { LEASE_SECONDS, runLeased } from './lease';
import { failureOf, type Attempt, type Procedure } from './procedure';
import { findProgress, findRelated, insertAttempt, type Progress } from './records';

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

interface Asked<Plan> extends AttemptRequest<Plan> {
  fingerprint: string;
  /** When to answer that the work is still running. */
  deadline: number;
}

export function stillWorking(): Refusal {
  return conflict(
    'work_in_progress',
    'We’re still working on your last request for this. Try again in a moment',
  );
}

async function findToFollow({ db }: Services, asked: Asked<unknown>): Promise<Progress | undefined> {
  const related = await findRelated(db, { ...asked });
  const repeated = related.find((attempt) => attempt.key === asked.key);
  if (repeated?.procedure === CLOSED_KEY) return repeated;
  if (repeated && repeated.fingerprint !== asked.fingerprint) {
    throw keyReused();
  }
  const found = repeated ?? related[0];
  const differs = asked.followOnlyRepeats
    ? found?.fingerprint !== asked.fingerprint
    : found?.procedure !== asked.procedure.name;
  if (found && differs) throw stillWorking();
  return found;
}

async function open<Plan>({ db, jobs, clock }: Services, asked: Asked<Plan>): Promise<Attempt<Plan> | null> {
  const { userId, key, fingerprint, procedure } = asked;
  const id = newId();
  const opening = await asked.prepare(id);
  if (!opening) return null;
  const attempt = { id, userId, subjectId: opening.subjectId, plan: opening.plan, openedAt: clock.now() };
  await db.transaction(async () => {
    const row = { ...attempt, key, fingerprint, procedure: procedure.name, failure: null };
    if (!(await insertAttempt(db, { ...row, status: 'running' }))) throw new Raced();
    await opening.claim();
    await jobs.enqueue('resume-attempt', id, LEASE_SECONDS);
  });
  return { ...attempt, step: 'authorize' };
}

async function follow({ db, background }: Services, id: string, deadline: number): Promise<AttemptAnswer> {
  for (;;) {
    const [attempt] = await findProgress(db, { id });
    if (!attempt) throw signedOut();
    const { failure, subjectId } = attempt;
    if (failure) throw new Refusal(failure.status, failure.code, failure.message, failure.fields);
    const running = attempt.status === 'running';
    if (!running || Date.now() >= deadline || background.stopping) return { subjectId, running };
    await background.pause(FOLLOW_MS);
  }
}

function untilDeadline(work: Promise<unknown>, deadline: number): Promise<unknown> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, deadline - Date.now());
    void work.then(() => resolve(clearTimeout(timer)));
  });
}

async function openOrFollow<Plan>(services: Services, asked: Asked<Plan>): Promise<AttemptAnswer> {
  let refusal: Refusal | undefined;
  for (let races = 0; races < MOST_RACES; races++) {
    const existing = await findToFollow(services, asked);
    if (existing) return follow(services, existing.id, asked.deadline);
    if (refusal) throw refusal;
    let attempt;
    try {
      attempt = await open(services, asked);
    } catch (error) {
      // Another device may have caused the refusal, say by taking a code's last use. So look once more.
      if (error instanceof Refusal) refusal = error;
      else if (!(error instanceof Raced)) throw error;
      continue;
    }
    if (!attempt) return { subjectId: asked.subjectId, running: false };
    await untilDeadline(runLeased(services, asked.procedure, attempt), asked.deadline);
    return follow(services, attempt.id, asked.deadline);
  }
  throw refusal ?? stillWorking();
}

/** After a 401, a 429 or a 5xx, the app repeats its request under the same key. What is not found stays so. */
function needsRecording(error: unknown): error is Refusal {
  return error instanceof Refusal && error.status < 500 && ![401, 404, 429].includes(error.status);
}

/**
 * A refusal tells the app that nothing was charged, so it takes the key: a slower copy of the request then
 * cannot open. If that copy has the key already, its answer is the true one.
 */
async function refuseForGood(
  services: Services,
  asked: Asked<unknown>,
  refusal: Refusal,
): Promise<AttemptAnswer> {
  const { userId, key, fingerprint, procedure, subjectId } = asked;
  const id = newId();
  const recorded = await insertAttempt(services.db, {
    id,
    userId,
    key,
    fingerprint,
    procedure: procedure.name,
    subjectId: subjectId ?? id,
    status: 'failed',
    plan: null,
    failure: failureOf(refusal),
    openedAt: services.clock.now(),
  });
  const first = recorded ? undefined : await findToFollow(services, asked);
  if (!first) throw refusal;
  return follow(services, first.id, asked.deadline);
}

/** Opens and runs an attempt, or follows the one that this key or subject already has. Throws its failure. */
export async function runAttempt<Plan>(
  services: Services,
  request: AttemptRequest<Plan>,
): Promise<AttemptAnswer> {
  const wanted = JSON.stringify([request.procedure.name, request.subjectId, request.input]);
  const fingerprint = hash('sha256', wanted, 'base64url');
  const asked = { ...request, fingerprint, deadline: Date.now() + ANSWER_WITHIN_MS };
  try {
    return await openOrFollow(services, asked);
  } catch (error) {
    if (needsRecording(error)) return refuseForGood(services, asked, error);
    throw error;
  }
}
