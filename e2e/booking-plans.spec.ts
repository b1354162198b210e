import { formatCents, formatDay } from '@luggage/core';
import { expect, test } from './support/fixtures';
import { checkSizes, checkView } from './support/views';
import { centsIn, countTaps, wizardOn } from './support/wizard';

/** Reads the amounts that the processor has captured from now on. */
async function watchCharges(server) {
  const before = (await server.ledger()).payments.length;
  return async () =>
    (await server.ledger()).payments
      .slice(before)
      .filter(({ state }) => state === 'captured')
      .map(({ amountCents }) => amountCents);
}

test('a returning traveller pays within 10 taps, and coming back adds at most 4', async ({
  page,
  server,
  traveller,
}) => {
  const { get, tap, ...wizard } = wizardOn(page);
  const charges = await watchCharges(server);
  async function tapsToBook(headsHomeOn?: string) {
    await page.goto('/');
    const taps = await countTaps(page);
    await wizard.open();
    await tap(`to-${traveller.toAddressId}`);
    if (headsHomeOn) await wizard.pickDate('coming-back', headsHomeOn);
    await wizard.leave('FromTo');
    await tap('add-suitcase');
    await expect(get('bag-weightLb')).toBeFocused();
    await page.keyboard.type('40');
    for (const step of ['Bags', 'Collection', 'Rates']) await wizard.leave(step);
    await expect(get('accept-terms')).toBeInViewport({ ratio: 1 });
    const total = await get('review-total').innerText();
    await expect(get('continue-Review')).toHaveText(`Pay ${total}`);
    await wizard.pay();
    const trip = await traveller.trip((await wizard.booked()).tripId);
    return { trip, totalCents: centsIn(total), taps: await taps() };
  }
  const oneWay = await tapsToBook();
  const bothWays = await tapsToBook('2027-03-22');
  expect([oneWay.taps, bothWays.taps]).toEqual([9, 11]);
  const back = await traveller.trip(bothWays.trip.returnTripId);
  expect(back).toMatchObject({ status: 'labeled', shipDate: '2027-03-22', from: bothWays.trip.to });
  expect(await charges()).toEqual([
    oneWay.totalCents,
    bothWays.totalCents - back.totalCents,
    back.totalCents,
  ]);
});

test('each leg of a round trip has its own collection, speed, copies and charge', async ({
  page,
  server,
  traveller,
}) => {
  const { get, tap, ...wizard } = wizardOn(page);
  const charges = await watchCharges(server);
  const totals = () =>
    Promise.all(
      ['total-outbound', 'total-return', 'review-total'].map(async (id) =>
        centsIn(await get(id).innerText()),
      ),
    );
  await wizard.open();
  await tap(`to-${traveller.toAddressId}`);
  await wizard.pickDate('coming-back', '2027-04-18');
  await checkView(page, 'round-trip-addresses');
  await wizard.leave('FromTo');
  await wizard.addBag('suitcase', { weightLb: '40' });
  await tap('return-bags-differ');
  await wizard.addBag('medium-box', { weightLb: '20' });
  await checkView(page, 'round-trip-bags');
  await wizard.leave('Bags');
  await get('driver-note').fill('Gate code 4417#');
  await tap('collection-leg-return');
  await expect(get('handover')).toContainText(
    'someone at Seagrape Hotel must hand the bags to the driver on Mon, Apr 19',
  );
  await checkView(page, 'round-trip-collection');
  await tap('collection-method-dropoff');
  await wizard.leave('Collection');
  await tap('rates-leg-return');
  await tap('rate-two_day');
  await expect(get('rates-leg-outbound')).toContainText('Ground');
  await expect(get('rate-next_day_early')).toBeInViewport({ ratio: 1 });
  await checkView(page, 'round-trip-rates');
  await wizard.leave('Rates');
  await expect(get('trip-summary')).toContainText('For the driver: Gate code 4417#');
  await expect(get('charge-outbound')).toContainText('Charged today');
  await expect(get('charge-return')).toContainText('Charged on Mon, Apr 5');
  await checkView(page, 'round-trip-review');
  await checkSizes(page, 'round-trip-review');

  const full = await totals();
  await wizard.applyPromo('welcome10');
  await expect(get('promo-applied')).toBeVisible();
  const [out, back, both] = await totals();
  expect([out, back]).toEqual(full.slice(0, 2).map((cents) => cents - Math.round(cents / 10)));
  expect(both).toBe(out + back);
  await tap('return-copies-add');
  await get('copy-email').fill('Desk@Example.com');
  await tap('copy-save');
  await expect(get('return-copies-1')).toContainText('desk@example.com');
  await checkView(page, 'round-trip-copies');

  await server.setClock('2027-03-09T15:20:00Z');
  await wizard.pay();
  await expect(get('requoted')).toContainText(`The price is still ${formatCents(both)}`);
  await expect(get('continue-Review')).toHaveText(`Pay ${formatCents(out)} and schedule the return`);
  await server.fault({ call: 'buyLabel', mode: 'refuse' });
  await wizard.pay();
  await expect(get('refusal')).toContainText(/no charge remains/i);
  expect((await traveller.call('listTrips')).items).toEqual([]);

  await wizard.pay();
  const trip = await traveller.trip((await wizard.booked()).tripId);
  expect(trip).toMatchObject({ status: 'labeled', serviceCode: 'ground', copyTo: [], parcels: [{}] });
  expect(await traveller.trip(trip.returnTripId)).toMatchObject({
    status: 'scheduled',
    booksOn: '2027-04-05',
    collection: 'dropoff',
    serviceCode: 'two_day',
    totalCents: back,
    copyTo: [{ email: 'desk@example.com', labels: true }],
    parcels: [{}, {}],
  });
  expect(await charges()).toEqual([out]);
  await page.goto('/');
  await expect(get(`journey-${trip.id}`).getByRole('button')).toHaveText([
    /1 bag to Miami.*Pickup Wed, Mar 10.*Arrives/,
    /2 bags back to Boston.*Drop off Mon, Apr 19.*Labels come Mon, Apr 5/,
  ]);
  await checkView(page, 'home-round-trip');
});

test('a return rules out a slower way there, and a refusal leads to the leg at fault', async ({
  page,
  server,
  traveller,
}) => {
  const { get, tap, ...wizard } = wizardOn(page);
  await server.setClock('2027-03-10T04:55:00Z');
  await wizard.open();
  await tap(`to-${traveller.toAddressId}`);
  await wizard.pickDate('coming-back', '2027-03-12');
  await wizard.leave('FromTo');
  await wizard.addBag();
  await wizard.leave('Bags');
  await tap('continue-Collection');
  await expect(get('rate-two_day')).toBeChecked();
  await expect(get('unavailable')).toContainText(/Ground.*after your return leaves on Fri, Mar 12/);
  await wizard.leave('Rates');
  await tap('review-leg-return');

  // Past midnight in Boston, with the quote still alive.
  await server.setClock('2027-03-10T05:05:00Z');
  await wizard.pay();
  await wizard.at('Collection');
  await expect(get('sent-back')).toContainText('Outbound: That collection is no longer on offer');
  await expect(get('collection-leg-outbound')).toHaveAttribute('aria-selected', 'true');
  expect((await traveller.call('listTrips')).items).toEqual([]);
});

test('a cruise nine weeks off is scheduled, and decided on when its card is declined', async ({
  page,
  server,
  traveller,
}) => {
  const { get, tap, ...wizard } = wizardOn(page);
  const charges = await watchCharges(server);
  await wizard.open();
  await tap(`to-${traveller.toAddressId}`);
  await wizard.pickDate('need-by', '2027-05-14');
  await wizard.leave('FromTo');
  await wizard.addBag();
  await tap('bag-duplicate');
  await wizard.leave('Bags');
  await expect(get('pickup-day').getByRole('radio', { checked: true })).toHaveAccessibleName(/May/);
  await tap('later-day');
  await expect(get('calendar-2027-05-31')).toBeDisabled();
  await expect(get('calendar-note')).toContainText('Memorial Day');
  await tap('calendar-2027-05-06');
  await wizard.leave('Collection');
  await wizard.leave('Rates');
  await checkView(page, 'schedule-review');
  await wizard.applyPromo('ship25');
  await expect(get('promo-applied')).toBeVisible();
  const total = await wizard.total();
  await expect(get('continue-Review')).toHaveText(`Schedule · ${formatCents(total)} on Thu, Apr 22`);
  await tap('payment-method-test_card_low_limit');
  await get('accept-terms').check();
  await get('continue-Review').dblclick();
  const { tripId } = await wizard.booked();
  expect(await traveller.trip(tripId)).toMatchObject({
    status: 'scheduled',
    booksOn: '2027-04-22',
    totalCents: total,
  });

  await server.setClock('2027-04-22T14:00:00Z');
  await expect.poll(async () => (await traveller.trip(tripId)).failure?.code).toBe('payment_declined');
  await page.goto('/');
  await expect(get(`trip-${tripId}`)).toContainText(
    new RegExp(`Not booked for ${formatDay('2027-05-06')}.*declined`),
  );
  await checkView(page, 'home-decision');
  const before = (await charges()).length;
  expect((await traveller.trip(tripId)).payments).toEqual([]);
  await tap(`trip-${tripId}`);
  await tap('decide');
  await expect(get('rate-ground')).toBeChecked();
  await wizard.leave('Rates');
  await expect(get('schedule-notice')).toContainText('This replaces the trip that you scheduled');
  await expect(get('continue-Review')).toHaveText(`Pay ${formatCents(total)}`);
  await tap('payment-method-test_card');
  await wizard.pay();
  expect((await wizard.booked()).tripId).toBe(tripId);
  expect(await traveller.trip(tripId)).toMatchObject({ status: 'labeled', promoCode: 'SHIP25' });
  expect((await charges()).slice(before)).toEqual([total]);
});

test('Schedule becomes Pay, and needs a new tap, when the day goes on sale meanwhile', async ({
  page,
  server,
  traveller,
}) => {
  const { get, ...wizard } = wizardOn(page);
  await server.setClock('2027-03-10T04:55:00Z');
  await wizard.toBags(traveller);
  await wizard.addBag();
  await wizard.leave('Bags');
  await wizard.pickDate('later-day', '2027-03-24');
  await wizard.leave('Collection');
  await wizard.leave('Rates');
  await expect(get('continue-Review')).toContainText('Schedule');
  await server.setClock('2027-03-10T05:05:00Z');
  await wizard.pay();
  await expect(get('requoted')).toContainText(/near enough to book and pay today.*Nothing has been charged/);
  await expect(get('continue-Review')).toContainText('Pay $');
  expect((await traveller.call('listTrips')).items).toEqual([]);
});
