import { createHash, randomUUID } from 'node:crypto';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { openDatabase } from '../../src/db/database';
import { MIGRATIONS_FOLDER } from '../../src/paths';

/** With this set, the tests run on that PostgreSQL server, each file in a database of its own. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

const migrations = readdirSync(MIGRATIONS_FOLDER)
  .filter((name) => name.endsWith('.sql'))
  .map((name) => readFileSync(join(MIGRATIONS_FOLDER, name)));
const journal = readFileSync(join(MIGRATIONS_FOLDER, 'meta/_journal.json'));
const version = createHash('sha256')
  .update(Buffer.concat([journal, ...migrations]))
  .digest('hex')
  .slice(0, 12);
const template = join(MIGRATIONS_FOLDER, `../../../.cache/database-${version}`);

/** Copying a migrated embedded database is much quicker than making one. */
export async function prepareTemplate() {
  if (POSTGRES_URL || existsSync(template)) return;
  const db = await openDatabase({ dataDir: `${template}.new`, databaseUrl: undefined, databasePool: 2 });
  await db.migrate(async () => {});
  await db.close();
  renameSync(`${template}.new`, template);
}

async function administer(serverUrl, statement) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database and data folder, as the settings that name them. */
export async function createStorage(serverUrl = POSTGRES_URL) {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'luggage-test-'));
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (serverUrl) await administer(serverUrl, `create database ${name}`);
  else cpSync(template, DATA_DIR, { recursive: true });
  return {
    env: { DATA_DIR, DATABASE_URL: serverUrl && new URL(name, serverUrl).href },
    async remove() {
      rmSync(DATA_DIR, { recursive: true, force: true });
      if (serverUrl) await administer(serverUrl, `drop database ${name} with (force)`);
    },
  };
}

/** A migrated database with no server round it. */
export async function openTestDatabase() {
  const { env, remove } = await createStorage();
  const db = await openDatabase({ dataDir: env.DATA_DIR, databaseUrl: env.DATABASE_URL, databasePool: 10 });
  await db.migrate(async () => {});
  return { db, close: () => db.close().then(remove) };
}
