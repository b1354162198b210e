// The traveller's tap on Pay or Schedule, for one trip or for both legs of a round trip.
import { booksOnFor, shipDateOf, type Discount, type PayInput } from '@luggage/core';
import { Raced, runAttempt, type AttemptAnswer, type Opening } from '../../checkout/attempts';
import { checkExpectedTotal } from '../../checkout/charge';
import type { Procedure } from '../../checkout/procedure';
import { purchaseProcedure } from '../../checkout/purchase';
import { hasSucceeded } from '../../checkout/records';
import { conflict, invalid } from '../../errors';
import { newReference } from '../../ids';
import type { Services } from '../../services';
import { checkCollection } from '../collection/choice';
import { checkMethod, type Payer } from '../payment-methods/methods';
import { returnPromoUse } from '../promos/promos';
import { discountsFor, heldDiscount } from '../quotes/discounts';
import { offerIn, offerOf, quoteExpired, type Offer } from '../quotes/offer';
import { agreementAtPrice, costOf } from '../trips/agreement';
import { refuseTooManyCopies } from '../trips/copy-mails';
import { freeDraft } from '../trips/draft-store';
import { refuseEarlyReturn } from '../trips/legs';
import { findDraft, ownedTrip, updateTrip } from '../trips/queries';
import { automaticBooking } from './automatic';
import { claimOffers } from './claim';
import { bookingLapsesAt, bookingPlanOf, type AgreedTrip, type BookingPlan, type BookingTerms } from './plan';
import { recordBooking } from './record';
import { advanceSchedule } from './watch';

function agreeing(name: string): Procedure<BookingPlan> {
  return purchaseProcedure<BookingTerms>({
    name,
    subjectKind: 'trip',
    succeed: recordBooking,
    lapsesAt: bookingLapsesAt,

    async afterSuccess(services, { returnLeg }) {
      if (returnLeg?.atOnce) await advanceSchedule(services, returnLeg.id);
    },

    async fail(services, { userId, plan }, reason) {
      const { trip, returnLeg, promoTaken } = plan.detail;
      const legs = returnLeg ? [trip, returnLeg] : [trip];
      // A schedule stays as it was.
      for (const { id, wasScheduled } of legs)
        if (wasScheduled) await updateTrip(services, id, { activity: null });
      for (const { id } of legs) await freeDraft(services, id, reason.problem);
      await returnPromoUse(services, userId, promoTaken);
    },
  });
}

export const booking = agreeing('book-trip');
export const scheduling = agreeing('schedule-trip');

export interface AgreeRequest {
  procedure: Procedure<BookingPlan>;
  user: Payer;
  tripId: string;
  key: string;
  input: PayInput;
}

interface LegTerms extends Pick<PayInput, 'promoCode' | 'expectedTotalCents' | 'copyTo'> {
  discount: Discount | null;
  planAhead: boolean;
}

async function agreeTo(
  services: Services,
  { draft, quote, scheduled }: Offer,
  { promoCode, discount, expectedTotalCents, copyTo = null, planAhead }: LegTerms,
): Promise<{ leg: AgreedTrip; today: string }> {
  const { id, from, collection, taxRatePpm } = draft;
  const bags = draft.bags.map((bag, at) => ({ ...bag, position: at + 1 }));
  const agreement = agreementAtPrice(draft, bags, quote, { promoCode, discount, taxRatePpm });
  checkExpectedTotal(costOf(agreement), expectedTotalCents);
  const options = await checkCollection(services, from, collection, { planAhead });
  const booksOn = booksOnFor(shipDateOf(collection), options);
  if (copyTo && !booksOn) await refuseTooManyCopies(services, draft.userId, copyTo);
  const reference = draft.reference ?? newReference('LS');
  return {
    leg: { id, reference, agreement, booksOn, wasScheduled: !!scheduled, copyTo },
    today: options.today,
  };
}

async function returnOfferFor(services: Services, { draft }: Offer, quoteId: string): Promise<Offer> {
  const back = await offerOf(services, draft.userId, quoteId);
  if (draft.returnOf || back.draft.returnOf !== draft.id)
    throw invalid({ 'returnLeg.quoteId': 'Quote the return with returnOf set to the outbound trip' });
  return back;
}

/** A second request for what is already so is answered with the trip. */
async function refuseUnlessDone(
  services: Services,
  { procedure, user, tripId }: AgreeRequest,
): Promise<null> {
  const { status, failure } = await ownedTrip(services, user.id, tripId);
  if (status === 'cancelled') throw conflict('trip_cancelled', 'This trip was cancelled. Book a new one');
  if (status !== 'scheduled' && procedure === scheduling)
    throw conflict('already_booked', 'This trip is already booked');
  if (status === 'scheduled' && (procedure === booking || failure)) throw quoteExpired();
  // What the traveller quoted just now is not what was booked, so a yes would mislead them.
  if (await hasSucceeded(services, { userId: user.id, subjectId: tripId, procedure: automaticBooking.name }))
    throw conflict(
      'already_booked',
      'This trip has been booked as it was scheduled. You can still change it',
    );
  return null;
}

async function prepare(
  services: Services,
  request: AgreeRequest,
  attemptId: string,
): Promise<Opening<BookingPlan> | null> {
  const { procedure, user, tripId, input } = request;
  const { promoCode, paymentMethodRef } = input;
  const draft = await findDraft(services, user.id, tripId);
  if (!draft) return refuseUnlessDone(services, request);
  if (draft.activity) throw new Raced();

  const offer = await offerIn(services, draft, input.quoteId);
  const back = input.returnLeg ? await returnOfferFor(services, offer, input.returnLeg.quoteId) : undefined;
  const [discount, returnDiscount] = await discountsFor(services, promoCode, offer, back);
  const planAhead = procedure === scheduling;
  const { leg: trip } = await agreeTo(services, offer, { ...input, discount, planAhead });
  if (planAhead && !trip.booksOn)
    throw conflict('payment_needed', 'Labels for this day are on sale already, so pay for it now instead');

  const promoTaken = heldDiscount(offer, promoCode) ? null : promoCode;
  const terms: BookingTerms = { trip, returnLeg: null, paymentMethodRef, promoTaken };
  if (back && input.returnLeg) {
    const wanted = { ...input.returnLeg, promoCode, discount: returnDiscount, planAhead: true };
    const { leg, today } = await agreeTo(services, back, wanted);
    refuseEarlyReturn(trip.agreement.estDeliveryDate, shipDateOf(leg.agreement.collection));
    terms.returnLeg = { ...leg, booksOn: leg.booksOn ?? today, atOnce: !leg.booksOn };
  }
  if (planAhead || back) await checkMethod(services, user, paymentMethodRef);
  return {
    subjectId: tripId,
    plan: bookingPlanOf(attemptId, terms),
    claim: () => claimOffers(services, terms, back ? [offer, back] : [offer]),
  };
}

export function agreeToTrip(services: Services, request: AgreeRequest): Promise<AttemptAnswer> {
  const { procedure, user, key, input, tripId } = request;
  return runAttempt(services, {
    procedure,
    userId: user.id,
    key,
    input,
    subjectId: tripId,
    prepare: (attemptId) => prepare(services, request, attemptId),
  });
}
