import fc from 'fast-check';
import { expect, test } from 'vitest';
import { lengthPlusGirthIn, parcelBody, sizeProblem } from '../src';
import { check } from './seeded';

const sides = (lengthIn, widthIn, heightIn) => ({ lengthIn, widthIn, heightIn });
const box = { kind: 'own', ...sides(20, 16, 12), weightLb: 40, declaredValueCents: 60000 };

test('the longest side counts as the length', () => {
  expect(lengthPlusGirthIn(sides(12, 14, 72))).toBe(124);
});

test('exactly 165 in passes and a hundredth more does not', () => {
  expect(lengthPlusGirthIn(sides(43.2, 42.7, 18.2))).toBe(165);
  expect(sizeProblem(sides(43.2, 42.7, 18.2))).toBeNull();
  expect(sizeProblem(sides(43.21, 42.7, 18.2))).toContain('165.01 in');
});

test('the order of the sides never matters', () => {
  const side = fc.integer({ min: 1, max: 10_800 });
  check(
    fc.property(side, side, side, (...typed) => {
      const [a, b, c] = typed.map((value) => value / 100);
      const expected = (2 * (typed[0] + typed[1] + typed[2]) - Math.max(...typed)) / 100;
      return [sides(a, b, c), sides(b, c, a), sides(c, b, a)].every(
        (order) => lengthPlusGirthIn(order) === expected,
      );
    }),
  );
});

test.each([
  { weightLb: 1 },
  { weightLb: 150 },
  { weightLb: 40.07 },
  { declaredValueCents: 0 },
  { declaredValueCents: 500_000 },
  sides(108, 14, 14),
  sides(43.2, 42.7, 18.2),
])('%j is accepted', (change) => {
  expect(parcelBody.parse({ ...box, ...change })).toMatchObject(change);
});

test.each([
  [{ weightLb: 0.99 }, 'weightLb', '1 to 150 lb'],
  [{ weightLb: 150.01 }, 'weightLb', '1 to 150 lb'],
  [{ weightLb: 160 }, 'weightLb', '1 to 150 lb'],
  [{ weightLb: 'heavy' }, 'weightLb', 'like 40'],
  [{ weightLb: null }, 'weightLb', '1 to 150 lb'],
  [{ weightLb: '70 kg' }, 'weightLb', '1 to 150 lb'],
  [{ declaredValueCents: 500_001 }, 'declaredValueCents', '$5,000.00'],
  [{ declaredValueCents: -1 }, 'declaredValueCents', '$0.00'],
  [{ heightIn: 0 }, 'heightIn', 'more than 0'],
  [sides(5, 108.01, 5), 'widthIn', '108 in'],
  [sides(60, 30, 23), 'lengthIn', '166 in'],
])('%j is refused beside %s', (change, field, words) => {
  expect(parcelBody.safeParse({ ...box, ...change }).error.issues[0]).toMatchObject({
    path: [field],
    message: expect.stringContaining(words),
  });
});

test('measures are kept to two decimal places, from numbers and from typed text', () => {
  const typed = { ...box, ...sides(20.125, '70 cm', '10 3/4'), weightLb: '23 kg' };
  expect(parcelBody.parse(typed)).toMatchObject({ ...sides(20.13, 27.56, 10.75), weightLb: 50.71 });
});

test('an oversize box is refused without waiting for its weight', () => {
  const { issues } = parcelBody.safeParse({ ...box, ...sides(60, 30, 23), weightLb: '' }).error;
  expect(issues.map(({ path }) => path[0]).sort()).toEqual(['lengthIn', 'weightLb']);
});
