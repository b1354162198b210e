// Stores what an attempt has booked or scheduled.
import { addMinutes, LIMITS } from '@luggage/core';
import type { Attempt } from '../../checkout/procedure';
import type { Bought } from '../../checkout/purchase';
import { queueMail } from '../../mail/outbox';
import type { Services } from '../../services';
import { rememberPickupHabits } from '../addresses/addresses';
import { collectionAlarms } from '../collection/pickups';
import { labelsMail } from '../labels/trip-mails';
import { releasePromoUse } from '../promos/trip-use';
import { planMail } from '../schedules/mails';
import { NO_SCHEDULE, scheduleColumns } from '../schedules/timing';
import { welcomeCopies } from '../sharing/copies';
import { copiesOf, saveCopies } from '../trips/copies';
import { takeDraft } from '../trips/draft-store';
import { lockLegs } from '../trips/legs';
import { ownedTrip, updateTrip } from '../trips/queries';
import { insertParcelsAndPickup, insertTrip, labelRowsOf, replaceAgreement } from '../trips/store';
import type { TripRow } from '../trips/tables';
import type { AgreedTrip, BookingPlan } from './plan';

type Booking = Attempt<BookingPlan>;
type Columns = Partial<TripRow> & Pick<TripRow, 'status'>;

async function storeNew(services: Services, { id, agreement }: AgreedTrip, columns: Columns): Promise<void> {
  const draft = await takeDraft(services, id);
  if (!draft) throw new Error(`Draft ${id} went while it was being paid for`);
  await insertTrip(services, { ...draft, ...columns }, agreement);
  if (draft.returnOf) await updateTrip(services, draft.returnOf, { returnTripId: id });
}

async function storeOverSchedule(
  services: Services,
  { userId, plan }: Booking,
  { id, agreement }: AgreedTrip,
  columns: Columns,
): Promise<void> {
  const { trip, other } = await lockLegs(services, await ownedTrip(services, userId, id));
  // Its use goes if the code does, or if it now shares its outbound's.
  const joinsOutbound = id === plan.detail.returnLeg?.id && !trip.promoSharedWith;
  if (plan.detail.promoTaken || trip.promoCode !== agreement.promoCode || joinsOutbound)
    await releasePromoUse(services, trip);
  await replaceAgreement(services, trip, agreement, columns);
  // A return that was waiting for this trip to be booked need wait no longer.
  if (other?.returnOf && other.schedule && !other.failure)
    await updateTrip(services, other.id, { scheduleDueAt: services.clock.now() });
}

async function store(services: Services, attempt: Booking, leg: AgreedTrip, columns: Columns): Promise<void> {
  await (leg.wasScheduled
    ? storeOverSchedule(services, attempt, leg, columns)
    : storeNew(services, leg, { ...columns, termsAcceptedAt: attempt.openedAt }));
  if (leg.copyTo) await saveCopies(services, leg.id, leg.copyTo);
}

/** `paid` and `labeled` are recorded together, after the capture. */
async function storeBooked(services: Services, attempt: Booking, bought: Bought): Promise<void> {
  const { userId, plan } = attempt;
  const { id, agreement, copyTo, wasScheduled } = plan.detail.trip;
  const now = services.clock.now();
  for (const pickup of plan.pickups) await rememberPickupHabits(services, agreement.fromAddressId, pickup);
  await store(services, attempt, plan.detail.trip, {
    ...NO_SCHEDULE,
    ...collectionAlarms(agreement, now),
    status: 'labeled',
    labelMailId: await queueMail(services, labelsMail, { userId, subjectId: id, data: null }),
    nextPollAt: addMinutes(now, LIMITS.trackingPollHours * 60),
  });
  await insertParcelsAndPickup(
    services,
    id,
    agreement,
    labelRowsOf(agreement, plan, bought),
    bought.pickups[0],
  );
  if (wasScheduled || copyTo?.length)
    await welcomeCopies(services, { id, userId }, await copiesOf(services, id));
}

async function storeScheduled(
  services: Services,
  attempt: Booking,
  leg: AgreedTrip & { atOnce?: boolean },
  booksOn: string,
): Promise<void> {
  const { id, agreement, atOnce, wasScheduled: changed } = leg;
  const { paymentMethodRef } = attempt.plan.detail;
  const now = services.clock.now();
  await store(services, attempt, leg, {
    ...scheduleColumns({ booksOn, paymentMethodRef, timeZone: agreement.timeZone }, now),
    ...(atOnce && { scheduleDueAt: now }),
  });
  await insertParcelsAndPickup(services, id, agreement);
  if (!atOnce)
    await queueMail(services, planMail, { userId: attempt.userId, subjectId: id, data: { changed } });
}

export async function recordBooking(services: Services, attempt: Booking, bought: Bought): Promise<void> {
  const { trip, returnLeg } = attempt.plan.detail;
  await (trip.booksOn
    ? storeScheduled(services, attempt, trip, trip.booksOn)
    : storeBooked(services, attempt, bought));
  if (!returnLeg?.booksOn) return;
  await storeScheduled(services, attempt, returnLeg, returnLeg.booksOn);
  if (!trip.agreement.promoCode) return;
  await updateTrip(services, trip.id, { promoSharedWith: returnLeg.id });
  await updateTrip(services, returnLeg.id, { promoSharedWith: trip.id });
}
