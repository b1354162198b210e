import { isCancelledOrder, type Order } from '@luggage/core';
import type { Email } from '../../mail/blocks';
import type { MailKind } from '../../mail/outbox';
import {
  addressChangedEmail,
  balanceNoticeEmail,
  balanceReceiptEmail,
  cancelledEmail,
  receiptEmail,
  shippedEmail,
} from './emails';
import { getOrder, ordersOfCheckout } from './view';

function orderMail<Data = null>(
  name: string,
  write: (order: Order, data: Data) => Email | null,
): MailKind<Data> {
  return {
    name,
    subjectKind: 'order',
    compose: async (services, { userId, subjectId, data }) =>
      write(await getOrder(services, userId, subjectId), data),
  };
}

export const receiptMail: MailKind<null> = {
  name: 'order-receipt',
  subjectKind: 'order',
  compose: async (services, { subjectId }) => receiptEmail(await ordersOfCheckout(services, subjectId)),
};

/** A notice that was held up never asks for money on an order that has been cancelled since. */
export const balanceNoticeMail = orderMail('balance-notice', (order) =>
  isCancelledOrder(order.status) ? null : balanceNoticeEmail(order),
);
export const balanceReceiptMail = orderMail('balance-receipt', balanceReceiptEmail);
export const addressChangedMail = orderMail('order-address-changed', addressChangedEmail);
export const orderShippedMail = orderMail('order-shipped', shippedEmail);
export const orderCancelledMail = orderMail('order-cancelled', cancelledEmail);
