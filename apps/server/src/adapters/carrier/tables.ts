import type { PickupSpot, Scan } from '@luggage/core';
import { bigint, boolean, date, index, jsonb, text, timestamp } from 'drizzle-orm/pg-core';
import { provider } from '../../db/columns';

export interface RecordedScan {
  kind: Scan['kind'];
  at: string;
}

export const carrierLabels = provider.table('labels', {
  reference: text().primaryKey(),
  sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
  trackingNumber: text().notNull().unique('labels_tracking_number'),
  fromZip: text().notNull(),
  toZip: text().notNull(),
  serviceCode: text().notNull(),
  shipDate: date().notNull(),
  collection: text().$type<'pickup' | 'dropoff'>().notNull(),
  /** The day on which it will be dropped off, if that has been moved. */
  dropoffDate: date(),
  // In the label's own row, so that one row lock decides between a scan and a void.
  scans: jsonb().$type<RecordedScan[]>().notNull().default([]),
  createdAt: timestamp({ withTimezone: true }).notNull(),
  voidedAt: timestamp({ withTimezone: true }),
});

export const carrierPickups = provider.table(
  'pickups',
  {
    reference: text().primaryKey(),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    confirmation: text().notNull(),
    // A refused request is kept too, so that repeating it gives the same answer on a later day.
    refusal: text(),
    labelReferences: text().array().notNull(),
    date: date().notNull(),
    readyTime: text().notNull(),
    spot: text().$type<PickupSpot>(),
    note: text(),
    /** The references of the updates made to it, so that a repeated one does not undo a later one. */
    updates: text().array().notNull().default([]),
    missed: boolean().notNull().default(false),
    dropoffDate: date(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    cancelledAt: timestamp({ withTimezone: true }),
  },
  (table) => [
    index('pickups_by_label').using('gin', table.labelReferences).with({ fastupdate: 'off' }),
    index('pickups_by_confirmation').on(table.confirmation),
  ],
);

export type LabelRecord = typeof carrierLabels.$inferSelect;
export type PickupRecord = typeof carrierPickups.$inferSelect;
