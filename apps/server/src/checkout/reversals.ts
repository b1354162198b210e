// Takes things back at a provider: holds, labels, pickups and money. Each is a row and a job until it is done.
import { and, eq } from 'drizzle-orm';
import { newId } from '../ids';
import { TryAgain, type Job } from '../jobs/jobs';
import type { ReversalListener, Services } from '../services';
import { addStaffTask, closeStaffTask } from '../staff-queue/tasks';
import { confirmRefund, recordRefund, type RefundWanted } from './ledger';
import { referenceFor } from './procedure';
import { reversals, type ReversalRow, type Subject, type Undo } from './tables';
import { describeUndo, performUndo } from './undo';

/** Staff hear of a reversal after this many refusals, or this many tries without an answer. */
const MOST_REFUSALS = 3;
const QUIET_TRIES = 6;
/** Leaves the first try to the request that caused it. */
const FIRST_RETRY_SECONDS = 1;

/** A reversal of something that has a row of its own takes that row's id. */
export type PlannedUndo = Undo & { id?: string };

/** Call inside the transaction that makes them necessary, and pass their ids to `tryReversals` after it. */
export async function queueReversals(
  { db, jobs }: Services,
  subject: Subject,
  undos: PlannedUndo[],
): Promise<string[]> {
  const rows = undos.map(({ id = newId(), ...undo }) => ({ ...subject, id, undo }));
  if (rows.length > 0) await db.orm.insert(reversals).values(rows);
  for (const row of rows) await jobs.enqueue('reverse', row.id, FIRST_RETRY_SECONDS);
  return rows.map(({ id }) => id);
}

/** Enters a refund in the ledger, across as many payments as it takes. The caller holds the subject's lock. */
export async function queueRefund(
  services: Services,
  subject: Subject,
  wanted: RefundWanted,
): Promise<string[]> {
  const entries = await recordRefund(services, subject.subjectId, wanted);
  const undos = entries.map(({ id, paymentId, processorId, amountCents }) => ({
    id,
    kind: 'refund' as const,
    paymentId,
    handle: processorId ?? '',
    amountCents,
  }));
  return queueReversals(services, subject, undos);
}

export async function isReversing({ db }: Services, id: string): Promise<boolean> {
  return (await db.orm.$count(reversals, eq(reversals.id, id))) > 0;
}

export async function pendingReversals(
  { db }: Services,
  { userId, subjectId }: Subject,
  kinds: Undo['kind'][],
): Promise<string[]> {
  const rows = await db.orm
    .select()
    .from(reversals)
    .where(and(eq(reversals.userId, userId), eq(reversals.subjectId, subjectId)));
  return rows.filter(({ undo }) => kinds.includes(undo.kind)).map(({ id }) => id);
}

/** Inside a transaction: stops trying. Gives the row, unless it had gone already. */
export async function dropReversal(services: Services, id: string): Promise<ReversalRow | undefined> {
  const [reversal] = await services.db.orm.delete(reversals).where(eq(reversals.id, id)).returning();
  if (!reversal) return undefined;
  await closeStaffTask(services, id);
  await services.jobs.drop('reverse', id);
  return reversal;
}

function listenerFor(
  { reversalListeners }: Services,
  { subjectKind, undo }: ReversalRow,
): ReversalListener | undefined {
  return reversalListeners.find(
    (listener) => listener.subjectKind === subjectKind && listener.kind === undo.kind,
  );
}

/** Records a reversal as done, by the provider or by staff's own hand, once. Gives those that follow from it. */
export function completeReversal(services: Services, id: string): Promise<string[]> {
  return services.db.transaction(async () => {
    const reversal = await dropReversal(services, id);
    if (!reversal) return [];
    if (reversal.undo.kind === 'refund') await confirmRefund(services, id);
    return (await listenerFor(services, reversal)?.done(services, reversal)) ?? [];
  });
}

/** Returns whether to try again. One that keeps being refused waits for staff, who can queue it again. */
async function reverse(services: Services, id: string, tries: number): Promise<boolean> {
  const { db } = services;
  const [reversal] = await db.orm.select().from(reversals).where(eq(reversals.id, id));
  if (!reversal) return false;
  const { undo, refusals, userId, subjectKind, subjectId } = reversal;
  const outcome = await performUndo(services, undo, referenceFor(id, `undo${refusals}`));
  if (outcome.state === 'done') {
    await tryReversals(services, await completeReversal(services, id));
    return false;
  }
  if (outcome.state === 'refused' && (await listenerFor(services, reversal)?.refused?.(services, reversal)))
    return false;

  const refusedForGood = outcome.state === 'refused' && outcome.final && refusals + 1 >= MOST_REFUSALS;
  await db.transaction(async () => {
    const stillOpen = await db.orm
      .update(reversals)
      .set({ refusals: refusals + (outcome.state === 'refused' ? 1 : 0) })
      .where(and(eq(reversals.id, id), eq(reversals.refusals, refusals)))
      .returning({ id: reversals.id });
    if (stillOpen.length === 0 || (!refusedForGood && tries < QUIET_TRIES)) return;
    const trouble = outcome.state === 'refused' ? `was refused: ${outcome.reason}` : 'gets no answer';
    const reason = `${describeUndo(undo)} ${trouble}`;
    await addStaffTask(services, { userId, subjectKind, subjectId, kind: 'reversal', sourceId: id, reason });
  });
  return !refusedForGood;
}

/** One try each, side by side, so that most are done before the traveller gets an answer. */
export async function tryReversals(services: Services, ids: string[]): Promise<void> {
  await Promise.all(ids.map((id) => services.background.run('Reversal', () => reverse(services, id, 0))));
}

export async function retryReversal(services: Services, job: Job): Promise<void> {
  if (await reverse(services, job.id, job.tries)) throw new TryAgain();
}
