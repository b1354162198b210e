import { randomUUID } from 'node:crypto';
import { LIMITS, sum } from '@luggage/core';
import { describe, expect, test } from 'vitest';
import { taxRates } from '../../src/features/taxes/tables';
import { trips } from '../../src/features/trips/tables';
import { NOTHING_LIVE, oneBooking, skipMinutes, watchBooks } from '../support/books';
import { useServer } from '../support/server';
import { BOSTON, BOX, boxes, DROPOFF, MIAMI } from '../support/travellers';

const server = useServer();
const SEATTLE = { ...BOSTON, line1: '400 Pine Street', city: 'Seattle', state: 'WA', zip: '98101' };

async function promo(terms = {}) {
  const body = {
    code: `P${randomUUID().slice(0, 8)}`.toUpperCase(),
    percentOff: 10,
    appliesTo: 'trip',
    validUntil: '2027-12-31',
    maxUses: 100,
    ...terms,
  };
  await server.sandbox.call('addPromo', { body });
  return body.code;
}

describe('quoting', () => {
  test('gives seven services whose lines add up', async () => {
    const { quotes } = await (await server.traveller()).quote();
    expect(quotes).toHaveLength(7);
    for (const quote of quotes) {
      const charges = sum(quote.parcels.flatMap((parcel) => parcel.charges.map(({ cents }) => cents)));
      expect(quote.coverageCents).toBe(1_500);
      expect(charges + quote.pickupCents + quote.coverageCents + quote.taxCents).toBe(quote.totalCents);
    }
  });

  test.each([
    ['parcels.0.weightLb', { parcels: [{ ...BOX, weightLb: 160 }] }],
    ['parcels.1.lengthIn', { parcels: [BOX, { ...BOX, lengthIn: 43.21, widthIn: 42.7, heightIn: 18.2 }] }],
    [
      'parcels.0.bagModelId',
      { parcels: [{ kind: 'app_bag', bagModelId: randomUUID(), weightLb: 20, declaredValueCents: 0 }] },
    ],
    ['parcels', { parcels: boxes(11) }],
    ['parcels', { parcels: [] }],
    ['pickupDate', { pickupDate: '2027-03-09' }],
    ['pickupDate', { pickupDate: '2027-03-13' }],
    ['closeTime', { closeTime: '10:30' }],
    ['readyTime', { readyTime: '07:30' }],
    ['shipDate', { ...DROPOFF, shipDate: '2027-03-08' }],
  ])('names %s when it is at fault', async (field, changes) => {
    const traveller = await server.traveller();
    const { status, body } = await traveller.try('quoteTrip', { body: traveller.quoteBody(changes) });
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  });

  test('refuses two addresses that are the same place', async () => {
    const traveller = await server.traveller({
      to: { ...BOSTON, label: 'Again', line1: '24 BEACON st.' },
    });
    expect((await traveller.try('quoteTrip', { body: traveller.quoteBody() })).body.fields).toHaveProperty(
      'toAddressId',
    );
  });

  test('an app bag has its model’s sizes and is always covered', async () => {
    const traveller = await server.traveller();
    const [model] = (await traveller.call('listProducts')).items;
    const trip = await traveller.book({
      parcels: [{ kind: 'app_bag', bagModelId: model.id, weightLb: 35, declaredValueCents: 10_700 }],
    });
    expect(trip.coverageCents).toBe(7);
    expect(trip.parcels[0]).toMatchObject({
      lengthIn: model.lengthIn,
      heightIn: model.heightIn,
      coverage: true,
    });
  });

  test('with tax, each saving and the earlier ship date equal what a re-quote gives', async () => {
    await server.services.db.orm.insert(taxRates).values({ state: 'WA', shippingPpm: 88_750 });
    const traveller = await server.traveller({ from: SEATTLE });
    const heavy = { ...BOX, weightLb: 53 };
    const asked = { parcels: [heavy], pickupDate: '2027-03-17', needBy: '2027-03-19' };
    const { quotes, earlierShipping, recommendedQuoteId } = await traveller.quote(asked);
    for (const [at, quote] of quotes.entries()) {
      const [{ change, savingCents }] = quote.parcels[0].advice;
      const lighter = await traveller.quote({ ...asked, parcels: [{ ...heavy, ...change }] });
      expect(quote.taxCents).toBeGreaterThan(0);
      expect(quote.totalCents - lighter.quotes[at].totalCents).toBe(savingCents);
    }

    const recommended = quotes.find(({ id }) => id === recommendedQuoteId);
    expect(recommended).toMatchObject({ serviceCode: 'two_day', spareBusinessDays: 0 });
    expect(earlierShipping).toMatchObject({ shipDate: '2027-03-11', serviceCode: 'ground' });
    const [ground] = (await traveller.quote({ ...asked, pickupDate: earlierShipping.shipDate })).quotes;
    expect([ground.spareBusinessDays, recommended.totalCents - ground.totalCents]).toEqual([
      1,
      earlierShipping.savingCents,
    ]);
  });

  test('a late reply never replaces a newer quote', async () => {
    const traveller = await server.traveller();
    const { tripId } = await traveller.quote();
    await server.fault({ call: 'quote', mode: 'delay', ms: 1_500, times: 1 });
    const late = traveller.try('quoteTrip', { body: traveller.quoteBody({ tripId, parcels: boxes(1) }) });
    await expect
      .poll(
        async () =>
          (await server.services.db.runSql('select 1 from sandbox.faults where times_left > 0')).rows,
      )
      .toEqual([]);
    const newer = await traveller.quote({ tripId, parcels: boxes(2) });
    await late;
    expect((await traveller.call('payForTrip', traveller.payment(newer))).parcels).toHaveLength(2);
  });

  test('a carrier that does not answer gives 503', async () => {
    const traveller = await server.traveller();
    await server.fault({ call: 'quote', mode: 'fail' });
    expect(await traveller.try('quoteTrip', { body: traveller.quoteBody() })).toMatchObject({
      status: 503,
      body: { code: 'carrier_unavailable' },
    });
  });
});

describe('paying', () => {
  test('books for the quoted total, stores each parcel’s share, and lists only booked trips', async () => {
    const traveller = await server.traveller();
    await traveller.quote();
    const books = await watchBooks(server);
    const quoted = await traveller.quote({ pickupSpot: 'side_door', driverNote: ' Gate\ncode 4417 ' });
    const trip = await traveller.call('payForTrip', traveller.payment(quoted));
    expect(await books()).toEqual(oneBooking(quoted.quotes[0].totalCents));
    expect(new Set(trip.parcels.map((parcel) => parcel.trackingNumber)).size).toBe(3);
    expect(sum(trip.parcels.map((parcel) => parcel.shareCents)) + trip.pickupCents).toBe(trip.totalCents);
    expect((await traveller.call('listTrips')).items.map(({ id }) => id)).toEqual([trip.id]);
    expect((await server.ledger()).pickups.at(-1)).toMatchObject({
      confirmation: trip.pickupConfirmation,
      spot: 'side_door',
      note: 'Gate code 4417',
    });
    expect((await traveller.call('listAddresses')).items[1]).toMatchObject({
      pickupSpot: 'side_door',
      driverNote: 'Gate code 4417',
    });
  });

  test.each([
    ['time', () => skipMinutes(server, LIMITS.quoteMinutes)],
    ['a re-quote', (traveller, tripId) => traveller.quote({ tripId })],
    [
      'an address edit',
      (traveller) =>
        traveller.call('editAddress', {
          params: { id: traveller.toAddressId },
          body: { ...MIAMI, line2: 'Room 4' },
        }),
    ],
    [
      'an address deletion',
      (traveller) => traveller.call('removeAddress', { params: { id: traveller.toAddressId } }),
    ],
  ])('a quote ended by %s charges nothing', async (_cause, end) => {
    const traveller = await server.traveller();
    const quoted = await traveller.quote();
    const before = await server.ledger();
    await end(traveller, quoted.tripId);
    expect((await traveller.try('payForTrip', traveller.payment(quoted))).body.code).toBe('quote_expired');
    expect(await server.ledger()).toEqual(before);
  });

  test('the pickup day is checked again at payment', async () => {
    await server.setClock('2027-03-10T04:55:00Z');
    const traveller = await server.traveller();
    const quoted = await traveller.quote({ pickupDate: '2027-03-10' });
    await skipMinutes(server, 10);
    expect((await traveller.try('payForTrip', traveller.payment(quoted))).body.code).toBe(
      'collection_unavailable',
    );
  });

  test('refuses a wrong total, a low limit, missing terms, no key and a reused key', async () => {
    const traveller = await server.traveller();
    const quoted = await traveller.quote();
    const books = await watchBooks(server);
    const codeOf = async (changes, extra = {}) =>
      (await traveller.try('payForTrip', { ...traveller.payment(quoted, changes), ...extra })).body.code;
    expect(await codeOf({ expectedTotalCents: 1 })).toBe('total_changed');
    expect(await codeOf({ acceptedTerms: false })).toBe('invalid_input');
    expect(await codeOf({}, { key: '' })).toBe('idempotency_key_required');
    expect(await codeOf({ paymentMethodRef: 'test_card_low_limit' }, { key: 'first' })).toBe(
      'payment_declined',
    );
    expect(await codeOf({}, { key: 'first' })).toBe('idempotency_key_reused');
    expect(await books()).toEqual({ ...NOTHING_LIVE, captures: 0 });
  });

  test('unpaid trips are purged after seven days, and booked ones stay', async () => {
    const traveller = await server.traveller();
    const [{ tripId }, booked] = [await traveller.quote(), await traveller.book()];
    await skipMinutes(server, 7 * 24 * 60 - 5);
    expect((await traveller.trip(tripId)).status).toBe('quoted');
    await skipMinutes(server, 10);
    expect((await traveller.try('getTrip', { params: { id: tripId } })).status).toBe(404);
    expect((await traveller.call('listTrips')).items.map(({ id }) => id)).toEqual([booked.id]);
  });

  test('a long list of trips comes in pages, with none missed or repeated', async () => {
    const traveller = await server.traveller();
    const { id } = await traveller.book();
    const { orm } = server.services.db;
    const row = (await orm.select().from(trips)).find((trip) => trip.id === id);
    await orm.insert(trips).values(
      Array.from({ length: 60 }, () => ({
        ...row,
        id: randomUUID(),
        reference: null,
        nextPollAt: null,
        remindAt: null,
        missCheckAt: null,
      })),
    );
    const first = await traveller.call('listTrips');
    const second = await traveller.call('listTrips', { query: { cursor: first.nextCursor } });
    expect([first.items.length, second.nextCursor]).toEqual([LIMITS.pageSize, null]);
    expect(new Set([...first.items, ...second.items].map((trip) => trip.id)).size).toBe(61);
  });
});

describe('promo codes', () => {
  test.each([
    ['promo_expired', { validUntil: '2027-03-08' }],
    ['promo_shop_only', { appliesTo: 'shop' }],
    ['promo_used_up', { maxUses: 2, usedCount: 2 }],
  ])('%s has its own refusal', async (expected, terms) => {
    const traveller = await server.traveller();
    const body = { code: await promo(terms), quoteId: (await traveller.quote()).quotes[0].id };
    expect((await traveller.try('tryPromo', { body })).body.code).toBe(expected);
  });

  test('a use is given back by a failure and by a cancellation; coverage is never discounted', async () => {
    const code = await promo({ percentOff: 100, maxUses: 1 });
    const traveller = await server.traveller();
    const pay = async () =>
      traveller.try(
        'payForTrip',
        traveller.payment(await traveller.quote(), {
          promoCode: ` ${code.toLowerCase()} `,
          expectedTotalCents: 1_500,
        }),
      );
    await server.fault({ call: 'buyLabel', mode: 'refuse' });
    expect((await pay()).body.code).toBe('label_failed');
    const { body: trip } = await pay();
    expect(trip).toMatchObject({ totalCents: 1_500, promoCode: code, discountCents: trip.subtotalCents });
    expect((await pay()).body.code).toBe('promo_used_up');
    await traveller.call('cancelTrip', { params: { id: trip.id } });
    expect((await pay()).status).toBe(200);
  });

  test('a $0 total skips the processor, books and cancels', async () => {
    const promoCode = await promo({ percentOff: null, amountOffCents: 1_000_000 });
    const traveller = await server.traveller();
    const quoted = await traveller.quote({ parcels: [{ ...BOX, coverage: false }] });
    const books = await watchBooks(server);
    const trip = await traveller.call(
      'payForTrip',
      traveller.payment(quoted, { promoCode, expectedTotalCents: 0 }),
    );
    expect(await books()).toEqual({ ...oneBooking(0, 1), captures: 0 });
    expect(await traveller.call('cancelTrip', { params: { id: trip.id } })).toMatchObject({
      status: 'cancelled',
      refund: null,
    });
    expect(await books()).toEqual({ ...NOTHING_LIVE, captures: 0 });
  });
});
