import {
  dropoffAreaAround,
  type DropoffArea,
  serviceAreaProblem,
  type CollectionOptions,
  type DropoffLocation,
} from '@luggage/core';
import { locateZip, zipState } from '@luggage/core/zips';
import { invalid, notFound } from '../../errors';
import { needed } from '../../ports/guard';
import type { Services } from '../../services';
import { ownedAddress } from '../addresses/addresses';
import { ownedTrip } from '../trips/queries';

export async function collectionOptionsAt(
  services: Services,
  userId: string,
  { addressId, tripId }: { addressId: string; tripId?: string },
): Promise<CollectionOptions> {
  const { postal } = await ownedAddress(services, userId, addressId);
  const address = tripId ? (await ownedTrip(services, userId, tripId)).from : postal;
  return needed(await services.carrier.pickupOptions({ address }));
}

/** Refuses each named ZIP code that does not exist or lies outside the service area. */
export function checkZips(zips: Record<string, string>): void {
  const problems = Object.entries(zips).flatMap(([field, zip]) => {
    const state = zipState(zip);
    // There is no typed state to compare with, so only the ZIP can be at fault.
    const problem = serviceAreaProblem(state ?? 'DC', state);
    return problem ? [{ ...problem, field }] : [];
  });
  const fields = Object.fromEntries(problems.map(({ field, message }) => [field, message]));
  if (problems[0]) throw invalid(fields, problems[0].code);
}

export async function locationsNear(
  { carrier }: Services,
  zip: string,
): Promise<{ items: DropoffLocation[]; dropoffArea: DropoffArea }> {
  checkZips({ zip });
  const place = locateZip(zip);
  if (!place) throw notFound('ZIP code');
  const items = needed(await carrier.findLocations({ zip }));
  return { items, dropoffArea: dropoffAreaAround(place, items) };
}
