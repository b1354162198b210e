import { dueAtCheckout, formatCents, type CheckoutInput, type Order } from '@luggage/core';
import { eq } from 'drizzle-orm';
import { runAttempt, Raced, type Opening } from '../../checkout/attempts';
import { chargeOf, checkExpectedTotal } from '../../checkout/charge';
import { purchaseProcedure, type PurchasePlan } from '../../checkout/purchase';
import { NO_SHIPPING } from '../../checkout/steps';
import { conflict } from '../../errors';
import { newId, newReference } from '../../ids';
import { queueMail } from '../../mail/outbox';
import type { Services } from '../../services';
import { lockAddress, ownedAddress } from '../addresses/addresses';
import { returnPromoUse, takePromoUse } from '../promos/promos';
import { receiptMail } from './mails';
import { lockCheckout, moveOrder } from './moves';
import { priceOf } from './pricing';
import { orders } from './tables';
import { ordersOfCheckout } from './view';

export const shopPurchase = purchaseProcedure<null>({
  name: 'place-order',
  subjectKind: 'order',

  async succeed(services, { userId, subjectId }) {
    for (const order of await lockCheckout(services, subjectId))
      await moveOrder(services, order, order.preorder ? 'pay_deposit' : 'pay', { activity: null });
    await queueMail(services, receiptMail, { userId, subjectId, data: null });
  },

  async fail(services, { subjectId, userId }) {
    const [order] = await services.db.orm
      .update(orders)
      .set({ activity: null, shipTo: null })
      .where(eq(orders.checkoutId, subjectId))
      .returning({ promoCode: orders.promoCode });
    await returnPromoUse(services, userId, order?.promoCode ?? null);
  },
});

async function prepareCheckout(
  services: Services,
  userId: string,
  input: CheckoutInput,
  attemptId: string,
): Promise<Opening<PurchasePlan<null>>> {
  const { shipToAddressId, promoCode, expectedLaterCents } = input;
  const { postal: shipTo } = await ownedAddress(services, userId, shipToAddressId);
  const price = await priceOf(services, userId, input, shipTo);
  checkExpectedTotal(price.dueNowCents, input.expectedTotalCents);
  if (expectedLaterCents !== undefined && expectedLaterCents !== price.dueLaterCents) {
    const change = `${formatCents(price.dueLaterCents)}, not ${formatCents(expectedLaterCents)}`;
    throw conflict('total_changed', `The balance due later is ${change}. Check it and pay again`);
  }

  const checkoutId = newId();
  const rows = price.orders.map((amounts, at) => ({
    ...amounts,
    id: at === 0 ? checkoutId : newId(),
    userId,
    checkoutId,
    reference: newReference('OR'),
    activity: 'paying' as const,
    shipToAddressId,
    shipTo,
    promoCode,
    createdAt: services.clock.now(),
  }));
  const entries = rows.map((order) => ({
    subjectId: order.id,
    amountCents: dueAtCheckout(order),
    reason: order.preorder ? ('deposit' as const) : ('order' as const),
  }));
  return {
    subjectId: checkoutId,
    plan: {
      charge: chargeOf(attemptId, input.paymentMethodRef, entries),
      ...NO_SHIPPING,
      detail: null,
    },
    async claim() {
      // Or a copy of this request could be told that the address is gone while this one charges.
      await lockAddress(services, userId, shipToAddressId);
      const inserted = await services.db.orm
        .insert(orders)
        .values(rows)
        .onConflictDoNothing({ target: orders.reference })
        .returning({ id: orders.id });
      if (inserted.length < rows.length) throw new Raced();
      await takePromoUse(services, userId, promoCode);
    },
  };
}

export async function placeOrder(
  services: Services,
  userId: string,
  key: string,
  input: CheckoutInput,
): Promise<{ orders: Order[]; running: boolean }> {
  const { subjectId, running } = await runAttempt(services, {
    procedure: shopPurchase,
    userId,
    key,
    input,
    subjectId: null,
    prepare: (attemptId) => prepareCheckout(services, userId, input, attemptId),
  });
  return { orders: subjectId ? await ordersOfCheckout(services, subjectId) : [], running };
}
