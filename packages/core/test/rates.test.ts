import fc from 'fast-check';
import { expect, test } from 'vitest';
import { adviceText, perParcelText, rankQuotes, secondsLeft } from '../src';
import { check } from './seeded';

const quote = (id, totalCents, day, dueBy = null, spareBusinessDays = null) => ({
  id,
  totalCents,
  estDeliveryDate: `2027-03-${day}`,
  dueBy,
  spareBusinessDays,
});
const marked = (quotes, mark) =>
  rankQuotes(quotes)
    .filter((ranked) => ranked[mark])
    .map((ranked) => ranked.quote.id);

test('a near trip: ground beats the dearer services that arrive no sooner', () => {
  const quotes = [
    quote('early', 9_000, 11, '08:30'),
    quote('three_day', 3_000, 15),
    quote('saver', 6_000, 11),
    quote('ground', 2_000, 11),
    quote('morning', 7_000, 11, '10:30'),
  ];
  expect(marked(quotes, 'cheapest')).toEqual(['ground']);
  expect(marked(quotes, 'fastest')).toEqual(['early']);
  expect(marked(quotes, 'outdone')).toEqual(['three_day', 'saver']);
});

test('a tie on price goes to the sooner, and a tie on arrival to the cheaper', () => {
  const quotes = [quote('slow', 100, 15), quote('dear', 200, 12), quote('best', 100, 12)];
  expect(marked(quotes, 'cheapest')).toEqual(['best']);
  expect(marked(quotes, 'fastest')).toEqual(['best']);
});

test('late services come last, however cheap', () => {
  const ranked = rankQuotes([quote('late', 100, 15, null, -1), quote('tight', 200, 12, null, 0)]);
  expect(ranked.map(({ quote, cheapest }) => [quote.id, cheapest])).toEqual([
    ['tight', true],
    ['late', false],
  ]);
});

test('neither the cheapest nor the fastest is ever played down', () => {
  const terms = fc.tuple(
    fc.nat(5),
    fc.integer({ min: 10, max: 13 }),
    fc.constantFrom(null, '08:30', '12:00'),
  );
  check(
    fc.property(fc.array(terms, { minLength: 1 }), (all) => {
      const ranked = rankQuotes(all.map((each, at) => quote(at, ...each)));
      expect(ranked.filter(({ cheapest }) => cheapest).map(({ outdone }) => outdone)).toEqual([false]);
      expect(ranked.filter(({ fastest }) => fastest).map(({ outdone }) => outdone)).toEqual([false]);
    }),
  );
});

test('the price of a bag is one figure, or a range when the bags differ', () => {
  const words = (...rates) => perParcelText({ parcels: rates.map((rateCents) => ({ rateCents })) });
  expect(words(6_120)).toBeUndefined();
  expect(words(6_120, 6_120)).toBe('$61.20 a bag');
  expect(words(14_005, 6_120, 9_000)).toBe('$61.20 to $140.05 a bag');
});

test('advice names the fee that it avoids, if there is one', () => {
  const advice = { action: '2 in shorter', savingCents: 6_422 };
  expect(adviceText({ ...advice, avoids: null })).toBe('2 in shorter saves $64.22');
  expect(adviceText({ ...advice, avoids: 'the large-parcel fee' })).toBe(
    '2 in shorter avoids the large-parcel fee and saves $64.22',
  );
});

test.each([
  [0, 900],
  [899_001, 1],
  [900_000, 0],
  [5_000_000, 0],
  [-60_000, 900],
])('%i ms after its answer a quote has %i s left', (elapsedMs, left) => {
  const answer = { quotedAt: '2027-03-09T15:00:00Z', quotes: [{ expiresAt: '2027-03-09T15:15:00Z' }] };
  expect(secondsLeft(answer, elapsedMs)).toBe(left);
});
