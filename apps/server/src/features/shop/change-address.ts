import { isDeepStrictEqual } from 'node:util';
import {
  priceWithTax,
  taxOn,
  type OrderAddressInput,
  type OrderAddressPrice,
  type PostalAddress,
} from '@luggage/core';
import { runAttempt, type AttemptAnswer, type Opening } from '../../checkout/attempts';
import { chargeOf } from '../../checkout/charge';
import { purchaseProcedure, type PurchasePlan } from '../../checkout/purchase';
import { queueRefund } from '../../checkout/reversals';
import { NO_SHIPPING } from '../../checkout/steps';
import { conflict, invalid } from '../../errors';
import { queueMail } from '../../mail/outbox';
import type { Services } from '../../services';
import { ownedAddress } from '../addresses/addresses';
import { addressChangedMail } from './mails';
import { checkMove, claimOrder, lockOrder, moveOrder, updateOrder } from './moves';
import { goodsTaxPpm } from './pricing';
import type { OrderRow } from './tables';
import { ownedOrder } from './view';

type AddressChange = OrderAddressPrice & { shipToAddressId: string; shipTo: PostalAddress };

export const addressPurchase = purchaseProcedure<AddressChange>({
  name: 'change-order-address',
  subjectKind: 'order',

  async succeed(services, { userId, subjectId, plan }) {
    const { differenceCents, ...changes } = plan.detail;
    const order = await lockOrder(services, subjectId);
    await updateOrder(services, subjectId, { ...changes, activity: null });
    // The balance was all tax, and nobody is asked to pay $0.
    if (order.status === 'balance_due' && changes.balanceCents === 0)
      await moveOrder(services, order, 'pay_balance');
    await queueMail(services, addressChangedMail, { userId, subjectId, data: { differenceCents } });
    if (differenceCents >= 0) return [];
    return queueRefund(
      services,
      { userId, subjectKind: 'order', subjectId },
      { amountCents: -differenceCents, reason: 'change', note: null },
    );
  },

  fail: (services, { subjectId }) => updateOrder(services, subjectId, { activity: null }),
  afterFailure: () => 'The order keeps its old address.',
});

/** An order keeps the tax that was agreed for as long as it stays in its state. */
async function changeTo(
  services: Services,
  order: OrderRow,
  shipToAddressId: string,
): Promise<AddressChange> {
  const { postal: shipTo } = await ownedAddress(services, order.userId, shipToAddressId);
  // It can be redirected for exactly as long as it can be cancelled.
  checkMove(order, 'cancel');
  const taxCents =
    shipTo.state === order.shipTo?.state
      ? order.taxCents
      : taxOn(order.subtotalCents - order.discountCents, await goodsTaxPpm(services, shipTo));
  return { ...priceWithTax(order, taxCents), shipToAddressId, shipTo };
}

export async function previewOrderAddress(
  services: Services,
  userId: string,
  orderId: string,
  addressId: string,
): Promise<OrderAddressPrice> {
  const order = await ownedOrder(services, userId, orderId);
  const { shipToAddressId, shipTo, ...price } = await changeTo(services, order, addressId);
  return price;
}

async function prepareChange(
  services: Services,
  order: OrderRow,
  { shipToAddressId, expectedTotalCents, expectedDifferenceCents, paymentMethodRef }: OrderAddressInput,
  attemptId: string,
): Promise<Opening<PurchasePlan<AddressChange>> | null> {
  const detail = await changeTo(services, order, shipToAddressId);
  if (isDeepStrictEqual(detail.shipTo, order.shipTo)) return null;
  if (detail.totalCents !== expectedTotalCents || detail.differenceCents !== expectedDifferenceCents)
    throw conflict('total_changed', 'The amounts have changed since you saw them. Check them and try again');
  if (detail.differenceCents > 0 && !paymentMethodRef)
    throw invalid({ paymentMethodRef: 'Choose a payment method' });
  const extra = { subjectId: order.id, amountCents: detail.differenceCents, reason: 'change' } as const;
  const charge = paymentMethodRef ? chargeOf(attemptId, paymentMethodRef, [extra]) : null;
  return {
    subjectId: order.id,
    plan: { charge, ...NO_SHIPPING, detail },
    claim: () => claimOrder(services, order),
  };
}

export function changeOrderAddress(
  services: Services,
  userId: string,
  orderId: string,
  key: string,
  input: OrderAddressInput,
): Promise<AttemptAnswer> {
  return runAttempt(services, {
    procedure: addressPurchase,
    userId,
    key,
    input,
    subjectId: orderId,
    followOnlyRepeats: true,
    prepare: async (attemptId) =>
      prepareChange(services, await ownedOrder(services, userId, orderId), input, attemptId),
  });
}
