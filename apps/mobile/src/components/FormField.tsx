import type { ReactElement } from 'react';
import { type FieldValues, type Path, useController } from 'react-hook-form';
import { Field, type FieldProps } from '../kit/Field';
import type { Form } from './form';

interface Props<Values extends FieldValues, Parsed> extends FieldProps {
  form: Form<Values, Parsed>;
  name: Path<Values>;
  /** The input that the return key moves to. Without one it submits. */
  next?: Path<Values>;
}

export function FormField<Values extends FieldValues, Parsed>(props: Props<Values, Parsed>): ReactElement {
  const { form, name, next, onChangeText, ...rest } = props;
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Field
      {...(!rest.multiline && {
        enterKeyHint: next ? 'next' : 'done',
        submitBehavior: 'submit',
        // react-native-web knows only this older name, and would otherwise blur the input just focused.
        blurOnSubmit: false,
        onSubmitEditing: () => (next ? form.setFocus(next) : form.submit()),
      })}
      ref={ref}
      value={value ?? ''}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}
