import type { ParcelStatus, TripStatus } from '../contract/trips';

/** Paid for, and not yet ended. */
export const ACTIVE_TRIP_STATUSES = ['paid', 'labeled', 'in_transit', 'exception'] as const;

export function isActiveTrip(status: TripStatus): boolean {
  return (ACTIVE_TRIP_STATUSES as readonly TripStatus[]).includes(status);
}

export function hasEnded(status: TripStatus): boolean {
  return status === 'delivered' || status === 'cancelled' || status === 'closed';
}

export function isBookedTrip(status: TripStatus): boolean {
  return status !== 'draft' && status !== 'quoted' && status !== 'scheduled';
}

/** A booked trip's status, from its parcels'. A voided one no longer counts. */
export function tripStatusOf(parcels: readonly (ParcelStatus | null)[]): TripStatus {
  const live = parcels.filter((status) => status !== 'voided');
  if (live.length === 0) return 'cancelled';
  if (live.every((status) => status === 'delivered')) return 'delivered';
  if (live.includes('exception')) return 'exception';
  return live.every((status) => status === 'labeled') ? 'labeled' : 'in_transit';
}

/** While this holds, a trip can be cancelled and its pickup moved. */
export function isUnscanned(parcels: readonly { status: ParcelStatus | null }[]): boolean {
  return parcels.every((parcel) => parcel.status === 'labeled' || parcel.status === 'voided');
}
