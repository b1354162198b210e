import fc from 'fast-check';
import { expect, test } from 'vitest';
import { conversionNote, formatCents, readCents, readMeasure } from '../src';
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
  ['\u200e$1\u202f250\u200b', 125000],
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
  ['10 3/4', 'in', 10.75],
  ['10-3/4"', 'in', 10.75],
  ['12¼', 'in', 12.25],
  ['12 ½ in', 'in', 12.5],
  ['20.125', 'in', 20.13],
  ['70 cm', 'in', 27.56],
  ['508mm', 'in', 20],
  ['1,8 m', 'in', 70.87],
  ['5\'10"', 'in', 70],
  ['5′ 10″', 'in', 70],
  ['6 ft', 'in', 72],
  ['2 lb 8 oz', 'lb', 2.5],
  ['2lbs. 8oz.', 'lb', 2.5],
  ['23 kg', 'lb', 50.71],
  ['\u202d４０\u202c', 'lb', 40],
])('%j in %s is %d', (text, unit, value) => {
  expect(readMeasure(text, unit)).toEqual({ ok: true, value });
});

test.each([
  '',
  ' ',
  '.',
  'forty',
  '-5',
  '1e3',
  '0x10',
  '4 0',
  '1.2.3',
  '40 cm',
  '103/4',
  '1/0',
  '20-25',
  '2 lb 8',
  '2 lb 20 oz',
  '50 lb 23 kg',
  '$40',
  'Infinity',
])('the weight %j is answered with an example', (text) => {
  expect(readMeasure(text, 'lb')).toEqual({ ok: false, message: expect.stringContaining('like 40') });
});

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

test('a converted measure is shown, and a plain one is not', () => {
  expect(conversionNote('23 kg', 'lb')).toBe('23 kg is 50.71 lb');
  expect(conversionNote('10 3/4', 'in')).toBe('10 3/4 is 10.75 in');
  expect(['40', '40,5 lb', '', 'heavy'].filter((text) => conversionNote(text, 'lb'))).toEqual([]);
});
