import type { TrackingEvent } from '@luggage/core';
import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../../db/columns';
import { parcels } from '../trips/tables';

/** The key is what makes two reports of one event the same. */
export const trackingEvents = pgTable(
  'tracking_events',
  {
    parcelId: uuid()
      .notNull()
      .references(() => parcels.id, { onDelete: 'cascade' }),
    occurredAt: moment().notNull(),
    code: text().notNull(),
    kind: text().$type<TrackingEvent['kind']>().notNull(),
    city: text(),
    state: text(),
    description: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.parcelId, table.occurredAt, table.code] })],
);
