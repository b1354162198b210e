import { netPaidCents, sum } from '@luggage/core';

/** Reads what the providers' ledgers have gained since now. */
export async function watchLedger(server) {
  const before = await server.ledger();
  return async () =>
    Object.fromEntries(
      Object.entries(await server.ledger()).map(([book, lines]) => [book, lines.slice(before[book].length)]),
    );
}

/** The same, summed up. Our own trip rows play no part. */
export async function watchBooks(server) {
  const gained = await watchLedger(server);
  return async () => {
    const { payments, labels, pickups } = await gained();
    const captured = payments.filter(({ state }) => state === 'captured');
    return {
      captures: captured.length,
      keptCents: sum(captured.map((payment) => payment.amountCents - payment.refundedCents)),
      holds: payments.filter(({ state }) => state === 'authorized').length,
      liveLabels: labels.filter(({ voided }) => !voided).length,
      livePickups: pickups.filter(({ cancelled }) => !cancelled).length,
    };
  };
}

export const NOTHING_LIVE = { keptCents: 0, holds: 0, liveLabels: 0, livePickups: 0 };

export const oneBooking = (totalCents: number, bags = 3) => ({
  captures: 1,
  keptCents: totalCents,
  holds: 0,
  liveLabels: bags,
  livePickups: 1,
});

/** Moves the clock on, which also runs every waiting job once. */
export const skipMinutes = (server, minutes: number) =>
  server.setClock(new Date(server.services.clock.now().getTime() + minutes * 60_000).toISOString());

export const subjectsOf = async (server, traveller) =>
  (await server.mailsTo(traveller.email)).map((mail) => mail.subject);

export const liveBags = (trip) => trip.parcels.filter(({ status }) => status !== 'voided');

/** What a traveller should have paid, net, for a trip as the API shows it. */
export function priceOf(trip): number {
  if (['quoted', 'scheduled', 'cancelled'].includes(trip.status)) return 0;
  // Staff decide what a closed trip costs.
  if (trip.status === 'closed') return netPaidCents(trip.payments);
  const sharesOf = (parcels) => sum(parcels.map(({ shareCents }) => shareCents));
  const pickupShare = trip.totalCents - sharesOf(trip.parcels);
  // A fee that has been given back stays in the total until the trip is next priced.
  const awaitsDriver = trip.collection === 'pickup' && trip.status === 'labeled';
  const feeIsRefunded = !awaitsDriver && trip.payments.at(-1)?.reason === 'pickup_fee';
  return sharesOf(liveBags(trip)) + (feeIsRefunded ? 0 : pickupShare);
}

/** Every way in which the providers' ledger disagrees with these trips and orders, which must be all that it holds. */
export function discrepancies({ payments, labels, pickups }, trips, orders = []): string[] {
  const found = [];
  function compare(what, actual, wanted) {
    if (String(actual) !== String(wanted)) found.push(`${what}: [${actual}], and should be [${wanted}]`);
  }
  const numbersOf = (items) => items.flatMap(({ trackingNumber }) => trackingNumber ?? []).sort();
  const inState = (wanted) => payments.filter(({ state }) => state === wanted);
  const prices = new Map([
    ...trips.map((trip) => [trip, priceOf(trip)]),
    ...orders.map((order) => [order, ['cancelled', 'refunded'].includes(order.status) ? 0 : order.paidCents]),
  ]);

  const keptCents = sum(
    inState('captured').map(({ amountCents, refundedCents }) => amountCents - refundedCents),
  );
  compare('The processor keeps', keptCents, sum([...prices.values()]));
  compare('Open holds', inState('authorized').length, 0);
  compare(
    'Live labels',
    numbersOf(labels.filter(({ voided }) => !voided)),
    numbersOf(trips.flatMap(liveBags)),
  );
  for (const [{ reference, activity, payments, refund }, cents] of prices) {
    compare(`${reference} shows as paid`, netPaidCents(payments), cents);
    if (activity || refund?.state === 'pending')
      found.push(`${reference} is still ${activity ?? 'being refunded'}`);
  }

  const spare = new Set(pickups.filter(({ cancelled }) => !cancelled));
  for (const trip of trips.filter(({ status }) => !['quoted', 'scheduled', 'cancelled'].includes(status))) {
    const bags = liveBags(trip);
    compare(`Labels of ${trip.reference}`, numbersOf(bags).length, bags.length);
    const onVisit = (visit) =>
      numbersOf(labels.filter(({ reference }) => visit.labelReferences.includes(reference)));
    const gone = numbersOf(bags.filter(({ status }) => status !== 'labeled'));
    const visit = [...spare].find(({ confirmation }) => confirmation === trip.pickupConfirmation);
    spare.delete(visit);
    // A visit that took some of the bags stays on the carrier's books.
    for (const made of spare) if (onVisit(made).some((number) => gone.includes(number))) spare.delete(made);
    if (trip.collection !== 'pickup' || trip.pickupOutcome || trip.status === 'closed') continue;
    const waiting = (numbers) => numbers.filter((number) => !gone.includes(number));
    compare(`The pickup of ${trip.reference} is on`, visit?.date, trip.pickupDate);
    compare(
      `The pickup of ${trip.reference} holds`,
      visit && waiting(onVisit(visit)),
      waiting(numbersOf(bags)),
    );
  }
  compare(
    'Stray pickups',
    [...spare].map(({ date }) => date),
    [],
  );
  return found;
}

/** Gives a check of all the trips of the one traveller who is about to book. */
export async function watchTrips(server, traveller) {
  const gained = await watchLedger(server);
  return async () => discrepancies(await gained(), (await traveller.call('listTrips')).items);
}
