import type { Logger } from 'pino';
import type { Piscina } from 'piscina';
import { workerFile } from '../paths';

let pool: Promise<Piscina> | undefined;

async function startPool(): Promise<Piscina> {
  const { Piscina } = await import('piscina');
  const threads = new Piscina({
    filename: workerFile('warm-up'),
    // A second thread would take 70 MB more for 4% more bookings a second: the main thread is as busy as this one.
    minThreads: 1,
    maxThreads: 1,
    concurrentTasksPerWorker: 4,
    atomics: 'disabled',
    recordTiming: false,
    resourceLimits: { maxYoungGenerationSizeMb: 16, maxOldGenerationSizeMb: 96 },
  });
  // A thread that crashes while idle has no task to fail, and is replaced. Unheard, the event would end the process.
  return threads.on('error', () => undefined);
}

/** Starts the thread ahead of the first document. */
export async function warmUpPrinting(log: Logger): Promise<void> {
  const threads = await (pool ??= startPool());
  threads.on('error', (err) => log.error({ err }, 'A printing thread crashed'));
  await threads.run(null);
}

/** The default export of `<name>.worker.ts`, run on the thread that all documents share. */
export function offThread<Work extends (task: never) => Promise<Uint8Array>>(
  name: string,
): (task: Parameters<Work>[0]) => Promise<Uint8Array> {
  return async (task) => {
    pool ??= startPool();
    return (await pool).run(task, { filename: workerFile(name) }) as Promise<Uint8Array>;
  };
}
