import { randomBytes } from 'node:crypto';
import { expect } from 'vitest';

export const newReference = () => randomBytes(16).toString('hex');

export function valueOf(outcome) {
  expect(outcome).toMatchObject({ state: 'done' });
  return outcome.value;
}

/** The same calls, each given a deadline. */
export function withDeadline(calls) {
  return Object.fromEntries(
    Object.entries(calls).map(([name, call]) => [name, (request) => call(request, Date.now() + 10_000)]),
  );
}

function address(line1, city, state, zip, kind) {
  const contact = { label: city, name: 'Maya Alvarez', company: null, phone: '6175550142' };
  return { ...contact, line1, line2: null, city, state, zip, kind };
}

export const boston = address('48 Beacon Street', 'Boston', 'MA', '02108', 'residential');
export const seattle = address('700 Third Avenue', 'Seattle', 'WA', '98104', 'business');

export function bag(lengthIn = 20, widthIn = 16, heightIn = 12, weightLb = 40, packaging = 'box') {
  const kind = packaging ? 'own' : 'app_bag';
  const rest = { bagModelId: null, nickname: null, declaredValueCents: 10_000, coverage: false };
  return { kind, packaging, lengthIn, widthIn, heightIn, weightLb, ...rest };
}

export function rateRequest(changes = {}) {
  const trip = {
    from: boston,
    to: seattle,
    collection: 'dropoff',
    shipDates: ['2027-03-10'],
    deadline: null,
  };
  return { parcels: [bag()], ...trip, ...changes };
}

export function labelRequest(changes = {}) {
  return {
    reference: newReference(),
    position: 1,
    parcel: bag(),
    parcelCount: 1,
    tripReference: 'K7M-2QXD',
    from: boston,
    to: seattle,
    holdFor: null,
    serviceCode: 'ground',
    shipDate: '2027-03-10',
    collection: 'pickup',
    ...changes,
  };
}

export function pickupRequest(changes = {}) {
  return {
    reference: newReference(),
    address: boston,
    date: '2027-03-10',
    readyTime: '09:00',
    closeTime: '17:00',
    spot: null,
    note: null,
    labelReferences: [],
    ...changes,
  };
}
