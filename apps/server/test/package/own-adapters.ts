// Run by scripts/check-package.ts, with a folder that has the package installed. It does what an operator would.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { Api } from '../../../../bench/lib/api';
import { Random } from '../../../../bench/lib/random';
import { PASSWORD, paymentFor, randomAddress, randomQuote } from '../../../../bench/lib/travellers';
import { freePort, startPostgres } from '../../../../scripts/lib/postgres.mjs';
import { openDatabase } from '../../src/db/database';
import { startMailServer } from '../labels/mail-server';
import { createStorage } from '../support/databases';
import { takeCode } from '../support/inboxes';
import { startProviderService } from './provider-service';

const folder = process.argv[2];
const postgresUrl = (await startPostgres({ fsync: false })).url;
const [ours, theirs] = [await createStorage(postgresUrl), await createStorage(postgresUrl)];
const db = await openDatabase({
  dataDir: theirs.env.DATA_DIR,
  databaseUrl: theirs.env.DATABASE_URL,
  databasePool: 5,
});
await db.migrate(async () => {});
const [provider, mail, port] = [await startProviderService(db), await startMailServer(), await freePort()];

function start(program, options, env = {}) {
  const child = spawn(join(folder, 'node_modules/.bin', program), options.split(' '), {
    cwd: folder,
    env: { ...process.env, PROVIDER_URL: provider.url, ...env },
    stdio: 'inherit',
  });
  process.on('exit', () => child.kill());
  return { child, exitCode: once(child, 'exit').then(([code]) => code) };
}

async function until(what, check) {
  for (let waits = 0; waits < 300; waits++) {
    const found = await check();
    if (found) return found;
    await setTimeout(200);
  }
  assert.fail(`Gave up waiting for ${what}`);
}

async function signUp(url, random) {
  const email = `${randomUUID()}@example.com`;
  const { accessToken, user } = await new Api(url).call('signUp', {
    body: { email, password: PASSWORD, name: 'Ada Marsh' },
  });
  const api = new Api(url, accessToken);
  await api.call('confirmEmailChange', { body: { code: await takeCode(email) } });
  const addresses = [];
  while (addresses.length < 2) {
    const { id } = await api.call('addAddress', { body: randomAddress(random) });
    const { days } = await api.call('getCollectionOptions', { query: { addressId: id } });
    addresses.push({ id, pickupDays: days.slice(1).map(({ date }) => date) });
  }
  return { api, email, addresses, id: user.id };
}

cpSync(join(folder, 'node_modules/luggage-shipping/examples/http-adapter'), folder, { recursive: true });
const strictly = '--noEmit --strict --allowJs --checkJs --module nodenext --types node --skipLibCheck';
assert.equal(
  await start('tsc', `${strictly} adapter.mjs`).exitCode,
  0,
  'The adapter fits the exported types',
);
assert.equal(await start('vitest', 'run adapter.test.mjs').exitCode, 0, 'The adapter passes the contracts');

const production = {
  ...ours.env,
  MODE: 'production',
  PORT: `${port}`,
  SMTP_URL: mail.url,
  SECRET: randomUUID(),
  PUBLIC_URL: 'https://bags.example.com',
  LOG_LEVEL: 'warn',
};
assert.equal(await start('luggage-shipping', 'serve', production).exitCode, 1, 'Stand-ins are refused');

const modules = { CARRIER_MODULE: './adapter.mjs', PROCESSOR_MODULE: './adapter.mjs' };
const server = start('luggage-shipping', 'serve', { ...production, ...modules });
const url = `http://127.0.0.1:${port}`;
await until('the server', () =>
  fetch(`${url}/api/health`).then(
    ({ ok }) => ok,
    () => false,
  ),
);

const random = new Random('adapters');
const traveller = await signUp(url, random);
const methods = await traveller.api.call('listPaymentMethods', {});
assert.deepEqual(methods, {
  items: [{ ref: 'visa_4242', name: 'Visa ending 4242', note: null }],
  notice: null,
});
const quoted = await traveller.api.call('quoteTrip', randomQuote(traveller, random, 2));
const payment = paymentFor(quoted, quoted.quotes[0]);
payment.body.paymentMethodRef = methods.items[0].ref;
const trip = await traveller.api.call('payForTrip', payment);
assert.deepEqual(
  [trip.status, trip.carrierName, trip.carrierNotice, trip.paymentNotice],
  ['labeled', 'Example Parcel', null, null],
);

const { payments, labels } = await provider.ledger();
assert.deepEqual([payments.at(-1).state, payments.at(-1).amountCents], ['captured', trip.totalCents]);
assert.equal(provider.requests.findLast(({ call }) => call === 'authorize').customerId, traveller.id);
for (const parcel of trip.parcels)
  assert.ok(labels.some((label) => label.trackingNumber === parcel.trackingNumber));
const receipt = await until('the labels', () =>
  mail.received.find(({ attachments }) => attachments.length > 0),
);
assert.doesNotMatch(receipt.text, /no money|sample/i);

server.child.kill();
await Promise.all([server.exitCode, db.close()]);
await Promise.all([ours.remove(), theirs.remove()]);
console.log('Booked a trip in production mode through an adapter outside the package');
// The printing thread would keep this process alive.
process.exit(0);
