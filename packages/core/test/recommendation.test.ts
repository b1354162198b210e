import { expect, test } from 'vitest';
import { cheapestWithSpareDay, deadlineOf, recommend, spareText, timingOf } from '../src';

const option = (id, totalCents, spareBusinessDays, shipDate?, estDeliveryDate = '2027-03-12') => ({
  id,
  totalCents,
  spareBusinessDays,
  shipDate,
  estDeliveryDate,
  dueBy: null,
});
const recommended = (...options) => recommend(options)?.id;

test.each([
  ['2027-01-25', '2027-01-08', '2027-01-08'],
  ['2027-01-08', '2027-01-25', '2027-01-08'],
  [null, '2027-01-25', '2027-01-25'],
  ['2027-01-25', null, '2027-01-25'],
  [null, '', null],
])('needed by %s with a guest arriving %s, the deadline is %s', (needBy, arrivalDate, deadline) => {
  expect(deadlineOf({ needBy, holdFor: { arrivalDate } })).toBe(deadline);
});

test('a day to spare is preferred up to 20% more, and otherwise offered beside', () => {
  const [late, tight] = [option('late', 100, -1), option('tight', 10_000, 0)];
  const dear = option('dear', 12_001, 1);
  expect(recommended(late, tight, option('safe', 12_000, 1))).toBe('safe');
  expect(recommended(late, tight, dear)).toBe('tight');
  expect(cheapestWithSpareDay([late, tight, option('dearer', 13_000, 2), dear])).toBe(dear);
});

test('a late service is never recommended, and without a deadline the cheapest is', () => {
  expect(recommended(option('late', 100, -1))).toBeUndefined();
  expect(recommended(option('dear', 2, null), option('cheap', 1, null))).toBe('cheap');
});

test('among equal prices: the latest day that keeps the spare day, and on one day the sooner arrival', () => {
  const days = [2, 1, 0, -1].map((spare, at) => option(spare, 100, spare, `2027-03-0${at + 1}`));
  expect(recommended(...days)).toBe(1);
  expect(recommended(option('slow', 1, 1), option('fast', 1, 2, undefined, '2027-03-11'))).toBe('fast');
});

test.each([
  ['03-10', 2, '03-12', 'day_to_spare', '2 business days to spare'],
  ['03-11', 1, '03-12', 'day_to_spare', '1 business day to spare'],
  ['03-12', 0, '03-12', 'just_in_time', 'No day to spare'],
  ['03-12', 0, '03-14', 'just_in_time', 'No day to spare'],
  ['03-15', -1, '03-14', 'late', 'Too late'],
  ['03-05', 5, '03-12', 'day_to_spare', '5 business days to spare'],
  ['03-05', 5, '03-13', 'too_early', '8 days early'],
  ['01-14', 38, '03-11', 'too_early', '56 days early'],
])('due %s with %i spare days before %s is %s: "%s"', (due, spareBusinessDays, by, timing, words) => {
  const arrival = { estDeliveryDate: `2027-${due}`, spareBusinessDays };
  expect([timingOf(arrival, `2027-${by}`), spareText(arrival, `2027-${by}`)]).toEqual([timing, words]);
});
