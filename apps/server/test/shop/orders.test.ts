import { LIMITS } from '@luggage/core';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { bagModels } from '../../src/features/bags/tables';
import { eraseOrders, hasOpenOrders } from '../../src/features/shop/erasure';
import { markShipped, requestBalance } from '../../src/features/shop/staff';
import { taxRates } from '../../src/features/taxes/tables';
import { useServer } from '../support/server';
import { BOSTON } from '../support/travellers';
import { captured, MERIDIAN, newPromo, newShopper, WEEKENDER } from './shoppers';

const server = useServer();
const eventually = (read) => expect.poll(read, { timeout: 15_000, interval: 100 });
const held = (payments) => payments.filter(({ state }) => state === 'authorized' || state === 'captured');

describe('buying', () => {
  test('every bag in the catalogue can be shipped, and every pre-order has a deposit and a date', async () => {
    const { products, quote } = await newShopper(server);
    const bags = products.filter((product) => product.series !== 'accessory').slice(0, LIMITS.parcelsPerTrip);
    const parcels = bags.map(({ id }) => ({
      kind: 'app_bag',
      bagModelId: id,
      weightLb: 30,
      declaredValueCents: 0,
    }));
    expect((await quote({ parcels })).quotes[0].parcels).toHaveLength(7);
    for (const product of products.filter(({ series }) => series === 'II'))
      expect(product).toMatchObject({
        isPreorder: true,
        depositCents: expect.any(Number),
        estShipDate: expect.any(String),
      });
  });

  test('a mixed cart makes two orders with one payment, one promo use and one receipt', async () => {
    const shopper = await newShopper(server);
    const { promoCode, uses } = await newPromo(server, { percentOff: 10 });
    const orders = await shopper.buy([MERIDIAN, WEEKENDER], { promoCode: ` ${promoCode.toLowerCase()} ` });
    expect(orders).toMatchObject([
      { status: 'paid', discountCents: 1_490, paidCents: 13_410 },
      { status: 'deposit_paid', discountCents: 4_000, paidCents: 10_000, balanceCents: 26_000 },
    ]);
    expect(await shopper.payments()).toEqual([captured(23_410)]);
    expect(await uses()).toBe(1);
    await eventually(shopper.subjects).toEqual([
      `Receipt for ${orders[0].reference} and ${orders[1].reference}`,
    ]);
    const [{ text }] = await server.mailsTo(shopper.email);
    for (const words of ['You paid $234.10', 'Due before it ships: $260.00', '24 Beacon Street'])
      expect(text).toContain(words);

    await shopper.cancel(orders[0]);
    expect([await shopper.payments(), await uses()]).toEqual([[captured(23_410, 13_410)], 1]);
    await shopper.cancel(orders[1]);
    expect([await shopper.payments(), await uses()]).toEqual([[captured(23_410, 23_410)], 0]);
  });

  test('tax follows the destination, and on a pre-order falls due with the balance', async () => {
    await server.services.db.orm.insert(taxRates).values({ state: 'FL', goodsPpm: 70_000 });
    const shopper = await newShopper(server);
    expect(await shopper.buy([WEEKENDER, MERIDIAN], { shipToAddressId: shopper.toAddressId })).toMatchObject([
      { taxCents: 1_043, paidCents: 15_943 },
      { taxCents: 2_800, paidCents: 10_000, balanceCents: 32_800 },
    ]);
    expect(await shopper.buy([WEEKENDER])).toMatchObject([{ taxCents: 0 }]);
  });

  test('a $0 total skips the processor, and cancelling it refunds nothing', async () => {
    const shopper = await newShopper(server);
    const { promoCode } = await newPromo(server, { percentOff: 100 });
    const [order] = await shopper.buy([WEEKENDER], { promoCode });
    expect(order.status).toBe('paid');
    expect((await shopper.cancel(order)).body).toMatchObject({ status: 'cancelled', refund: null });
    expect(await shopper.payments()).toEqual([]);
  });

  test('an order keeps its address and prices; a withdrawn or repriced product stops a checkout', async () => {
    const shopper = await newShopper(server);
    const change = (set) =>
      server.services.db.orm.update(bagModels).set(set).where(eq(bagModels.sku, 'S2-SUMMIT'));
    const checkout = await shopper.checkout(['S2-SUMMIT'], { expectedLaterCents: 36_000 });
    const [order] = (await shopper.call('placeOrder', checkout)).orders;

    await change({ priceCents: 50_000 });
    expect((await shopper.try('placeOrder', checkout)).body.code).toBe('total_changed');
    await change({ active: false });
    expect((await shopper.try('placeOrder', checkout)).body).toMatchObject({
      code: 'product_unavailable',
      message: 'Summit 72 is no longer sold. Remove it from your cart',
    });
    const params = { id: shopper.fromAddressId };
    await shopper.call('editAddress', { params, body: { ...BOSTON, line1: '9 Park Street' } });
    await shopper.call('removeAddress', { params });
    expect(await shopper.orders()).toEqual([order]);
  });

  test('bad carts are refused with the reason, and nothing is charged', async () => {
    const [shopper, stranger] = [await newShopper(server), await newShopper(server)];
    const { body } = await shopper.checkout([WEEKENDER]);
    const line = (qty) => ({ ...body.lines[0], qty });
    for (const [changes, code] of [
      [{ lines: [] }, 'invalid_input'],
      [{ lines: [line(0)] }, 'invalid_input'],
      [{ lines: [line(15), line(15)] }, 'invalid_input'],
      [{ lines: [{ bagModelId: shopper.user.id, qty: 1 }] }, 'product_unavailable'],
      [{ expectedTotalCents: 1 }, 'total_changed'],
      [{ promoCode: 'SUMMER24' }, 'promo_expired'],
      [{ promoCode: 'SHIP25' }, 'promo_trip_only'],
      [{ shipToAddressId: stranger.fromAddressId }, 'not_found'],
    ])
      expect((await shopper.try('placeOrder', { body: { ...body, ...changes } })).body.code).toBe(code);
    expect([await shopper.payments(), await shopper.orders()]).toEqual([[], []]);
    expect(await shopper.buy([WEEKENDER, WEEKENDER])).toMatchObject([
      { lines: [{ qty: 2 }], paidCents: 29_800 },
    ]);
  });

  test('20 simultaneous checkouts under one key charge once', async () => {
    const shopper = await newShopper(server);
    const { promoCode, uses } = await newPromo(server, { amountOffCents: 900, maxUses: 1 });
    const checkout = { ...(await shopper.checkout([WEEKENDER], { promoCode })), key: 'one-tap' };
    const answers = await Promise.all(Array.from({ length: 20 }, () => shopper.call('placeOrder', checkout)));
    const orders = await shopper.orders();
    for (const answer of answers) expect(answer).toEqual({ orders });
    expect([await shopper.payments(), await uses()]).toEqual([[captured(14_000)], 1]);
  });
});

describe('a pre-order', () => {
  test('goes from deposit to shipped, and no step can be skipped or repeated', async () => {
    const shopper = await newShopper(server);
    const { promoCode } = await newPromo(server, { amountOffCents: 15_000 });
    const [order] = await shopper.buy([MERIDIAN], { promoCode });
    const ship = () => markShipped(server.services, order.id);

    await expect(ship()).rejects.toMatchObject({ code: 'order_deposit_paid' });
    expect((await shopper.try('payBalance', shopper.balance(order))).body.code).toBe('order_deposit_paid');
    expect(await requestBalance(server.services, order.id)).toMatchObject({ status: 'balance_due' });
    await expect(requestBalance(server.services, order.id)).rejects.toMatchObject({
      code: 'order_balance_due',
    });
    await expect(ship()).rejects.toMatchObject({ code: 'order_balance_due' });

    await Promise.all(Array.from({ length: 5 }, () => shopper.call('payBalance', shopper.balance(order))));
    expect(await hasOpenOrders(server.services, shopper.user.id)).toBe(true);
    expect(await ship()).toMatchObject({ status: 'shipped', paidCents: 25_000 });
    expect((await shopper.cancel(order)).body.code).toBe('order_shipped');
    expect(await shopper.payments()).toEqual([captured(10_000), captured(15_000)]);
    await eventually(async () => (await shopper.subjects()).sort()).toEqual([
      `Balance of $150.00 due for pre-order ${order.reference}`,
      `Order ${order.reference} has shipped`,
      `Receipt for ${order.reference}`,
      `Receipt for the balance of ${order.reference}`,
    ]);

    expect(await hasOpenOrders(server.services, shopper.user.id)).toBe(false);
    await eraseOrders(server.services, shopper.user.id);
    expect(await shopper.order(order)).toMatchObject({ shipTo: null, paidCents: 25_000 });
  });

  test('with $350 off costs $50, and reaches balance_paid with no second charge', async () => {
    const shopper = await newShopper(server);
    const { promoCode } = await newPromo(server, { amountOffCents: 35_000 });
    const order = await shopper.balanceDue({ promoCode });
    expect(order).toMatchObject({ status: 'balance_paid', depositCents: 5_000, balanceCents: 0 });
    expect(await shopper.call('payBalance', shopper.balance(order))).toEqual(order);
    expect(await shopper.payments()).toEqual([captured(5_000)]);
  });
});

describe('races', () => {
  test('cancelling both halves of a cart many times at once refunds each once', async () => {
    const shopper = await newShopper(server);
    const { promoCode, uses } = await newPromo(server, { percentOff: 10, usedCount: 2 });
    const orders = await shopper.buy([WEEKENDER, MERIDIAN], { promoCode });
    const answers = await Promise.all([...orders, ...orders, ...orders].map(shopper.cancel));
    expect(answers.map(({ status }) => status)).toEqual(Array(6).fill(200));
    expect([await shopper.payments(), await uses()]).toEqual([[captured(23_410, 23_410)], 2]);
    await eventually(async () =>
      (await shopper.subjects()).filter((subject) => subject.endsWith('cancelled')),
    ).toHaveLength(2);
  });

  test('an order is shipped or refunded, never both', async () => {
    for (const headStartMs of [0, 2, 5, 30]) {
      const shopper = await newShopper(server);
      const [order] = await shopper.buy([WEEKENDER]);
      const [cancelled, shipped] = await Promise.allSettled([
        shopper.cancel(order),
        server.services.background.pause(headStartMs).then(() => markShipped(server.services, order.id)),
      ]);
      const refunded = cancelled.value.status === 200;
      expect(shipped.status).toBe(refunded ? 'rejected' : 'fulfilled');
      expect((await shopper.order(order)).status).toBe(refunded ? 'refunded' : 'shipped');
      expect(await shopper.payments()).toEqual([captured(14_900, refunded ? 14_900 : 0)]);
    }
  });

  test('cancelling is refused while the balance is being paid, and afterwards refunds both payments', async () => {
    const shopper = await newShopper(server);
    const order = await shopper.balanceDue();
    await server.fault({ call: 'capture', mode: 'delay', ms: 600 });
    const paying = shopper.call('payBalance', shopper.balance(order));
    await eventually(() => shopper.order(order)).toMatchObject({ activity: 'paying' });
    expect((await shopper.cancel(order)).body.code).toBe('work_in_progress');
    await paying;
    expect((await shopper.cancel(order)).body.refund).toEqual({ amountCents: 40_000, state: 'refunded' });
    expect((await shopper.try('payBalance', shopper.balance(order))).body.code).toBe('order_refunded');
    expect(await shopper.payments()).toEqual([captured(10_000, 10_000), captured(30_000, 30_000)]);
  });
});

describe.each(['refuse', 'fail', 'lose_reply'])('when the processor is set to %s', (mode) => {
  const refused = mode === 'refuse';

  /** A release is only sent after a failure, so the capture is refused as well. */
  async function breakCall(call) {
    await server.fault({ call, mode });
    if (call === 'release') await server.fault({ call: 'capture', mode: 'refuse' });
    return refused || call === 'release';
  }

  test.each(['authorize', 'capture', 'release'])(
    '%s, a checkout ends with one charge or with none',
    async (call) => {
      const shopper = await newShopper(server);
      const { promoCode, uses } = await newPromo(server, { percentOff: 10 });
      const checkout = await shopper.checkout([WEEKENDER, MERIDIAN], { promoCode });
      if (await breakCall(call)) {
        expect((await shopper.try('placeOrder', checkout)).body.code).toBe('payment_declined');
        await eventually(async () => held(await shopper.payments())).toEqual([]);
        expect([await shopper.orders(), await uses()]).toEqual([[], 0]);
        expect(await hasOpenOrders(server.services, shopper.user.id)).toBe(false);
      }
      await shopper.call('placeOrder', checkout);
      expect([held(await shopper.payments()), await uses()]).toEqual([[captured(23_410)], 1]);
      expect(await shopper.orders()).toHaveLength(2);
      await eventually(shopper.subjects).toHaveLength(1);
    },
  );

  test.each(['authorize', 'capture', 'release'])(
    '%s, a balance is charged once or stays due',
    async (call) => {
      const shopper = await newShopper(server);
      const order = await shopper.balanceDue();
      if (await breakCall(call)) {
        expect((await shopper.try('payBalance', shopper.balance(order))).body.code).toBe('payment_declined');
        await eventually(async () => held(await shopper.payments())).toEqual([captured(10_000)]);
        expect(await shopper.order(order)).toEqual(order);
      }
      expect((await shopper.call('payBalance', shopper.balance(order))).status).toBe('balance_paid');
      expect(held(await shopper.payments())).toEqual([captured(10_000), captured(30_000)]);
    },
  );

  test('refund, an order says refunded only once deposit and balance are both back', async () => {
    const shopper = await newShopper(server);
    const order = await shopper.balanceDue();
    await shopper.call('payBalance', shopper.balance(order));
    await server.fault({ call: 'refund', mode });
    expect((await shopper.cancel(order)).body).toMatchObject({
      status: 'cancelled',
      refund: { amountCents: 40_000, state: 'pending' },
    });
    await eventually(() => shopper.order(order)).toMatchObject({ status: 'refunded' });
    expect(await shopper.payments()).toEqual([captured(10_000, 10_000), captured(30_000, 30_000)]);
  });
});
