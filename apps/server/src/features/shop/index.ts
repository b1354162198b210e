import { shopRoutes } from '@luggage/core';
import { implement } from '../../http/endpoint';
import type { Feature } from '../feature';
import { cancelOrder } from './cancel';
import { addressPurchase, changeOrderAddress, previewOrderAddress } from './change-address';
import {
  addressChangedMail,
  balanceNoticeMail,
  balanceReceiptMail,
  orderCancelledMail,
  orderShippedMail,
  receiptMail,
} from './mails';
import { balancePurchase, payBalance } from './pay-balance';
import { placeOrder, shopPurchase } from './place-order';
import { previewOrder } from './pricing';
import { orderRefunded } from './refunded';
import { getOrder, listOrders } from './view';

export const shopFeature: Feature = {
  endpoints: implement(shopRoutes, {
    previewOrder: (services, { user, body }) => previewOrder(services, user.id, body),
    async placeOrder(services, { user, idempotencyKey, body, reply }) {
      const { orders, running } = await placeOrder(services, user.id, idempotencyKey, body);
      if (running) reply.code(202);
      return { orders };
    },
    listOrders: (services, { user, query }) => listOrders(services, user.id, query.cursor),
    getOrder: (services, { user, params }) => getOrder(services, user.id, params.id),
    async payBalance(services, { user, params, idempotencyKey, body, reply }) {
      const { running } = await payBalance(services, user.id, params.id, idempotencyKey, body);
      if (running) reply.code(202);
      return getOrder(services, user.id, params.id);
    },
    previewOrderAddress: (services, { user, params, body }) =>
      previewOrderAddress(services, user.id, params.id, body.shipToAddressId),
    async changeOrderAddress(services, { user, params, idempotencyKey, body, reply }) {
      const { running } = await changeOrderAddress(services, user.id, params.id, idempotencyKey, body);
      if (running) reply.code(202);
      return getOrder(services, user.id, params.id);
    },
    cancelOrder: (services, { user, params }) => cancelOrder(services, user.id, params.id),
  }),
  mails: [
    receiptMail,
    balanceNoticeMail,
    balanceReceiptMail,
    addressChangedMail,
    orderShippedMail,
    orderCancelledMail,
  ],
  reversalListeners: [orderRefunded],
  procedures: [shopPurchase, balancePurchase, addressPurchase],
};
