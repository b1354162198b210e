import { LIMITS, shortenedLine, withoutEmoji } from '@luggage/core';
import type { ReactElement } from 'react';
import { type Path, useWatch } from 'react-hook-form';
import { FormField } from '../../components/FormField';
import { PrintedAs } from '../../components/PrintedAs';
import type { FieldProps } from '../../kit/Field';
import { Notice } from '../../kit/Notice';
import { Stack } from '../../kit/Stack';
import type { AddressFormState, AddressValues } from './address-form';

const LONGEST = LIMITS.addressLineLength;

interface Props extends FieldProps {
  form: AddressFormState;
  name: 'name' | 'company' | 'line1' | 'line2' | 'city';
  next: Path<AddressValues>;
}

/** A line of the label. It has no `maxLength`, which would cut pasted text without a word. */
export function AddressLine(props: Props): ReactElement {
  const { form, name, testID } = props;
  const typed = useWatch({ control: form.control, name }) ?? '';
  const line = withoutEmoji(typed).trim();
  const shorter = name !== 'name' && line.length > LONGEST && shortenedLine(line, LONGEST);
  const replace = (text: string): void =>
    form.setValue(name, text, { shouldDirty: true, shouldValidate: true });
  return (
    <Stack gap="sm">
      <FormField
        autoCapitalize="words"
        autoCorrect={false}
        {...props}
        {...(shorter && { error: undefined, 'aria-invalid': true })}
      />
      {shorter && (
        <Notice
          kind="warning"
          message={`A label holds ${LONGEST} characters a line. The postal abbreviation fits.`}
          action={{ label: `Use “${shorter}”`, onPress: () => replace(shorter) }}
          testID={`${testID}-shorter`}
        />
      )}
      <PrintedAs
        text={typed}
        onSpell={(printed) => {
          replace(printed);
          form.setFocus(name);
        }}
        testID={`${testID}-printed`}
      />
    </Stack>
  );
}
