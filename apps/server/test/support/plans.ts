import { randomUUID } from 'node:crypto';
import { addDays } from '@luggage/core';
import { taxRates } from '../../src/features/taxes/tables';
import { doDueWork } from '../../src/start-work';

/** Nine weeks after `TODAY`. It is on sale from Tuesday 04-27, and Ground reaches Miami on Monday 05-17. */
export const LATER = { pickupDate: '2027-05-11', planAhead: true };
/** 09:00 in Boston on that Tuesday. */
export const BOOKING_MORNING = '2027-04-27T13:00:00Z';

export const schedule = async (traveller, changes = {}, payment = {}) =>
  traveller.call('scheduleTrip', traveller.payment(await traveller.quote({ ...LATER, ...changes }), payment));

export const returnBody = (traveller, returnOf: string, changes) =>
  traveller.quoteBody({
    fromAddressId: traveller.toAddressId,
    toAddressId: traveller.fromAddressId,
    planAhead: true,
    returnOf,
    ...changes,
  });

/** The input of `payForTrip` or `scheduleTrip` for one leg or both, at the slowest service. */
export async function agreement(traveller, { out = {}, back = undefined, promoCode = undefined }) {
  const outbound = await traveller.quote(out);
  const home =
    back && (await traveller.call('quoteTrip', { body: returnBody(traveller, outbound.tripId, back) }));
  const [quote, returnQuote] = [outbound.quotes[0], home?.quotes[0]];
  const priced = promoCode
    ? await traveller.call('tryPromo', {
        body: { code: promoCode, quoteId: quote.id, returnQuoteId: returnQuote?.id },
      })
    : { ...quote, returnLeg: returnQuote };
  return traveller.payment(outbound, {
    promoCode,
    expectedTotalCents: priced.totalCents,
    returnLeg: returnQuote && { quoteId: returnQuote.id, expectedTotalCents: priced.returnLeg.totalCents },
  });
}

export async function newPromo(server, terms) {
  const code = `P${randomUUID().slice(0, 8)}`.toUpperCase();
  await server.sandbox.call('addPromo', {
    body: { code, appliesTo: 'trip', validUntil: '2027-03-31', maxUses: 1, ...terms },
  });
  const uses = async () =>
    (await server.services.db.runSql('select used_count from promo_codes where code = $1', [code])).rows[0]
      .used_count;
  return { code, uses };
}

/** The one way to move a price from outside the carrier. */
export const setShippingTax = (server, shippingPpm: number, state = 'MA') =>
  server.services.db.orm
    .insert(taxRates)
    .values({ state, shippingPpm, goodsPpm: 0 })
    .onConflictDoUpdate({ target: taxRates.state, set: { shippingPpm } });

/** So that a later test's clock books nothing of this one's. */
export const dropSchedules = (server) =>
  server.services.db.runSql('update trips set schedule_due_at = null, next_poll_at = null');

/** Stops the clock of a server in this process at an instant, and does the work that fell due. */
export function stopClockAt({ services }, instant: Date | string) {
  services.clock.now = () => new Date(instant);
  return doDueWork(services);
}

/** The first day from `date` on which the carrier works, by its own collection options. */
export function openDay(date: string, options): string {
  const isClosed =
    !options.workingWeekdays.includes(new Date(date).getUTCDay()) ||
    options.closedDays.some((day) => day.date === date);
  return isClosed ? openDay(addDays(date, 1), options) : date;
}

/** The input of `changeTrip` for the difference that its preview showed. */
export const confirmed = (id: string, body, { differenceCents }) => ({
  params: { id },
  key: randomUUID(),
  body: { ...body, expectedDifferenceCents: differenceCents, paymentMethodRef: 'test_card' },
});

/** How many times more random cases to run than CI does. */
export const MORE_SEEDS = Number(process.env.MORE_SEEDS ?? 1);
