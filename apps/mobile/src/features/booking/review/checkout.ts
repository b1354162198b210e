import { sum } from '@luggage/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useOnline } from '../../../data/connection';
import type { Failure } from '../../../data/failure';
import { type KeyedCall, useKeyedCall } from '../../../data/keyed-call';
import type { RequestOf } from '../../../data/keyed-routes';
import { useAppNavigation } from '../../../data/navigation';
import type { AgreeingCall } from '../../../data/rates';
import { store, useAppSelector } from '../../../data/store';
import { useQuoting } from '../quoting';
import { sendBack, sentBackBy } from '../sent-back';
import { type LegCharge, selectCharges, selectPricedPromo } from './charges';
import { type PromoCheck, usePromoCheck } from './promo';

/** Refusals that a fresh quote answers. */
const STALE = [
  'quote_expired',
  'total_changed',
  'payment_needed',
  'not_found',
  'trip_cancelled',
  'already_booked',
];

/** What was on show before the price was worked out again, and the code of the refusal that ended it. */
export interface Superseded {
  cause: string;
  totalCents: number;
  scheduling: boolean;
}

export interface Checkout {
  /** One for each leg, the outbound first. None until every leg has a service. */
  charges: LegCharge[];
  totalCents: number;
  /** The ship day is not on sale yet, so the button schedules the trip and charges nothing. */
  scheduling: boolean;
  promo: PromoCheck;
  payment: KeyedCall<AgreeingCall>;
  /** The price is being worked out again. */
  repricing: boolean;
  /** Until the new price is agreed to. */
  superseded: Superseded | undefined;
  /** Why the quote or the code could not be priced. */
  pricingFailure: Failure | undefined;
  /** The traveller's code is not in the total, since checking it failed. */
  codeUnchecked: boolean;
  applyCode: (code: string) => Promise<void>;
  retryPricing: () => Promise<void>;
  agree: () => void;
}

/** The code in force, or else the one typed. */
function wantedCode(): string {
  const { promo, promoText } = store.getState().draft;
  return promo?.code ?? promoText.trim();
}

function termsOf({
  quote,
  totalCents,
  copyTo,
}: LegCharge): Pick<LegCharge, 'copyTo'> & { quoteId: string; expectedTotalCents: number } {
  return { quoteId: quote.id, expectedTotalCents: totalCents, copyTo };
}

export function useCheckout(): Checkout {
  const navigation = useAppNavigation();
  const online = useOnline();
  const charges = useAppSelector(selectCharges);
  const applied = useAppSelector((state) => state.draft.promo);
  const priced = useAppSelector(selectPricedPromo);
  const quoting = useQuoting();
  const promo = usePromoCheck();
  const [superseded, setSuperseded] = useState<Superseded>();
  const [outbound, back] = charges;
  const totalCents = sum(charges.map((charge) => charge.totalCents));
  const scheduling = !!outbound?.booksOn;

  async function requote(code: string | null | undefined, cause?: string): Promise<void> {
    if (cause) setSuperseded({ cause, totalCents, scheduling });
    if ((await quoting.run()) && code) await promo.apply(code);
  }

  function applyCode(code: string): Promise<void> {
    return promo
      .apply(code)
      .then((result) => (result === 'expired' ? requote(code, 'quote_expired') : setSuperseded(undefined)));
  }

  function onDone({ params }: RequestOf<AgreeingCall>): void {
    navigation.replace('TripDetail', { tripId: params.id, justBooked: true });
  }

  function onRefused(failure: Failure, { body }: RequestOf<AgreeingCall>): 'handled' | undefined {
    // The draft may have moved on while the traveller was away.
    if (body.quoteId !== outbound?.quote.id) return 'handled';
    if (STALE.includes(failure.code)) {
      void requote(body.promoCode, failure.code);
      return 'handled';
    }
    if (failure.fields?.promoCode) promo.drop(failure.message);
    // The refusal does not say which leg is at fault, and quoting each does.
    else if (back && failure.fields && sentBackBy(failure)) void requote(body.promoCode);
    else sendBack({ ...failure, leg: back ? 'return' : 'outbound' });
    return undefined;
  }

  const pay = useKeyedCall<AgreeingCall>('payForTrip', { quiet: true, onDone, onRefused });
  const schedule = useKeyedCall<AgreeingCall>('scheduleTrip', { quiet: true, onDone, onRefused });
  const payment = scheduling ? schedule : pay;

  // A code applied on an earlier visit was priced for other quotes.
  const carryCodeOver = useEffectEvent(() => {
    if (applied && !priced && payment.phase === 'idle') void applyCode(applied.code);
  });
  useEffect(() => {
    if (online) carryCodeOver();
  }, [online]);

  function agree(): void {
    if (!outbound) return;
    // Whoever typed a code expects it to count, so it is applied and shown before any charge.
    if (!priced && wantedCode() && !promo.error) return void applyCode(wantedCode());
    setSuperseded(undefined);
    payment.start({
      params: { id: outbound.quote.tripId },
      body: {
        ...termsOf(outbound),
        returnLeg: back && termsOf(back),
        paymentMethodRef: store.getState().draft.paymentMethodRef,
        acceptedTerms: true,
        promoCode: priced?.code,
      },
    });
  }

  return {
    charges,
    totalCents,
    scheduling,
    promo,
    payment,
    repricing: quoting.busy || promo.busy,
    superseded,
    pricingFailure: quoting.failure ?? promo.failure,
    codeUnchecked: !priced && !!promo.failure,
    applyCode,
    retryPricing: () => (quoting.failure ? requote(applied?.code) : applyCode(wantedCode())),
    agree,
  };
}
