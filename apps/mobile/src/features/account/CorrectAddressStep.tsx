import { newEmailBody } from '@luggage/core';
import type { ReactElement } from 'react';
import { FailureNotice } from '../../components/FailureNotice';
import { useZodForm } from '../../components/form';
import { Screen } from '../../components/Screen';
import { useAskForEmailChange } from '../../data/account';
import { useOnline } from '../../data/connection';
import { Button } from '../../kit/Button';
import { NewEmailFields } from './NewEmailFields';

export function CorrectAddressStep({ email, onClose }: { email: string; onClose: () => void }): ReactElement {
  const online = useOnline();
  const ask = useAskForEmailChange();
  const form = useZodForm(newEmailBody, { email, password: '' }, async (body) => {
    const outcome = await ask.run({ body });
    return outcome.ok ? onClose() : outcome;
  });
  return (
    <Screen
      title="Correct your e-mail"
      testID="correct-address-screen"
      onBack={onClose}
      footer={
        <>
          <FailureNotice failure={form.failure} />
          <Button
            label="Send code"
            busy={form.busy}
            disabled={!online}
            onPress={form.submit}
            testID="new-email-send"
          />
        </>
      }
    >
      <NewEmailFields form={form} label="E-mail" />
    </Screen>
  );
}
