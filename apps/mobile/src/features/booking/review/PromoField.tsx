import type { ReactElement } from 'react';
import { useOnline } from '../../../data/connection';
import { draftChanged } from '../../../data/draft';
import { useAppDispatch, useAppSelector } from '../../../data/store';
import { Button } from '../../../kit/Button';
import { ErrorText } from '../../../kit/ErrorText';
import { Field } from '../../../kit/Field';
import { Notice } from '../../../kit/Notice';
import { Stack } from '../../../kit/Stack';
import { Spotlight } from '../Spotlight';
import type { Checkout } from './checkout';

export function PromoField({ checkout }: { checkout: Checkout }): ReactElement {
  const { promo, applyCode, repricing } = checkout;
  const dispatch = useAppDispatch();
  const online = useOnline();
  const text = useAppSelector((state) => state.draft.promoText);
  const code = useAppSelector((state) => state.draft.promo?.code);
  const type = (promoText: string): void => {
    promo.drop();
    dispatch(draftChanged({ promoText }));
  };
  const apply = (): void => {
    if (online && !repricing) void applyCode(text);
  };

  if (code) {
    const action = repricing ? undefined : { label: 'Remove', onPress: () => type('') };
    return <Notice kind="good" message={`${code} is applied.`} action={action} testID="promo-applied" />;
  }
  return (
    <Spotlight when={!!promo.error}>
      <Stack gap="xs">
        <Stack row wrap gap="sm" style={{ alignItems: 'flex-end' }}>
          <Field
            label="Promo code"
            value={text}
            onChangeText={type}
            onSubmitEditing={apply}
            aria-invalid={!!promo.error}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
            style={{ flexGrow: 1, flexBasis: 140 }}
            testID="promo"
          />
          <Button
            kind="outlined"
            label="Apply"
            busy={promo.busy}
            disabled={!online}
            onPress={apply}
            testID="promo-apply"
          />
        </Stack>
        <ErrorText message={promo.error} testID="promo-error" />
      </Stack>
    </Spotlight>
  );
}
