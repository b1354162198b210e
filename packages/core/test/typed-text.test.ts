import fc from 'fast-check';
import { expect, test } from 'vitest';
import { emailAddress, parcelBody, personName, promoCodeText, zipCode } from '../src';
import { check } from './seeded';

test.each([
  ['first.o’last@example.com', "first.o'last@example.com"],
  ['r&d@example.com', 'r&d@example.com'],
  ['Dana@Bücher.example', 'dana@xn--bcher-kva.example'],
  ['dana@bu\u0308cher.example', 'dana@xn--bcher-kva.example'],
  ['dana@пример.рф', 'dana@xn--e1afmkfd.xn--p1ai'],
  ['dana@xn--bcher-kva.example', 'dana@xn--bcher-kva.example'],
])('the e-mail address %j is kept as %j', (typed, kept) => {
  expect(emailAddress.parse(typed)).toBe(kept);
});

test.each([
  'dana',
  'a..b@example.com',
  'a@b@example.com',
  'a@example',
  'a@example.com, b@ü.com',
  'a@ü💸.com',
  'zoë@example.com',
])('%j is no e-mail address', (typed) => {
  expect(emailAddress.safeParse(typed).error.issues[0].message).toContain('like name@example.com');
});

test('an invisible character anywhere in a field changes nothing', () => {
  const field = fc.constantFrom(
    [emailAddress, 'dana@example.com'],
    [zipCode, '02108-1234'],
    [personName, 'Dana Whitlock'],
    [promoCodeText, 'WELCOME10'],
  );
  const invisible = fc.constantFrom(...'\u00ad\u200b\u200d\u200e\u202c\u202d\u2060\u2069\ufe0d\ufe0f\ufeff');
  check(
    fc.property(field, invisible, fc.nat(16), ([schema, clean], mark, at) => {
      expect(schema.parse(clean.slice(0, at) + mark + clean.slice(at))).toBe(clean);
    }),
  );
});

test('a nickname loses its emoji, and is none if that was all', () => {
  const bag = { kind: 'own', lengthIn: 9, widthIn: 9, heightIn: 9, weightLb: 9, declaredValueCents: 0 };
  expect(parcelBody.parse({ ...bag, nickname: '⛷️ Skis 1️⃣' }).nickname).toBe('Skis 1');
  expect(parcelBody.parse({ ...bag, nickname: '🧳' }).nickname).toBeNull();
});
