// Seeded properties of scheduled and round trips, over ten years of dates and every continental time zone.
import { addDays, addMinutes, instantAt, isContinental } from '@luggage/core';
import { allZips } from '@luggage/core/zips';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { NOTHING_LIVE, watchBooks } from '../support/books';
import { agreement, confirmed, MORE_SEEDS, openDay, setShippingTax, stopClockAt } from '../support/plans';
import { startTestServer } from '../support/server';
import { BOSTON, boxes, PICKUP } from '../support/travellers';

const PLACES = [...allZips()].filter(({ state, city }) => isContinental(state) && city.length <= 35);
const ZONES = [...new Set(PLACES.map(({ timeZone }) => timeZone))].sort();
const NOTHING = { ...NOTHING_LIVE, captures: 0 };

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const placeIn = (zone) => {
  const places = PLACES.filter(({ timeZone }) => timeZone === zone);
  return fc.nat(places.length - 1).map((at) => places[at]);
};
const anyPlace = fc.oneof(...ZONES.map(placeIn));
const journey = {
  from: anyPlace,
  to: anyPlace,
  agreedAt: fc.date({ min: new Date('2027-01-01'), max: new Date('2037-01-01'), noInvalidDate: true }),
  daysAhead: fc.oneof(fc.integer({ min: 19, max: 24 }), fc.integer({ min: 25, max: 330 })),
  collection: fc.constantFrom('pickup', 'dropoff'),
};

const on = (collection, date) => ({ ...PICKUP, collection, pickupDate: date, shipDate: date });

async function plan({ from, to, agreedAt, daysAhead, collection }) {
  // Earlier cases lie at any date, and must not wake.
  await server.services.db.runSql('delete from trips');
  await stopClockAt(server, agreedAt);
  const addressAt = ({ city, state, zip }, line1) => ({ ...BOSTON, city, state, zip, line1 });
  const traveller = await server.traveller({
    from: addressAt(from, '1 Elm Street'),
    to: addressAt(to, '2 Oak Street'),
  });
  const options = () =>
    traveller.call('getCollectionOptions', { query: { addressId: traveller.fromAddressId } });
  const calendar = await options();
  const shipDate = openDay(addDays(calendar.today, daysAhead), calendar);
  return {
    traveller,
    calendar,
    shipDate,
    out: { ...on(collection, shipDate), planAhead: true, parcels: boxes(1) },
    books: await watchBooks(server),
    isOnSale: async () =>
      (await options())[collection === 'pickup' ? 'days' : 'dropoffDays'].some(
        ({ date }) => date === shipDate,
      ),
  };
}

const forAll = (fields, { seed, runs }, check) =>
  fc.assert(
    fc.asyncProperty(fc.record({ ...journey, ...fields }), async (drawn) => check(await plan(drawn), drawn)),
    {
      seed,
      numRuns: runs * MORE_SEEDS,
      unbiased: true,
      endOnFailure: true,
    },
  );

test.each(ZONES.map((zone, seed) => ({ zone, seed })))(
  'in $zone a scheduled trip books once, by 09:00 on the first day that it can, for no more than was agreed',
  ({ zone, seed }) =>
    forAll(
      { from: placeIn(zone), laterTaxPpm: fc.constantFrom(50_000, 50_000, 20_000, 50_500) },
      { seed, runs: 5 },
      async ({ traveller, out, books, isOnSale }, { from, laterTaxPpm }) => {
        await setShippingTax(server, 50_000, from.state);
        const { id, booksOn, totalCents } = await traveller.call(
          'scheduleTrip',
          await agreement(traveller, { out }),
        );
        await setShippingTax(server, laterTaxPpm, from.state);

        await stopClockAt(server, instantAt(addDays(booksOn, -1), '23:59', zone));
        expect([await isOnSale(), await books()]).toEqual([false, NOTHING]);

        const nine = instantAt(booksOn, '09:00', zone);
        expect(nine.toLocaleString('sv', { timeZone: zone })).toBe(`${booksOn} 09:00:00`);
        await stopClockAt(server, nine);
        expect(await isOnSale()).toBe(true);
        const keptCents = (await traveller.quote(out)).quotes[0].totalCents;
        const [trip, bought] =
          keptCents > totalCents
            ? [{ status: 'scheduled', failure: { code: 'total_changed' } }, NOTHING]
            : [{ status: 'labeled' }, { captures: 1, keptCents, holds: 0, liveLabels: 1 }];
        expect([await traveller.trip(id), await books()]).toMatchObject([trip, bought]);

        await stopClockAt(server, addMinutes(nine, 3 * 24 * 60));
        expect(await books()).toMatchObject(bought);
      },
    ),
);

test('a server that was down catches up, and never books a day that has gone', () =>
  forAll(
    {
      wakesAfterHours: fc.oneof(
        fc.integer({ min: -13 * 24, max: 20 * 24 }),
        fc.integer({ min: -12, max: 36 }),
      ),
    },
    { seed: 1, runs: 12 },
    async ({ traveller, out, shipDate, books, isOnSale }, { from, wakesAfterHours }) => {
      const { id, totalCents } = await traveller.call('scheduleTrip', await agreement(traveller, { out }));
      const wakesAt = addMinutes(instantAt(shipDate, '00:00', from.timeZone), wakesAfterHours * 60);
      await stopClockAt(server, wakesAt);

      const hasGone = wakesAt.toLocaleDateString('sv', { timeZone: from.timeZone }) > shipDate;
      const unbooked = hasGone
        ? { status: 'cancelled' }
        : { status: 'scheduled', failure: { code: 'collection_unavailable' } };
      expect([await traveller.trip(id), await books()]).toMatchObject(
        !hasGone && (await isOnSale())
          ? [
              { status: 'labeled', shipDate },
              { captures: 1, keptCents: totalCents },
            ]
          : [unbooked, NOTHING],
      );
    },
  ));

test('no payment, change or automatic booking has a return leave before its outbound is delivered', () => {
  const speed = fc.nat(6);
  const days = fc.integer({ min: -3, max: 3 });
  const changes = fc.array(fc.record({ leg: fc.nat(1), speed, days }), { minLength: 3, maxLength: 3 });
  return forAll(
    { speed, days, changes, daysAhead: fc.integer({ min: 35, max: 320 }) },
    { seed: 2, runs: 8 },
    async ({ traveller, calendar, out, books }, drawn) => {
      const quoted = await traveller.quote(out);
      const quote = quoted.quotes[drawn.speed];
      const { fromAddressId: toAddressId, toAddressId: fromAddressId } = traveller;
      async function agree(date) {
        const body = {
          ...out,
          ...on(drawn.collection, date),
          fromAddressId,
          toAddressId,
          returnOf: quoted.tripId,
        };
        const home = await traveller.try('quoteTrip', { body });
        if (home.status !== 200) return home.body;
        const [{ id: quoteId, totalCents: expectedTotalCents }] = home.body.quotes;
        const payment = traveller.payment(
          { ...quoted, quotes: [quote] },
          { returnLeg: { quoteId, expectedTotalCents } },
        );
        return (await traveller.try('scheduleTrip', payment)).body;
      }
      const wanted = openDay(addDays(quote.estDeliveryDate, drawn.days), calendar);
      const isEarly = wanted < quote.estDeliveryDate;
      if (isEarly) expect((await agree(wanted)).code).toBe('return_too_early');
      const { id, returnTripId } = await agree(isEarly ? quote.estDeliveryDate : wanted);
      const legs = () => Promise.all([id, returnTripId].map(traveller.trip));

      for (const { leg, speed, days } of drawn.changes) {
        const before = await legs();
        const date = openDay(addDays(before[leg].shipDate, days), calendar);
        const { serviceCode, estDeliveryDate } = (
          await traveller.quote({ ...out, ...on(drawn.collection, date) })
        ).quotes[speed];
        const body = { serviceCode, collection: on(drawn.collection, date) };
        const preview = await traveller.try('previewChange', { params: before[leg], body });
        const answer = await traveller.try(
          'changeTrip',
          confirmed(before[leg].id, body, { differenceCents: 0, ...preview.body }),
        );
        const crosses = leg === 0 ? before[1].shipDate < estDeliveryDate : date < before[0].estDeliveryDate;
        expect(answer.body.code).toBe(crosses ? 'return_too_early' : undefined);
      }

      const agreed = await legs();
      for (const { id, booksOn, timeZone } of agreed) {
        await stopClockAt(server, instantAt(booksOn, '09:00', timeZone));
        expect((await traveller.trip(id)).status).toBe('labeled');
      }
      const [outbound, back] = await legs();
      expect(back.shipDate >= outbound.estDeliveryDate).toBe(true);
      expect(await books()).toMatchObject({
        captures: 2,
        keptCents: agreed[0].totalCents + agreed[1].totalCents,
      });
    },
  );
});
