import { formatTown, LIMITS, type SharedTrip, type TrackingEvent } from '@luggage/core';
import { locateZip } from '@luggage/core/zips';
import { and, eq, isNull } from 'drizzle-orm';
import { conflict, Refusal } from '../../errors';
import type { Services } from '../../services';
import { ownOrigin } from '../../settings';
import { users } from '../../users/tables';
import { eventsOf } from '../tracking/events';
import { refreshTracking } from '../tracking/tracking';
import { ownedTrip, updateTrip } from '../trips/queries';
import { ensureShareToken, isLinkToken, isPastSharing, trackingPath } from '../trips/share-link';
import { trips, type TripRow } from '../trips/tables';
import { getTrip } from '../trips/view';

/** Past this, the reader gets what is stored, and the carrier's answer is there for the next look. */
const CARRIER_WAIT_MS = 2_000;

/** A carrier's own words can name a person or a door: "Signed for by D. Whitlock". */
const EVENT_TEXTS: Record<TrackingEvent['kind'], string> = {
  label_created: 'Label created',
  in_transit: 'Scanned on its way',
  out_for_delivery: 'Out for delivery',
  delivered: 'Delivered',
  exception: 'The carrier reported a problem',
  other: 'Update from the carrier',
};

const LINK_LIFE = `A tracking link ends ${LIMITS.linkDaysAfterTrip} days after its trip`;
const notBooked = (): Refusal =>
  conflict('not_booked', 'This trip isn’t booked, so there is nothing to track');

export async function shareTrip(
  services: Services,
  userId: string,
  tripId: string,
): Promise<{ url: string; token: string }> {
  if (isPastSharing(services, await ownedTrip(services, userId, tripId, notBooked())))
    throw conflict('trip_ended', `${LINK_LIFE}, so this one can no longer be shared`);
  const token = await ensureShareToken(services, tripId);
  return { url: ownOrigin(services.settings) + trackingPath(token), token };
}

export async function unshareTrip(services: Services, userId: string, tripId: string): Promise<void> {
  await ownedTrip(services, userId, tripId, notBooked());
  await updateTrip(services, tripId, { shareToken: null });
}

async function tripBehind(services: Services, token: string): Promise<Pick<TripRow, 'id' | 'userId'>> {
  const [trip] = isLinkToken(token)
    ? await services.db.orm
        .select({ id: trips.id, userId: trips.userId, endedAt: trips.endedAt })
        .from(trips)
        .innerJoin(users, eq(users.id, trips.userId))
        .where(and(eq(trips.shareToken, token), isNull(users.deletedAt)))
    : [];
  if (trip && !isPastSharing(services, trip)) return trip;
  throw new Refusal(
    404,
    'not_found',
    `${LINK_LIFE}, or when it is withdrawn. Ask whoever sent it for a new one`,
  );
}

function publicEvent({ occurredAt, city, state, kind }: TrackingEvent): TrackingEvent {
  return { occurredAt, city, state, kind, code: kind, description: EVENT_TEXTS[kind] };
}

/** All that a link gives away. Each field is picked by name, so that none that a trip gains can slip in. */
export async function sharedTrip(services: Services, token: string): Promise<SharedTrip> {
  const { background } = services;
  const { id, userId } = await tripBehind(services, token);
  await Promise.race([
    background.run('Tracking for a link', () => refreshTracking(services, userId, id)),
    background.pause(CARRIER_WAIT_MS),
  ]);
  const trip = await getTrip(services, userId, id);
  const parcels: SharedTrip['parcels'] = [];
  for (const { id: parcelId, position, status, late } of trip.parcels)
    parcels.push({ position, status, late, events: (await eventsOf(services, parcelId)).map(publicEvent) });
  return {
    status: trip.status,
    fromTown: formatTown(trip.from),
    toTown: formatTown(trip.to),
    timeZone: locateZip(trip.to.zip)?.timeZone ?? trip.timeZone,
    estDeliveryDate: trip.estDeliveryDate,
    checkedAt: trip.checkedAt,
    carrierNotice: trip.carrierNotice,
    parcels,
  };
}
