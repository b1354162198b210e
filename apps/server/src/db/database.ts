import { AsyncLocalStorage } from 'node:async_hooks';
import type { Settings } from '../settings';
import type { Driver, Orm, CurrentConnection } from './driver';

export interface Database extends Pick<Driver<unknown>, 'runSql' | 'migrate' | 'diskIsFull' | 'close'> {
  /** Its statements join the transaction that the calling code is in, if any. */
  orm: Orm;
  embedded: boolean;
  /** Inside another transaction, it joins that one. */
  transaction<Result>(work: () => Promise<Result>): Promise<Result>;
  inTransaction(): boolean;
  /** Outside a transaction, it calls at once. */
  afterCommit(callback: () => void): void;
}

interface OpenTransaction<Connection> {
  /** Cleared at the end, since timers started inside the transaction keep seeing this record. */
  connection: Connection | undefined;
  afterCommit: (() => void)[];
}

async function assemble<Connection>(
  embedded: boolean,
  open: (current: CurrentConnection<Connection>) => Driver<Connection> | Promise<Driver<Connection>>,
): Promise<Database> {
  const storage = new AsyncLocalStorage<OpenTransaction<Connection>>();
  const current: CurrentConnection<Connection> = () => storage.getStore()?.connection;
  const driver = await open(current);
  return {
    ...driver,
    embedded,
    inTransaction: () => current() !== undefined,

    async transaction(work) {
      if (current()) return work();
      const afterCommit: (() => void)[] = [];
      const result = await driver.inTransaction((connection) => {
        const record: OpenTransaction<Connection> = { connection, afterCommit };
        return storage.run(record, work).finally(() => (record.connection = undefined));
      });
      for (const callback of afterCommit) callback();
      return result;
    },

    afterCommit(callback) {
      if (current()) storage.getStore()?.afterCommit.push(callback);
      else callback();
    },
  };
}

export async function openDatabase(
  settings: Pick<Settings, 'databaseUrl' | 'databasePool' | 'dataDir'>,
): Promise<Database> {
  const { databaseUrl, databasePool, dataDir } = settings;
  if (databaseUrl) {
    const { openPostgres } = await import('./postgres');
    return assemble(false, (current: Parameters<typeof openPostgres>[2]) =>
      openPostgres(databaseUrl, databasePool, current),
    );
  }
  const { openEmbedded } = await import('./embedded');
  return assemble(true, (current: Parameters<typeof openEmbedded>[1]) => openEmbedded(dataDir, current));
}
