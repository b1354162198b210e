import { promoCodeText } from '@luggage/core';
import { type ReactElement, useState } from 'react';
import { cartPromoChosen } from '../../data/cart';
import type { InputOf } from '../../data/client';
import { useTryCartPromo } from '../../data/orders';
import { useAppDispatch } from '../../data/store';
import { Button } from '../../kit/Button';
import { Field } from '../../kit/Field';
import { Notice } from '../../kit/Notice';
import { Stack } from '../../kit/Stack';

interface Props {
  cart: InputOf<'previewOrder'>['body'];
  /** Why the cart's code has stopped working since it was applied. */
  lapsed: string | undefined;
  typed: string;
  onType: (text: string) => void;
  disabled: boolean;
}

export function CartPromo({ cart, lapsed, typed, onType, disabled }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const trial = useTryCartPromo();
  const [error, setError] = useState<string>();

  async function apply(): Promise<void> {
    const code = promoCodeText.safeParse(typed);
    if (!code.success) return setError(code.error.issues[0]?.message);
    const outcome = await trial.run({ body: { ...cart, promoCode: code.data } });
    if (!outcome.ok) return setError(outcome.failure.message);
    setError(undefined);
    onType('');
    dispatch(cartPromoChosen(code.data));
  }

  if (cart.promoCode) {
    const remove = { label: 'Remove code', onPress: () => void dispatch(cartPromoChosen(null)) };
    return (
      <Notice
        kind={lapsed ? 'trouble' : 'good'}
        message={lapsed ? `${cart.promoCode}: ${lapsed}` : `Promo code ${cart.promoCode} applied`}
        action={disabled ? undefined : remove}
        testID="cart-promo-applied"
      />
    );
  }
  return (
    <Stack gap="sm">
      <Field
        label="Promo code"
        value={typed}
        error={error}
        editable={!disabled}
        onChangeText={(text) => {
          setError(undefined);
          onType(text);
        }}
        onSubmitEditing={() => void apply()}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        testID="cart-promo"
      />
      {typed !== '' && (
        <Button
          kind="outlined"
          label="Apply code"
          busy={trial.busy}
          disabled={disabled}
          onPress={() => void apply()}
          testID="cart-promo-apply"
        />
      )}
    </Stack>
  );
}
