import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { addMinutes } from '@luggage/core';
import { expect, test } from 'vitest';
import { agreement, newPromo } from '../support/plans';
import { useServer } from '../support/server';
import { BOSTON, boxes, MIAMI, PASSWORD, PICKUP } from '../support/travellers';
import { addPasskey, beginHandoff } from './handoffs';
import { codeSentBy } from './codes';
import { placesHolding } from './traces';

const server = useServer();

const remove = (traveller, confirm = 'DELETE') => traveller.try('deleteAccount', { body: { confirm } });
const rows = async (text, values?) => (await server.services.db.runSql(text, values)).rows;
const passMinutes = (minutes) =>
  server.setClock(addMinutes(server.services.clock.now(), minutes).toISOString());
const bookOneBag = (traveller, changes = {}) => traveller.book({ parcels: boxes(1), ...changes });

async function scan(traveller, { parcels: [parcel] }, kind) {
  await server.sandbox.call('addScan', { body: { trackingNumber: parcel.trackingNumber, kind } });
  await passMinutes(6);
  await traveller.call('trackParcel', { params: { id: parcel.id } });
}

async function buyBag(traveller) {
  const bag = (await traveller.call('listProducts')).items.find(({ series }) => series === 'I');
  const cart = { lines: [{ bagModelId: bag.id, qty: 1 }], shipToAddressId: traveller.fromAddressId };
  const { dueNowCents } = await traveller.call('previewOrder', { body: cart });
  const body = { ...cart, paymentMethodRef: 'test_card', expectedTotalCents: dueNowCents };
  const { orders } = await traveller.call('placeOrder', { body });
  return { bag, params: { id: orders[0].id } };
}

test('deletion needs the word, and waits until the carrier says that a trip is delivered', async () => {
  const traveller = await server.traveller();
  for (const typed of ['', 'delete', 'DELETE me']) expect((await remove(traveller, typed)).status).toBe(400);
  const trip = await bookOneBag(traveller);
  const refusal = (advice, needsSupport = false) => ({
    status: 409,
    body: { code: 'trip_active', message: expect.stringContaining(advice), tripId: trip.id, needsSupport },
  });

  expect(await remove(traveller)).toMatchObject(refusal('Cancel it'));
  await scan(traveller, trip, 'in_transit');
  expect(await remove(traveller)).toMatchObject(refusal('once they are delivered'));
  await scan(traveller, trip, 'exception');
  expect(await remove(traveller)).toMatchObject(refusal('Contact support', true));
  const { trackingNumber } = trip.parcels[0];
  await server.sandbox.call('addScan', { body: { trackingNumber, kind: 'delivered' } });
  await server.fault({ call: 'track', mode: 'fail' });
  expect((await remove(traveller)).body.code).toBe('carrier_unavailable');
  expect((await remove(traveller, ' DELETE ')).status).toBe(200);
});

test('deletion waits for a running payment, an unshipped order and its refund', async () => {
  const traveller = await server.traveller();
  await server.fault({ call: 'authorize', mode: 'delay', ms: 1_500, times: 1 });
  const buying = buyBag(traveller);
  await expect.poll(() => rows(`select id from attempts where status = 'running'`)).toHaveLength(1);
  expect((await remove(traveller)).body.code).toBe('work_in_progress');
  const { params } = await buying;
  expect((await remove(traveller)).body.code).toBe('order_open');

  await server.fault({ call: 'refund', mode: 'fail', times: 100 });
  await traveller.call('cancelOrder', { params });
  expect((await remove(traveller)).body.code).toBe('refund_pending');
  await server.sandbox.call('clearFaults');
  await passMinutes(1);
  await expect.poll(async () => (await remove(traveller)).status).toBe(200);
});

test('of a payment and a deletion sent together, exactly one succeeds', async () => {
  for (const lead of [0, 5, 20]) {
    const traveller = await server.traveller();
    const payment = traveller.payment(await traveller.quote({ parcels: boxes(1) }));
    const paying = traveller.try('payForTrip', payment);
    await new Promise((resolve) => setTimeout(resolve, lead));
    const answers = await Promise.all([paying, remove(traveller)]);
    expect(answers.map(({ status }) => `${String(status)[0]}xx`).sort()).toEqual(['2xx', '4xx']);
  }
});

test('erasure leaves no name, address or phone anywhere, and keeps the amounts', async () => {
  const name = 'Marisol Quintanilla';
  const person = { name, phone: '(617) 555-0199' };
  const traveller = await server.traveller({
    name,
    from: { ...BOSTON, ...person, line1: '9 Tamarack Row' },
    to: { ...MIAMI, ...person, line1: '77 Frangipani Way' },
  });
  const { email, user } = traveller;
  const nextEmail = 'marisol.next@example.com';
  const friend = 'marisols.friend@example.com';
  const words = ['Quintanilla', email, nextEmail, 'Tamarack', 'Frangipani', '555-0199', '6175550199', friend];
  const neighbour = await server.traveller();
  const neighboursTrip = await bookOneBag(neighbour);

  const out = { ...PICKUP, parcels: boxes(1), pickupSpot: 'front_door', driverNote: `Ring for ${name}` };
  const { code: promoCode } = await newPromo(server, { percentOff: 10 });
  const trip = await traveller.call('payForTrip', await agreement(traveller, { out, promoCode }));
  const copyTo = [{ email: friend, labels: true }];
  await traveller.call('setCopies', { params: { id: trip.id }, body: { copyTo } });
  const { token } = await traveller.call('shareTrip', { params: { id: trip.id } });
  await scan(traveller, trip, 'delivered');
  const { tripId: draftId } = await traveller.quote();
  const { bag, params } = await buyBag(traveller);
  await traveller.call('cancelOrder', { params });
  await traveller.call('addOwnedBag', { body: { bagModelId: bag.id, quantity: 2 } });
  await addPasskey(traveller);
  await beginHandoff(traveller, 'beginAddingPasskey');
  await traveller.call('contactSupport', { body: { message: `Call ${name} on ${person.phone}` } });
  await codeSentBy(server, nextEmail, () =>
    traveller.call('askForEmailChange', { body: { email: nextEmail, password: PASSWORD } }),
  );
  await passMinutes(1);
  const before = await placesHolding(server, words);
  expect(before).toEqual(
    expect.arrayContaining(
      ['users', 'addresses', 'trips', 'orders', 'mails'].map((table) => `public.${table}`),
    ),
  );
  expect(before.filter((place) => place.startsWith('mail/')).length).toBeGreaterThanOrEqual(5);

  await server.fault({ call: 'sendMail', mode: 'fail', times: 100 });
  await server.anonymous.call('askForPasswordReset', { body: { email } });
  const paymentsOfUser = () => rows('select * from ledger where user_id = $1 order by id', [user.id]);
  const payments = await paymentsOfUser();
  expect(payments.map((payment) => payment.amount_cents)).toEqual([
    trip.totalCents,
    bag.priceCents,
    bag.priceCents,
  ]);
  const mailIds = (await rows('select id from mails where user_id = $1', [user.id])).map(({ id }) => id);

  expect((await remove(traveller)).status).toBe(200);
  expect((await traveller.try('getAccount')).status).toBe(401);
  expect(
    (await server.anonymous.try('refresh', { body: { refreshToken: traveller.refreshToken } })).status,
  ).toBe(401);
  expect((await server.anonymous.try('signIn', { body: { email, password: PASSWORD } })).status).toBe(401);

  await passMinutes(1);
  await expect.poll(() => placesHolding(server, [...words, trip.parcels[0].id, draftId, token])).toEqual([]);
  expect(await placesHolding(server, mailIds)).toEqual(['public.stray_mails']);
  expect((await placesHolding(server, [user.id])).sort()).toEqual([
    'public.ledger',
    'public.orders',
    'public.users',
  ]);
  expect(await paymentsOfUser()).toEqual(payments);
  expect((await neighbour.trip(neighboursTrip.id)).from.line1).toBe(BOSTON.line1);
  expect(await server.mailsTo(neighbour.email)).toHaveLength(1);
});

test('the address can sign up again at once, and erasure leaves the new account alone', async () => {
  const traveller = await server.traveller();
  await remove(traveller);
  const body = { email: traveller.email, password: PASSWORD, name: 'Dana Again' };
  const { user } = await server.anonymous.call('signUp', { body });
  expect(user.id).not.toBe(traveller.user.id);
  await passMinutes(1);
  expect((await server.anonymous.call('signIn', { body })).user).toEqual(user);
});

test('a mail that lands during erasure, and a write that lands after it, are erased too', async () => {
  const traveller = await server.traveller({ name: 'Ignatius Featherstone' });
  const { id } = traveller.user;
  const rowsOfUser = (table) => rows(`select id from ${table} where user_id = $1`, [id]);
  await server.fault({ call: 'sendMail', mode: 'delay', ms: 1_500, times: 1 });
  await server.fault({ call: 'sendMail', mode: 'lose_reply' });
  await server.anonymous.call('askForPasswordReset', { body: { email: traveller.email } });
  const [mail] = await rowsOfUser('mails');
  await expect.poll(() => rows('select id from sandbox.faults where times_left > 0')).toEqual([]);
  await remove(traveller);
  await passMinutes(1);
  await expect.poll(() => existsSync(join(server.dataDir, 'mail', `${mail.id}.eml`))).toBe(true);

  const late = [id, JSON.stringify({ ...BOSTON, name: 'Ignatius Featherstone' })];
  await rows('insert into addresses (id, user_id, postal, is_default) values ($1, $1, $2, false)', late);
  await rows(`update users set erase_after = erase_after - interval '5 minutes' where id = $1`, [id]);
  await passMinutes(6);
  await expect.poll(() => placesHolding(server, ['Featherstone', traveller.email, mail.id])).toEqual([]);
  expect(await rows('select erase_after from users where id = $1', [id])).toEqual([{ erase_after: null }]);
});
