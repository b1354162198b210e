import {
  addMinutes,
  isBookedTrip,
  LIMITS,
  shipDateOf,
  type Page,
  type Parcel,
  type PaymentStep,
  type Trip,
} from '@luggage/core';
import { and, desc, eq, getTableColumns, lt, not, sql, type SQL } from 'drizzle-orm';
import { attempts } from '../../checkout/tables';
import { idsBelow, PAGE_PROBE, toPage } from '../../db/paging';
import { statement, type Given } from '../../db/statement';
import { notFound } from '../../errors';
import { mails, type MailRow } from '../../mail/tables';
import type { Services } from '../../services';
import { parcelsOf } from './queries';
import { isActive, isBooked, trips, type ParcelRow, type TripRow } from './tables';

interface ViewRow extends Omit<TripRow, 'quotes'> {
  paymentStep: PaymentStep | null;
  mailStatus: MailRow['status'] | null;
  mailRecipient: string | null;
  mailSentAt: Date | null;
}

function viewStatement(
  where: SQL | undefined,
): ReturnType<typeof statement<Record<string, unknown>, ViewRow[]>> {
  const { quotes, ...columns } = getTableColumns(trips);
  const paymentStep = sql<PaymentStep | null>`case when ${trips.activity} = 'paying' then
    (select step from ${attempts} where ${attempts.subjectId} = ${trips.id} and ${attempts.status} = 'running') end`;
  return statement((orm, given: Given<Record<string, unknown>>) =>
    orm
      .select({
        ...columns,
        paymentStep,
        mailStatus: mails.status,
        mailRecipient: mails.recipient,
        mailSentAt: mails.sentAt,
      })
      .from(trips)
      .leftJoin(mails, eq(mails.id, trips.labelMailId))
      .where(and(eq(trips.userId, given('userId')), where))
      .orderBy(desc(trips.id))
      // Written out, so that the plan can be made once and still stop early.
      .limit(sql.raw(String(PAGE_PROBE)) as never),
  );
}

const given = (name: string): SQL => sql`${sql.placeholder(name)}`;
const below = lt(trips.id, given('below'));
const findOne = viewStatement(eq(trips.id, given('id')));
const findPage = {
  all: viewStatement(and(isBooked, below)),
  active: viewStatement(and(isActive, below)),
  past: viewStatement(and(isBooked, not(isActive), below)),
};

function toParcels(trip: ViewRow, rows: ParcelRow[]): Parcel[] {
  return trip.bags.map((bag, at) => {
    const row = isBookedTrip(trip.status) ? rows[at] : undefined;
    return {
      ...bag,
      id: row?.id ?? parcelId(trip.id, at + 1),
      tripId: trip.id,
      position: at + 1,
      status: row?.status ?? null,
      rateCents: row?.rateCents ?? null,
      shareCents: row?.shareCents ?? null,
      trackingNumber: row?.trackingNumber ?? null,
      labelUrl: row && row.status !== 'voided' ? `/api/parcels/${row.id}/label` : null,
      lastEventAt: row?.lastEvent?.occurredAt ?? null,
      lastEvent: row?.lastEvent ?? null,
    };
  });
}

/** Made from the trip's, so that a parcel has the same id before it has a row. */
export function parcelId(tripId: string, position: number): string {
  return `${tripId.slice(0, 14)}8${tripId.slice(15, -1)}${position.toString(16)}`;
}

function toLabelMail(trip: ViewRow, now: Date): Trip['labelMail'] {
  if (!trip.mailStatus || !trip.mailRecipient) return null;
  const { resentAt } = trip;
  // A resend that seems to lie ahead means that the clock was set back.
  const waits = resentAt !== null && resentAt <= addMinutes(now, 1) && trip.mailStatus !== 'failed';
  const resendAt = waits ? addMinutes(resentAt, LIMITS.resendMinutes) : now;
  return {
    state: trip.mailStatus,
    to: trip.mailRecipient,
    sentAt: trip.mailSentAt?.toISOString() ?? null,
    resendAt: resendAt > now ? resendAt.toISOString() : null,
  };
}

function toTrip({ carrier, clock }: Services, trip: ViewRow, rows: ParcelRow[]): Trip {
  const now = clock.now();
  const { price, collection, refundOwedCents } = trip;
  const pickup = collection.collection === 'pickup' ? collection : null;
  const dropoff = collection.collection === 'dropoff' ? collection : null;
  return {
    id: trip.id,
    userId: trip.userId,
    reference: trip.reference,
    status: trip.status,
    activity: trip.activity,
    paymentStep: trip.paymentStep,
    failure: trip.failure,
    fromAddressId: trip.fromAddressId,
    toAddressId: trip.toAddressId,
    from: trip.from,
    to: trip.to,
    timeZone: trip.timeZone,
    holdFor: trip.holdFor,
    needBy: trip.needBy,
    collection: collection.collection,
    shipDate: shipDateOf(collection),
    pickupDate: pickup?.pickupDate ?? null,
    readyTime: pickup?.readyTime ?? null,
    closeTime: pickup?.closeTime ?? null,
    pickupSpot: pickup?.pickupSpot ?? null,
    driverNote: pickup?.driverNote ?? null,
    pickupConfirmation: trip.pickupConfirmation,
    pickupMissed: trip.pickupMissed && trip.status === 'labeled',
    dropoffLocation: dropoff?.location ?? null,
    noPrinter: dropoff?.noPrinter ?? false,
    carrierName: carrier.identity.name,
    carrierNotice: carrier.identity.notice,
    serviceCode: price?.serviceCode ?? null,
    serviceName: price?.serviceName ?? null,
    estDeliveryDate: trip.estDeliveryDate,
    dueBy: price?.dueBy ?? null,
    subtotalCents: price?.subtotalCents ?? 0,
    pickupCents: price?.pickupCents ?? 0,
    coverageCents: price?.coverageCents ?? 0,
    discountCents: trip.discountCents,
    taxCents: trip.taxCents,
    totalCents: trip.totalCents,
    promoCode: trip.promoCode,
    paymentId: trip.paymentId,
    refund:
      refundOwedCents > 0
        ? {
            amountCents: refundOwedCents,
            state: trip.refundedCents >= refundOwedCents ? 'refunded' : 'pending',
          }
        : null,
    refundableCents: trip.status === 'labeled' ? trip.totalCents - refundOwedCents : 0,
    labelMail: toLabelMail(trip, now),
    checkedAt: trip.checkedAt?.toISOString() ?? null,
    asOf: now.toISOString(),
    createdAt: trip.createdAt.toISOString(),
    parcels: toParcels(trip, rows),
  };
}

export async function getTrip(services: Services, userId: string, id: string): Promise<Trip> {
  const [trip] = await findOne(services.db, { userId, id });
  if (!trip) throw notFound('trip');
  return toTrip(services, trip, await parcelsOf(services, [id]));
}

export async function listTrips(
  services: Services,
  userId: string,
  { scope, cursor }: { scope?: 'active' | 'past'; cursor?: string },
): Promise<Page<Trip>> {
  const { items, nextCursor } = toPage(
    await findPage[scope ?? 'all'](services.db, { userId, below: idsBelow(cursor) }),
  );
  const byTrip = new Map<string, ParcelRow[]>(items.map((trip) => [trip.id, []]));
  for (const parcel of await parcelsOf(services, [...byTrip.keys()])) byTrip.get(parcel.tripId)?.push(parcel);
  return { items: items.map((trip) => toTrip(services, trip, byTrip.get(trip.id) ?? [])), nextCursor };
}
