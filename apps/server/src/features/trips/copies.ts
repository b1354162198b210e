import { randomBytes } from 'node:crypto';
import type { CopyInput, Trip } from '@luggage/core';
import { eq, sql } from 'drizzle-orm';
import { newId } from '../../ids';
import type { Services } from '../../services';
import { copies, type TripRow } from './tables';

/** A column for queries on trips, which spares each trip's answer a statement. */
export const COPY_LIST = sql<Trip['copyTo']>`(
  select coalesce(json_agg(json_build_object('email', email, 'labels', labels, 'stopped', stopped) order by copies.id), '[]')
  from copies where trip_id = trips.id and not removed)`;

/** Inside a transaction, before the e-mails that they are to get are queued. */
export async function saveCopies(
  { db }: Services,
  { id: tripId }: Pick<TripRow, 'id' | 'userId'>,
  wanted: CopyInput[],
): Promise<void> {
  await db.orm.update(copies).set({ removed: true }).where(eq(copies.tripId, tripId));
  for (const { email, labels } of wanted)
    await db.orm
      .insert(copies)
      .values({ id: newId(), tripId, email, labels, stopToken: randomBytes(16).toString('base64url') })
      .onConflictDoUpdate({ target: [copies.tripId, copies.email], set: { labels, removed: false } });
}
