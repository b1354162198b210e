import { afterEach, describe, expect, test } from 'vitest';
import { NOTHING_LIVE, oneBooking, subjectsOf, watchBooks } from '../support/books';
import { agreement, BOOKING_MORNING, dropSchedules, LATER, newPromo, returnBody } from '../support/plans';
import { useServer } from '../support/server';
import { PICKUP } from '../support/travellers';

const server = useServer();
afterEach(() => dropSchedules(server));

/** Ground from the default pickup on 03-11 arrives on 03-17. */
const SOON = { pickupDate: '2027-03-22' };
const AFTER_LATER = { pickupDate: '2027-05-18' };
const about = (id: string) => ({ params: { id } });

async function roundTrip(name, legs) {
  const [traveller, books] = [await server.traveller(), await watchBooks(server)];
  const outbound = await traveller.call(name, await agreement(traveller, legs));
  return { traveller, books, outbound, back: await traveller.trip(outbound.returnTripId) };
}

describe('one tap', () => {
  test('books both legs when both days are on sale, each with its own charge and e-mail', async () => {
    const { traveller, books, outbound, back } = await roundTrip('payForTrip', { back: SOON });
    expect(back).toMatchObject({ status: 'labeled', returnOf: outbound.id, from: outbound.to });
    expect(await books()).toEqual({
      captures: 2,
      keptCents: outbound.totalCents + back.totalCents,
      holds: 0,
      liveLabels: 6,
      livePickups: 2,
    });
    await server.services.jobs.runWaiting();
    expect(await subjectsOf(server, traveller)).toEqual([
      expect.stringContaining('labels'),
      expect.stringContaining('labels'),
    ]);
  });

  test('books the outbound and schedules a later return', async () => {
    const { traveller, books, outbound, back } = await roundTrip('payForTrip', { back: LATER });
    expect(back).toMatchObject({ status: 'scheduled', booksOn: '2027-04-27' });
    expect(await books()).toEqual(oneBooking(outbound.totalCents));
    await server.setClock(BOOKING_MORNING);
    expect((await traveller.trip(back.id)).status).toBe('labeled');
    expect((await books()).keptCents).toBe(outbound.totalCents + back.totalCents);
  });

  test('that fails books neither, and can be repeated', async () => {
    const [traveller, books] = [await server.traveller(), await watchBooks(server)];
    const both = await agreement(traveller, { back: SOON });
    await server.fault({ call: 'buyLabel', mode: 'refuse', parcel: 2 });
    expect((await traveller.try('payForTrip', both)).body.code).toBe('label_failed');
    expect((await traveller.call('listTrips')).items).toEqual([]);
    expect(await books()).toMatchObject(NOTHING_LIVE);
    await traveller.call('payForTrip', both);
    expect((await books()).captures).toBe(2);
  });

  test('whose return alone fails leaves that one waiting for the traveller', async () => {
    const [traveller, books] = [await server.traveller(), await watchBooks(server)];
    const { parcels } = traveller.quoteBody();
    const both = await agreement(traveller, { out: { parcels: parcels.slice(1) }, back: SOON });
    await server.fault({ call: 'buyLabel', mode: 'refuse', parcel: 3 });
    const outbound = await traveller.call('payForTrip', both);
    expect(await traveller.trip(outbound.returnTripId)).toMatchObject({
      status: 'scheduled',
      failure: { code: 'label_failed' },
    });
    expect(await books()).toEqual(oneBooking(outbound.totalCents, 2));
  });
});

describe('a return never leaves before its outbound arrives', () => {
  test('in a quote, or at the speed that is paid for', async () => {
    const [traveller, books] = [await server.traveller(), await watchBooks(server)];
    const { tripId } = await traveller.quote();
    const dayBefore = returnBody(traveller, tripId, { pickupDate: '2027-03-10' });
    expect((await traveller.try('quoteTrip', { body: dayBefore })).body.code).toBe('return_too_early');
    const both = await agreement(traveller, { back: { pickupDate: '2027-03-16' } });
    expect((await traveller.try('payForTrip', both)).body.code).toBe('return_too_early');
    expect((await books()).captures).toBe(0);
  });

  test('by a change to either leg', async () => {
    const { traveller, outbound, back } = await roundTrip('payForTrip', {
      back: { pickupDate: '2027-03-17' },
    });
    const moving = ({ id }, pickupDate) =>
      traveller.try('reschedule', { ...about(id), body: { ...PICKUP, pickupDate } });
    expect((await moving(outbound, '2027-03-12')).body.code).toBe('return_too_early');
    expect((await moving(back, '2027-03-16')).body.code).toBe('return_too_early');
    expect((await moving(back, '2027-03-18')).status).toBe(200);
    expect((await moving(outbound, '2027-03-12')).status).toBe(200);
  });

  test('when it is booked afterwards, which links the two and can be done once', async () => {
    const traveller = await server.traveller();
    const outbound = await traveller.book();
    const quoting = (pickupDate) =>
      traveller.try('quoteTrip', { body: returnBody(traveller, outbound.id, { pickupDate }) });
    const booking = async () =>
      traveller.try('payForTrip', traveller.payment((await quoting('2027-03-17')).body));
    expect((await quoting('2027-03-16')).body.code).toBe('return_too_early');
    const { body: back } = await booking();
    expect([back.returnOf, (await traveller.trip(outbound.id)).returnTripId]).toEqual([outbound.id, back.id]);
    expect((await booking()).body.code).toBe('return_exists');
    await traveller.call('cancelTrip', about(back.id));
    expect((await booking()).body.id).toBe((await traveller.trip(outbound.id)).returnTripId);
  });

  test('and cannot be booked for an outbound that is only quoted, or is someone else’s', async () => {
    const [traveller, stranger] = [await server.traveller(), await server.traveller()];
    const { tripId } = await traveller.quote();
    const quoted = await traveller.call('quoteTrip', { body: returnBody(traveller, tripId, SOON) });
    expect((await traveller.try('payForTrip', traveller.payment(quoted))).body.code).toBe(
      'outbound_not_booked',
    );
    expect((await stranger.try('quoteTrip', { body: returnBody(stranger, tripId, SOON) })).status).toBe(404);
  });
});

describe('a return whose outbound awaits a decision', () => {
  async function waiting() {
    const trips = await roundTrip('scheduleTrip', { out: LATER, back: AFTER_LATER });
    await server.fault({ call: 'authorize', mode: 'refuse' });
    await server.setClock(BOOKING_MORNING);
    await server.setClock('2027-05-06T15:00:00Z');
    expect(await trips.traveller.trip(trips.back.id)).toMatchObject({
      status: 'scheduled',
      booksOn: '2027-05-04',
      failure: null,
    });
    return trips;
  }

  test('books itself once that is paid', async () => {
    const { traveller, books, outbound, back } = await waiting();
    await traveller.book({ ...LATER, tripId: outbound.id });
    await server.setClock('2027-05-06T15:01:00Z');
    expect(await books()).toMatchObject({ captures: 2, keptCents: outbound.totalCents + back.totalCents });
  });

  test('is cancelled with it', async () => {
    const { traveller, books } = await waiting();
    await server.setClock('2027-05-12T15:00:00Z');
    expect((await traveller.call('listTrips')).items.map(({ status }) => status)).toEqual([
      'cancelled',
      'cancelled',
    ]);
    expect((await books()).captures).toBe(0);
  });
});

describe('one code', () => {
  test('takes a percentage off both legs for one use, which comes back when both are cancelled', async () => {
    const { code: promoCode, uses } = await newPromo(server, { percentOff: 10 });
    const { traveller, outbound, back } = await roundTrip('payForTrip', { back: LATER, promoCode });
    for (const leg of [outbound, back]) expect(leg.discountCents).toBe(Math.round(leg.subtotalCents / 10));
    await traveller.call('cancelTrip', about(outbound.id));
    expect([await uses(), (await traveller.trip(back.id)).status]).toEqual([1, 'scheduled']);
    await traveller.call('cancelTrip', about(back.id));
    expect(await uses()).toBe(0);
  });

  test('takes an amount off the outbound first, and changing that leg never reprices the other', async () => {
    const amountOffCents = 40_000;
    const { code: promoCode } = await newPromo(server, { amountOffCents });
    const { traveller, outbound, back } = await roundTrip('payForTrip', { back: SOON, promoCode });
    expect(outbound.discountCents).toBe(outbound.subtotalCents);
    expect(back.discountCents).toBe(amountOffCents - outbound.subtotalCents);

    const body = { serviceCode: 'two_day' };
    const { differenceCents } = await traveller.call('previewChange', { ...about(outbound.id), body });
    const faster = await traveller.call('changeTrip', {
      ...about(outbound.id),
      body: { ...body, expectedDifferenceCents: differenceCents, paymentMethodRef: 'test_card' },
    });
    expect(faster.discountCents).toBe(outbound.discountCents);
    expect((await traveller.trip(back.id)).totalCents).toBe(back.totalCents);
  });
});
