import {
  dueAtCheckout,
  formatAddress,
  formatCents,
  formatShipDate,
  lineTitle,
  orderPriceLines,
  owesBalance,
  sum,
  type Order,
} from '@luggage/core';
import { standInNotice, type Block, type Email } from '../../mail/blocks';

const SEE_ORDER = { label: 'See your order', path: '/orders' };

function paragraph(text: string): Block {
  return { kind: 'paragraph', text };
}

function balanceSum(order: Order, totalLabel: string): Block {
  const deposit = order.depositCents > 0 ? [{ label: 'Deposit paid', cents: -order.depositCents }] : [];
  return { kind: 'amounts', lines: [...orderPriceLines(order), ...deposit], totalLabel };
}

function destination({ shipTo }: Order): readonly [string, string | null] {
  return [
    'Ship to',
    shipTo && [shipTo.name, shipTo.company, formatAddress(shipTo)].filter(Boolean).join('\n'),
  ];
}

function contents(order: Order): readonly [string, string] {
  return ['Items', order.lines.map(lineTitle).join('\n')];
}

function receiptPart(order: Order): Block[] {
  const terms = [
    ['Deposit paid', formatCents(order.depositCents)],
    ['Due before it ships', formatCents(order.balanceCents)],
    ['Estimated ship date', order.estShipDate && formatShipDate(order.estShipDate)],
  ] as const;
  return [
    { kind: 'heading', text: `${order.preorder ? 'Pre-order' : 'Order'} ${order.reference}` },
    { kind: 'amounts', lines: orderPriceLines(order), totalLabel: 'Total' },
    { kind: 'facts', rows: [...(order.preorder ? terms : []), destination(order)] },
  ];
}

/** One receipt for a checkout, even when it made two orders. */
export function receiptEmail(orders: Order[]): Email {
  const paidCents = sum(orders.map(dueAtCheckout));
  return {
    subject: `Receipt for ${orders.map((order) => order.reference).join(' and ')}`,
    title: 'Thank you for your order',
    button: SEE_ORDER,
    blocks: [
      paragraph(paidCents > 0 ? `You paid ${formatCents(paidCents)}.` : 'There was nothing to pay.'),
      ...standInNotice(orders[0]?.paymentNotice),
      orders.length > 1 &&
        paragraph('What we have in stock ships first, so your pre-order is a separate order.'),
      ...orders.flatMap(receiptPart),
      orders.some((order) => order.balanceCents > 0) &&
        paragraph(
          'We will e-mail you when the balance is due. Nothing more is charged until you pay it in the app.',
        ),
      paragraph(
        'Until an order ships, you can change its address, or cancel it for a full refund, under Orders in the app.',
      ),
    ],
  };
}

export function balanceNoticeEmail(order: Order): Email {
  const owed = order.balanceCents > 0;
  return {
    subject: owed
      ? `Balance of ${formatCents(order.balanceCents)} due for pre-order ${order.reference}`
      : `Pre-order ${order.reference} is ready, with no balance to pay`,
    title: 'Your pre-order is ready to ship',
    button: owed ? { label: 'Pay the balance', path: `/orders/${order.id}/balance` } : SEE_ORDER,
    blocks: [
      paragraph(
        owed
          ? 'Open Orders in the app and tap “Pay balance”. We ship as soon as it is paid.'
          : 'There is nothing left to pay. We will e-mail you when it ships.',
      ),
      balanceSum(order, 'Balance due'),
      { kind: 'facts', rows: [destination(order)] },
    ],
  };
}

export function balanceReceiptEmail(order: Order): Email {
  return {
    subject: `Receipt for the balance of ${order.reference}`,
    title: 'Your pre-order is paid in full',
    button: SEE_ORDER,
    blocks: [
      paragraph('Thank you. We will e-mail you when it ships.'),
      balanceSum(order, 'Balance paid'),
      ...standInNotice(order.paymentNotice),
      { kind: 'facts', rows: [destination(order)] },
    ],
  };
}

function settlementText(order: Order, differenceCents: number): string {
  const amount = formatCents(Math.abs(differenceCents));
  if (differenceCents > 0) return `Tax is higher there, so you paid ${amount} more.`;
  if (differenceCents < 0) return `Tax is lower there, so ${amount} goes back the way you paid.`;
  return owesBalance(order.status)
    ? `Nothing was charged. With the tax for this address, your balance is ${formatCents(order.balanceCents)}.`
    : 'Nothing was charged for the change.';
}

export function addressChangedEmail(order: Order, { differenceCents }: { differenceCents: number }): Email {
  return {
    subject: `Order ${order.reference} has a new address`,
    title: 'Your order has a new address',
    button: SEE_ORDER,
    blocks: [
      { kind: 'facts', rows: [destination(order)] },
      paragraph(settlementText(order, differenceCents)),
      { kind: 'amounts', lines: orderPriceLines(order), totalLabel: 'Total' },
      ...standInNotice(differenceCents === 0 ? null : order.paymentNotice),
    ],
  };
}

export function shippedEmail(order: Order): Email {
  return {
    subject: `Order ${order.reference} has shipped`,
    title: 'Your order is on its way',
    button: SEE_ORDER,
    blocks: [
      {
        kind: 'facts',
        rows: [['Tracking number', order.trackingNumber], contents(order), destination(order)],
      },
      order.lines.some((line) => line.series !== 'accessory') &&
        paragraph(
          'Add your new bag under My bags in the app, and its size is filled in whenever you ship it.',
        ),
    ],
  };
}

function refundText({ refund }: Order): string {
  if (!refund) return 'Nothing was charged for it, so there is nothing to pay back.';
  const amount = formatCents(refund.amountCents);
  return refund.state === 'refunded'
    ? `We have refunded ${amount}, the way you paid.`
    : `Your refund of ${amount} is under way, and goes back the way you paid. Orders in the app shows when it is complete.`;
}

export function cancelledEmail(order: Order): Email {
  return {
    subject: `Order ${order.reference} is cancelled`,
    title: 'Your order is cancelled',
    button: SEE_ORDER,
    blocks: [
      paragraph(refundText(order)),
      ...standInNotice(order.paymentNotice),
      { kind: 'facts', rows: [contents(order)] },
    ],
  };
}
