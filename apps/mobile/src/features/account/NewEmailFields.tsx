import type { newEmailBody } from '@luggage/core';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import type { Form } from '../../components/form';
import { FormField } from '../../components/FormField';
import { EMAIL_INPUT, PASSWORD_INPUT } from '../../components/input-kinds';

interface Props {
  form: Form<z.input<typeof newEmailBody>, z.output<typeof newEmailBody>>;
  label: string;
}

export function NewEmailFields({ form, label }: Props): ReactElement {
  return (
    <>
      <FormField
        form={form}
        name="email"
        next="password"
        label={label}
        hint="We’ll send a code there to confirm it"
        {...EMAIL_INPUT}
        autoFocus
        testID="new-email"
      />
      <FormField
        form={form}
        name="password"
        label="Your password"
        {...PASSWORD_INPUT}
        testID="new-email-password"
      />
    </>
  );
}
