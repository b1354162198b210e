import { oldestFirst, type TrackingEvent } from '@luggage/core';
import { eq, sql } from 'drizzle-orm';
import { statement, type Given } from '../../db/statement';
import type { Services } from '../../services';
import { trackingEvents } from './tables';

const findEvents = statement((orm, given: Given<{ parcelId: string }>) =>
  orm
    .select()
    .from(trackingEvents)
    .where(eq(trackingEvents.parcelId, given('parcelId'))),
);

const insertEvents = statement((orm, given: Given<{ events: string }>) =>
  orm
    .insert(trackingEvents)
    .select(
      sql`select * from json_to_recordset(${given('events')}::text::json) as event
        ("parcelId" uuid, "occurredAt" timestamptz, code text, kind text, city text, state text, description text)`,
    )
    .onConflictDoNothing()
    .returning({ parcelId: trackingEvents.parcelId }),
);

export async function eventsOf({ db }: Services, parcelId: string): Promise<TrackingEvent[]> {
  const rows = await findEvents(db, { parcelId });
  return oldestFirst(
    rows.map(({ parcelId, occurredAt, ...event }) => ({ ...event, occurredAt: occurredAt.toISOString() })),
  );
}

/** Returns the parcels that have something new. */
export async function storeEvents(
  { db }: Services,
  events: (TrackingEvent & { parcelId: string })[],
): Promise<Set<string>> {
  const added = await insertEvents(db, { events: JSON.stringify(events) });
  return new Set(added.map(({ parcelId }) => parcelId));
}
