// Has the released server write a database, kills it with work in flight, and keeps the dump and its last answers.
// Usage: npx tsx apps/server/test/migration/make-fixture.ts <a built checkout of commit 2b114ad>
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { until } from '../../../../bench/lib/until';
import { startPostgres } from '../../../../scripts/lib/postgres.mjs';
import { SANDBOX_TOKEN } from '../support/client';
import { BOSTON, BOX, MIAMI, PASSWORD, PICKUP, TODAY } from '../support/travellers';
import { ANSWERS_FILE, DUMP_FILE, send } from './fixture';

const { PROGRAM, spawnServer } = await import(resolve(process.argv[2], 'bench/lib/server.ts'));
const postgres = await startPostgres({ fsync: false });
const DATA_DIR = mkdtempSync(join(tmpdir(), 'luggage-fixture-'));
const env = { PORT: '0', RATE_LIMITS: 'off', SANDBOX_TOKEN, DATA_DIR, DATABASE_URL: postgres.url };
const server = await spawnServer(env);
execFileSync(process.execPath, [PROGRAM, 'tax', 'set', 'MA', '--shipping', '6.25', '--goods', '6.25'], {
  env,
});

const callerFor = (token?) => async (path, body?) => {
  const { status, answer } = await send(server.url, token, { path, body, key: randomUUID() });
  assert.equal(status, 200, `${path}: ${JSON.stringify(answer)}`);
  return answer;
};
const signUp = (name) =>
  callerFor()('/auth/signup', { email: `${name}@example.com`, password: PASSWORD, name: BOSTON.name });
const sandbox = (path, body?) => callerFor(SANDBOX_TOKEN)(`/sandbox${path}`, body);
const refuse = (call, rest = {}) => sandbox('/faults', { call, mode: 'refuse', ...rest });
const stall = (call, mode, parcel?) => sandbox('/faults', { call, mode, parcel, times: 1_000_000 });
const runJobs = () => sandbox('/clock', { now: TODAY });

await sandbox('/clock', { now: '2027-02-23T15:00:00Z' });
const tokens = {
  traveller: (await signUp('traveller')).accessToken,
  staff: (await signUp('staff')).accessToken,
};
await sandbox('/staff', { email: 'staff@example.com' });
const [call, staff] = [callerFor(tokens.traveller), callerFor(tokens.staff)];
const [from, to] = [await call('/addresses', BOSTON), await call('/addresses', MIAMI)];
const { items: products } = await call('/products');
const [weekender, meridian] = ['S1-WEEKENDER', 'S2-MERIDIAN-29'].map(
  (sku) => products.find((product) => product.sku === sku).id,
);
for (const terms of [
  { code: 'FIFTEEN', percentOff: 15, appliesTo: 'trip' },
  { code: 'TWENTY', amountOffCents: 2_000, appliesTo: 'trip' },
  { code: 'SHOP', percentOff: 10, appliesTo: 'shop' },
])
  await sandbox('/promos', { ...terms, validUntil: '2027-12-31', maxUses: 50 });

const trips = {};
const orders = {};
/** Keyed requests, which an app may repeat after the upgrade. */
const requests = {};
function sendKeyed(name, path, body) {
  requests[name] = { path, body, key: randomUUID() };
  return send(server.url, tokens.traveller, requests[name]).catch(() => null);
}

const BAGS = [
  { ...BOX, nickname: 'Zoë’s boots', heightIn: 12.5, weightLb: 40.3 },
  { kind: 'app_bag', bagModelId: weekender, weightLb: 18, declaredValueCents: 10_000 },
];
const DROPOFF = { collection: 'dropoff', shipDate: '2027-03-12' };
const MOVED = { ...PICKUP, pickupDate: '2027-03-15', pickupSpot: 'front_door', driverNote: 'Gate 4417' };
const read = (name) => call(`/trips/${trips[name]}`);

async function quote(name, { promoCode, ...changes } = {} as never) {
  const body = { fromAddressId: from.id, toAddressId: to.id, ...PICKUP, parcels: BAGS, ...changes };
  const { tripId, quotes } = await call('/trips/quote', body);
  trips[name] = tripId;
  const quoteId = quotes[0].id;
  const { totalCents } = promoCode ? await call('/promo/validate', { code: promoCode, quoteId }) : quotes[0];
  return {
    quoteId,
    paymentMethodRef: 'test_card',
    expectedTotalCents: totalCents,
    acceptedTerms: true,
    promoCode,
  };
}
async function pay(name, changes?) {
  const payment = await quote(name, changes);
  return (await sendKeyed(`pay: ${name}`, `/trips/${trips[name]}/pay`, payment))?.answer;
}
const move = (name, body) => sendKeyed(`move: ${name}`, `/trips/${trips[name]}/collection`, body);
const cancel = (name) => call(`/trips/${trips[name]}/cancel`, {}).catch(() => null);

async function order(name, ids, promoCode?) {
  const cart = {
    lines: ids.map((bagModelId) => ({ bagModelId, qty: 1 })),
    shipToAddressId: from.id,
    promoCode,
  };
  const { dueNowCents } = await call('/orders/preview', cart);
  const body = { ...cart, paymentMethodRef: 'test_card', expectedTotalCents: dueNowCents };
  orders[name] = (await sendKeyed(`order: ${name}`, '/orders', body))?.answer.orders?.[0].id;
}
async function balanceDue(name) {
  await order(name, [meridian]);
  await staff(`/admin/orders/${orders[name]}/request-balance`, {});
}
async function payBalance(name) {
  const { balanceCents } = await call(`/orders/${orders[name]}`);
  const body = { paymentMethodRef: 'test_card', expectedTotalCents: balanceCents };
  await sendKeyed(`balance: ${name}`, `/orders/${orders[name]}/pay-balance`, body);
}
const cancelOrder = (name) => call(`/orders/${orders[name]}/cancel`, {});

// Trips whose day has come by the time of the stop.
await pay('delivered', { pickupDate: '2027-02-24' });
await pay('in transit', { pickupDate: '2027-03-08' });
for (const name of ['missed', 'left behind']) {
  const { pickupConfirmation } = await pay(name, { pickupDate: '2027-03-08' });
  await sandbox('/missed-pickups', { confirmation: pickupConfirmation });
}
await sandbox('/clock', { now: '2027-03-08T16:00:00Z' });
const [{ trackingNumber }] = (await read('left behind')).parcels;
await sandbox('/scans', { trackingNumber, kind: 'in_transit' });
await runJobs();

// An account that has been deleted leaves its payments behind.
const gone = (await signUp('gone')).accessToken;
{
  const call = callerFor(gone);
  const [from, to] = [await call('/addresses', BOSTON), await call('/addresses', MIAMI)];
  const { tripId, quotes } = await call('/trips/quote', {
    fromAddressId: from.id,
    toAddressId: to.id,
    ...PICKUP,
    parcels: [BOX],
  });
  const payment = { paymentMethodRef: 'test_card', expectedTotalCents: quotes[0].totalCents };
  await call(`/trips/${tripId}/pay`, { ...payment, quoteId: quotes[0].id, acceptedTerms: true });
  await call(`/trips/${tripId}/cancel`, {});
  const deleted = await send(server.url, gone, {
    method: 'DELETE',
    path: '/account',
    body: { confirm: 'DELETE' },
  });
  assert.equal(deleted.status, 200);
}

// Work that has ended.
const [counter] = (await call(`/locations?zip=${BOSTON.zip}`)).items.filter(({ kind }) => kind === 'staffed');
await quote('quoted');
await refuse('buyLabel');
await pay('refused', { promoCode: 'FIFTEEN' });
await pay('booked', { promoCode: 'FIFTEEN', needBy: '2027-03-20' });
await pay('drop-off', { ...DROPOFF, location: { id: counter.id, zip: counter.zip }, promoCode: 'TWENTY' });
await pay('moved');
await move('moved', MOVED);
for (const name of ['switched', 'switched and cancelled']) {
  await pay(name, { promoCode: 'TWENTY' });
  await move(name, DROPOFF);
}
await pay('cancelled', { promoCode: 'FIFTEEN' });
for (const name of ['cancelled', 'switched and cancelled']) await cancel(name);
await pay('half-cancelled', { parcels: [...BAGS, BOX], promoCode: 'FIFTEEN' });
await refuse('voidLabel', { parcel: 2 });
await cancel('half-cancelled');

await order('paid', [weekender], 'SHOP');
await order('deposit paid', [meridian]);
await order('shipped', [weekender]);
await staff(`/admin/orders/${orders['shipped']}/ship`, {});
await order('half of a mixed cart', [weekender, meridian], 'SHOP');
await cancelOrder('half of a mixed cart');
await refuse('authorize');
await order('declined', [weekender], 'SHOP');
for (const name of ['balance due', 'balance paid', 'refunded', 'refunding', 'paying balance'])
  await balanceDue(name);
for (const name of ['balance paid', 'refunded', 'refunding']) await payBalance(name);
await cancelOrder('refunded');

// Work that waits for staff.
await pay('refund flagged');
await refuse('refund', { times: 3 });
await cancel('refund flagged');
await until(
  'the flag',
  async () => (await runJobs(), (await staff('/admin/flags')).items.some(({ isReversal }) => isReversal)),
);
await refuse('sendMail');
await pay('mail flagged');
await until('the refusal', async () => (await read('mail flagged')).labelMail.state === 'failed');

// Work in flight. Later steps are stalled first, so that each request stops one step short of the one before.
const reaches = (name, field, value) =>
  until(`${name} to stall`, async () => trips[name] && (await read(name))[field] === value);
for (const name of ['refunding', 'switching', 'calling off', 'voiding', 'moving']) await pay(name);
await runJobs();
await stall('sendMail', 'fail');
await stall('refund', 'lose_reply');
for (const name of ['cancelPickup', 'release']) await stall(name, 'fail');
await cancel('refunding');
await cancelOrder('refunding');
await move('switching', DROPOFF);
await move('calling off', MOVED);
await pay('mailing');
await stall('voidLabel', 'lose_reply', 2);
void cancel('voiding');
await until('the first void', async () => (await read('voiding')).parcels[0].status === 'voided');
await refuse('capture');
await pay('undoing', { promoCode: 'FIFTEEN' });

await stall('capture', 'lose_reply');
const captures = async () =>
  (await sandbox('/ledger')).payments.filter(({ state }) => state === 'captured').length;
const earlier = await captures();
void pay('at capture', { promoCode: 'FIFTEEN' });
void order('paying', [weekender, meridian], 'SHOP');
void payBalance('paying balance');
await until('three captures', async () => (await captures()) === earlier + 3);
await stall('schedulePickup', 'lose_reply');
void move('moving', MOVED);
await reaches('moving', 'activity', 'rescheduling');
void pay('at pickup', { promoCode: 'TWENTY' });
await reaches('at pickup', 'paymentStep', 'pickup');
await stall('buyLabel', 'fail', 2);
void pay('at labels', DROPOFF);
await reaches('at labels', 'paymentStep', 'labels');
await stall('authorize', 'lose_reply');
void pay('at authorize');
await reaches('at authorize', 'paymentStep', 'authorize');

const answers = [];
async function keep(user, path) {
  const answer = await callerFor(tokens[user])(path);
  answers.push({ user, path, answer });
  return answer;
}
// Tracking goes first, since asking for it changes when the trip was last checked.
for (const name of ['delivered', 'in transit'])
  await keep('traveller', `/parcels/${(await read(name)).parcels[0].id}/tracking`);
for (const id of Object.values(trips)) await keep('traveller', `/trips/${id}`);
for (const path of ['/account', '/addresses', '/my-bags', '/products', '/orders', '/trips?scope=past'])
  await keep('traveller', path);
for (const path of ['/admin/flags', '/admin/activity']) await keep('staff', path);
const stoppedAt = (await read('booked')).asOf;
await server.stop('SIGKILL');

const options = ['--inserts', '--no-owner', '--no-privileges', postgres.url];
const dump = execFileSync('pg_dump', options, { encoding: 'utf8', maxBuffer: 1e8 });
// Lines that start with a backslash are for psql.
writeFileSync(DUMP_FILE, brotliCompressSync(dump.replace(/^\\.*\n/gm, '')));
writeFileSync(
  ANSWERS_FILE,
  brotliCompressSync(JSON.stringify({ stoppedAt, trips, orders, requests, answers })),
);
rmSync(DATA_DIR, { recursive: true });
process.exit(0);
