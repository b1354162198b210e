import type { Background } from './background';
import type { Job } from './queues';

interface WorkerOptions {
  name: string;
  atOnce: number;
  background: Background;
  /** With `early`, also jobs whose wait is not over. */
  take(count: number, early: boolean): Promise<Job[]>;
  perform(job: Job): Promise<void>;
}

/** Keeps a queue's slots full. pg-boss's own workers pause between batches, and fail a batch as one. */
export class Worker {
  private readonly running = new Set<Promise<unknown>>();
  private fetching: Promise<unknown> | null = null;
  private moreWaiting = false;
  private toTakeEarly = 0;

  constructor(private readonly options: WorkerOptions) {}

  wake(): void {
    this.moreWaiting = true;
    this.pump();
  }

  /** Runs the first `count` jobs now, whatever their wait. One that fails goes to the back, so each runs once. */
  async runEarly(count: number): Promise<void> {
    await this.fetching;
    this.toTakeEarly = count;
    this.wake();
    // A busy queue is never idle, so this waits only until those jobs have been taken and have ended.
    while (this.toTakeEarly > 0 && (this.fetching || this.running.size > 0))
      await Promise.all([this.fetching, ...this.running]);
    await Promise.all(this.running);
  }

  private pump(): void {
    const { name, atOnce, background } = this.options;
    if (!this.moreWaiting || this.fetching || background.stopping || this.running.size >= atOnce) return;
    this.moreWaiting = false;
    this.fetching = background
      .run(`Fetching ${name}`, () => this.fillSlots())
      .then(() => {
        this.fetching = null;
        this.pump();
      });
  }

  private async fillSlots(): Promise<void> {
    const { options, running } = this;
    const early = this.toTakeEarly > 0;
    const wanted = Math.min(options.atOnce - running.size, early ? this.toTakeEarly : Infinity);
    const jobs = await options.take(wanted, early);
    const gotAll = jobs.length === wanted;
    if (early) this.toTakeEarly = gotAll ? this.toTakeEarly - wanted : 0;
    this.moreWaiting ||= gotAll;
    for (const job of jobs) {
      const task: Promise<void> = options.background
        .run(`Job ${options.name}`, () => options.perform(job))
        .then(() => {
          running.delete(task);
          this.pump();
        });
      running.add(task);
    }
  }
}
