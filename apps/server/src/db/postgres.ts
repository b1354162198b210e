import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { MIGRATIONS_FOLDER } from '../paths';
import { DatabaseDown, type Driver, type CurrentConnection } from './driver';
import { connectOrExplain, explainRefusal, requireUtf8, withPlainSslMode } from './postgres-setup';

const START_UP_LOCK = 7_420_001;
/** The database ends a slow statement itself, so that one answered with 503 can never commit later. */
const STATEMENT_LIMIT_MS = 9_000;
/** A server that vanishes closes no connection. Without a limit, its queries would fill the pool for many minutes. */
const SILENCE_LIMIT_MS = 10_000;
const DISK_FULL = '53100';
/** Only a write shows a full disk, and some still fit, so one refusal counts for this long. */
const DISK_FULL_MS = 30_000;

/**
 * What the code relies on, whatever the server, the role or the URL's `options` say. It is set once connected, since
 * PgBouncer refuses start-up parameters. Compiling a query (JIT) takes longer than any of ours runs. LZ4, where the
 * server has it, packs quotes and labels in a fraction of the default's time.
 */
const sessionSettings = (statementLimitMs: number): string => `
  set datestyle = 'ISO, MDY';
  set timezone = 'UTC';
  set default_transaction_isolation = 'read committed';
  set jit = off;
  select set_config(name, 'lz4', false) from pg_settings
    where name = 'default_toast_compression' and 'lz4' = any(enumvals);
  set statement_timeout = ${statementLimitMs};
  set idle_in_transaction_session_timeout = ${SILENCE_LIMIT_MS}`;

function isDatabaseDown(error: unknown): boolean {
  return error instanceof DatabaseDown || (error instanceof Error && error.cause instanceof DatabaseDown);
}

export function openPostgres(
  url: string,
  poolSize: number,
  current: CurrentConnection<pg.PoolClient>,
): Driver<pg.PoolClient> {
  const connectionString = withPlainSslMode(url);
  const connection = { connectionString, connectionTimeoutMillis: 5_000, keepAlive: true };
  const pool = new pg.Pool({
    ...connection,
    max: poolSize,
    idleTimeoutMillis: 60_000,
    query_timeout: SILENCE_LIMIT_MS,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- the pool awaits it, though its types say void
    onConnect: (client) => client.query(sessionSettings(STATEMENT_LIMIT_MS)),
  });
  // A dropped connection fails its own query. Unheard, the event would also end the process.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  let diskFullUntil = 0;
  /** Lost connections, shutdowns, exhausted resources and deadlocks: all pass, so the caller should try again. */
  function rethrow(error: unknown): never {
    const code = error instanceof pg.DatabaseError ? error.code : undefined;
    if (code === DISK_FULL) diskFullUntil = Date.now() + DISK_FULL_MS;
    const passing = code === undefined || /^(08|40|53|55P03|57)/.test(code);
    throw passing ? new DatabaseDown('The database did not answer', { cause: error }) : error;
  }

  const query = (config: pg.QueryConfig | string, values?: unknown[]): Promise<pg.QueryResult> =>
    (current() ?? pool).query(config, values).catch(rethrow);

  // pg-boss has a handful of long statements; naming them saves planning each one every time.
  const statementNames = new Map<string, string>();
  function nameOf(text: string): string {
    if (!statementNames.has(text)) statementNames.set(text, `job_${statementNames.size}`);
    return statementNames.get(text) ?? '';
  }

  return {
    orm: drizzle({ client: { query } as unknown as pg.Pool, casing: 'snake_case' }),
    runSql: (text, values) => (values?.length ? query({ text, name: nameOf(text) }, values) : query(text)),

    async inTransaction(work) {
      const client = await pool.connect().catch(rethrow);
      let broken = false;
      try {
        await client.query('begin').catch(rethrow);
        const result = await work(client);
        await client.query('commit').catch(rethrow);
        return result;
      } catch (error) {
        // Closing a connection rolls back too, and does not wait for a server that is gone.
        broken = isDatabaseDown(error);
        if (!broken) await client.query('rollback').catch(() => (broken = true));
        throw error;
      } finally {
        client.release(broken);
      }
    },

    async migrate(setUp) {
      // Not from the pool, since a migration, or the wait for another's, may take any time.
      const client = await connectOrExplain(connection);
      try {
        await requireUtf8(client);
        await client.query(sessionSettings(0));
        await client.query('select pg_advisory_lock($1)', [START_UP_LOCK]);
        await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_FOLDER });
        await setUp();
      } catch (error) {
        throw explainRefusal(error, client);
      } finally {
        // Ending the connection frees the lock.
        await client.end();
      }
    },

    diskIsFull: () => Date.now() < diskFullUntil,
    close: () => pool.end(),
  };
}
