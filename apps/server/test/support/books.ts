import { sum } from '@luggage/core';

/** Reads what the providers' ledgers have gained since now, summed up. Our own trip rows play no part. */
export async function watchBooks(server) {
  const before = await server.ledger();
  return async () => {
    const ledger = await server.ledger();
    const [payments, labels, pickups] = ['payments', 'labels', 'pickups'].map((book) =>
      ledger[book].slice(before[book].length),
    );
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
