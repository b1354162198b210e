import pg from 'pg';
import { describe, test } from 'vitest';
import { openDatabase } from '../../src/db/database';
import { POSTGRES_URL } from '../support/databases';
import { PASSWORD, TODAY } from '../support/travellers';
import { LABELS_MAIL, newTrip, startCluster } from './cluster';

async function startWithClient(onTestFinished, options?) {
  const cluster = await startCluster(options);
  const client = new pg.Client(cluster.databaseUrl);
  await client.connect();
  onTestFinished(() => client.end().then(cluster.stop));
  return {
    cluster,
    client,
    log: () => cluster.servers[0].output(),
    health: () => fetch(`${cluster.url}/api/health`).then(async (got) => [got.status, await got.json()]),
    signUp: (email) => cluster.anonymous.try('signUp', { body: { email, password: PASSWORD, name: 'Dana' } }),
  };
}

const failingTrigger = (event, code) => `
  create function fail() returns trigger language plpgsql as $$ begin raise ${code}; end $$;
  create trigger failing before ${event} execute function fail()`;

describe.skipIf(!POSTGRES_URL).concurrent('a PostgreSQL server that answers, but', () => {
  test('has a table locked: what was answered with 503 ends there too', async ({
    expect,
    onTestFinished,
  }) => {
    const { client, signUp } = await startWithClient(onTestFinished, {
      env: ({ DATABASE_URL }) => ({ DATABASE_URL: `${DATABASE_URL}?options=-c%20statement_timeout=0` }),
    });
    await client.query('begin; lock table users');
    const answers = await Promise.all([1, 2, 3].map((number) => signUp(`late${number}@example.com`)));
    expect(answers.map(({ status }) => status)).toEqual([503, 503, 503]);
    const waiting = `select from pg_locks where not granted and mode = 'RowExclusiveLock' and pid in
      (select pid from pg_stat_activity where datname = current_database() and query like '%insert into "users"%')`;
    expect((await client.query(waiting)).rows).toEqual([]);

    await client.query('commit');
    expect((await signUp('late1@example.com')).status).toBe(200);
    expect((await client.query('select email from users')).rows).toEqual([{ email: 'late1@example.com' }]);
  });

  test('writes dates day first: they keep their meaning', async ({ expect, onTestFinished }) => {
    let databaseUrl;
    const { cluster } = await startWithClient(onTestFinished, {
      async env({ DATABASE_URL }) {
        const client = new pg.Client(DATABASE_URL);
        await client.connect();
        await client.query(`alter database ${client.database} set datestyle = 'SQL, DMY'`);
        await client.end();
        databaseUrl = `${DATABASE_URL}?options=-c%20work_mem=5MB%20-c%20timezone=Asia/Kolkata`;
        return { DATABASE_URL: databaseUrl };
      },
    });
    const trip = await newTrip(cluster);
    await trip.pay();
    const { shipDate, createdAt } = await trip.read();
    expect([shipDate, createdAt.slice(0, 13)]).toEqual(['2027-03-11', TODAY.slice(0, 13)]);

    const db = await openDatabase({ databaseUrl, databasePool: 2, dataDir: '' });
    const theirsAndOurs = `select current_setting('work_mem') as theirs, current_setting('jit') as ours`;
    expect((await db.runSql(theirsAndOurs).finally(db.close)).rows).toEqual([{ theirs: '5MB', ours: 'off' }]);
  });

  test('gives out no jobs: health and the log say so, until it does', async ({ expect, onTestFinished }) => {
    const { cluster, client, health, log } = await startWithClient(onTestFinished);
    const trip = await newTrip(cluster);
    await client.query(failingTrigger('update on pgboss.job', 'insufficient_privilege'));
    await trip.pay();
    await expect.poll(health).toMatchObject([503, { code: 'jobs_stalled' }]);
    await expect.poll(log).toContain('The job queue cannot be read');
    expect(log().match(/"42501".*Fetching send-mail failed/g)).toHaveLength(1);

    await client.query('drop trigger failing on pgboss.job');
    await expect.poll(health).toEqual([200, { status: 'ok' }]);
    await expect.poll(trip.subjects).toEqual([LABELS_MAIL]);
  });

  test('has a full disk: health and the log say so', async ({ expect, onTestFinished }) => {
    const { client, health, log, signUp } = await startWithClient(onTestFinished);
    await client.query(failingTrigger('insert on users', 'disk_full'));
    expect((await signUp('dana@example.com')).status).toBe(503);
    expect(await health()).toMatchObject([503, { code: 'disk_full' }]);
    await expect.poll(log).toContain('The database’s disk is full');
  });
});
