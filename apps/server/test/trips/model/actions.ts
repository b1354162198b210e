// What travellers, the carrier, the calendar and faulty providers can do to a journey.
import { addDays, addMinutes, instantAt } from '@luggage/core';
import { expect } from 'vitest';
import { liveBags, priceOf } from '../../support/books';
import { confirmed, setShippingTax, stopClockAt } from '../../support/plans';
import { BOX } from '../../support/travellers';
import { TAX_RATES } from './world';

const SOON = [1, 9];
const LATER = [17, 40];
const CALLS = ['quote', 'pickupOptions', 'track', 'sendMail'].concat(
  ...Array(2).fill(['authorize', 'capture', 'release', 'refund']),
  ...Array(2).fill(['buyLabel', 'voidLabel', 'schedulePickup', 'updatePickup', 'cancelPickup']),
);

const newBag = (random) => ({
  ...BOX,
  lengthIn: random.between(20, 50),
  weightLb: random.between(10, 70),
  declaredValueCents: random.between(0, 150_000),
  coverage: random.chance(50),
});
const newBags = (random) => Array.from({ length: random.between(1, 3) }, () => newBag(random));

async function quote(world, { fromAddressId, toAddressId, tripId, returnOf }, collection) {
  const { random } = world;
  const body = {
    fromAddressId,
    toAddressId,
    tripId,
    returnOf,
    ...collection,
    parcels: newBags(random),
    planAhead: true,
  };
  const quoted = await world.ask('quoteTrip', { body });
  return quoted && { ...random.pick(quoted.quotes), booksOn: quoted.booksOn };
}

async function quoteReturn(world, { fromAddressId, toAddressId }, returnOf, delivery, tripId?) {
  const collection = await world.collection(toAddressId, [-1, 20], delivery);
  return quote(
    world,
    { fromAddressId: toAddressId, toAddressId: fromAddressId, returnOf, tripId },
    collection,
  );
}

/** One tap on Pay or Schedule. */
async function agree(world, out, back?, promoCode?) {
  const trial = { code: promoCode, quoteId: out.id, returnQuoteId: back?.id };
  const priced = promoCode ? await world.ask('tryPromo', { body: trial }) : { ...out, returnLeg: back };
  if (!priced) return;
  const trip = await world.ask(out.booksOn ? 'scheduleTrip' : 'payForTrip', {
    params: { id: out.tripId },
    body: {
      quoteId: out.id,
      expectedTotalCents: priced.totalCents,
      returnLeg: back && { quoteId: back.id, expectedTotalCents: priced.returnLeg.totalCents },
      paymentMethodRef: world.random.chance(10) ? 'test_card_low_limit' : 'test_card',
      acceptedTerms: true,
      promoCode,
    },
  });
  if (!trip) return;
  expect(trip.totalCents).toBe(priced.totalCents);
  world.agreed.set(out.tripId, { totalCents: priced.totalCents, bags: out.parcels.length });
  if (back)
    world.agreed.set(back.tripId, { totalCents: priced.returnLeg.totalCents, bags: back.parcels.length });
}

/** A new journey, or a new quote for a scheduled trip. */
export async function book(world, scheduled?) {
  const { random } = world;
  const ends = scheduled ?? world.traveller;
  const collection = await world.collection(ends.fromAddressId, random.pick([SOON, LATER]));
  const out = await quote(world, { ...ends, tripId: scheduled?.id }, collection);
  if (!out) return;
  const waiting = (await world.trips()).find(({ returnOf, status }) => returnOf && status === 'scheduled');
  const back =
    !ends.returnOf && random.chance(50)
      ? await quoteReturn(world, ends, out.tripId, out.estDeliveryDate, waiting?.id)
      : undefined;
  if (random.chance(90)) await agree(world, out, back, random.chance(85) ? world.promo?.code : undefined);
}

async function bookReturn(world, trip) {
  const back = await quoteReturn(world, trip, trip.id, trip.estDeliveryDate);
  if (back) await agree(world, back);
}

async function confirm(world, trip, body) {
  const preview = await world.ask('previewChange', { params: { id: trip.id }, body });
  const changed = preview && (await world.ask('changeTrip', confirmed(trip.id, body, preview)));
  if (!changed) return;
  expect(changed.status === 'scheduled' ? changed.totalCents : priceOf(changed)).toBe(preview.totalCents);
  world.agreed.set(trip.id, {
    totalCents: preview.totalCents,
    bags: (body.parcels ?? liveBags(trip)).length,
  });
}

async function change(world, trip) {
  const { random, addressIds } = world;
  const parcels = liveBags(trip).flatMap(({ id }) =>
    random.pick([[{ id }], [{ id }], [{ ...newBag(random), id }], [{ id }, newBag(random)], []]),
  );
  const preview = await world.ask('previewChange', { params: { id: trip.id }, body: {} });
  await confirm(world, trip, {
    ...(random.chance(75) && { parcels }),
    ...(random.chance(15) && { fromAddressId: random.pick(addressIds) }),
    ...(random.chance(15) && { toAddressId: random.pick(addressIds) }),
    ...(random.chance(20) && preview && { serviceCode: random.pick(preview.services).serviceCode }),
    ...(random.chance(15) && { collection: await newCollection(world, trip) }),
  });
}

const newCollection = (world, { fromAddressId, status }) =>
  world.collection(fromAddressId, status === 'scheduled' ? LATER : SOON);

const move = async (world, trip) => confirm(world, trip, { collection: await newCollection(world, trip) });

const removeBagsLeftBehind = (world, trip) =>
  confirm(world, trip, {
    parcels: liveBags(trip).flatMap(({ id, leftBehind }) => (leftBehind ? [] : { id })),
  });

async function cancel(world, { id }) {
  const trip = await world.ask('cancelTrip', { params: { id } });
  if (trip) expect(trip.status).toBe('cancelled');
}

async function close(world, trip) {
  const refundCents = world.random.between(0, priceOf(trip));
  const input = { params: { id: trip.id }, body: { reason: 'A bag is lost', refundCents } };
  if (!(await world.ask('closeTrip', input, world.staff))) return;
  world.agreed.get(trip.id).totalCents = priceOf(trip) - refundCents;
  world.closed.set(trip.id, priceOf(trip) - refundCents - Math.ceil(trip.pickupCents * 1.1));
}

async function scan({ ask, random, server }, trip) {
  const { trackingNumber } = random.pick(liveBags(trip));
  const kind = random.pick(['in_transit', 'in_transit', 'delivered', 'exception']);
  await ask('addScan', { body: { trackingNumber, kind } }, server.sandbox);
}

async function jumpTo({ server, story }, instant: Date) {
  if (instant <= server.services.clock.now()) return;
  story.push(`the clock jumps to ${instant.toISOString()}`);
  await stopClockAt(server, instant);
}

/** The driver leaves with one bag or none. */
async function missPickup(world, trip) {
  if (!trip.pickupConfirmation) return;
  if (world.server.services.clock.now() >= instantAt(trip.shipDate, trip.readyTime, trip.timeZone)) return;
  await world.ask('missPickup', { body: { confirmation: trip.pickupConfirmation } }, world.server.sandbox);
  if (world.random.chance(50)) await scan(world, trip);
  await jumpTo(world, instantAt(trip.shipDate, '17:30', trip.timeZone));
}

const wait = (world) =>
  jumpTo(
    world,
    addMinutes(world.server.services.clock.now(), 60 * world.random.pick([1, 9, 30, 24 * 8, 24 * 24])),
  );

/** Past the warning, and then past the day on which an unused trip is cancelled. */
async function waitAMonth(world, { shipDate, timeZone }) {
  for (const days of [23, 31]) await jumpTo(world, instantAt(addDays(shipDate, days), '18:00', timeZone));
}

const waitForBooking = (world, { booksOn, timeZone }) => jumpTo(world, instantAt(booksOn, '09:00', timeZone));

async function changeTax({ server, random, story }, { from }) {
  const ppm = random.pick(TAX_RATES);
  story.push(`the tax in ${from.state} becomes ${ppm}`);
  await setShippingTax(server, ppm, from.state);
}

/** Each call goes wrong at most twice, since a third refusal would wait for staff. */
export async function addFaults({ ask, random, server }) {
  for (const call of new Set(Array.from({ length: random.between(0, 3) }, () => random.pick(CALLS)))) {
    const mode = random.pick(['refuse', 'refuse', 'fail', 'lose_reply']);
    const parcel = /Label/.test(call) ? random.pick([null, 1, 2]) : null;
    await ask('addFault', { body: { call, mode, parcel, times: random.between(1, 2) } }, server.sandbox);
  }
}

/** An action that is listed twice is twice as likely. */
export function actionsFor(trip) {
  if (trip.status === 'scheduled')
    return trip.failure
      ? [book, book, book, change, move, wait, cancel]
      : [
          ...Array(4).fill(waitForBooking),
          book,
          book,
          change,
          change,
          move,
          changeTax,
          changeTax,
          bookReturn,
          wait,
          cancel,
        ];
  if (trip.pickupMissed) return [change, move, scan, wait, wait, wait, waitAMonth, cancel, close];
  if (trip.status === 'labeled')
    return [
      ...Array(6).fill(change),
      move,
      move,
      missPickup,
      missPickup,
      scan,
      changeTax,
      bookReturn,
      wait,
      cancel,
      cancel,
    ];
  if (trip.parcels.some(({ leftBehind }) => leftBehind))
    return [move, move, removeBagsLeftBehind, change, scan, wait, close];
  return [wait, wait, change, move, cancel, close];
}
