import {
  ACTIVE_TRIP_STATUSES,
  type Bag,
  type Discount,
  type DropoffLocation,
  type HoldFor,
  type ParcelStatus,
  type PickupSpot,
  type PostalAddress,
  type PriceLine,
  type Problem,
  type QuotedTrip,
  type TrackingEvent,
  type Trip,
  type TripStatus,
} from '@luggage/core';
import { isNotNull, sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  numeric,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { bytes, document, moment } from '../../db/columns';
import { searchIndex, TRIP_WORDS } from '../../db/search-terms';
import { users } from '../../users/tables';

const listOf = (statuses: readonly string[]): string => statuses.map((status) => `'${status}'`).join(', ');

// Written out rather than passed as values, so that prepared statements can use the partial index.
/** Its labels are bought, and it has not ended. */
export const isActive = sql.raw(`trips.status in (${listOf(ACTIVE_TRIP_STATUSES)})`);
/** Active or scheduled. */
export const isOpen = sql.raw(`trips.status in (${listOf(['scheduled', ...ACTIVE_TRIP_STATUSES])})`);

export interface Dropoff {
  location: DropoffLocation | null;
  noPrinter: boolean;
}

export type TripCollection =
  | {
      collection: 'pickup';
      pickupDate: string;
      readyTime: string;
      closeTime: string;
      pickupSpot: PickupSpot | null;
      driverNote: string | null;
    }
  | ({ collection: 'dropoff'; shipDate: string } & Dropoff);

/** What a draft and a trip both hold. The addresses are copies, which later edits do not change. */
const journeyColumns = {
  id: uuid().primaryKey(),
  userId: uuid()
    .notNull()
    .references(() => users.id),
  /** Given when payment opens. */
  reference: text(),
  /** Set while an attempt runs. Whatever else would change the row is refused meanwhile. */
  activity: text().$type<NonNullable<Trip['activity']>>(),
  failure: document<Problem>(),
  /** Rises with each re-quote and each change. It is part of every quote's id. */
  revision: integer().notNull().default(1),
  createdAt: moment().notNull(),
  fromAddressId: uuid().notNull(),
  toAddressId: uuid().notNull(),
  from: document<PostalAddress>().notNull(),
  to: document<PostalAddress>().notNull(),
  timeZone: text().notNull(),
  needBy: date(),
  holdFor: document<HoldFor>(),
  /** The outbound trip, if this is a return. */
  returnOf: uuid(),
};

/**
 * A trip that is only quoted: one row, so that a quote is one write. Paying or scheduling turns it into a trip with
 * the same id. A scheduled trip that is quoted again has both.
 */
export const drafts = pgTable(
  'drafts',
  {
    ...journeyColumns,
    fromVersion: integer().notNull(),
    toVersion: integer().notNull(),
    bags: document<(Bag & { id: string })[]>().notNull(),
    collection: document<TripCollection>().notNull(),
    taxRatePpm: integer().notNull(),
    /** The answer that holds the live quotes; `null` during a re-quote. */
    quotes: document<QuotedTrip>(),
    quotedAt: moment().notNull(),
  },
  (table) => [
    index('drafts_user').on(table.userId),
    index('drafts_age').on(table.quotedAt),
    uniqueIndex('drafts_reference').on(table.reference).where(isNotNull(table.reference)),
  ],
);
export type DraftRow = typeof drafts.$inferSelect;

/** The terms of a price, and the parts of it that no parcel owns. */
export interface TripPrice {
  taxRatePpm: number;
  /** The promo code's terms as they were agreed. */
  discount: Discount | null;
  discountCents: number;
  taxCents: number;
  pickupCents: number;
  /** The pickup's part of the total. With the parcels' shares it adds up to the total. */
  pickupShareCents: number;
  /** The fee is still in the total, but has been given back. */
  pickupRefunded: boolean;
  /** What a trip that staff closed costs in the end, whatever its bags did. */
  settledCents?: number;
}

/** What a trip holds until it books itself. */
export interface Schedule {
  paymentMethodRef: string;
  /** The latest of its e-mails that has been queued. */
  told: 'plan' | 'coming_charge' | 'failure' | 'reminder';
  /** After a failure: when its one reminder is due. */
  remindAt?: string;
  /** A lower total that we may charge once this e-mail has been sent. */
  lowerPrice?: { totalCents: number; mailId: string };
}

/** A trip that was paid for or scheduled. */
export const trips = pgTable(
  'trips',
  {
    ...journeyColumns,
    status: text().$type<TripStatus>().notNull(),
    termsAcceptedAt: moment(),
    returnTripId: uuid(),
    /** While it is scheduled, the day on which it books itself. */
    booksOn: date(),
    schedule: document<Schedule>(),

    /** The latest day that bags were to be handed over. */
    shipDate: date().notNull(),
    /** `null` when the bags are picked up: the trip's latest pickup then has the details. */
    dropoff: document<Dropoff>(),
    serviceCode: text().notNull(),
    serviceName: text().notNull(),
    estDeliveryDate: date().notNull(),
    dueBy: text(),
    price: document<TripPrice>().notNull(),
    promoCode: text(),
    /** The other leg, if the two took one use of the code between them. */
    promoSharedWith: uuid(),
    /** Of its tracking link. */
    shareToken: text(),
    /** When the traveller was told that it will be cancelled unless something is scanned. */
    warnedAt: moment(),
    endedAt: moment(),

    /** The latest label e-mail, and when it was asked for if it was a resend. */
    labelMailId: uuid(),
    resentAt: moment(),
    /** When the carrier last answered, and when the traveller last had us ask. */
    checkedAt: moment(),
    refreshedAt: moment(),

    /** When each sweep is next due. */
    nextPollAt: moment(),
    remindAt: moment(),
    handoverCheckAt: moment(),
    scheduleDueAt: moment(),
    cancelAt: moment(),
    purgeAt: moment(),
  },
  (table) => [
    index('trips_user').on(table.userId, table.id),
    index('trips_open').on(table.userId, table.id).where(isOpen),
    uniqueIndex('trips_reference').on(table.reference),
    index('trips_poll').on(table.nextPollAt).where(isNotNull(table.nextPollAt)),
    index('trips_remind').on(table.remindAt).where(isNotNull(table.remindAt)),
    index('trips_handover_check').on(table.handoverCheckAt).where(isNotNull(table.handoverCheckAt)),
    index('trips_schedule_due').on(table.scheduleDueAt).where(isNotNull(table.scheduleDueAt)),
    searchIndex('trips_search', TRIP_WORDS),
    index('trips_cancel').on(table.cancelAt).where(isNotNull(table.cancelAt)),
    index('trips_purge').on(table.purgeAt).where(isNotNull(table.purgeAt)),
    uniqueIndex('trips_share_token').on(table.shareToken).where(isNotNull(table.shareToken)),
  ],
);
export type TripRow = typeof trips.$inferSelect;

const TWO_DECIMALS = { precision: 6, scale: 2, mode: 'number' } as const;

export const parcels = pgTable(
  'parcels',
  {
    id: uuid().primaryKey(),
    tripId: uuid()
      .notNull()
      .references(() => trips.id, { onDelete: 'cascade' }),
    /** Its number, from 1, which it keeps when others are removed. */
    position: integer().notNull(),

    kind: text().$type<Bag['kind']>().notNull(),
    bagModelId: uuid(),
    packaging: text().$type<Bag['packaging']>(),
    nickname: text(),
    lengthIn: numeric(TWO_DECIMALS).notNull(),
    widthIn: numeric(TWO_DECIMALS).notNull(),
    heightIn: numeric(TWO_DECIMALS).notNull(),
    weightLb: numeric(TWO_DECIMALS).notNull(),
    declaredValueCents: integer().notNull(),
    coverage: boolean().notNull(),

    /** The carrier's itemised price, which adds up to `rateCents`. */
    charges: document<PriceLine[]>().notNull(),
    rateCents: integer().notNull(),
    coverageCents: integer().notNull(),
    /** Its part of the total, after discount, coverage and tax. */
    shareCents: integer().notNull(),

    /** Both are `null` while the trip is scheduled. */
    status: text().$type<ParcelStatus>(),
    labelId: uuid(),
    lastEvent: document<TrackingEvent>(),
    firstScanAt: moment(),
    /** The others were handed over without it. */
    leftBehind: boolean().notNull().default(false),
    /** It was left behind and has a new day, which can still be changed. */
    following: boolean().notNull().default(false),
    /** Under way, and a business day past its estimate. */
    late: boolean().notNull().default(false),
    /** Taken off the trip by a change. It no longer shows, and is no part of the price. */
    removed: boolean().notNull().default(false),
  },
  (table) => [uniqueIndex('parcels_trip').on(table.tripId, table.position)],
);
export type ParcelRow = typeof parcels.$inferSelect;

/** One purchase from the carrier. A parcel has at most one that is live. */
export const labels = pgTable(
  'labels',
  {
    id: uuid().primaryKey(),
    parcelId: uuid()
      .notNull()
      .references(() => parcels.id, { onDelete: 'cascade' }),
    /** `voiding` until the carrier confirms. */
    state: text().$type<'live' | 'voiding' | 'void'>().notNull(),
    /** Ours, under which it was bought. */
    reference: text().notNull(),
    handle: text().notNull(),
    trackingNumber: text().notNull(),
    /** As printed on it. */
    shipDate: date().notNull(),
    /** The carrier's PDF, which goes as soon as the label is given up. */
    pdf: bytes(),
  },
  (table) => [index('labels_parcel').on(table.parcelId), index('labels_tracking').on(table.trackingNumber)],
);
export type LabelRow = typeof labels.$inferSelect;

/** One visit by a driver. A trip's latest is the one with the highest id. */
export const pickups = pgTable(
  'pickups',
  {
    id: uuid().primaryKey(),
    tripId: uuid()
      .notNull()
      .references(() => trips.id, { onDelete: 'cascade' }),
    /** `planned` on a scheduled trip, and `cancelling` until the carrier confirms. */
    state: text().$type<'planned' | 'booked' | 'cancelling' | 'cancelled'>().notNull(),
    /** Known once its window has closed. */
    outcome: text().$type<'made' | 'missed'>(),
    date: date().notNull(),
    readyTime: text().notNull(),
    closeTime: text().notNull(),
    spot: text().$type<PickupSpot>(),
    note: text(),
    parcelIds: uuid().array().notNull(),
    handle: text(),
    confirmation: text(),
  },
  (table) => [index('pickups_trip').on(table.tripId), index('pickups_confirmation').on(table.confirmation)],
);
export type PickupRow = typeof pickups.$inferSelect;

/** Someone else who gets a trip's e-mails. */
export const copies = pgTable(
  'copies',
  {
    id: uuid().primaryKey(),
    tripId: uuid()
      .notNull()
      .references(() => trips.id, { onDelete: 'cascade' }),
    email: text().notNull(),
    labels: boolean().notNull(),
    /** In the link that stops the e-mails. */
    stopToken: text().notNull(),
    stopped: boolean().notNull().default(false),
    /** Taken off the list. The row stays, so that adding the person again cannot undo a stop. */
    removed: boolean().notNull().default(false),
  },
  (table) => [
    uniqueIndex('copies_trip').on(table.tripId, table.email),
    uniqueIndex('copies_stop_token').on(table.stopToken),
  ],
);
export type CopyRow = typeof copies.$inferSelect;
