import { newEmailBody } from '@luggage/core';
import { type ReactElement, useState } from 'react';
import type { z } from 'zod';
import { FailureNotice } from '../../components/FailureNotice';
import { useZodForm } from '../../components/form';
import { ResendCode } from '../../components/ResendCode';
import { useAskForEmailChange } from '../../data/account';
import { useOnline } from '../../data/connection';
import { Button } from '../../kit/Button';
import { Stack } from '../../kit/Stack';
import { TextLink } from '../../kit/TextLink';
import { ConfirmEmailForm } from './ConfirmEmailForm';
import { NewEmailFields } from './NewEmailFields';

export function NewEmailForm({ onClose }: { onClose: () => void }): ReactElement {
  const online = useOnline();
  const ask = useAskForEmailChange();
  const [asked, setAsked] = useState<z.output<typeof newEmailBody>>();
  const [hasCode, setHasCode] = useState(false);
  const form = useZodForm(newEmailBody, { email: '', password: '' }, async (body) => {
    const outcome = await ask.run({ body });
    return outcome.ok ? setAsked(body) : outcome;
  });
  return (
    <>
      {asked || hasCode ? (
        <ConfirmEmailForm email={asked?.email} onDone={onClose}>
          {asked && (
            <ResendCode send={() => ask.run({ body: asked })} busy={ask.busy} failure={ask.failure} />
          )}
        </ConfirmEmailForm>
      ) : (
        <>
          <NewEmailFields form={form} label="New e-mail" />
          <Stack row>
            <TextLink
              label="I already have a code"
              onPress={() => setHasCode(true)}
              testID="new-email-have-code"
            />
          </Stack>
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
