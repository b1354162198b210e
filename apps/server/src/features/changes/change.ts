import { isDeepStrictEqual } from 'node:util';
import { formatCents, type ChangeConfirmation, type ChangeInput, type ChangePreview } from '@luggage/core';
import { Raced, runAttempt, stillWorking, type AttemptAnswer, type Opening } from '../../checkout/attempts';
import { chargeOf } from '../../checkout/charge';
import { referenceFor, type Procedure } from '../../checkout/procedure';
import { pendingReversals } from '../../checkout/reversals';
import { NO_SHIPPING } from '../../checkout/steps';
import { conflict, invalid } from '../../errors';
import { carrierUnavailable } from '../../ports/guard';
import type { Services } from '../../services';
import { lockAddress } from '../addresses/addresses';
import { contentsOf, pickupRequestsOf } from '../collection/pickups';
import { labelRequestsOf } from '../labels/requests';
import { checkForScans } from '../tracking/ask-carrier';
import { checkLegOrder, lockLegs, requireIdleOtherLeg } from '../trips/legs';
import { subjectOf } from '../trips/money';
import { currentPickup, liveParcels, ownedTrip, updateTrip, type StoredTrip } from '../trips/queries';
import { changeSentences, changesNothing, previewOf } from './describe';
import { datesToCheck, planChange, refuseUnlessChangeable, type Change } from './plan';
import type { ChangePlan } from './record';

function changeable(services: Services, userId: string, tripId: string): Promise<StoredTrip> {
  return ownedTrip(
    services,
    userId,
    tripId,
    conflict('not_booked', 'This trip isn’t booked. Get a new quote instead'),
  );
}

export async function previewChange(
  services: Services,
  userId: string,
  tripId: string,
  input: ChangeInput,
): Promise<ChangePreview> {
  const trip = await changeable(services, userId, tripId);
  return previewOf(await planChange(services, trip, input), trip.status !== 'scheduled');
}

function differenceText(cents: number): string {
  return cents === 0 ? 'nothing' : `${formatCents(Math.abs(cents))} ${cents > 0 ? 'more' : 'less'}`;
}

/** Nobody pays, or settles for, a difference that they were not shown. */
function checkDifference({ differenceCents }: Change, expectedCents: number | undefined): void {
  if (expectedCents === undefined ? differenceCents <= 0 : differenceCents === expectedCents) return;
  throw conflict(
    'total_changed',
    `This change costs ${differenceText(differenceCents)}, not ${differenceText(expectedCents ?? 0)}. Nothing has changed: check it and confirm again`,
  );
}

function standingOf(trip: StoredTrip, collectionOnly: boolean): string {
  const pickup = currentPickup(trip);
  if (!collectionOnly || !pickup) return 'Your trip is as it was.';
  return pickup.outcome ? 'No pickup is booked.' : 'Your earlier pickup still stands.';
}

function planOf(
  attemptId: string,
  trip: StoredTrip,
  change: Change,
  { paymentMethodRef }: ChangeConfirmation,
  collectionOnly: boolean,
): ChangePlan {
  const { after, differenceCents, waitingIds, moved, pickup, booksOn } = change;
  const isPlain = collectionOnly && change.newLabelIds.length === 0 && differenceCents <= 0;
  const sentences = isPlain ? null : changeSentences(change);
  const detail = {
    after,
    waitingIds,
    moved,
    pickup,
    booksOn,
    sentences,
    standing: standingOf(trip, collectionOnly),
  };
  if (booksOn) return { charge: null, ...NO_SHIPPING, detail };
  if (differenceCents > 0 && !paymentMethodRef)
    throw invalid({ paymentMethodRef: 'Choose how to pay the difference' });
  const numbers = after.parcels.flatMap(({ id, position }) =>
    change.newLabelIds.includes(id) ? position : [],
  );
  const labels = labelRequestsOf(attemptId, trip.reference ?? '', after)
    .filter(({ position }) => numbers.includes(position))
    .map((request) => ({ ...request, shipDate: change.labelDate }));
  const labelReferences = after.parcels.flatMap(({ id, position }) => {
    const label =
      labels.find((request) => request.position === position) ??
      trip.parcels.find((parcel) => parcel.id === id)?.label;
    return label && waitingIds.includes(id) ? label.reference : [];
  });
  const visits = pickupRequestsOf(attemptId, after, labelReferences);
  const standing = currentPickup(trip);
  const updates = visits.flatMap(({ spot, note }) =>
    pickup === 'updated' && standing?.handle
      ? {
          request: {
            reference: referenceFor(attemptId, 'update'),
            handle: standing.handle,
            labelReferences,
            spot,
            note,
          },
          before: contentsOf(trip, standing),
        }
      : [],
  );
  return {
    charge: chargeOf(attemptId, paymentMethodRef ?? '', [
      { subjectId: trip.id, amountCents: differenceCents, reason: 'change' },
    ]),
    labels,
    pickups: pickup === 'booked' ? visits : [],
    pickupUpdates: updates,
    detail,
  };
}

export interface ChangeRequest {
  procedure: Procedure<ChangePlan>;
  userId: string;
  tripId: string;
  key: string;
  /** The request as it came, to tell a repeat by. */
  input: ChangeConfirmation;
  wanted: ChangeInput;
}

async function prepare(
  services: Services,
  { userId, tripId, input, wanted }: ChangeRequest,
  attemptId: string,
): Promise<Opening<ChangePlan> | null> {
  const stored = await changeable(services, userId, tripId);
  refuseUnlessChangeable(stored);
  // Stored tracking can be two hours old, so the carrier decides.
  const { trip, answered } = await checkForScans(services, stored);
  if (trip.activity) throw new Raced();
  const change = await planChange(services, trip, wanted);
  if (!answered) throw carrierUnavailable();
  checkDifference(change, input.expectedDifferenceCents);
  if (changesNothing(change)) return null;
  const collectionOnly = Object.keys(wanted).join() === 'collection';

  return {
    subjectId: tripId,
    plan: planOf(attemptId, trip, change, input, collectionOnly),
    async claim() {
      for (const { id, version } of change.copied)
        if ((await lockAddress(services, userId, id)).version !== version) throw new Raced();
      const { trip: now, other } = await lockLegs(services, trip);
      const isUnchanged =
        now.revision === trip.revision &&
        now.status === trip.status &&
        isDeepStrictEqual(now.price, trip.price);
      if (now.activity || !isUnchanged || liveParcels(now).length !== change.before.parcels.length)
        throw new Raced();
      const dates = datesToCheck(trip, change);
      if (dates) {
        await requireIdleOtherLeg(services, now, other);
        await checkLegOrder(services, now, dates);
      }
      // An earlier list of bags that is still on its way to the carrier would overwrite this one.
      if (
        change.pickup === 'updated' &&
        (await pendingReversals(services, subjectOf(trip), ['pickup_update', 'pickup_bags'])).length > 0
      )
        throw stillWorking();
      await updateTrip(services, tripId, {
        activity: collectionOnly ? 'rescheduling' : 'changing',
        failure: null,
      });
    },
  };
}

export function changeTrip(services: Services, request: ChangeRequest): Promise<AttemptAnswer> {
  const { procedure, userId, key, input, tripId } = request;
  return runAttempt(services, {
    procedure,
    userId,
    key,
    input,
    subjectId: tripId,
    followOnlyRepeats: true,
    prepare: (attemptId) => prepare(services, request, attemptId),
  });
}
