import type { Problem } from '@luggage/core';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { stillWorking } from '../../checkout/attempts';
import { batchedWrite } from '../../db/batched';
import type { Database } from '../../db/database';
import { asTable, rowsStatement, statement, type Given } from '../../db/statement';
import { conflict } from '../../errors';
import type { Services } from '../../services';
import { findDraft, findTrip, ownedTrip, type StoredTrip } from './queries';
import { drafts, type DraftRow } from './tables';

/** What each quote writes anew. */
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
  'returnOf',
  'taxRatePpm',
  'quotes',
  'quotedAt',
] as const;
const ON_INSERT = [...QUOTED, 'id', 'userId', 'createdAt', 'revision', 'reference'] as const;

type Stored = Pick<DraftRow, (typeof ON_INSERT)[number]>;

const insertRows = rowsStatement((orm, rows: Given<Stored>[]) =>
  orm
    .insert(drafts)
    .values(rows.map((given) => given.columns(drafts, ON_INSERT)))
    .onConflictDoNothing()
    .returning({ id: drafts.id }),
);

const endQuotesOfRows = rowsStatement((orm, rows: Given<Pick<DraftRow, 'id' | 'userId'>>[]) => {
  const { from, columns } = asTable(rows, drafts, ['id', 'userId']);
  return orm
    .update(drafts)
    .set({ revision: sql`${drafts.revision} + 1`, quotes: null, failure: null })
    .from(from)
    .where(and(eq(drafts.id, columns.id), eq(drafts.userId, columns.userId), isNull(drafts.activity)))
    .returning({ id: drafts.id, revision: drafts.revision, reference: drafts.reference });
});

const updateRows = rowsStatement((orm, rows: Given<Stored>[]) => {
  const { from, columns } = asTable(rows, drafts, [...QUOTED, 'id', 'revision']);
  const { id, revision, ...quoted } = columns;
  return orm
    .update(drafts)
    .set(quoted)
    .from(from)
    .where(and(eq(drafts.id, id), eq(drafts.revision, revision)))
    .returning({ id: drafts.id });
});

const insert = batchedWrite('id', insertRows);
const endQuotes = batchedWrite('id', endQuotesOfRows);
const update = batchedWrite('id', updateRows);

/** Which draft a quote is for, and which of its quotes it is. */
export interface QuoteTarget extends Pick<DraftRow, 'id' | 'revision' | 'reference'> {
  isNew: boolean;
}

/** Ends the trip's earlier quotes before the carrier is asked, so that they end even if it never answers. */
export async function beginRequote(services: Services, userId: string, id: string): Promise<QuoteTarget> {
  const ended = await endQuotes(services.db, { id, userId });
  if (ended) return { ...ended, id, isNew: false };
  if (await findDraft(services, userId, id)) throw stillWorking();
  const { status, revision, reference } = await ownedTrip(services, userId, id);
  if (status !== 'scheduled') throw conflict('already_booked', 'This trip is already booked');
  return { id, revision: revision + 1, reference, isNew: true };
}

export async function storeQuotes(db: Database, draft: Stored & QuoteTarget): Promise<void> {
  if (!(await (draft.isNew ? insert : update)(db, draft)))
    throw conflict('quote_superseded', 'A newer quote for this trip has replaced this one');
}

/** The trip that a draft would replace. Only one with a reference can have one, which spares most a query. */
export async function tripBehind(
  services: Services,
  { id, userId, reference }: Pick<DraftRow, 'id' | 'userId' | 'reference'>,
): Promise<StoredTrip | undefined> {
  return reference ? findTrip(services, userId, id) : undefined;
}

/** What a trip keeps of its draft, beside what was agreed. */
export type DraftIdentity = Pick<
  DraftRow,
  'id' | 'userId' | 'reference' | 'revision' | 'createdAt' | 'returnOf'
>;

const remove = statement((orm, given: Given<{ id: string }>) => {
  const { id, userId, reference, revision, createdAt, returnOf } = drafts;
  return orm
    .delete(drafts)
    .where(eq(id, given('id')))
    .returning({ id, userId, reference, revision, createdAt, returnOf });
});

/** Deletes a draft that is becoming a trip, or whose scheduled trip has moved on. */
export async function takeDraft({ db }: Services, id: string): Promise<DraftIdentity | undefined> {
  return (await remove(db, { id }))[0];
}

/** After a failed payment. The reason is kept for an app that lost the answer. */
export async function freeDraft({ db }: Services, id: string, failure: Problem | null): Promise<void> {
  await db.orm.update(drafts).set({ activity: null, failure }).where(eq(drafts.id, id));
}
