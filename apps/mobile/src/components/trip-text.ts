import {
  bagName,
  formatDay,
  formatTown,
  type Parcel,
  type ParcelStatus,
  type Trip,
  type TripStatus,
} from '@luggage/core';
import { awaitsDecision, bagsLeftBehind, liveParcels } from '../data/trip-state';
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

const LATE: Chip = { label: 'Late', tone: 'trouble' };

export function tripChip(trip: Trip): Chip {
  if (trip.activity === 'cancelling') return { label: 'Cancelling', tone: 'waiting' };
  if (trip.status === 'labeled' && trip.pickupMissed) return { label: 'Not collected', tone: 'trouble' };
  if (awaitsDecision(trip)) return { label: 'Needs your decision', tone: 'trouble' };
  if (trip.status === 'in_transit' && bagsLeftBehind(trip).length > 0)
    return { label: 'Bag left behind', tone: 'trouble' };
  if (trip.status === 'in_transit' && trip.parcels.some(({ late }) => late)) return LATE;
  return TRIP_CHIPS[trip.status];
}

/** `status` may be newer than the parcel's own. */
export function parcelChip({ late, leftBehind }: Parcel, status: ParcelStatus): Chip {
  if (leftBehind && status === 'labeled') return { label: 'Left behind', tone: 'trouble' };
  return late && status === 'in_transit' ? LATE : PARCEL_CHIPS[status];
}

/** "Golf clubs", "Golf clubs and Bag 3", "Bag 1, Bag 2 and Bag 3" */
export function listed(names: string[]): string {
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}

/** Why a trip can no longer be changed. */
export function whyFixed({ status, activity }: Trip): string {
  if (status === 'cancelled' || activity === 'cancelling') return 'This trip is cancelled.';
  if (status === 'delivered' || status === 'closed') return 'This trip has ended.';
  if (status === 'draft' || status === 'quoted') return 'This trip isn’t booked.';
  return 'The carrier already has at least one of these bags.';
}

/** "Boston, MA → Miami, FL" */
export function tripTowns(trip: Trip): string {
  return `${formatTown(trip.from)} → ${formatTown(trip.to)}`;
}

/** The one thing worth knowing now: "Pickup Wed, Mar 10", "2 of 3 delivered". */
export function tripProgress(trip: Trip): string {
  const day = formatDay(trip.shipDate);
  if (trip.status === 'cancelled') return `Was to ship ${day}`;
  if (trip.status === 'closed') return 'Closed by support';
  if (trip.status === 'delivered') return `Shipped ${day}`;
  const delivered = trip.parcels.filter((parcel) => parcel.status === 'delivered').length;
  if (delivered > 0) return `${delivered} of ${liveParcels(trip).length} delivered`;
  if (trip.status === 'in_transit' || trip.status === 'exception')
    return trip.estDeliveryDate ? `Due ${formatDay(trip.estDeliveryDate)}` : 'With the carrier';
  if (trip.pickupMissed) return `Pickup missed ${day}`;
  return trip.collection === 'pickup' ? `Pickup ${day}` : `Drop off ${day}`;
}

/** Which bags a pickup or drop-off is still for, once the carrier has the others. */
export function stillToCollect({ status, parcels }: Trip): string | null {
  const waiting = parcels.filter((parcel) => parcel.status === 'labeled' && !parcel.leftBehind);
  if (status === 'labeled' || waiting.length === 0) return null;
  return `Still to go: ${listed(waiting.map((parcel) => bagName(parcel, parcel.position)))}`;
}
