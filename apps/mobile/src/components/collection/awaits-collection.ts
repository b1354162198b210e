import { isUnscanned, type Trip } from '@luggage/core';

/** The bags are still with the traveller, and the trip is going ahead. */
export function awaitsCollection(trip: Trip): boolean {
  return isUnscanned(trip.parcels) && trip.status !== 'cancelled' && trip.activity !== 'cancelling';
}
