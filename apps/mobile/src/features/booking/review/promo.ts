import { promoCodeText } from '@luggage/core';
import { useState } from 'react';
import { call } from '../../../data/client';
import { draftChanged } from '../../../data/draft';
import { LEGS } from '../../../data/draft-schema';
import { type Failure, isDefinite } from '../../../data/failure';
import { selectChosenQuote } from '../../../data/rates';
import { store } from '../../../data/store';

export interface PromoCheck {
  busy: boolean;
  /** Why the code was refused. */
  error: string | undefined;
  /** Why the code could not be checked. It is kept. */
  failure: Failure | undefined;
  /** Prices the chosen quotes with a code. `expired` means that one of them has. */
  apply: (code: string) => Promise<'expired' | 'done'>;
  /** Takes the code off, with the reason if it was refused. */
  drop: (reason?: string) => void;
}

function chosenIds(): (string | undefined)[] {
  return LEGS.map((leg) => selectChosenQuote(store.getState(), leg)?.id);
}

export function usePromoCheck(): PromoCheck {
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();
  const [failure, setFailure] = useState<Failure>();

  function drop(reason?: string): void {
    store.dispatch(draftChanged({ promo: null }));
    setError(reason);
    setFailure(undefined);
  }

  async function apply(typed: string): Promise<'expired' | 'done'> {
    const ids = chosenIds();
    const [quoteId, returnQuoteId] = ids;
    const code = promoCodeText.safeParse(typed);
    if (!code.success || !quoteId) {
      drop(code.error?.issues[0]?.message);
      return 'done';
    }
    setBusy(true);
    setError(undefined);
    setFailure(undefined);
    const outcome = await call('tryPromo', { body: { code: code.data, quoteId, returnQuoteId } });
    setBusy(false);
    if (chosenIds().join() !== ids.join()) return 'done';
    if (outcome.ok) store.dispatch(draftChanged({ promo: { ...outcome.data, quoteId, returnQuoteId } }));
    else if (outcome.failure.code === 'quote_expired') return 'expired';
    else if (isDefinite(outcome.failure)) drop(outcome.failure.message);
    else setFailure(outcome.failure);
    return 'done';
  }

  return { busy, error, failure, apply, drop };
}
