import { and, eq, isNotNull, or, type SQL } from 'drizzle-orm';
import type { Services } from '../../services';
import { isActive, isUnpaid, trips } from './tables';

type SavedAddress = { id: string; userId: string };

function uses(table: typeof trips, { id, userId }: SavedAddress): SQL | undefined {
  return and(eq(table.userId, userId), or(eq(table.fromAddressId, id), eq(table.toAddressId, id)));
}

export async function isBeingPaidFor({ db }: Services, address: SavedAddress): Promise<boolean> {
  return (await db.orm.$count(trips, and(uses(trips, address), isUnpaid, isNotNull(trips.activity)))) > 0;
}

export async function hasOpenTrip({ db }: Services, address: SavedAddress): Promise<boolean> {
  return (await db.orm.$count(trips, and(uses(trips, address), isActive))) > 0;
}
