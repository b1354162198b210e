import { formatCents, formatMoment, formatShipDate, type Order, type OrderStatus } from '@luggage/core';
import type { Chip } from '../../kit/StateChip';

export const ORDER_CHIPS: Record<OrderStatus, Chip> = {
  pending_payment: { label: 'Paying', tone: 'waiting' },
  paid: { label: 'Paid', tone: 'good' },
  deposit_paid: { label: 'Deposit paid', tone: 'good' },
  balance_due: { label: 'Balance due', tone: 'waiting' },
  balance_paid: { label: 'Balance paid', tone: 'good' },
  shipped: { label: 'Shipped', tone: 'moving' },
  cancelled: { label: 'Cancelled', tone: 'finished' },
  refunded: { label: 'Refunded', tone: 'finished' },
};

/** Where the order stands, and what comes next. */
export function describeOrderStatus(order: Order): string {
  const balance = formatCents(order.balanceCents);
  const paid = formatCents(order.paidCents);
  if (order.activity) return 'Your payment is going through.';
  switch (order.status) {
    case 'deposit_paid': {
      const estimate = order.estShipDate ? `Estimated to ship ${formatShipDate(order.estShipDate)}. ` : '';
      const next =
        order.balanceCents > 0
          ? `We’ll e-mail you when the ${balance} balance is due.`
          : 'There is nothing more to pay.';
      return `You paid ${paid}. ${estimate}${next}`;
    }
    case 'balance_due':
      return `Your pre-order is ready. It ships once you pay the ${balance} balance.`;
    case 'shipped':
      return order.shippedAt ? `Shipped ${formatMoment(order.shippedAt)}.` : 'Shipped.';
    case 'cancelled':
      return order.refund ? `Your refund of ${paid} is under way.` : 'Nothing was charged.';
    case 'refunded':
      return `Cancelled, and ${paid} was refunded.`;
    default:
      return `You paid ${paid}. We’re getting it ready, and will e-mail you when it ships.`;
  }
}
