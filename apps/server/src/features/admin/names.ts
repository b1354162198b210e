import type { Person } from '@luggage/core';
import { and, inArray, isNull } from 'drizzle-orm';
import type { Services } from '../../services';
import { users } from '../../users/tables';
import { orders } from '../shop/tables';
import { drafts, trips } from '../trips/tables';

// Each reads what a whole page needs at once, and returns a look-up.

export async function peopleOf({ db }: Services, userIds: string[]): Promise<(userId: string) => Person> {
  const rows = await db.orm
    .select({ id: users.id, name: users.name, email: users.email })
    .from(users)
    .where(and(inArray(users.id, userIds), isNull(users.deletedAt)));
  const people = new Map(rows.map(({ id, ...person }) => [id, person]));
  return (userId) => people.get(userId) ?? null;
}

export async function referencesOf(
  { db }: Services,
  subjectIds: string[],
): Promise<(subjectId: string) => string | null> {
  const found = await Promise.all(
    [trips, drafts, orders].map((table) =>
      db.orm
        .select({ id: table.id, reference: table.reference })
        .from(table)
        .where(inArray(table.id, subjectIds)),
    ),
  );
  const references = new Map(found.flat().map(({ id, reference }) => [id, reference]));
  return (subjectId) => references.get(subjectId) ?? null;
}
