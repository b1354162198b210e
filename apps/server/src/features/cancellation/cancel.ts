import { isActiveTrip, isUnscanned } from '@luggage/core';
import { eq } from 'drizzle-orm';
import { Raced, runAttempt, type AttemptAnswer, type Opening } from '../../checkout/attempts';
import { referenceFor, repeatUntilAnswered, settle, type Procedure } from '../../checkout/procedure';
import { tryReversals } from '../../checkout/reversals';
import { conflict, Refusal } from '../../errors';
import { newId } from '../../ids';
import { carrierUnavailable } from '../../ports/guard';
import { UNKNOWN } from '../../ports/outcome';
import type { Services } from '../../services';
import { endOfShipDay } from '../schedules/timing';
import { askCarrier } from '../tracking/ask-carrier';
import { agreementOf, costOf } from '../trips/agreement';
import { lockLegs } from '../trips/legs';
import { cancellingMoment } from '../trips/progress';
import {
  isPartlyCancelled,
  liveParcels,
  lockTrip,
  ownedTrip,
  updateTrip,
  type StoredParcel,
  type StoredTrip,
} from '../trips/queries';
import { labels, parcels } from '../trips/tables';
import type { CancelCause } from './cancellation-email';
import { recordCancellation, type Cancelling, type CancelPlan } from './record';
import { cancelSchedule } from './scheduled';

const CANNOT_BE_CANCELLED = ['already_scanned', 'trip_ended', 'cancel_refused', 'partly_cancelled'];

/** Returns the carrier's reason if it will never void this label. */
async function voidLabel(
  services: Services,
  attempt: Cancelling,
  { id, tripId, position, label }: StoredParcel,
): Promise<string | null> {
  if (!label) return null;
  const { db, carrier } = services;
  const stuck = {
    subjectKind: 'trip' as const,
    reason: `Cancelling: the carrier has not confirmed voiding ${label.trackingNumber}`,
  };
  let refusals = 0;
  const outcome = await repeatUntilAnswered(services, attempt, stuck, async () => {
    const reference = referenceFor(attempt.id, `v${position}.${refusals}`);
    const answer = await carrier.voidLabel({ reference, handle: label.handle, position });
    if (answer.state !== 'refused' || answer.final) return answer;
    refusals++;
    return UNKNOWN;
  });
  if (outcome.state === 'refused') return outcome.reason;
  await db.transaction(async () => {
    await lockTrip(services, tripId);
    await db.orm.update(parcels).set({ status: 'voided' }).where(eq(parcels.id, id));
    await db.orm.update(labels).set({ state: 'void', pdf: null }).where(eq(labels.id, label.id));
  });
  return null;
}

/** One label at a time, so that a bag scanned meanwhile stops it while nothing has changed. After that, all are tried. */
export const cancellation: Procedure<CancelPlan> = {
  name: 'cancel-trip',
  subjectKind: 'trip',
  async run(services, attempt) {
    const trip = await ownedTrip(services, attempt.userId, attempt.subjectId);
    const kept: string[] = [];
    let begun = isPartlyCancelled(trip);
    for (const parcel of liveParcels(trip)) {
      const reason = await voidLabel(services, attempt, parcel);
      if (reason === null) begun = true;
      else
        kept.push(
          `The carrier wouldn’t void the label for bag ${parcel.position}: ${reason.replace(/\.$/, '')}.`,
        );
      if (!begun) break;
    }
    const [code, rest] = begun
      ? ['partly_cancelled', 'The other labels are void, and their share is being refunded.']
      : ['cancel_refused', 'Nothing has changed.'];
    const stoppedBy = kept.length > 0 ? conflict(code, [...kept, rest].join(' ')) : null;
    const queued = await settle(services, attempt, stoppedBy, async () =>
      recordCancellation(services, (await lockLegs(services, trip)).trip, attempt, stoppedBy),
    );
    await tryReversals(services, queued);
  },
};

/** A cancellation that stopped halfway can go on for as long as an unscanned label is live. */
function refuseIfScanned(trip: StoredTrip): void {
  const live = liveParcels(trip);
  const canGoOn = isPartlyCancelled(trip) && live.some(({ status }) => status === 'labeled');
  if (isActiveTrip(trip.status) && (isUnscanned(live) || canGoOn)) return;
  throw conflict(
    'already_scanned',
    'The carrier already has at least one of these bags, so the trip can’t be cancelled',
  );
}

/**
 * When the server gives up on a trip, its return goes too. That goes first, so that it cannot book itself in between,
 * and so that a crash leaves the outbound due again. Only a return that is travelling stays.
 */
async function cancelReturnFirst(services: Services, trip: StoredTrip, cause: CancelCause): Promise<void> {
  if (!trip.returnTripId || (cause !== 'never_booked' && cause !== 'never_scanned')) return;
  if (trip.activity) throw new Raced();
  await cancelTrip(services, trip.userId, trip.returnTripId, 'outbound_cancelled').catch((error: unknown) => {
    if (!(error instanceof Refusal && CANNOT_BE_CANCELLED.includes(error.code))) throw error;
  });
}

function cancelUnbooked(services: Services, read: StoredTrip, cause: CancelCause): Promise<null> {
  return services.db.transaction(async () => {
    const { trip } = await lockLegs(services, read);
    if (trip.status !== 'scheduled' || trip.activity) throw new Raced();
    if (cause !== 'never_booked' || endOfShipDay(trip) <= services.clock.now())
      await cancelSchedule(services, trip, cause);
    return null;
  });
}

async function prepareCancellation(
  services: Services,
  userId: string,
  tripId: string,
  cause: CancelCause,
): Promise<Opening<CancelPlan> | null> {
  const notBooked = conflict('not_booked', 'This trip isn’t booked, so there is nothing to cancel');
  const stored = await ownedTrip(services, userId, tripId, notBooked);
  if (stored.status === 'cancelled') return null;
  if (stored.status === 'closed') throw conflict('trip_ended', 'Our staff have already closed this trip');
  if (stored.status === 'scheduled') {
    await cancelReturnFirst(services, stored, cause);
    return cancelUnbooked(services, stored, cause);
  }
  // It was paid for in its last moment.
  if (cause === 'never_booked') return null;
  refuseIfScanned(stored);
  // Stored tracking can be two hours old, so the carrier decides.
  const answered = await askCarrier(services, [tripId]);
  const trip = await ownedTrip(services, userId, tripId);
  if (trip.activity || trip.status === 'cancelled') throw new Raced();
  refuseIfScanned(trip);
  if (!answered.has(tripId)) throw carrierUnavailable();
  // Its day was moved in its last moment.
  if (cause === 'never_scanned' && !cancellingMoment(trip)) return null;
  await cancelReturnFirst(services, trip, cause);
  return {
    subjectId: tripId,
    plan: { parcelIds: liveParcels(trip).map(({ id }) => id), costCents: costOf(agreementOf(trip)), cause },
    async claim() {
      const now = await lockTrip(services, tripId);
      if (
        now.activity ||
        now.status !== trip.status ||
        now.revision !== trip.revision ||
        liveParcels(now).length !== liveParcels(trip).length
      )
        throw new Raced();
      await updateTrip(services, tripId, { activity: 'cancelling', failure: null });
    },
  };
}

/** Needs no key from the caller: a second request follows the first, or finds the trip cancelled. */
export function cancelTrip(
  services: Services,
  userId: string,
  tripId: string,
  cause: CancelCause = 'traveller',
): Promise<AttemptAnswer> {
  const prepare = (): Promise<Opening<CancelPlan> | null> =>
    prepareCancellation(services, userId, tripId, cause);
  return runAttempt(services, {
    procedure: cancellation,
    userId,
    key: newId(),
    input: null,
    subjectId: tripId,
    prepare,
  });
}
