import { afterEach, describe, expect, test } from 'vitest';
import { NOTHING_LIVE, oneBooking, skipMinutes, subjectsOf, watchBooks } from '../support/books';
import {
  agreement,
  BOOKING_MORNING,
  dropSchedules,
  LATER,
  newPromo,
  schedule,
  setShippingTax,
} from '../support/plans';
import { useServer } from '../support/server';
import { BOX, PICKUP } from '../support/travellers';

const server = useServer();
afterEach(() => Promise.all([dropSchedules(server), setShippingTax(server, 0)]));

const UNTOUCHED = { ...NOTHING_LIVE, captures: 0 };
const about = ({ id }) => ({ params: { id } });

async function scheduled(payment?) {
  const [traveller, books] = [await server.traveller(), await watchBooks(server)];
  const trip = await schedule(traveller, {}, payment);
  await server.services.jobs.runWaiting();
  return { traveller, books, trip };
}

describe('a scheduled trip', () => {
  test('buys nothing, is announced three days ahead, and books itself on its day for the agreed total', async () => {
    const { traveller, books, trip } = await scheduled();
    expect(trip).toMatchObject({
      status: 'scheduled',
      booksOn: '2027-04-27',
      paymentMethodRef: 'test_card',
      payments: [],
      refund: null,
    });
    expect((await traveller.call('listTrips', { query: { scope: 'active' } })).items).toHaveLength(1);

    await server.setClock('2027-04-24T03:00:00Z');
    expect(await subjectsOf(server, traveller)).toEqual([expect.stringContaining('is scheduled')]);
    await server.setClock('2027-04-24T13:00:00Z');
    await server.setClock('2027-04-27T03:59:00Z');
    expect(await books()).toEqual(UNTOUCHED);

    await server.setClock(BOOKING_MORNING);
    expect(await traveller.trip(trip.id)).toMatchObject({
      status: 'labeled',
      booksOn: null,
      reference: trip.reference,
      totalCents: trip.totalCents,
    });
    await skipMinutes(server, 24 * 60);
    expect(await books()).toEqual(oneBooking(trip.totalCents));
    expect((await subjectsOf(server, traveller)).slice(1)).toEqual([
      expect.stringContaining(`charge $${(trip.totalCents / 100).toFixed(2)} on Tue, Apr 27`),
      expect.stringContaining('Your luggage labels'),
    ]);
  });

  test('cannot be paid for early, and a day on sale or an unknown card cannot be scheduled', async () => {
    const [traveller, books] = [await server.traveller(), await watchBooks(server)];
    const codeOf = async (name, changes, payment?) =>
      (await traveller.try(name, traveller.payment(await traveller.quote(changes), payment))).body.code;
    expect(await codeOf('payForTrip', LATER)).toBe('collection_unavailable');
    expect(await codeOf('scheduleTrip', {})).toBe('payment_needed');
    expect(await codeOf('scheduleTrip', LATER, { paymentMethodRef: 'lost_card' })).toBe('invalid_input');
    expect(await codeOf('scheduleTrip', LATER, { expectedTotalCents: 1 })).toBe('total_changed');
    expect((await traveller.call('listTrips')).items).toEqual([]);
    expect(await books()).toEqual(UNTOUCHED);
  });

  test('is charged a lower price only after an e-mail has named it', async () => {
    await setShippingTax(server, 100_000);
    const { traveller, books, trip } = await scheduled();
    await setShippingTax(server, 0);
    await server.fault({ call: 'sendMail', mode: 'fail', times: 1000 });
    await server.setClock(BOOKING_MORNING);
    expect(await books()).toEqual(UNTOUCHED);

    await server.sandbox.call('clearFaults');
    await server.services.jobs.runWaiting();
    await skipMinutes(server, 11);
    expect(await books()).toEqual(oneBooking(trip.totalCents - trip.taxCents));
    expect((await subjectsOf(server, traveller)).slice(1)).toEqual([
      expect.stringContaining(`now costs $${((trip.totalCents - trip.taxCents) / 100).toFixed(2)}`),
      expect.stringContaining('Your luggage labels'),
    ]);
  });

  test('waits for a decision at a higher price, gets one reminder, and is cancelled after its ship day', async () => {
    const { traveller, books, trip } = await scheduled();
    await setShippingTax(server, 100);
    await server.setClock(BOOKING_MORNING);
    expect(await traveller.trip(trip.id)).toMatchObject({
      status: 'scheduled',
      failure: { code: 'total_changed' },
    });

    // The old price coming back changes nothing: the traveller was told that we wait for them.
    await setShippingTax(server, 0);
    for (let day = 0; day < 14; day++) await skipMinutes(server, 24 * 60);
    expect((await traveller.trip(trip.id)).status).toBe('scheduled');
    await server.setClock('2027-05-12T04:01:00Z');
    expect(await traveller.trip(trip.id)).toMatchObject({ status: 'cancelled', booksOn: null, refund: null });
    expect(await books()).toEqual(UNTOUCHED);
    expect((await subjectsOf(server, traveller)).slice(1)).toEqual([
      expect.stringMatching(/^Your trip .* needs your decision/),
      expect.stringMatching(/^Reminder/),
      expect.stringContaining('is cancelled'),
    ]);
  });

  test('keeps its promo use through expiry and a failure, and the traveller decides by a new quote and Pay', async () => {
    const [traveller, books] = [await server.traveller(), await watchBooks(server)];
    const { code: promoCode, uses } = await newPromo(server, { percentOff: 10 });
    const trip = await traveller.call('scheduleTrip', await agreement(traveller, { out: LATER, promoCode }));
    await server.fault({ call: 'authorize', mode: 'refuse' });
    await server.setClock(BOOKING_MORNING);
    const { asOf, ...waiting } = await traveller.trip(trip.id);
    expect(waiting).toMatchObject({ status: 'scheduled', failure: { code: 'payment_declined' } });

    const decision = await agreement(traveller, {
      out: { ...LATER, tripId: trip.id, parcels: [BOX] },
      promoCode,
    });
    expect(await traveller.trip(trip.id)).toMatchObject(waiting);
    const booked = await traveller.call('payForTrip', decision);
    expect(booked).toMatchObject({ status: 'labeled', failure: null, reference: trip.reference, promoCode });
    expect(booked.discountCents).toBe(Math.round(booked.subtotalCents / 10));
    expect(await books()).toEqual(oneBooking(booked.totalCents, 1));
    expect(await uses()).toBe(1);
  });

  test('stays as it was when paying for an earlier day fails', async () => {
    const { traveller, books, trip } = await scheduled();
    const sooner = await traveller.quote({ tripId: trip.id });
    const declined = await traveller.try(
      'payForTrip',
      traveller.payment(sooner, { paymentMethodRef: 'test_card_low_limit' }),
    );
    expect(declined.body.code).toBe('payment_declined');
    expect(await traveller.trip(trip.id)).toEqual({ ...trip, asOf: expect.any(String) });

    await server.setClock(BOOKING_MORNING);
    expect((await traveller.try('payForTrip', traveller.payment(sooner))).body.code).toBe('already_booked');
    expect(await traveller.trip(trip.id)).toMatchObject({ status: 'labeled', shipDate: LATER.pickupDate });
    expect(await books()).toEqual(oneBooking(trip.totalCents));
  });

  test('gives its promo use back when it is scheduled again without the code', async () => {
    const traveller = await server.traveller();
    const { code: promoCode, uses } = await newPromo(server, { amountOffCents: 500 });
    const trip = await traveller.call('scheduleTrip', await agreement(traveller, { out: LATER, promoCode }));
    expect(await uses()).toBe(1);
    const moved = await schedule(traveller, { tripId: trip.id, pickupDate: '2027-06-15' });
    expect(moved).toMatchObject({ id: trip.id, booksOn: '2027-06-01', totalCents: trip.totalCents + 500 });
    expect(await uses()).toBe(0);
  });

  test('is changed for nothing, and books for the changed total', async () => {
    const { traveller, books, trip } = await scheduled();
    const body = {
      parcels: [{ id: trip.parcels[2].id, weightLb: 70 }, BOX],
      collection: { ...PICKUP, pickupDate: '2027-05-12' },
    };
    const preview = await traveller.call('previewChange', { ...about(trip), body });
    expect(preview).toMatchObject({ refundCents: 0, labels: { replaced: [], added: [], removed: [] } });
    const changed = await traveller.call('changeTrip', {
      ...about(trip),
      body: { ...body, expectedDifferenceCents: preview.differenceCents },
    });
    expect(changed).toMatchObject({
      status: 'scheduled',
      booksOn: '2027-04-28',
      totalCents: preview.totalCents,
    });
    expect(changed.parcels.map(({ position }) => position)).toEqual([3, 4]);
    expect((await traveller.try('reschedule', { ...about(trip), body: PICKUP })).body.code).toBe(
      'payment_needed',
    );

    await server.setClock(BOOKING_MORNING);
    expect(await books()).toEqual(UNTOUCHED);
    await skipMinutes(server, 24 * 60);
    expect(await books()).toEqual(oneBooking(preview.totalCents, 2));
  });

  test('holds its address, and is cancelled free by the traveller or with the account', async () => {
    const { traveller, books, trip } = await scheduled();
    const address = { params: { id: traveller.toAddressId } };
    expect((await traveller.try('removeAddress', address)).status).toBe(409);
    expect(await traveller.call('cancelTrip', about(trip))).toMatchObject({
      status: 'cancelled',
      refund: null,
    });

    const { code: promoCode, uses } = await newPromo(server, { percentOff: 5 });
    await traveller.call('scheduleTrip', await agreement(traveller, { out: LATER, promoCode }));
    await traveller.call('deleteAccount', { body: { confirm: 'DELETE' } });
    await server.setClock(BOOKING_MORNING);
    expect(await books()).toEqual(UNTOUCHED);
    expect(await uses()).toBe(0);
  });

  test.each([
    ['2027-05-10T15:00:00Z', 'labeled', 1],
    ['2027-05-11T15:00:00Z', 'scheduled', 0],
    ['2027-05-12T15:00:00Z', 'cancelled', 0],
  ])('after downtime until %s is %s', async (now, status, captures) => {
    const { traveller, books, trip } = await scheduled();
    await server.setClock(now);
    expect((await traveller.trip(trip.id)).status).toBe(status);
    expect((await books()).captures).toBe(captures);
  });
});
