import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  discountOn,
  dueAtCheckout,
  lineCents,
  orderAllows,
  orderLineOf,
  orderStatus,
  priceCart,
  statusAfter,
  sum,
} from '../src';
import { check } from './seeded';

const inStock = (priceCents, qty = 1) =>
  orderLineOf({ priceCents, isPreorder: false, depositCents: null, estShipDate: null }, qty);
const preorder = (priceCents, depositCents, qty = 1, estShipDate = '2027-06-01') =>
  orderLineOf({ priceCents, isPreorder: true, depositCents, estShipDate }, qty);

describe('a $400 pre-order with a $100 deposit', () => {
  test.each([
    [0, 0, 10_000, 30_000],
    [15_000, 0, 10_000, 15_000],
    [35_000, 0, 5_000, 0],
    [50_000, 0, 0, 0],
    [0, 62_500, 10_000, 32_500],
    [35_000, 62_500, 5_000, 313],
  ])(
    '%i cents off, tax at %i ppm: %i now and %i later',
    (amountOffCents, ppm, dueNowCents, dueLaterCents) => {
      expect(priceCart([preorder(40_000, 10_000)], { amountOffCents }, ppm)).toMatchObject({
        dueNowCents,
        dueLaterCents,
      });
    },
  );
});

test('a pre-order with no deposit, or one above its price, costs its price at checkout', () => {
  expect(priceCart([preorder(5_000, null)]).dueNowCents).toBe(5_000);
  expect(priceCart([preorder(5_000, 9_000), preorder(40_000, 10_000)]).dueNowCents).toBe(15_000);
});

test('a mixed cart is two orders, and its pre-order ships on its latest date', () => {
  const lines = [preorder(40_000, 10_000, 1, '2027-09-01'), inStock(10_000, 2), preorder(20_000, 5_000)];
  expect(priceCart(lines, { amountOffCents: 8_000 }).orders).toMatchObject([
    { preorder: false, discountCents: 2_000, totalCents: 18_000, estShipDate: null },
    { preorder: true, discountCents: 6_000, depositCents: 15_000, estShipDate: '2027-09-01' },
  ]);
});

test('any cart adds up to the cent, with nothing negative and no deposit above the one advertised', () => {
  const price = fc.integer({ min: 0, max: 200_000 });
  const qty = fc.integer({ min: 1, max: 20 });
  const line = fc.oneof(
    fc.tuple(price, qty).map((values) => inStock(...values)),
    fc.tuple(price, fc.option(price), qty).map((values) => preorder(...values)),
  );
  const discount = fc.oneof(
    fc.constant(null),
    fc.record({ percentOff: fc.integer({ min: 1, max: 100 }) }),
    fc.record({ amountOffCents: fc.integer({ min: 1, max: 5_000_000 }) }),
  );
  const carts = fc.array(line, { minLength: 1, maxLength: 8 });
  check(
    fc.property(carts, discount, fc.integer({ min: 0, max: 120_000 }), (lines, off, ppm) => {
      const cart = priceCart(lines, off, ppm);
      expect(cart.subtotalCents).toBe(sum(lines.map(lineCents)));
      expect(cart.discountCents).toBe(discountOn(cart.subtotalCents, off));
      expect(cart.dueNowCents + cart.dueLaterCents).toBe(
        cart.subtotalCents - cart.discountCents + cart.taxCents,
      );
      for (const order of cart.orders) {
        const amounts = [order.taxCents, order.depositCents, order.balanceCents, dueAtCheckout(order)];
        expect(amounts.every((cents) => Number.isInteger(cents) && cents >= 0)).toBe(true);
        expect(order.discountCents).toBeLessThanOrEqual(order.subtotalCents);
        if (!order.preorder) continue;
        const advertised = sum(order.lines.map((each) => each.qty * each.unitDepositCents));
        expect(dueAtCheckout(order)).toBeLessThanOrEqual(advertised);
        if (order.depositCents < advertised) expect(order.balanceCents).toBe(order.taxCents);
        else expect(order.balanceCents).toBeGreaterThanOrEqual(order.taxCents);
      }
    }),
  );
});

test.each([
  ['pay', ['pending_payment → paid']],
  ['pay_deposit', ['pending_payment → deposit_paid']],
  ['request_balance', ['deposit_paid → balance_due']],
  ['pay_balance', ['balance_due → balance_paid']],
  ['ship', ['paid → shipped', 'balance_paid → shipped']],
  ['cancel', ['paid', 'deposit_paid', 'balance_due', 'balance_paid'].map((from) => `${from} → cancelled`)],
  ['confirm_refund', ['cancelled → refunded']],
])('%s makes only these moves: %j', (event, moves) => {
  const allowed = orderStatus.options.filter((status) => statusAfter(status, event));
  expect(allowed.map((status) => `${status} → ${statusAfter(status, event)}`)).toEqual(moves);
});

test('nothing is allowed while a payment runs', () => {
  expect(orderAllows({ status: 'balance_due', activity: null }, 'cancel')).toBe(true);
  expect(orderAllows({ status: 'balance_due', activity: 'paying' }, 'cancel')).toBe(false);
});
