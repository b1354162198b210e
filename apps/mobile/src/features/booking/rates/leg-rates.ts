import { type Quote, type QuotedTrip, recommend, secondsLeft } from '@luggage/core';
import type { Leg } from '../../../data/draft-schema';
import { type Rates, selectChosenQuote, selectOffer, selectRates } from '../../../data/rates';
import { useAppSelector } from '../../../data/store';

/** Empty while the leg has no prices. */
export interface LegRates {
  rates?: Rates;
  offer?: QuotedTrip;
  chosen?: Quote;
  /** False once the traveller's own pick is unavailable or too late. */
  pickHolds?: boolean;
}

export function useLegRates(leg: Leg, hidden: boolean): LegRates {
  const rates = useAppSelector((state) => selectRates(state, leg));
  const offer = useAppSelector((state) => selectOffer(state, leg));
  const picked = useAppSelector((state) => selectChosenQuote(state, leg));
  if (hidden || !rates || !offer) return {};
  return { rates, offer, chosen: picked ?? recommend(offer.quotes), pickHolds: !!picked };
}

export function isFresh(rates: Rates | undefined): boolean {
  return !!rates && secondsLeft(rates.answer, Date.now() - rates.receivedAt) > 0;
}
