import { and, eq, isNotNull, or, type SQL } from 'drizzle-orm';
import type { Services } from '../../services';
import { drafts, isOpen, trips } from './tables';

type SavedAddress = { id: string; userId: string };

function uses(table: typeof trips | typeof drafts, { id, userId }: SavedAddress): SQL | undefined {
  return and(eq(table.userId, userId), or(eq(table.fromAddressId, id), eq(table.toAddressId, id)));
}

export async function isBeingPaidFor({ db }: Services, address: SavedAddress): Promise<boolean> {
  return (await db.orm.$count(drafts, and(uses(drafts, address), isNotNull(drafts.activity)))) > 0;
}

export async function hasOpenTrip({ db }: Services, address: SavedAddress): Promise<boolean> {
  return (await db.orm.$count(trips, and(uses(trips, address), isOpen))) > 0;
}
