import {
  collectionProblems,
  refusalAt,
  type Bag,
  type PickupSpot,
  type CollectionChoice,
  type CollectionInput,
  type CollectionOptions,
  type PostalAddress,
} from '@luggage/core';
import { invalid } from '../../errors';
import { needed } from '../../ports/guard';
import type { Services } from '../../services';
import type { TripCollection } from '../trips/tables';

/** Refuses a day or window that the carrier does not offer at this address just now. */
export async function checkCollection(
  { carrier }: Services,
  address: PostalAddress,
  choice: CollectionChoice,
  { planAhead = false } = {},
): Promise<CollectionOptions> {
  const options = needed(await carrier.pickupOptions({ address }));
  const problems = collectionProblems(choice, options, { planAhead });
  if (Object.keys(problems).length > 0) throw invalid(problems, 'collection_unavailable');
  return options;
}

export interface DriverNotes {
  pickupSpot: PickupSpot | null;
  driverNote: string | null;
}

const NO_NOTES: DriverNotes = { pickupSpot: null, driverNote: null };

interface Shipment {
  from: PostalAddress;
  bags: Bag[];
  /** Stands in for a spot or a note that the request leaves out. */
  remembered?: DriverNotes;
  /** Admits a day that is not on sale yet. */
  planAhead?: boolean;
}

/** Checks a request against what the carrier offers, and fills it out as the trip will store it. */
export async function chooseCollection(
  services: Services,
  input: CollectionInput,
  { from, bags, remembered = NO_NOTES, planAhead }: Shipment,
): Promise<{ collection: TripCollection; options: CollectionOptions }> {
  const options = await checkCollection(services, from, input, { planAhead });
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
