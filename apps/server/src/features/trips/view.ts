// A trip as the API shows it.
import {
  addMinutes,
  dateIn,
  isActiveTrip,
  LIMITS,
  netPaidCents,
  shipDateOf,
  sum,
  type Page,
  type Parcel,
  type PaymentStep,
  type Trip,
} from '@luggage/core';
import { and, desc, eq, lt, not, sql, type SQL } from 'drizzle-orm';
import { entriesColumn, refundOf, toLedgerEntry } from '../../checkout/ledger';
import { runningStep } from '../../checkout/records';
import type { LedgerRow } from '../../checkout/tables';
import { idsBelow, PAGE_PROBE, toPage } from '../../db/paging';
import { statement, type Given } from '../../db/statement';
import { notFound } from '../../errors';
import { mails, type MailRow } from '../../mail/tables';
import type { Services } from '../../services';
import { agreementOf, bagOf, collectionOf, costOf } from './agreement';
import { COPY_LIST } from './copies';
import { cancellingMoment, estimateOf, isPickupMissed, isUnderWay } from './progress';
import { currentPickup, findDraft, STORED_TRIP, type StoredParcel, type StoredTrip } from './queries';
import { shareUrlOf } from './share-link';
import { isOpen, trips, type DraftRow, type TripCollection, type TripRow } from './tables';

interface ShownTrip extends StoredTrip {
  entries: LedgerRow[];
  mail: Pick<MailRow, 'status' | 'recipient' | 'sentAt'> | null;
  copyTo: Trip['copyTo'];
}

const SHOWN_TRIP = {
  ...STORED_TRIP,
  entries: entriesColumn(sql`trips.id`),
  mail: { status: mails.status, recipient: mails.recipient, sentAt: mails.sentAt },
  copyTo: COPY_LIST,
};
const itsLabelMail = eq(mails.id, trips.labelMailId);

const findOne = statement((orm, given: Given<Pick<TripRow, 'id' | 'userId'>>) =>
  orm
    .select(SHOWN_TRIP)
    .from(trips)
    .leftJoin(mails, itsLabelMail)
    .where(and(eq(trips.id, given('id')), eq(trips.userId, given('userId')))),
);

function toParcel(parcel: StoredParcel, trip: TripRow): Parcel {
  const { id, tripId, position, status, rateCents, shareCents, label, lastEvent } = parcel;
  return {
    ...bagOf(parcel),
    id,
    tripId,
    position,
    status,
    rateCents,
    shareCents,
    trackingNumber: label?.trackingNumber ?? null,
    labelUrl: label?.hasFile ? `/api/parcels/${id}/label` : null,
    lastEventAt: lastEvent?.occurredAt ?? null,
    lastEvent,
    leftBehind: parcel.leftBehind && status === 'labeled',
    late: parcel.late && isUnderWay(parcel) && isActiveTrip(trip.status),
  };
}

function toLabelMail({ mail, resentAt }: ShownTrip, now: Date): Trip['labelMail'] {
  if (!mail) return null;
  // A resend that seems to lie ahead means that the clock was set back.
  const waits = resentAt !== null && resentAt <= addMinutes(now, 1) && mail.status !== 'failed';
  const resendAt = waits ? addMinutes(resentAt, LIMITS.resendMinutes) : now;
  return {
    state: mail.status,
    to: mail.recipient,
    sentAt: mail.sentAt?.toISOString() ?? null,
    resendAt: resendAt > now ? resendAt.toISOString() : null,
  };
}

/** What a draft shows. A trip adds its service, price and progress to it. */
function toUnpaidTrip(
  { carrier, payments: processor, clock }: Services,
  row: TripRow | DraftRow,
  collection: TripCollection,
): Trip {
  const pickup = collection.collection === 'pickup' ? collection : null;
  const dropoff = collection.collection === 'dropoff' ? collection : null;
  return {
    id: row.id,
    userId: row.userId,
    reference: row.reference,
    status: 'quoted',
    activity: row.activity,
    paymentStep: null,
    failure: row.failure,
    fromAddressId: row.fromAddressId,
    toAddressId: row.toAddressId,
    from: row.from,
    to: row.to,
    timeZone: row.timeZone,
    holdFor: row.holdFor,
    needBy: row.needBy,
    returnOf: row.returnOf,
    returnTripId: null,
    booksOn: null,
    paymentMethodRef: null,
    collection: collection.collection,
    shipDate: shipDateOf(collection),
    pickupDate: pickup?.pickupDate ?? null,
    readyTime: pickup?.readyTime ?? null,
    closeTime: pickup?.closeTime ?? null,
    pickupSpot: pickup?.pickupSpot ?? null,
    driverNote: pickup?.driverNote ?? null,
    pickupConfirmation: null,
    pickupMissed: false,
    pickupOutcome: null,
    pickupCancelPending: false,
    dropoffLocation: dropoff?.location ?? null,
    noPrinter: dropoff?.noPrinter ?? false,
    carrierName: carrier.identity.name,
    carrierNotice: carrier.identity.notice,
    paymentNotice: processor.identity.notice,
    serviceCode: null,
    serviceName: null,
    estDeliveryDate: null,
    dueBy: null,
    subtotalCents: 0,
    pickupCents: 0,
    coverageCents: 0,
    discountCents: 0,
    taxCents: 0,
    totalCents: 0,
    promoCode: null,
    paymentId: null,
    payments: [],
    refund: null,
    refundableCents: 0,
    labelMail: null,
    copyTo: [],
    shareUrl: null,
    cancelsOn: null,
    checkedAt: null,
    asOf: clock.now().toISOString(),
    createdAt: row.createdAt.toISOString(),
    parcels: [],
  };
}

export function draftToTrip(services: Services, draft: DraftRow): Trip {
  const unpriced = { status: null, rateCents: null, shareCents: null, trackingNumber: null, labelUrl: null };
  const untracked = { lastEventAt: null, lastEvent: null, leftBehind: false, late: false };
  return {
    ...toUnpaidTrip(services, draft, draft.collection),
    parcels: draft.bags.map((bag, at) => ({
      ...bag,
      ...unpriced,
      ...untracked,
      tripId: draft.id,
      position: at + 1,
    })),
  };
}

function toTrip(services: Services, trip: ShownTrip): Trip {
  const { price, status, entries } = trip;
  const shown = trip.parcels.filter(({ removed }) => !removed);
  const subtotalCents = sum(shown.map(({ rateCents }) => rateCents)) + price.pickupCents;
  const coverageCents = sum(shown.map((parcel) => parcel.coverageCents));
  const pickup = currentPickup(trip);
  const cancelsAt = cancellingMoment(trip);
  const [paidCents, costCents] = [netPaidCents(entries), costOf(agreementOf(trip))];
  return {
    ...toUnpaidTrip(services, trip, collectionOf(trip)),
    status,
    returnTripId: trip.returnTripId,
    booksOn: trip.booksOn,
    paymentMethodRef: trip.schedule?.paymentMethodRef ?? null,
    pickupConfirmation: pickup?.confirmation ?? null,
    pickupMissed: isPickupMissed(trip),
    pickupOutcome: pickup?.outcome ?? null,
    pickupCancelPending: trip.pickups.some(({ state }) => state === 'cancelling'),
    serviceCode: trip.serviceCode,
    serviceName: trip.serviceName,
    estDeliveryDate: estimateOf(trip, services.clock.now()),
    dueBy: trip.dueBy,
    subtotalCents,
    pickupCents: price.pickupCents,
    coverageCents,
    discountCents: price.discountCents,
    taxCents: price.taxCents,
    totalCents: subtotalCents + coverageCents - price.discountCents + price.taxCents,
    promoCode: trip.promoCode,
    paymentId: entries[0]?.paymentId ?? null,
    payments: entries.map(toLedgerEntry),
    // What was paid beyond the cost is waiting for an old label to be voided.
    refund: refundOf(entries, Math.max(0, paidCents - costCents)),
    refundableCents: status === 'labeled' ? Math.min(paidCents, costCents) : 0,
    labelMail: toLabelMail(trip, services.clock.now()),
    copyTo: trip.copyTo,
    shareUrl: shareUrlOf(services, trip),
    cancelsOn: cancelsAt && dateIn(cancelsAt, trip.timeZone),
    checkedAt: trip.checkedAt?.toISOString() ?? null,
    parcels: shown.map((parcel) => toParcel(parcel, trip)),
  };
}

async function withPaymentStep(services: Services, trip: Trip): Promise<Trip> {
  const paymentStep: PaymentStep | null =
    trip.activity === 'paying' ? await runningStep(services, trip.id) : null;
  return { ...trip, paymentStep };
}

export async function getTrip(services: Services, userId: string, id: string): Promise<Trip> {
  let rows = await findOne(services.db, { userId, id });
  if (rows.length === 0) {
    const draft = await findDraft(services, userId, id);
    if (draft) return withPaymentStep(services, draftToTrip(services, draft));
    // Its payment may have ended between the two reads.
    rows = await findOne(services.db, { userId, id });
  }
  if (!rows[0]) throw notFound('trip');
  return withPaymentStep(services, toTrip(services, rows[0]));
}

/** Newest first, and one more than a page. */
export async function findTrips(services: Services, where: SQL | undefined): Promise<Trip[]> {
  const query = services.db.orm.select(SHOWN_TRIP).from(trips).leftJoin(mails, itsLabelMail);
  const rows = await query.where(where).orderBy(desc(trips.id)).limit(PAGE_PROBE);
  return rows.map((row) => toTrip(services, row));
}

export async function listTrips(
  services: Services,
  userId: string,
  { scope, cursor }: { scope?: 'active' | 'past'; cursor?: string },
): Promise<Page<Trip>> {
  const inScope = scope && (scope === 'active' ? isOpen : not(isOpen));
  return toPage(
    await findTrips(services, and(eq(trips.userId, userId), inScope, lt(trips.id, idsBelow(cursor)))),
  );
}
