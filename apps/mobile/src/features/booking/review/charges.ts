import { formatDay, type Quote } from '@luggage/core';
import { createSelector } from '@reduxjs/toolkit';
import type { Draft, Leg } from '../../../data/draft-schema';
import { legOf, legsOf } from '../../../data/legs';
import { selectChosenQuote } from '../../../data/rates';
import type { AppState } from '../../../data/store';

/** What one leg costs, after any promo code, and when. */
export interface LegCharge extends Pick<Draft, 'copyTo'> {
  leg: Leg;
  quote: Quote;
  discountCents: number;
  taxCents: number;
  totalCents: number;
  /** null: it is charged now. */
  booksOn: string | null;
}

/** The applied code, if it was priced for the quotes that are chosen now. */
export function selectPricedPromo(state: AppState): Draft['promo'] {
  const { promo } = state.draft;
  const current =
    promo?.quoteId === selectChosenQuote(state, 'outbound')?.id &&
    promo?.returnQuoteId === selectChosenQuote(state, 'return')?.id;
  return current ? promo : null;
}

export const selectCharges = createSelector(
  [
    (state: AppState) => state.draft,
    (state: AppState) => selectChosenQuote(state, 'outbound'),
    (state: AppState) => selectChosenQuote(state, 'return'),
    selectPricedPromo,
  ],
  (draft, outbound, back, promo): LegCharge[] => {
    const charges = legsOf(draft).flatMap((leg) => {
      const [quote, discounted] = leg === 'outbound' ? [outbound, promo] : [back, promo?.returnLeg];
      const { rates, copyTo } = legOf(draft, leg);
      if (!quote || !rates) return [];
      const { discountCents, taxCents, totalCents } = discounted ?? { ...quote, discountCents: 0 };
      return { leg, quote, discountCents, taxCents, totalCents, booksOn: rates.answer.booksOn, copyTo };
    });
    return charges.length === legsOf(draft).length ? charges : [];
  },
);

/** "today", "on Tue, Apr 27" */
export function whenCharged({ booksOn }: LegCharge): string {
  return booksOn ? `on ${formatDay(booksOn)}` : 'today';
}
