import { isCancelledOrder, type Order } from '@luggage/core';
import type { Email } from '../../mail/blocks';
import type { MailKind } from '../../mail/outbox';
import {
  balanceNoticeEmail,
  balanceReceiptEmail,
  cancelledEmail,
  receiptEmail,
  shippedEmail,
} from './emails';
import { getOrder, ordersOfCheckout } from './view';

function orderMail(name: string, write: (order: Order) => Email | null): MailKind<null> {
  return {
    name,
    subjectKind: 'order',
    async compose(services, { userId, subjectId }) {
      const email = write(await getOrder(services, userId, subjectId));
      return email && email;
    },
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
export const orderShippedMail = orderMail('order-shipped', shippedEmail);
export const orderCancelledMail = orderMail('order-cancelled', cancelledEmail);
