import { netPaidCents } from '@luggage/core';
import { beforeEach, expect, test } from 'vitest';
import { changeProduct } from '../../src/features/admin/products';
import { markShipped, requestBalance } from '../../src/features/shop/staff';
import { taxRates } from '../../src/features/taxes/tables';
import { useServer } from '../support/server';
import { BOSTON } from '../support/travellers';
import { captured, MERIDIAN, newPromo, newShopper, WEEKENDER } from './shoppers';

const server = useServer();

const setTax = (state, goodsPpm) =>
  server.services.db.orm
    .insert(taxRates)
    .values({ state, goodsPpm, shippingPpm: 0 })
    .onConflictDoUpdate({ target: taxRates.state, set: { goodsPpm } });

// On the $149 Weekender, tax is $7.45 in Boston and $14.90 in Miami.
beforeEach(async () => {
  await setTax('MA', 50_000);
  await setTax('FL', 100_000);
});

/** The input of `changeOrderAddress`, at the previewed amounts. */
async function moving(shopper, { id }, shipToAddressId = shopper.toAddressId, changes = {}) {
  const params = { id };
  const price = await shopper.call('previewOrderAddress', { params, body: { shipToAddressId } });
  const expected = { expectedTotalCents: price.totalCents, expectedDifferenceCents: price.differenceCents };
  return { params, body: { shipToAddressId, paymentMethodRef: 'test_card', ...expected, ...changes } };
}
const move = async (shopper, ...rest) =>
  (await shopper.try('changeOrderAddress', await moving(shopper, ...rest))).body;

test('more tax is charged once, less tax is refunded, and cancelling returns exactly the rest', async () => {
  const shopper = await newShopper(server);
  const [order] = await shopper.buy([WEEKENDER]);
  const input = await moving(shopper, order);
  expect(input.body).toMatchObject({ expectedTotalCents: 16_390, expectedDifferenceCents: 745 });
  await Promise.all(
    ['one', 'one', 'two'].map((key) => shopper.call('changeOrderAddress', { ...input, key })),
  );
  expect(await shopper.call('changeOrderAddress', input)).toMatchObject({
    shipTo: { city: 'Miami' },
    taxCents: 1_490,
    paidCents: 16_390,
  });
  expect(await shopper.payments()).toEqual([captured(15_645), captured(745)]);
  await expect.poll(shopper.subjects).toContain(`Order ${order.reference} has a new address`);
  const mail = (await server.mailsTo(shopper.email)).find(({ subject }) => subject.includes('new address'));
  expect(mail.text).toMatch(/Biscayne[^]*you paid \$7\.45 more[^]*\/orders/);

  await setTax('MA', 0);
  expect(await move(shopper, order, shopper.fromAddressId)).toMatchObject({
    status: 'paid',
    totalCents: 14_900,
    paidCents: 14_900,
    refund: null,
  });
  expect(await shopper.payments()).toEqual([captured(15_645, 745), captured(745, 745)]);

  const { body: cancelled } = await shopper.cancel(order);
  expect(cancelled).toMatchObject({ status: 'refunded', refund: { amountCents: 14_900 } });
  expect(netPaidCents(cancelled.payments)).toBe(0);
  expect(await shopper.payments()).toEqual([captured(15_645, 15_645), captured(745, 745)]);
  expect((await shopper.try('changeOrderAddress', input)).body.code).toBe('order_refunded');
});

test('within its state, an order keeps the tax that was agreed', async () => {
  const shopper = await newShopper(server);
  const [order] = await shopper.buy([WEEKENDER]);
  await setTax('MA', 90_000);
  await shopper.call('editAddress', {
    params: { id: shopper.fromAddressId },
    body: { ...BOSTON, line1: '9 Park Street' },
  });
  expect(await move(shopper, order, shopper.fromAddressId, { paymentMethodRef: undefined })).toMatchObject({
    shipTo: { line1: '9 Park Street' },
    totalCents: order.totalCents,
  });
});

test('an amount that was not shown, a missing method and a declined card each leave the order as it was', async () => {
  const shopper = await newShopper(server);
  const [order] = await shopper.buy([WEEKENDER]);
  const shown = await moving(shopper, order);
  await setTax('FL', 500_000);
  expect((await shopper.try('changeOrderAddress', shown)).body.code).toBe('total_changed');
  const paying = (paymentMethodRef) => move(shopper, order, shopper.toAddressId, { paymentMethodRef });
  expect((await paying(undefined)).fields).toEqual({ paymentMethodRef: 'Choose a payment method' });
  expect((await paying('test_card_low_limit')).message).toMatch(
    /No charge remains. The order keeps its old address/,
  );
  expect(await shopper.order(order)).toEqual(order);
});

test('an order cannot ship while its address is changing, nor change once it has shipped', async () => {
  const shopper = await newShopper(server);
  const [order] = await shopper.buy([WEEKENDER]);
  const home = await moving(shopper, order, shopper.fromAddressId);
  await server.fault({ call: 'capture', mode: 'delay', ms: 1_000 });
  const changing = move(shopper, order);
  await expect.poll(() => shopper.order(order)).toMatchObject({ activity: 'paying' });
  await expect(markShipped(server.services, order.id)).rejects.toThrow('changing this order');
  await changing;
  expect((await markShipped(server.services, order.id)).shipTo.city).toBe('Miami');
  expect((await shopper.try('changeOrderAddress', home)).body.code).toBe('order_shipped');
});

test('an unpaid balance takes up the change, and the old balance can no longer be paid', async () => {
  const shopper = await newShopper(server);
  const due = await shopper.balanceDue();
  const moved = await move(shopper, due);
  expect(moved).toMatchObject({ status: 'balance_due', balanceCents: 34_000, paidCents: 10_000 });
  expect((await shopper.try('payBalance', shopper.balance(due))).body.code).toBe('total_changed');
  expect(await shopper.call('payBalance', shopper.balance(moved))).toMatchObject({
    totalCents: 44_000,
    paidCents: 44_000,
  });
  expect(await shopper.payments()).toEqual([captured(10_000), captured(34_000)]);
});

test('a balance that was all tax counts as paid when the tax goes', async () => {
  const shopper = await newShopper(server);
  const { promoCode } = await newPromo(server, { amountOffCents: 35_000 });
  const due = await shopper.balanceDue({ promoCode });
  await setTax('FL', 0);
  expect(await move(shopper, due)).toMatchObject({
    status: 'balance_paid',
    totalCents: 5_000,
    paidCents: 5_000,
  });
});

test('a waiting pre-order has the ship date that its products have now', async () => {
  const shopper = await newShopper(server);
  const [order] = await shopper.buy([MERIDIAN, 'S2-SUMMIT']);
  await changeProduct(server.services, 'S2-SUMMIT', { estShipDate: '2028-02-01' });
  expect(await shopper.orders()).toMatchObject([{ estShipDate: '2028-02-01' }]);
  await changeProduct(server.services, MERIDIAN, { estShipDate: '2028-03-01', priceCents: 50_000 });
  expect(await requestBalance(server.services, order.id)).toMatchObject({
    estShipDate: '2028-03-01',
    lines: [{ estShipDate: '2028-03-01' }, { estShipDate: '2028-02-01' }],
    totalCents: order.totalCents,
  });
});
