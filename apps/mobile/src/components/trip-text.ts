import { formatDay, formatTown, type ParcelStatus, type Trip, type TripStatus } from '@luggage/core';
import type { Chip } from '../kit/StateChip';

export const PARCEL_CHIPS: Record<ParcelStatus, Chip> = {
  labeled: { label: 'Labeled', tone: 'waiting' },
  in_transit: { label: 'In transit', tone: 'moving' },
  out_for_delivery: { label: 'Out for delivery', tone: 'moving' },
  delivered: { label: 'Delivered', tone: 'good' },
  exception: { label: 'Needs attention', tone: 'trouble' },
  voided: { label: 'Label voided', tone: 'finished' },
};

export const TRIP_CHIPS: Record<TripStatus, Chip> = {
  draft: { label: 'Not booked', tone: 'finished' },
  quoted: { label: 'Not booked', tone: 'finished' },
  scheduled: { label: 'Scheduled', tone: 'waiting' },
  paid: { label: 'Paid', tone: 'waiting' },
  labeled: { label: 'Labels ready', tone: 'waiting' },
  in_transit: PARCEL_CHIPS.in_transit,
  delivered: PARCEL_CHIPS.delivered,
  exception: PARCEL_CHIPS.exception,
  cancelled: { label: 'Cancelled', tone: 'finished' },
  closed: { label: 'Closed', tone: 'finished' },
};

export function tripChip(trip: Trip): Chip {
  if (trip.activity === 'cancelling') return { label: 'Cancelling', tone: 'waiting' };
  if (trip.status === 'labeled' && trip.pickupMissed) return { label: 'Not collected', tone: 'trouble' };
  return TRIP_CHIPS[trip.status];
}

/** "Boston, MA → Miami, FL" */
export function tripRoute(trip: Trip): string {
  return `${formatTown(trip.from)} → ${formatTown(trip.to)}`;
}

/** The one thing worth knowing now: "Pickup Wed, Mar 10", "2 of 3 delivered". */
export function tripProgress(trip: Trip): string {
  const day = formatDay(trip.shipDate);
  if (trip.status === 'cancelled') return `Was to ship ${day}`;
  if (trip.status === 'delivered') return `Shipped ${day}`;
  const delivered = trip.parcels.filter((parcel) => parcel.status === 'delivered').length;
  if (delivered > 0) return `${delivered} of ${trip.parcels.length} delivered`;
  if (trip.status !== 'labeled' && trip.estDeliveryDate) return `Due ${formatDay(trip.estDeliveryDate)}`;
  return trip.collection === 'pickup' ? `Pickup ${day}` : `Drop off ${day}`;
}
