import {
  ACTIVE_TRIP_STATUSES,
  type Bag,
  type DropoffLocation,
  type HoldFor,
  type ParcelStatus,
  type PickupSpot,
  type PostalAddress,
  type Problem,
  type Quote,
  type QuotedTrip,
  type TrackingEvent,
  type Trip,
  type TripStatus,
} from '@luggage/core';
import { isNotNull, sql } from 'drizzle-orm';
import { boolean, date, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { bytes, document, moment } from '../../db/columns';
import { users } from '../../users/tables';

// Written out rather than passed as values, so that prepared statements can use the partial indexes.
export const isActive = sql.raw(
  `trips.status in (${ACTIVE_TRIP_STATUSES.map((status) => `'${status}'`).join(', ')})`,
);
export const isBooked = sql.raw(`trips.status <> 'quoted'`);
export const isUnpaid = sql.raw(`trips.status = 'quoted'`);

export type TripCollection =
  | {
      collection: 'pickup';
      pickupDate: string;
      readyTime: string;
      closeTime: string;
      pickupSpot: PickupSpot | null;
      driverNote: string | null;
    }
  | { collection: 'dropoff'; shipDate: string; location: DropoffLocation | null; noPrinter: boolean };

/** An unpaid trip is this row alone, so that a quote is one write. Its parcels get rows once it is paid. */
export const trips = pgTable(
  'trips',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    status: text().$type<TripStatus>().notNull().default('quoted'),
    /** Set while an attempt runs. Whatever else would change the trip is refused meanwhile. */
    activity: text().$type<NonNullable<Trip['activity']>>(),
    failure: document<Problem>(),
    /** Rises with each re-quote and each change of collection. It is part of every quote's id. */
    revision: integer().notNull().default(1),
    createdAt: moment().notNull(),

    fromAddressId: uuid().notNull(),
    toAddressId: uuid().notNull(),
    fromVersion: integer().notNull(),
    toVersion: integer().notNull(),
    from: document<PostalAddress>().notNull(),
    to: document<PostalAddress>().notNull(),
    timeZone: text().notNull(),
    bags: document<Bag[]>().notNull(),
    collection: document<TripCollection>().notNull(),
    needBy: date(),
    holdFor: document<HoldFor>(),
    taxRatePpm: integer().notNull(),
    /** The answer that holds the live quotes; `null` during a re-quote and once paid. */
    quotes: document<QuotedTrip>(),
    quotedAt: moment().notNull(),

    reference: text(),
    termsAcceptedAt: moment(),
    /** The quote that was paid for, with its itemised charges. */
    price: document<Quote>(),
    estDeliveryDate: date(),
    discountCents: integer().notNull().default(0),
    taxCents: integer().notNull().default(0),
    totalCents: integer().notNull().default(0),
    /** The pickup's part of the total. With the parcels' shares it adds up to `totalCents`. */
    pickupShareCents: integer().notNull().default(0),
    promoCode: text(),
    paymentId: uuid(),
    /** Everything that we have promised back, and how much of that the processor has confirmed. */
    refundOwedCents: integer().notNull().default(0),
    refundedCents: integer().notNull().default(0),

    pickupHandle: text(),
    pickupConfirmation: text(),
    pickupMissed: boolean().notNull().default(false),
    remindAt: moment(),
    missCheckAt: moment(),

    /** The latest label e-mail, and when it was asked for if it was a resend. */
    labelMailId: uuid(),
    resentAt: moment(),

    /** When the carrier last answered, and when the traveller last had us ask. */
    checkedAt: moment(),
    refreshedAt: moment(),
    nextPollAt: moment(),
  },
  (table) => [
    index('trips_unpaid').on(table.userId).where(isUnpaid),
    index('trips_unpaid_age').on(table.quotedAt).where(isUnpaid),
    index('trips_booked').on(table.userId, table.id).where(isBooked),
    index('trips_active').on(table.userId, table.id).where(isActive),
    index('trips_all_booked').on(table.id).where(isBooked),
    uniqueIndex('trips_reference').on(table.reference).where(isNotNull(table.reference)),
    index('trips_poll').on(table.nextPollAt).where(isNotNull(table.nextPollAt)),
    index('trips_remind').on(table.remindAt).where(isNotNull(table.remindAt)),
    index('trips_miss_check').on(table.missCheckAt).where(isNotNull(table.missCheckAt)),
  ],
);
export type TripRow = typeof trips.$inferSelect;

/** Its sizes, weight and value are the trip's `bags[position - 1]`. */
export const parcels = pgTable(
  'parcels',
  {
    id: uuid().primaryKey(),
    tripId: uuid()
      .notNull()
      .references(() => trips.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    status: text().$type<ParcelStatus>().notNull().default('labeled'),
    rateCents: integer().notNull(),
    shareCents: integer().notNull(),
    trackingNumber: text().notNull(),
    labelHandle: text().notNull(),
    labelReference: text().notNull(),
    lastEvent: document<TrackingEvent>(),
  },
  (table) => [
    uniqueIndex('parcels_trip').on(table.tripId, table.position),
    index('parcels_tracking').on(table.trackingNumber),
  ],
);
export type ParcelRow = typeof parcels.$inferSelect;

/** The carrier's PDF. It is deleted when the label is voided. */
export const labelFiles = pgTable('label_files', {
  parcelId: uuid()
    .primaryKey()
    .references(() => parcels.id, { onDelete: 'cascade' }),
  pdf: bytes().notNull(),
});
