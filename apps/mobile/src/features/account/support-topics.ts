import { bagName, type Order, type Parcel, type Trip } from '@luggage/core';
import { tripTowns } from '../../components/trip-text';
import type { SupportTopic } from '../../data/account-support';
import { useOrder, useOrders } from '../../data/orders';
import { useTrip, useTrips } from '../../data/trips';
import type { Option } from '../../kit/option';

const NOTHING = 'none';

export interface TopicOption extends Option<string> {
  topic: SupportTopic;
}

interface Topics {
  options: TopicOption[];
  /** The value of the chosen option. */
  value: string;
  /** The chosen bag. */
  parcel: Parcel | undefined;
  /** "LS-7K2M9Q · Skis", for a subject line. */
  reference: string;
}

function tripOption(trip: Trip): TopicOption {
  const label = [trip.reference, tripTowns(trip)].filter(Boolean).join(' · ');
  return { value: trip.id, label, topic: { tripId: trip.id } };
}

function orderOption({ id, reference, lines }: Order): TopicOption {
  const label = `${reference} · ${lines.map(({ name }) => name).join(', ')}`;
  return { value: id, label, topic: { orderId: id } };
}

/** What a message can be about: the chosen trip or order, the recent ones, or nothing in particular. */
export function useSupportTopics({ tripId, parcelId, orderId }: SupportTopic): Topics {
  const trip = useTrip(tripId).data;
  const order = useOrder(orderId ? { params: { id: orderId } } : null).data;
  const trips = [trip ?? [], useTrips('active').data ?? [], useTrips('past').data ?? []].flat();
  const orders = [order ?? [], useOrders({ query: {} }).data ?? []].flat();
  const byId = new Map(
    [...trips.map(tripOption), ...orders.map(orderOption)].map((option) => [option.value, option]),
  );
  const parcel = trip?.parcels.find(({ id }) => id === parcelId);
  return {
    options: [{ value: NOTHING, label: 'No particular trip or order', topic: {} }, ...byId.values()],
    value: tripId ?? orderId ?? NOTHING,
    parcel,
    reference: [(trip ?? order)?.reference, parcel && bagName(parcel, parcel.position)]
      .filter(Boolean)
      .join(' · '),
  };
}
