import { and, eq, isNull, sql } from 'drizzle-orm';
import { stillWorking } from '../../checkout/attempts';
import type { Database } from '../../db/database';
import { statement, type Given } from '../../db/statement';
import { conflict } from '../../errors';
import type { Services } from '../../services';
import { ownedTrip } from './queries';
import { isUnpaid, trips, type TripRow } from './tables';

const QUOTED = [
  'fromAddressId',
  'toAddressId',
  'fromVersion',
  'toVersion',
  'from',
  'to',
  'timeZone',
  'bags',
  'collection',
  'needBy',
  'holdFor',
  'taxRatePpm',
  'quotes',
  'quotedAt',
] as const;
type QuotedRow = Pick<TripRow, (typeof QUOTED)[number] | 'id' | 'userId' | 'createdAt' | 'revision'>;
export const insertDraft = statement((orm, given: Given<QuotedRow>) =>
  orm.insert(trips).values(given.columns(trips, [...QUOTED, 'id', 'userId', 'createdAt'])),
);

const endQuotes = statement((orm, given: Given<{ id: string; userId: string }>) =>
  orm
    .update(trips)
    .set({ revision: sql`${trips.revision} + 1`, quotes: null, failure: null })
    .where(
      and(
        eq(trips.id, given('id')),
        sql`(${trips.userId} = ${given('userId')} and ${isUnpaid}) is true`,
        isNull(trips.activity),
      ),
    )
    .returning({ revision: trips.revision }),
);

const update = statement((orm, given: Given<QuotedRow>) =>
  orm
    .update(trips)
    .set(given.columns(trips, QUOTED))
    .where(and(eq(trips.id, given('id')), eq(trips.revision, given('revision'))))
    .returning({ id: trips.id }),
);

/** Ends the trip's earlier quotes before the carrier is asked, so that they end even if it never answers. */
export async function nextRevision(services: Services, userId: string, id: string): Promise<number> {
  const [ended] = await endQuotes(services.db, { id, userId });
  if (ended) return ended.revision;
  const { status } = await ownedTrip(services, userId, id);
  throw status === 'quoted' ? stillWorking() : conflict('already_booked', 'This trip is already booked');
}

export async function storeRequote(db: Database, row: QuotedRow): Promise<void> {
  if ((await update(db, row)).length === 0)
    throw conflict('quote_superseded', 'A newer quote for this trip has replaced this one');
}
