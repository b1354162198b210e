import { isCancelledOrder, type Order } from '@luggage/core';
import { layOut, type Letter } from '../mail/layout';
import type { MailKind } from '../mail/outbox';
import {
  balanceNoticeLetter,
  balanceReceiptLetter,
  cancelledLetter,
  receiptLetter,
  shippedLetter,
} from './letters';
import { getOrder, ordersOfCheckout } from './view';

function orderMail(name: string, write: (order: Order) => Letter | null): MailKind<null> {
  return {
    name,
    subjectKind: 'order',
    async compose(services, { userId, subjectId }) {
      const letter = write(await getOrder(services, userId, subjectId));
      return letter && layOut(letter);
    },
  };
}

export const receiptMail: MailKind<null> = {
  name: 'order-receipt',
  subjectKind: 'order',
  compose: async (services, { subjectId }) =>
    layOut(receiptLetter(await ordersOfCheckout(services, subjectId))),
};

/** A notice that was held up never asks for money on an order that has been cancelled since. */
export const balanceNoticeMail = orderMail('balance-notice', (order) =>
  isCancelledOrder(order.status) ? null : balanceNoticeLetter(order),
);
export const balanceReceiptMail = orderMail('balance-receipt', balanceReceiptLetter);
export const orderShippedMail = orderMail('order-shipped', shippedLetter);
export const orderCancelledMail = orderMail('order-cancelled', cancelledLetter);
