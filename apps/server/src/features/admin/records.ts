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
import { and, desc, lt } from 'drizzle-orm';
import { idsBelow, PAGE_PROBE, toPage } from '../../db/paging';
import type { Services } from '../../services';
import { markShipped, requestBalance } from '../shop/staff';
import { orders } from '../shop/tables';
import { toOrders } from '../shop/view';
import { drafts, trips } from '../trips/tables';
import { draftToTrip, findTrips } from '../trips/view';
import { historiesOf, recordAction } from './history';
import { peopleOf } from './names';
import { matchesOf, type Matches } from './search';

/** Leaves out streets, phone numbers and gate codes, which staff have no use for. */
function tripSummary(trip: Trip): Omit<TripRecord, 'id' | 'traveller' | 'history'> {
  const { reference, status, shipDate, serviceName, pickupConfirmation, totalCents } = trip;
  const refunded = trip.payments.filter(({ kind, pending }) => kind === 'refund' && !pending);
  return {
    kind: 'trip',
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

async function matchingTrips(services: Services, matches: Matches, below: string): Promise<Trip[]> {
  const booked = await findTrips(services, and(matches.trip, lt(trips.id, below)));
  if (booked.length > 0 || !matches.draft) return booked;
  const unpaid = await services.db.orm
    .select()
    .from(drafts)
    .where(and(matches.draft, lt(drafts.id, below)));
  return unpaid.map((draft) => draftToTrip(services, draft));
}

/** Ids sort by age across both tables, so one cursor pages the two together. */
export async function listRecords(
  services: Services,
  { kind, search, cursor }: RecordQuery,
): Promise<Page<OrderRecord | TripRecord>> {
  const { orm } = services.db;
  const matches = await matchesOf(services, search);
  if (!matches) return toPage([]);
  const below = idsBelow(cursor);
  const [orderRows, tripRows] = await Promise.all([
    kind === 'trip'
      ? []
      : orm
          .select()
          .from(orders)
          .where(and(matches.order, lt(orders.id, below)))
          .orderBy(desc(orders.id))
          .limit(PAGE_PROBE),
    kind === 'order' ? [] : matchingTrips(services, matches, below),
  ]);
  const { items, nextCursor } = toPage(
    [...(await toOrders(services, orderRows)), ...tripRows].sort((one, other) =>
      one.id < other.id ? 1 : -1,
    ),
  );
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

const ORDER_ACTIONS = { ship: markShipped, request_balance: requestBalance };

export function actOnOrder(
  services: Services,
  staffId: string,
  orderId: string,
  action: keyof typeof ORDER_ACTIONS,
): Promise<Order> {
  return services.db.transaction(async () => {
    const order = await ORDER_ACTIONS[action](services, orderId);
    await recordAction(services, { staffId, action, subjectKind: 'order', subjectId: orderId, flagId: null });
    return order;
  });
}
