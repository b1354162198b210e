import dayjs from 'dayjs';
import type {
  CartPrice,
  Order,
  OrderAddressPrice,
  OrderAmounts,
  OrderLine,
  OrderStatus,
} from '../contract/shop';
import type { Product } from '../contract/bags';
import { allocate, sum } from '../values/money';
import { discountOn, type Discount } from './promo';
import { taxOn } from './totals';

export type OrderEvent =
  'pay' | 'pay_deposit' | 'request_balance' | 'pay_balance' | 'ship' | 'cancel' | 'confirm_refund';

/** Every move that an order can make. Whatever is missing here is refused. */
const TRANSITIONS: Record<OrderStatus, Partial<Record<OrderEvent, OrderStatus>>> = {
  pending_payment: { pay: 'paid', pay_deposit: 'deposit_paid' },
  paid: { ship: 'shipped', cancel: 'cancelled' },
  deposit_paid: { request_balance: 'balance_due', cancel: 'cancelled' },
  balance_due: { pay_balance: 'balance_paid', cancel: 'cancelled' },
  balance_paid: { ship: 'shipped', cancel: 'cancelled' },
  shipped: {},
  cancelled: { confirm_refund: 'refunded' },
  refunded: {},
};

export function statusAfter(status: OrderStatus, event: OrderEvent): OrderStatus | null {
  return TRANSITIONS[status][event] ?? null;
}

export function orderAllows(order: Pick<Order, 'status' | 'activity'>, event: OrderEvent): boolean {
  return order.activity === null && statusAfter(order.status, event) !== null;
}

export function isCancelledOrder(status: OrderStatus): boolean {
  return status === 'cancelled' || status === 'refunded';
}

/** Paid for, at least in part, and still to be shipped. */
export function awaitsShipping(status: OrderStatus): boolean {
  return statusAfter(status, 'cancel') !== null;
}

export function owesBalance(status: OrderStatus): boolean {
  return status === 'deposit_paid' || status === 'balance_due';
}

/** A pre-order that names no deposit is paid in full at once. */
export function depositOf(product: Pick<Product, 'priceCents' | 'depositCents'>): number {
  return Math.min(product.depositCents ?? product.priceCents, product.priceCents);
}

export function orderLineOf(product: Product, qty: number): OrderLine {
  const { id, sku, series, name, priceCents, isPreorder, estShipDate } = product;
  return {
    bagModelId: id,
    sku,
    series,
    name,
    qty,
    unitCents: priceCents,
    preorder: isPreorder,
    unitDepositCents: isPreorder ? depositOf(product) : null,
    estShipDate: isPreorder ? estShipDate : null,
  };
}

export function lineCents({ qty, unitCents }: OrderLine): number {
  return qty * unitCents;
}

/** An order ships whole, so it waits for its latest line. */
export function latestShipDate(lines: OrderLine[]): string | null {
  const dates = lines.flatMap((line) => line.estShipDate ?? []);
  return dates.sort().at(-1) ?? null;
}

function priceOrder(lines: OrderLine[], discountCents: number, taxRatePpm: number): OrderAmounts {
  const preorder = lines.some((line) => line.preorder);
  const subtotalCents = sum(lines.map(lineCents));
  const goodsCents = subtotalCents - discountCents;
  const taxCents = taxOn(goodsCents, taxRatePpm);
  const totalCents = goodsCents + taxCents;
  // The deposit shrinks only once the discount has used up the balance, and tax always falls to the balance.
  const depositCents = Math.min(
    goodsCents,
    sum(lines.map((line) => line.qty * (line.unitDepositCents ?? 0))),
  );
  return {
    preorder,
    lines,
    estShipDate: latestShipDate(lines),
    subtotalCents,
    discountCents,
    taxCents,
    totalCents,
    depositCents,
    balanceCents: preorder ? totalCents - depositCents : 0,
  };
}

/** An order's amounts with another tax. An unpaid balance takes up the change; otherwise it is settled now. */
export function priceWithTax(
  order: Pick<Order, 'status' | 'preorder' | 'taxCents' | 'totalCents' | 'balanceCents'>,
  taxCents: number,
): OrderAddressPrice {
  const change = taxCents - order.taxCents;
  return {
    taxCents,
    totalCents: order.totalCents + change,
    balanceCents: order.preorder ? order.balanceCents + change : 0,
    differenceCents: owesBalance(order.status) ? 0 : change,
  };
}

export function dueAtCheckout(order: Pick<OrderAmounts, 'totalCents' | 'balanceCents'>): number {
  return order.totalCents - order.balanceCents;
}

/** In-stock goods and pre-orders become separate orders, which share the discount by their value. */
export function priceCart(lines: OrderLine[], discount: Discount | null = null, taxRatePpm = 0): CartPrice {
  const groups = [false, true]
    .map((preorder) => lines.filter((line) => line.preorder === preorder))
    .filter((group) => group.length > 0);
  const subtotals = groups.map((group) => sum(group.map(lineCents)));
  const discounts = allocate(discountOn(sum(subtotals), discount), subtotals);
  const orders = groups.map((group, at) => priceOrder(group, discounts[at] ?? 0, taxRatePpm));
  return {
    orders,
    subtotalCents: sum(subtotals),
    discountCents: sum(discounts),
    taxCents: sum(orders.map((order) => order.taxCents)),
    totalCents: sum(orders.map((order) => order.totalCents)),
    dueNowCents: sum(orders.map(dueAtCheckout)),
    dueLaterCents: sum(orders.map((order) => order.balanceCents)),
  };
}

/** "Apr 6, 2027". A pre-order's date can be months away, so it carries its year. */
export function formatShipDate(date: string): string {
  return dayjs(date).format('MMM D, YYYY');
}

/** "Voyager 28", "2 × Voyager 28" */
export function lineTitle({ qty, name }: Pick<OrderLine, 'qty' | 'name'>): string {
  return qty === 1 ? name : `${qty} × ${name}`;
}
