import { setMaxListeners } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import type { Logger } from 'pino';

/** Work that outlives a request. Shutdown waits for it. */
export class Background {
  private readonly running = new Set<Promise<unknown>>();
  private readonly latest = new Map<string, Promise<unknown>>();
  private readonly stopper = new AbortController();

  constructor(private readonly log: Logger) {
    setMaxListeners(0, this.stopper.signal);
  }

  get stopping(): boolean {
    return this.stopper.signal.aborted;
  }

  /** Never rejects: a failure is logged under `name`. */
  run(name: string, work: () => Promise<unknown>): Promise<unknown> {
    const task = work()
      .catch((err: unknown) => this.log.error({ err }, `${name} failed`))
      .finally(() => this.running.delete(task));
    this.running.add(task);
    return task;
  }

  /** Like `run`, but only once any earlier work of this name has ended. */
  runInTurn(name: string, work: () => Promise<unknown>): Promise<unknown> {
    const earlier = this.latest.get(name) ?? Promise.resolve();
    const task = this.run(name, () => earlier.then(work));
    this.latest.set(name, task);
    return task;
  }

  /** Ends early at shutdown. */
  async pause(ms: number): Promise<void> {
    await setTimeout(ms, undefined, { signal: this.stopper.signal }).catch(() => undefined);
  }

  /** Runs now, and again after each pause. */
  repeat(name: string, pauseMs: number, work: () => Promise<unknown>): void {
    void this.run(name, async () => {
      while (!this.stopping) {
        await this.runInTurn(name, work);
        await this.pause(pauseMs);
      }
    });
  }

  async stop(): Promise<void> {
    this.stopper.abort();
    while (this.running.size > 0) await Promise.all(this.running);
  }
}
