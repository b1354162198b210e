import { isContinental, milesBetween } from '@luggage/core';
import { allZips } from '@luggage/core/zips';
import { expect, test } from 'vitest';
import { allLocations, findLocations } from '../../src/adapters/carrier/locations';
import { valueOf } from './requests';

const zips = [...allZips()].filter((place) => isContinental(place.state));
const locations = await allLocations();
const staffed = locations.filter(({ kind }) => kind === 'staffed');

test('every continental ZIP has a staffed depot within 36 miles', () => {
  let last = staffed[0];
  const uncovered = zips.filter((place) => {
    const isNear = (depot) =>
      Math.abs(depot.latitude - place.latitude) < 0.6 && milesBetween(place, depot) <= 36;
    // ZIPs that follow each other mostly share a depot.
    if (!last || !isNear(last)) last = staffed.find(isNear);
    return !last;
  });
  expect(zips.length).toBeGreaterThan(41_000);
  expect(uncovered).toEqual([]);
});

test('a search gives the twelve nearest, except that the two nearest depots always have a place', async () => {
  const remote = ['33040', '04652', '98281', '79834', '89301'];
  for (const origin of zips.filter(({ zip }, at) => at % 800 === 0 || remote.includes(zip))) {
    const miles = (list) => list.map((location) => milesBetween(origin, location));
    const nearest = (list, count) => [...Float64Array.from(miles(list)).sort().slice(0, count)];
    const found = valueOf(await findLocations(origin.zip));
    expect(miles(found)).toEqual(nearest(found, 12));
    expect(found).toHaveLength(12);
    expect(miles(found).slice(0, 10)).toEqual(nearest(locations, 10));
    expect(miles(found)).toEqual(expect.arrayContaining(nearest(staffed, 2)));
  }
});

test('a ZIP that the table lacks is searched from a neighbour, and one outside the area is refused', async () => {
  expect(valueOf(await findLocations('02100'))[0].state).toBe('MA');
  expect(await findLocations('96815')).toMatchObject({ state: 'refused', reason: 'Outside service area' });
});

test('ids are unique, depots take any parcel and print, and counters have limits', () => {
  expect(new Set(locations.map(({ id }) => id)).size).toBe(locations.length);
  expect(staffed.filter(({ limits, printsLabels }) => limits || !printsLabels)).toEqual([]);
  expect(locations.find(({ kind }) => kind === 'partner').limits).toEqual({
    weightLb: 55,
    sideIn: 48,
    declaredValueCents: 100_000,
  });
});
