import { existsSync } from 'node:fs';
import { SetupProblem } from '../errors';
import type { Services } from '../services';
import { readSettings } from '../settings';

/** Opens the database that `serve` would, under the same settings. */
export async function withServices<Result>(work: (services: Services) => Promise<Result>): Promise<Result> {
  const settings = readSettings(process.env);
  const { databaseUrl, dataDir } = settings;
  if (!databaseUrl && !existsSync(dataDir))
    console.error(
      `Creating a new database in ${dataDir}. If your server uses another, set DATA_DIR or DATABASE_URL.`,
    );

  const { openServices } = await import('../open-services');
  const opened = await openServices(settings).catch((error: unknown) => {
    if (databaseUrl || !(error instanceof SetupProblem)) throw error;
    throw new SetupProblem(
      `The embedded database in ${dataDir} is in use by a running server, and nothing was changed.\n` +
        'Stop the server, run this command, and start it again. On PostgreSQL (DATABASE_URL) the server can stay up.',
    );
  });
  try {
    return await work(opened.services);
  } finally {
    await opened.close();
  }
}
