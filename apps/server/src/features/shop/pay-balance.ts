import { orderAllows, type BalanceInput } from '@luggage/core';
import { eq } from 'drizzle-orm';
import { runAttempt, Raced, type AttemptAnswer, type Opening } from '../../checkout/attempts';
import { chargeOf, checkExpectedTotal } from '../../checkout/charge';
import { purchaseProcedure, type PurchasePlan } from '../../checkout/purchase';
import { NO_SHIPPING } from '../../checkout/steps';
import { queueMail } from '../../mail/outbox';
import type { Services } from '../../services';
import { balanceReceiptMail } from './mails';
import { checkMove, lockOrder, moveOrder } from './moves';
import { orders, type OrderRow } from './tables';
import { ownedOrder } from './view';

export const balancePurchase = purchaseProcedure<null>({
  name: 'pay-balance',
  subjectKind: 'order',

  async succeed(services, { userId, subjectId }) {
    const order = await lockOrder(services, subjectId);
    await moveOrder(services, order, 'pay_balance', { activity: null });
    await queueMail(services, balanceReceiptMail, { userId, subjectId, data: null });
  },

  async fail({ db }, { subjectId }) {
    await db.orm.update(orders).set({ activity: null }).where(eq(orders.id, subjectId));
  },
});

function prepareBalance(
  services: Services,
  order: OrderRow,
  input: BalanceInput,
  attemptId: string,
): Opening<PurchasePlan<null>> | null {
  if (order.preorder && (order.status === 'balance_paid' || order.status === 'shipped')) return null;
  checkMove(order, 'pay_balance');
  checkExpectedTotal(order.balanceCents, input.expectedTotalCents);
  return {
    subjectId: order.id,
    plan: {
      charge: chargeOf(attemptId, input.paymentMethodRef, [
        { subjectId: order.id, amountCents: order.balanceCents, reason: 'balance' },
      ]),
      ...NO_SHIPPING,
      detail: null,
    },
    async claim() {
      if (!orderAllows(await lockOrder(services, order.id), 'pay_balance')) throw new Raced();
      await services.db.orm.update(orders).set({ activity: 'paying' }).where(eq(orders.id, order.id));
    },
  };
}

export function payBalance(
  services: Services,
  userId: string,
  orderId: string,
  key: string,
  input: BalanceInput,
): Promise<AttemptAnswer> {
  return runAttempt(services, {
    procedure: balancePurchase,
    userId,
    key,
    input,
    subjectId: orderId,
    prepare: async (attemptId) =>
      prepareBalance(services, await ownedOrder(services, userId, orderId), input, attemptId),
  });
}
