import { addMinutes, LIMITS } from '@luggage/core';
import { chargeOf } from '../../checkout/charge';
import { purchaseProcedure, type PurchasePlan } from '../../checkout/purchase';
import { queueMail } from '../../mail/outbox';
import { rememberPickupHabits } from '../addresses/addresses';
import { collectionAlarms, pickupRequestsOf } from '../collection/pickups';
import { labelRequestsOf } from '../labels/requests';
import { labelsMail } from '../labels/trip-mails';
import { returnPromoUse } from '../promos/promos';
import { costOf, type Agreement } from '../trips/agreement';
import { freeDraft, takeDraft } from '../trips/draft-store';
import { insertParcelsAndPickup, insertTrip, labelRowsOf } from '../trips/store';

interface BookingTerms {
  agreement: Agreement;
}
export type BookingPlan = PurchasePlan<BookingTerms>;

export function bookingPlanOf(
  attemptId: string,
  trip: { id: string; reference: string },
  paymentMethodRef: string,
  detail: BookingTerms,
): BookingPlan {
  const { agreement } = detail;
  const labels = labelRequestsOf(attemptId, trip.reference, agreement);
  return {
    charge: chargeOf(attemptId, paymentMethodRef, [
      { subjectId: trip.id, amountCents: costOf(agreement), reason: 'booking' },
    ]),
    labels,
    pickups: pickupRequestsOf(
      attemptId,
      agreement,
      labels.map(({ reference }) => reference),
    ),
    pickupUpdates: [],
    detail,
  };
}

/** `paid` and `labeled` are recorded together, after the capture. */
export const booking = purchaseProcedure<BookingTerms>({
  name: 'book-trip',
  subjectKind: 'trip',

  async succeed(services, { subjectId: id, userId, plan, openedAt }, bought) {
    const { agreement } = plan.detail;
    const now = services.clock.now();
    for (const pickup of plan.pickups) await rememberPickupHabits(services, agreement.fromAddressId, pickup);
    const trip = {
      ...(await takeDraft(services, id)),
      ...collectionAlarms(agreement, now),
      status: 'labeled' as const,
      termsAcceptedAt: openedAt,
      labelMailId: await queueMail(services, labelsMail, { userId, subjectId: id, data: null }),
      nextPollAt: addMinutes(now, LIMITS.trackingPollHours * 60),
    };
    await insertTrip(services, trip, agreement);
    await insertParcelsAndPickup(
      services,
      id,
      agreement,
      labelRowsOf(agreement, plan, bought),
      bought.pickups[0],
    );
  },

  async fail(services, { subjectId, plan }, reason) {
    await freeDraft(services, subjectId, reason.problem);
    await returnPromoUse(services, plan.detail.agreement.promoCode);
  },
});
