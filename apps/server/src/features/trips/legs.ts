// Keeps the two legs of a round trip in order.
import { earlyReturnProblem, hasEnded } from '@luggage/core';
import { and, eq, isNotNull, ne } from 'drizzle-orm';
import { stillWorking } from '../../checkout/attempts';
import { conflict } from '../../errors';
import type { Services } from '../../services';
import { findTrip, lockTrip, type StoredTrip } from './queries';
import { drafts, type TripRow } from './tables';

type Leg = Pick<TripRow, 'id' | 'userId' | 'returnOf' | 'returnTripId'>;
export type Dates = Pick<TripRow, 'shipDate' | 'estDeliveryDate'>;

export function refuseEarlyReturn(outboundDelivery: string, returnShipDate: string): void {
  const problem = earlyReturnProblem(outboundDelivery, returnShipDate);
  if (problem) throw conflict('return_too_early', problem);
}

/** Refuses dates for this leg that would have the return leave before the outbound trip arrives. */
export async function checkLegOrder(services: Services, leg: Leg, dates: Dates): Promise<void> {
  const otherId = leg.returnOf ?? leg.returnTripId;
  const other = otherId && (await findTrip(services, leg.userId, otherId));
  if (!other || hasEnded(other.status)) return;
  if (leg.returnOf) refuseEarlyReturn(other.estDeliveryDate, dates.shipDate);
  else refuseEarlyReturn(dates.estDeliveryDate, other.shipDate);
}

/** Locks a trip and its other leg. The outbound always goes first, so that two requests cannot deadlock. */
export async function lockLegs(
  services: Services,
  { id, returnOf }: Pick<Leg, 'id' | 'returnOf'>,
): Promise<{ trip: StoredTrip; other: StoredTrip | null }> {
  if (returnOf) return { other: await lockTrip(services, returnOf), trip: await lockTrip(services, id) };
  const trip = await lockTrip(services, id);
  return { trip, other: trip.returnTripId ? await lockTrip(services, trip.returnTripId) : null };
}

/** With the outbound trip locked. Work that is running on the other leg has dates that are not stored yet. */
export async function requireIdleOtherLeg(
  { db }: Services,
  { id, userId, returnOf }: Leg,
  other: StoredTrip | null,
): Promise<void> {
  const returnBeingPaid = and(
    eq(drafts.userId, userId),
    eq(drafts.returnOf, returnOf ?? id),
    ne(drafts.id, id),
    isNotNull(drafts.activity),
  );
  if (other?.activity || (await db.orm.$count(drafts, returnBeingPaid)) > 0) throw stillWorking();
}
