import { askForResetBody } from '@luggage/core';
import { type ReactElement, useState } from 'react';
import { useAskForPasswordReset } from '../../data/account';
import { Button } from '../../kit/Button';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { TextLink } from '../../kit/TextLink';
import { FailureNotice } from '../../components/FailureNotice';
import { useZodForm } from '../../components/form';
import { FormField } from '../../components/FormField';
import { EMAIL_INPUT } from '../../components/input-kinds';
import { Screen } from '../../components/Screen';
import { NewPasswordStep } from './NewPasswordStep';

export function ResetPasswordScreen(): ReactElement {
  const [codeFor, setCodeFor] = useState<{ email: string; justSent: boolean }>();
  const ask = useAskForPasswordReset();
  const form = useZodForm(askForResetBody, { email: '' }, async (body) => {
    const outcome = await ask.run({ body });
    return outcome.ok ? setCodeFor({ ...body, justSent: true }) : outcome;
  });
  // The app may have been closed while the user read their mail, and asking again would end that code.
  const enterCode = form.handleSubmit((body) => setCodeFor({ ...body, justSent: false }));
  if (codeFor) return <NewPasswordStep {...codeFor} onBack={() => setCodeFor(undefined)} />;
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
      <Stack row>
        <TextLink label="I already have a code" onPress={() => void enterCode()} testID="reset-have-code" />
      </Stack>
    </Screen>
  );
}
