// What can still be done with a trip. The server decides in the end; these choose what to offer.
import { isActiveTrip, isUnscanned, localMoment, type Parcel, type Trip } from '@luggage/core';

/** By the server's clock, where the trip starts. */
export function todayOf({ asOf, timeZone }: Trip): string {
  return localMoment(new Date(asOf), timeZone).date;
}

export function liveParcels({ parcels }: Trip): Parcel[] {
  return parcels.filter(({ status }) => status !== 'voided');
}

/** Labels were bought for it, whatever has become of it since. */
export function wasBooked({ parcels }: Trip): boolean {
  return parcels.some(({ status }) => status !== null);
}

function goesAhead({ status, activity }: Trip): boolean {
  return isActiveTrip(status) && activity !== 'cancelling';
}

/** It is booked, and every bag is still with the traveller. */
export function awaitsCollection(trip: Trip): boolean {
  return goesAhead(trip) && isUnscanned(trip.parcels);
}

export function awaitsDecision({ status, failure, activity }: Trip): boolean {
  return status === 'scheduled' && failure !== null && activity === null;
}

export function bagsLeftBehind(trip: Trip): Parcel[] {
  return goesAhead(trip) ? trip.parcels.filter(({ leftBehind }) => leftBehind) : [];
}

/** No pickup or drop-off lies ahead. */
export function isHandoverOver(trip: Trip): boolean {
  return trip.pickupOutcome !== null || trip.shipDate < todayOf(trip);
}

export function canChange(trip: Trip): boolean {
  return trip.status === 'scheduled' || awaitsCollection(trip);
}

/** A cancellation stopped halfway, and an unscanned label is still live. */
export function isPartlyCancelled(trip: Trip): boolean {
  const has = (wanted: Parcel['status']): boolean => trip.parcels.some(({ status }) => status === wanted);
  return goesAhead(trip) && has('voided') && has('labeled');
}

export function canCancel(trip: Trip): boolean {
  return canChange(trip) || isPartlyCancelled(trip);
}

/** What a further charge is offered on. `''` leaves it to the processor. */
export function lastPaymentMethod({ payments }: Trip): string {
  return payments.filter(({ kind }) => kind === 'charge').at(-1)?.paymentMethodRef ?? '';
}
