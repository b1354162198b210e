import { and, eq, lt, sql } from 'drizzle-orm';
import { TryAgain, type Job } from '../jobs/jobs';
import type { Services } from '../services';
import { tellStaffIfOverdue, HandedOver, type Attempt, type Procedure } from './procedure';
import { attempts } from './tables';

// The lease only saves repeated calls. Two runners on one attempt still end it once: references and the
// compare-and-set on its step see to that.

export const LEASE_SECONDS = 4;
export const newLease = sql.raw(`now() + interval '${LEASE_SECONDS} seconds'`);
const RENEW_MS = 1_500;

/** Runs an attempt whose lease the caller has taken. Never rejects: the resume job picks up whatever is left. */
export function runLeased<Plan>(
  services: Services,
  procedure: Procedure<Plan>,
  attempt: Attempt<Plan>,
): Promise<unknown> {
  const { background, db } = services;
  const renew = async (): Promise<unknown> =>
    db.orm.update(attempts).set({ leaseUntil: newLease }).where(eq(attempts.id, attempt.id));
  return background.run(`Attempt ${attempt.id}`, async () => {
    const renewal = setInterval(() => void background.run('Lease renewal', renew), RENEW_MS);
    try {
      await procedure.run(services, attempt);
    } catch (error) {
      if (error instanceof HandedOver) return;
      const reason = `Our server keeps failing to finish ${procedure.name} ${attempt.id}, and goes on trying. Its log has the error`;
      const stuck = { subjectKind: procedure.subjectKind, reason };
      await tellStaffIfOverdue(services, attempt, stuck).catch(() => undefined);
      throw error;
    } finally {
      clearInterval(renewal);
    }
  });
}

/** Looks in on an attempt until it has ended, and runs it again whenever nobody else is. */
export async function resumeAttempt(
  services: Services,
  procedures: Procedure<never>[],
  job: Job,
): Promise<void> {
  const { orm } = services.db;
  const running = and(eq(attempts.id, job.id), eq(attempts.status, 'running'));
  const [abandoned] = await orm
    .update(attempts)
    .set({ leaseUntil: newLease })
    .where(and(running, lt(attempts.leaseUntil, sql`now()`)))
    .returning();
  if (abandoned) {
    const procedure = procedures.find(({ name }) => name === abandoned.procedure);
    if (!procedure) throw new Error(`No procedure is named ${abandoned.procedure}`);
    void runLeased(services, procedure, { ...abandoned, plan: abandoned.plan as never });
  }
  if (abandoned || (await orm.$count(attempts, running)) > 0) throw new TryAgain();
}
