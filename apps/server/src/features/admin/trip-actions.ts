import { isActiveTrip, type ClosureInput, type RouteOutput, type Routes, type Trip } from '@luggage/core';
import { eq } from 'drizzle-orm';
import { tryReversals } from '../../checkout/reversals';
import { notFound, Refusal } from '../../errors';
import { answerOnce } from '../../http/repeats';
import type { Services } from '../../services';
import { cancelTrip } from '../cancellation/cancel';
import { closeTrip } from '../cancellation/close';
import { resendLabels } from '../labels/resend';
import { askCarrier } from '../tracking/ask-carrier';
import { eventsOf } from '../tracking/events';
import { trips } from '../trips/tables';
import { findTrips } from '../trips/view';
import { recordAction } from './history';
import { forStaff } from './records';
import { closures } from './tables';

async function anyonesTrip(services: Services, id: string): Promise<Trip> {
  const [trip] = await findTrips(services, eq(trips.id, id));
  if (!trip) throw notFound('trip');
  return forStaff(trip);
}

export async function getTripScans(
  services: Services,
  tripId: string,
): Promise<RouteOutput<Routes['getTripScans']>> {
  const trip = await anyonesTrip(services, tripId);
  const scanned = trip.parcels.map(async ({ id }) => ({ id, events: await eventsOf(services, id) }));
  return { parcels: await Promise.all(scanned) };
}

export async function resendLabelsAsStaff(
  services: Services,
  staffId: string,
  tripId: string,
): Promise<Trip> {
  const { userId } = await anyonesTrip(services, tripId);
  return services.db.transaction(async () => {
    const trip = await resendLabels(services, userId, tripId);
    await recordAction(services, { staffId, action: 'resend', subjectKind: 'trip', subjectId: tripId });
    return forStaff(trip);
  });
}

/** A cancellation spans several transactions, so it is recorded once it is known to have changed something. */
export async function cancelTripAsStaff(services: Services, staffId: string, tripId: string): Promise<Trip> {
  const trip = await anyonesTrip(services, tripId);
  if (trip.status === 'cancelled' || trip.activity === 'cancelling') return trip;
  const record = (): Promise<void> =>
    recordAction(services, { staffId, action: 'cancel', subjectKind: 'trip', subjectId: tripId });
  try {
    await cancelTrip(services, trip.userId, tripId, 'staff');
  } catch (error) {
    if (error instanceof Refusal && error.code === 'partly_cancelled') await record();
    throw error;
  }
  await record();
  return anyonesTrip(services, tripId);
}

/** One transaction decides it, so it needs no attempt. A repeat of its key does nothing, and another key is refused. */
export async function closeTripAsStaff(
  services: Services,
  staffId: string,
  tripId: string,
  key: string,
  input: ClosureInput,
): Promise<Trip> {
  // Stored tracking can be two hours old, and the label of a bag that has left since must not be voided.
  if (isActiveTrip((await anyonesTrip(services, tripId)).status)) await askCarrier(services, [tripId]);
  let queued: string[] = [];
  await answerOnce(services, { userId: staffId, key, asked: ['close-trip', tripId, input] }, async () => {
    queued = await closeTrip(services, tripId, input);
    await services.db.orm.insert(closures).values({ tripId, reason: input.reason });
    await recordAction(services, { staffId, action: 'close', subjectKind: 'trip', subjectId: tripId });
    return null;
  });
  await tryReversals(services, queued);
  return anyonesTrip(services, tripId);
}
