// One traveller's journey, and what they have been told about it.
import { addDays, sum } from '@luggage/core';
import { expect } from 'vitest';
import { Random } from '../../../../../bench/lib/random';
import { discrepancies, liveBags, priceOf, watchLedger } from '../../support/books';
import { newPromo, openDay, setShippingTax, stopClockAt } from '../../support/plans';
import { BOSTON, PICKUP, TODAY } from '../../support/travellers';

const OTHER_ADDRESSES = [
  { ...BOSTON, line2: 'Apt 14' },
  { ...BOSTON, line1: '7 Wacker Drive', city: 'Chicago', state: 'IL', zip: '60601' },
];
export const TAX_RATES = [0, 62_500, 88_750];
const DISCOUNTS = [
  { percentOff: 15 },
  { percentOff: 100 },
  { amountOffCents: 2_500 },
  { amountOffCents: 40_000 },
];

export async function newWorld(server, staff, seed: number) {
  const random = new Random(seed);
  // Earlier journeys must not wake.
  await server.services.db.runSql('delete from trips');
  await stopClockAt(server, TODAY);
  for (const state of ['MA', 'FL', 'IL']) await setShippingTax(server, random.pick(TAX_RATES), state);
  const traveller = await server.traveller();
  const addressIds = [traveller.fromAddressId, traveller.toAddressId];
  for (const body of OTHER_ADDRESSES) addressIds.push((await traveller.call('addAddress', { body })).id);
  const discount = random.pick(DISCOUNTS);

  const world = {
    server,
    staff,
    random,
    traveller,
    addressIds,
    promo: random.chance(60) ? { ...discount, ...(await newPromo(server, discount)) } : null,
    ledger: await watchLedger(server),
    /** For each trip, the most that the traveller has agreed to pay, and how many bags they want. */
    agreed: new Map<string, { totalCents: number; bags: number }>(),
    /** The least that a closed trip may cost: its price less staff's refund and any fee for an unmade pickup. */
    closed: new Map<string, number>(),
    story: [] as string[],
    trips: () => Promise.all([...world.agreed.keys()].map(traveller.trip)),

    /** Gives the answer, or nothing if it was refused. */
    async ask(name, input, client = traveller) {
      const { status, body } = await client.try(name, input);
      world.story.push(
        `${name} ${JSON.stringify({ ...input.params, ...input.body })}: ${body.code ?? 'done'}`,
      );
      expect([202, 500]).not.toContain(status);
      return status === 200 ? body : undefined;
    },

    /** A pickup or a drop-off, some days after a date or after today. */
    async collection(addressId, [fewest, most], after?) {
      const options = await traveller.try('getCollectionOptions', { query: { addressId } });
      if (options.status !== 200) return world.collection(addressId, [fewest, most], after);
      const date = openDay(addDays(after ?? options.body.today, random.between(fewest, most)), options.body);
      return random.chance(70)
        ? { ...PICKUP, pickupDate: date, driverNote: random.pick([null, 'Gate 4417']) }
        : { collection: 'dropoff', shipDate: date };
    },
  };
  return world;
}

/** Worked out afresh from the carrier's rates, so that no sequence of changes can make a price drift. */
async function expectListPrice({ traveller, promo }, trip) {
  const { parcels, collection, serviceCode, subtotalCents, discountCents } = trip;
  const { days } = await traveller.call('getCollectionOptions', { query: { addressId: trip.fromAddressId } });
  const [{ date }] = days;
  const { quotes } = await traveller.quote({
    fromAddressId: trip.fromAddressId,
    toAddressId: trip.toAddressId,
    collection,
    pickupDate: date,
    shipDate: date,
    parcels,
  });
  const fresh = quotes.find((quote) => quote.serviceCode === serviceCode);
  const ratesOf = (priced) => priced.parcels.map(({ rateCents }) => rateCents);
  expect([ratesOf(trip), trip.coverageCents]).toEqual([ratesOf(fresh), fresh.coverageCents]);
  if (trip.status === 'scheduled' || trip.status === 'labeled')
    expect(subtotalCents).toBe(fresh.subtotalCents);
  if (trip.promoCode && promo.percentOff)
    expect(discountCents).toBe(Math.round((subtotalCents * promo.percentOff) / 100));
  expect(TAX_RATES.map((ppm) => Math.round(((subtotalCents - discountCents) * ppm) / 1e6))).toContain(
    trip.taxCents,
  );
}

/** Lets every job finish, and holds the providers' ledgers to the trips, and the trips to what was agreed. */
export async function expectAllIsWell(world) {
  const { server, promo } = world;
  await server.sandbox.call('clearFaults');
  let trips;
  await expect
    .poll(
      async () => {
        await server.services.jobs.runWaiting();
        trips = await world.trips();
        return discrepancies(await world.ledger(), trips);
      },
      { interval: 10, timeout: 10_000 },
    )
    .toEqual([]);

  const open = trips.filter(({ status }) => status !== 'cancelled');
  for (const trip of open) {
    const { totalCents, bags } = world.agreed.get(trip.id);
    expect(priceOf(trip)).toBeLessThanOrEqual(totalCents);
    expect(priceOf(trip)).toBeGreaterThanOrEqual(world.closed.get(trip.id) ?? 0);
    if (trip.status === 'closed') continue;
    expect(liveBags(trip)).toHaveLength(bags);
    await expectListPrice(world, trip);
  }
  if (!promo) return;
  expect(await promo.uses()).toBe(open.some(({ promoCode }) => promoCode) ? 1 : 0);
  expect(sum(open.map(({ discountCents }) => discountCents))).toBeLessThanOrEqual(
    promo.amountOffCents ?? Infinity,
  );
}
