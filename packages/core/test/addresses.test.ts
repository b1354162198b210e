import { expect, test } from 'vitest';
import { addressBody, formatPhone, isSamePlace, looksLikeLodging, serviceAreaProblem } from '../src';
import { readPhone, splitAddress, tidyCity } from '../src/rules/typed-address';
import { allZips, cityQuestion, zipState } from '../src/zips';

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
const judge = (text) => serviceAreaProblem(text.slice(0, 2), zipState(text.slice(3), text.slice(0, 2)));
const isPoBox = (line1) => /PO box/.test(addressBody.safeParse({ ...home, line1 }).error?.message ?? '');

test.each(['HI 96815', 'AK 99501', 'PR 00901', 'CA 96815', 'GU 96910', 'AE 09021', 'NY 09021', 'HI 02108'])(
  '%s is outside the service area',
  (text) => {
    expect(judge(text)).toMatchObject({ code: 'outside_service_area', message: 'Outside service area' });
  },
);

test.each([
  'MA 02108',
  'MA 02108-1234',
  'DC 20500',
  'NY 06390',
  'MA 02100',
  'TN 42223',
  'KY 42223',
  'CA 97635-1234',
])('%s is served', (text) => {
  expect(judge(text)).toBeNull();
});

test('a ZIP from another state, or from nowhere, has its own message', () => {
  expect(judge('FL 02108').message).toBe('This ZIP code is in Massachusetts, not Florida');
  expect(judge('OH 42223').code).toBe('zip_state_mismatch');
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
  ['zip', '\u202d02108\u202c', '02108'],
  ['zip', '０２１０８\u20111234', '02108-1234'],
  ['state', '\u200eMA\ufeff', 'MA'],
  ['name', 'Maya 💸 Alva\u00adrez 👩🏽‍🚀🇺🇸', 'Maya Alvarez'],
  ['name', 'محمد عبد الله', 'محمد عبد الله'],
  ['company', 'Seagrape® Hotel ❤️', 'Seagrape® Hotel'],
  ['label', '👩🏽‍🚀 Home ❤️', '👩🏽‍🚀 Home ❤️'],
  ['line1', '1 General Delivery Road', '1 General Delivery Road'],
  ['line2', 'Box 1234', 'Box 1234'],
  ['line2', '\u200b', null],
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
  ['phone', ' '],
  ['name', '\u200b'],
  ['name', '\u3164\u2800'],
  ['name', '💸'],
  ['line1', '\u200b \u2060'],
  ['line1', 'General Delivery'],
  ['line1', 'c/o Gen. Del.'],
  ['line1', 'P\u200bO Box 12'],
  ['line2', 'general delivery'],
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
  expect(formatPhone({ phone: '3055550142' })).toBe('(305) 555-0142');
  expect(formatPhone(readPhone('3055550142x7'))).toBe('(305) 555-0142 ext. 7');
});

test.each([
  ['+1 (305) 555-0142', undefined],
  ['305.555.0142', undefined],
  ['305/555-0142 (cell)', undefined],
  ['\u202a1 305 555\u20110142\u202c', undefined],
  ['305-555\ufe0d-0142', undefined],
  ['305-555-0142 x11', '11'],
  ['(305) 555-0142 ext. 48213', '48213'],
  ['305 555 0142, extension 5', '5'],
  ['305-555-0142 #204', '204'],
])('the phone number %j is read', (typed, phoneExtension) => {
  expect(readPhone(typed)).toEqual({ phone: '3055550142', phoneExtension });
});

test.each(['555-0142', '+44 20 7946 0958', '305-555-01423', '055-555-0142', 'x11', 'call me'])(
  '%j is no US phone number',
  (typed) => {
    expect(readPhone(typed)).toBeNull();
  },
);

test.each([
  ['2622 Martin Luther King Junior Boulevard', '. “2622 Martin Luther King Junior Blvd” fits'],
  ['12500 NORTHWEST MILITARY HIGHWAY SUITE 1200', '. “12500 NW MILITARY HWY STE 1200” fits'],
  ['2622 Reverend Doctor Martin Luther King Way', ''],
])('%j is too long, and is offered shortened if that fits', (line1, offer) => {
  const [{ message }] = addressBody.safeParse({ ...home, line1 }).error.issues;
  expect(message).toBe(`Use at most 35 characters${offer}`);
});

test.each([
  ['miami', undefined, 'Miami'],
  ['WINSTON-SALEM', undefined, 'Winston-Salem'],
  ["o'fallon", undefined, "O'Fallon"],
  ["martha's vineyard", undefined, "Martha's Vineyard"],
  ['king of prussia', 'King of Prussia', 'King of Prussia'],
  ['DeKalb', 'Dekalb', 'DeKalb'],
  ['NYC', 'New York', 'NYC'],
])('the city %j is tidied', (typed, listed, kept) => {
  expect(tidyCity(typed, listed)).toBe(kept);
});

test('a city far from its ZIP is questioned, and a neighbourhood or a neighbouring town is not', () => {
  expect(cityQuestion({ city: 'miami', zip: '32140' })).toBe('32140 is Florahome. Is that right?');
  expect(cityQuestion({ city: 'St. Louis', zip: '02108-1234' })).toBe('02108 is Boston. Is that right?');
  const near = { Miami: '33140', 'Beacon Hill': '02108', Hollywood: '90028', 'New York': '11201' };
  expect(Object.entries(near).filter(([city, zip]) => cityQuestion({ city, zip }))).toEqual([]);
  expect([...allZips()].filter(cityQuestion)).toEqual([]);
});

test('a whole address on one line is split, and a street alone is not', () => {
  const parts = { line1: '48 Beacon St', line2: '', city: 'Boston', state: 'MA', zip: '02108' };
  expect(splitAddress('48 Beacon St, Boston, MA 02108, United States')).toEqual(parts);
  expect(splitAddress('48 Beacon St, Apt 3, Boston MA 02108')).toEqual({ ...parts, line2: 'Apt 3' });
  expect(splitAddress('48 Beacon St, Boston, Massachusetts 02108')).toEqual(parts);
  expect(splitAddress('48 Beacon St Suite 3, Boston, MA 02108')).toEqual({ ...parts, line2: 'Suite 3' });
  expect(splitAddress('48 Beacon St, Suite 12345')).toBeNull();
});

test('a hotel, a resort or a ship is told by its name', () => {
  const lodgings = [
    'Seagrape Hotel',
    'Hampton Inn',
    'The Ritz-Carlton',
    'Wonder of the Seas',
    'MSC Seascape',
  ];
  const others = ['Home', 'Finn & Sons', 'Innovation Labs', 'Ms Alvarez', 'Suite 400'];
  expect([...lodgings, ...others].filter((company) => looksLikeLodging({ company }))).toEqual(lodgings);
  expect(looksLikeLodging({ label: 'Cruise hotel', company: null })).toBe(true);
});
