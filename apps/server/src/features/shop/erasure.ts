import { awaitsShipping, orderStatus } from '@luggage/core';
import { and, eq, inArray, isNotNull, or } from 'drizzle-orm';
import type { Services } from '../../services';
import { orders } from './tables';

const UNSHIPPED = orderStatus.options.filter(awaitsShipping);

/** Whether any order is paid and unshipped, or is being paid for now. */
export async function hasOpenOrders({ db }: Services, userId: string): Promise<boolean> {
  const open = or(inArray(orders.status, UNSHIPPED), isNotNull(orders.activity));
  return (await db.orm.$count(orders, and(eq(orders.userId, userId), open))) > 0;
}

/** Removes the address copies and tracking numbers. Products, amounts and dates stay. */
export async function eraseOrders({ db }: Services, userId: string): Promise<void> {
  await db.orm.update(orders).set({ shipTo: null, trackingNumber: null }).where(eq(orders.userId, userId));
}
