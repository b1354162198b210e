import { askForResetBody } from '@luggage/core';
import { type ReactElement, useState } from 'react';
import { useAskForPasswordReset } from '../../data/account';
import { Button } from '../../kit/Button';
import { Text } from '../../kit/Text';
import { FailureNotice } from '../../components/FailureNotice';
import { useZodForm } from '../../components/form';
import { FormField } from '../../components/FormField';
import { EMAIL_INPUT } from '../../components/input-kinds';
import { Screen } from '../../components/Screen';
import { NewPasswordStep } from './NewPasswordStep';

export function ResetPasswordScreen(): ReactElement {
  const [sentTo, setSentTo] = useState<string>();
  const ask = useAskForPasswordReset();
  const form = useZodForm(askForResetBody, { email: '' }, async (body) => {
    const outcome = await ask.run({ body });
    return outcome.ok ? setSentTo(body.email) : outcome;
  });
  if (sentTo) return <NewPasswordStep email={sentTo} onBack={() => setSentTo(undefined)} />;
  return (
    <Screen
      title="Reset password"
      testID="reset-password-screen"
      footer={
        <>
          <FailureNotice failure={form.failure} />
          <Button label="Send code" busy={form.busy} onPress={form.submit} testID="reset-send-code" />
        </>
      }
    >
      <Text muted>We’ll e-mail you a code that lets you choose a new password.</Text>
      <FormField form={form} name="email" label="E-mail" {...EMAIL_INPUT} testID="reset-email" />
    </Screen>
  );
}
