import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { sum } from '@luggage/core';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { NOTHING_LIVE, oneBooking, watchBooks, watchTrips } from '../support/books';
import { POSTGRES_URL } from '../support/databases';
import { agreement, BOOKING_MORNING, confirmed, schedule } from '../support/plans';
import { BOSTON, BOX, boxes, PICKUP, TODAY } from '../support/travellers';
import { ALWAYS, CANCELLED_MAIL, LABELS_MAIL, newTrip, past202, quotedTrip, startCluster } from './cluster';

// The embedded database takes one process, so there the same races run inside that one.
let cluster;
beforeAll(async () => void (cluster = await startCluster({ size: POSTGRES_URL ? 3 : 1 })));
beforeEach(() => cluster.sandbox.call('clearFaults'));
afterAll(() => cluster.stop());

const together = (count, start) => Promise.all(Array.from({ length: count }, (_, turn) => start(turn)));
const NO_BOOKING = { ...NOTHING_LIVE, captures: 0 };
/** Head starts in milliseconds, so that each side wins some. What is asserted holds whichever does. */
const HEAD_STARTS = [-30, -6, -2, 0, 2, 6, 30];
const race = (headStart, one, other) =>
  Promise.all([
    setTimeout(Math.max(0, -headStart)).then(one),
    setTimeout(Math.max(0, headStart)).then(other),
  ]);

async function bookedTrip() {
  const trip = await newTrip(cluster);
  const { parcels } = (await trip.pay()).body;
  await expect.poll(trip.subjects).toHaveLength(1);
  return { ...trip, parcels };
}

test.skipIf(!POSTGRES_URL)(
  'servers started together on an empty database share it and its tokens',
  async () => {
    const traveller = await cluster.traveller();
    const lists = await together(3, (turn) => cluster.as(traveller, turn).call('listProducts'));
    const names = lists[0].items.map(({ name }) => name);
    expect(names.length).toBeGreaterThan(0);
    expect(names).toEqual([...new Set(names)]);
    expect(lists).toEqual([lists[0], lists[0], lists[0]]);
    expect(cluster.servers.map((server) => server.output()).join()).not.toMatch(/error|failed/i);
  },
);

test.each([
  ['one key', () => undefined],
  ['twenty keys', randomUUID],
])('20 simultaneous pays with %s charge once', async (_, key) => {
  const trip = await newTrip(cluster);
  const answers = await together(20, (turn) => trip.pay(turn, key()));
  expect(answers.map(({ status, body }) => [status, body.status])).toEqual(Array(20).fill([200, 'labeled']));
  expect(await trip.books()).toEqual(oneBooking(trip.total));
  await expect.poll(trip.subjects).toEqual([LABELS_MAIL]);
});

test('a request is never refused while a slower copy of it goes on to charge', async () => {
  const trip = await newTrip(cluster);
  await cluster.fault({ call: 'pickupOptions', mode: 'delay', ms: 1_000, times: 1 });
  const slow = trip.pay(0);
  await setTimeout(200);
  await cluster.fault({ call: 'pickupOptions', mode: 'refuse' });
  const { status } = await trip.pay(1);
  expect((await slow).status).toBe(status);
  expect(await trip.books()).toEqual(status === 200 ? oneBooking(trip.total) : NO_BOOKING);
});

test('40 buyers racing for a 5-use code get exactly 5 uses', async () => {
  const promo = {
    code: 'FIVE',
    amountOffCents: 1_000,
    appliesTo: 'trip',
    validUntil: '2027-12-31',
    maxUses: 5,
  };
  await cluster.sandbox.call('addPromo', { body: promo });
  const options = {
    changes: { parcels: boxes(1) },
    paying: (total) => ({ promoCode: 'FIVE', expectedTotalCents: total - 1_000 }),
  };
  const trips = await together(40, async () => quotedTrip(cluster, await cluster.traveller(), options));
  const books = await watchBooks(cluster);
  const answers = await together(40, (turn) => trips[turn].pay(turn));
  expect(answers.map(({ body }) => body.code ?? body.status).sort()).toEqual([
    ...Array(5).fill('labeled'),
    ...Array(35).fill('promo_used_up'),
  ]);
  const keptCents = 5 * (trips[0].total - 1_000);
  expect(await books()).toEqual({ captures: 5, keptCents, holds: 0, liveLabels: 5, livePickups: 5 });
});

test.each([
  [
    'a re-quote',
    'quoteTrip',
    ({ traveller, id }) => ({ body: traveller.quoteBody({ tripId: id, parcels: boxes(5) }) }),
  ],
  ['an address deletion', 'removeAddress', ({ traveller }) => ({ params: { id: traveller.toAddressId } })],
])('of a pay and %s, exactly one goes through', async (_, route, inputOf) => {
  for (const headStart of HEAD_STARTS) {
    const trip = await newTrip(cluster);
    const [paid, changed] = await race(
      headStart,
      () => trip.pay(0),
      () => cluster.as(trip.traveller, 1).try(route, inputOf(trip)),
    );
    expect([paid.status, changed.status].sort()).toEqual([200, 409]);
    expect(await trip.books()).toEqual(paid.status === 200 ? oneBooking(trip.total) : NO_BOOKING);
    expect((await trip.read()).activity).toBeNull();
  }
});

test('a pay racing an address edit books the address that was quoted, or nothing', async () => {
  for (const headStart of HEAD_STARTS) {
    const trip = await newTrip(cluster);
    const edit = { params: { id: trip.traveller.fromAddressId }, body: { ...BOSTON, line1: '9 Elm Street' } };
    const [paid, edited] = await race(
      headStart,
      () => trip.pay(0),
      () => cluster.as(trip.traveller, 1).try('editAddress', edit),
    );
    if (paid.status === 200) expect(paid.body.from.line1).toBe(BOSTON.line1);
    else expect([paid.body.code, edited.status]).toEqual(['quote_expired', 200]);
    expect(await trip.books()).toEqual(paid.status === 200 ? oneBooking(trip.total) : NO_BOOKING);
  }
});

test('a pay racing a cancel ends booked, or refunded in full', async () => {
  for (const headStart of [...HEAD_STARTS, 300]) {
    const trip = await newTrip(cluster);
    const [paid, cancelled] = await race(
      headStart,
      () => trip.pay(0),
      () => trip.cancel(1),
    );
    expect(paid.status).toBe(200);
    expect([200, 409]).toContain(cancelled.status);
    expect(await trip.books()).toEqual(
      cancelled.status === 200 ? { ...NOTHING_LIVE, captures: 1 } : oneBooking(trip.total),
    );
  }
});

test('simultaneous cancels all succeed, and refund once', async () => {
  const trip = await bookedTrip();
  const answers = await together(10, (turn) => setTimeout(turn * 5).then(() => trip.cancel(turn)));
  expect(answers.map(({ status, body }) => [status, body.status])).toEqual(
    Array(10).fill([200, 'cancelled']),
  );
  await expect.poll(trip.books).toEqual({ ...NOTHING_LIVE, captures: 1 });
  expect((await trip.read()).refund.amountCents).toBe(trip.total);
  await expect.poll(trip.subjects).toEqual([LABELS_MAIL, CANCELLED_MAIL]);
});

test.each([1, 2, 3])(
  'a scan of bag %i during a cancel refunds just the labels that were voided',
  async (bag) => {
    const trip = await bookedTrip();
    await cluster.fault({ call: 'voidLabel', mode: 'fail', parcel: bag, times: ALWAYS });
    const answer = trip.cancel(1);
    await expect.poll(trip.read).toMatchObject({ activity: 'cancelling' });
    const { trackingNumber } = trip.parcels[bag - 1];
    await cluster.sandbox.call('addScan', { body: { trackingNumber, kind: 'in_transit' } });
    await cluster.sandbox.call('clearFaults');

    expect((await answer).body.code).toBe(bag === 1 ? 'cancel_refused' : 'partly_cancelled');
    const voided = bag === 1 ? [] : trip.parcels.filter(({ position }) => position !== bag);
    const refunded = sum(voided.map(({ shareCents }) => shareCents));
    await expect.poll(trip.books).toEqual(oneBooking(trip.total - refunded, 3 - voided.length));
    expect((await trip.read()).activity).toBeNull();
  },
);

test('ten labels are bought side by side: the rest exist while the first has no answer', async () => {
  const trip = await newTrip(cluster, { changes: { parcels: boxes(10) } });
  await cluster.fault({ call: 'buyLabel', mode: 'fail', parcel: 1, times: ALWAYS });
  const answer = trip.pay();
  await expect.poll(trip.books).toMatchObject({ liveLabels: 9, captures: 0 });
  await cluster.sandbox.call('clearFaults');
  await answer;
  await expect.poll(trip.books).toEqual(oneBooking(trip.total, 10));
});

const send = (traveller, turn, name, input) => past202(() => cluster.as(traveller, turn).try(name, input));

async function previewed(traveller, trip, body) {
  return confirmed(trip.id, body, await traveller.call('previewChange', { params: trip, body }));
}
const oneMoreBag = (traveller, trip) =>
  previewed(traveller, trip, { parcels: [...trip.parcels.map(({ id }) => ({ id })), BOX] });

test('changes racing each other and a cancel leave the trip paid for as it stands', async () => {
  const traveller = await cluster.traveller();
  const astray = await watchTrips(cluster, traveller);
  for (const headStart of HEAD_STARTS) {
    const trip = await traveller.book({ parcels: boxes(2) });
    const more = await oneMoreBag(traveller, trip);
    const fewer = await previewed(traveller, trip, { parcels: [{ id: trip.parcels[0].id }] });
    const [[first, repeat, other], cancel] = await race(
      headStart,
      () => together(3, (turn) => send(traveller, turn, 'changeTrip', [more, more, fewer][turn])),
      () => send(traveller, 1, 'cancelTrip', { params: trip }),
    );
    expect(repeat.status).toBe(first.status);
    // Each was priced against the trip without the other.
    expect([first.status, other.status]).not.toEqual([200, 200]);
    const { status, parcels } = await traveller.trip(trip.id);
    expect(status).toBe(cancel.status === 200 ? 'cancelled' : 'labeled');
    expect(parcels).toHaveLength(2 + Number(first.status === 200) - Number(other.status === 200));
  }
  await expect.poll(astray).toEqual([]);
});

test('two legs moved towards each other at once never cross', async () => {
  const traveller = await cluster.traveller();
  const astray = await watchTrips(cluster, traveller);
  for (const headStart of HEAD_STARTS) {
    const legs = { out: { parcels: [BOX] }, back: { parcels: [BOX], pickupDate: '2027-03-22' } };
    const { id, returnTripId, estDeliveryDate } = await traveller.call(
      'payForTrip',
      await agreement(traveller, legs),
    );
    const move = (turn, id, pickupDate) => () =>
      send(traveller, turn, 'reschedule', { params: { id }, body: { ...PICKUP, pickupDate } });
    const answers = await race(headStart, move(0, id, '2027-03-15'), move(1, returnTripId, estDeliveryDate));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  }
  await expect.poll(astray).toEqual([]);
});

test('cancels and changes racing every server’s automatic booking charge what was last agreed, once', async ({
  onTestFinished,
}) => {
  onTestFinished(() => cluster.setClock(TODAY));
  const traveller = await cluster.traveller();
  const astray = await watchTrips(cluster, traveller);
  const trips = await together(24, () => schedule(traveller, { parcels: [BOX] }));
  const changes = await Promise.all(trips.map((trip) => oneMoreBag(traveller, trip)));
  for (const call of ['quote', 'capture']) await cluster.fault({ call, mode: 'delay', ms: 60 });

  const morning = together(3, (turn) =>
    cluster.as(cluster.sandbox, turn).call('setClock', { body: { now: BOOKING_MORNING } }),
  );
  const answers = await together(trips.length, async (turn) => {
    await setTimeout((trips.length - turn) * 30);
    return turn % 2 === 0
      ? send(traveller, turn, 'cancelTrip', { params: trips[turn] })
      : send(traveller, turn, 'changeTrip', changes[turn]);
  });
  await morning;
  // A trip that was being changed when its turn came is looked at again.
  await cluster.setClock('2027-04-27T13:15:00Z');

  for (const [at, { id, totalCents }] of trips.entries()) {
    const { status, body } = answers[at];
    if (status !== 200) expect(body.code).toBe('work_in_progress');
    const [cancelled, changed] = [0, 1].map((kind) => status === 200 && at % 2 === kind);
    await expect
      .poll(() => traveller.trip(id))
      .toMatchObject({
        status: cancelled ? 'cancelled' : 'labeled',
        totalCents: totalCents + (changed ? changes[at].body.expectedDifferenceCents : 0),
      });
  }
  await expect.poll(astray).toEqual([]);
});
