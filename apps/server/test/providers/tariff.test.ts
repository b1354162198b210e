import { sizeProblem, sum } from '@luggage/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { baseCents, createPricing } from '../../src/adapters/carrier/pricing';
import { quote } from '../../src/adapters/carrier/quote';
import { zoneIndexFor } from '../../src/adapters/carrier/route';
import { TARIFF, tariffSchema } from '../../src/adapters/carrier/tariff';
import { check } from './check';
import { bag, boston, rateRequest, seattle, valueOf } from './requests';

// From Boston, zones 2 to 8.
const ZIPS = ['02903', '10007', '20500', '60607', '33130', '75201', '98104'];
const { large, size, weight, packaging } = TARIFF.fees;

const NOW = new Date('2027-03-08T15:00Z');

function rates(changes, markup = 0) {
  const { days, unavailable } = valueOf(quote(rateRequest(changes), createPricing(markup), NOW));
  return { services: days[0].services, unavailable };
}
const ground = (parcel, changes) => rates({ parcels: [parcel], ...changes }).services[0].parcels[0];
const feesOf = (rate) => rate.charges.slice(1, -1);

test('an ordinary box gets all seven services in every zone, with the zone’s ground days', () => {
  const quoted = ZIPS.map((zip) => rates({ to: { ...seattle, zip }, shipDates: ['2027-03-08'] }));
  expect(quoted.map(({ services }) => services.length)).toEqual([7, 7, 7, 7, 7, 7, 7]);
  expect(quoted.map(({ services }) => services[0].estDeliveryDate.slice(8)).join()).toBe(
    '09,10,10,11,12,12,15',
  );
});

test.each([150, 300, 600, 1000, 1400, 1800].map((miles, at) => [miles, at]))(
  'the zone changes just past %i miles',
  (miles, at) => {
    expect([zoneIndexFor(miles), zoneIndexFor(miles + 0.01)]).toEqual([at, at + 1]);
  },
);

test.each([
  ['48 in long', bag(48, 10, 10, 10), null, bag(48.01, 10, 10, 10), size],
  ['30 in wide', bag(31, 30, 5, 10), null, bag(31, 30.01, 5, 10), size],
  ['105 in round', bag(45, 20, 10, 10), null, bag(45.01, 20, 10, 10), size],
  ['10,368 in³', bag(32, 18, 18, 10), null, bag(32.01, 18, 18, 10), size],
  ['50 lb', bag(20, 16, 12, 50), null, bag(20, 16, 12, 50.01), weight],
  ['96 in long', bag(96, 5, 5, 10), size, bag(96.01, 5, 5, 10), large],
  ['130 in round', bag(78, 14, 12, 10), size, bag(78.01, 14, 12, 10), large],
  ['17,280 in³', bag(30, 24, 24, 10), size, bag(30.01, 24, 24, 10), large],
  ['110 lb', bag(20, 16, 12, 110), weight, bag(20, 16, 12, 110.01), large],
  ['a box', bag(), null, bag(20, 16, 12, 40, 'case'), packaging],
  ['an app bag', bag(20, 16, 12, 40, null), null, bag(20, 16, 12, 51, null), weight],
  ['a long case', bag(50, 10, 10, 50, 'case'), size, bag(50, 10, 10, 51, 'case'), weight],
])('one fee at most applies at and just past %s', (_, at, feeAt, past, feePast) => {
  const labels = (parcel) => feesOf(ground(parcel)).map(({ label }) => label);
  expect(labels(at)).toEqual(feeAt ? [feeAt.label] : []);
  expect(labels(past)).toEqual([feePast.label]);
});

test.each([
  [bag(50, 10, 10, 10), [2800, 3100, 3100, 3600, 3600, 3800, 3800]],
  [bag(20, 16, 12, 60), [4350, 4750, 4750, 5275, 5275, 5500, 5500]],
  [bag(20, 16, 12, 40, 'case'), [2500, 2900, 2900, 3100, 3100, 3150, 3150]],
  [bag(80, 14, 12, 30), [24000, 26000, 26000, 29750, 29750, 30500, 30500]],
])('fees follow the zone (%#)', (parcel, expected) => {
  expect(ZIPS.map((zip) => feesOf(ground(parcel, { to: { ...seattle, zip } }))[0].cents)).toEqual(expected);
});

test.each([
  [bag(), null],
  [bag(20, 16, 12, 40.2), 'Billed as 41 lb, rounded up to the next pound'],
  [bag(24, 18, 18, 20), 'Billed as 56 lb because of its size'],
  [bag(23.1, 17.1, 17.1, 20), 'Billed as 56 lb because of its size'],
  [bag(55, 27.5, 27.5, 20), 'Billed as 311 lb because of its size'],
  [bag(49, 5, 5, 10), 'Billed as 40 lb, the minimum for a parcel of its size'],
  [bag(97, 5, 5, 10), 'Billed as 90 lb, the minimum for a parcel of its size'],
])('billable weight is explained (%#)', (parcel, note) => {
  expect(ground(parcel).weightNote).toBe(note);
});

test('a home pays for delivery and for a pickup, and fuel is charged on everything', () => {
  const { services } = rates({ from: seattle, to: boston, collection: 'pickup' });
  const [base, , fuel] = services[0].parcels[0].charges;
  expect(services.map(({ parcels }) => feesOf(parcels[0])[0].cents)).toEqual([
    595, 655, 655, 655, 655, 655, 655,
  ]);
  expect(fuel.cents).toBe(Math.round((base.cents + 595) * 0.2175));
  expect(services[0].pickupCents).toBe(1096);
  expect(rates({ collection: 'pickup' }).services[0].pickupCents).toBe(1820);
  expect(rates({ collection: 'dropoff' }).services[0].pickupCents).toBe(0);
});

test.each([10, -25])('a mark-up of %i%% moves every charge', (markup) => {
  const amounts = (percent) => {
    const request = { parcels: [bag(20, 16, 12, 60)], to: boston, collection: 'pickup' };
    const [service] = rates(request, percent).services;
    return [service.pickupCents, ...service.parcels[0].charges.map(({ cents }) => cents)];
  };
  expect(amounts(markup)).toEqual(
    amounts(0).map((cents) => expect.closeTo(cents * (1 + markup / 100), -0.5)),
  );
});

test('a service that cannot take a bag says why, and what no service takes is refused', () => {
  expect(rates({ parcels: [bag(96, 5, 5)] }).unavailable).toEqual([]);
  expect(rates({ parcels: [bag(), bag(5, 108, 5)] }).unavailable).toMatchObject([
    { serviceCode: 'next_day_early', reason: 'This service takes nothing over 96 in long' },
  ]);
  const refusal = (changes) => quote(rateRequest(changes), createPricing(0), NOW).reason;
  expect(refusal({ parcels: [bag(108.01, 5, 5)] })).toContain('108 in');
  expect(refusal({ parcels: [bag(20, 16, 12, 150.01)] })).toContain('150 lb');
  expect(refusal({ parcels: [bag(60, 30, 23)] })).toContain('165 in');
  expect(refusal({ to: { ...seattle, zip: '96815' } })).toBe('Outside service area');
});

test.each([
  [bag(20, 16, 12, 53), '3 lb lighter', weight],
  [bag(20, 16, 12, 50.3, null), '0.3 lb lighter', weight],
  [bag(20, 16, 12, 112), '2 lb lighter', large],
  [bag(14, 80, 12, 30), '2 in shorter', large],
  [bag(34, 31, 3, 10), '1 in narrower', size],
  [bag(20, 16, 12, 40, 'case'), 'Boxing this case', packaging],
])('advice names the change and the fee (%#)', (parcel, action, fee) => {
  expect(ground(parcel).advice).toMatchObject([{ action, avoids: fee.name }]);
});

test('there is no advice far from a threshold, or to shrink an app bag', () => {
  for (const parcel of [bag(), bag(20, 16, 12, 56), bag(60, 10, 10), bag(49, 10, 10, 40, null)])
    expect(ground(parcel).advice).toEqual([]);
});

test('the base price never falls as weight, zone or speed rises', () => {
  const falls = [];
  TARIFF.services.forEach((service, speed) => {
    for (let zone = 0; zone < 7; zone += 1)
      for (let lb = 1; lb <= 320; lb += 1) {
        const next = [
          baseCents(service, zone, lb + 1),
          baseCents(service, Math.min(zone + 1, 6), lb),
          baseCents(TARIFF.services[speed + 1] ?? service, zone, lb),
        ];
        if (!(Math.min(...next) >= baseCents(service, zone, lb))) falls.push([service.code, zone, lb]);
      }
  });
  expect(falls).toEqual([]);
});

test.each([
  ['every zone', (tariff) => tariff.fees.size.cents.pop()],
  ['must rise', (tariff) => tariff.zoneBreakMiles.reverse()],
  ['must not fall', (tariff) => tariff.services.reverse()],
])('a broken tariff is refused with "%s"', (words, damage) => {
  const tariff = structuredClone(TARIFF);
  damage(tariff);
  expect(() => tariffSchema.parse(tariff)).toThrow(words);
});

describe('for any parcel, route and mark-up', () => {
  const upTo = (max) => fc.integer({ min: 100, max: max * 100 }).map((value) => value / 100);
  const anyBag = fc
    .tuple(upTo(108), upTo(34), upTo(24), upTo(120), fc.constantFrom('box', 'case', null))
    .map((figures) => bag(...figures))
    .filter((parcel) => !sizeProblem(parcel));
  const anyTerms = fc.record({
    to: fc.record({ zip: fc.constantFrom(...ZIPS), kind: fc.constantFrom('residential', 'business') }),
    markup: fc.constantFrom(0, 12.5, -30),
  });
  const rated = (parcel, { to, markup }) =>
    rates({ parcels: [parcel], to }, markup).services.map((service) => service.parcels[0]);

  test('charges are whole cents that add up to the rate', () => {
    check(
      fc.property(anyBag, anyTerms, (parcel, terms) =>
        rated(parcel, terms).every(({ charges, rateCents }) => {
          const amounts = charges.map(({ cents }) => cents);
          return sum(amounts) === rateCents && amounts.every((cents) => Number.isInteger(cents) && cents > 0);
        }),
      ),
    );
  });

  test('the order of the sides never matters', () => {
    const summary = (rate) => [rate.charges, rate.weightNote, rate.advice.map((each) => each.savingCents)];
    check(
      fc.property(anyBag, anyTerms, (parcel, terms) => {
        const { lengthIn: a, widthIn: b, heightIn: c, weightLb } = parcel;
        for (const sides of [
          [b, c, a],
          [c, b, a],
        ])
          expect(rated(bag(...sides, weightLb, parcel.packaging), terms).map(summary)).toEqual(
            rated(parcel, terms).map(summary),
          );
      }),
    );
  });

  test('each saving is what a re-quote gives', () => {
    let advised = 0;
    check(
      fc.property(anyBag, anyTerms, (parcel, terms) => {
        rated(parcel, terms).forEach(({ advice, rateCents }, speed) => {
          for (const { change, savingCents } of advice) {
            advised += 1;
            expect(savingCents).toBeGreaterThan(0);
            expect(rated({ ...parcel, ...change }, terms)[speed].rateCents).toBe(rateCents - savingCents);
          }
        });
      }),
      1000,
    );
    expect(advised).toBeGreaterThan(500);
  });
});
