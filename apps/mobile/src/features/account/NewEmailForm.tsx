import { newEmailBody } from '@luggage/core';
import { type ReactElement, useState } from 'react';
import type { z } from 'zod';
import { useAskForEmailChange } from '../../data/account';
import { useOnline } from '../../data/connection';
import { Button } from '../../kit/Button';
import { FailureNotice } from '../../components/FailureNotice';
import { useZodForm } from '../../components/form';
import { FormField } from '../../components/FormField';
import { EMAIL_INPUT, PASSWORD_INPUT } from '../../components/input-kinds';
import { ResendCode } from '../../components/ResendCode';
import { ConfirmEmailForm } from './ConfirmEmailForm';

export function NewEmailForm({ onClose }: { onClose: () => void }): ReactElement {
  const online = useOnline();
  const ask = useAskForEmailChange();
  const [asked, setAsked] = useState<z.output<typeof newEmailBody>>();
  const form = useZodForm(newEmailBody, { email: '', password: '' }, async (body) => {
    const outcome = await ask.run({ body });
    return outcome.ok ? setAsked(body) : outcome;
  });
  return (
    <>
      {asked ? (
        <ConfirmEmailForm email={asked.email} onDone={onClose}>
          <ResendCode send={() => ask.run({ body: asked })} busy={ask.busy} failure={ask.failure} />
        </ConfirmEmailForm>
      ) : (
        <>
          <FormField
            form={form}
            name="email"
            next="password"
            label="New e-mail"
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
          <FailureNotice failure={form.failure} />
          <Button
            label="Send code"
            busy={form.busy}
            disabled={!online}
            onPress={form.submit}
            testID="new-email-send"
          />
        </>
      )}
      <Button kind="outlined" label="Cancel" onPress={onClose} testID="new-email-cancel" />
    </>
  );
}
