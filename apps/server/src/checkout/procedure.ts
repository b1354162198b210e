import { and, eq, sql } from 'drizzle-orm';
import { statement, type Given } from '../db/statement';
import type { Refusal } from '../errors';
import type { Outcome } from '../ports/outcome';
import type { Services } from '../services';
import type { SubjectKind } from '../staff-queue/tables';
import { closeStaffTask, addStaffTask } from '../staff-queue/tasks';
import { attempts, type AttemptRow } from './tables';

export interface Attempt<Plan> extends Pick<AttemptRow, 'id' | 'userId' | 'subjectId' | 'step' | 'openedAt'> {
  plan: Plan;
}

/** Work across providers that must reach its end. After a crash it is run again from the start. */
export interface Procedure<Plan> {
  name: string;
  subjectKind: SubjectKind;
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

export interface Stuck {
  subjectKind: SubjectKind;
  reason: string;
}

/** Staff hear of an attempt that is still stuck after two minutes. Settling it closes their task. */
export async function tellStaffIfOverdue(
  services: Services,
  attempt: Attempt<unknown>,
  stuck: Stuck,
): Promise<void> {
  if (!isOverdue(services, attempt)) return;
  const { db } = services;
  const { id, userId, subjectId } = attempt;
  await db.transaction(async () => {
    const running = await db.orm
      .select({ id: attempts.id })
      .from(attempts)
      .where(and(eq(attempts.id, id), eq(attempts.status, 'running')))
      .for('share');
    if (running.length === 0) throw new HandedOver();
    await addStaffTask(services, { ...stuck, kind: 'attempt', sourceId: id, userId, subjectId });
  });
}

/** For a call that may not be given up. */
export function repeatUntilAnswered<Value>(
  services: Services,
  attempt: Attempt<unknown>,
  stuck: Stuck,
  call: () => Promise<Outcome<Value>>,
): Promise<Outcome<Value>> {
  return untilAnswered(services, call, () => tellStaffIfOverdue(services, attempt, stuck).then(() => false));
}

export function failureOf(refusal: Refusal): AttemptRow['failure'] {
  return { ...refusal.problem, status: refusal.status };
}

const endAttempt = statement((orm, given: Given<Pick<AttemptRow, 'id' | 'step' | 'status' | 'failure'>>) =>
  orm
    .update(attempts)
    .set({ ...given.columns(attempts, ['status', 'failure']), plan: null })
    .where(and(eq(attempts.id, given('id')), sql`status = 'running'`, eq(attempts.step, given('step'))))
    .returning({ id: attempts.id }),
);

/** Ends the attempt and records what follows from it, in one transaction and only once. */
export function settle<Result>(
  services: Services,
  attempt: Attempt<unknown>,
  refusal: Refusal | null,
  record: () => Promise<Result>,
): Promise<Result> {
  const { db, jobs } = services;
  const failure = refusal && failureOf(refusal);
  return db.transaction(async () => {
    const ended = await endAttempt(db, {
      id: attempt.id,
      step: attempt.step,
      status: failure ? 'failed' : 'succeeded',
      failure,
    });
    if (ended.length === 0) throw new HandedOver();
    if (isOverdue(services, attempt)) await closeStaffTask(services, attempt.id);
    await jobs.drop('resume-attempt', attempt.id);
    return record();
  });
}
