import { buy } from '../apps/server/test/admin/set-up';
import { checkSizes, checkView } from './support/views';
import { expect, test } from './support/fixtures';

const paymentsSince = async (server, before) =>
  (await server.ledger()).payments.slice(before.payments.length).map(({ reference, ...payment }) => payment);

test('a mixed cart survives a reload, is bought with a promo code, and half of it is cancelled', async ({
  page,
  server,
  traveller,
}) => {
  const before = await server.ledger();
  await page.getByRole('tab', { name: 'Orders' }).click();
  await expect(page.getByText('No orders yet')).toBeVisible();
  await checkView(page, 'orders-empty');
  await page.getByRole('button', { name: 'Browse the shop' }).click();
  await expect(page.getByTestId('product-S1-WEEKENDER')).toBeVisible();
  await expect
    .poll(() =>
      page
        .getByTestId('product-S1-FAIRWAY')
        .locator('img')
        .evaluate((image) => image.naturalWidth),
    )
    .toBeGreaterThan(0);
  await checkView(page, 'shop-grid');

  await page.getByTestId('product-S1-WEEKENDER').click();
  await page.getByRole('button', { name: 'Add to cart' }).click();
  await page.getByRole('button', { name: 'Increase quantity in cart' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('radio', { name: 'Series II' }).click();
  await expect(page.getByTestId('product-S1-WEEKENDER')).toBeHidden();
  await page.getByTestId('product-S2-MERIDIAN-29').click();
  await expect(page.getByTestId('availability')).toHaveText('Pre-order: deposit $100');
  await checkView(page, 'shop-product');
  await page.getByRole('button', { name: 'Add to cart' }).click();
  await page.getByRole('button', { name: 'View cart' }).click();
  await expect(page.getByTestId('cart-due-now')).toHaveText('$398.00');
  await page.reload();
  await expect(page.getByTestId('cart-due-now')).toHaveText('$398.00');
  await checkView(page, 'shop-cart');

  await page.getByRole('button', { name: 'Check out' }).click();
  await page.getByRole('button', { name: 'Choose another' }).click();
  await page.getByRole('radio', { name: /Hotel/ }).click();
  await page.getByTestId('cart-promo').fill('summer24');
  await page.getByRole('button', { name: 'Apply code' }).click();
  await expect(page.getByText('Code expired')).toBeVisible();
  await expect(page.getByTestId('due-now')).toHaveText('$398.00');
  await page.getByTestId('cart-promo').fill(' welcome10 ');
  await page.getByTestId('pay-order').click();
  await expect(page.getByText('Apply your promo code first')).toBeVisible();
  await page.getByTestId('cart-promo').press('Enter');
  await expect(page.getByTestId('due-later')).toHaveText('$260.00');
  const lines = /^(order-total|due-in-stock|due-deposit|due-now)$/;
  await expect(page.getByTestId(lines)).toHaveText(['$628.20', '$268.20', '$100.00', '$368.20']);
  await checkView(page, 'shop-checkout');

  await page.getByRole('radio', { name: /Low-limit/ }).click();
  await page.getByRole('button', { name: 'Pay $368.20' }).click();
  await expect(page.getByText(/No charge remains/)).toBeVisible();
  await checkView(page, 'shop-checkout-declined');

  // The app restarts before it hears how the second payment ended.
  await server.fault({ call: 'capture', mode: 'delay', ms: 1500 });
  await page.getByRole('radio', { name: /^Test card/ }).click();
  await Promise.all([page.waitForRequest('**/api/orders'), page.getByTestId('pay-order').click()]);
  await page.reload();
  await expect(page.getByText('Deposit paid')).toBeVisible();
  const { items } = await traveller.call('listOrders');
  expect(items.map((order) => order.shipTo.city)).toEqual(['Miami', 'Miami']);
  const preorder = page.getByTestId(`order-${items.find((order) => order.preorder).id}`);
  await preorder.getByTestId('order-details').click();
  await checkView(page, 'orders-list');

  await preorder.getByTestId('cancel-order').click();
  await expect(page.getByRole('dialog')).toContainText('We’ll refund the $100.00');
  await checkView(page, 'orders-cancel');
  await page.getByTestId('cancel-order-dialog-confirm').click();
  await expect(preorder.getByTestId('order-status')).toHaveText('Refunded');
  await expect(preorder.getByTestId(/^order-(paid|refund)$/)).toHaveText(['$100.00', '−$100.00']);
  await checkView(page, 'orders-refunded');
  expect(await paymentsSince(server, before)).toEqual([
    { amountCents: 36_820, refundedCents: 0, state: 'declined' },
    { amountCents: 36_820, refundedCents: 10_000, state: 'captured' },
  ]);
  await page.getByRole('tab', { name: 'Shop' }).click();
  await page.getByRole('button', { name: 'Cart, 0 items' }).click();
  await expect(page.getByText('Your cart is empty')).toBeVisible();
});

test('a stored cart tells of a changed price, and leaves out a withdrawn product', async ({
  page,
  traveller,
}) => {
  const { items } = await traveller.call('listProducts');
  const scale = items.find(({ sku }) => sku === 'AC-SCALE');
  const withdrawn = { ...scale, id: traveller.user.id, sku: 'AC-OLD', name: 'Travel Pillow' };
  // The catalogue as it was on an earlier visit.
  const earlier = { items: [{ ...scale, priceCents: 2_000 }, withdrawn], nextCursor: null };
  await page.route('**/api/products*', (route) => route.fulfill({ json: earlier }));
  await page.getByRole('tab', { name: 'Shop' }).click();
  for (const { sku } of earlier.items) {
    await page.getByTestId(`product-${sku}`).click();
    await page.getByRole('button', { name: 'Add to cart' }).click();
    await page.getByRole('button', { name: 'Back' }).click();
  }
  await page.unrouteAll();

  await page.getByRole('button', { name: 'Cart, 2 items' }).click();
  await expect(page.getByTestId('cart-AC-SCALE')).toContainText('The price has changed from $20 to $24');
  await expect(page.getByTestId('cart-AC-OLD')).toContainText('No longer sold');
  await checkView(page, 'shop-cart-changed');
  await page.getByRole('button', { name: 'Check out' }).click();
  await page.getByRole('button', { name: 'Pay $24.00' }).click();
  await expect(page.getByTestId('order-status')).toHaveText('Paid');
});

test('a code that is used up at the last moment leaves no error behind once it is removed', async ({
  page,
  server,
  traveller,
}) => {
  const code = `LAST${traveller.user.id.slice(-6).toUpperCase()}`;
  const promo = { code, amountOffCents: 400, appliesTo: 'shop', validUntil: '2030-01-01', maxUses: 1 };
  await server.sandbox.call('addPromo', { body: promo });
  await page.getByRole('tab', { name: 'Shop' }).click();
  await page.getByTestId('product-AC-SCALE').click();
  await page.getByRole('button', { name: 'Add to cart' }).click();
  await page.getByRole('button', { name: 'View cart' }).click();
  await page.getByRole('button', { name: 'Check out' }).click();
  await page.getByTestId('cart-promo').fill(code);
  const priced = page.waitForRequest((request) => !!request.postData()?.includes(code));
  await page.getByRole('button', { name: 'Apply code' }).click();
  await expect(page.getByTestId('due-now')).toHaveText('$20.00');

  const payment = { paymentMethodRef: 'test_card', expectedTotalCents: 2_000 };
  await traveller.call('placeOrder', { body: { ...(await priced).postDataJSON(), ...payment } });
  await page.getByRole('button', { name: 'Pay $20.00' }).click();
  await expect(page.getByTestId('refusal')).toBeVisible();
  await page.getByRole('button', { name: 'Remove code' }).click();
  await expect(page.getByTestId('due-now')).toHaveText('$24.00');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('an order moves only for the tax that was shown, and leads to its receipt and to support', async ({
  page,
  traveller,
}) => {
  const order = await buy(traveller, 'I');
  // The price as it was before the operator took Florida's tax off.
  const taxed = { taxCents: 745, totalCents: order.totalCents + 745, balanceCents: 0, differenceCents: 745 };
  await page.route('**/address/preview', (route) => route.fulfill({ json: taxed }));
  await page.getByRole('tab', { name: 'Orders' }).click();
  await page.getByTestId('change-order-address').click();
  await page.getByTestId('ship-to-new').click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('radio', { name: /Hotel/ }).click();
  await expect(page.getByTestId('tax-change')).toContainText('To pay now$7.45');
  await expect(page.getByTestId('order-address-confirm')).toBeEnabled();
  await checkView(page, 'orders-address');
  await checkSizes(page, 'orders-address');
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Change and pay $7.45' }).click();
  await expect(page.getByText('The amounts have changed')).toBeVisible();
  await page.getByRole('button', { name: 'Change address' }).click();
  await expect(page.getByTestId('order-address')).toContainText('Miami');

  await page.getByTestId('order-details').click();
  await checkView(page, 'orders-moved');
  const [receipt] = await Promise.all([
    page.waitForEvent('download'),
    page.getByTestId('save-receipt').click(),
  ]);
  expect(receipt.suggestedFilename()).toBe(`receipt-${order.reference}.pdf`);
  await page.getByTestId('order-help').click();
  await page.getByTestId('support-message').fill('When does it ship?');
  await page.goto(new URL(page.url()).pathname);
  await expect(page.getByTestId('support-message')).toHaveValue('When does it ship?');
  await expect(page.getByTestId('support-trip')).toContainText(order.reference);
});
