import { describe, test } from 'vitest';
import { startMailServer } from '../labels/mail-server';
import { captured, newShopper, WEEKENDER } from '../shop/shoppers';
import { discrepancies, oneBooking, watchBooks } from '../support/books';
import { POSTGRES_URL } from '../support/databases';
import { agreement, confirmed, schedule } from '../support/plans';
import { BOX, DROPOFF, PASSWORD, TODAY } from '../support/travellers';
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

  test.for(['fail', 'lose_reply'])(
    'kill -9 in every step of an automatic booking, a round trip and a change (%s): each is charged once',
    async (mode, { expect, onTestFinished }) => {
      const cluster = await startCluster();
      onTestFinished(cluster.stop);
      const traveller = await cluster.traveller();
      const stall = (call, parcel?) => cluster.fault({ call, parcel, mode, times: ALWAYS });
      const reaches = (id, state) => expect.poll(() => traveller.trip(id)).toMatchObject(state);
      const parcels = [BOX, BOX];
      const [voiding, ...changes] = await Promise.all(
        Array.from({ length: 5 }, async () => {
          const trip = await traveller.book({ parcels });
          const body = { parcels: [{ id: trip.parcels[0].id }, { id: trip.parcels[1].id, weightLb: 48 }] };
          return confirmed(trip.id, body, await traveller.call('previewChange', { params: trip, body }));
        }),
      );
      const requests = [['changeTrip', voiding]];
      await stall('voidLabel');
      await traveller.call('changeTrip', voiding);

      // All three book on one morning. Their own bags and collections decide which stalled call each stops at.
      const due = { pickupDate: '2027-03-24', shipDate: '2027-03-24' };
      const scheduled = {
        capture: await schedule(traveller, { ...DROPOFF, ...due, parcels: [BOX] }),
        pickup: await schedule(traveller, { ...due, parcels: [BOX] }),
        labels: await schedule(traveller, { ...due, parcels }),
      };
      await cluster.setClock('2027-03-10T10:59:00Z');
      const steps = {
        capture: [['capture']],
        pickup: [['schedulePickup'], ['updatePickup']],
        labels: [['buyLabel', 2]],
        authorize: [['authorize']],
      };
      for (const [at, [paymentStep, calls]] of Object.entries(steps).entries()) {
        for (const call of calls) await stall(...call);
        const legs = { out: { parcels }, back: { parcels, pickupDate: '2027-03-19' } };
        const roundTrip = { ...(await agreement(traveller, legs)), key: paymentStep };
        requests.push(['payForTrip', roundTrip], ['changeTrip', changes[at]]);
        unanswered(traveller.try('changeTrip', changes[at]));
        await reaches(changes[at].params.id, { activity: 'changing' });
        unanswered(traveller.try('payForTrip', roundTrip));
        await reaches(roundTrip.params.id, { paymentStep });
        if (paymentStep !== 'labels') continue;
        unanswered(cluster.setClock('2027-03-10T11:00:00Z'));
        for (const [paymentStep, { id }] of Object.entries(scheduled)) await reaches(id, { paymentStep });
      }

      // Setting the clock back keeps a slow restart inside the two minutes after which a payment is given up.
      unanswered(cluster.setClock('2027-03-10T09:00:00Z'));
      await reaches(voiding.params.id, { asOf: expect.stringMatching(/^2027-03-10T09/) });
      await cluster.servers[0].stop('SIGKILL');
      await cluster.startAgain();
      await cluster.sandbox.call('clearFaults');

      const trips = async () => (await cluster.as(traveller).call('listTrips')).items;
      const charges = async () =>
        (await trips()).flatMap(({ payments }) => payments.map(({ reason }) => reason)).sort();
      await expect.poll(charges).toEqual([...Array(5 + 3 + 8).fill('booking'), ...Array(5).fill('change')]);
      for (const request of requests) await cluster.as(traveller).call(...request);
      await expect
        .poll(
          async () => (
            await cluster.setClock('2027-03-10T12:00:00Z'),
            discrepancies(await cluster.ledger(), await trips())
          ),
        )
        .toEqual([]);
      expect((await cluster.ledger()).payments).toHaveLength(21);
    },
  );

  test('a booking that is cut off by kill -9 until its ship day has gone is undone, and the trip cancelled', async ({
    expect,
    onTestFinished,
  }) => {
    const cluster = await startCluster();
    onTestFinished(cluster.stop);
    const [traveller, books] = [await cluster.traveller(), await watchBooks(cluster)];
    const { id } = await schedule(traveller, { ...DROPOFF, shipDate: '2027-03-24' });
    const read = () => cluster.as(traveller).call('getTrip', { params: { id } });
    await cluster.fault({ call: 'buyLabel', mode: 'delay', parcel: 2, ms: 600_000, times: 1 });
    unanswered(cluster.setClock('2027-03-10T14:00:00Z'));
    await expect.poll(books).toMatchObject({ holds: 1, liveLabels: 2 });
    unanswered(cluster.setClock('2027-03-25T14:00:00Z'));
    await expect.poll(read).toMatchObject({ asOf: expect.stringMatching(/^2027-03-25/) });

    await cluster.servers[0].stop('SIGKILL');
    await cluster.startAgain();
    await expect.poll(read).toMatchObject({ activity: null });
    await cluster.setClock('2027-03-25T15:00:00Z');
    expect((await read()).status).toBe('cancelled');
    await expect.poll(books).toMatchObject({ captures: 0, holds: 0 });
  });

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
