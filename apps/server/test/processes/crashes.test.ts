import { describe, test } from 'vitest';
import { startMailServer } from '../labels/mail-server';
import { captured, newShopper, WEEKENDER } from '../shop/shoppers';
import { oneBooking, watchBooks } from '../support/books';
import { POSTGRES_URL } from '../support/databases';
import { PASSWORD, TODAY } from '../support/travellers';
import { ALWAYS, CANCELLED_MAIL, LABELS_MAIL, newTrip, startCluster, unanswered } from './cluster';

// Most of each test is a wait for a lease to run out, so they run together, each with its own server.
describe.concurrent('a server that stops', { timeout: 120_000 }, () => {
  // `fail` is a kill before the provider acts, and `lose_reply` one after it.
  test.for(['fail', 'lose_reply'])(
    'kill -9 in every step of paying, undoing and cancelling (%s): all of it ends with nobody asking',
    async (mode, { expect, onTestFinished }) => {
      const cluster = await startCluster();
      onTestFinished(cluster.stop);
      const books = await watchBooks(cluster);
      const stall = (call, parcel?) => cluster.fault({ call, parcel, mode, times: ALWAYS });
      const [refunding, voiding, undoing, mailing, ...paying] = await Promise.all(
        Array.from({ length: 8 }, () => newTrip(cluster)),
      );

      // Later steps are stalled first, so that each trip stops one step short of the one before.
      for (const trip of [refunding, voiding]) {
        await trip.pay();
        await expect.poll(trip.subjects).toHaveLength(1);
      }
      for (const call of ['sendMail', 'refund', 'cancelPickup', 'release']) await stall(call);
      expect((await refunding.cancel()).body.refund.state).toBe('pending');
      await stall('voidLabel', 2);
      unanswered(voiding.cancel());
      await expect.poll(async () => (await voiding.read()).parcels[0].status).toBe('voided');
      expect((await mailing.pay()).status).toBe(200);
      await cluster.fault({ call: 'capture', mode: 'refuse' });
      expect((await undoing.pay()).status).toBe(402);
      const steps = {
        capture: ['capture'],
        pickup: ['schedulePickup'],
        labels: ['buyLabel', 2],
        authorize: ['authorize'],
      };
      for (const [at, [paymentStep, call]] of Object.entries(steps).entries()) {
        await stall(...call);
        unanswered(paying[at].pay());
        await expect.poll(paying[at].read).toMatchObject({ paymentStep });
      }

      await cluster.servers[0].stop('SIGKILL');
      await cluster.startAgain();
      await cluster.sandbox.call('clearFaults');

      // Setting the clock runs the jobs that are backing off.
      const hurried = async () => (await cluster.setClock((await mailing.read()).asOf), books());
      await expect
        .poll(hurried)
        .toEqual({ captures: 7, keptCents: 5 * mailing.total, holds: 0, liveLabels: 15, livePickups: 5 });
      for (const trip of [mailing, ...paying]) {
        await expect.poll(trip.subjects).toEqual([LABELS_MAIL]);
        expect(await trip.pay()).toMatchObject({ status: 200, body: { status: 'labeled', activity: null } });
      }
      for (const trip of [refunding, voiding]) {
        await expect.poll(trip.subjects).toEqual([LABELS_MAIL, CANCELLED_MAIL]);
        await expect.poll(trip.read).toMatchObject({ status: 'cancelled', refund: { state: 'refunded' } });
      }
      expect((await undoing.pay()).status).toBe(402);
      expect(await undoing.subjects()).toEqual([]);
    },
  );

  test('kill -9 after paying, with the mail server down, loses nothing', async ({
    expect,
    onTestFinished,
  }) => {
    const smtp = await startMailServer();
    const cluster = await startCluster({ env: () => ({ SMTP_URL: smtp.url }) });
    onTestFinished(() => cluster.stop().then(smtp.stop));
    const trip = await newTrip(cluster);
    await smtp.stop();
    const { asOf, ...booked } = (await trip.pay()).body;
    const belongings = () =>
      Promise.all([
        cluster.as(trip.traveller).call('listAddresses'),
        cluster
          .as(trip.traveller)
          .call('getLabel', { params: { id: booked.parcels[0].id } })
          .then(({ length }) => length),
      ]);
    const before = await belongings();

    await cluster.servers[0].stop('SIGKILL');
    await cluster.startAgain();
    expect(await trip.read()).toMatchObject(booked);
    expect(await belongings()).toEqual(before);
    expect(await trip.books()).toEqual(oneBooking(trip.total));
    await cluster.anonymous.call('signIn', { body: { email: trip.traveller.email, password: PASSWORD } });
    await cluster.anonymous.call('refresh', { body: { refreshToken: trip.traveller.refreshToken } });

    await smtp.start();
    await expect.poll(trip.read).toMatchObject({ labelMail: { state: 'sent' } });
    expect(smtp.received).toMatchObject([{ subject: LABELS_MAIL, recipients: [trip.traveller.email] }]);
    expect(smtp.received[0].attachments[0].contentType).toBe('application/pdf');
  });

  test.skipIf(!POSTGRES_URL)(
    'kill -9 while orders are authorised, captured and refunded: each is charged and refunded once',
    async ({ expect, onTestFinished }) => {
      const cluster = await startCluster();
      onTestFinished(cluster.stop);
      const shopper = await newShopper(cluster);
      const now = () => cluster.as(shopper);
      const stall = (call) => cluster.fault({ call, mode: 'lose_reply', times: ALWAYS });
      const checkout = await shopper.checkout([WEEKENDER]);
      const price = checkout.body.expectedTotalCents;

      const [cancelled] = await shopper.buy([WEEKENDER]);
      await stall('refund');
      await shopper.cancel(cancelled);
      const keys = ['capture', 'authorize'];
      for (const [earlier, key] of keys.entries()) {
        await stall(key);
        unanswered(now().try('placeOrder', { ...checkout, key }));
        const state = key === 'capture' ? 'captured' : 'authorized';
        await expect.poll(async () => (await shopper.payments())[earlier + 1]).toMatchObject({ state });
      }

      await cluster.servers[0].stop('SIGKILL');
      await cluster.startAgain();
      await cluster.sandbox.call('clearFaults');

      const orders = async () => (await cluster.setClock(TODAY), (await now().call('listOrders')).items);
      await expect
        .poll(orders)
        .toMatchObject([{ status: 'paid' }, { status: 'paid' }, { refund: { state: 'refunded' } }]);
      for (const key of keys) expect((await now().try('placeOrder', { ...checkout, key })).status).toBe(200);
      expect(await shopper.payments()).toEqual([captured(price, price), captured(price), captured(price)]);
      await expect.poll(shopper.subjects).toHaveLength(4);
    },
  );

  test('SIGTERM finishes what it can, and hands the rest over', async ({ expect, onTestFinished }) => {
    const cluster = await startCluster({ size: POSTGRES_URL ? 2 : 1 });
    onTestFinished(cluster.stop);
    const stalled = await newTrip(cluster);
    const slow = await newTrip(cluster, { changes: { collection: 'dropoff', shipDate: '2027-03-11' } });
    await cluster.fault({ call: 'schedulePickup', mode: 'lose_reply', times: ALWAYS });
    await cluster.fault({ call: 'buyLabel', mode: 'delay', ms: 1_500 });
    const answers = Promise.all([stalled.payOnce(), slow.payOnce()]);
    await expect.poll(slow.books).toMatchObject({ holds: 2 });

    expect(await cluster.servers[0].stop('SIGTERM')).toBe(0);
    expect((await answers).map(({ status }) => status)).toEqual([202, expect.toBeOneOf([200, 202])]);

    if (POSTGRES_URL) cluster.dropFirst();
    else await cluster.startAgain();
    expect([(await stalled.read()).status, (await slow.read()).status]).toEqual(['quoted', 'labeled']);
    await cluster.sandbox.call('clearFaults');
    await expect.poll(slow.books).toEqual({ ...oneBooking(stalled.total + slow.total, 6), captures: 2 });
    for (const trip of [stalled, slow]) await expect.poll(trip.subjects).toEqual([LABELS_MAIL]);
  });

  test.skipIf(!POSTGRES_URL)(
    'another server takes over the payment and the job of one that is killed',
    async ({ expect, onTestFinished }) => {
      const cluster = await startCluster({ size: 2 });
      onTestFinished(cluster.stop);
      const [mailing, paying] = [await newTrip(cluster), await newTrip(cluster)];
      await cluster.fault({ call: 'sendMail', mode: 'delay', ms: 600_000, times: 1 });
      await mailing.pay();
      await cluster.fault({ call: 'capture', mode: 'lose_reply', times: ALWAYS });
      unanswered(paying.pay());
      await expect.poll(paying.books).toMatchObject({ captures: 2 });

      await cluster.servers[0].stop('SIGKILL');
      cluster.dropFirst();
      await cluster.sandbox.call('clearFaults');
      for (const trip of [mailing, paying]) await expect.poll(trip.subjects).toEqual([LABELS_MAIL]);
      expect(await paying.books()).toEqual({
        ...oneBooking(2 * paying.total, 6),
        captures: 2,
        livePickups: 2,
      });
    },
  );
});
