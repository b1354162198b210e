import { Clock } from './clock';
import { openDatabase } from './db/database';
import { generatedSecret } from './db/secret';
import { features } from './features';
import { Background } from './jobs/background';
import { Jobs } from './jobs/jobs';
import { createLog } from './log';
import { openProviders, type OpenProviders } from './providers';
import type { Services } from './services';
import type { Settings } from './settings';

export interface OpenServices extends Pick<OpenProviders, 'sandbox'> {
  services: Services;
  close(): Promise<void>;
}

/** Opens, migrates and seeds the database. It starts no job and serves nothing, so commands use it too. */
export async function openServices(settings: Settings): Promise<OpenServices> {
  const log = createLog(settings.logLevel);
  const db = await openDatabase(settings);
  const background = new Background(log);
  const jobs = new Jobs(db, background);
  const reversalListeners = features.flatMap((feature) => feature.reversalListeners ?? []);
  const base = { settings, secret: '', db, clock: new Clock(), log, jobs, background, reversalListeners };
  const { sandbox, carrier, payments, mailer, ...providers } = await openProviders(base).catch(
    async (error: unknown) => {
      await db.close();
      throw error;
    },
  );
  const services: Services = { ...base, carrier, payments, mailer };

  async function close(): Promise<void> {
    await background.stop();
    await jobs.stop();
    providers.close();
    await db.close();
  }

  try {
    await db.migrate(async () => {
      await jobs.install();
      services.secret = settings.secret ?? (await generatedSecret(db));
      for (const feature of features) await feature.seed?.(services);
    });
  } catch (error) {
    await close();
    throw error;
  }
  return { services, sandbox, close };
}
