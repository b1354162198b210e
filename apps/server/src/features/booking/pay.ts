import type { PayInput } from '@luggage/core';
import { Raced, runAttempt, type AttemptAnswer, type Opening } from '../../checkout/attempts';
import { checkExpectedTotal } from '../../checkout/charge';
import { conflict } from '../../errors';
import { newReference } from '../../ids';
import type { Services } from '../../services';
import { checkCollection } from '../collection/choice';
import { takePromoUse, usablePromo } from '../promos/promos';
import { liveQuote } from '../quotes/offer';
import { costOf } from '../trips/agreement';
import { findDraft, ownedTrip } from '../trips/queries';
import { booking, bookingPlanOf, type BookingPlan } from './booking';
import { agreementFrom, claimDraft } from './from-quote';

async function prepareBooking(
  services: Services,
  userId: string,
  id: string,
  input: PayInput,
  attemptId: string,
): Promise<Opening<BookingPlan> | null> {
  const draft = await findDraft(services, userId, id);
  if (!draft) {
    if ((await ownedTrip(services, userId, id)).status !== 'cancelled') return null;
    throw conflict('trip_cancelled', 'This trip was cancelled. Book a new one');
  }
  if (draft.activity) throw new Raced();
  const { promoCode } = input;
  const quote = liveQuote(services, draft, input.quoteId);
  const promo = promoCode ? await usablePromo(services, promoCode, 'trip') : null;
  const agreement = agreementFrom(
    draft,
    quote,
    promoCode,
    promo && { percentOff: promo.percentOff, amountOffCents: promo.amountOffCents },
  );
  checkExpectedTotal(costOf(agreement), input.expectedTotalCents);
  await checkCollection(services, draft.from, draft.collection);
  const reference = draft.reference ?? newReference('LS');
  return {
    subjectId: id,
    plan: bookingPlanOf(attemptId, { id, reference }, input.paymentMethodRef, { agreement }),
    async claim() {
      await claimDraft(services, draft, reference);
      await takePromoUse(services, promoCode);
    },
  };
}

export function payForTrip(
  services: Services,
  userId: string,
  tripId: string,
  key: string,
  input: PayInput,
): Promise<AttemptAnswer> {
  const prepare = (attemptId: string): Promise<Opening<BookingPlan> | null> =>
    prepareBooking(services, userId, tripId, input, attemptId);
  return runAttempt(services, { procedure: booking, userId, key, input, subjectId: tripId, prepare });
}
