import { emailAddress, plainCharacters } from '@luggage/core';
import { readPhone } from '@luggage/core/typed-address';
import { and, arrayContains, desc, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import { PAGE_PROBE } from '../../db/paging';
import { EMAIL_TRIGRAMS, ORDER_WORDS, TRIP_WORDS, USER_WORDS, wordsOf } from '../../db/search-terms';
import type { Services } from '../../services';
import { users } from '../../users/tables';
import { findUserByEmail } from '../../users/users';
import { isPlaced, orders } from '../shop/tables';
import { drafts, labels, parcels, pickups, trips } from '../trips/tables';

/** The ways in which a row can match. Each has an index, and is asked by itself so that the index is used. */
export type Matches = Record<'order' | 'trip' | 'draft', (SQL | undefined)[]>;

/** From this many matches on, it is quicker to read the newest rows until a page is full. */
const MANY_MATCHES = 2_000;

function emailHolds(part: string): SQL | undefined {
  if (part.length < 3) return undefined;
  const trigrams = Array.from({ length: part.length - 2 }, (_, at) => sql`${part.slice(at, at + 3)}`);
  return sql`(${EMAIL_TRIGRAMS} @> array[${sql.join(trigrams, sql`, `)}]::text[] and strpos(${users.email}, ${part}) > 0)`;
}

export async function matchesOf(services: Services, search: string): Promise<Matches> {
  const { orm } = services.db;
  const text = plainCharacters(search);
  if (!/[\p{L}\p{N}]/u.test(text)) return { order: [], trip: [], draft: [] };

  const unspaced = text.replaceAll(' ', '');
  const email = emailAddress.safeParse(unspaced).data;
  const owner = email && (await findUserByEmail(services, email));
  if (owner)
    return {
      order: [and(eq(orders.userId, owner.id), isPlaced)],
      trip: [eq(trips.userId, owner.id)],
      draft: [],
    };

  const words = wordsOf(sql`${readPhone(text)?.phone ?? text}::text`);
  const accounts = orm
    .select({ id: users.id })
    .from(users)
    .where(or(arrayContains(USER_WORDS, words), emailHolds(unspaced.toLowerCase())));
  const code = unspaced.replace(/[-#]/g, '').toUpperCase();
  const references = [`${code.slice(0, 2)}-${code.slice(2)}`, `LS-${code}`, `OR-${code}`];
  const tracked = orm
    .select({ id: parcels.tripId })
    .from(parcels)
    .innerJoin(labels, eq(labels.parcelId, parcels.id))
    .where(eq(labels.trackingNumber, code));
  const pickedUp = orm
    .select({ id: pickups.tripId })
    .from(pickups)
    .where(inArray(pickups.confirmation, [code, unspaced.toUpperCase()]));
  // A reference also finds a failed payment, since a stuck hold points at one.
  return {
    order: [
      or(inArray(orders.reference, references), eq(orders.trackingNumber, code)),
      and(arrayContains(ORDER_WORDS, words), isPlaced),
      and(inArray(orders.userId, accounts), isPlaced),
    ],
    trip: [
      inArray(trips.reference, references),
      inArray(trips.id, tracked.unionAll(pickedUp)),
      arrayContains(TRIP_WORDS, words),
      inArray(trips.userId, accounts),
    ],
    draft: [inArray(drafts.reference, references)],
  };
}

/** A page's worth of the newest rows within `scope` that match in any way. */
export async function newestMatches(
  { db }: Services,
  table: typeof orders | typeof trips | typeof drafts,
  ways: (SQL | undefined)[],
  scope: SQL | undefined,
): Promise<string[]> {
  const found = await Promise.all(
    ways.map(async (way) => {
      const query = db.orm.select({ id: table.id }).from(table).where(and(way, scope)).$dynamic();
      // Unsorted first: asked for the newest, PostgreSQL may read the whole table in order for a rare word.
      const some = await query.limit(MANY_MATCHES);
      return some.length < MANY_MATCHES ? some : query.orderBy(desc(table.id)).limit(PAGE_PROBE);
    }),
  );
  const ids = new Set(found.flat().map(({ id }) => id));
  return [...ids].sort().slice(-PAGE_PROBE);
}
