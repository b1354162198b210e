import { expect, test } from 'vitest';
import { isContinental, milesBetween, STATE_NAMES } from '../src';
import { allZips, findZip, locateZip, nearestZip, zipState } from '../src/zips';

test.each([
  ['02108', 'Boston', 'MA', 'America/New_York'],
  ['02108-1234', 'Boston', 'MA', 'America/New_York'],
  ['021081234', 'Boston', 'MA', 'America/New_York'],
  ['06390', 'Fishers Island', 'NY', 'America/New_York'],
  ['22101', 'McLean', 'VA', 'America/New_York'],
  ['32502', 'Pensacola', 'FL', 'America/Chicago'],
  ['79901', 'El Paso', 'TX', 'America/Denver'],
  ['85004', 'Phoenix', 'AZ', 'America/Phoenix'],
  ['98104', 'Seattle', 'WA', 'America/Los_Angeles'],
])('%s is %s, %s', (zip, city, state, timeZone) => {
  expect(findZip(zip)).toMatchObject({ zip: zip.slice(0, 5), city, state, timeZone });
});

test.each(['', '021', '0210', '02108x', '00000', 'constructor'])('%j is nowhere', (zip) => {
  expect([findZip(zip), locateZip(zip), zipState(zip)]).toEqual([undefined, undefined, undefined]);
});

test('a ZIP that the table lacks takes its prefix’s usual state, not its odd neighbour’s', () => {
  expect(findZip('06391')).toBeUndefined();
  expect(locateZip('06391')).toMatchObject({ state: 'CT', zip: expect.stringMatching(/^063/) });
});

test('every row has a known state and a position, and continental rows lie on the continent', () => {
  const rows = [...allZips()];
  const astray = ({ latitude, longitude, timeZone }) =>
    latitude < 24 ||
    latitude > 49.5 ||
    longitude < -125 ||
    longitude > -66 ||
    !timeZone.startsWith('America/');
  expect(rows.length).toBeGreaterThan(42_000);
  expect(rows.filter((row) => !STATE_NAMES[row.state] || !row.city || !row.latitude)).toEqual([]);
  expect(rows.filter((row) => isContinental(row.state) && astray(row))).toEqual([]);
});

test('the nearest ZIP is always one in the service area', () => {
  expect(nearestZip({ latitude: 47.603, longitude: -122.33 }).city).toBe('Seattle');
  expect(nearestZip(findZip('96815')).state).toBe('CA');
});

test('New York is about 2,450 miles from Los Angeles', () => {
  expect(milesBetween(findZip('10007'), findZip('90012'))).toBeCloseTo(2450, -2);
});
