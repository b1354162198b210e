import { expect, test } from 'vitest';
import { isUnscanned, tripStatusOf } from '../src';

test.each([
  [['labeled', 'labeled'], 'labeled'],
  [['labeled', 'in_transit'], 'in_transit'],
  [['labeled', 'delivered'], 'in_transit'],
  [['out_for_delivery'], 'in_transit'],
  [['delivered', 'delivered'], 'delivered'],
  [['delivered', 'exception'], 'exception'],
  [['voided', 'voided'], 'cancelled'],
  [['voided', 'labeled'], 'labeled'],
  [['voided', 'in_transit'], 'in_transit'],
  [['voided', 'delivered'], 'delivered'],
])('parcels that are %j make a trip %s', (parcels, status) => {
  expect(tripStatusOf(parcels)).toBe(status);
});

test('one scan ends the time for cancelling', () => {
  expect(isUnscanned([{ status: 'labeled' }, { status: 'labeled' }])).toBe(true);
  expect(isUnscanned([{ status: 'labeled' }, { status: 'in_transit' }])).toBe(false);
});
