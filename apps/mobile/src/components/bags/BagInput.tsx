import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BAG_FIELDS, type BagField } from '../../data/bag-draft';
import { Field, type FieldProps } from '../../kit/Field';
import type { FieldFocus } from '../field-focus';
import { MEASURE_INPUT } from '../input-kinds';

interface Props extends Pick<
  FieldProps,
  'label' | 'value' | 'prefix' | 'unit' | 'hint' | 'error' | 'aria-invalid'
> {
  field: BagField;
  fields: FieldFocus<BagField>;
  onType: (field: BagField, text: string) => void;
  onBlur: () => void;
}

/** One typed field of a bag. A keystroke renders no other. */
export const BagInput = memo(function BagInput({ field, fields, onType, ...input }: Props): ReactElement {
  const next = BAG_FIELDS[BAG_FIELDS.indexOf(field) + 1];
  return (
    <Field
      {...input}
      ref={fields.refOf(field)}
      onChangeText={(text) => onType(field, text)}
      autoComplete="off"
      testID={`bag-${field}`}
      {...(next
        ? {
            ...(field === 'declaredValueCents' ? { inputMode: 'decimal' } : MEASURE_INPUT),
            selectTextOnFocus: true,
            returnKeyType: 'next',
            submitBehavior: 'submit',
            onSubmitEditing: () => fields.focus(next),
            style: styles.column,
          }
        : { returnKeyType: 'done' })}
    />
  );
});

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexBasis: 76 },
});
