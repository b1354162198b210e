// Sets itself up, then runs every suite. `npm test -- api browser` runs only those named.
import { spawnSync } from 'node:child_process';
import { findChromium } from './lib/chromium.mjs';
import { findPostgres, startPostgres } from './lib/postgres.mjs';
import { buildServer, buildWeb, install, root, run } from './lib/steps.mjs';

function ensureChromium() {
  if (findChromium()) return;
  const { status } = spawnSync('npx playwright install chromium', {
    shell: true,
    stdio: 'inherit',
    cwd: root,
  });
  if (status === 0) return;
  console.error(
    'The browser tests need Chromium. Install it (on Debian: apt-get install chromium), or set CHROMIUM_PATH.',
  );
  process.exit(1);
}

/** These open no database, so the `api` suite's run of them is enough. */
const WITHOUT_DATABASE =
  '**/{http/web,labels/{mailer,printing,typeface},providers/{calendar,installed,locations,tariff}}.test.ts';

/** Long runs of our own logic. When the `postgres` suite follows, the `api` suite leaves them to it. */
const LONG_RUNS =
  '**/{admin/admin,labels/booking-mail,sharing/copies,shop/orders,trips/{every-trip-ends,faults-in-plans,model/model,schedule-properties}}.test.ts';

let postgresUrl = process.env.TEST_DATABASE_URL;

const SUITES = {
  api() {
    const postgresFollows = chosen.includes('postgres') && (postgresUrl || findPostgres());
    run(`npx vitest run ${postgresFollows ? `--exclude "${LONG_RUNS}"` : ''}`, {
      env: { TEST_DATABASE_URL: '' },
    });
  },

  async postgres() {
    if (!postgresUrl && findPostgres()) postgresUrl = (await startPostgres({ fsync: false })).url;
    if (postgresUrl)
      return run(`npx vitest run apps/server --exclude "${WITHOUT_DATABASE}"`, {
        env: { TEST_DATABASE_URL: postgresUrl },
      });
    console.log('Skipped: PostgreSQL was not found. Install it, or set PG_BIN or TEST_DATABASE_URL.');
    if (process.env.CI) process.exit(1);
  },

  phone: () => run('npx jest', { cwd: 'apps/mobile' }),

  async browser() {
    ensureChromium();
    await buildWeb();
    run('npx playwright test', { env: { TEST_DATABASE_URL: postgresUrl ?? '' } });
  },
};

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
if (chosen.some((name) => !Object.hasOwn(SUITES, name))) {
  console.error(`The suites are: ${Object.keys(SUITES).join(', ')}`);
  process.exit(1);
}

install();
await buildServer();
for (const name of chosen) {
  console.log(`\n== Tests: ${name}`);
  await SUITES[name]();
}
