import { and, eq } from 'drizzle-orm';
import type { Services } from '../../services';
import { isBooked, isUnpaid, parcels, trips } from './tables';

export async function eraseTrips(services: Services, userId: string): Promise<void> {
  const { orm } = services.db;
  const labels = await orm
    .select({ reference: parcels.labelReference })
    .from(parcels)
    .innerJoin(trips, eq(trips.id, parcels.tripId))
    .where(and(eq(trips.userId, userId), isBooked));
  await services.carrier.forget(labels.map(({ reference }) => reference));
  // Booked and unpaid trips have an index each.
  for (const part of [isBooked, isUnpaid]) await orm.delete(trips).where(and(eq(trips.userId, userId), part));
}
