import PgBoss from 'pg-boss';
import type { Database } from '../db/database';
import type { Background } from './background';

/** Backing off doubles the wait from 1 s up to about a day, so 23 tries span about a week. */
const QUEUES = {
  'resume-attempt': { concurrency: 16, retryBackoff: false, mostTries: Infinity },
  reverse: { concurrency: 16, retryBackoff: true, mostTries: Infinity },
  'send-mail': { concurrency: 24, retryBackoff: true, mostTries: 23 },
};
/** Only its handler ends a job, so a crash in its last try cannot lose it. */
const RETRIES = { retryLimit: 1e9, retryDelay: 1 };
/** A process renews the jobs that it is working on. Those of a dead one expire, and are tried again. */
const EXPIRY_SECONDS = 6;
const RENEW_MS = 1_500;
const RENEW = `update pgboss.job set started_on = now() where name = $1 and id = $2 and state = 'active'`;
const POLL_MS = 500;
const EXPIRY_CHECK_MS = 1_000;

export type QueueName = keyof typeof QUEUES;

export interface Job {
  /** The id of the row that it works on. A job holds nothing else. */
  id: string;
  /** From 1. */
  tries: number;
  lastTry: boolean;
}

/** Jobs are delivered at least once, so a handler must be repeatable. Any error retries it. */
export type JobHandler = (job: Job) => Promise<void>;

/** Retries a job without logging a failure. */
export class TryAgain extends Error {}

interface Worker {
  wake(): void;
  drain(): Promise<void>;
}

export class Jobs {
  private readonly boss: PgBoss;
  private readonly workers = new Map<QueueName, Worker>();

  constructor(
    private readonly db: Database,
    private readonly background: Background,
  ) {
    // Finished jobs are deleted at once, so expiry is the only upkeep left, and `start` runs it.
    this.boss = new PgBoss({ db: { executeSql: db.runSql }, supervise: false, schedule: false });
  }

  async install(): Promise<void> {
    await this.boss.start();
    for (const name of Object.keys(QUEUES)) await this.boss.createQueue(name);
  }

  /** Joins the caller's transaction. A job already queued under this id stays as it is. */
  async enqueue(queue: QueueName, id: string, delaySeconds = 0): Promise<void> {
    const options = { ...RETRIES, retryBackoff: QUEUES[queue].retryBackoff, expireInSeconds: EXPIRY_SECONDS };
    await this.boss.send(queue, {}, { ...options, id, startAfter: delaySeconds });
    if (delaySeconds === 0) this.db.afterCommit(() => this.workers.get(queue)?.wake());
  }

  async drop(queue: QueueName, ids: string | string[]): Promise<void> {
    if (ids.length > 0) await this.boss.deleteJob(queue, [ids].flat());
  }

  /** Those of these ids whose job is waiting or running. */
  async queuedAmong(queue: QueueName, ids: string[]): Promise<string[]> {
    const { rows } = await this.db.runSql('select id from pgboss.job where name = $1 and id = any($2)', [
      queue,
      ids,
    ]);
    return (rows as { id: string }[]).map(({ id }) => id);
  }

  /** Inside a transaction, whose lock keeps workers off the job. False if one has it now. */
  async dropUnlessRunning(queue: QueueName, id: string): Promise<boolean> {
    const { rows } = await this.db.runSql(
      'select state from pgboss.job where name = $1 and id = $2 for update',
      [queue, id],
    );
    if ((rows as { state: string }[]).some(({ state }) => state === 'active')) return false;
    await this.drop(queue, id);
    return true;
  }

  async start(handlers: Record<QueueName, JobHandler>): Promise<void> {
    // No other process can hold a job of the embedded database, so what looks active was cut off by a crash.
    if (this.db.embedded)
      await this.db.runSql(`update pgboss.job set state = 'retry' where state = 'active'`);
    this.background.repeat('Job expiry', EXPIRY_CHECK_MS, () => this.boss.expire());
    for (const queue of Object.keys(QUEUES) as QueueName[]) {
      const worker = this.createWorker(queue, handlers[queue]);
      this.workers.set(queue, worker);
      this.background.repeat(`Polling ${queue}`, POLL_MS, () => Promise.resolve(worker.wake()));
    }
  }

  /** For the sandbox clock: runs every waiting job once, whatever its back-off. */
  async runWaiting(): Promise<void> {
    await this.db.runSql(
      `update pgboss.job set start_after = now() - interval '1 second' where state < 'active'`,
    );
    for (const worker of this.workers.values()) await worker.drain();
  }

  async stop(): Promise<void> {
    await this.boss.stop({ graceful: false });
  }

  // pg-boss's own workers pause between batches and fail a batch as one. This one keeps its slots full.
  private createWorker(queue: QueueName, handle: JobHandler): Worker {
    const { boss, background, db } = this;
    const active = new Set<Promise<unknown>>();
    let fetching: Promise<unknown> | null = null;
    let moreWaiting = false;

    async function keepingAlive(id: string, work: Promise<void>): Promise<void> {
      const renew = (): Promise<unknown> => db.runSql(RENEW, [queue, id]);
      const renewal = setInterval(() => void background.run('Job renewal', renew), RENEW_MS);
      await work.finally(() => clearInterval(renewal));
    }

    async function perform({ id, retryCount }: PgBoss.JobWithMetadata): Promise<void> {
      const tries = retryCount + 1;
      try {
        await keepingAlive(id, handle({ id, tries, lastTry: tries >= QUEUES[queue].mostTries }));
      } catch (error) {
        await boss.fail(queue, id);
        if (error instanceof TryAgain) return;
        throw error;
      }
      await boss.deleteJob(queue, id);
    }

    async function fillSlots(): Promise<void> {
      const batchSize = QUEUES[queue].concurrency - active.size;
      const jobs = await boss.fetch<object>(queue, { batchSize, includeMetadata: true, priority: false });
      moreWaiting ||= jobs.length === batchSize;
      for (const job of jobs) {
        const task: Promise<void> = background
          .run(`Job ${queue}`, () => perform(job))
          .then(() => (active.delete(task), pump()));
        active.add(task);
      }
    }

    function pump(): void {
      if (!moreWaiting || fetching || background.stopping || active.size >= QUEUES[queue].concurrency) return;
      moreWaiting = false;
      fetching = background.run(`Fetching ${queue}`, fillSlots).then(() => ((fetching = null), pump()));
    }

    function wake(): void {
      moreWaiting = true;
      pump();
    }

    return {
      wake,
      async drain() {
        wake();
        while (fetching || active.size > 0) await Promise.all([fetching, ...active]);
      },
    };
  }
}
