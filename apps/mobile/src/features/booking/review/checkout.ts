import type { Quote } from '@luggage/core';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useOnline } from '../../../data/connection';
import { draftChanged, draftCleared } from '../../../data/draft';
import type { Failure } from '../../../data/failure';
import { type KeyedCall, useKeyedCall } from '../../../data/keyed-call';
import { useAppNavigation } from '../../../data/navigation';
import { selectChosenQuote, selectPaying } from '../../../data/rates';
import { tripSeen } from '../../../data/known-trips';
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
  failure: Failure | undefined;
  applyCode: (code: string) => Promise<void>;
  /** Repeats a re-quote that failed. */
  retry: () => Promise<void>;
  pay: () => void;
}

export function useCheckout(): Checkout {
  const navigation = useAppNavigation();
  const online = useOnline();
  const quote = useAppSelector(selectChosenQuote);
  const applied = useAppSelector((state) => state.draft.promo);
  const quoting = useQuoting();
  const promo = usePromoCheck();
  const [oldTotalCents, setOldTotalCents] = useState<number>();
  const [refusal, setRefusal] = useState<Failure>();
  const priced = applied?.quoteId === quote?.id ? applied : null;
  const amounts = priced ?? {
    discountCents: 0,
    taxCents: quote?.taxCents ?? 0,
    totalCents: quote?.totalCents ?? 0,
  };

  async function requote(code: string | null | undefined): Promise<void> {
    setRefusal(undefined);
    setOldTotalCents(amounts.totalCents);
    if ((await quoting.run()) && code) await promo.apply(code);
  }

  function applyCode(code: string): Promise<void> {
    return promo
      .apply(code)
      .then((result) => (result === 'expired' ? requote(code) : setOldTotalCents(undefined)));
  }

  const payment = useKeyedCall('payForTrip', {
    tags: ['Trips', 'Addresses'],
    onDone(trip) {
      store.dispatch(tripSeen(trip));
      store.dispatch(draftCleared());
      navigation.replace('TripDetail', { tripId: trip.id, justBooked: true });
    },
    onRefused(failure, { body }) {
      if (STALE.includes(failure.code)) return void requote(body.promoCode);
      if (failure.fields?.promoCode) promo.drop(failure.message);
      setRefusal(failure);
      store.dispatch(draftChanged({ sentBack: sentBackBy(failure) }));
    },
  });
  const paying = payment.phase !== 'idle';

  // The store is asked because a finished payment leaves before this screen has rendered again.
  usePreventRemove(paying, ({ data }) => {
    if (!selectPaying(store.getState())) navigation.dispatch(data.action);
  });

  // A code applied on an earlier visit was priced for another quote.
  const carryCodeOver = useEffectEvent(() => {
    if (applied && !priced && !paying) void applyCode(applied.code);
  });
  useEffect(() => {
    if (online) carryCodeOver();
  }, [online]);

  function pay(): void {
    const { rates, paymentMethodRef, promoText } = store.getState().draft;
    if (!quote || !rates) return;
    // Whoever typed a code expects it to count, so it is applied and shown before any charge.
    if (!priced && promoText.trim() && !promo.error) return void applyCode(promoText);
    setRefusal(undefined);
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

  const repricing = quoting.busy || promo.busy;
  const failure = refusal ?? quoting.failure;
  const retry = (): Promise<void> => requote(applied?.code);
  return { quote, amounts, promo, payment, repricing, oldTotalCents, failure, applyCode, retry, pay };
}
