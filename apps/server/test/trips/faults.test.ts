import { randomUUID } from 'node:crypto';
import { and, eq, isNull } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { staffTasks } from '../../src/staff-queue/tables';
import { NOTHING_LIVE, oneBooking, skipMinutes, subjectsOf, watchBooks } from '../support/books';
import { ALWAYS, matrix, MODES, secondParcel, SILENCES } from '../support/faults';
import { useServer } from '../support/server';

const server = useServer();

const openFlags = (tripId) =>
  server.services.db.orm
    .select()
    .from(staffTasks)
    .where(and(eq(staffTasks.subjectId, tripId), isNull(staffTasks.resolvedAt)));

/** Runs the waiting jobs until `read` gives what is expected. */
const inTheEnd = (read) => expect.poll(() => server.services.jobs.runWaiting().then(read));

async function readyToPay() {
  const traveller = await server.traveller();
  const quoted = await traveller.quote();
  const payment = { ...traveller.payment(quoted), key: randomUUID() };
  return {
    traveller,
    payment,
    tripId: quoted.tripId,
    total: quoted.quotes[0].totalCents,
    books: await watchBooks(server),
  };
}

async function booked() {
  const ready = await readyToPay();
  await ready.traveller.call('payForTrip', ready.payment);
  await expect.poll(() => subjectsOf(server, ready.traveller)).toHaveLength(1);
  return { ...ready, cancel: () => ready.traveller.try('cancelTrip', { params: { id: ready.tripId } }) };
}

describe('paying', () => {
  const CODES = {
    authorize: 'payment_declined',
    buyLabel: 'label_failed',
    schedulePickup: 'pickup_failed',
    capture: 'payment_declined',
  };

  test.each(matrix(Object.keys(CODES), SILENCES))(
    '$call with $mode twice still books once',
    async ({ call, mode }) => {
      const { traveller, payment, total, books } = await readyToPay();
      await server.fault({ call, mode, times: 2, ...secondParcel(call) });
      expect((await traveller.call('payForTrip', payment)).status).toBe('labeled');
      expect(await books()).toEqual(oneBooking(total));
      await expect.poll(() => subjectsOf(server, traveller)).toHaveLength(1);
    },
  );

  test.each(Object.entries(CODES))(
    'a refused %s leaves nothing, and paying again works',
    async (call, code) => {
      const { traveller, payment, tripId, total, books } = await readyToPay();
      await server.fault({ call, mode: 'refuse', ...secondParcel(call) });
      const refusal = await traveller.try('payForTrip', payment);
      expect(refusal.body).toMatchObject({ code, message: expect.stringContaining('No charge remains') });
      expect(await books()).toEqual({ ...NOTHING_LIVE, captures: 0 });
      expect(await traveller.trip(tripId)).toMatchObject({
        status: 'quoted',
        activity: null,
        failure: { code },
      });
      expect((await traveller.try('payForTrip', payment)).body).toEqual(refusal.body);

      await traveller.call('payForTrip', { ...payment, key: randomUUID() });
      expect(await books()).toEqual(oneBooking(total));
      await expect.poll(() => subjectsOf(server, traveller)).toHaveLength(1);
    },
  );

  test.each(matrix(['authorize', 'buyLabel', 'schedulePickup'], SILENCES))(
    '$call with $mode for two minutes is given up and undone',
    async ({ call, mode }) => {
      const { traveller, payment, tripId, books } = await readyToPay();
      await server.fault({ call, mode, times: ALWAYS, ...secondParcel(call) });
      const answer = traveller.try('payForTrip', payment);
      const step = { authorize: 'authorize', buyLabel: 'labels', schedulePickup: 'pickup' }[call];
      await expect.poll(async () => (await traveller.trip(tripId)).paymentStep).toBe(step);
      await skipMinutes(server, 3);
      expect([402, 409]).toContain((await answer).status);

      await server.sandbox.call('clearFaults');
      await inTheEnd(books).toEqual({ ...NOTHING_LIVE, captures: 0 });
      expect(await subjectsOf(server, traveller)).toEqual([]);
    },
  );

  test.each(SILENCES)('a capture with %s is never given up, and staff hear of it meanwhile', async (mode) => {
    const { traveller, payment, tripId, total, books } = await readyToPay();
    await server.fault({ call: 'capture', mode, times: ALWAYS });
    const answer = traveller.try('payForTrip', payment);
    await expect.poll(async () => (await traveller.trip(tripId)).paymentStep).toBe('capture');
    await skipMinutes(server, 3);
    await expect.poll(() => openFlags(tripId)).toHaveLength(1);

    await server.sandbox.call('clearFaults');
    await answer;
    expect((await traveller.call('payForTrip', payment)).status).toBe('labeled');
    expect(await books()).toEqual(oneBooking(total));
    expect(await openFlags(tripId)).toEqual([]);
  });

  test.each(matrix(['release', 'voidLabel', 'cancelPickup']))(
    'undoing survives $call with $mode',
    async ({ call, mode }) => {
      const { traveller, payment, books } = await readyToPay();
      await server.fault({ call: 'capture', mode: 'refuse' });
      await server.fault({ call, mode, times: 2, ...secondParcel(call) });
      expect((await traveller.try('payForTrip', payment)).status).toBe(402);
      await inTheEnd(books).toEqual({ ...NOTHING_LIVE, captures: 0 });
    },
  );

  test.each(['release', 'voidLabel', 'cancelPickup'])(
    'an undo whose %s is refused for good is flagged',
    async (call) => {
      const { traveller, payment, tripId } = await readyToPay();
      await server.fault({ call: 'capture', mode: 'refuse' });
      await server.fault({ call, mode: 'refuse', times: ALWAYS, ...secondParcel(call) });
      await traveller.try('payForTrip', payment);
      await inTheEnd(() => openFlags(tripId)).toMatchObject([
        { kind: 'reversal', reason: expect.stringContaining('was refused') },
      ]);
    },
  );

  test.each(MODES)('pickupOptions with %s stops the payment before any authorisation', async (mode) => {
    const { traveller, payment } = await readyToPay();
    const before = await server.ledger();
    await server.fault({ call: 'pickupOptions', mode });
    expect((await traveller.try('payForTrip', payment)).status).toBe(mode === 'refuse' ? 422 : 503);
    expect(await server.ledger()).toEqual(before);
  });

  test.each(MODES)('sendMail with %s never undoes a booking', async (mode) => {
    const { traveller, payment, tripId, total, books } = await readyToPay();
    await server.fault({ call: 'sendMail', mode });
    await traveller.call('payForTrip', payment);
    await inTheEnd(async () => (await traveller.trip(tripId)).labelMail.state).toBe(
      mode === 'refuse' ? 'failed' : 'sent',
    );
    expect(await subjectsOf(server, traveller)).toHaveLength(mode === 'refuse' ? 0 : 1);
    expect(await openFlags(tripId)).toHaveLength(mode === 'refuse' ? 1 : 0);
    expect(await books()).toEqual(oneBooking(total));
  });

  test('slow work answers 202, refuses edits meanwhile, and ends booked', async () => {
    const { traveller, payment, tripId, total, books } = await readyToPay();
    await server.fault({ call: 'buyLabel', mode: 'fail', parcel: 3, times: ALWAYS });
    expect(await traveller.try('payForTrip', payment)).toMatchObject({
      status: 202,
      body: { status: 'quoted', activity: 'paying', paymentStep: 'labels' },
    });
    const params = { id: traveller.fromAddressId };
    const { id, isDefault, pickupSpot, driverNote, ...address } = (await traveller.call('listAddresses'))
      .items[1];
    const edits = [
      await traveller.try('quoteTrip', { body: traveller.quoteBody({ tripId }) }),
      await traveller.try('editAddress', { params, body: { ...address, line1: '26 Beacon Street' } }),
      await traveller.try('removeAddress', { params }),
      await traveller.try('cancelTrip', { params: { id: tripId } }),
    ];
    expect(edits.map(({ status }) => status)).toEqual([409, 409, 409, 409]);

    await server.sandbox.call('clearFaults');
    expect((await traveller.call('payForTrip', payment)).status).toBe('labeled');
    expect(await books()).toEqual(oneBooking(total));
  });

  test('a key that never arrived is closed, so a late copy charges nothing; one that did tells how it ended', async () => {
    const { traveller, payment, tripId, total, books } = await readyToPay();
    const close = (key) => traveller.call('closeKey', { body: { key } });
    expect(await close(payment.key)).toMatchObject({ state: 'failed', failure: { code: 'request_closed' } });
    expect((await traveller.try('payForTrip', payment)).body.code).toBe('request_closed');
    expect(await books()).toEqual({ ...NOTHING_LIVE, captures: 0 });

    await traveller.call('payForTrip', { ...payment, key: 'second' });
    expect(await close('second')).toEqual({ state: 'succeeded', subjectId: tripId, failure: null });
    expect(await books()).toEqual(oneBooking(total));
  });

  test('a provider call inside a transaction throws', async () => {
    const { db, carrier } = server.services;
    await expect(db.transaction(() => carrier.findLocations({ zip: '02108' }))).rejects.toThrow(
      'inside a transaction',
    );
  });
});

describe('cancelling', () => {
  test.each([...matrix(['voidLabel'], SILENCES), ...matrix(['cancelPickup', 'refund'])])(
    '$call with $mode twice still refunds once',
    async ({ call, mode }) => {
      const { traveller, tripId, total, books, cancel } = await booked();
      await server.fault({ call, mode, times: 2, ...secondParcel(call) });
      const { body } = await cancel();
      expect(body).toMatchObject({
        status: 'cancelled',
        refund: { amountCents: total, state: call === 'refund' ? 'pending' : 'refunded' },
      });
      expect((await cancel()).status).toBe(200);
      await inTheEnd(books).toEqual({ ...NOTHING_LIVE, captures: 1 });
      await inTheEnd(async () => (await traveller.trip(tripId)).refund.state).toBe('refunded');
      await expect.poll(() => subjectsOf(server, traveller)).toHaveLength(2);
    },
  );

  test.each([...matrix(['track']), { call: 'voidLabel', mode: 'refuse' }])(
    '$call with $mode on the first bag changes nothing',
    async (fault) => {
      const { traveller, tripId, total, books, cancel } = await booked();
      await server.fault({ ...fault, parcel: 1 });
      expect((await cancel()).status).toBe(fault.call === 'track' ? 503 : 409);
      expect(await books()).toEqual(oneBooking(total));
      expect(await traveller.trip(tripId)).toMatchObject({ status: 'labeled', activity: null, refund: null });
      expect((await cancel()).body.status).toBe('cancelled');
    },
  );

  test('a later void refused for good refunds the others, tells the traveller and staff, and can be repeated', async () => {
    const { traveller, tripId, total, books, cancel } = await booked();
    await server.fault({ call: 'voidLabel', mode: 'refuse', parcel: 2, times: 2 });
    expect((await cancel()).body.code).toBe('partly_cancelled');
    const trip = await traveller.trip(tripId);
    const shares = trip.parcels[0].shareCents + trip.parcels[2].shareCents;
    expect(trip).toMatchObject({
      status: 'labeled',
      refund: { amountCents: shares, state: 'refunded' },
      refundableCents: total - shares,
    });
    expect(await books()).toEqual(oneBooking(total - shares, 1));
    expect((await server.ledger()).pickups.at(-1).labelReferences).toEqual([
      expect.stringMatching(/label2$/),
    ]);
    expect(await openFlags(tripId)).toMatchObject([{ kind: 'partial_cancel' }]);
    await expect.poll(() => subjectsOf(server, traveller)).toHaveLength(2);

    expect((await cancel()).status).toBe(409);
    expect(await books()).toEqual(oneBooking(total - shares, 1));
    expect((await cancel()).body).toMatchObject({
      status: 'cancelled',
      refund: { amountCents: total, state: 'refunded' },
    });
    expect(await books()).toEqual({ ...NOTHING_LIVE, captures: 1 });
    expect(await openFlags(tripId)).toEqual([]);
  });

  test('the driver is called off, and a hold is gone, only once the provider says so', async () => {
    const { traveller, cancel } = await booked();
    await server.fault({ call: 'cancelPickup', mode: 'refuse', times: ALWAYS });
    expect((await cancel()).body.pickupCancelPending).toBe(true);
    await expect.poll(() => subjectsOf(server, traveller)).toHaveLength(2);
    expect((await server.mailsTo(traveller.email))[1].text).not.toContain('don’t need to wait');

    const next = await readyToPay();
    await server.fault({ call: 'buyLabel', mode: 'refuse' });
    await server.fault({ call: 'release', mode: 'fail', times: ALWAYS });
    const { message } = (await next.traveller.try('payForTrip', next.payment)).body;
    expect(message).toContain('asked for any hold');
    expect(message).not.toContain('No charge remains');
  });

  test.each(['refund', 'cancelPickup'])('a %s refused for good is flagged', async (call) => {
    const { traveller, tripId, cancel } = await booked();
    await server.fault({ call, mode: 'refuse', times: ALWAYS });
    await cancel();
    await inTheEnd(() => openFlags(tripId)).toMatchObject([{ kind: 'reversal' }]);
    expect((await traveller.trip(tripId)).refund.state).toBe(call === 'refund' ? 'pending' : 'refunded');
  });

  test('a scan that we have not yet heard of refuses the cancellation', async () => {
    const { traveller, tripId, total, books, cancel } = await booked();
    const { trackingNumber } = (await traveller.trip(tripId)).parcels[2];
    await server.sandbox.call('addScan', { body: { trackingNumber, kind: 'in_transit' } });
    expect((await cancel()).body.code).toBe('already_scanned');
    expect(await books()).toEqual(oneBooking(total));
    expect((await traveller.trip(tripId)).status).toBe('in_transit');
  });
});
