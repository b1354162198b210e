import { formatCents } from '@luggage/core';
import { BOX } from '../apps/server/test/support/travellers';
import { expect, test as base } from './support/fixtures';
import { checkSizes, checkView } from './support/views';
import { wizardOn } from './support/wizard';

const test = base.extend({
  /** Gives what the providers have recorded during this test, since a worker's ledger outlives it. */
  async ledger({ server }, provide) {
    const before = await server.ledger();
    await provide(async () => {
      const { payments, labels } = await server.ledger();
      return {
        payments: payments
          .slice(before.payments.length)
          .map(({ state, amountCents }) => [state, amountCents]),
        voided: labels.slice(before.labels.length).map(({ voided }) => voided),
      };
    });
  },
});

test('Check 7: a decline and a failed label leave no charge, and paying again works', async ({
  page,
  server,
  traveller,
  ledger,
}) => {
  const { get, tap, ...wizard } = wizardOn(page);
  await wizard.toReview(traveller, 2);
  const total = await wizard.total();

  await tap('payment-method-test_card_low_limit');
  const payRequest = page.waitForRequest('**/pay');
  await wizard.pay();
  const tripId = (await payRequest).url().split('/').at(-2);
  await expect(get('refusal')).toContainText(/declined.*no charge remains/i);
  await expect(get('refusal')).toBeInViewport();
  await checkView(page, 'booking-review-declined');

  await tap('payment-method-test_card');
  await server.fault({ call: 'buyLabel', mode: 'refuse', parcel: 2 });
  await wizard.pay();
  await expect(get('refusal')).toContainText(/label.*no charge remains/i);
  await expect.poll(ledger).toEqual({
    payments: [
      ['declined', total],
      ['released', total],
    ],
    voided: [true],
  });
  expect((await traveller.trip(tripId)).status).toBe('quoted');

  await wizard.pay();
  expect((await wizard.booked()).tripId).toBe(tripId);
  expect((await ledger()).payments.slice(2)).toEqual([['captured', total]]);
});

test('Check 8: an expired quote is shown again before any charge', async ({
  page,
  server,
  traveller,
  ledger,
}) => {
  const { get, tap, ...wizard } = wizardOn(page);
  await wizard.toReview(traveller);
  const full = await wizard.total();
  // A code that was typed but not applied still counts.
  await get('promo').fill('ship25');
  await wizard.pay();
  await expect(get('line-discount')).toHaveText('−$25.00');
  expect(await wizard.total()).toBe(full - 2_500);

  await server.setClock('2027-03-09T15:20:00Z');
  await wizard.pay();
  const price = formatCents(full - 2_500);
  await expect(get('requoted')).toContainText(`The price is still ${price}`);
  await expect(get('requoted')).toBeInViewport();
  await checkView(page, 'booking-review-requoted');
  expect((await ledger()).payments).toEqual([]);

  // The code follows the trip to another service.
  await tap('edit-Rates');
  await tap('rate-two_day');
  await wizard.leave('Rates');
  await expect(get('line-discount')).toHaveText('−$25.00');
  const total = await wizard.total();
  await wizard.pay();
  await wizard.booked();
  expect((await ledger()).payments).toEqual([['captured', total]]);
});

test('a service that cannot take a bag says why, and a price that has changed is shown before any charge', async ({
  page,
  server,
  traveller,
  ledger,
}) => {
  const { get, ...wizard } = wizardOn(page);
  // The tariff is fixed, so the first answer is made to look like an older, cheaper one.
  const cheaper = async (route) => {
    const json = await (await route.fetch()).json();
    for (const quote of json.quotes) {
      quote.parcels[0].rateCents -= 700;
      quote.totalCents -= 700;
    }
    await route.fulfill({ json });
  };
  await page.route('**/trips/quote', cheaper, { times: 1 });
  await wizard.toBags(traveller);
  await wizard.addBag('custom', { lengthIn: '108', widthIn: '5', heightIn: '5', weightLb: '12' });
  await wizard.leave('Bags');
  await wizard.leave('Collection');
  const { unavailable } = await traveller.quote({
    parcels: [{ ...BOX, lengthIn: 108, widthIn: 5, heightIn: 5 }],
  });
  const [{ serviceCode, serviceName, reason }] = unavailable;
  await expect(get('unavailable')).toContainText(serviceName + reason);
  await expect(get(`rate-${serviceCode}`)).toHaveCount(0);
  await get('unavailable').scrollIntoViewIfNeeded();
  await checkView(page, 'booking-rates-unavailable');

  await wizard.leave('Rates');
  const old = await wizard.total();
  await server.setClock('2027-03-09T15:20:00Z');
  await wizard.pay();
  const announced = page.locator('[aria-live]');
  const [was, now] = [old, old + 700].map(formatCents);
  await expect(announced.filter({ hasText: `It was ${was} and is now ${now}` })).toBeInViewport();
  await expect(announced.getByTestId('review-total')).toHaveText(now);
  await checkView(page, 'booking-review-new-price');
  expect((await ledger()).payments).toEqual([]);
  await wizard.pay();
  await wizard.booked();
  expect((await ledger()).payments).toEqual([['captured', old + 700]]);
});

test('Check 11: offline, the trip list still loads and Pay is disabled with a banner', async ({
  page,
  context,
  traveller,
}) => {
  const { get, tap, ...wizard } = wizardOn(page);
  const card = get(`trip-${(await traveller.book()).id}`);
  await tap('refresh');
  await expect(card).toBeVisible();
  await wizard.toReview(traveller);
  await context.setOffline(true);
  await expect(get('offline-banner')).toBeVisible();
  await expect(get('continue-Review')).toBeDisabled();
  await checkView(page, 'booking-review-offline');
  await checkSizes(page, 'booking-review-offline');
  await context.setOffline(false);
  await expect(get('continue-Review')).toBeEnabled();

  // A phone holds the app's code, so for a cold start only the API is cut off.
  await page.route('**/api/**', (route) => route.abort());
  await page.goto('/');
  await expect(get('offline-banner')).toBeVisible();
  await expect(card).toContainText('3 bags to Miami');
  await checkView(page, 'home-offline');
});

test('a lost reply, a double tap and a reload during a slow payment each charge once', async ({
  page,
  server,
  traveller,
  ledger,
}) => {
  const { get, tap, ...wizard } = wizardOn(page);
  await wizard.toReview(traveller);
  const total = await wizard.total();
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route(/\/(pay|keys\/close)$/, loseReply);
  await get('accept-terms').check();
  await get('continue-Review').dblclick();
  await expect(page.getByRole('heading', { name: 'Checking your payment' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Back|Edit)/ })).toHaveCount(0);
  await checkView(page, 'booking-review-checking');
  await page.evaluate(() => history.back());
  await tap('open-call-action');
  await expect(get('payment-progress')).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
  await wizard.booked();
  expect(await ledger()).toEqual({ payments: [['captured', total]], voided: [false] });

  await tap('ship-again');
  await wizard.leave('Collection');
  await wizard.leave('Rates');
  await server.fault({ call: 'capture', mode: 'delay', ms: 3_000 });
  await wizard.pay();
  await expect.poll(async () => (await ledger()).payments).toHaveLength(2);
  await page.goto('/');
  await expect(page).toHaveURL(/justBooked/);
  await wizard.booked();
  expect(await ledger()).toEqual({ payments: Array(2).fill(['captured', total]), voided: [false, false] });
});
