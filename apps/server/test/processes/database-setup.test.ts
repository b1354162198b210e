import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { TLSSocket } from 'node:tls';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../../src/settings';
import { selfSignedCertificate } from '../support/certificate';
import { createStorage, POSTGRES_URL } from '../support/databases';
import { spawnServer } from '../support/process';
import { LABELS_MAIL, newTrip, startCluster } from './cluster';
import { PGBOUNCER, startPgBouncer } from './pgbouncer';

async function administer(...statements) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  for (const statement of statements) await client.query(statement);
  await client.end();
}

async function emptyDatabase() {
  const { env, remove } = await createStorage();
  onTestFinished(remove);
  const url = new URL(env.DATABASE_URL);
  const start = () => spawnServer({ ...env, PORT: '0', DATABASE_URL: url.href });
  return { url, start, name: url.pathname.slice(1), dataDir: env.DATA_DIR };
}

const oneLine = (words) => new RegExp(`exited with 1: [^\\n]*${words}[^\\n]*\\n$`);

/** Agrees to a client's request for TLS, as PostgreSQL does, and passes on what is inside. */
async function startTlsFront({ hostname, port }, certificate) {
  const front = createServer((socket) =>
    socket.once('data', () => {
      socket.write('S');
      const near = new TLSSocket(socket, { isServer: true, ...certificate });
      const far = connect(Number(port || 5432), hostname);
      near.on('error', () => {}).on('close', () => far.destroy());
      near.pipe(far.on('error', () => near.destroy())).pipe(near);
    }),
  );
  await once(front.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void front.close());
  return front.address().port;
}

test.each([
  ['SMTP_URL', 'smtps://user:pass#word@mail.example.com:465'],
  ['SMTP_URL', 'smtp://user:2024#word@mail.example.com'],
  ['SMTP_URL', 'smtp://me@example.com:pass#word@mail.example.com'],
  ['SMTP_URL', 'smtp://user:12/34@mail.example.com'],
  ['DATABASE_URL', 'postgres://user:pass?word@db.example.com/bags'],
])('%s=%s is told how to write its password', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} has a #.* as %23[^\\n]*$`));
});

test('an encoded password, and an @ in a user’s name, are accepted', () => {
  const SMTP_URL = 'smtps://me@example.com:pass%23word@mail.example.com:465';
  const DATABASE_URL = 'postgres://db.example.com:5432/bags?user=me@example.com';
  expect(readSettings({ SMTP_URL, DATABASE_URL })).toMatchObject({ smtpUrl: SMTP_URL });
});

describe.runIf(POSTGRES_URL)('an operator’s database', () => {
  test('a role without rights gets one line, whose remedy works', async () => {
    const { url, name, start } = await emptyDatabase();
    await administer(`create role ${name} login password 'secret'`);
    Object.assign(url, { username: name, password: 'secret' });
    const failure = await start().catch((error) => error.message);
    expect(failure).toMatch(oneLine('lacks rights'));

    await administer(failure.split('run: ')[1]);
    await (await start()).stop();
    await administer(`drop database ${name} with (force)`, `drop role ${name}`, `create database ${name}`);
  });

  test('one that is not in UTF-8 gets one line', async () => {
    const { name, start } = await emptyDatabase();
    await administer(
      `drop database ${name}`,
      `create database ${name} encoding 'LATIN1' locale 'C' template template0`,
    );
    await expect(start()).rejects.toThrow(oneLine('LATIN1.*--encoding=UTF8'));
  });

  test('a self-signed certificate gets one line, whose remedy works', async () => {
    const { url, start, dataDir } = await emptyDatabase();
    const certificate = selfSignedCertificate();
    url.host = `localhost:${await startTlsFront(url, certificate)}`;
    url.search = 'sslmode=require';
    await expect(start()).rejects.toThrow(oneLine('self-signed.*sslrootcert'));

    writeFileSync(join(dataDir, 'database.crt'), certificate.cert);
    url.search = `sslmode=verify-full&sslrootcert=${join(dataDir, 'database.crt')}`;
    expect(await (await start()).stop()).toBe(0);
  });

  test.runIf(PGBOUNCER || process.env.CI)('behind PgBouncer in session mode, a trip is booked', async () => {
    let pooler;
    const cluster = await startCluster({
      env: async ({ DATABASE_URL }) => ({ DATABASE_URL: (pooler = await startPgBouncer(DATABASE_URL)).url }),
    });
    onTestFinished(() => cluster.stop().then(pooler.stop));
    const trip = await newTrip(cluster);
    expect((await trip.pay()).body.status).toBe('labeled');
    await expect.poll(trip.subjects).toEqual([LABELS_MAIL]);
  });
});
