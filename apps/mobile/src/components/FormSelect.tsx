import type { ReactElement } from 'react';
import { type FieldValues, type Path, useController } from 'react-hook-form';
import { SelectField, type SelectProps } from '../kit/SelectField';
import type { Form } from './form';

interface Props<Values extends FieldValues, Parsed> extends Omit<SelectProps<string>, 'value' | 'onChange'> {
  form: Form<Values, Parsed>;
  name: Path<Values>;
}

export function FormSelect<Values extends FieldValues, Parsed>(props: Props<Values, Parsed>): ReactElement {
  const { form, name, ...rest } = props;
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange } = field;
  return (
    <SelectField {...rest} ref={ref} value={value} onChange={onChange} error={fieldState.error?.message} />
  );
}
