import { expect, test } from 'vitest';
import { addressBody, formatPhone, isPoBox, isSamePlace, serviceAreaProblem } from '../src';
import { zipState } from '../src/zips';

const home = {
  label: 'Home',
  name: 'Maya Alvarez',
  line1: '48 Beacon Street',
  city: 'Boston',
  state: 'MA',
  zip: '02108',
  phone: '3055550142',
  kind: 'residential',
};
const judge = (text) => serviceAreaProblem(text.slice(0, 2), zipState(text.slice(3)));

test.each(['HI 96815', 'AK 99501', 'PR 00901', 'CA 96815', 'GU 96910', 'AE 09021', 'NY 09021', 'HI 02108'])(
  '%s is outside the service area',
  (text) => {
    expect(judge(text)).toMatchObject({ code: 'outside_service_area', message: 'Outside service area' });
  },
);

test.each(['MA 02108', 'MA 02108-1234', 'DC 20500', 'NY 06390', 'MA 02100'])('%s is served', (text) => {
  expect(judge(text)).toBeNull();
});

test('a ZIP from another state, or from nowhere, has its own message', () => {
  expect(judge('FL 02108').message).toBe('This ZIP code is in Massachusetts, not Florida');
  expect(judge('CT 06390').code).toBe('zip_state_mismatch');
  expect(judge('MA 00000').code).toBe('zip_unknown');
});

test.each([
  ['zip', ' 02108 ', '02108'],
  ['zip', '02108-1234', '02108-1234'],
  ['zip', '021081234', '02108-1234'],
  ['zip', '02108 1234', '02108-1234'],
  ['state', ' ma ', 'MA'],
  ['state', 'massachusetts', 'MA'],
  ['state', 'D.C.', 'DC'],
  ['phone', '+1 (305) 555-0142', '3055550142'],
  ['phone', '305.555.0142', '3055550142'],
  ['phone', '\u202a1 305 555\u20110142\u202c', '3055550142'],
  ['name', ' Maya\r\n  Alvarez ', 'Maya Alvarez'],
  ['line2', '  ', null],
  ['line1', 'x'.repeat(35), 'x'.repeat(35)],
])('%s typed as %j is kept as %j', (field, typed, kept) => {
  expect(addressBody.parse({ ...home, [field]: typed })[field]).toBe(kept);
});

test.each([
  ['zip', '2108'],
  ['zip', '02108-12'],
  ['state', 'ZZ'],
  ['state', 'constructor'],
  ['phone', '555-0142'],
  ['phone', '+44 20 7946 0958'],
  ['line1', 'x'.repeat(36)],
  ['line1', ' '],
  ['line1', 'PO Box 12'],
  ['line2', 'P.O. Box 12'],
])('%s typed as %j is refused beside that field', (field, typed) => {
  const { issues } = addressBody.safeParse({ ...home, [field]: typed }).error;
  expect(issues.map((issue) => issue.path)).toEqual([[field]]);
});

test.each([
  'PO Box 12',
  'p.o. box 12',
  'P. O. Box 12',
  'P O BOX 12',
  'POBox 12',
  'PO Box12',
  'P.O.B. 12',
  'POB 12',
  'P/O Box 12',
  'PO-Box 12',
  'Post Office Box 12',
  'PO Drawer 12',
  'Box 12',
  'PO #12',
])('%s is a PO box', (line) => {
  expect(isPoBox(line)).toBe(true);
});

test.each([
  '12 Post Office Road',
  '9 Boxwood Lane',
  '40 Box Elder Drive',
  '7 Tempo Boxing Way',
  '3 Pobst Road',
  '5 Post Boxwood Court',
  'RR 2 Box 15',
])('%s is not a PO box', (line) => {
  expect(isPoBox(line)).toBe(false);
});

test('one place is recognised however it was typed, and another flat is another place', () => {
  expect(isSamePlace(home, { line1: '48 BEACON street.', line2: null, zip: '02108-1234' })).toBe(true);
  expect(isSamePlace(home, { ...home, line2: 'Apt 3' })).toBe(false);
  expect(isSamePlace(home, { ...home, zip: '02109' })).toBe(false);
});

test('a phone number is shown the US way', () => {
  expect(formatPhone('3055550142')).toBe('(305) 555-0142');
});
