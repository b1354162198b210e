import { localMoment } from '@luggage/core';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createCarrier } from '../../src/adapters/carrier';
import { createPayments } from '../../src/adapters/payments';
import { openTestDatabase } from '../support/databases';
import { describeCarrier } from './carrier-contract';
import { describePayments } from './payments-contract';
import {
  boston,
  labelRequest,
  newReference,
  pickupRequest,
  seattle,
  valueOf,
  withDeadline,
} from './requests';

const { db, close } = await openTestDatabase();
afterAll(close);

let now;
const setClock = (instant) => (now = new Date(instant));
const openCarrier = () => createCarrier({ db, clock: { now: () => now }, markupPercent: 0 });
const { calls, sandbox } = openCarrier();
const carrier = withDeadline(calls);
const processor = createPayments({ db });

beforeEach(() => {
  setClock('2027-03-09T12:00-05:00');
});

describeCarrier(() => ({
  calls,
  scan: (trackingNumber) => sandbox.addScan({ trackingNumber, kind: 'in_transit' }),
}));
describePayments(() => ({ calls: processor.calls, approves: 'test_card', declines: 'test_card_low_limit' }));

async function buy(changes = {}) {
  const request = labelRequest(changes);
  const { handle, trackingNumber } = valueOf(await carrier.buyLabel(request));
  const schedule = (more) =>
    carrier.schedulePickup(
      pickupRequest({ labelReferences: [request.reference], address: request.from, ...more }),
    );
  return {
    trackingNumber,
    reference: request.reference,
    schedule: async (more = {}) => valueOf(await schedule(more)),
    scan: (kind) => sandbox.addScan({ trackingNumber, kind }),
    void: () => carrier.voidLabel({ reference: newReference(), position: 1, handle }),
    async scansAt(instant) {
      setClock(instant);
      const events = valueOf(await carrier.track({ position: 1, trackingNumber }));
      return events
        .filter(({ kind }) => kind !== 'label_created' && kind !== 'other')
        .sort((one, other) => one.occurredAt.localeCompare(other.occurredAt));
    },
  };
}

const cancel = async ({ handle }, dropoffDate = null) =>
  valueOf(await carrier.cancelPickup({ reference: newReference(), handle, dropoffDate }));
const ends = (scans) =>
  [scans[0], scans.at(-1)].map(({ code, occurredAt }) => `${code} ${occurredAt.slice(0, 10)}`);
const LATER = '2027-05-01T00:00Z';

describe('the tracking script', () => {
  test('starts inside the pickup window and crosses the country to the estimated day', async () => {
    const parcel = await buy();
    await parcel.schedule();
    expect(await parcel.scansAt('2027-03-10T09:00-05:00')).toEqual([]);
    const early = await parcel.scansAt('2027-03-10T11:00-05:00');
    expect(early).toMatchObject([{ kind: 'in_transit', city: 'Boston' }]);
    expect(await parcel.void()).toMatchObject({ state: 'refused', final: true });
    const scans = await parcel.scansAt(LATER);
    expect(scans[0]).toEqual(early[0]);
    expect(new Set(scans.map(({ state }) => state)).size).toBeGreaterThan(3);
    expect(scans.slice(-2)).toMatchObject([
      { kind: 'out_for_delivery' },
      { kind: 'delivered', city: 'Seattle' },
    ]);
    expect(ends(scans)).toEqual(['PU 2027-03-10', 'DL 2027-03-17']);
  });

  test('a drop-off in the west after hours still reaches the east by 08:30', async () => {
    const parcel = await buy({
      collection: 'dropoff',
      serviceCode: 'next_day_early',
      from: seattle,
      to: boston,
    });
    expect(await parcel.scansAt('2027-03-10T18:00-08:00')).toEqual([]);
    const scans = await parcel.scansAt(LATER);
    expect(scans.map(({ code }) => code).join()).toBe('DO,HB,HB,AR,OD,DL');
    expect(localMoment(new Date(scans[5].occurredAt), 'America/New_York')).toEqual({
      date: '2027-03-11',
      time: '08:12',
    });
  });

  test('follows a moved pickup, even before the old one is cancelled', async () => {
    const parcel = await buy();
    await parcel.schedule();
    await parcel.schedule({ date: '2027-03-12' });
    expect(ends(await parcel.scansAt(LATER))).toEqual(['PU 2027-03-12', 'DL 2027-03-19']);
  });

  test('stays with the old pickup when the new one is undone or refused', async () => {
    const parcel = await buy();
    await parcel.schedule();
    await cancel(await parcel.schedule({ date: '2027-03-12' }));
    await carrier.schedulePickup(pickupRequest({ labelReferences: [parcel.reference], date: '2027-03-13' }));
    expect(ends(await parcel.scansAt(LATER))).toEqual(['PU 2027-03-10', 'DL 2027-03-17']);
  });

  test('follows a switch to drop-off', async () => {
    const parcel = await buy();
    await cancel(await parcel.schedule(), '2027-03-11');
    expect(ends(await parcel.scansAt(LATER))).toEqual(['DO 2027-03-11', 'DL 2027-03-18']);
  });

  test('keeps its scans when a pickup is cancelled after the driver came', async () => {
    const parcel = await buy();
    const pickup = await parcel.schedule();
    const scans = await parcel.scansAt('2027-03-10T12:00-05:00');
    await cancel(pickup, '2027-03-11');
    expect(await parcel.scansAt(now)).toEqual(scans);
    expect(scans).toHaveLength(1);
  });

  test('waits after a missed pickup, and starts with the next one', async () => {
    const parcel = await buy();
    const missed = await parcel.schedule();
    expect([await sandbox.missPickup(missed.confirmation), await sandbox.missPickup('none')]).toEqual([
      true,
      false,
    ]);
    expect(await parcel.scansAt('2027-03-11T12:00-05:00')).toEqual([]);
    await parcel.schedule({ date: '2027-03-12' });
    await cancel(missed);
    expect(ends(await parcel.scansAt(LATER))).toEqual(['PU 2027-03-12', 'DL 2027-03-19']);
  });

  test('never starts without a pickup, after a cancelled one, or for a void label', async () => {
    const parcels = [await buy(), await buy(), await buy({ collection: 'dropoff' })];
    await cancel(await parcels[1].schedule());
    valueOf(await parcels[2].void());
    expect(await parcels[2].scan('in_transit')).toBe(true);
    for (const parcel of parcels) {
      expect(await parcel.scansAt(LATER)).toEqual([]);
      valueOf(await parcel.void());
    }
  });

  test('keeps sandbox scans in order, and stops at a sandbox delivery', async () => {
    const parcel = await buy({ collection: 'dropoff' });
    const kinds = ['in_transit', 'exception', 'in_transit', 'delivered'];
    for (const kind of kinds) await parcel.scan(kind);
    const scans = await parcel.scansAt(LATER);
    expect(scans.map(({ kind }) => kind)).toEqual(kinds);
    expect(new Set(scans.map(({ occurredAt }) => occurredAt)).size).toBe(4);
    expect(await sandbox.addScan({ trackingNumber: 'none', kind: 'delivered' })).toBe(false);
  });
});

test('a scan and a void sent together never both take effect', async () => {
  const parcel = await buy();
  const [voided] = await Promise.all([parcel.void(), parcel.scan('in_transit')]);
  expect(await parcel.scansAt(now)).toHaveLength(voided.state === 'done' ? 0 : 1);
});

test('a tracking number has the carrier’s prefix and a check digit', async () => {
  const { trackingNumber } = await buy();
  const weighted = [...trackingNumber.slice(2)].reduce(
    (total, digit, at) => total + digit * (at % 2 ? 1 : 3),
    0,
  );
  expect(trackingNumber).toMatch(/^LW\d{16}$/);
  expect(weighted % 10).toBe(0);
});

test('a pickup request keeps its first answer on a later day, a refusal too', async () => {
  const requests = [pickupRequest(), pickupRequest({ date: '2027-03-24' })];
  const send = () => Promise.all(requests.map(carrier.schedulePickup));
  const first = await send();
  setClock('2027-03-15T12:00Z');
  expect(first.map(({ state }) => state)).toEqual(['done', 'refused']);
  expect(await send()).toEqual(first);
});

test('the carrier’s ledger is in the database, in creation order, without refused pickups', async () => {
  const [first, second] = [await buy(), await buy()];
  const pickup = await first.schedule({ spot: 'side_door', note: 'Gate 4#, "ring"' });
  await carrier.schedulePickup(pickupRequest({ date: '2027-03-13' }));
  expect((await openCarrier().sandbox.ledger()).pickups.at(-1).note).toBe('Gate 4#, "ring"');
  await first.void();
  await cancel(pickup);
  const { labels, pickups } = await openCarrier().sandbox.ledger();
  expect(labels.slice(-2)).toEqual([
    { reference: first.reference, trackingNumber: first.trackingNumber, voided: true },
    { reference: second.reference, trackingNumber: second.trackingNumber, voided: false },
  ]);
  expect(pickups.at(-1)).toMatchObject({
    confirmation: pickup.confirmation,
    cancelled: true,
    date: '2027-03-10',
    spot: 'side_door',
    note: null,
  });
});

test('the processor declines just past each card’s limit, and its ledger shows it', async () => {
  const payments = withDeadline(processor.calls);
  const authorize = (paymentMethodRef, amountCents) =>
    payments.authorize({ reference: newReference(), paymentMethodRef, amountCents });
  const { handle } = valueOf(await authorize('test_card_low_limit', 5000));
  await authorize('test_card_low_limit', 5001);
  await authorize('test_card', 10_000_000);
  await authorize('test_card', 10_000_001);
  await payments.capture({ reference: newReference(), handle });
  await payments.refund({ reference: newReference(), handle, amountCents: 1200 });
  expect((await createPayments({ db }).sandbox.ledger()).slice(-4)).toMatchObject([
    { amountCents: 5000, refundedCents: 1200, state: 'captured' },
    { amountCents: 5001, refundedCents: 0, state: 'declined' },
    { amountCents: 10_000_000, state: 'authorized' },
    { amountCents: 10_000_001, state: 'declined' },
  ]);
});
