import { availableParallelism } from 'node:os';
import type { Piscina } from 'piscina';
import { workerFile } from '../paths';

let pool: Promise<Piscina> | undefined;

async function startPool(): Promise<Piscina> {
  const { Piscina } = await import('piscina');
  return new Piscina({
    // With no threads kept, an idle server gives their memory back.
    minThreads: 0,
    maxThreads: availableParallelism() > 2 ? 2 : 1,
    idleTimeout: 10_000,
    concurrentTasksPerWorker: 4,
    atomics: 'disabled',
    recordTiming: false,
    resourceLimits: { maxYoungGenerationSizeMb: 16, maxOldGenerationSizeMb: 96 },
  });
}

/** The default export of `<name>.worker.ts`, run on the threads that all documents share. */
export function offThread<Work extends (task: never) => Promise<Uint8Array>>(
  name: string,
): (task: Parameters<Work>[0]) => Promise<Uint8Array> {
  return async (task) => {
    pool ??= startPool();
    return (await pool).run(task, { filename: workerFile(name) }) as Promise<Uint8Array>;
  };
}
