import { promoCodeText } from '@luggage/core';
import { useState } from 'react';
import { call } from '../../../data/client';
import { draftChanged } from '../../../data/draft';
import { selectChosenQuote } from '../../../data/rates';
import { store } from '../../../data/store';

export interface PromoCheck {
  busy: boolean;
  error: string | undefined;
  /** Prices the chosen quote with a code. `expired` means that the quote has. */
  apply: (code: string) => Promise<'expired' | 'done'>;
  /** Takes the code off, with the reason if it was refused. */
  drop: (reason?: string) => void;
}

export function usePromoCheck(): PromoCheck {
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();

  function drop(reason?: string): void {
    store.dispatch(draftChanged({ promo: null }));
    setError(reason);
  }

  async function apply(typed: string): Promise<'expired' | 'done'> {
    const quoteId = selectChosenQuote(store.getState())?.id;
    const code = promoCodeText.safeParse(typed);
    if (!code.success || !quoteId) {
      drop(code.error?.issues[0]?.message);
      return 'done';
    }
    setBusy(true);
    setError(undefined);
    const outcome = await call('tryPromo', { body: { code: code.data, quoteId } });
    setBusy(false);
    if (selectChosenQuote(store.getState())?.id !== quoteId) return 'done';
    if (outcome.ok) store.dispatch(draftChanged({ promo: { ...outcome.data, quoteId } }));
    else if (outcome.failure.code === 'quote_expired') return 'expired';
    else drop(outcome.failure.message);
    return 'done';
  }

  return { busy, error, apply, drop };
}
