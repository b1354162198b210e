import type { CopyInput, Trip } from '@luggage/core';
import { and, eq, sql } from 'drizzle-orm';
import { newId } from '../../ids';
import type { Services } from '../../services';
import { newLinkToken } from './share-link';
import { copies, type CopyRow } from './tables';

/** A column for queries on trips, which spares each trip's answer a statement. */
export const COPY_LIST = sql<Trip['copyTo']>`(
  select coalesce(json_agg(json_build_object('email', email, 'labels', labels, 'stopped', stopped) order by copies.id), '[]')
  from copies where trip_id = trips.id and not removed)`;

export const isReceiving = and(eq(copies.removed, false), eq(copies.stopped, false));

/** The people who are on the trip and have not stopped its e-mails. */
export function copiesOf({ db }: Services, tripId: string): Promise<CopyRow[]> {
  return db.orm
    .select()
    .from(copies)
    .where(and(eq(copies.tripId, tripId), isReceiving))
    .orderBy(copies.id);
}

/** Inside a transaction, before the e-mails that they are to get are queued. */
export async function saveCopies({ db }: Services, tripId: string, wanted: CopyInput[]): Promise<void> {
  await db.orm.update(copies).set({ removed: true }).where(eq(copies.tripId, tripId));
  for (const { email, labels } of wanted)
    await db.orm
      .insert(copies)
      .values({ id: newId(), tripId, email, labels, stopToken: newLinkToken() })
      .onConflictDoUpdate({ target: [copies.tripId, copies.email], set: { labels, removed: false } });
}
