import { counted, resetPasswordBody } from '@luggage/core';
import type { ReactElement } from 'react';
import { useAskForPasswordReset, useResetPassword } from '../../data/account';
import { beginSession } from '../../data/client';
import { Button } from '../../kit/Button';
import { Notice } from '../../kit/Notice';
import { Text } from '../../kit/Text';
import { showToast } from '../../kit/toast';
import { CODE_INPUT } from '../../components/code-input';
import { FailureNotice } from '../../components/FailureNotice';
import { useZodForm } from '../../components/form';
import { FormField } from '../../components/FormField';
import { NEW_PASSWORD_INPUT } from '../../components/input-kinds';
import { ResendCode } from '../../components/ResendCode';
import { Screen } from '../../components/Screen';

interface Props {
  email: string;
  /** False when the user came with a code that they asked for earlier. */
  justSent: boolean;
  onBack: () => void;
}

export function NewPasswordStep({ email, justSent, onBack }: Props): ReactElement {
  const ask = useAskForPasswordReset();
  const reset = useResetPassword();
  const form = useZodForm(resetPasswordBody, { email, code: '', password: '' }, async (body) => {
    const outcome = await reset.run({ body });
    if (!outcome.ok) return outcome;
    const { passkeysRemoved } = outcome.data;
    showToast(
      passkeysRemoved
        ? `Password changed, and ${counted(passkeysRemoved, 'passkey')} removed`
        : 'Password changed',
    );
    return beginSession(outcome.data);
  });
  return (
    <Screen
      title="Reset password"
      testID="new-password-screen"
      onBack={onBack}
      footer={
        <>
          <FailureNotice failure={form.failure} />
          <Button label="Save and sign in" busy={form.busy} onPress={form.submit} testID="reset-submit" />
        </>
      }
    >
      <Notice
        kind="info"
        message={
          justSent
            ? `If ${email} has an account, a code is on its way there.`
            : `Enter the code that went to ${email}.`
        }
      />
      <FormField form={form} name="code" next="password" {...CODE_INPUT} testID="reset-code" />
      <FormField
        form={form}
        name="password"
        label="New password"
        {...NEW_PASSWORD_INPUT}
        testID="reset-password"
      />
      <Text muted>Saving signs you out on every other device, and removes any passkeys.</Text>
      <ResendCode send={() => ask.run({ body: { email } })} busy={ask.busy} failure={ask.failure} />
    </Screen>
  );
}
