import { statfs } from 'node:fs/promises';
import { Refusal } from './errors';
import type { Services } from './services';

const WATCH_MS = 2_000;
/** The embedded database writes its log in files of 16 MB. */
const LEAST_FREE_BYTES = 32 * 2 ** 20;

async function dataFolderIsFull({ settings, db }: Services): Promise<boolean> {
  if (!db.embedded && settings.smtpUrl) return false;
  // The folder may not have been made yet.
  const disk = await statfs(settings.dataDir).catch(() => null);
  return disk !== null && disk.blocks > 0 && disk.bavail * disk.bsize < LEAST_FREE_BYTES;
}

/** What keeps this process from doing its work although the database answers, if anything. */
export async function findTrouble(services: Services): Promise<Refusal | null> {
  if (services.db.diskIsFull()) return new Refusal(503, 'disk_full', 'The database’s disk is full');
  if (await dataFolderIsFull(services)) return new Refusal(503, 'disk_full', 'The disk of DATA_DIR is full');
  if (services.jobs.stalled)
    return new Refusal(
      503,
      'jobs_stalled',
      'The job queue cannot be read, so e-mails and refunds are waiting',
    );
  return null;
}

/** Logs when trouble begins and ends, whether or not anything asks for `/health`. */
export function watchHealth(services: Services): void {
  const { background, log } = services;
  let last: Refusal | null = null;
  background.repeat('Watching health', WATCH_MS, async () => {
    const trouble = await findTrouble(services);
    if (trouble && trouble.message !== last?.message) log.error({ code: trouble.code }, trouble.message);
    if (last && !trouble) log.info('Healthy again');
    last = trouble;
  });
}
