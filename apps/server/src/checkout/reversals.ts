import { and, eq, sql } from 'drizzle-orm';
import { closeStaffTask, addStaffTask } from '../staff-queue/tasks';
import { recordOrderRefund } from '../features/shop/refunded';
import { recordTripRefund } from '../features/trips/refunded';
import { newId } from '../ids';
import { TryAgain, type Job } from '../jobs/jobs';
import type { Services } from '../services';
import { referenceFor } from './procedure';
import { payments, reversals, type ReversalRow } from './tables';
import { describeUndo, performUndo, type Undo } from './undo';

/** Staff hear of a reversal after this many refusals, or this many tries without an answer. */
const MOST_REFUSALS = 3;
const QUIET_TRIES = 6;
/** Leaves the first try to the request that caused it. */
const FIRST_RETRY_SECONDS = 1;

export type Subject = Pick<ReversalRow, 'userId' | 'subjectKind' | 'subjectId'>;

/** Call inside the transaction that makes them necessary, and pass the result to `tryReversals` after it. */
export async function queueReversals(
  { db, jobs }: Services,
  subject: Subject,
  undos: Undo[],
): Promise<ReversalRow[]> {
  const rows = undos.map((undo) => ({ ...subject, id: newId(), undo, refusals: 0 }));
  if (rows.length > 0) await db.orm.insert(reversals).values(rows);
  for (const row of rows) await jobs.enqueue('reverse', row.id, FIRST_RETRY_SECONDS);
  return rows;
}

/** Records a reversal as done, by the provider or by staff's own hand. Does nothing the second time. */
export function completeReversal(services: Services, id: string): Promise<void> {
  const { db, jobs } = services;
  return db.transaction(async () => {
    const [reversal] = await db.orm.delete(reversals).where(eq(reversals.id, id)).returning();
    if (!reversal) return;
    await closeStaffTask(services, id);
    await jobs.drop('reverse', id);
    const { undo, subjectKind, subjectId } = reversal;
    if (undo.kind !== 'refund') return;
    const refundedCents = sql`${payments.refundedCents} + ${undo.amountCents}`;
    const status = sql`case when ${refundedCents} >= ${payments.amountCents} then 'refunded' else ${payments.status} end`;
    await db.orm.update(payments).set({ refundedCents, status }).where(eq(payments.id, undo.paymentId));
    await (subjectKind === 'trip' ? recordTripRefund : recordOrderRefund)(
      services,
      subjectId,
      undo.amountCents,
    );
  });
}

/** Returns whether to try again. One that keeps being refused waits for staff, who can queue it again. */
async function reverse(services: Services, reversal: ReversalRow, tries: number): Promise<boolean> {
  const { id, undo, refusals, ...subject } = reversal;
  const outcome = await performUndo(services, undo, referenceFor(id, `undo${refusals}`));
  if (outcome.state === 'done') {
    await completeReversal(services, id);
    return false;
  }
  const refusedForGood = outcome.state === 'refused' && outcome.final && refusals + 1 >= MOST_REFUSALS;
  await services.db.transaction(async () => {
    const stillOpen = await services.db.orm
      .update(reversals)
      .set({ refusals: refusals + (outcome.state === 'refused' ? 1 : 0) })
      .where(and(eq(reversals.id, id), eq(reversals.refusals, refusals)))
      .returning({ id: reversals.id });
    if (stillOpen.length === 0 || (!refusedForGood && tries < QUIET_TRIES)) return;
    const trouble = outcome.state === 'refused' ? `was refused: ${outcome.reason}` : 'gets no answer';
    await addStaffTask(services, {
      ...subject,
      kind: 'reversal',
      sourceId: id,
      reason: `${describeUndo(undo)} ${trouble}`,
    });
  });
  return !refusedForGood;
}

/** One try each, side by side, so that most are done before the traveller gets an answer. */
export async function tryReversals(services: Services, queued: ReversalRow[]): Promise<void> {
  await Promise.all(
    queued.map((row) => services.background.run('Reversal', () => reverse(services, row, 0))),
  );
}

export async function retryReversal(services: Services, job: Job): Promise<void> {
  const [reversal] = await services.db.orm.select().from(reversals).where(eq(reversals.id, job.id));
  if (reversal && (await reverse(services, reversal, job.tries))) throw new TryAgain();
}
