// Opens a database that the released version really wrote. `make-fixture.ts` says what it holds.
import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openDatabase } from '../../src/db/database';
import { startServer } from '../../src/server';
import { readSettings } from '../../src/settings';
import { discrepancies, liveBags } from '../support/books';
import { clientOf } from '../support/client';
import { controlsOf, TEST_SETTINGS } from '../support/controls';
import { createStorage } from '../support/databases';
import { confirmed } from '../support/plans';
import { BOX, PASSWORD, PICKUP } from '../support/travellers';
import { ANSWERS_FILE, DUMP_FILE, send } from './fixture';

const unpack = (file) => brotliDecompressSync(readFileSync(file)).toString();
const released = JSON.parse(unpack(ANSWERS_FILE));
const EMAIL = 'traveller@example.com';

/** Where today's rules give another answer on purpose. */
const CORRECTED = {
  // A voided bag is no delivery problem, and the others can still be cancelled.
  'half-cancelled': (trip) => ({
    status: 'labeled',
    refundableCents: trip.totalCents - trip.refund.amountCents,
  }),
  // A bag's share is owed as soon as its label is void.
  voiding: ({ totalCents, parcels: [{ shareCents }] }) => ({
    refund: { amountCents: shareCents, state: 'pending' },
    refundableCents: totalCents - shareCents,
  }),
  // A delivery date is shown only while it can come true, and the carrier is asked again about unscanned bags.
  missed: () => ({ estDeliveryDate: null, checkedAt: expect.any(String) }),
  'left behind': () => ({ checkedAt: expect.any(String) }),
};

let server, traveller, staff;

beforeAll(async () => {
  const { env, remove } = await createStorage();
  rmSync(join(env.DATA_DIR, 'database'), { recursive: true, force: true });
  const db = await openDatabase({ dataDir: env.DATA_DIR, databaseUrl: env.DATABASE_URL, databasePool: 2 });
  await db.runSql(unpack(DUMP_FILE));
  await db.runSql('update sandbox.state set clock_offset_ms = $1', [
    Date.parse(released.stoppedAt) - Date.now(),
  ]);
  await db.close();

  const { url, services, stop } = await startServer(readSettings({ ...TEST_SETTINGS, ...env }));
  server = { ...controlsOf(url, env.DATA_DIR), services, stop: () => stop().then(remove) };
  const signIn = async (email) =>
    clientOf(
      url,
      (await server.anonymous.call('signIn', { body: { email, password: PASSWORD } })).accessToken,
    );
  [traveller, staff] = [await signIn(EMAIL), await signIn('staff@example.com')];
});
afterAll(() => server.stop());

const on = (name) => ({ params: { id: released.trips[name] } });
const trip = (name) => traveller.call('getTrip', on(name));
const trips = () => Promise.all(Object.keys(released.trips).map(trip));
const orders = async () => (await traveller.call('listOrders')).items;
const rowsOf = async (query) => (await server.services.db.runSql(query)).rows;

const booksAgree = () =>
  expect
    .poll(async () => {
      await server.services.jobs.runWaiting();
      return discrepancies(await server.ledger(), await trips(), await orders());
    })
    .toEqual([]);

async function expectPromoUses(uses) {
  const wanted = Object.entries(uses).map(([code, count]) => ({ code, count, used_count: count }));
  const query = 'select code, count, used_count from promo_uses join promo_codes using (code) order by code';
  expect(await rowsOf(query)).toEqual(wanted);
}

// These run in order, on one database. The providers stay stalled until the second clears their faults.
test('every answer keeps its fields and values', async () => {
  for (const { user, path, answer } of released.answers) {
    const name = Object.keys(released.trips).find((name) => path === `/trips/${released.trips[name]}`);
    const timeless = JSON.parse(JSON.stringify(answer, (key, value) => (key === 'asOf' ? undefined : value)));
    const now = await send(server.url, { traveller, staff }[user].token, { path });
    // Staff now also hear of the bag that was left behind.
    if (path === '/admin/flags')
      now.answer.items = now.answer.items.filter(({ kind }) => kind !== 'left_behind');
    expect.soft(now.answer, name ?? path).toMatchObject({ ...timeless, ...CORRECTED[name]?.(answer) });
  }
  const label = await traveller.call('getLabel', { params: { id: (await trip('booked')).parcels[0].id } });
  expect(label.subarray(0, 5).toString()).toBe('%PDF-');
});

test('work that was in flight ends with nobody asking, and each key keeps its answer', async () => {
  await server.sandbox.call('clearFaults');
  for (const { id, actions, retrying } of (await staff.call('listFlags')).items)
    if (actions.includes('retry') && !retrying) await staff.call('retryFlag', { params: { id } });
  await booksAgree();

  const paying = ['at authorize', 'at labels', 'at pickup', 'at capture'];
  for (const name of paying)
    expect(await trip(name)).toMatchObject({
      status: 'labeled',
      totalCents: released.requests[`pay: ${name}`].body.expectedTotalCents,
    });
  expect(await trip('moving')).toMatchObject({ pickupDate: '2027-03-15', driverNote: 'Gate 4417' });
  expect(await trip('voiding')).toMatchObject({ status: 'cancelled' });
  expect((await trip('left behind')).parcels).toMatchObject([{ leftBehind: false }, { leftBehind: true }]);
  expect(
    (await orders())
      .slice(0, 4)
      .map(({ status }) => status)
      .sort(),
  ).toEqual(['balance_paid', 'deposit_paid', 'paid', 'refunded']);
  await expectPromoUses({ FIFTEEN: 3, SHOP: 3, TWENTY: 3 });

  const ledger = await server.ledger();
  const refused = {
    'pay: refused': 'label_failed',
    'pay: undoing': 'payment_declined',
    'order: declined': 'payment_declined',
  };
  for (const [name, request] of Object.entries(released.requests))
    expect.soft((await send(server.url, traveller.token, request)).answer.code, name).toBe(refused[name]);
  expect(await server.ledger()).toEqual(ledger);
});

test('e-mails that were waiting are sent once', async () => {
  await expect
    .poll(() =>
      server.services.jobs.runWaiting().then(() => rowsOf(`select kind from mails where status <> 'sent'`)),
    )
    .toEqual([]);
  const mails = await server.mailsTo(EMAIL);
  const WAITING = [
    [/labels/, ['mailing', 'mail flagged', 'at authorize', 'at labels', 'at pickup', 'at capture']],
    [/cancelled/, ['refunding', 'voiding']],
    [/moved/, ['calling off', 'moving']],
    [/drop-off/, ['switching']],
    [null, ['booked', 'moved', 'cancelled', 'delivered', 'missed', 'undoing']],
  ];
  for (const [pattern, names] of WAITING)
    for (const name of names) {
      const { reference } = await trip(name);
      const subjects = mails.map(({ subject }) => subject).filter((subject) => subject.includes(reference));
      expect.soft(subjects, name).toEqual(pattern ? [expect.stringMatching(pattern)] : []);
    }
  for (const { text } of mails) expect(text).not.toMatch(/undefined|NaN|null/);
});

test('migrated trips can be changed on their own terms', async () => {
  async function change(name, body) {
    const preview = await traveller.call('previewChange', { ...on(name), body });
    return {
      ...preview,
      ...(await traveller.call('changeTrip', confirmed(released.trips[name], body, preview))),
    };
  }
  async function addBag(name) {
    const [first, ...rest] = liveBags(await trip(name)).map(({ id }) => ({ id }));
    return change(name, { parcels: [{ ...first, weightLb: 48 }, ...rest, BOX] });
  }
  for (const name of ['booked', 'at capture', 'half-cancelled']) {
    const { subtotalCents, discountCents, taxCents } = await addBag(name);
    expect(discountCents).toBe(Math.round((subtotalCents * 15) / 100));
    expect(taxCents).toBe(Math.round((subtotalCents - discountCents) * 0.0625));
  }
  for (const name of ['drop-off', 'switched', 'at pickup'])
    expect((await addBag(name)).discountCents).toBe(2_000);
  for (const name of ['moved', 'moving', 'calling off']) await addBag(name);

  const collection = { ...PICKUP, pickupDate: '2027-03-12' };
  expect((await change('missed', { collection })).differenceCents).toBe(0);
  expect((await change('switching', { collection })).differenceCents).toBeGreaterThan(0);
  const [{ id }] = (await trip('left behind')).parcels;
  expect((await change('left behind', { parcels: [{ id }] })).differenceCents).toBeLessThan(0);
  await booksAgree();
});

test('migrated trips and orders can be cancelled for all that was paid', async () => {
  for (const { id, status } of await trips())
    if (status === 'labeled')
      expect((await traveller.call('cancelTrip', { params: { id } })).status).toBe('cancelled');
  for (const { id, status } of await orders())
    if (status !== 'shipped') await traveller.call('cancelOrder', { params: { id } });
  await booksAgree();
  await expectPromoUses({ FIFTEEN: 0, SHOP: 0, TWENTY: 0 });
});
