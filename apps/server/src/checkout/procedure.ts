import { and, eq, sql } from 'drizzle-orm';
import { given, givenColumns, statement } from '../db/statement';
import type { Refusal } from '../errors';
import { clearFlag, flagForStaff } from '../features/flags/flags';
import type { SubjectKind } from '../features/flags/tables';
import type { Outcome } from '../ports/outcome';
import type { Services } from '../services';
import { attempts, type AttemptRow } from './tables';

export interface Attempt<Plan> extends Pick<AttemptRow, 'id' | 'userId' | 'subjectId' | 'step' | 'openedAt'> {
  plan: Plan;
}

/** Work across providers that must reach its end. After a crash it is run again from the start. */
export interface Procedure<Plan> {
  name: string;
  run(services: Services, attempt: Attempt<Plan>): Promise<void>;
}

/** Ends a run without settling: the process is stopping, or another has the attempt. */
export class HandedOver extends Error {}

const PATIENCE_MS = 120_000;
const FIRST_PAUSE_MS = 50;
const LONGEST_PAUSE_MS = 2_000;

/** At most 35 characters, and the same whenever that step is repeated. */
export function referenceFor(id: string, step: string): string {
  return `${Buffer.from(id.replaceAll('-', ''), 'hex').toString('base64url')}-${step}`;
}

export function isOverdue({ clock }: Services, attempt: Attempt<unknown>): boolean {
  return clock.now().getTime() - attempt.openedAt.getTime() > PATIENCE_MS;
}

/** Repeats a call until it has an answer, or until `giveUp` says to stop. */
export async function untilAnswered<Value>(
  { background }: Services,
  call: () => Promise<Outcome<Value>>,
  giveUp: () => boolean | Promise<boolean>,
): Promise<Outcome<Value>> {
  for (let pauseMs = FIRST_PAUSE_MS; ; pauseMs = Math.min(pauseMs * 2, LONGEST_PAUSE_MS)) {
    const outcome = await call();
    if (outcome.state !== 'unknown' || (await giveUp())) return outcome;
    await background.pause(pauseMs);
    if (background.stopping) throw new HandedOver();
  }
}

/** For a call that may not be given up: staff hear of it after two minutes, and it goes on being repeated. */
export async function insist<Value>(
  services: Services,
  attempt: Attempt<unknown>,
  stuck: { subjectKind: SubjectKind; reason: string },
  call: () => Promise<Outcome<Value>>,
): Promise<Outcome<Value>> {
  const { id, userId, subjectId } = attempt;
  const outcome = await untilAnswered(services, call, async () => {
    if (isOverdue(services, attempt))
      await flagForStaff(services, { ...stuck, kind: 'attempt', sourceId: id, userId, subjectId });
    return false;
  });
  if (isOverdue(services, attempt)) await clearFlag(services, id);
  return outcome;
}

const endAttempt = statement((orm) =>
  orm
    .update(attempts)
    .set({ ...givenColumns(attempts, ['status', 'failure']), plan: null })
    .where(and(eq(attempts.id, given('id')), sql`status = 'running'`, eq(attempts.step, given('step'))))
    .returning({ id: attempts.id }),
);

/** Ends the attempt and records what follows from it, in one transaction and only once. */
export function settle<Result>(
  { db, jobs }: Services,
  attempt: Attempt<unknown>,
  refusal: Refusal | null,
  record: () => Promise<Result>,
): Promise<Result> {
  const failure = refusal && { ...refusal.problem, status: refusal.status };
  return db.transaction(async () => {
    const ended = await endAttempt(db, {
      id: attempt.id,
      step: attempt.step,
      status: failure ? 'failed' : 'succeeded',
      failure,
    });
    if (ended.length === 0) throw new HandedOver();
    await jobs.drop('resume-attempt', attempt.id);
    return record();
  });
}
