import {
  addMinutes,
  isActiveTrip,
  isScan,
  LIMITS,
  parcelStatusOf,
  tripStatusOf,
  type TrackingEvent,
} from '@luggage/core';
import { sql } from 'drizzle-orm';
import { rowUpdater, statement, type Given } from '../../db/statement';
import { queueMail } from '../../mail/outbox';
import type { Services } from '../../services';
import {
  liveParcels,
  lockTrips,
  ownedTrip,
  storedTrips,
  updateTrip,
  type StoredTrip,
} from '../trips/queries';
import { isActive, parcels, trips, type TripRow } from '../trips/tables';
import { storeEvents } from './events';
import { followUp, isOffCourse } from './follow-up';
import { deliveredMail, exceptionMail } from './mails';

type Listed = { tripIds: readonly string[] };

const hasOpenTask = sql<boolean>`exists (select from staff_flags where source_id = trips.id and resolved_at is null)`;

const updateParcels = rowUpdater(parcels, ['status', 'lastEvent', 'firstScanAt']);

const markChecked = statement((orm, given: Given<Listed & Pick<TripRow, 'checkedAt' | 'nextPollAt'>>) => {
  const { checkedAt, nextPollAt } = given.columns(trips, ['checkedAt', 'nextPollAt']);
  return orm
    .update(trips)
    .set({ checkedAt, nextPollAt: sql`case when ${isActive} then ${nextPollAt}::timestamptz end` })
    .where(sql`${trips.id} = any(${given('tripIds')}::uuid[])`)
    .returning({ id: trips.id, hasOpenTask });
});

/** Brings both the rows and `trip` up to date. */
async function applyEvents(
  services: Services,
  trip: StoredTrip,
  timelines: Map<string, TrackingEvent[]>,
): Promise<void> {
  const troubled: number[] = [];
  const changed = liveParcels(trip).filter(({ id }) => timelines.has(id));
  for (const parcel of changed) {
    const events = timelines.get(parcel.id) ?? [];
    const [status, firstScan] = [parcelStatusOf(events), events.find(isScan)];
    if (status === 'exception' && parcel.status !== 'exception') troubled.push(parcel.position);
    const firstScanAt = firstScan ? new Date(firstScan.occurredAt) : null;
    Object.assign(parcel, { status, lastEvent: events.at(-1) ?? null, firstScanAt });
  }
  await updateParcels(services.db, changed);
  // Halfway through a cancellation the parcels say nothing of the trip; the cancellation sets its status.
  if (trip.activity === 'cancelling' || !isActiveTrip(trip.status)) return;

  const status = tripStatusOf(trip.parcels.map((parcel) => parcel.status));
  if (status !== trip.status) await updateTrip(services, trip.id, { status });
  trip.status = status;
  const about = { userId: trip.userId, subjectId: trip.id };
  if (status === 'delivered') await queueMail(services, deliveredMail, { ...about, data: null });
  else if (troubled.length > 0) await queueMail(services, exceptionMail, { ...about, data: troubled });
}

interface Report {
  tripIds: string[];
  /** The trips whose every parcel got an answer. */
  answered: Set<string>;
  reported: (TrackingEvent & { parcelId: string; labelId: string })[];
}

async function trackParcels({ carrier }: Services, asked: StoredTrip[]): Promise<Report> {
  const tripIds = asked.map(({ id }) => id);
  const answered = new Set(tripIds);
  const reported: Report['reported'] = [];
  const live = asked
    .flatMap((trip) => trip.parcels)
    .filter(({ status }) => status !== 'voided' && status !== 'delivered');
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
  return { tripIds, answered, reported };
}

async function record(services: Services, { tripIds, answered, reported }: Report): Promise<void> {
  const { clock, db } = services;
  const unsettled = await db.transaction(async () => {
    const locked = await lockTrips(services, tripIds);
    // A label may have been replaced, or an account erased, while the carrier was being asked.
    const stillThere = new Set(locked.flatMap((trip) => trip.parcels.map(({ labelId }) => labelId)));
    const timelines = await storeEvents(
      services,
      reported.filter(({ labelId }) => stillThere.has(labelId)),
    );
    for (const trip of locked) await applyEvents(services, trip, timelines);
    const checkedAt = clock.now();
    const checked = await markChecked(db, {
      tripIds: [...answered],
      checkedAt,
      nextPollAt: addMinutes(checkedAt, LIMITS.trackingPollHours * 60),
    });
    const quiet = new Set(checked.flatMap((trip) => (trip.hasOpenTask ? [] : trip.id)));
    return locked.filter((trip) => !quiet.has(trip.id) || isOffCourse(trip, checkedAt));
  });
  for (const trip of unsettled)
    await services.background.run(`Following up trip ${trip.id}`, () =>
      followUp(services, trip, answered.has(trip.id)),
    );
}

/** Tracks these trips' live parcels and records what is new. Returns the trips whose every parcel got an answer. */
export async function askCarrier(services: Services, tripIds: readonly string[]): Promise<Set<string>> {
  const report = await trackParcels(services, await storedTrips(services, tripIds));
  await record(services, report);
  return report.answered;
}

/** The trip with any scans that the carrier has. Without one there is nothing to record, which spares a transaction. */
export async function checkForScans(
  services: Services,
  trip: StoredTrip,
): Promise<{ trip: StoredTrip; answered: boolean }> {
  const report = await trackParcels(services, [trip]);
  const answered = report.answered.has(trip.id);
  if (!report.reported.some(isScan)) return { trip, answered };
  await record(services, report);
  return { trip: await ownedTrip(services, trip.userId, trip.id), answered };
}
