import { addDays, booksOnFor, canShipOn, daysBetween } from '@luggage/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { collectionDays } from '../../src/adapters/carrier/collection-days';
import { createPricing } from '../../src/adapters/carrier/pricing';
import { quote } from '../../src/adapters/carrier/quote';
import { check } from './check';
import { rateRequest, valueOf } from './requests';

const ZONES = ['New_York', 'Chicago', 'Denver', 'Phoenix', 'Los_Angeles'].map((city) => `America/${city}`);

// Written out, so that the test does not share the carrier's way of finding them.
const CLOSED = Object.entries({
  2026: '01-01 01-19 05-25 07-03 09-07 11-26 12-25',
  2027: '01-01 01-18 05-31 07-05 09-06 11-25 12-24 12-31',
  2028: '01-17 05-29 07-04 09-04 11-23 12-25',
  2029: '01-01 01-15 05-28 07-04 09-03 11-22 12-25',
  2030: '01-01 01-21',
}).flatMap(([year, days]) => days.split(' ').map((day) => `${year}-${day}`));

const DATES = Array.from({ length: 1520 }, (_, days) => addDays('2026-01-01', days));
const OPEN = DATES.filter((date) => new Date(date).getUTCDay() % 6 !== 0 && !CLOSED.includes(date));

const datesOf = (days) => days.map(({ date }) => date);
function services({ shipDate = '2027-03-10', deadline = null }) {
  const request = rateRequest({ shipDates: [shipDate], deadline });
  return valueOf(quote(request, createPricing(0), new Date(shipDate))).days[0].services;
}

test('at 19:30 on Tuesday 9 March in Los Angeles, pickups run from the 10th to the 23rd', () => {
  const { today, days } = collectionDays(new Date('2027-03-10T03:30Z'), 'America/Los_Angeles');
  expect([today, days[0].date, days.at(-1).date]).toEqual(['2027-03-09', '2027-03-10', '2027-03-23']);
});

test('today is a drop-off day until the last drop-off time', () => {
  const first = (now) => collectionDays(new Date(now), 'America/New_York').dropoffDays[0].date;
  expect([first('2027-03-09T22:59:59Z'), first('2027-03-09T23:00Z')]).toEqual(['2027-03-09', '2027-03-10']);
});

test('skipped holidays are named', () => {
  expect(collectionDays(new Date('2027-12-20T17:00Z'), 'America/Chicago').holidays).toEqual([
    { date: '2027-12-24', name: 'Christmas' },
    { date: '2027-12-31', name: 'New Year’s Day' },
  ]);
});

test('exactly the next ten open days are offered, at any moment in any zone', () => {
  const clockChanges = ['2026-03-08', '2026-11-01', '2027-03-14', '2027-11-07', '2028-03-12', '2028-11-05'];
  const start = fc.oneof(fc.constantFrom(...DATES.slice(2, 1450)), fc.constantFrom(...clockChanges));
  const minutes = fc.integer({ min: -1440, max: 2880 });
  check(
    fc.property(start, minutes, fc.constantFrom(...ZONES), (date, minute, timeZone) => {
      const now = new Date(Date.parse(date) + minute * 60_000);
      const [today, time] = now.toLocaleString('sv-SE', { timeZone }).split(' ');
      const next = OPEN.filter((open) => open > today).slice(0, 10);
      const offered = collectionDays(now, timeZone);
      expect(datesOf(offered.days)).toEqual(next);
      expect(datesOf(offered.dropoffDays)).toEqual(
        OPEN.includes(today) && time < '18:00' ? [today, ...next] : next,
      );
      expect(datesOf(offered.holidays)).toEqual(
        CLOSED.filter((closed) => closed >= today && closed < next[9]),
      );
    }),
    1000,
  );
});

test('the calendar’s answer tells every day that can be planned, and the day on which each goes on sale', () => {
  check(
    fc.property(fc.constantFrom(...DATES.slice(2, 1100)), fc.nat(380), (today, daysAhead) => {
      const offered = (date) => collectionDays(new Date(`${date}T17:00Z`), 'America/Chicago');
      const options = offered(today);
      const yearOn = `${Number(today.slice(0, 4)) + 1}${today.slice(4)}`;
      expect(options.lastPlanDate).toBe(OPEN.findLast((open) => open <= yearOn));

      const date = addDays(today, daysAhead);
      const plannable = OPEN.includes(date) && date > today && date <= yearOn;
      expect(canShipOn(date, 'pickup', options)).toBe(plannable);
      if (!plannable) return;
      const onSale = DATES.find(
        (day) => day >= today && day >= addDays(date, -25) && datesOf(offered(day).days).includes(date),
      );
      expect(booksOnFor(date, options)).toBe(onSale === today ? null : onSale);
    }),
  );
});

test('next-day air shipped on the Friday before Memorial Day arrives on Tuesday', () => {
  expect(services({ shipDate: '2027-05-28' })[5]).toMatchObject({
    serviceCode: 'next_day',
    estDeliveryDate: '2027-06-01',
    dueBy: '10:30',
    spareBusinessDays: null,
  });
});

test('delivery and days to spare follow the open days', () => {
  check(
    fc.property(fc.integer({ min: 10, max: 980 }), fc.nat(30), (shipAt, daysAhead) => {
      const needBy = addDays(OPEN[shipAt], daysAhead);
      const needAt = OPEN.findLastIndex((open) => open <= needBy);
      expect(services({ shipDate: OPEN[shipAt], deadline: needBy })).toMatchObject(
        [5, 3, 2, 2, 1, 1, 1].map((days) => ({
          estDeliveryDate: OPEN[shipAt + days],
          spareBusinessDays: needAt - shipAt - days,
        })),
      );
    }),
    1000,
  );
});

test('a need-by date centuries away is counted too', () => {
  const [{ estDeliveryDate, spareBusinessDays }] = services({ deadline: '2427-03-17' });
  expect(estDeliveryDate).toBe('2027-03-17');
  expect(spareBusinessDays).toBe((daysBetween(estDeliveryDate, '2427-03-17') / 7) * 5 - 400 * 7);
});
