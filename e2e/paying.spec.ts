import { formatCents } from '@luggage/core';
import { BOSTON, BOX, DROPOFF } from '../apps/server/test/support/travellers';
import { expect, resume, test } from './support/fixtures';
import { checkSizes, checkView } from './support/views';
import { centsIn, wizardOn } from './support/wizard';

const shown = (page, testId) => page.getByTestId(testId).filter({ visible: true });
const loseReply = (route) => route.fetch().then(() => route.abort());

/** Gives the processor's records from here on, since a worker's ledger outlives a test. */
async function watchPayments(server) {
  const before = (await server.ledger()).payments.length;
  return async () =>
    (await server.ledger()).payments
      .slice(before)
      .map(({ state, amountCents, refundedCents }) => [state, amountCents - refundedCents]);
}

/** Taps a button in the first frame in which it shows these words. */
function tapAtFirstSight(page, testId, reads) {
  return page.waitForFunction(
    ([id, words]) => {
      const button = [...document.querySelectorAll(`[data-testid="${id}"]`)].findLast(
        (element) => element.checkVisibility() && element.textContent.includes(words),
      );
      button?.click();
      return !!button;
    },
    [testId, reads],
  );
}

/**
 * The worst double tap: the second half lands on `next` the moment that it shows, wherever that is.
 * Then it waits until `next` takes taps, by which time an unasked request would have left.
 */
async function doubleTap(page, testId, next = testId, reads = '') {
  await expect(shown(page, testId)).toBeEnabled();
  const secondTap = tapAtFirstSight(page, next, reads);
  await shown(page, testId).click();
  await secondTap;
  await expect(shown(page, next)).toBeEnabled();
}

async function addToCart(page, sku) {
  await page.getByRole('tab', { name: 'Shop' }).click();
  await page.getByTestId(`product-${sku}`).click();
  await page.getByRole('button', { name: 'Add to cart' }).click();
  await page.getByRole('button', { name: 'View cart' }).click();
}

async function goBack(page, screens) {
  for (const screen of screens) await shown(page, screen).getByTestId('back').click();
}

test('double-tapping every main button of a trip charges only what was asked for', async ({
  page,
  server,
  traveller,
}) => {
  const payments = await watchPayments(server);
  const { get, tap, ...wizard } = wizardOn(page);
  // The tariff is fixed, so answers are made to look like older, cheaper ones until the quote expires.
  await page.route('**/trips/quote', async (route) => {
    const json = await (await route.fetch()).json();
    for (const quote of json.quotes) {
      quote.parcels[0].rateCents -= 700;
      quote.totalCents -= 700;
    }
    await route.fulfill({ json });
  });
  await wizard.toReview(traveller);
  await get('accept-terms').check();
  await tap('edit-FromTo');
  // Each step's button is tapped on every frame, up to and including Pay.
  await page.waitForFunction(() => {
    const button = [...document.querySelectorAll('[data-testid^="continue-"]')].findLast((element) =>
      element.checkVisibility(),
    );
    button?.click();
    return button?.dataset.testid === 'continue-Review';
  });
  await tap('edit-Rates');
  await doubleTap(page, 'continue-Rates', 'continue-Review');
  await expect(get('accept-terms')).toBeChecked();
  expect(await payments()).toEqual([]);

  await tap('edit-Bags');
  await tap('bag-duplicate');
  for (const step of ['Bags', 'Collection', 'Rates']) await wizard.leave(step);
  await expect(get('accept-terms')).not.toBeChecked();
  await get('accept-terms').check();

  const total = (await wizard.total()) + 700;
  await page.unrouteAll({ behavior: 'wait' });
  await server.setClock('2027-03-09T15:20:00Z');
  await doubleTap(page, 'continue-Review', 'continue-Review', formatCents(total));
  await expect(get('requoted')).toContainText(`is now ${formatCents(total)}`);
  expect(await payments()).toEqual([]);
  await get('continue-Review').dblclick();
  const { tripId } = await wizard.booked();
  expect(await payments()).toEqual([['captured', total]]);

  await page.goto(`/trips/${tripId}`);
  await doubleTap(page, 'switch-to-dropoff', 'confirm-reschedule');
  await goBack(page, ['reschedule-screen']);
  await doubleTap(page, 'cancel-trip', 'cancel-dialog-confirm');
  expect(await traveller.trip(tripId)).toMatchObject({ status: 'labeled', collection: 'pickup' });
  expect(await payments()).toEqual([['captured', total]]);
});

test('double-tapping Schedule, Change trip and a staff refund moves only what was asked for', async ({
  page,
  server,
  traveller,
}) => {
  const payments = await watchPayments(server);
  const { get, tap, ...wizard } = wizardOn(page);
  const trips = async () => (await traveller.call('listTrips')).items;
  await wizard.toBags(traveller);
  await wizard.addBag();
  await wizard.leave('Bags');
  await wizard.pickDate('later-day', '2027-05-11');
  for (const step of ['Collection', 'Rates']) await wizard.leave(step);
  await get('accept-terms').check();
  await tap('edit-Rates');
  await doubleTap(page, 'continue-Rates', 'continue-Review', 'Schedule');
  expect(await trips()).toEqual([]);
  await get('continue-Review').dblclick();
  const { tripId } = await wizard.booked();
  expect([await trips(), await payments()]).toMatchObject([[{ status: 'scheduled' }], []]);
  // Otherwise a later test's clock could book it.
  await traveller.call('cancelTrip', { params: { id: tripId } });

  // A drop-off, since the early scan below would refund a pickup's fee.
  const trip = await traveller.book({ ...DROPOFF, parcels: [BOX] });
  await page.goto(`/trips/${trip.id}`);
  await tap('change-trip');
  await tap('edit-speed');
  await page
    .getByTestId(/^speed-/)
    .last()
    .click();
  await doubleTap(page, 'review-change', 'confirm-change', 'Pay $');
  expect(await payments()).toEqual([['captured', trip.totalCents]]);
  const difference = centsIn(await get('confirm-change').innerText());
  await get('confirm-change').dblclick();
  await expect(get('change-screen')).toHaveCount(0);
  const paid = [trip.totalCents, difference].map((cents) => ['captured', cents]);
  expect(await payments()).toEqual(paid);

  const [{ trackingNumber }] = (await traveller.trip(trip.id)).parcels;
  await server.sandbox.call('addScan', { body: { trackingNumber, kind: 'exception' } });
  await server.setClock('2027-03-09T15:20:00Z');
  await traveller.call('trackTrip', { params: { id: trip.id } });
  await server.sandbox.call('grantStaff', { body: { email: traveller.email } });
  await page.goto('/account');
  await tap('to-orders-admin');
  await get('admin-search').fill(trip.reference);
  await get('admin-search').press('Enter');
  await expect(get('admin-trip')).toHaveText([new RegExp(trip.reference)]);
  await tap('admin-trip-close');
  await get('admin-close-reason').fill('The box was lost');
  await get('admin-close-refund').fill('2');
  await expect(get('admin-close-confirm')).toBeEnabled();
  const strayTap = tapAtFirstSight(page, 'admin-close-confirm', '$20.00');
  await get('admin-close-refund').fill('20');
  await strayTap;
  await expect(get('admin-close-confirm')).toBeEnabled();
  expect(await payments()).toEqual(paid);
  await get('admin-close-confirm').dblclick();
  await expect(page.getByText('Trip closed')).toBeVisible();
  await expect
    .poll(async () => (await payments()).reduce((kept, [, cents]) => kept + cents, 0))
    .toBe(trip.totalCents + difference - 2_000);
});

test('double-tapping every main button of the shop charges only what was asked for', async ({
  page,
  server,
  traveller,
}) => {
  const payments = await watchPayments(server);
  await addToCart(page, 'S2-MERIDIAN-29');
  await doubleTap(page, 'check-out', 'pay-order', '$100.00');
  expect(await payments()).toEqual([]);
  await page.getByTestId('pay-order').dblclick();
  await expect(page.getByTestId('order-status')).toHaveText('Deposit paid');

  const [order] = (await traveller.call('listOrders')).items;
  const staff = await server.traveller();
  await server.sandbox.call('grantStaff', { body: { email: staff.email } });
  await staff.call('requestBalance', { params: { id: order.id } });
  await shown(page, 'refresh').click();
  await doubleTap(page, 'pay-balance', 'pay-balance-now');
  expect(await payments()).toEqual([['captured', 10_000]]);
  await checkView(page, 'orders-balance');
  await page.getByTestId('pay-balance-now').dblclick();
  await expect(page.getByTestId('order-status')).toHaveText('Balance paid');

  await page.getByTestId('change-order-address').click();
  await doubleTap(page, `ship-to-${traveller.toAddressId}`, 'order-address-confirm');
  expect((await traveller.call('listOrders')).items[0].shipTo).toEqual(order.shipTo);
  await page.getByTestId('order-address-confirm').dblclick();
  await expect(page.getByTestId('order-address')).toContainText('Miami');

  await doubleTap(page, 'cancel-order', 'cancel-order-dialog-confirm');
  expect(await payments()).toEqual([
    ['captured', 10_000],
    ['captured', order.balanceCents],
  ]);
});

test('a payment or a move that was left behind is never sent later', async ({ page, server, traveller }) => {
  const trip = await traveller.book({ parcels: [BOX] });
  const payments = await watchPayments(server);
  await addToCart(page, 'AC-SCALE');
  await page.getByTestId('check-out').click();
  await expect(page.getByTestId('pay-order')).toHaveText('Pay $24.00');
  await expect(page.getByTestId('pay-order')).toBeEnabled();

  await page.route('**/api/**', (route) => route.abort());
  const sent = page.waitForRequest('**/api/orders');
  await page.getByTestId('pay-order').click();
  await expect(page.getByTestId('checking-payment')).toBeVisible();
  await checkView(page, 'shop-checkout-checking');
  await checkSizes(page, 'shop-checkout-checking');
  await goBack(page, ['checkout-screen']);
  await page.getByTestId('remove-AC-SCALE').click();
  await page.unrouteAll();
  await page.goto('/');
  await expect(page.getByTestId('failed-call')).toContainText(/shop payment.*nothing was charged/);
  await checkView(page, 'home-failed-payment');
  await page.getByTestId('failed-call-action').click();
  await expect(page.getByTestId('failed-call')).toBeHidden();

  const late = await sent;
  const key = late.headers()['idempotency-key'];
  expect((await traveller.try('placeOrder', { body: late.postDataJSON(), key })).body.code).toBe(
    'request_closed',
  );
  expect(await payments()).toEqual([]);

  await page.getByTestId(`trip-${trip.id}`).click();
  await page.getByRole('button', { name: 'Move pickup' }).click();
  await page.getByTestId('pickup-day-2027-03-12').click();
  await page.route('**/api/trips/*/collection', (route) => route.abort());
  await page.getByTestId('confirm-reschedule').click();
  await expect(page.getByTestId('reschedule-checking')).toBeVisible();
  await goBack(page, ['reschedule-screen']);
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Switch to drop-off' }).click();
  await expect(page.getByTestId('refusal')).toContainText('nothing was charged or changed');
  expect(await traveller.trip(trip.id)).toMatchObject({ pickupDate: trip.pickupDate });
});

test('an open trip payment can be left, is given up after a minute, and names a carrier outage', async ({
  page,
  server,
}) => {
  await page.clock.install();
  const traveller = await server.traveller();
  await resume(page, traveller);
  const saved = await traveller.book({ parcels: [BOX] });
  const payments = await watchPayments(server);
  const { get, tap, ...wizard } = wizardOn(page);
  await tap('refresh');
  await wizard.toReview(traveller);
  const total = await wizard.total();
  const payWithout = async (url) => {
    await get('accept-terms').check();
    await expect(get('continue-Review')).toBeEnabled();
    await page.route(url, (route) => route.abort());
    await tap('continue-Review');
    await expect(page.getByRole('heading', { name: 'Checking your payment' })).toBeVisible();
  };

  await payWithout('**/api/**');
  await page.goto('/');
  await expect(get('open-call')).toContainText('trip payment');
  await checkView(page, 'home-open-payment');
  await tap('open-call-action');
  await expect(get('payment-progress')).toBeVisible();
  await tap('close-Review');
  await tap(`trip-${saved.id}`);
  await expect(get('tracking-number')).toHaveText(saved.parcels[0].trackingNumber);
  await goBack(page, ['trip-screen']);
  await tap('open-call-action');
  await page.unrouteAll();
  await expect(get('refusal')).toContainText('nothing was charged');

  await payWithout('**/pay');
  await page.clock.fastForward(60_000);
  await expect(get('refusal')).toContainText('nothing was charged');
  await page.unrouteAll();

  await server.fault({ call: 'pickupOptions', mode: 'fail', times: 100 });
  await wizard.pay();
  await expect(shown(page, 'retry-banner')).toContainText('The carrier isn’t answering');
  await checkView(page, 'booking-review-carrier-down');
  await checkSizes(page, 'booking-review-carrier-down');
  await server.sandbox.call('clearFaults');
  await page.clock.fastForward(60_000);
  await expect(get('continue-Review')).toBeEnabled();
  expect(await payments()).toEqual([]);
  await shown(page, 'retry-banner-action').click();
  await wizard.booked();
  expect(await payments()).toEqual([['captured', total]]);
});

test('a slow shop payment ends wherever the traveller is, and takes only its own items', async ({
  page,
  server,
  traveller,
}) => {
  const payments = await watchPayments(server);
  let letAnswerThrough;
  const held = new Promise((resolve) => (letAnswerThrough = resolve));
  await page.route('**/api/orders', async (route) => {
    const response = await route.fetch();
    await held;
    await route.fulfill({ response });
  });
  await addToCart(page, 'AC-SCALE');
  await page.getByTestId('check-out').click();
  await page.getByRole('button', { name: 'Pay $24.00' }).click();
  await goBack(page, ['checkout-screen', 'cart-screen', 'product-screen']);
  await addToCart(page, 'S1-WEEKENDER');
  await page.getByTestId('check-out').click();
  await expect(page.getByTestId('checking-payment')).toContainText('earlier payment');
  letAnswerThrough();

  await expect(page.getByText('Your earlier order is paid')).toBeVisible();
  await expect(page.getByTestId('pay-order')).toHaveText('Pay $149.00');
  await expect(page.getByText('Order placed')).toHaveCount(0);
  expect(await payments()).toEqual([['captured', 2_400]]);
  expect((await traveller.call('listOrders')).items).toMatchObject([{ lines: [{ sku: 'AC-SCALE' }] }]);
});

test('a promo code outlives a failed check during a re-quote', async ({ page, server, traveller }) => {
  const payments = await watchPayments(server);
  const { get, tap, ...wizard } = wizardOn(page);
  await wizard.toReview(traveller);
  await wizard.applyPromo('ship25');
  await expect(get('line-discount')).toHaveText('−$25.00');
  const total = await wizard.total();

  await server.setClock('2027-03-09T15:20:00Z');
  const json = { code: 'unavailable', message: 'We can’t reach our records right now' };
  await page.route('**/promo/validate', (route) => route.fulfill({ status: 503, json }), { times: 1 });
  await wizard.pay();
  await expect(get('retry-banner')).toContainText(json.message);
  await expect(get('promo-applied')).toContainText('SHIP25');
  await checkView(page, 'booking-review-code-unchecked');
  await tap('continue-Review');
  await expect(get('line-discount')).toHaveText('−$25.00');
  expect(await payments()).toEqual([]);
  await wizard.pay();
  await wizard.booked();
  expect(await payments()).toEqual([['captured', total]]);
});

test('a second tap after a lost reply saves one address and one bag', async ({ page, traveller }) => {
  const saveTwice = async (url, button) => {
    const losePost = (route) => (route.request().method() === 'POST' ? loseReply(route) : route.fallback());
    await page.route(url, losePost);
    await page.getByTestId(button).click();
    await expect(page.getByTestId('retry-banner')).toBeVisible();
    await page.unrouteAll({ behavior: 'wait' });
    await page.getByTestId(button).click();
    await expect(page.getByTestId(button)).toBeHidden();
  };
  await page.goto('/address');
  const typed = { label: 'Office', line1: '1 Federal Street', zip: BOSTON.zip, phone: BOSTON.phone };
  for (const [field, text] of Object.entries(typed)) await page.getByTestId(`address-${field}`).fill(text);
  await expect(page.getByTestId('address-city')).toHaveValue('Boston');
  await saveTwice('**/api/addresses', 'address-save');
  const { items } = await traveller.call('listAddresses');
  expect(items.map(({ label }) => label)).toEqual(['Office', 'Hotel', 'Home']);

  await page.goto('/my-bags/add');
  await page.getByTestId('add-bag-S1-WEEKENDER').click();
  await saveTwice('**/api/my-bags', 'add-bag-save');
  expect((await traveller.call('listOwnedBags')).items).toMatchObject([{ quantity: 1 }]);
});
