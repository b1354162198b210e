import { z } from 'zod';
import { CART_LIMITS } from '../values/limits';
import { postalAddressSchema } from './addresses';
import { productSchema } from './bags';
import { cents, id, idParams, instant, nothing, pageOf, pageQuery, plainDate } from './fields';
import { paymentsField, refundSchema } from './ledger';
import { optionalPromoCode } from './quotes';
import { paymentNotice } from './payment-methods';
import type { RouteGroup } from './route';
import { paymentFields } from './trips';

export const orderStatus = z.enum([
  'pending_payment',
  'paid',
  'deposit_paid',
  'balance_due',
  'balance_paid',
  'shipped',
  'cancelled',
  'refunded',
]);
export type OrderStatus = z.infer<typeof orderStatus>;

/** The product as it was when ordered. Only the ship date of a waiting pre-order follows the catalogue. */
const orderLineSchema = productSchema
  .pick({ sku: true, series: true, name: true, estShipDate: true })
  .extend({
    bagModelId: id,
    qty: z.int(),
    unitCents: cents,
    preorder: z.boolean(),
    unitDepositCents: cents.nullable(),
  });
export type OrderLine = z.infer<typeof orderLineSchema>;

const sums = { subtotalCents: cents, discountCents: cents, taxCents: cents, totalCents: cents };

const orderAmountsSchema = z.object({
  preorder: z.boolean(),
  lines: z.array(orderLineSchema),
  estShipDate: plainDate.nullable().describe('Of a pre-order: the latest of its lines'),
  ...sums,
  depositCents: cents.describe('What a pre-order costs at checkout; 0 for goods in stock'),
  balanceCents: cents.describe('The rest of a pre-order, its tax included; 0 for goods in stock'),
});
export type OrderAmounts = z.infer<typeof orderAmountsSchema>;

const cartPriceSchema = z.object({
  orders: z.array(orderAmountsSchema).describe('Goods in stock, then pre-orders'),
  ...sums,
  dueNowCents: cents,
  dueLaterCents: cents,
});
export type CartPrice = z.infer<typeof cartPriceSchema>;

export const orderSchema = orderAmountsSchema.extend({
  id,
  userId: id,
  lines: z.array(orderLineSchema.extend({ id: z.string(), orderId: id })),
  reference: z.string(),
  status: orderStatus.describe(
    'cancelled becomes refunded once the processor has confirmed all of the refund',
  ),
  activity: z.literal('paying').nullable().describe('Set while a payment for it is running'),
  shipToAddressId: id,
  shipTo: postalAddressSchema.nullable().describe('null once its account has been erased'),
  promoCode: z.string().nullable(),
  paidCents: cents.describe('Charged so far, less any tax given back. It is what cancelling returns'),
  payments: paymentsField,
  paymentNotice,
  refund: refundSchema.nullable().describe('For cancelling it'),
  createdAt: instant,
  shippedAt: instant.nullable(),
  trackingNumber: z.string().nullable().describe('If staff gave one when it shipped'),
});
export type Order = z.infer<typeof orderSchema>;

const QUANTITY = `Choose a quantity from 1 to ${CART_LIMITS.qtyPerLine}`;
const cartLines = z
  .array(
    z.object({ bagModelId: id, qty: z.int(QUANTITY).min(1, QUANTITY).max(CART_LIMITS.qtyPerLine, QUANTITY) }),
    'List what you want to buy',
  )
  .min(1, 'Your cart is empty')
  .max(CART_LIMITS.lines, `An order holds at most ${CART_LIMITS.lines} different products`);

const cartBody = z.object({
  lines: cartLines,
  shipToAddressId: id.optional().describe('Without it, tax is left out'),
  promoCode: optionalPromoCode,
});
export type CartInput = z.output<typeof cartBody>;

const checkoutBody = cartBody.extend({
  shipToAddressId: id,
  ...paymentFields,
  expectedLaterCents: cents.optional().describe('The balance that the buyer was shown'),
});
export type CheckoutInput = z.output<typeof checkoutBody>;

const balanceBody = z.object(paymentFields);
export type BalanceInput = z.output<typeof balanceBody>;

const newAddressBody = z.object({ shipToAddressId: id });

const differenceCents = z.int32('Give the amount in whole cents');

const addressPriceSchema = orderAmountsSchema
  .pick({ taxCents: true, totalCents: true, balanceCents: true })
  .extend({
    differenceCents: differenceCents.describe(
      'Charged now, or refunded if negative. 0 while a balance is unpaid, since tax is part of the balance',
    ),
  });
export type OrderAddressPrice = z.infer<typeof addressPriceSchema>;

const orderAddressBody = newAddressBody.extend({
  expectedTotalCents: cents.describe('The order’s new total, as the buyer was shown it'),
  expectedDifferenceCents: differenceCents,
  paymentMethodRef: paymentFields.paymentMethodRef.optional().describe('Needed if there is more to pay now'),
});
export type OrderAddressInput = z.output<typeof orderAddressBody>;

export const shopRoutes = {
  previewOrder: {
    method: 'POST',
    path: '/orders/preview',
    summary: 'Price a cart with its promo code and tax. Nothing is stored',
    access: 'user',
    body: cartBody,
    response: cartPriceSchema,
  },
  placeOrder: {
    method: 'POST',
    path: '/orders',
    summary: 'Pay what is due now for a cart. Goods in stock and pre-orders become separate orders',
    access: 'user',
    keyed: true,
    body: checkoutBody,
    response: z.object({ orders: z.array(orderSchema) }),
  },
  listOrders: {
    method: 'GET',
    path: '/orders',
    summary: 'List shop orders, newest first',
    access: 'user',
    query: pageQuery,
    response: pageOf(orderSchema),
  },
  getOrder: {
    method: 'GET',
    path: '/orders/:id',
    summary: 'One shop order',
    access: 'user',
    params: idParams,
    response: orderSchema,
  },
  payBalance: {
    method: 'POST',
    path: '/orders/:id/pay-balance',
    summary: 'Pay the balance of a pre-order, once staff have requested it',
    access: 'user',
    keyed: true,
    params: idParams,
    body: balanceBody,
    response: orderSchema,
  },
  previewOrderAddress: {
    method: 'POST',
    path: '/orders/:id/address/preview',
    summary: 'What an order would cost at another address. Nothing is stored',
    access: 'user',
    params: idParams,
    body: newAddressBody,
    response: addressPriceSchema,
  },
  changeOrderAddress: {
    method: 'POST',
    path: '/orders/:id/address',
    summary: 'Send an order that has not shipped to another address, and settle any change in tax',
    access: 'user',
    keyed: true,
    params: idParams,
    body: orderAddressBody,
    response: orderSchema,
  },
  cancelOrder: {
    method: 'POST',
    path: '/orders/:id/cancel',
    summary: 'Cancel an order that has not shipped, and refund all that was paid for it',
    access: 'user',
    params: idParams,
    body: nothing,
    response: orderSchema,
  },
} as const satisfies RouteGroup;
