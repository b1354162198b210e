import { hasEnded } from '@luggage/core';
import { invalid } from '../../errors';
import type { Services } from '../../services';
import { refuseEarlyReturn } from '../trips/legs';
import { findDraft, findTrip, ownedTrip } from '../trips/queries';

/** Refuses a return that cannot follow this trip at any speed still open to it. Paying checks the chosen one. */
export async function checkOutbound(
  services: Services,
  userId: string,
  { id, returnOf, shipDate }: { id: string; returnOf: string; shipDate: string },
): Promise<void> {
  const draft = await findDraft(services, userId, returnOf);
  const trip = await (draft ? findTrip : ownedTrip)(services, userId, returnOf);
  if (returnOf === id || (trip ?? draft)?.returnOf)
    throw invalid({ returnOf: 'A return can’t have a return of its own. Book a new trip' });
  if (trip && hasEnded(trip.status)) return;
  const [earliest] = [...(draft?.quotes?.quotes ?? []), ...(trip ? [trip] : [])]
    .map(({ estDeliveryDate }) => estDeliveryDate)
    .sort();
  if (earliest) refuseEarlyReturn(earliest, shipDate);
}
