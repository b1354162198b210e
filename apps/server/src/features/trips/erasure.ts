import { eq } from 'drizzle-orm';
import type { Services } from '../../services';
import { drafts, labels, parcels, trips } from './tables';

/** Parcels, labels, pickups and scans go with their trip. */
export async function eraseTrips({ db: { orm }, carrier }: Services, userId: string): Promise<void> {
  const bought = await orm
    .select({ reference: labels.reference })
    .from(labels)
    .innerJoin(parcels, eq(parcels.id, labels.parcelId))
    .innerJoin(trips, eq(trips.id, parcels.tripId))
    .where(eq(trips.userId, userId));
  await carrier.forget(bought.map(({ reference }) => reference));
  for (const table of [drafts, trips]) await orm.delete(table).where(eq(table.userId, userId));
}
