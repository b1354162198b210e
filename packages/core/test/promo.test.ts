import { expect, test } from 'vitest';
import { discountOn, PROMO_REFUSALS, promoRefusal } from '../src';

const promo = { percentOff: 10, appliesTo: 'both', validUntil: '2027-03-09', maxUses: 2, usedCount: 1 };
const inTime = new Date('2027-03-01T12:00Z');

test.each([
  ['2027-03-09', '2027-03-10T08:00Z'],
  ['2027-07-01', '2027-07-02T07:00Z'],
])('a code valid until %s ends at midnight Pacific time', (validUntil, midnight) => {
  const at = (offsetMs) =>
    promoRefusal({ ...promo, validUntil }, 'trip', new Date(Date.parse(midnight) + offsetMs));
  expect(at(-1)).toBeNull();
  expect(PROMO_REFUSALS[at(0)]).toBe('Code expired');
});

test.each([
  [{ usedCount: 2 }, 'trip', 'promo_used_up'],
  [{ appliesTo: 'shop' }, 'trip', 'promo_shop_only'],
  [{ appliesTo: 'trip' }, 'shop', 'promo_trip_only'],
  [{ appliesTo: 'trip' }, 'trip', null],
  [{}, 'shop', null],
])('%j used for a %s gives %s', (change, usedFor, refusal) => {
  expect(promoRefusal({ ...promo, ...change }, usedFor, inTime)).toBe(refusal);
});

test('a discount rounds half up and never exceeds the amount', () => {
  expect(discountOn(1005, { percentOff: 10, amountOffCents: null })).toBe(101);
  expect(discountOn(1005, { percentOff: 100 })).toBe(1005);
  expect(discountOn(1005, { amountOffCents: 5000 })).toBe(1005);
  expect(discountOn(1005, null)).toBe(0);
});
