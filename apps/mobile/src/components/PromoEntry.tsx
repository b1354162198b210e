import type { ReactElement } from 'react';
import { Button } from '../kit/Button';
import { ErrorText } from '../kit/ErrorText';
import { Field } from '../kit/Field';
import { Notice } from '../kit/Notice';
import { Stack } from '../kit/Stack';

interface Props {
  typed: string;
  onType: (text: string) => void;
  onApply: () => void;
  onRemove: () => void;
  /** The code in force, which takes the place of the field. */
  applied: string | null | undefined;
  /** Why the typed code was refused, or why the applied one has stopped working. */
  error: string | undefined;
  busy: boolean;
  disabled: boolean;
  testID: string;
}

export function PromoEntry(props: Props): ReactElement {
  const { typed, onType, onApply, onRemove, applied, error, busy, disabled, testID } = props;
  const locked = busy || disabled;
  if (applied) {
    return (
      <Notice
        kind={error ? 'trouble' : 'good'}
        message={error ? `${applied}: ${error}` : `Promo code ${applied} is applied.`}
        action={locked ? undefined : { label: 'Remove code', onPress: onRemove }}
        testID={`${testID}-applied`}
      />
    );
  }
  return (
    <Stack gap="xs">
      <Stack row wrap gap="sm" style={{ alignItems: 'flex-end' }}>
        <Field
          label="Promo code"
          value={typed}
          onChangeText={onType}
          onSubmitEditing={locked ? undefined : onApply}
          aria-invalid={!!error}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          style={{ flexGrow: 1, flexBasis: 140 }}
          testID={testID}
        />
        <Button
          kind="outlined"
          label="Apply"
          spokenLabel="Apply code"
          busy={busy}
          disabled={disabled}
          onPress={onApply}
          testID={`${testID}-apply`}
        />
      </Stack>
      <ErrorText message={error} testID={`${testID}-error`} />
    </Stack>
  );
}
