import type { Quote } from '@luggage/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useOnline } from '../../../data/connection';
import { draftChanged } from '../../../data/draft';
import type { Failure } from '../../../data/failure';
import { type KeyedCall, useKeyedCall } from '../../../data/keyed-call';
import { useAppNavigation } from '../../../data/navigation';
import { selectChosenQuote } from '../../../data/rates';
import { store, useAppSelector } from '../../../data/store';
import { useQuoting } from '../quoting';
import { sentBackBy } from '../sent-back';
import { type PromoCheck, usePromoCheck } from './promo';

/** Refusals that a fresh quote answers. */
const STALE = ['quote_expired', 'total_changed', 'not_found', 'trip_cancelled'];

export interface Checkout {
  quote: Quote | undefined;
  /** The quote's own, or the promo code's once it is priced for this quote. */
  amounts: { discountCents: number; taxCents: number; totalCents: number };
  promo: PromoCheck;
  payment: KeyedCall<'payForTrip'>;
  /** The price is being worked out again. */
  repricing: boolean;
  /** The total that expired, until the new one is paid. */
  oldTotalCents: number | undefined;
  /** Why the quote or the code could not be priced. */
  pricingFailure: Failure | undefined;
  /** The traveller's code is not in the total, since checking it failed. */
  codeUnchecked: boolean;
  applyCode: (code: string) => Promise<void>;
  retryPricing: () => Promise<void>;
  pay: () => void;
}

/** The code in force, or else the one typed. */
function wantedCode(): string {
  const { promo, promoText } = store.getState().draft;
  return promo?.code ?? promoText.trim();
}

export function useCheckout(): Checkout {
  const navigation = useAppNavigation();
  const online = useOnline();
  const quote = useAppSelector(selectChosenQuote);
  const applied = useAppSelector((state) => state.draft.promo);
  const quoting = useQuoting();
  const promo = usePromoCheck();
  const [oldTotalCents, setOldTotalCents] = useState<number>();
  const priced = applied?.quoteId === quote?.id ? applied : null;
  const amounts = priced ?? {
    discountCents: 0,
    taxCents: quote?.taxCents ?? 0,
    totalCents: quote?.totalCents ?? 0,
  };

  async function requote(code: string | null | undefined): Promise<void> {
    setOldTotalCents(amounts.totalCents);
    if ((await quoting.run()) && code) await promo.apply(code);
  }

  function applyCode(code: string): Promise<void> {
    return promo
      .apply(code)
      .then((result) => (result === 'expired' ? requote(code) : setOldTotalCents(undefined)));
  }

  const payment = useKeyedCall('payForTrip', {
    quiet: true,
    onDone: ({ params }) => navigation.replace('TripDetail', { tripId: params.id, justBooked: true }),
    onRefused(failure, { body }) {
      // The draft may have moved on while the traveller was away.
      if (body.quoteId !== quote?.id) return 'handled';
      if (STALE.includes(failure.code)) {
        void requote(body.promoCode);
        return 'handled';
      }
      if (failure.fields?.promoCode) promo.drop(failure.message);
      store.dispatch(draftChanged({ sentBack: sentBackBy(failure) }));
      return undefined;
    },
  });
  const paying = payment.phase !== 'idle';

  // A code applied on an earlier visit was priced for another quote.
  const carryCodeOver = useEffectEvent(() => {
    if (applied && !priced && !paying) void applyCode(applied.code);
  });
  useEffect(() => {
    if (online) carryCodeOver();
  }, [online]);

  function pay(): void {
    const { rates, paymentMethodRef } = store.getState().draft;
    if (!quote || !rates) return;
    // Whoever typed a code expects it to count, so it is applied and shown before any charge.
    if (!priced && wantedCode() && !promo.error) return void applyCode(wantedCode());
    setOldTotalCents(undefined);
    payment.start({
      params: { id: rates.answer.tripId },
      body: {
        quoteId: quote.id,
        paymentMethodRef,
        expectedTotalCents: amounts.totalCents,
        acceptedTerms: true,
        promoCode: priced?.code,
      },
    });
  }

  return {
    quote,
    amounts,
    promo,
    payment,
    repricing: quoting.busy || promo.busy,
    oldTotalCents,
    pricingFailure: quoting.failure ?? promo.failure,
    codeUnchecked: !priced && !!promo.failure,
    applyCode,
    retryPricing: () => (quoting.failure ? requote(applied?.code) : applyCode(wantedCode())),
    pay,
  };
}
