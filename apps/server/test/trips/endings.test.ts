import { netPaidCents } from '@luggage/core';
import { describe, expect, test } from 'vitest';
import { newStaff } from '../admin/set-up';
import { NOTHING_LIVE, skipMinutes, subjectsOf, watchBooks } from '../support/books';
import { agreement, dropSchedules, newPromo, setShippingTax } from '../support/plans';
import { useServer } from '../support/server';
import { boxes, PICKUP } from '../support/travellers';

const server = useServer();
/** The pickup is on Thursday 03-11, from 14:00 to 22:00 UTC, and Ground is due on Wednesday 03-17. */
const IN_WINDOW = '2027-03-11T16:00:00Z';
const noonOn = (day: string) => server.setClock(`2027-${day}T16:00:00Z`);

/** A trip whose two bags move only when the test scans them. */
async function booked(legs = {}) {
  await dropSchedules(server);
  await server.services.db.runSql('update trips set cancel_at = null, handover_check_at = null');
  const [traveller, staff] = [await server.traveller(), await newStaff(server)];
  const books = await watchBooks(server);
  const trip = await traveller.call(
    'payForTrip',
    await agreement(traveller, { out: { parcels: boxes(2) }, ...legs }),
  );
  await server.sandbox.call('missPickup', { body: { confirmation: trip.pickupConfirmation } });
  const params = { id: trip.id };
  return {
    traveller,
    staff,
    books,
    trip,
    params,
    now: () => traveller.trip(trip.id),
    mails: async (pattern) =>
      (await subjectsOf(server, traveller)).filter((subject) => pattern.test(subject)),
    tasks: async () =>
      (await staff.call('listFlags')).items.filter(({ reference }) => reference === trip.reference),
    close: (refundCents) =>
      staff.try('closeTrip', { params, body: { reason: 'Lost in Memphis', refundCents } }),
    async scan(kind, bags = [0, 1]) {
      for (const at of bags)
        await server.sandbox.call('addScan', {
          body: { trackingNumber: trip.parcels[at].trackingNumber, kind },
        });
    },
  };
}

describe('bags in trouble', () => {
  test('a bag turns late on the carrier’s next business day, with one e-mail and one task', async () => {
    const { trip, staff, now, mails, tasks, scan } = await booked({
      out: { parcels: boxes(2), pickupDate: '2027-03-15' },
    });
    expect(trip.estDeliveryDate).toBe('2027-03-19');
    await noonOn('03-15');
    await scan('in_transit');
    await noonOn('03-19');
    expect((await now()).estDeliveryDate).toBe('2027-03-19');
    await scan('delivered', [0]);
    await noonOn('03-21');
    expect(await now()).toMatchObject({ estDeliveryDate: null, parcels: [{ late: false }, { late: false }] });

    await noonOn('03-22');
    expect(await now()).toMatchObject({
      pickupOutcome: 'made',
      refund: null,
      parcels: [{ late: false }, { late: true }],
    });
    const [{ id }] = await tasks();
    expect((await staff.try('resolveFlag', { params: { id } })).body.code).toBe('cannot_resolve');
    await noonOn('03-23');
    expect(await tasks()).toMatchObject([{ reason: 'Bag 2: late, and still not delivered' }]);
    expect(await mails(/late/)).toHaveLength(1);

    await scan('delivered', [1]);
    await noonOn('03-24');
    expect(await now()).toMatchObject({
      status: 'delivered',
      estDeliveryDate: '2027-03-19',
      parcels: [{}, { late: false }],
    });
    expect(await tasks()).toEqual([]);
  });

  test('each bag’s exception is mailed, and the task lasts as long as one does', async () => {
    const { mails, tasks, scan } = await booked();
    for (const at of [0, 1]) {
      await scan('exception', [at]);
      await skipMinutes(server, 121);
    }
    expect(await mails(/problem/)).toHaveLength(2);
    expect(await tasks()).toMatchObject([{ reason: 'Bags 1, 2: the carrier reports an exception' }]);
    await scan('in_transit');
    await skipMinutes(server, 121);
    expect(await tasks()).toEqual([]);
  });

  test('a bag left behind is a task until it goes, and then has its own estimate', async () => {
    const { now, tasks, scan } = await booked();
    await server.setClock(IN_WINDOW);
    await scan('delivered', [0]);
    await noonOn('03-22');
    expect(await tasks()).toMatchObject([{ reason: expect.stringContaining('Bag 2: left behind') }]);
    await scan('in_transit', [1]);
    await noonOn('03-23');
    expect(await now()).toMatchObject({
      estDeliveryDate: '2027-03-26',
      refund: null,
      parcels: [{}, { late: false }],
    });
    expect(await tasks()).toEqual([]);
  });

  test('a silent carrier is said, uses up no refresh, makes no bag late, and reaches staff', async () => {
    const { traveller, trip, params, now, tasks, scan } = await booked();
    await server.setClock(IN_WINDOW);
    await scan('in_transit');
    const silence = () => server.fault({ call: 'track', mode: 'fail', times: 100_000 });
    await silence();
    expect(await traveller.call('trackTrip', { params })).toMatchObject({
      checkFailed: true,
      status: 'labeled',
    });
    expect((await traveller.call('trackParcel', { params: { id: trip.parcels[0].id } })).checkFailed).toBe(
      true,
    );
    expect(await traveller.call('trackTrips')).toEqual({ checkFailed: true });
    await server.sandbox.call('clearFaults');
    expect(await traveller.call('trackTrip', { params })).toMatchObject({
      checkFailed: false,
      status: 'in_transit',
    });

    await silence();
    await noonOn('03-25');
    expect((await now()).parcels[0].late).toBe(false);
    expect(await tasks()).toMatchObject([{ reason: expect.stringContaining('no tracking') }]);
  });
});

describe('a pickup that never happened', () => {
  test('is refunded once when the bags are handed in, and the estimate counts from then', async () => {
    await setShippingTax(server, 62_500);
    const { code } = await newPromo(server, { percentOff: 15 });
    const { traveller, trip, params, books, now, mails, scan } = await booked({ promoCode: code });
    await setShippingTax(server, 0);
    await noonOn('03-18');
    expect(await now()).toMatchObject({ pickupMissed: true, estDeliveryDate: null, refund: null });

    await scan('in_transit', [0]);
    await noonOn('03-19');
    await noonOn('03-20');
    const handedIn = await now();
    expect(handedIn).toMatchObject({
      pickupOutcome: 'missed',
      pickupCents: 0,
      estDeliveryDate: '2027-03-24',
      payments: [
        {},
        { reason: 'pickup_fee', amountCents: trip.totalCents - handedIn.totalCents, pending: false },
      ],
    });
    expect((await books()).keptCents).toBe(handedIn.totalCents);

    const second = await traveller.call('reschedule', {
      params,
      body: { ...PICKUP, pickupDate: '2027-03-23' },
    });
    expect(second.payments).toEqual(handedIn.payments);
    await server.sandbox.call('missPickup', { body: { confirmation: second.pickupConfirmation } });
    await noonOn('03-24');
    const parcels = [{ id: trip.parcels[0].id }];
    const { differenceCents } = await traveller.call('previewChange', { params, body: { parcels } });
    await traveller.call('changeTrip', {
      params,
      body: { parcels, expectedDifferenceCents: differenceCents },
    });
    await noonOn('03-25');
    const { totalCents, payments } = await now();
    expect([(await books()).keptCents, netPaidCents(payments)]).toEqual([totalCents, totalCents]);
    expect(await mails(/pickup fee/)).toHaveLength(1);
  });

  test('is refunded when the bags went before its window, but not once a rebooked one is made', async () => {
    const early = await booked();
    await early.scan('in_transit');
    await noonOn('03-12');
    expect((await early.books()).keptCents).toBe(early.trip.totalCents - early.trip.pickupCents);

    const { traveller, trip, params, now } = await booked({
      out: { parcels: boxes(1), pickupDate: '2027-03-15' },
    });
    await noonOn('03-16');
    await traveller.call('reschedule', { params, body: { ...PICKUP, pickupDate: '2027-03-17' } });
    await noonOn('03-30');
    expect(await now()).toMatchObject({
      status: 'delivered',
      pickupOutcome: 'made',
      totalCents: trip.totalCents,
      refund: null,
    });
  });
});

describe('with nothing scanned', () => {
  test('a warning comes on day 23, a new day resets it, and day 30 cancels both legs', async () => {
    const { traveller, trip, params, books, now, mails } = await booked({
      back: { pickupDate: '2027-09-14' },
    });
    await noonOn('04-02');
    expect((await now()).cancelsOn).toBe(null);
    await noonOn('04-03');
    expect((await now()).cancelsOn).toBe('2027-04-10');
    const moved = await traveller.call('reschedule', {
      params,
      body: { ...PICKUP, pickupDate: '2027-04-06' },
    });
    expect(moved.cancelsOn).toBe(null);
    await server.sandbox.call('missPickup', { body: { confirmation: moved.pickupConfirmation } });

    for (const day of ['04-11', '04-29', '05-05']) await noonOn(day);
    expect(await now()).toMatchObject({ status: 'labeled', cancelsOn: '2027-05-06' });
    expect(await mails(/Still sending/)).toHaveLength(2);
    await noonOn('05-06');
    expect([(await now()).status, (await traveller.trip(trip.returnTripId)).status]).toEqual([
      'cancelled',
      'cancelled',
    ]);
    expect(await books()).toEqual({ ...NOTHING_LIVE, captures: 1 });
  });

  test('downtime shortens no notice, and a scan at the last moment saves the trip', async () => {
    const { now, tasks, scan } = await booked();
    await noonOn('06-01');
    await server.setClock('2027-06-08T15:30:00Z');
    expect(await now()).toMatchObject({ status: 'labeled', cancelsOn: '2027-06-08' });
    expect(await tasks()).toHaveLength(1);
    await scan('in_transit');
    await skipMinutes(server, 45);
    expect(await now()).toMatchObject({ status: 'in_transit', cancelsOn: null });
    expect(await tasks()).toEqual([]);
  });
});

describe('closing', () => {
  test('refunds what staff say, voids what was not used, and cancels a return with nothing to bring', async () => {
    const { traveller, trip, books, now, mails, tasks, scan, close } = await booked({
      back: { pickupDate: '2027-09-14' },
    });
    await server.setClock(IN_WINDOW);
    await scan('in_transit', [0]);
    await noonOn('03-30');
    expect((await close(trip.totalCents + 1)).body.fields).toHaveProperty('refundCents');
    const answers = await Promise.all([close(5_000), close(5_000)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    await noonOn('03-31');
    expect(await now()).toMatchObject({
      status: 'closed',
      estDeliveryDate: trip.estDeliveryDate,
      refund: { amountCents: 5_000, state: 'refunded' },
      parcels: [{ late: false }, { status: 'voided' }],
    });
    expect(await books()).toMatchObject({ keptCents: trip.totalCents - 5_000, liveLabels: 1 });
    expect((await traveller.trip(trip.returnTripId)).status).toBe('cancelled');
    expect([await tasks(), (await mails(/is closed/)).length]).toEqual([[], 1]);
    await traveller.call('removeAddress', { params: { id: traveller.toAddressId } });
  });

  test('calls off a pickup that is still to come, and gives its fee back too', async () => {
    const { trip, books, close } = await booked();
    await close(1_000);
    await skipMinutes(server, 1);
    expect(await books()).toEqual({
      ...NOTHING_LIVE,
      captures: 1,
      keptCents: trip.totalCents - trip.pickupCents - 1_000,
    });
  });
});
