import type { Services } from '../../services';
import { updateTrip } from '../trips/queries';
import type { TripRow } from '../trips/tables';
import { returnPromoUse } from './promos';

/** With both legs locked. A use that two legs share comes back only when the second lets go of it. */
export async function releasePromoUse(services: Services, trip: TripRow): Promise<void> {
  const { id, userId, promoCode, promoSharedWith } = trip;
  if (!promoSharedWith) return returnPromoUse(services, userId, promoCode);
  for (const leg of [id, promoSharedWith]) await updateTrip(services, leg, { promoSharedWith: null });
}
