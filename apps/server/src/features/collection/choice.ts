import {
  addDays,
  collectionProblems,
  instantAt,
  refusalAt,
  type Bag,
  type PickupSpot,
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

interface Shipment {
  from: PostalAddress;
  bags: Bag[];
  /** Stands in for a spot or a note that the request leaves out. */
  remembered: { pickupSpot: PickupSpot | null; driverNote: string | null };
}

/** Checks a request against what the carrier offers, and fills it out as the trip will store it. */
export async function chooseCollection(
  services: Services,
  input: CollectionInput,
  { from, bags, remembered }: Shipment,
): Promise<{ collection: TripCollection; options: CollectionOptions }> {
  const options = await checkCollection(services, from, input);
  if (input.collection === 'pickup') {
    const { collection, pickupDate, readyTime, closeTime } = input;
    const { pickupSpot = remembered.pickupSpot, driverNote = remembered.driverNote } = input;
    return {
      options,
      collection: {
        collection,
        pickupDate,
        readyTime,
        closeTime,
        pickupSpot,
        driverNote: driverNote || null,
      },
    };
  }

  const { collection, shipDate, location: wanted } = input;
  const noPrinter = input.noPrinter ?? false;
  if (!wanted) return { options, collection: { collection, shipDate, location: null, noPrinter } };
  const location = needed(await services.carrier.findLocations({ zip: wanted.zip })).find(
    ({ id }) => id === wanted.id,
  );
  const refusal = location
    ? refusalAt(location, { date: shipDate, bags, noPrinter, now: options })
    : 'That location is no longer listed';
  if (!location || refusal) throw invalid({ location: `${refusal}. Choose another location` });
  return { options, collection: { collection, shipDate, location, noPrinter } };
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
