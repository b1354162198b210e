// Takes things back at a provider: holds, labels, pickups and money. Each is a row and a job until it is done.
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { rowInserter, statement, type Given } from '../db/statement';
import { newId } from '../ids';
import { TryAgain, type Job } from '../jobs/jobs';
import type { Outcome } from '../ports/outcome';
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

const insertReversals = rowInserter(reversals);
const isAmong = (given: Given<{ ids: string[] }>): SQL => sql`${reversals.id} = any(${given('ids')}::uuid[])`;
const findReversals = statement((orm, given: Given<{ ids: string[] }>) =>
  orm.select().from(reversals).where(isAmong(given)),
);
const deleteReversals = statement((orm, given: Given<{ ids: string[] }>) =>
  orm.delete(reversals).where(isAmong(given)).returning(),
);

/** Call inside the transaction that makes them necessary, and pass their ids to `tryReversals` after it. */
export async function queueReversals(
  { db, jobs }: Services,
  subject: Subject,
  undos: PlannedUndo[],
): Promise<string[]> {
  if (undos.length === 0) return [];
  const rows = undos.map(({ id = newId(), ...undo }) => ({ ...subject, id, undo, refusals: 0 }));
  const ids = rows.map(({ id }) => id);
  await insertReversals(db, rows);
  await jobs.enqueue('reverse', ids, FIRST_RETRY_SECONDS);
  return ids;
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

/** Inside a transaction: stops trying. Gives the rows that had not gone already. */
export async function dropReversals(services: Services, ids: string[]): Promise<ReversalRow[]> {
  const dropped = await deleteReversals(services.db, { ids });
  if (dropped.length === 0) return [];
  await closeStaffTask(services, ids);
  await services.jobs.drop('reverse', ids);
  return dropped;
}

function listenerFor(
  { reversalListeners }: Services,
  { subjectKind, undo }: ReversalRow,
): ReversalListener | undefined {
  return reversalListeners.find(
    (listener) => listener.subjectKind === subjectKind && listener.kind === undo.kind,
  );
}

/** Records one subject's reversals as done, by the provider or by staff's own hand, once. Gives those that follow. */
export function completeReversals(services: Services, ids: string[]): Promise<string[]> {
  return services.db.transaction(async () => {
    const dropped = await dropReversals(services, ids);
    for (const { id, undo } of dropped) if (undo.kind === 'refund') await confirmRefund(services, id);
    const following = [];
    for (const listener of services.reversalListeners) {
      const own = dropped.filter((reversal) => listenerFor(services, reversal) === listener);
      if (own[0])
        following.push(
          ...((await listener.done(
            services,
            own[0].subjectId,
            own.map(({ id }) => id),
          )) ?? []),
        );
    }
    return following;
  });
}

/** Returns whether to try again. One that keeps being refused waits for staff, who can queue it again. */
async function noteFailure(
  services: Services,
  reversal: ReversalRow,
  outcome: Outcome<unknown>,
  tries: number,
): Promise<boolean> {
  const { db } = services;
  const { id, undo, refusals, userId, subjectKind, subjectId } = reversal;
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

/** Tries one subject's reversals side by side, and records together those that are done. Returns whether to try again. */
async function reverse(services: Services, rows: ReversalRow[], tries: number): Promise<boolean> {
  const doneIds: string[] = [];
  const again = await Promise.all(
    rows.map(async (row) => {
      const outcome = await performUndo(services, row.undo, referenceFor(row.id, `undo${row.refusals}`));
      if (outcome.state !== 'done') return noteFailure(services, row, outcome, tries);
      doneIds.push(row.id);
      return false;
    }),
  );
  if (doneIds.length > 0) await tryReversals(services, await completeReversals(services, doneIds));
  return again.includes(true);
}

/** One try each, so that most are done before the traveller gets an answer. Never rejects: their jobs try again. */
export async function tryReversals(services: Services, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await services.background.run('Reversals', async () => {
    const rows = await findReversals(services.db, { ids });
    for (const subjectId of new Set(rows.map((row) => row.subjectId)))
      await reverse(
        services,
        rows.filter((row) => row.subjectId === subjectId),
        0,
      );
  });
}

export async function retryReversal(services: Services, job: Job): Promise<void> {
  if (await reverse(services, await findReversals(services.db, { ids: [job.id] }), job.tries))
    throw new TryAgain();
}
