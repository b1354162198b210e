import fc from 'fast-check';
import { expect, test } from 'vitest';
import { allocate, coverageFeeCents, sum, taxOn, tripShares, tripTotals } from '../src';
import { check } from './seeded';

const covered = (declaredValueCents) => coverageFeeCents({ declaredValueCents, coverage: true });

test.each([
  [10_000, 0],
  [10_001, 1],
  [10_700, 7],
  [60_000, 500],
  [500_000, 4900],
])('coverage on %i cents is %i', (declared, fee) => {
  expect(covered(declared)).toBe(fee);
});

test('coverage is right for every cent from $0 to $5,000', () => {
  const wrong = [];
  let expected = 0;
  for (let declared = 0; declared <= 500_000; declared += 1) {
    // Each dollar begun beyond the first hundred costs a cent.
    if (declared > 10_000 && declared % 100 === 1) expected += 1;
    if (!Object.is(covered(declared), expected)) wrong.push(declared);
  }
  expect(wrong).toEqual([]);
});

test('without coverage there is no fee', () => {
  expect(coverageFeeCents({ declaredValueCents: 500_000, coverage: false })).toBe(0);
});

test('tax rounds half a cent up', () => {
  expect([taxOn(400, 88_750), taxOn(10_000, 88_750), taxOn(399, 88_750)]).toEqual([36, 888, 35]);
});

test('a discount comes off shipping and the pickup, never off coverage, and tax follows it', () => {
  const costs = { parcels: [{ rateCents: 8000, coverageCents: 500 }], pickupCents: 2000, taxRatePpm: 50_000 };
  expect(tripTotals(costs, { percentOff: 10 })).toEqual({
    subtotalCents: 10_000,
    coverageCents: 500,
    discountCents: 1000,
    taxCents: 450,
    totalCents: 9950,
  });
  expect(tripTotals(costs, { amountOffCents: 99_900 })).toMatchObject({
    discountCents: 10_000,
    totalCents: 500,
  });
});

test('lines and shares add up to the total, and none is negative', () => {
  const parcel = fc.record({ rateCents: fc.integer({ min: 1, max: 600_000 }), coverageCents: fc.nat(4900) });
  const anyCosts = fc.record({
    parcels: fc.array(parcel, { minLength: 1, maxLength: 10 }),
    pickupCents: fc.constantFrom(0, 1096, 1820),
    taxRatePpm: fc.nat(150_000),
  });
  const anyDiscount = fc.oneof(
    fc.constant(null),
    fc.record({ percentOff: fc.integer({ min: 1, max: 100 }) }),
    fc.record({ amountOffCents: fc.nat(3_000_000) }),
  );
  check(
    fc.property(anyCosts, anyDiscount, (costs, discount) => {
      const totals = tripTotals(costs, discount);
      const { subtotalCents, discountCents, coverageCents, taxCents, totalCents } = totals;
      const shares = tripShares(costs, totals);
      const amounts = [...Object.values(totals), ...shares.parcels, shares.pickup];
      expect(subtotalCents - discountCents + coverageCents + taxCents).toBe(totalCents);
      expect(sum(shares.parcels) + shares.pickup).toBe(totalCents);
      expect(amounts.filter((amount) => !Number.isInteger(amount) || amount < 0)).toEqual([]);
      expect(costs.pickupCents > 0 || shares.pickup === 0).toBe(true);
    }),
  );
});

test('an amount is split in proportion without losing a cent', () => {
  expect(allocate(100, [1, 1, 1])).toEqual([33, 34, 33]);
  expect(allocate(100, [0, 3, 1, 0])).toEqual([0, 75, 25, 0]);
  expect(sum(allocate(100, [0, 0]))).toBe(100);
});
