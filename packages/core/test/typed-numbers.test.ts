import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatCents, readCents, readMeasure } from '../src';
import { check } from './seeded';

test.each([
  ['$1,250.00', 125000],
  ['1,250', 125000],
  ['1 250', 125000],
  [' 40 ', 4000],
  ['$ 40', 4000],
  ['40,5', 4050],
  ['40.', 4000],
  ['.5', 50],
  ['0', 0],
  ['100.01', 10001],
  ['600 USD', 60000],
  ['US$600', 60000],
  ['600 dollars', 60000],
])('%j is %i cents', (text, value) => {
  expect(readCents(text)).toEqual({ ok: true, value });
});

test.each([
  [' 40 ', 'lb', 40],
  ['40.5', 'lb', 40.5],
  ['40,5', 'lb', 40.5],
  ['40 lb', 'lb', 40],
  ['40LBS.', 'lb', 40],
  ['40 pounds', 'lb', 40],
  ['20"', 'in', 20],
  ['20”', 'in', 20],
  ['20.25 inches', 'in', 20.25],
])('%j in %s is %d', (text, unit, value) => {
  expect(readMeasure(text, unit)).toEqual({ ok: true, value });
});

test.each(['', ' ', '.', 'forty', '-5', '1e3', '0x10', '4 0', '1.2.3', '40 kg', '$40', 'Infinity'])(
  'the weight %j is answered with an example',
  (text) => {
    expect(readMeasure(text, 'lb')).toEqual({ ok: false, message: expect.stringContaining('like 40') });
  },
);

test.each(['', '$', '-5', '1,25,0', '12.345', '0,500', '€40'])('the amount %j is not guessed at', (text) => {
  expect(readCents(text).ok).toBe(false);
});

test('three digits after a separator are called ambiguous', () => {
  expect(readMeasure('1,250', 'lb').message).toContain('could mean two things');
  expect(readCents('1.250').message).toContain('could mean two things');
});

test('every amount reads back as it is shown', () => {
  check(fc.property(fc.nat(2_000_000_000), (cents) => readCents(formatCents(cents)).value === cents));
});

test('every amount is shown as the standard formatter shows it', () => {
  const { format } = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });
  const amounts = fc.integer({ min: -2_000_000_000, max: 2_000_000_000 });
  check(
    fc.property(fc.oneof(fc.nat(200_000), amounts), (cents) => formatCents(cents) === format(cents / 100)),
  );
});

test('every measure with two decimals reads back exactly', () => {
  const measures = Array.from({ length: 15_001 }, (_, at) => at / 100);
  expect(measures.filter((value) => readMeasure(String(value), 'in').value !== value)).toEqual([]);
});
