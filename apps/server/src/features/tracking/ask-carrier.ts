import type { Services } from '../../services';
import { parcelsOf } from '../trips/queries';

/** Tracks these trips' live parcels and records what is new. Returns the trips whose every parcel got an answer. */
export async function askCarrier(services: Services, tripIds: readonly string[]): Promise<Set<string>> {
  const answered = new Set(tripIds);
  for (const { tripId, trackingNumber, position } of await parcelsOf(services, tripIds)) {
    if ((await services.carrier.track({ trackingNumber, position })).state !== 'done')
      answered.delete(tripId);
  }
  return answered;
}
