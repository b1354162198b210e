import PgBoss from 'pg-boss';
import type { Database } from '../db/database';
import type { Background } from './background';
import { indexWaitingJobs, lockJob, renewJob } from './job-table';
import { QUEUES, TryAgain, waitAfter, type Job, type QueueName, type QueueWork } from './queues';
import { Worker } from './worker';

export { TryAgain, type Job, type QueueName };

/** A process renews the jobs that it is working on. Those of a dead one expire, and pg-boss retries them. */
const AFTER_A_CRASH = { expireInSeconds: 6, retryLimit: 1e9, retryDelay: 1 };
const RENEW_MS = 1_500;
const POLL_MS = 500;
const EXPIRY_CHECK_MS = 1_000;

interface JobData {
  earlierTries?: number;
}

export class Jobs {
  private readonly boss: PgBoss;
  private readonly workers = new Map<QueueName, Worker>();
  private readonly unreadable = new Set<QueueName>();

  constructor(
    private readonly db: Database,
    private readonly background: Background,
  ) {
    // Finished jobs are deleted at once, so expiry is the only upkeep left, and `start` runs it.
    this.boss = new PgBoss({ db: { executeSql: db.runSql }, supervise: false, schedule: false });
  }

  /** Whether the last try at taking jobs from some queue failed. */
  get stalled(): boolean {
    return this.unreadable.size > 0;
  }

  async install(): Promise<void> {
    await this.boss.start();
    for (const name of QUEUES) await this.boss.createQueue(name);
    await indexWaitingJobs(this.db);
  }

  /** Joins the caller's transaction. A job already queued under this id stays as it is. */
  async enqueue(queue: QueueName, ids: string | string[], delaySeconds = 0): Promise<void> {
    const job = { ...AFTER_A_CRASH, name: queue, data: {}, startAfter: `${delaySeconds} seconds` };
    await this.boss.insert([ids].flat().map((id) => ({ ...job, id })));
    if (delaySeconds === 0) this.db.afterCommit(() => this.workers.get(queue)?.wake());
  }

  async drop(queue: QueueName, ids: string | string[]): Promise<void> {
    if (ids.length > 0) await this.boss.deleteJob(queue, [ids].flat());
  }

  /** Those of these ids whose job is waiting or running. */
  async queuedAmong(queue: QueueName, ids: string[]): Promise<string[]> {
    const queued: string[] = [];
    for (const id of ids) if (await this.boss.getJobById(queue, id)) queued.push(id);
    return queued;
  }

  /** Inside a transaction, whose lock keeps workers off the job. False if one has it now. */
  async dropUnlessRunning(queue: QueueName, id: string): Promise<boolean> {
    const { running } = await lockJob(this.db, queue, id);
    if (!running) await this.drop(queue, id);
    return !running;
  }

  start(queues: Record<QueueName, QueueWork>): void {
    const { background } = this;
    background.repeat('Job expiry', EXPIRY_CHECK_MS, () => this.boss.expire());
    for (const name of QUEUES) {
      const worker = new Worker({
        name,
        atOnce: queues[name].atOnce,
        background,
        take: (count, early) => this.take(name, count, early),
        perform: (job) => this.perform(name, queues[name], job),
      });
      this.workers.set(name, worker);
      background.repeat(`Polling ${name}`, POLL_MS, () => Promise.resolve(worker.wake()));
    }
  }

  /** For the sandbox clock: runs every waiting job once, whatever its back-off. */
  async runWaiting(): Promise<void> {
    for (const [name, worker] of this.workers) await worker.runEarly(await this.boss.getQueueSize(name));
  }

  async stop(): Promise<void> {
    await this.boss.stop({ graceful: false });
  }

  private async take(queue: QueueName, batchSize: number, ignoreStartAfter: boolean): Promise<Job[]> {
    // pg-boss's `fetch` swallows errors and gives no jobs, so they are caught on their way to it.
    let failure: Error | undefined;
    const executeSql: PgBoss.Db['executeSql'] = (text, values) =>
      this.db.runSql(text, values).catch((error: Error) => {
        failure = error;
        return { rows: [] };
      });
    const options = { batchSize, ignoreStartAfter, priority: false, db: { executeSql } };
    const jobs = await this.boss.fetch<JobData>(queue, { ...options, includeMetadata: true });

    const wasStalled = this.unreadable.has(queue);
    if (failure) this.unreadable.add(queue);
    else this.unreadable.delete(queue);
    // The cause is logged once, and not at every poll.
    if (failure && !wasStalled) throw failure;
    return jobs.map(({ id, data, retryCount }) => ({ id, tries: (data.earlierTries ?? 0) + retryCount + 1 }));
  }

  private async perform(queue: QueueName, work: QueueWork, job: Job): Promise<void> {
    const renew = (): void => void this.background.run('Job renewal', () => renewJob(this.db, queue, job.id));
    const renewal = setInterval(renew, RENEW_MS);
    try {
      await work.handle(job).finally(() => clearInterval(renewal));
    } catch (error) {
      await this.putBack(queue, job, waitAfter(job.tries, work.longestWaitSeconds));
      if (error instanceof TryAgain) return;
      throw error;
    }
    await this.drop(queue, job.id);
  }

  /** Queued anew, since pg-boss's own back-off has no upper limit. One that was dropped meanwhile stays dropped. */
  private putBack(queue: QueueName, { id, tries }: Job, startAfter: number): Promise<void> {
    return this.db.transaction(async () => {
      if (!(await this.boss.getJobById(queue, id))) return;
      await this.drop(queue, id);
      const data: JobData = { earlierTries: tries };
      await this.boss.send(queue, data, { ...AFTER_A_CRASH, id, startAfter });
    });
  }
}
