// Books a scheduled trip on its day, for no more than was agreed.
import { formatCents, formatDay, type Problem } from '@luggage/core';
import { runAttempt } from '../../checkout/attempts';
import { purchaseProcedure } from '../../checkout/purchase';
import { conflict, ignoreRefusal, Refusal } from '../../errors';
import { newId } from '../../ids';
import { awaitDelivery, queueMail } from '../../mail/outbox';
import type { Services } from '../../services';
import { checkCollection } from '../collection/choice';
import { priceShipDay } from '../quotes/price-trip';
import { shippingTaxPpm } from '../quotes/tax-rate';
import { decisionMail, lowerPriceMail } from '../schedules/mails';
import { reminderMoment } from '../schedules/timing';
import { agreementAtPrice, agreementOf, bagOf, costOf, type Agreement } from '../trips/agreement';
import { checkLegOrder } from '../trips/legs';
import { lockTrip, updateTrip, type StoredTrip } from '../trips/queries';
import type { Schedule } from '../trips/tables';
import { claimScheduled } from './claim';
import { bookingLapsesAt, bookingPlanOf, type BookingTerms } from './plan';
import { recordBooking } from './record';

/** Acts under the trip's lock, unless anything has happened to it since it was read. */
function ifStillWaiting<Result>(
  services: Services,
  read: StoredTrip,
  act: (schedule: Schedule) => Promise<Result>,
): Promise<Result | null> {
  return services.db.transaction(async () => {
    const { schedule, revision, activity, failure } = await lockTrip(services, read.id);
    return schedule && revision === read.revision && !activity && !failure ? act(schedule) : null;
  });
}

async function askForDecision(services: Services, trip: StoredTrip, failure: Problem): Promise<void> {
  const { id, userId } = trip;
  await ifStillWaiting(services, trip, async (schedule) => {
    const scheduleDueAt = reminderMoment(trip, services.clock.now());
    const waiting: Schedule = { ...schedule, told: 'failure', remindAt: scheduleDueAt.toISOString() };
    await updateTrip(services, id, { failure, schedule: waiting, scheduleDueAt });
    await queueMail(services, decisionMail, { userId, subjectId: id, data: { reminder: false } });
  });
}

export const automaticBooking = purchaseProcedure<BookingTerms>({
  name: 'book-scheduled-trip',
  subjectKind: 'trip',
  succeed: recordBooking,
  lapsesAt: bookingLapsesAt,
  afterFailure: () => 'The trip is not booked.',

  async fail(services, { subjectId }, reason, unanswered) {
    await updateTrip(services, subjectId, { activity: null });
    // Silence is no refusal: the trip falls due again by itself.
    if (!unanswered) await askForDecision(services, await lockTrip(services, subjectId), reason.problem);
  },
});

async function atTodaysPrice(services: Services, trip: StoredTrip): Promise<Agreement> {
  const agreed = agreementOf(trip);
  const { from, collection, parcels: bags, promoCode, price } = agreed;
  await checkCollection(services, from, collection);
  const taxRatePpm = await shippingTaxPpm(services, from.state);
  const { prices } = await priceShipDay(services, { ...agreed, bags: bags.map(bagOf), taxRatePpm });
  const service = prices.find(({ serviceCode }) => serviceCode === agreed.serviceCode);
  if (!service)
    throw conflict(
      'service_unavailable',
      `${agreed.serviceName} is no longer offered for these bags on ${formatDay(trip.shipDate)}`,
    );
  const fresh = agreementAtPrice(agreed, bags, service, { promoCode, discount: price.discount, taxRatePpm });
  if (costOf(fresh) > costOf(agreed))
    throw conflict(
      'total_changed',
      `The price is now ${formatCents(costOf(fresh))}, more than the ${formatCents(costOf(agreed))} that you agreed to`,
    );
  if (trip.returnOf || fresh.estDeliveryDate > agreed.estDeliveryDate)
    await checkLegOrder(services, trip, { ...trip, ...fresh });
  return fresh;
}

/** A lower total is charged only once it has been e-mailed. `null` while that e-mail is still on its way. */
async function toCharge(services: Services, trip: StoredTrip): Promise<Agreement | null> {
  const [agreed, fresh] = [agreementOf(trip), await atTodaysPrice(services, trip)];
  const totalCents = costOf(fresh);
  if (totalCents === costOf(agreed)) return fresh;
  const { id, userId } = trip;
  const toldIn = await ifStillWaiting(services, trip, async (schedule) => {
    if (schedule.lowerPrice?.totalCents === totalCents) return schedule.lowerPrice.mailId;
    const mailId = await queueMail(services, lowerPriceMail, { userId, subjectId: id, data: { totalCents } });
    await updateTrip(services, id, { schedule: { ...schedule, lowerPrice: { totalCents, mailId } } });
    return mailId;
  });
  return toldIn
    ? { sent: fresh, failed: agreed, sending: null }[await awaitDelivery(services, toldIn)]
    : null;
}

/** It ends booked, awaiting the traveller's decision, or as it was and due again soon. */
export async function bookScheduledTrip(
  services: Services,
  trip: StoredTrip,
  { paymentMethodRef }: Schedule,
): Promise<void> {
  const { id, userId } = trip;
  const agreement = await toCharge(services, trip).catch(async (error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
    const { status, code, message } = error;
    if (status < 500)
      await askForDecision(services, trip, { code, message: `${message}. Nothing was charged.` });
  });
  if (!agreement) return;
  const leg = {
    id,
    reference: trip.reference ?? '',
    agreement,
    booksOn: null,
    wasScheduled: true,
    copyTo: null,
  };
  const terms = { trip: leg, returnLeg: null, paymentMethodRef, promoTaken: null };
  await runAttempt(services, {
    procedure: automaticBooking,
    userId,
    key: newId(),
    input: null,
    subjectId: id,
    prepare: (attemptId) =>
      Promise.resolve({
        subjectId: id,
        plan: bookingPlanOf(attemptId, terms),
        claim: () => claimScheduled(services, trip),
      }),
  }).catch(ignoreRefusal);
}
