import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import {
  addDays,
  collectionProblems,
  daysBetween,
  formatDelivery,
  formatFullDay,
  formatMoment,
  formatWindow,
  instantAt,
  localMoment,
  minutesOfDay,
  plainDate,
  timeOfDay,
} from '../src';
import { check } from './seeded';

const ZONES = ['New_York', 'Chicago', 'Denver', 'Phoenix', 'Los_Angeles'].map((city) => `America/${city}`);

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['2027-03-10T03:30Z', '2027-03-09', '19:30'],
  ['2027-03-10T08:00Z', '2027-03-10', '00:00'],
  ['2027-03-14T09:30Z', '2027-03-14', '01:30'],
  ['2027-03-14T10:00Z', '2027-03-14', '03:00'],
  ['2027-11-07T10:00Z', '2027-11-07', '02:00'],
])('%s is %s %s in Los Angeles, and back', (instant, date, time) => {
  expect(localMoment(new Date(instant), 'America/Los_Angeles')).toEqual({ date, time });
  expect(instantAt(date, time, 'America/Los_Angeles')).toEqual(new Date(instant));
});

test('a time of day means the same on any day in any zone, clock changes included', () => {
  const day = fc.oneof(
    fc.nat(3650).map((days) => addDays('2026-01-01', days)),
    fc.constantFrom('2027-03-14', '2027-11-07', '2028-03-12', '2028-11-05'),
  );
  const minutes = fc.integer({ min: 180, max: 1439 });
  check(
    fc.property(day, minutes, fc.constantFrom(...ZONES), (date, minute, zone) => {
      const time = timeOfDay(minute);
      expect(minutesOfDay(time)).toBe(minute);
      expect(localMoment(instantAt(date, time, zone), zone)).toEqual({ date, time });
    }),
  );
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Los_Angeles'])(
  'a machine in %s names the same days and times',
  (zone) => {
    vi.stubEnv('TZ', zone);
    expect(formatFullDay('2027-03-10')).toBe('Wednesday, March 10, 2027');
    expect(formatDelivery('2027-03-10', '10:30')).toBe('Wed, Mar 10 by 10:30 AM');
    expect(formatDelivery('2027-03-10', null)).toBe('Wed, Mar 10 by end of day');
    expect(formatWindow('09:00', '12:00')).toBe('9 AM to 12 PM');
    expect(formatMoment('2027-03-10T03:30Z', 'America/Los_Angeles')).toBe('Tue, Mar 9 at 7:30 PM');
    expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
    expect(daysBetween('2027-03-13', '2027-03-15')).toBe(2);
  },
);

test.each(['2027-02-29', '2027-13-01', '03/10/2027', '0027-03-10'])('%s is not a date', (text) => {
  expect(plainDate.safeParse(text).success).toBe(false);
});

const offered = {
  days: [{ date: '2027-05-28' }, { date: '2027-06-01' }],
  dropoffDays: [{ date: '2027-05-27' }, { date: '2027-05-28' }, { date: '2027-06-01' }],
  closedDays: [{ date: '2027-05-31', name: 'Memorial Day' }],
  window: { earliest: '08:00', latest: '19:00', stepMinutes: 30, minMinutes: 120 },
};

test.each([
  [{}, {}],
  [{ readyTime: '17:00' }, {}],
  [{ readyTime: '17:30' }, { closeTime: 'Give the driver at least 2 hours' }],
  [{ readyTime: '12:00', closeTime: '09:00' }, { closeTime: 'Give the driver at least 2 hours' }],
  [{ readyTime: '07:30' }, { readyTime: 'Drivers collect from 8 AM to 7 PM' }],
  [{ closeTime: '19:30' }, { closeTime: 'Drivers collect from 8 AM to 7 PM' }],
  [{ readyTime: '09:15' }, { readyTime: 'Choose a time in steps of 30 minutes' }],
  [{ pickupDate: '2027-05-31' }, { pickupDate: 'The carrier is closed on Mon, May 31 for Memorial Day' }],
  [{ pickupDate: '2027-05-27' }, { pickupDate: 'Choose a business day from Fri, May 28 to Tue, Jun 1' }],
  [{ collection: 'dropoff', shipDate: '2027-05-27' }, {}],
  [
    { collection: 'dropoff', shipDate: '2027-05-29' },
    { shipDate: expect.stringContaining('from Thu, May 27') },
  ],
])('the collection %j has the problems %j', (change, problems) => {
  const pickup = { collection: 'pickup', pickupDate: '2027-05-28', readyTime: '08:00', closeTime: '19:00' };
  expect(collectionProblems({ ...pickup, ...change }, offered)).toEqual(problems);
});
