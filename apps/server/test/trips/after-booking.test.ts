import { describe, expect, test } from 'vitest';
import { NOTHING_LIVE, oneBooking, skipMinutes, subjectsOf, watchBooks } from '../support/books';
import { useServer } from '../support/server';
import { BOSTON, BOX, DROPOFF, PICKUP } from '../support/travellers';

const server = useServer();
const LATER = { ...PICKUP, pickupDate: '2027-03-16', readyTime: '13:00' };

async function booked(changes?) {
  const traveller = await server.traveller();
  const books = await watchBooks(server);
  const trip = await traveller.book(changes);
  const params = { id: trip.id };
  return {
    traveller,
    books,
    trip,
    params,
    now: () => traveller.trip(trip.id),
    mails: (pattern: RegExp) =>
      subjectsOf(server, traveller).then((all) => all.filter((subject) => pattern.test(subject))),
    scan: (at: number, kind: string) =>
      server.sandbox.call('addScan', { body: { trackingNumber: trip.parcels[at].trackingNumber, kind } }),
  };
}

describe('collection', () => {
  test('pickup days are those of the From address', async () => {
    await server.setClock('2027-03-10T03:30:00Z');
    const traveller = await server.traveller({
      from: { ...BOSTON, city: 'Los Angeles', state: 'CA', zip: '90012' },
    });
    const { days } = await traveller.call('getCollectionOptions', {
      query: { addressId: traveller.fromAddressId },
    });
    expect([days.length, days[0].date, days.at(-1).date]).toEqual([10, '2027-03-10', '2027-03-23']);
  });

  test('a chosen drop-off location is kept, and a ZIP outside the area is refused', async () => {
    const someone = await server.traveller();
    const { items } = await someone.call('listLocations', { query: { zip: '02108' } });
    const place = items.findLast(({ kind, printsLabels }) => kind === 'staffed' && printsLabels);
    const { trip, books } = await booked({
      ...DROPOFF,
      location: { id: place.id, zip: '02108' },
      noPrinter: true,
    });
    expect(trip).toMatchObject({
      dropoffLocation: place,
      noPrinter: true,
      pickupCents: 0,
      pickupConfirmation: null,
    });
    expect((await books()).livePickups).toBe(0);
    expect((await someone.try('listLocations', { query: { zip: '96815' } })).body.code).toBe(
      'outside_service_area',
    );
  });

  test.each(['fail', 'lose_reply'])(
    'moving a pickup keeps the labels and one live pickup, despite %s',
    async (mode) => {
      const { traveller, trip, params, books, mails } = await booked();
      const preview = await traveller.call('previewReschedule', { params, body: LATER });
      await server.fault({ call: 'schedulePickup', mode });
      const moved = await traveller.call('reschedule', { params, body: LATER });
      expect(moved).toMatchObject({
        pickupDate: '2027-03-16',
        readyTime: '13:00',
        estDeliveryDate: preview.estDeliveryDate,
        refund: null,
      });
      expect(preview.estDeliveryDate > trip.estDeliveryDate).toBe(true);
      expect(await books()).toEqual(oneBooking(trip.totalCents));
      expect((await server.ledger()).pickups.slice(-2)).toMatchObject([
        { cancelled: true },
        { date: '2027-03-16', cancelled: false },
      ]);
      await expect.poll(() => mails(/has moved: Tue, Mar 16/)).toHaveLength(1);
    },
  );

  test('a location that will not take the bags is refused', async () => {
    const traveller = await server.traveller();
    const counter = (await traveller.call('listLocations', { query: { zip: '02108' } })).items.find(
      ({ kind }) => kind === 'partner',
    );
    const body = traveller.quoteBody({
      ...DROPOFF,
      location: { id: counter.id, zip: '02108' },
      parcels: [{ ...BOX, weightLb: 60 }],
    });
    expect((await traveller.try('quoteTrip', { body })).body.fields.location).toContain('55 lb limit');
  });

  test('a gate code is kept unless it is changed or cleared, and times are read as meant', async () => {
    const kept = { pickupSpot: 'side_door', driverNote: 'Gate 4417' };
    const { traveller, params } = await booked(kept);
    const loosely = { ...LATER, readyTime: '9:00', closeTime: '17:00:00' };
    expect(await traveller.call('reschedule', { params, body: loosely })).toMatchObject({
      ...kept,
      readyTime: '09:00',
      closeTime: '17:00',
    });
    expect(await traveller.book({ tripId: null })).toMatchObject(kept);
    expect(await traveller.book({ driverNote: ' ', pickupSpot: null })).toMatchObject({
      pickupSpot: null,
      driverNote: null,
    });
  });

  test('a refused move leaves the old pickup', async () => {
    const { traveller, trip, params, books, now } = await booked();
    await server.fault({ call: 'schedulePickup', mode: 'refuse' });
    expect((await traveller.try('reschedule', { params, body: LATER })).body.message).toContain(
      'still stands',
    );
    expect(await now()).toMatchObject({
      pickupDate: trip.pickupDate,
      pickupConfirmation: trip.pickupConfirmation,
      activity: null,
    });
    expect(await books()).toEqual(oneBooking(trip.totalCents));
  });

  test('racing changes end with at most one pickup, and the fee refunded at most once', async () => {
    const { traveller, trip, params, books, now } = await booked();
    const bodies = [LATER, DROPOFF, { ...LATER, pickupDate: '2027-03-17' }, DROPOFF, LATER, DROPOFF];
    await Promise.all(bodies.map((body) => traveller.try('reschedule', { params, body })));
    const isPickup = (await now()).collection === 'pickup';
    await expect.poll(books).toEqual({
      ...oneBooking(trip.totalCents - (isPickup ? 0 : trip.pickupCents)),
      livePickups: isPickup ? 1 : 0,
    });
  });

  test('switching to drop-off refunds the fee, and cancelling then refunds the rest', async () => {
    const { traveller, trip, params, books } = await booked();
    const switched = await traveller.call('reschedule', { params, body: DROPOFF });
    expect(switched).toMatchObject({
      collection: 'dropoff',
      refund: { amountCents: trip.pickupCents, state: 'refunded' },
      refundableCents: trip.totalCents - trip.pickupCents,
    });
    expect(await books()).toEqual({ ...oneBooking(trip.totalCents - trip.pickupCents), livePickups: 0 });
    await traveller.call('cancelTrip', { params });
    expect(await books()).toEqual({ ...NOTHING_LIVE, captures: 1 });
  });

  test('a scan ends the chance to change', async () => {
    const { traveller, params, scan } = await booked();
    await scan(1, 'in_transit');
    expect((await traveller.try('reschedule', { params, body: LATER })).body.code).toBe('already_scanned');
  });

  test('one reminder comes the evening before; a missed pickup is told once, and only on the carrier’s word', async () => {
    const { traveller, trip, params, now, mails } = await booked();
    await server.sandbox.call('missPickup', { body: { confirmation: trip.pickupConfirmation } });
    await server.setClock('2027-03-10T22:55:00Z');
    expect(await mails(/Reminder/)).toEqual([]);
    await skipMinutes(server, 10);
    await skipMinutes(server, 60);
    expect(await mails(/Reminder.*Thu, Mar 11/)).toHaveLength(1);

    await server.fault({ call: 'track', mode: 'fail', times: 100_000 });
    await server.setClock('2027-03-11T22:05:00Z');
    expect((await now()).pickupMissed).toBe(false);
    await server.sandbox.call('clearFaults');
    await skipMinutes(server, 15);
    await skipMinutes(server, 180);
    expect((await now()).pickupMissed).toBe(true);
    expect(await mails(/Not collected/)).toHaveLength(1);
    expect((await traveller.call('reschedule', { params, body: LATER })).pickupMissed).toBe(false);
  });
});

describe('tracking', () => {
  test('polling follows a trip to delivery, catches up after days, and mails once', async () => {
    const { traveller, trip, now, mails } = await booked();
    await server.setClock('2027-03-12T15:00:00Z');
    expect(await now()).toMatchObject({ status: 'in_transit', pickupMissed: false });
    await server.setClock('2027-03-25T15:00:00Z');
    await skipMinutes(server, 180);
    expect((await now()).status).toBe('delivered');
    expect(await mails(/was delivered/)).toHaveLength(1);

    const { events } = await traveller.call('trackParcel', { params: { id: trip.parcels[0].id } });
    const times = events.map((event) => event.occurredAt);
    expect(times).toEqual([...new Set(times)].sort());
    expect(events.at(-1)).toMatchObject({ kind: 'delivered', city: 'Miami' });
  });

  test('a refresh asks the carrier at most once in five minutes', async () => {
    const { traveller, trip, scan } = await booked();
    const track = () => traveller.call('trackParcel', { params: { id: trip.parcels[0].id } });
    const first = await track();
    await scan(0, 'in_transit');
    await skipMinutes(server, 4);
    expect(await track()).toEqual({ ...first, status: 'labeled' });
    await skipMinutes(server, 1);
    expect((await track()).status).toBe('in_transit');
  });

  test('an exception mails once and clears with movement; nothing undoes a delivery', async () => {
    const { traveller, params, scan, mails } = await booked();
    const refreshed = () => skipMinutes(server, 6).then(() => traveller.call('trackTrip', { params }));
    await scan(0, 'delivered');
    await scan(1, 'exception');
    expect((await refreshed()).status).toBe('exception');
    await scan(1, 'exception');
    await scan(0, 'exception');
    await refreshed();
    await scan(1, 'out_for_delivery');
    expect(await refreshed()).toMatchObject({
      status: 'in_transit',
      parcels: [{ status: 'delivered' }, { status: 'out_for_delivery' }, { status: 'labeled' }],
    });
    expect(await mails(/problem/)).toHaveLength(1);
  });
});
