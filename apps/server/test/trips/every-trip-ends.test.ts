import { hasEnded, netPaidCents, sum } from '@luggage/core';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { newStaff } from '../admin/set-up';
import { skipMinutes, watchBooks } from '../support/books';
import { agreement, LATER, schedule } from '../support/plans';
import { useServer } from '../support/server';
import { boxes, DROPOFF } from '../support/travellers';

const server = useServer();
const SEED = 2027;
const parcels = boxes(2);
const back = { pickupDate: '2027-09-14', parcels };

const pay = async (traveller, legs = {}) =>
  traveller.call('payForTrip', await agreement(traveller, { out: { parcels }, ...legs }));
const cancel = (traveller, { id }) => traveller.try('cancelTrip', { params: { id } });

/** Its bags move only by the scans that its state lists. */
async function stranded(traveller, legs?) {
  const trip = await pay(traveller, legs);
  await server.sandbox.call('missPickup', { body: { confirmation: trip.pickupConfirmation } });
  return trip;
}

async function halfCancelled(traveller) {
  const trip = await stranded(traveller);
  await server.fault({ call: 'voidLabel', mode: 'refuse', parcel: 2 });
  expect((await cancel(traveller, trip)).body.code).toBe('partly_cancelled');
  return trip;
}

async function declinedRoundTrip(traveller) {
  const { params, body } = await agreement(traveller, { out: { ...LATER, parcels }, back });
  return traveller.call('scheduleTrip', {
    params,
    body: { ...body, paymentMethodRef: 'test_card_low_limit' },
  });
}

/** How each is set up, what the driver scans, and how its legs stand a year on. */
const STATES = {
  'picked up': { start: pay, ends: ['delivered'] },
  'dropped off': { start: (who) => who.book({ ...DROPOFF, parcels }), ends: ['delivered'] },
  cancelled: { start: async (who) => cancel(who, await pay(who)), ends: ['cancelled'] },
  scheduled: { start: (who) => schedule(who, { parcels }), ends: ['delivered'] },
  'awaiting a decision': { start: declinedRoundTrip, ends: ['cancelled', 'cancelled'] },
  'round trip': { start: (who) => pay(who, { back }), ends: ['delivered', 'delivered'] },
  missed: { start: stranded, ends: ['cancelled'] },
  'missed, with a return': { start: (who) => stranded(who, { back }), ends: ['cancelled', 'cancelled'] },
  'half cancelled': { start: halfCancelled, ends: ['cancelled'] },
  'half cancelled, then lost': { start: halfCancelled, scans: [null, 'in_transit'], ends: ['queued'] },
  'a label that cannot be voided': {
    start: (who) => stranded(who, { out: { parcels: boxes(3) } }),
    ends: ['queued'],
  },
  'left behind': { start: stranded, scans: ['delivered'], ends: ['queued'] },
  lost: { start: stranded, scans: ['delivered', 'in_transit'], ends: ['queued'] },
  'lost on the van': { start: stranded, scans: ['out_for_delivery', 'delivered'], ends: ['queued'] },
  exception: { start: stranded, scans: ['exception', 'delivered'], ends: ['queued'] },
};

test('a year on, every trip has ended or is queued; once staff act, nothing is polled and every account can go', async () => {
  const staff = await newStaff(server);
  const books = await watchBooks(server);
  const cases = [];
  for (const [name, state] of Object.entries(STATES)) {
    const traveller = await server.traveller();
    cases.push({ name, ...state, traveller, trip: await state.start(traveller) });
  }
  await server.fault({ call: 'voidLabel', mode: 'refuse', parcel: 3, times: 100_000 });
  await server.setClock('2027-03-11T16:00:00Z');
  for (const { trip, scans = [] } of cases)
    for (const [at, kind] of scans.entries())
      if (kind)
        await server.sandbox.call('addScan', {
          body: { trackingNumber: trip.parcels[at].trackingNumber, kind },
        });

  // No step is so long that a scheduled trip's ten booking days pass unseen.
  for (const hours of fc.sample(fc.integer({ min: 24, max: 240 }), {
    seed: SEED,
    numRuns: 200,
    unbiased: true,
  }))
    if (server.services.clock.now() < new Date('2027-09-30')) await skipMinutes(server, hours * 60);
  await server.setClock('2028-03-11T16:00:00Z');

  const queue = async () => (await staff.call('listFlags')).items;
  const tripsOf = async (traveller) => (await traveller.call('listTrips')).items;
  for (const { id } of await queue())
    expect((await staff.try('resolveFlag', { params: { id } })).body.code).toBe('cannot_resolve');
  const queued = (await queue()).map(({ reference }) => reference);
  const percents = fc.sample(fc.nat(100), { seed: SEED, numRuns: cases.length });
  for (const [at, { name, traveller, ends }] of cases.entries()) {
    const trips = await tripsOf(traveller);
    expect(
      trips.map((trip) => (queued.includes(trip.reference) ? 'queued' : trip.status)),
      name,
    ).toEqual(ends);
    for (const { id, payments } of trips.filter(({ status }) => !hasEnded(status))) {
      const refundCents = Math.floor((netPaidCents(payments) * percents[at]) / 100);
      await staff.call('closeTrip', {
        params: { id },
        body: { reason: 'The carrier has given up', refundCents },
      });
    }
  }

  // The label that the carrier will not void is left to staff, after three refusals.
  for (let round = 0; round < 3; round++) await skipMinutes(server, 121);
  const left = await queue();
  expect(left).toMatchObject([{ isReversal: true }]);
  await staff.call('resolveFlag', { params: { id: left[0].id } });

  const track = vi.spyOn(server.services.carrier, 'track');
  await skipMinutes(server, 2 * 24 * 60);
  const all = (await Promise.all(cases.map(({ traveller }) => tripsOf(traveller)))).flat();
  expect(await books()).toMatchObject({
    holds: 0,
    keptCents: sum(all.map(({ payments }) => netPaidCents(payments))),
  });
  for (const { traveller } of cases) await traveller.call('deleteAccount', { body: { confirm: 'DELETE' } });
  expect([await queue(), track.mock.calls]).toEqual([[], []]);
});
