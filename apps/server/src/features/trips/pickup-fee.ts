import { eq } from 'drizzle-orm';
import type { Services } from '../../services';
import { pricedParcelOf, withPrice } from './agreement';
import { isPartlyCancelled, liveParcels, lockTrip, updateTrip, type StoredTrip } from './queries';
import { parcels } from './tables';

/** Its price holds a pickup, though no driver has taken a bag. */
export function paysForUnmadePickup({ price, pickups }: StoredTrip): boolean {
  return price.pickupCents > 0 && !price.pickupRefunded && pickups.every(({ outcome }) => outcome !== 'made');
}

/** Prices a locked trip as a switch to drop-off would, and gives it as it then stands. `refundExcess` pays it back. */
export async function dropPickupFee(services: Services, trip: StoredTrip): Promise<StoredTrip> {
  // Its cancelled bags stay in its total beside their refund, so the fee does too.
  const priced = isPartlyCancelled(trip)
    ? { parcels: [], price: { ...trip.price, pickupRefunded: true } }
    : withPrice(liveParcels(trip).map(pricedParcelOf), 0, trip.price);
  for (const { id, shareCents } of priced.parcels)
    await services.db.orm.update(parcels).set({ shareCents }).where(eq(parcels.id, id));
  await updateTrip(services, trip.id, { price: priced.price });
  return lockTrip(services, trip.id);
}
