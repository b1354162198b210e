import { and, eq } from 'drizzle-orm';
import { attempts, reversals } from '../../checkout/tables';
import { conflict } from '../../errors';
import type { Services } from '../../services';
import { endEverySignIn } from '../../users/sign-ins';
import { users } from '../../users/tables';
import { lockUser, markDeleted } from '../../users/users';
import { cancelSchedulesOf } from '../cancellation/scheduled';
import { hasOpenOrders } from '../shop/erasure';
import { isActive, trips } from '../trips/tables';

const TRIP_ADVICE: Record<string, string> = {
  labeled: 'You have a booked trip. Cancel it for a full refund, or wait until it is delivered',
  exception: 'One of your trips needs attention. Contact support to settle it first',
};
const STILL_TRAVELLING =
  'Your bags are still on their way. You can delete your account once they are delivered';

/** In the order in which work moves on: an attempt ends in a trip or an order, and either can end in a refund. */
async function refuseUnfinishedBusiness(services: Services, userId: string): Promise<void> {
  const { orm } = services.db;
  if (await orm.$count(attempts, and(eq(attempts.userId, userId), eq(attempts.status, 'running'))))
    throw conflict(
      'work_in_progress',
      'We’re still working on a payment or a change of yours. Try again in a few minutes',
    );

  const [trip] = await orm
    .select({ status: trips.status })
    .from(trips)
    .where(and(eq(trips.userId, userId), isActive))
    .limit(1);
  if (trip) throw conflict('trip_active', TRIP_ADVICE[trip.status] ?? STILL_TRAVELLING);

  if (await hasOpenOrders(services, userId))
    throw conflict(
      'order_open',
      'You have an order that hasn’t shipped yet. Cancel it for a full refund, or wait until it ships',
    );

  if (await orm.$count(reversals, eq(reversals.userId, userId)))
    throw conflict(
      'refund_pending',
      'A refund or cancellation of yours is still under way. Try again once it is done, or contact support if it takes more than a day',
    );
}

/** Opening a payment needs the row that this locks, so no new business can slip past the checks. */
export function deleteAccount(services: Services, userId: string): Promise<void> {
  return services.db.transaction(async () => {
    await lockUser(services, userId);
    await refuseUnfinishedBusiness(services, userId);
    await cancelSchedulesOf(services, userId);
    await markDeleted(services, eq(users.id, userId));
    await endEverySignIn(services, userId, 'account_deleted');
  });
}
