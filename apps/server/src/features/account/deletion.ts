import type { Problem } from '@luggage/core';
import { and, eq } from 'drizzle-orm';
import { attempts, reversals } from '../../checkout/tables';
import { conflict, Refusal } from '../../errors';
import { carrierUnavailable } from '../../ports/guard';
import type { Services } from '../../services';
import { endEverySignIn } from '../../users/sign-ins';
import { users } from '../../users/tables';
import { lockUser, markDeleted } from '../../users/users';
import { cancelSchedulesOf } from '../cancellation/scheduled';
import { hasOpenOrders } from '../shop/erasure';
import { askCarrier } from '../tracking/ask-carrier';
import { isUnderWay } from '../trips/progress';
import { ownedTrip, type StoredTrip } from '../trips/queries';
import { isActive, trips } from '../trips/tables';

function isHeldUp({ status, parcels }: StoredTrip): boolean {
  return status === 'exception' || parcels.some((bag) => bag.late && isUnderWay(bag));
}

function adviceOn(trip: StoredTrip): string {
  const { status, reference, parcels } = trip;
  if (status === 'labeled')
    return `Trip ${reference} is booked. Cancel it for a full refund, or wait until it is delivered`;
  if (isHeldUp(trip))
    return `A bag on trip ${reference} is held up. Contact support, who can settle the trip and close it`;
  if (parcels.some((bag) => bag.leftBehind && bag.status === 'labeled'))
    return `A bag on trip ${reference} was left behind. Send it on, or remove it for a refund`;
  return `The bags of trip ${reference} are still on their way. You can delete your account once they are delivered`;
}

class TripInTheWay extends Refusal {
  constructor(private readonly trip: StoredTrip) {
    super(409, 'trip_active', adviceOn(trip));
  }

  override get problem(): Problem {
    return { ...super.problem, tripId: this.trip.id, needsSupport: isHeldUp(this.trip) };
  }
}

async function activeTripIds({ db }: Services, userId: string): Promise<string[]> {
  const active = await db.orm
    .select({ id: trips.id })
    .from(trips)
    .where(and(eq(trips.userId, userId), isActive));
  return active.map(({ id }) => id);
}

/** In the order in which work moves on: an attempt ends in a trip or an order, and either can end in a refund. */
async function refuseUnfinishedBusiness(
  services: Services,
  userId: string,
  unanswered: string[],
): Promise<void> {
  const { orm } = services.db;
  if (await orm.$count(attempts, and(eq(attempts.userId, userId), eq(attempts.status, 'running'))))
    throw conflict(
      'work_in_progress',
      'We’re still working on a payment or a change of yours. Try again in a few minutes',
    );

  const [tripId] = await activeTripIds(services, userId);
  if (tripId && unanswered.includes(tripId)) throw carrierUnavailable();
  if (tripId) throw new TripInTheWay(await ownedTrip(services, userId, tripId));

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
export async function deleteAccount(services: Services, userId: string): Promise<void> {
  // Stored tracking can be two hours old, and the bags may have arrived since.
  const active = await activeTripIds(services, userId);
  const answered = await askCarrier(services, active);
  const unanswered = active.filter((id) => !answered.has(id));
  await services.db.transaction(async () => {
    await lockUser(services, userId);
    await refuseUnfinishedBusiness(services, userId, unanswered);
    await cancelSchedulesOf(services, userId);
    await markDeleted(services, eq(users.id, userId));
    await endEverySignIn(services, userId, 'account_deleted');
  });
}
