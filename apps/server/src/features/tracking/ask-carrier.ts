import {
  addMinutes,
  dateIn,
  endOfDay,
  isActiveTrip,
  LIMITS,
  parcelStatusOf,
  tripStatusOf,
  type TrackingEvent,
} from '@luggage/core';
import { eq, sql } from 'drizzle-orm';
import { statement, type Given } from '../../db/statement';
import { queueMail } from '../../mail/outbox';
import type { Services } from '../../services';
import { parcelsOf, updateTrip } from '../trips/queries';
import { isActive, parcels, trips, type ParcelRow, type TripRow } from '../trips/tables';
import { eventsOf, storeEvents } from './events';
import { deliveredMail, exceptionMail } from './mails';

type LockedTrip = Pick<TripRow, 'id' | 'userId' | 'status' | 'activity' | 'timeZone' | 'handoverCheckAt'>;
type Listed = { tripIds: readonly string[] };

/** In order of id, so that two overlapping batches cannot deadlock. */
const lockTrips = statement((orm, given: Given<Listed>) => {
  const { id, userId, status, activity, timeZone, handoverCheckAt } = trips;
  return orm
    .select({ id, userId, status, activity, timeZone, handoverCheckAt })
    .from(trips)
    .where(sql`${id} = any(${given('tripIds')}::uuid[])`)
    .orderBy(id)
    .for('no key update');
});

const updateParcel = statement((orm, given: Given<Pick<ParcelRow, 'id' | 'status' | 'lastEvent'>>) =>
  orm
    .update(parcels)
    .set(given.columns(parcels, ['status', 'lastEvent']))
    .where(eq(parcels.id, given('id'))),
);

const markChecked = statement((orm, given: Given<Listed & Pick<TripRow, 'checkedAt' | 'nextPollAt'>>) => {
  const { checkedAt, nextPollAt } = given.columns(trips, ['checkedAt', 'nextPollAt']);
  return orm
    .update(trips)
    .set({ checkedAt, nextPollAt: sql`case when ${isActive} then ${nextPollAt}::timestamptz end` })
    .where(sql`${trips.id} = any(${given('tripIds')}::uuid[])`);
});

async function applyEvents(
  services: Services,
  trip: LockedTrip,
  own: ParcelRow[],
  withNewEvents: Set<string>,
): Promise<void> {
  const { db, clock } = services;
  const troubled: number[] = [];
  for (const parcel of own.filter(({ id, status }) => withNewEvents.has(id) && status !== 'voided')) {
    const events = await eventsOf(services, parcel.id);
    const status = parcelStatusOf(events);
    if (status === 'exception' && parcel.status !== 'exception') troubled.push(parcel.position);
    parcel.status = status;
    await updateParcel(db, { id: parcel.id, status, lastEvent: events.at(-1) ?? null });
  }
  // Halfway through a cancellation the parcels say nothing of the trip; the cancellation sets its status.
  if (trip.activity === 'cancelling' || !isActiveTrip(trip.status)) return;

  const status = tripStatusOf(own.map((parcel) => parcel.status));
  // Bags that are handed over late may not all go either. Any that is left by the end of the day gets a notice.
  const awaitsRest =
    trip.status === 'labeled' && !trip.handoverCheckAt && own.some((parcel) => parcel.status === 'labeled');
  const handoverCheckAt = awaitsRest
    ? endOfDay(dateIn(clock.now(), trip.timeZone), trip.timeZone)
    : undefined;
  if (status !== trip.status) await updateTrip(services, trip.id, { status, handoverCheckAt });
  const about = { userId: trip.userId, subjectId: trip.id };
  if (status === 'delivered') await queueMail(services, deliveredMail, { ...about, data: null });
  else if (troubled.length > 0 && trip.status !== 'exception')
    await queueMail(services, exceptionMail, { ...about, data: troubled });
}

/** Tracks these trips' live parcels and records what is new. Returns the trips whose every parcel got an answer. */
export async function askCarrier(services: Services, tripIds: readonly string[]): Promise<Set<string>> {
  const { carrier, clock, db } = services;
  const answered = new Set(tripIds);
  const reported: (TrackingEvent & { parcelId: string; labelId: string })[] = [];
  const live = (await parcelsOf(services, tripIds)).filter(
    ({ status }) => status !== 'voided' && status !== 'delivered',
  );
  await Promise.all(
    live.map(async ({ id: parcelId, tripId, label, position }) => {
      if (!label) return;
      const { id: labelId, trackingNumber } = label;
      const outcome = await carrier.track({ trackingNumber, position });
      if (outcome.state === 'done')
        reported.push(...outcome.value.map((event) => ({ ...event, parcelId, labelId })));
      else answered.delete(tripId);
    }),
  );

  await db.transaction(async () => {
    const locked = await lockTrips(db, { tripIds });
    const current = await parcelsOf(services, tripIds);
    // A label may have been replaced, or an account erased, while the carrier was being asked.
    const stillThere = new Set(current.map(({ labelId }) => labelId));
    const withNewEvents = await storeEvents(
      services,
      reported.filter(({ labelId }) => stillThere.has(labelId)),
    );
    for (const trip of locked) {
      await applyEvents(
        services,
        trip,
        current.filter(({ tripId }) => tripId === trip.id),
        withNewEvents,
      );
    }
    const checkedAt = clock.now();
    await markChecked(db, {
      tripIds: [...answered],
      checkedAt,
      nextPollAt: addMinutes(checkedAt, LIMITS.trackingPollHours * 60),
    });
  });
  return answered;
}
