import type { BalanceInput } from '@luggage/core';
import { runAttempt, type AttemptAnswer, type Opening } from '../../checkout/attempts';
import { chargeOf, checkExpectedTotal } from '../../checkout/charge';
import { purchaseProcedure, type PurchasePlan } from '../../checkout/purchase';
import { NO_SHIPPING } from '../../checkout/steps';
import { queueMail } from '../../mail/outbox';
import type { Services } from '../../services';
import { balanceReceiptMail } from './mails';
import { checkMove, claimOrder, lockOrder, moveOrder, updateOrder } from './moves';
import type { OrderRow } from './tables';
import { ownedOrder } from './view';

export const balancePurchase = purchaseProcedure<null>({
  name: 'pay-balance',
  subjectKind: 'order',

  async succeed(services, { userId, subjectId }) {
    const order = await lockOrder(services, subjectId);
    await moveOrder(services, order, 'pay_balance', { activity: null });
    await queueMail(services, balanceReceiptMail, { userId, subjectId, data: null });
  },

  fail: (services, { subjectId }) => updateOrder(services, subjectId, { activity: null }),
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
    claim: () => claimOrder(services, order),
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
