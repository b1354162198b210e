import pg from 'pg';
import { describe, test } from 'vitest';
import { oneBooking } from '../support/books';
import { POSTGRES_URL } from '../support/databases';
import { ALWAYS, LABELS_MAIL, newTrip, startCluster } from './cluster';
import { startRelay } from './relay';

describe.skipIf(!POSTGRES_URL).concurrent('trouble with PostgreSQL', () => {
  test.for(['closing', 'silently'])(
    'it goes away (%s): 503 meanwhile, then the server recovers and ends the payment in flight',
    async (how, { expect, onTestFinished }) => {
      let relay;
      const cluster = await startCluster({
        env: async ({ DATABASE_URL }) => ({ DATABASE_URL: (relay = await startRelay(DATABASE_URL)).url }),
      });
      onTestFinished(() => (relay.stop(), cluster.stop()));
      const health = async () => (await fetch(`${cluster.url}/api/health`)).status;
      const [inFlight, later] = [await newTrip(cluster), await newTrip(cluster)];
      await cluster.fault({ call: 'capture', mode: 'lose_reply', times: ALWAYS });
      const answer = inFlight.pay();
      await expect.poll(inFlight.books).toMatchObject({ captures: 1 });

      relay.cut(how);
      const [first, second, status] = await Promise.all([answer, later.pay(), health()]);
      expect([first.status, second.status, status]).toEqual([503, 503, 503]);
      expect(second.body.code).toBe('unavailable');

      relay.restore();
      await expect.poll(() => cluster.sandbox.call('clearFaults')).toEqual({});
      await expect.poll(inFlight.subjects).toEqual([LABELS_MAIL]);
      await expect.poll(inFlight.books).toEqual(oneBooking(inFlight.total));
      await expect.poll(health).toBe(200);
      for (const trip of [inFlight, later]) await expect.poll(trip.pay).toMatchObject({ status: 200 });
      expect(await later.books()).toEqual({ ...oneBooking(2 * later.total, 6), captures: 2, livePickups: 2 });
    },
  );

  test('a paid booking that cannot be recorded goes to staff, is never undone, and ends once it can', async ({
    expect,
    onTestFinished,
  }) => {
    const cluster = await startCluster();
    const client = new pg.Client(cluster.databaseUrl);
    await client.connect();
    onTestFinished(() => client.end().then(cluster.stop));
    const staff = await cluster.traveller();
    await cluster.sandbox.call('grantStaff', { body: { email: staff.email } });
    const flags = async () => (await staff.call('listFlags')).items;
    const trip = await newTrip(cluster);

    await cluster.fault({ call: 'buyLabel', mode: 'lose_reply' });
    await client.query('alter table parcels add constraint broken check (false)');
    const answer = trip.pay();
    await expect.poll(trip.books).toEqual(oneBooking(trip.total));
    await cluster.setClock(new Date(Date.parse((await trip.read()).asOf) + 180_000).toISOString());
    await expect.poll(flags).toMatchObject([{ subjectKind: 'trip', retrying: true }]);

    // The carrier breaks its promise, and refuses a repeat of a label that it sold.
    await client.query(`update sandbox.first_answers set refused = true where reference like '%-label1'`);
    await expect.poll(flags).toMatchObject([{ reason: expect.stringContaining('may have been captured') }]);
    await client.query('update sandbox.first_answers set refused = false');

    await client.query('alter table parcels drop constraint broken');
    await answer;
    await expect.poll(trip.subjects).toEqual([LABELS_MAIL]);
    expect(await flags()).toEqual([]);
    expect(await trip.books()).toEqual(oneBooking(trip.total));
  });
});
