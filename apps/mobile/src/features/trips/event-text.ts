import { formatMoment, type TrackingEvent } from '@luggage/core';

/** "Memphis, TN · Thu, Mar 11 at 2:05 PM" */
export function placeAndTime({ city, state, occurredAt }: TrackingEvent): string {
  const place = [city, state].filter(Boolean).join(', ');
  return [place, formatMoment(occurredAt)].filter(Boolean).join(' · ');
}
