import { netPaidCents, sum } from '@luggage/core';
import { describe, expect, test } from 'vitest';
import { oneBooking, skipMinutes, watchBooks } from '../support/books';
import { useServer } from '../support/server';
import { BOSTON, BOX, boxes, DROPOFF, MIAMI, PICKUP } from '../support/travellers';

const server = useServer();
const ALWAYS = 1_000_000;
const inTheEnd = (read) => expect.poll(() => server.services.jobs.runWaiting().then(read));

async function booked(changes?, payment = {}) {
  const traveller = await server.traveller();
  const books = await watchBooks(server);
  const trip = await traveller.call('payForTrip', traveller.payment(await traveller.quote(changes), payment));
  const params = { id: trip.id };
  const preview = (body) => traveller.call('previewChange', { params, body });
  const tryChange = async (body, expectedDifferenceCents?) =>
    traveller.try('changeTrip', {
      params,
      body: {
        ...body,
        paymentMethodRef: 'test_card',
        expectedDifferenceCents: expectedDifferenceCents ?? (await preview(body)).differenceCents,
      },
    });
  async function change(body) {
    const answer = await tryChange(body);
    expect(answer.status, answer.body.message).toBe(200);
    return answer.body;
  }
  return {
    traveller,
    books,
    trip,
    params,
    preview,
    tryChange,
    change,
    kept: trip.parcels.map(({ id }) => ({ id })),
    now: () => traveller.trip(trip.id),
    priceOf: async (changes) => (await traveller.quote(changes)).quotes[0].totalCents,
    mail: async (pattern) =>
      (await server.mailsTo(traveller.email)).filter(({ subject }) => pattern.test(subject)),
    scan: (trackingNumber) =>
      server.sandbox.call('addScan', { body: { trackingNumber, kind: 'in_transit' } }),
  };
}

const numbersOf = ({ parcels }) => parcels.map(({ trackingNumber }) => trackingNumber);

/** The tracking numbers that the carrier has on a trip's pickup. */
async function onPickup({ pickupConfirmation }) {
  const { labels, pickups } = await server.ledger();
  const { labelReferences } = pickups.find(({ confirmation }) => confirmation === pickupConfirmation);
  return labelReferences.map(
    (reference) => labels.find((label) => label.reference === reference).trackingNumber,
  );
}

describe('changing a booked trip', () => {
  test('one bag dropped and one heavier: only those labels change, for the difference', async () => {
    const { traveller, trip, kept, preview, change, books, priceOf, mail } = await booked();
    const body = { parcels: [{ ...kept[1], weightLb: 48 }, kept[2]] };
    const total = await priceOf({ parcels: [{ ...BOX, weightLb: 48 }, BOX] });
    const shown = await preview(body);
    expect(shown).toMatchObject({
      totalCents: total,
      differenceCents: total - trip.totalCents,
      labels: { replaced: [2], added: [], removed: [1] },
    });
    expect(sum(shown.lines.map(({ cents }) => cents))).toBe(shown.differenceCents);

    const changed = await change(body);
    expect(changed).toMatchObject({
      status: 'labeled',
      totalCents: total,
      pickupConfirmation: trip.pickupConfirmation,
      parcels: [{ ...kept[1], position: 2, weightLb: 48 }, trip.parcels[2]].map(
        ({ shareCents, lastEvent, lastEventAt, ...bag }) => bag,
      ),
    });
    expect(netPaidCents(changed.payments)).toBe(total);
    expect(await books()).toEqual(oneBooking(total, 2));
    expect(await onPickup(changed)).toEqual(numbersOf(changed));
    expect((await traveller.try('getLabel', { params: kept[0] })).status).toBe(410);

    await expect.poll(() => mail(/has changed/)).toHaveLength(1);
    const [{ text, attachments }] = await mail(/has changed/);
    expect(text.split('New labels')[0]).toMatch(
      new RegExp(`${trip.parcels[0].trackingNumber}[^]*${trip.parcels[1].trackingNumber}`),
    );
    expect(text).toContain(changed.parcels[0].trackingNumber);
    expect(attachments.map(({ contentType }) => contentType)).toContain('application/pdf');
  });

  test('an added bag takes the next number, and cancelling refunds across both payments', async () => {
    const { traveller, params, kept, change, books, priceOf } = await booked();
    await change({ parcels: kept.slice(0, 2) });
    const changed = await change({ parcels: [...kept.slice(0, 2), BOX, BOX] });
    expect(changed.parcels.map(({ position }) => position)).toEqual([1, 2, 4, 5]);
    expect(await books()).toEqual({ ...oneBooking(await priceOf({ parcels: boxes(4) }), 4), captures: 2 });
    expect(netPaidCents((await traveller.call('cancelTrip', { params })).payments)).toBe(0);
    expect(await books()).toMatchObject({ keptCents: 0, liveLabels: 0, livePickups: 0 });
  });

  test('a corrected address replaces every label at no charge; a new From moves the pickup and drops the gate code', async () => {
    const { traveller, trip, change, books } = await booked({ driverNote: 'Gate 4417' });
    await traveller.call('editAddress', {
      params: { id: traveller.toAddressId },
      body: { ...MIAMI, line2: 'Apt 14' },
    });
    const corrected = await change({ toAddressId: traveller.toAddressId });
    expect(corrected).toMatchObject({
      to: { line2: 'Apt 14' },
      driverNote: 'Gate 4417',
      pickupConfirmation: trip.pickupConfirmation,
    });
    expect(numbersOf(corrected).filter((number) => numbersOf(trip).includes(number))).toEqual([]);

    const { id } = await traveller.call('addAddress', { body: { ...BOSTON, line1: '90 Charles Street' } });
    const moved = await change({ fromAddressId: id });
    expect(moved).toMatchObject({ driverNote: null, pickupDate: trip.pickupDate });
    expect(moved.pickupConfirmation).not.toBe(trip.pickupConfirmation);
    expect(await onPickup(moved)).toEqual(numbersOf(moved));
    expect(await books()).toEqual(oneBooking(trip.totalCents));
  });

  test('the promo terms go on applying after the code has changed, and a smaller refund says why', async () => {
    const promo = {
      code: 'CHANGE20',
      percentOff: 20,
      appliesTo: 'trip',
      validUntil: '2027-03-09',
      maxUses: 9,
    };
    await server.sandbox.call('addPromo', { body: promo });
    const someone = await server.traveller();
    const withCode = async (count) =>
      (
        await someone.call('tryPromo', {
          body: { code: promo.code, quoteId: (await someone.quote({ parcels: boxes(count) })).quotes[0].id },
        })
      ).totalCents;
    const [three, two] = [await withCode(3), await withCode(2)];
    const { kept, change, books } = await booked({}, { promoCode: promo.code, expectedTotalCents: three });
    await server.sandbox.call('addPromo', { body: { ...promo, percentOff: 90 } });
    const changed = await change({ parcels: kept.slice(1) });
    expect(changed.payments.at(-1)).toMatchObject({
      kind: 'refund',
      amountCents: three - two,
      note: expect.stringContaining(promo.code),
    });
    expect(await books()).toEqual(oneBooking(two, 2));
  });

  test('bad input and a price that has moved are refused with the reason', async () => {
    const { trip, kept, tryChange, now, books } = await booked();
    const refusalOf = async (body) => (await tryChange(body, 0)).body;
    expect((await refusalOf({ parcels: [{ ...kept[0], weightLb: 160 }] })).fields).toHaveProperty([
      'parcels.0.weightLb',
    ]);
    expect((await refusalOf({ parcels: [kept[0], kept[0]] })).message).toContain('twice');
    expect((await refusalOf({ parcels: [] })).message).toContain('cancel');
    expect((await refusalOf({ serviceCode: 'teleport' })).code).toBe('service_unavailable');
    expect((await refusalOf({ serviceCode: 'next_day' })).code).toBe('total_changed');
    expect((await refusalOf({ collection: { ...PICKUP, pickupDate: '2027-05-04' } })).code).toBe(
      'too_far_ahead',
    );
    expect(numbersOf(await now())).toEqual(numbersOf(trip));
    expect(await books()).toEqual(oneBooking(trip.totalCents));
  });

  test.each(['authorize', 'buyLabel', 'updatePickup', 'capture'])(
    'a refused %s leaves the trip as it was',
    async (call) => {
      const { trip, tryChange, now, books } = await booked();
      await server.fault({ call, mode: 'refuse' });
      expect((await tryChange({ serviceCode: 'next_day' })).body.message).toContain('as it was');
      expect(await now()).toMatchObject({
        serviceCode: trip.serviceCode,
        totalCents: trip.totalCents,
        activity: null,
      });
      expect(await books()).toEqual(oneBooking(trip.totalCents));
      expect(await onPickup(trip)).toEqual(numbersOf(trip));
    },
  );

  test('a bag is refunded only once its label is void', async () => {
    const { trip, kept, change, now, books } = await booked();
    await server.fault({ call: 'voidLabel', mode: 'fail', times: ALWAYS });
    const changed = await change({ parcels: kept.slice(1) });
    expect(changed.refund).toEqual({ amountCents: trip.totalCents - changed.totalCents, state: 'pending' });
    expect(await books()).toEqual(oneBooking(trip.totalCents));
    await server.sandbox.call('clearFaults');
    await inTheEnd(books).toEqual(oneBooking(changed.totalCents, 2));
    await expect.poll(async () => (await now()).refund.state).toBe('refunded');
  });

  test.each([
    ['replaced', (kept) => [{ ...kept[0], nickname: 'Boots' }, kept[1], kept[2]]],
    ['removed', (kept) => kept.slice(1)],
  ])('a %s label that is scanned before its void goes on being tracked', async (_, wanted) => {
    const { traveller, trip, kept, change, scan, now, books, mail } = await booked();
    await server.fault({ call: 'voidLabel', mode: 'fail', times: ALWAYS });
    await change({ parcels: wanted(kept) });
    await scan(trip.parcels[0].trackingNumber);
    await server.sandbox.call('clearFaults');
    await inTheEnd(async () => numbersOf(await now())).toEqual(numbersOf(trip));
    await inTheEnd(books).toEqual(oneBooking(trip.totalCents));
    expect(await now()).toMatchObject({ status: 'in_transit', totalCents: trip.totalCents, refund: null });
    await expect.poll(() => mail(/old label/)).toHaveLength(1);
    await server.sandbox.call('grantStaff', { body: { email: traveller.email } });
    expect((await traveller.call('listFlags')).items).toContainEqual(
      expect.objectContaining({ reference: trip.reference }),
    );
  });

  test('a scan that we have not heard of refuses the change', async () => {
    const { trip, kept, tryChange, scan } = await booked();
    await scan(trip.parcels[0].trackingNumber);
    expect((await tryChange({ parcels: kept.slice(0, 2) })).body.code).toBe('already_scanned');
  });
});

describe('changing the collection', () => {
  test('on pickup day, a new gate code leaves the visit standing', async () => {
    const { traveller, trip, params, books, mail } = await booked();
    await server.setClock('2027-03-11T13:00:00Z');
    const changed = await traveller.call('reschedule', { params, body: { ...PICKUP, driverNote: 'Gate 9' } });
    const { pickupDate, pickupConfirmation, estDeliveryDate } = trip;
    expect(changed).toMatchObject({ driverNote: 'Gate 9', pickupDate, pickupConfirmation, estDeliveryDate });
    expect((await server.ledger()).pickups.at(-1)).toMatchObject({
      confirmation: pickupConfirmation,
      note: 'Gate 9',
    });
    expect(await books()).toEqual(oneBooking(trip.totalCents));
    await expect.poll(() => mail(/details have changed/)).toHaveLength(1);
  });

  test('a drop-off moves its day, and becomes a pickup only for a fee that was shown', async () => {
    const { traveller, trip, params, books, now, priceOf } = await booked(DROPOFF);
    const moved = await traveller.call('reschedule', {
      params,
      body: { ...DROPOFF, shipDate: '2027-03-16', noPrinter: true },
    });
    expect(moved).toMatchObject({ shipDate: '2027-03-16', noPrinter: true });
    expect(numbersOf(moved)).toEqual(numbersOf(trip));
    await server.setClock('2027-03-12T15:00:00Z');
    expect((await now()).status).toBe('labeled');

    const pickup = { ...PICKUP, pickupDate: '2027-03-16' };
    expect((await traveller.try('reschedule', { params, body: pickup })).body.code).toBe('total_changed');
    const total = await priceOf(pickup);
    const body = {
      ...pickup,
      expectedDifferenceCents: total - trip.totalCents,
      paymentMethodRef: 'test_card',
    };
    expect(await traveller.call('reschedule', { params, body })).toMatchObject({
      collection: 'pickup',
      totalCents: total,
    });
    expect(await books()).toEqual({ ...oneBooking(total), captures: 2 });
  });

  test('a missed pickup: a refusal says that none is booked, and labels too old for the new day are replaced', async () => {
    const { traveller, trip, params, books } = await booked();
    await server.sandbox.call('missPickup', { body: { confirmation: trip.pickupConfirmation } });
    await server.setClock('2027-03-24T15:00:00Z');
    const body = { ...PICKUP, pickupDate: '2027-03-30' };
    await server.fault({ call: 'schedulePickup', mode: 'refuse' });
    expect((await traveller.try('reschedule', { params, body })).body.message).toContain(
      'No pickup is booked',
    );
    const rebooked = await traveller.call('reschedule', { params, body });
    expect(numbersOf(rebooked).filter((number) => numbersOf(trip).includes(number))).toEqual([]);
    expect(await onPickup(rebooked)).toEqual(numbersOf(rebooked));
    expect(await books()).toEqual(oneBooking(trip.totalCents));
  });
});

describe('a bag left behind', () => {
  async function leftBehind() {
    const booking = await booked({ parcels: boxes(2) });
    await server.sandbox.call('missPickup', { body: { confirmation: booking.trip.pickupConfirmation } });
    await server.setClock('2027-03-11T15:30:00Z');
    await booking.scan(booking.trip.parcels[0].trackingNumber);
    await server.setClock('2027-03-11T22:05:00Z');
    await skipMinutes(server, 180);
    expect((await booking.now()).parcels.map((parcel) => parcel.leftBehind)).toEqual([false, true]);
    expect(await booking.mail(/left behind/)).toHaveLength(1);
    return booking;
  }

  test.each([
    { ...PICKUP, pickupDate: '2027-03-15' },
    { ...DROPOFF, shipDate: '2027-03-15' },
  ])('can follow by $collection, free', async (body) => {
    const { traveller, trip, params, books } = await leftBehind();
    const changed = await traveller.call('reschedule', { params, body });
    expect(changed).toMatchObject({ shipDate: '2027-03-15', totalCents: trip.totalCents, refund: null });
    expect(changed.parcels[1].leftBehind).toBe(false);
    if (body.collection === 'pickup')
      expect(await onPickup(changed)).toEqual([trip.parcels[1].trackingNumber]);
    const again = await traveller.call('reschedule', {
      params,
      body: { ...PICKUP, pickupDate: '2027-03-16' },
    });
    expect(await onPickup(again)).toEqual([trip.parcels[1].trackingNumber]);
    expect((await books()).keptCents).toBe(trip.totalCents);
  });

  test('at a drop-off can be given a new day more than once', async () => {
    const { traveller, trip, params, scan, now } = await booked({ parcels: boxes(2) });
    await server.sandbox.call('missPickup', { body: { confirmation: trip.pickupConfirmation } });
    await server.setClock('2027-03-12T15:00:00Z');
    await scan(trip.parcels[0].trackingNumber);
    await skipMinutes(server, 180);
    await server.setClock('2027-03-13T15:00:00Z');
    expect(await now()).toMatchObject({ pickupOutcome: 'missed', parcels: [{}, { leftBehind: true }] });
    for (const shipDate of ['2027-03-15', '2027-03-16'])
      expect(await traveller.call('reschedule', { params, body: { ...DROPOFF, shipDate } })).toMatchObject({
        shipDate,
        parcels: [{}, { leftBehind: false }],
      });
  });

  test('can be removed and refunded, but not edited', async () => {
    const { trip, kept, change, tryChange, books } = await leftBehind();
    expect((await tryChange({ parcels: [kept[0], { ...kept[1], weightLb: 41 }] }, 0)).body.code).toBe(
      'already_scanned',
    );
    expect((await tryChange({ parcels: [kept[1]] }, 0)).body.code).toBe('already_scanned');
    expect((await change({ parcels: [kept[0]] })).status).toBe('in_transit');
    expect(await books()).toEqual(oneBooking(trip.totalCents - trip.parcels[1].shareCents, 1));
  });
});
