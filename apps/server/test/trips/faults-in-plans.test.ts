// The fault matrix for scheduling, the automatic booking, round trips and changes.
import { describe, expect, test } from 'vitest';
import { NOTHING_LIVE, oneBooking, skipMinutes, subjectsOf, watchBooks, watchTrips } from '../support/books';
import { ALWAYS, matrix, secondParcel, SILENCES } from '../support/faults';
import {
  agreement,
  BOOKING_MORNING,
  confirmed,
  dropSchedules,
  LATER,
  newPromo,
  schedule,
} from '../support/plans';
import { useServer } from '../support/server';
import { BOX, boxes, DROPOFF, PICKUP } from '../support/travellers';

const server = useServer();
const NOTHING = { ...NOTHING_LIVE, captures: 0 };
const STEPS = { authorize: 'authorize', buyLabel: 'labels', schedulePickup: 'pickup', capture: 'capture' };
const inTheEnd = (read) => expect.poll(() => server.services.jobs.runWaiting().then(read));

async function newcomer() {
  await dropSchedules(server);
  const traveller = await server.traveller();
  return { traveller, books: await watchBooks(server), astray: await watchTrips(server, traveller) };
}

test.each(matrix(['pickupOptions']))('scheduling: $call with $mode schedules neither leg', async (fault) => {
  const { traveller, books } = await newcomer();
  const both = await agreement(traveller, { out: LATER, back: { pickupDate: '2027-05-20' } });
  await server.fault(fault);
  expect((await traveller.try('scheduleTrip', both)).status).toBe(fault.mode === 'refuse' ? 422 : 503);
  expect((await traveller.call('listTrips')).items).toEqual([]);
  await traveller.call('scheduleTrip', both);
  expect([(await traveller.call('listTrips')).items.length, await books()]).toEqual([2, NOTHING]);
});

describe('the automatic booking', () => {
  const CALLS = ['pickupOptions', 'quote', ...Object.keys(STEPS)];
  const decisionsAskedOf = async (traveller) =>
    (await subjectsOf(server, traveller)).filter((subject) => subject.includes('needs your decision'));

  test.each(CALLS)('a refused %s leaves no charge, and waits for the traveller', async (call) => {
    const { traveller, books } = await newcomer();
    const { id } = await schedule(traveller);
    await server.fault({ call, mode: 'refuse', ...secondParcel(call) });
    await server.setClock(BOOKING_MORNING);
    await skipMinutes(server, 60);
    expect(await traveller.trip(id)).toMatchObject({
      status: 'scheduled',
      activity: null,
      failure: { code: expect.any(String) },
    });
    expect(await books()).toEqual(NOTHING);
    await expect.poll(() => decisionsAskedOf(traveller)).toHaveLength(1);
  });

  test.each(SILENCES)(
    'every call with %s is tried again without the traveller, and books once',
    async (mode) => {
      const { traveller, books } = await newcomer();
      const { totalCents } = await schedule(traveller);
      for (const call of CALLS) await server.fault({ call, mode, ...secondParcel(call) });
      await server.setClock(BOOKING_MORNING);
      await expect.poll(() => skipMinutes(server, 11).then(books)).toEqual(oneBooking(totalCents));
      expect(await decisionsAskedOf(traveller)).toEqual([]);
    },
  );

  test.each(matrix(['authorize', 'buyLabel', 'schedulePickup'], SILENCES))(
    '$call with $mode for two minutes is undone, and the next try books once',
    async ({ call, mode }) => {
      const { traveller, books } = await newcomer();
      const { id, totalCents } = await schedule(traveller);
      await server.fault({ call, mode, times: ALWAYS, ...secondParcel(call) });
      const morning = server.setClock(BOOKING_MORNING);
      await expect.poll(() => traveller.trip(id)).toMatchObject({ paymentStep: STEPS[call] });
      await Promise.all([skipMinutes(server, 3), morning]);
      expect(await traveller.trip(id)).toMatchObject({ status: 'scheduled', activity: null, failure: null });

      await server.sandbox.call('clearFaults');
      await skipMinutes(server, 11);
      await inTheEnd(books).toEqual(oneBooking(totalCents));
    },
  );

  test('a Pay for a new quote that comes just after it is refused, and not answered with the old plan', async () => {
    const { traveller, books } = await newcomer();
    const { id, totalCents } = await schedule(traveller);
    const payment = await agreement(traveller, { out: { tripId: id } });
    await server.setClock(BOOKING_MORNING);
    expect((await traveller.try('payForTrip', payment)).body.code).toBe('already_booked');
    expect(await books()).toEqual(oneBooking(totalCents));
  });
});

describe('a round trip with both days on sale', () => {
  const legs = { out: { parcels: boxes(1) }, back: { pickupDate: '2027-03-19' } };
  const statuses = async (traveller) =>
    (await traveller.call('listTrips')).items.map(({ status }) => status).sort();

  test.each(matrix(Object.keys(STEPS)))(
    '$call with $mode on the outbound books both or neither',
    async (fault) => {
      const { traveller, astray } = await newcomer();
      const payment = await agreement(traveller, legs);
      await server.fault(fault);
      await traveller.try('payForTrip', payment);
      expect(await statuses(traveller)).toEqual(fault.mode === 'refuse' ? [] : ['labeled', 'labeled']);
      expect(await astray()).toEqual([]);
    },
  );

  test.each(matrix(Object.keys(STEPS)))(
    '$call with $mode on the return leaves the outbound booked',
    async (fault) => {
      const { traveller, astray } = await newcomer();
      // A free drop-off of one bag makes none of the calls that go wrong here.
      const out = { ...DROPOFF, parcels: [{ ...BOX, coverage: false }] };
      const { code } = await newPromo(server, {
        amountOffCents: (await traveller.quote(out)).quotes[0].totalCents,
      });
      const payment = await agreement(traveller, { ...legs, out, promoCode: code });
      await server.fault({ ...fault, ...secondParcel(fault.call) });
      await traveller.call('payForTrip', payment);
      await inTheEnd(astray).toEqual([]);
      expect(await statuses(traveller)).toEqual([
        'labeled',
        fault.mode === 'refuse' ? 'scheduled' : 'labeled',
      ]);
    },
  );
});

describe('a change', () => {
  /** Drops a bag, edits one and adds two, so that it charges; or drops two, so that it refunds. */
  async function readyToChange(call) {
    const { traveller, books, astray } = await newcomer();
    const { asOf, checkedAt, labelMail, ...trip } = await traveller.book();
    const [{ id }, edited] = trip.parcels;
    const body = {
      parcels: call === 'refund' ? [{ id }] : [{ id }, { id: edited.id, weightLb: 48 }, BOX, BOX],
      collection: /schedulePickup|cancelPickup/.test(call)
        ? { ...PICKUP, pickupDate: '2027-03-12' }
        : undefined,
    };
    const preview = await traveller.call('previewChange', { params: trip, body });
    const change = confirmed(trip.id, body, preview);
    return { traveller, trip, books, astray, preview, change: () => traveller.try('changeTrip', change) };
  }
  const BEFORE_IT_STANDS = ['authorize', 'buyLabel', 'updatePickup', 'schedulePickup', 'capture'];

  test.each([...matrix(BEFORE_IT_STANDS, SILENCES), ...matrix(['voidLabel', 'cancelPickup', 'refund'])])(
    '$call with $mode twice is still made once',
    async ({ call, mode }) => {
      const { books, astray, preview, change } = await readyToChange(call);
      await server.fault({ call, mode, times: 2, ...secondParcel(call) });
      for (const { status, body } of [await change(), await change()])
        expect([status, body.totalCents]).toEqual([200, preview.totalCents]);
      await inTheEnd(astray).toEqual([]);
      expect(await books()).toMatchObject({
        captures: call === 'refund' ? 1 : 2,
        keptCents: preview.totalCents,
      });
    },
  );

  test.each([
    ...matrix(['track', 'pickupOptions', 'quote'], ['refuse', 'fail']),
    ...matrix(BEFORE_IT_STANDS, ['refuse']),
  ])('$call with $mode leaves the trip as it was', async ({ call, mode }) => {
    const { traveller, trip, astray, change } = await readyToChange(call);
    await server.fault({ call, mode, ...secondParcel(call) });
    expect((await change()).status).toBeGreaterThan(400);
    expect({ ...(await traveller.trip(trip.id)), failure: null }).toMatchObject({
      ...trip,
      parcels: trip.parcels.map(({ trackingNumber }) => ({ trackingNumber })),
    });
    expect(await astray()).toEqual([]);
  });

  test.each(matrix(BEFORE_IT_STANDS.slice(0, -1), ['lose_reply']))(
    '$call with $mode for two minutes is given up and undone',
    async ({ call, mode }) => {
      const { traveller, trip, books, astray, change } = await readyToChange(call);
      await server.fault({ call, mode, times: ALWAYS, ...secondParcel(call) });
      const answer = change();
      await expect.poll(() => traveller.trip(trip.id)).toMatchObject({ activity: 'changing' });
      await skipMinutes(server, 3);
      expect([402, 409]).toContain((await answer).status);
      await server.sandbox.call('clearFaults');
      await inTheEnd(astray).toEqual([]);
      expect(await books()).toEqual(oneBooking(trip.totalCents));
    },
  );
});
