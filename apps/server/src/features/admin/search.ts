import { emailAddress } from '@luggage/core';
import { and, eq, inArray, or, type SQL } from 'drizzle-orm';
import type { Services } from '../../services';
import { findUserByEmail } from '../../users/users';
import { isPlaced, orders } from '../shop/tables';
import { drafts, labels, parcels, trips } from '../trips/tables';

export type Matches = Record<'order' | 'trip', SQL | undefined> & { draft?: SQL };

const SPACES = /[\s\p{Cf}]/gu;

/** Every search is an exact match on an index, so its cost does not grow with the tables. `null` matches nothing. */
export async function matchesOf(services: Services, search: string | null): Promise<Matches | null> {
  if (!search) return { order: isPlaced, trip: undefined };

  if (search.includes('@')) {
    const user = await findUserByEmail(
      services,
      emailAddress.safeParse(search.replace(SPACES, '')).data ?? '',
    );
    if (!user) return null;
    return {
      order: and(eq(orders.userId, user.id), isPlaced),
      trip: eq(trips.userId, user.id),
    };
  }

  const code = search
    .replace(SPACES, '')
    .replace(/[\p{Pd}#]/gu, '')
    .toUpperCase();
  const reference = `${code.slice(0, 2)}-${code.slice(2)}`;
  const tracked = await services.db.orm
    .select({ tripId: parcels.tripId })
    .from(parcels)
    .innerJoin(labels, eq(labels.parcelId, parcels.id))
    .where(eq(labels.trackingNumber, code));
  // A reference also finds a failed payment, since a stuck hold points at one.
  return {
    order: eq(orders.reference, reference),
    draft: eq(drafts.reference, reference),
    trip: or(
      eq(trips.reference, reference),
      inArray(
        trips.id,
        tracked.map(({ tripId }) => tripId),
      ),
    ),
  };
}
