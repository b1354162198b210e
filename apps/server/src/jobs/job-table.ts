// The only code that touches pg-boss's table itself, for three things that its interface lacks.
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { pgSchema, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import type { Database } from '../db/database';
import type { QueueName } from './queues';

const job = pgSchema('pgboss').table('job', {
  id: uuid().notNull(),
  name: text().$type<QueueName>().notNull(),
  state: text().$type<'created' | 'retry' | 'active'>().notNull(),
  startedOn: timestamp({ withTimezone: true }),
});

const isJob = (queue: QueueName, id: string): SQL | undefined => and(eq(job.name, queue), eq(job.id, id));

/** pg-boss has no heartbeat. Without one, either a slow job runs twice at once, or a dead process's waits minutes. */
export async function renewJob(db: Database, queue: QueueName, id: string): Promise<void> {
  await db.orm
    .update(job)
    .set({ startedOn: sql`now()` })
    .where(and(isJob(queue, id), eq(job.state, 'active')));
}

/** Keeps workers off a job until the transaction ends, so that staff and a retry can never both make one refund. */
export async function lockJob(db: Database, queue: QueueName, id: string): Promise<{ running: boolean }> {
  const [row] = await db.orm.select({ state: job.state }).from(job).where(isJob(queue, id)).for('update');
  return { running: row?.state === 'active' };
}

/**
 * pg-boss takes the oldest job first but has no index in that order, so every fetch sorts the whole queue: 11 ms with
 * 10,000 waiting. This makes it 0.4 ms, once autovacuum has seen that the queue is long.
 */
export async function indexWaitingJobs(db: Database): Promise<void> {
  // `if not exists` would lock the table, which other processes are using, before it looked.
  const { rows } = await db.runSql(`select from pg_class where oid = to_regclass('pgboss.job_oldest_first')`);
  if (rows.length > 0) return;
  await db.runSql(
    `create index job_oldest_first on pgboss.job (name, created_on, id) where state < 'active'`,
  );
}
