import {
  formatTown,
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
import { toOrder } from '../shop/view';
import { parcelsOf } from '../trips/queries';
import { trips, type ParcelRow, type TripRow } from '../trips/tables';
import { historiesOf, recordAction } from './history';
import { peopleOf } from './names';
import { matchesOf } from './search';

/** Leaves out streets, phone numbers and gate codes, which staff have no use for. */
function tripSummary(trip: TripRow, parcels: ParcelRow[]): Omit<TripRecord, 'id' | 'traveller' | 'history'> {
  const { collection } = trip;
  return {
    kind: 'trip',
    reference: trip.reference,
    status: trip.status,
    fromTown: formatTown(trip.from),
    toTown: formatTown(trip.to),
    shipDate: collection.collection === 'pickup' ? collection.pickupDate : collection.shipDate,
    serviceName: trip.price?.serviceName ?? null,
    pickupConfirmation: trip.pickupConfirmation,
    totalCents: trip.totalCents,
    refundOwedCents: trip.refundOwedCents,
    refundedCents: trip.refundedCents,
    parcels: parcels
      .filter(({ tripId }) => tripId === trip.id)
      .map(({ trackingNumber, status }) => ({ trackingNumber, status })),
  };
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
    kind === 'order'
      ? []
      : orm
          .select()
          .from(trips)
          .where(and(matches.trip, lt(trips.id, below)))
          .orderBy(desc(trips.id))
          .limit(PAGE_PROBE),
  ]);
  const { items, nextCursor } = toPage(
    [...orderRows, ...tripRows].sort((one, other) => (one.id < other.id ? 1 : -1)),
  );
  const ids = items.map(({ id }) => id);
  const [person, history, parcels] = await Promise.all([
    peopleOf(
      services,
      items.map(({ userId }) => userId),
    ),
    historiesOf(services, ids),
    parcelsOf(services, ids),
  ]);
  return {
    nextCursor,
    items: items.map((row) => ({
      id: row.id,
      traveller: person(row.userId),
      history: history(row.id),
      ...('lines' in row ? { kind: 'order', order: toOrder(row) } : tripSummary(row, parcels)),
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
