import { addDays, instantAt, type PostalAddress } from '@luggage/core';
import { referenceFor } from '../../checkout/procedure';
import type { PickupRequest } from '../../ports/carrier';
import type { TripCollection, TripRow } from '../trips/tables';

const REMINDER_TIME = '18:00';

export function pickupRequestOf(
  attemptId: string,
  address: PostalAddress,
  choice: TripCollection,
  labelReferences: string[],
): PickupRequest | null {
  if (choice.collection !== 'pickup') return null;
  const { pickupDate: date, readyTime, closeTime, pickupSpot: spot, driverNote: note } = choice;
  return {
    reference: referenceFor(attemptId, 'pickup'),
    address,
    date,
    readyTime,
    closeTime,
    spot,
    note,
    labelReferences,
  };
}

/** When to remind the traveller of a pickup, and when to see whether it happened. */
export function pickupAlarms(
  pickup: Pick<PickupRequest, 'date' | 'closeTime'> | null,
  timeZone: string,
  now: Date,
): Pick<TripRow, 'remindAt' | 'missCheckAt'> {
  if (!pickup) return { remindAt: null, missCheckAt: null };
  const eveningBefore = instantAt(addDays(pickup.date, -1), REMINDER_TIME, timeZone);
  // Whoever books later than that has just had the details by e-mail.
  return {
    remindAt: eveningBefore > now ? eveningBefore : null,
    missCheckAt: instantAt(pickup.date, pickup.closeTime, timeZone),
  };
}
