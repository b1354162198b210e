import {
  formatTown,
  sum,
  type Trip,
  type Order,
  type OrderRecord,
  type Page,
  type RecordQuery,
  type TripRecord,
} from '@luggage/core';
import { and, desc, inArray, lt } from 'drizzle-orm';
import { idsBelow, PAGE_PROBE, toPage } from '../../db/paging';
import type { Services } from '../../services';
import { isPlaced, orders } from '../shop/tables';
import { toOrders } from '../shop/view';
import { drafts, trips } from '../trips/tables';
import { draftToTrip, findTrips } from '../trips/view';
import { historiesOf } from './history';
import { peopleOf } from './names';
import { matchesOf, newestMatches, type Matches } from './search';

/** Without the gate code, other people's e-mail addresses and the tracking link, which staff have no use for. */
export function forStaff(trip: Trip): Trip {
  return { ...trip, driverNote: null, copyTo: [], shareUrl: null };
}

function tripSummary(trip: Trip): Omit<TripRecord, 'id' | 'traveller' | 'history'> {
  const { reference, status, shipDate, serviceName, pickupConfirmation, totalCents } = trip;
  const refunded = trip.payments.filter(({ kind, pending }) => kind === 'refund' && !pending);
  return {
    kind: 'trip',
    trip: forStaff(trip),
    reference,
    status,
    fromTown: formatTown(trip.from),
    toTown: formatTown(trip.to),
    shipDate,
    serviceName,
    pickupConfirmation,
    totalCents,
    paymentNotice: trip.paymentNotice,
    refundOwedCents: trip.refund?.amountCents ?? 0,
    refundedCents: sum(refunded.map(({ amountCents }) => amountCents)),
    parcels: trip.parcels.flatMap(({ trackingNumber, status }) =>
      trackingNumber && status ? { trackingNumber, status } : [],
    ),
  };
}

async function matchingTrips(services: Services, matches: Matches | null, below: string): Promise<Trip[]> {
  const scope = lt(trips.id, below);
  if (!matches) return findTrips(services, scope);
  const ids = await newestMatches(services, trips, matches.trip, scope);
  if (ids.length > 0) return findTrips(services, inArray(trips.id, ids));
  const unpaidIds = await newestMatches(services, drafts, matches.draft, lt(drafts.id, below));
  const unpaid = await services.db.orm.select().from(drafts).where(inArray(drafts.id, unpaidIds));
  return unpaid.map((draft) => draftToTrip(services, draft));
}

const STAGES = { ready_to_ship: ['paid', 'balance_paid'], deposit_paid: ['deposit_paid'] } as const;

async function matchingOrders(
  services: Services,
  matches: Matches | null,
  below: string,
  stage: RecordQuery['stage'],
): Promise<Order[]> {
  const scope = and(lt(orders.id, below), stage && inArray(orders.status, STAGES[stage]));
  const wanted = matches
    ? inArray(orders.id, await newestMatches(services, orders, matches.order, scope))
    : and(scope, isPlaced);
  const query = services.db.orm.select().from(orders).where(wanted);
  return toOrders(services, await query.orderBy(desc(orders.id)).limit(PAGE_PROBE));
}

/** Ids sort by age across both tables, so one cursor pages the two together. */
export async function listRecords(
  services: Services,
  { kind, stage, search, cursor }: RecordQuery,
): Promise<Page<OrderRecord | TripRecord>> {
  const matches = search ? await matchesOf(services, search) : null;
  const below = idsBelow(cursor);
  const found = await Promise.all([
    kind === 'trip' ? [] : matchingOrders(services, matches, below, stage),
    kind === 'order' || stage ? [] : matchingTrips(services, matches, below),
  ]);
  const { items, nextCursor } = toPage(found.flat().sort((one, other) => (one.id < other.id ? 1 : -1)));
  const ids = items.map(({ id }) => id);
  const [person, history] = await Promise.all([
    peopleOf(
      services,
      items.map(({ userId }) => userId),
    ),
    historiesOf(services, ids),
  ]);
  return {
    nextCursor,
    items: items.map((row) => ({
      id: row.id,
      traveller: person(row.userId),
      history: history(row.id),
      ...('lines' in row ? { kind: 'order', order: row } : tripSummary(row)),
    })),
  };
}
