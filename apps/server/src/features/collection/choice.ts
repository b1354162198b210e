import {
  collectionProblems,
  isOutsideArea,
  refusalAt,
  type DropoffLocation,
  type DropoffNeeds,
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
import { locationsNear } from './options';

async function checkDay(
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

/** The carrier's location as it is now, unless it is gone, too far from `from`, or will not do. */
async function usableLocation(
  services: Services,
  wanted: { id: string; zip: string },
  from: PostalAddress,
  needs: DropoffNeeds,
): Promise<DropoffLocation> {
  const { items: nearby, dropoffArea: area } = await locationsNear(services, from.zip);
  const isWanted = ({ id }: DropoffLocation): boolean => id === wanted.id;
  const location =
    nearby.find(isWanted) ?? needed(await services.carrier.findLocations({ zip: wanted.zip })).find(isWanted);
  const refusal = location ? refusalAt(location, { ...needs, area }) : 'That location is no longer listed';
  if (location && !refusal) return location;
  throw location && isOutsideArea(location, area)
    ? invalid({ location: `${refusal}. Choose a nearer one, or change From` }, 'location_too_far')
    : invalid({ location: `${refusal}. Choose another location` });
}

/** Refuses a stored choice whose day, window or counter is no longer on offer. `planAhead` admits later days. */
export async function checkCollection(
  services: Services,
  from: PostalAddress,
  stored: TripCollection,
  { planAhead = false } = {},
): Promise<CollectionOptions> {
  const options = await checkDay(services, from, stored, { planAhead });
  if (stored.collection === 'dropoff' && stored.location) {
    // The bags were held to the counter's limits when it was chosen.
    const needs = { date: stored.shipDate, bags: [], noPrinter: stored.noPrinter, now: options };
    await usableLocation(services, stored.location, from, needs);
  }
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
  const options = await checkDay(services, from, input, { planAhead });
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
  const location = await usableLocation(services, wanted, from, {
    date: shipDate,
    bags,
    noPrinter,
    now: options,
  });
  return { options, collection: { collection, shipDate, location, noPrinter } };
}
