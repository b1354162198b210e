import {
  addDays,
  collectionProblems,
  instantAt,
  type CollectionChoice,
  type CollectionInput,
  type CollectionOptions,
  type PostalAddress,
} from '@luggage/core';
import { referenceFor } from '../../checkout/procedure';
import { invalid } from '../../errors';
import type { PickupRequest } from '../../ports/carrier';
import { needed } from '../../ports/guard';
import type { Services } from '../../services';
import type { TripCollection, TripRow } from '../trips/tables';

const REMINDER_TIME = '18:00';

/** Refuses a day or window that the carrier does not offer at this address just now. */
export async function checkCollection(
  { carrier }: Services,
  address: PostalAddress,
  choice: CollectionChoice,
): Promise<CollectionOptions> {
  const options = needed(await carrier.pickupOptions({ address }));
  const problems = collectionProblems(choice, options);
  if (Object.keys(problems).length > 0) throw invalid(problems, 'collection_unavailable');
  return options;
}

export async function toTripCollection(
  { carrier }: Services,
  input: CollectionInput,
): Promise<TripCollection> {
  if (input.collection === 'pickup') {
    const { collection, pickupDate, readyTime, closeTime, pickupSpot = null, driverNote } = input;
    return { collection, pickupDate, readyTime, closeTime, pickupSpot, driverNote };
  }
  const { collection, shipDate, location: wanted, noPrinter = false } = input;
  const location = wanted
    ? needed(await carrier.findLocations({ zip: wanted.zip })).find(({ id }) => id === wanted.id)
    : null;
  if (location === undefined)
    throw invalid({ location: 'That drop-off location is no longer listed. Choose another' });
  return { collection, shipDate, location, noPrinter };
}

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
