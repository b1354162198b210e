import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  dropoffAreaAround,
  formatMiles,
  formatOpening,
  layOutBearingMap,
  milesBetween,
  rankLocations,
  refusalAt,
} from '../src';
import { check } from './seeded';

const ORIGIN = { latitude: 42.36, longitude: -71.06 };
const OPEN = { opens: '09:00', closes: '18:00', lastDropoff: '16:30' };
const COUNTER = {
  id: 'counter',
  name: 'Corner counter',
  kind: 'partner' as const,
  addressLine: '1 Sample Street',
  city: 'Boston',
  state: 'MA',
  zip: '02108',
  ...ORIGIN,
  hours: [null, OPEN, OPEN, OPEN, OPEN, { ...OPEN, lastDropoff: '15:00' }, null],
  limits: { weightLb: 55, sideIn: 48, declaredValueCents: 100_000 },
  printsLabels: false,
};
const AT_THE_LIMITS = { lengthIn: 48, widthIn: 10, heightIn: 10, weightLb: 55, declaredValueCents: 100_000 };
const GOLF = { ...AT_THE_LIMITS, nickname: 'Golf clubs', lengthIn: 12, heightIn: 48.01 };
const needs = (bags, changes = {}) => ({ date: '2027-03-11', bags, noPrinter: false, ...changes });

describe('whether a location takes the bags', () => {
  it('takes a bag at every limit', () => {
    expect(refusalAt(COUNTER, needs([AT_THE_LIMITS]))).toBeNull();
  });

  it.each([
    [GOLF, 'Golf clubs: over this counter’s 48 in limit'],
    [{ ...AT_THE_LIMITS, weightLb: 55.01 }, 'Bag 2: over this counter’s 55 lb limit'],
    [{ ...AT_THE_LIMITS, declaredValueCents: 100_001 }, 'Bag 2: over this counter’s $1,000.00 value limit'],
  ])('names the bag and the limit that it passes', (bag, reason) => {
    expect(refusalAt(COUNTER, needs([AT_THE_LIMITS, bag]))).toBe(reason);
    expect(refusalAt({ ...COUNTER, limits: null }, needs([bag]))).toBeNull();
  });

  it('refuses on a closed day, and without a printer at either end', () => {
    expect(refusalAt(COUNTER, needs([], { date: '2027-03-13' }))).toMatch(/closed/);
    const at = (today, timeNow) =>
      refusalAt(COUNTER, needs([], { now: { today, timeNow, timeZone: 'America/New_York' } }));
    expect(at('2027-03-11', '23:00')).toMatch(/last drop-off here has passed/);
    expect([at('2027-03-11', '09:00'), at('2027-03-10', '23:00')]).toEqual([null, null]);
    expect(refusalAt(COUNTER, needs([], { noPrinter: true }))).toMatch(/doesn’t print/);
  });

  it('judges the cut-off by the counter’s own clock', () => {
    const at = (timeNow, timeZone, counterZone) =>
      refusalAt(
        { ...COUNTER, timeZone: counterZone },
        needs([], { now: { today: '2027-03-11', timeNow, timeZone } }),
      );
    expect(at('15:30', 'America/Chicago', 'America/New_York')).toMatch(/has passed/);
    expect(at('15:29', 'America/Chicago', 'America/New_York')).toBeNull();
    expect(at('17:29', 'America/New_York', 'America/Chicago')).toBeNull();
  });

  it('reaches an hour’s drive from the From address, or as far as the listed locations', () => {
    const albany = { ...COUNTER, latitude: 42.65, longitude: -73.76 };
    const at = (listed) => refusalAt(albany, needs([], { area: dropoffAreaAround(ORIGIN, listed) }));
    expect(at([COUNTER])).toMatch(/139 mi from the From address, too far/);
    expect(at([COUNTER, albany])).toBeNull();
  });

  it('gives the hours of the chosen weekday', () => {
    expect(formatOpening(COUNTER, '2027-03-11')).toBe('Open 9 AM to 6 PM · Last drop-off 4:30 PM');
    expect(formatOpening(COUNTER, '2027-03-12')).toBe('Open 9 AM to 6 PM · Last drop-off 3 PM');
    expect(formatOpening(COUNTER, '2027-03-14')).toBe('Closed on Sun, Mar 14');
  });
});

describe('ranking', () => {
  const depot = (id, latitude) => ({ ...COUNTER, id, latitude, limits: null, printsLabels: true });
  const listed = [depot('far', 42.6), COUNTER, depot('near', 42.4)];
  const order = (origin, wanted) =>
    rankLocations(listed, origin, wanted).map((row) => `${row.number} ${row.location.id}`);

  it('puts the nearest first, but those that take every bag before the rest', () => {
    expect(order(ORIGIN, needs([AT_THE_LIMITS]))).toEqual(['1 counter', '2 near', '3 far']);
    expect(order(ORIGIN, needs([AT_THE_LIMITS, GOLF]))).toEqual(['1 near', '2 far', '3 counter']);
  });

  it('keeps only those that print for a traveller with no printer', () => {
    expect(order(ORIGIN, needs([], { noPrinter: true }))).toEqual(['1 near', '2 far']);
  });

  it('keeps the given order while the origin is unknown', () => {
    expect(order(null, needs([]))).toEqual(['1 far', '2 counter', '3 near']);
  });

  it('writes miles as people say them', () => {
    expect([0, 0.44, 9.94, 9.96, 61.5].map(formatMiles)).toEqual([
      '0.1 mi',
      '0.4 mi',
      '9.9 mi',
      '10 mi',
      '62 mi',
    ]);
  });
});

describe('the bearing map', () => {
  const NARROW_PHONE = { width: 286, height: 300, pinSize: 44 };

  it('draws Albany west-north-west of Boston and Providence south-south-west, at the rings’ scale', () => {
    const places = [
      { latitude: 42.65, longitude: -73.76 },
      { latitude: 41.82, longitude: -71.41 },
    ];
    const { marks, rings } = layOutBearingMap(ORIGIN, places, NARROW_PHONE);
    const degrees = marks.map(({ spot }) => Math.round((Math.atan2(spot.x, -spot.y) * 180) / Math.PI + 360));
    expect(degrees).toEqual([279, 206]);
    const providence = Math.hypot(marks[1].spot.x, marks[1].spot.y);
    expect(milesBetween(ORIGIN, places[1])).toBeCloseTo(41, 0);
    expect(rings.map(({ miles, radius }) => [miles, radius > providence])).toEqual([
      [20, false],
      [75, true],
      [150, true],
    ]);
  });

  it('has no negative radius while it is out of sight', () => {
    const { rings } = layOutBearingMap(ORIGIN, [COUNTER], { width: 0, height: 0, pinSize: 44 });
    expect(new Set(rings.map(({ radius }) => radius))).toEqual(new Set([0]));
  });

  it('keeps twelve pins on the map and a thumb apart, however they crowd', () => {
    const offset = fc.integer({ min: -100, max: 100 });
    const crowd = fc.array(fc.tuple(offset, offset, fc.constantFrom(0, 1e-5, 1e-3, 1e-2)), {
      minLength: 1,
      maxLength: 12,
      size: 'max',
    });
    check(
      fc.property(crowd, (offsets) => {
        const places = offsets.map(([north, east, spread]) => ({
          latitude: ORIGIN.latitude + north * spread,
          longitude: ORIGIN.longitude + east * spread,
        }));
        const pins = layOutBearingMap(ORIGIN, places, NARROW_PHONE).marks.map(({ pin }) => pin);
        for (const [index, pin] of pins.entries()) {
          expect(Math.abs(pin.x) + 22).toBeLessThan(143.001);
          expect(Math.abs(pin.y) + 22).toBeLessThan(150.001);
          const gaps = pins.slice(0, index).map((other) => Math.hypot(pin.x - other.x, pin.y - other.y));
          expect(Math.min(...gaps)).toBeGreaterThanOrEqual(44);
        }
      }),
      100,
    );
  });
});
