import { addDays, bestDayOfEachService, dateIn, LIMITS, recommend } from '@luggage/core';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { batched } from '../../src/db/batched';
import { taxRates } from '../../src/features/taxes/tables';
import { startTestServer, useServer } from '../support/server';
import { BOSTON, BOX, MIAMI, PICKUP } from '../support/travellers';

const server = useServer();

const place = (city, state, zip, kind = 'residential') => ({ ...BOSTON, city, state, zip, kind });
const CHICAGO = place('Chicago', 'IL', '60607');
const SCOTTSDALE = place('Scottsdale', 'AZ', '85251', 'business');
const ZONES = { MA: 'New_York', FL: 'New_York', IL: 'Chicago', AZ: 'Phoenix', WA: 'Los_Angeles' };
const PLACES = [BOSTON, MIAMI, CHICAGO, SCOTTSDALE, place('Seattle', 'WA', '98104')];
const CLUBS = { ...BOX, packaging: 'case', lengthIn: 50, widthIn: 14, heightIn: 14, declaredValueCents: 0 };

const asked = (changes = {}) => ({
  body: { fromZip: '60607', toZip: '85251', collection: 'pickup', parcels: [CLUBS], ...changes },
});
const estimate = (changes?) => server.anonymous.call('estimate', asked(changes));
const datesOf = ({ days }) => days.map(({ shipDate }) => shipDate);
const recommendedIn = ({ quotes, recommendedQuoteId }) => quotes.find(({ id }) => id === recommendedQuoteId);

beforeAll(() =>
  server.services.db.orm.insert(taxRates).values([
    { state: 'WA', shippingPpm: 88_750 },
    { state: 'MA', shippingPpm: 62_500 },
  ]),
);

describe('estimates', () => {
  test('without a deadline: every speed on the next ten days, and today too for a drop-off', async () => {
    const answer = await estimate();
    expect([answer.days.length, datesOf(answer)[0], datesOf(answer)[9]]).toEqual([
      10,
      '2027-03-10',
      '2027-03-23',
    ]);
    expect(answer.days.map(({ services }) => services.length)).toEqual(Array(10).fill(7));
    expect(answer.recommended).toBeNull();
    expect(datesOf(await estimate({ collection: 'dropoff' }))[0]).toBe('2027-03-09');
  });

  test('named days are priced as far as the carrier plans, late ones too', async () => {
    const shipDates = ['2028-03-10', '2027-11-26', '2027-11-25', '2027-11-24', '2027-11-24', '2027-03-09'];
    const answer = await estimate({ shipDates, needBy: '2027-11-26' });
    expect(datesOf(answer)).toEqual(['2027-11-24', '2027-11-26']);
    expect(answer.recommended).toEqual({ shipDate: '2027-11-24', serviceCode: 'next_day_saver' });
  });

  test('a deadline that nothing meets gives no days, and one past the calendar gives its last ten', async () => {
    expect(await estimate({ needBy: '2027-03-10' })).toMatchObject({ days: [], recommended: null });
    const far = datesOf(await estimate({ needBy: '2031-01-01' }));
    expect([far.length, far[9]]).toEqual([10, '2028-03-09']);
  });

  test('it asks the carrier once, and for nothing but rates', async () => {
    await server.fault({ call: 'pickupOptions', mode: 'fail', times: 9 });
    await server.fault({ call: 'quote', mode: 'fail', times: 2 });
    const tries = [];
    while (tries.length < 3) tries.push(await server.anonymous.try('estimate', asked()));
    expect(tries.map(({ status }) => status)).toEqual([503, 503, 200]);
  });

  test('bad input gets the messages that a quote gets', async () => {
    const parcels = [{ ...BOX, weightLb: 160 }];
    const traveller = await server.traveller();
    const refused = await traveller.try('quoteTrip', { body: traveller.quoteBody({ parcels }) });
    expect((await server.anonymous.try('estimate', asked({ parcels }))).body).toEqual(refused.body);
    expect(
      (await server.anonymous.try('estimate', asked({ fromZip: '96815', toZip: '00000' }))).body,
    ).toMatchObject({
      code: 'outside_service_area',
      fields: { fromZip: 'Outside service area', toZip: 'No US address has this ZIP code' },
    });
  });

  test('it has its own rate limit, and writes nothing even with limits on', async () => {
    const limited = await startTestServer({ RATE_LIMITS: 'on' });
    try {
      const { runSql } = limited.services.db;
      const tables = await runSql(`select tablename from pg_tables where schemaname = 'public'`);
      const counts = tables.rows.map(({ tablename }) => `(select count(*) from "${tablename}")`);
      const rowCount = async () => (await runSql(`select ${counts.join(' + ')} as rows`)).rows;
      const before = await rowCount();
      for (let sent = 0; sent < LIMITS.estimatesPerMinute; sent++)
        await limited.anonymous.call('estimate', asked());
      expect(await limited.anonymous.try('estimate', asked())).toMatchObject({
        status: 429,
        body: { code: 'rate_limited', message: expect.stringContaining('120 a minute') },
      });
      expect((await fetch(`${limited.url}/api/health`)).status).toBe(200);
      expect(await rowCount()).toEqual(before);
    } finally {
      await limited.stop();
    }
  });
});

describe('the recommendation', () => {
  let golfer;
  const quote = (pickupDate, changes) => golfer.quote({ parcels: [CLUBS], pickupDate, ...changes });
  beforeAll(async () => void (golfer = await server.traveller({ from: CHICAGO, to: SCOTTSDALE })));

  test('needed on a Sunday: Ground with a day to spare, and still Ground a day later', async () => {
    await server.setClock('2027-01-06T16:00:00Z');
    const needBy = '2027-01-17';
    expect((await estimate({ needBy })).recommended).toEqual({
      shipDate: '2027-01-08',
      serviceCode: 'ground',
    });
    const monday = await quote('2027-01-11', { needBy });
    expect(recommendedIn(monday)).toMatchObject({ serviceCode: 'ground', estDeliveryDate: '2027-01-15' });
  });

  test('the guest’s arrival is a deadline, alone or before the need-by date', async () => {
    await server.setClock('2027-01-06T16:00:00Z');
    const holdFor = { guestName: 'Dana', arrivalDate: '2027-01-08' };
    for (const needBy of ['2027-01-25', null]) {
      const answer = await quote('2027-01-07', { needBy, holdFor });
      expect(answer.deadline).toBe('2027-01-08');
      expect(answer.quotes[0].spareBusinessDays).toBeLessThan(0);
      expect(recommendedIn(answer).serviceCode).toBe('next_day_saver');
    }
  });

  test('bags that would wait eight weeks are offered the later day, which can be quoted', async () => {
    const needBy = '2027-05-14';
    const { laterShipping } = await quote('2027-03-10', { needBy });
    expect(laterShipping).toMatchObject({
      shipDate: '2027-05-07',
      serviceCode: 'ground',
      booksOn: '2027-04-23',
    });
    const later = await quote(laterShipping.shipDate, { needBy, planAhead: true });
    expect(later).toMatchObject({ booksOn: '2027-04-23', laterShipping: null, earlierShipping: null });
    expect(recommendedIn(later).totalCents).toBe(laterShipping.totalCents);
  });

  test('advice skips a day whose cut-off at the chosen counter has passed', async () => {
    await server.setClock('2027-03-09T23:30:00Z');
    const { items } = await golfer.call('listLocations', { query: { zip: CHICAGO.zip } });
    const offeredAt = async (kind) => {
      const location = items.find((each) => each.kind === kind);
      const dropoff = { collection: 'dropoff', shipDate: '2027-03-12', location, parcels: [BOX] };
      return (await golfer.quote({ ...dropoff, needBy: '2027-03-15' })).earlierShipping;
    };
    expect(await offeredAt('staffed')).toMatchObject({ shipDate: '2027-03-09', serviceCode: 'ground' });
    expect(await offeredAt('partner')).toMatchObject({ shipDate: '2027-03-10', serviceCode: 'three_day' });
  });

  test('a day past the carrier’s ten needs planAhead, ends at 12 months, and cannot be paid for yet', async () => {
    const tried = (pickupDate, planAhead) =>
      golfer.try('quoteTrip', { body: golfer.quoteBody({ pickupDate, planAhead }) });
    expect((await tried('2027-03-23', true)).body.booksOn).toBeNull();
    expect((await tried('2027-03-24')).body.code).toBe('collection_unavailable');
    expect((await tried('2027-11-25', true)).body.message).toContain('Thanksgiving');
    expect((await tried('2028-03-10', true)).body.message).toContain('March 9, 2028');
    const { body } = await tried('2027-03-24', true);
    expect(body.booksOn).toBe('2027-03-10');
    expect((await golfer.try('payForTrip', golfer.payment(body))).status).toBeGreaterThanOrEqual(400);
  });
});

test('reads that arrive together share a statement, and a bad one fails alone', async () => {
  const sizes = [];
  const parse = batched(async (db, texts) => {
    sizes.push(texts.length);
    return (await db.runSql('select unnest($1::text[])::int as value', [texts])).rows.map(
      ({ value }) => value,
    );
  });
  const together = (texts) => Promise.allSettled(texts.map((text) => parse(server.services.db, text)));
  expect(await together(['1', '2'])).toMatchObject([{ value: 1 }, { value: 2 }]);
  expect(sizes).toEqual([2]);
  expect(await together(['1', 'bad', '3'])).toMatchObject([
    { value: 1 },
    { status: 'rejected' },
    { value: 3 },
  ]);
});

/** The rule as it is stated, worked out from quotes alone. */
function searchFor(options) {
  const onTime = options.filter(({ spareBusinessDays }) => spareBusinessDays >= 0);
  const lowest = (some) => Math.min(...some.map(({ totalCents }) => totalCents));
  const safe = onTime.filter(({ spareBusinessDays }) => spareBusinessDays >= 1);
  const pool = lowest(safe) * 5 <= lowest(onTime) * 6 ? safe : onTime;
  return pool.findLast(({ totalCents }) => totalCents === lowest(pool));
}

test('estimates equal their quotes, and recommend what a search of every day and service finds', async () => {
  const traveller = await server.traveller();
  const ids = new Map();
  for (const body of PLACES) ids.set(body, (await traveller.call('addAddress', { body })).id);
  const [model] = (await traveller.call('listProducts')).items;

  const weight = { weightLb: fc.integer({ min: 100, max: 15_000 }).map((hundredths) => hundredths / 100) };
  const value = { declaredValueCents: fc.nat(500_000) };
  const parcel = fc.oneof(
    fc.record({ ...weight, ...value }).map((bag) => ({ ...bag, kind: 'app_bag', bagModelId: model.id })),
    fc
      .record({ ...weight, ...value, coverage: fc.boolean(), lengthIn: fc.integer({ min: 5, max: 100 }) })
      .map((bag) => ({ ...CLUBS, ...bag })),
  );
  // Before holidays and clock changes, at every hour, so that "today" differs between time zones.
  const eves = [
    '2027-01-08',
    '2027-03-10',
    '2027-05-21',
    '2027-06-28',
    '2027-11-05',
    '2027-11-18',
    '2027-12-20',
  ];
  const trip = fc.record({
    eve: fc.constantFrom(...eves),
    hour: fc.nat(7 * 24),
    ends: fc.shuffledSubarray(PLACES, { minLength: 2, maxLength: 2 }),
    parcels: fc.array(parcel, { minLength: 1, maxLength: 3 }),
    collection: fc.constantFrom('pickup', 'dropoff'),
    daysAhead: fc.oneof(fc.nat(12), fc.nat(30), fc.integer({ min: 31, max: 360 })),
  });

  const holds = async ({ eve, hour, ends: [from, to], parcels, collection, daysAhead }) => {
    const now = new Date(Date.parse(eve) + (hour + 0.5) * 3_600_000);
    await server.setClock(now.toISOString());
    const needBy = addDays(dateIn(now, `America/${ZONES[from.state]}`), daysAhead);
    const shared = { parcels, collection, needBy };
    const answer = await estimate({
      ...shared,
      fromZip: from.zip,
      toZip: to.zip,
      fromKind: from.kind,
      toKind: to.kind,
    });

    const days = [];
    for (let back = Math.min(daysAhead + 1, 20); back >= 0; back--) {
      const shipDate = addDays(needBy, -back);
      const ends = { fromAddressId: ids.get(from), toAddressId: ids.get(to) };
      const { status, body } = await traveller.try('quoteTrip', {
        body: { ...PICKUP, ...shared, ...ends, pickupDate: shipDate, shipDate, planAhead: true },
      });
      if (status !== 200) continue;
      expect(recommendedIn(body)).toEqual(searchFor(body.quotes));
      if (recommendedIn(body)) days.push({ shipDate, services: body.quotes });
    }
    expect(recommend(bestDayOfEachService(answer.days)) ?? null).toEqual(
      answer.recommended && expect.objectContaining(answer.recommended),
    );
    expect(days.slice(-10)).toMatchObject(answer.days);
    const best = searchFor(
      days.flatMap(({ shipDate, services }) => services.map((each) => ({ ...each, shipDate }))),
    );
    expect(answer.recommended).toEqual(
      best ? { shipDate: best.shipDate, serviceCode: best.serviceCode } : null,
    );
  };
  await fc.assert(fc.asyncProperty(trip, holds), { seed: 2027, numRuns: 40 });
});
