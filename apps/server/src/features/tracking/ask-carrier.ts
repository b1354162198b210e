import {
  addMinutes,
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
import { parcelsOf } from '../trips/queries';
import { isActive, parcels, trips, type ParcelRow, type TripRow } from '../trips/tables';
import { eventsOf, storeEvents } from './events';
import { deliveredMail, exceptionMail } from './mails';

type LockedTrip = Pick<TripRow, 'id' | 'userId' | 'status' | 'activity'>;

const listed = sql`${trips.id} = any(${sql.placeholder('tripIds')}::uuid[])`;

/** In order of id, so that two overlapping batches cannot deadlock. */
const lockTrips = statement((orm, given: Given<Record<string, unknown>>) =>
  orm
    .select({ id: trips.id, userId: trips.userId, status: trips.status, activity: trips.activity })
    .from(trips)
    .where(listed)
    .orderBy(trips.id)
    .for('no key update'),
);

const updateParcel = statement((orm, given: Given<Record<string, unknown>>) =>
  orm
    .update(parcels)
    .set(given.columns(parcels, ['status', 'lastEvent']))
    .where(eq(parcels.id, given('id'))),
);
const updateStatus = statement((orm, given: Given<Record<string, unknown>>) =>
  orm
    .update(trips)
    .set(given.columns(trips, ['status']))
    .where(eq(trips.id, given('id'))),
);

const markChecked = statement((orm, given: Given<Record<string, unknown>>) => {
  const { checkedAt, nextPollAt } = given.columns(trips, ['checkedAt', 'nextPollAt']);
  return orm
    .update(trips)
    .set({ checkedAt, nextPollAt: sql`case when ${isActive} then ${nextPollAt}::timestamptz end` })
    .where(listed);
});

async function applyNews(
  services: Services,
  trip: LockedTrip,
  own: ParcelRow[],
  withNews: Set<string>,
): Promise<void> {
  const { db } = services;
  const troubled: number[] = [];
  for (const parcel of own.filter(({ id, status }) => withNews.has(id) && status !== 'voided')) {
    const events = await eventsOf(services, parcel.id);
    const status = parcelStatusOf(events);
    if (status === 'exception' && parcel.status !== 'exception') troubled.push(parcel.position);
    parcel.status = status;
    await updateParcel(db, { id: parcel.id, status, lastEvent: events.at(-1) });
  }
  // Halfway through a cancellation the parcels say nothing of the trip; the cancellation sets its status.
  if (trip.activity === 'cancelling' || !isActiveTrip(trip.status)) return;

  const status = tripStatusOf(own.map((parcel) => parcel.status));
  if (status !== trip.status) await updateStatus(db, { id: trip.id, status });
  const about = { userId: trip.userId, subjectId: trip.id };
  if (status === 'delivered') await queueMail(services, deliveredMail, { ...about, data: null });
  else if (troubled.length > 0 && trip.status !== 'exception')
    await queueMail(services, exceptionMail, { ...about, data: troubled });
}

/** Tracks these trips' live parcels and records what is new. Returns the trips whose every parcel got an answer. */
export async function askCarrier(services: Services, tripIds: readonly string[]): Promise<Set<string>> {
  const { carrier, clock, db } = services;
  const answered = new Set(tripIds);
  const reported: (TrackingEvent & { parcelId: string })[] = [];
  const live = (await parcelsOf(services, tripIds)).filter(
    ({ status }) => status !== 'voided' && status !== 'delivered',
  );
  await Promise.all(
    live.map(async ({ id: parcelId, tripId, trackingNumber, position }) => {
      const outcome = await carrier.track({ trackingNumber, position });
      if (outcome.state === 'done') reported.push(...outcome.value.map((event) => ({ ...event, parcelId })));
      else answered.delete(tripId);
    }),
  );

  await db.transaction(async () => {
    const locked = await lockTrips(db, { tripIds });
    const current = await parcelsOf(services, tripIds);
    // An account may have been erased while the carrier was being asked.
    const stillThere = new Set(current.map(({ id }) => id));
    const withNews = await storeEvents(
      services,
      reported.filter(({ parcelId }) => stillThere.has(parcelId)),
    );
    for (const trip of locked) {
      await applyNews(
        services,
        trip,
        current.filter(({ tripId }) => tripId === trip.id),
        withNews,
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
