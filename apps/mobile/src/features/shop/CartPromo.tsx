import { promoCodeText } from '@luggage/core';
import { type ReactElement, useState } from 'react';
import { cartPromoChosen } from '../../data/cart';
import type { InputOf } from '../../data/client';
import { useTryCartPromo } from '../../data/orders';
import { useAppDispatch } from '../../data/store';
import { PromoEntry } from '../../components/PromoEntry';

interface Props {
  cart: InputOf<'previewOrder'>['body'];
  /** Why the cart's code has stopped working since it was applied. */
  lapsed: string | undefined;
  typed: string;
  onType: (text: string) => void;
  /** A code was applied or removed. */
  onChange: () => void;
  disabled: boolean;
}

export function CartPromo({ cart, lapsed, typed, onType, onChange, disabled }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const trial = useTryCartPromo();
  const [error, setError] = useState<string>();

  function choose(code: string | null): void {
    dispatch(cartPromoChosen(code));
    onChange();
  }

  async function apply(): Promise<void> {
    const code = promoCodeText.safeParse(typed);
    if (!code.success) return setError(code.error.issues[0]?.message);
    const outcome = await trial.run({ body: { ...cart, promoCode: code.data } });
    if (!outcome.ok) return setError(outcome.failure.message);
    setError(undefined);
    onType('');
    choose(code.data);
  }

  return (
    <PromoEntry
      typed={typed}
      onType={(text) => {
        setError(undefined);
        onType(text);
      }}
      onApply={() => void apply()}
      onRemove={() => choose(null)}
      applied={cart.promoCode}
      error={cart.promoCode ? lapsed : error}
      busy={trial.busy}
      disabled={disabled}
      testID="cart-promo"
    />
  );
}
