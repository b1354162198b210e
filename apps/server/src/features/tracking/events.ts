import { oldestFirst, type TrackingEvent } from '@luggage/core';
import { sql } from 'drizzle-orm';
import { statement, type Given } from '../../db/statement';
import type { Services } from '../../services';
import { trackingEvents } from './tables';

const findEvents = statement((orm, given: Given<{ parcelIds: readonly string[] }>) =>
  orm
    .select()
    .from(trackingEvents)
    .where(sql`${trackingEvents.parcelId} = any(${given('parcelIds')}::uuid[])`),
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

/** Each of these parcels' events, oldest first. */
async function timelinesOf(
  { db }: Services,
  parcelIds: readonly string[],
): Promise<Map<string, TrackingEvent[]>> {
  const found = new Map(parcelIds.map((id): [string, TrackingEvent[]] => [id, []]));
  for (const { parcelId, occurredAt, ...event } of found.size > 0 ? await findEvents(db, { parcelIds }) : [])
    found.get(parcelId)?.push({ ...event, occurredAt: occurredAt.toISOString() });
  return new Map([...found].map(([id, events]) => [id, oldestFirst(events)]));
}

export async function eventsOf(services: Services, parcelId: string): Promise<TrackingEvent[]> {
  return (await timelinesOf(services, [parcelId])).get(parcelId) ?? [];
}

/** Returns the whole timeline of each parcel that has something new. */
export async function storeEvents(
  services: Services,
  events: (TrackingEvent & { parcelId: string })[],
): Promise<Map<string, TrackingEvent[]>> {
  const added = await insertEvents(services.db, { events: JSON.stringify(events) });
  return timelinesOf(
    services,
    added.map(({ parcelId }) => parcelId),
  );
}
