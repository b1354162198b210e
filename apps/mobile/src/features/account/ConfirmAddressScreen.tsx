import { confirmEmailBody } from '@luggage/core';
import { type ReactElement, useState } from 'react';
import { CODE_INPUT } from '../../components/code-input';
import { FailureNotice } from '../../components/FailureNotice';
import { useZodForm } from '../../components/form';
import { FormField } from '../../components/FormField';
import { ResendCode } from '../../components/ResendCode';
import { Screen } from '../../components/Screen';
import { useAccountRefresh, useConfirmEmailChange, useResendConfirmation } from '../../data/account';
import { useUser } from '../../data/auth';
import { signOut } from '../../data/client';
import { useOnline } from '../../data/connection';
import { Button } from '../../kit/Button';
import { Card } from '../../kit/Card';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { TextLink } from '../../kit/TextLink';
import { showToast } from '../../kit/toast';
import { color, space } from '../../kit/tokens';
import { CorrectAddressStep } from './CorrectAddressStep';

/** Stands in for every signed-in screen until a new account's address is confirmed. */
export function ConfirmAddressScreen(): ReactElement {
  const email = useUser()?.email ?? '';
  const online = useOnline();
  // It may have been confirmed on another device.
  useAccountRefresh({});
  const confirm = useConfirmEmailChange();
  const resend = useResendConfirmation();
  const [correcting, setCorrecting] = useState(false);
  const form = useZodForm(confirmEmailBody, { code: '' }, async (body) => {
    const outcome = await confirm.run({ body });
    return outcome.ok ? showToast('E-mail address confirmed') : outcome;
  });
  if (correcting) return <CorrectAddressStep email={email} onClose={() => setCorrecting(false)} />;
  return (
    <Screen
      title="Check your inbox"
      testID="confirm-address-screen"
      onBack={undefined}
      footer={
        <>
          <FailureNotice failure={form.failure} />
          <Button
            label="Confirm"
            busy={form.busy}
            disabled={!online}
            onPress={form.submit}
            testID="confirm-address-submit"
          />
        </>
      }
    >
      <Card style={{ paddingBottom: space.xs }}>
        <Stack gap="none" style={{ alignItems: 'flex-start' }}>
          <Text variant="note">Look for our code at</Text>
          <Text variant="heading" style={{ maxWidth: '100%' }} testID="confirm-address-email">
            {email}
          </Text>
          <TextLink
            label="Correct this address"
            onPress={() => setCorrecting(true)}
            testID="correct-address"
          />
        </Stack>
      </Card>
      <FormField form={form} name="code" {...CODE_INPUT} testID="confirm-address-code" />
      <Text muted>Your labels carry your home address, so we first make sure that they will reach you.</Text>
      <ResendCode send={() => resend.run({ body: {} })} busy={resend.busy} failure={resend.failure} />
      <Stack row>
        <TextLink
          label="Sign out"
          color={color.secondary}
          onPress={() => void signOut()}
          testID="confirm-address-sign-out"
        />
      </Stack>
    </Screen>
  );
}
