import { renameBody } from '@luggage/core';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useRename } from '../../data/account';
import { useUser } from '../../data/auth';
import { useOnline } from '../../data/connection';
import { Button } from '../../kit/Button';
import { Card } from '../../kit/Card';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { showToast } from '../../kit/toast';
import { FailureNotice } from '../../components/FailureNotice';
import { useZodForm } from '../../components/form';
import { FormField } from '../../components/FormField';
import { NAME_INPUT } from '../../components/input-kinds';
import { LeaveGuard } from '../../components/LeaveGuard';
import { Screen } from '../../components/Screen';
import { NewEmailForm } from './NewEmailForm';

export function ProfileScreen(): ReactElement {
  const user = useUser();
  const online = useOnline();
  const rename = useRename();
  const [changingEmail, setChangingEmail] = useState(false);
  const form = useZodForm(renameBody, { name: user?.name ?? '' }, async (body) => {
    const outcome = await rename.run({ body });
    return outcome.ok ? showToast('Name saved') : outcome;
  });
  const typed = renameBody.safeParse(useWatch({ control: form.control })).data;
  return (
    <Screen title="Profile" testID="profile-screen">
      <Card>
        <FormField form={form} name="name" label="Full name" {...NAME_INPUT} testID="profile-name" />
        <FailureNotice failure={form.failure} />
        <Button
          kind="outlined"
          label="Save name"
          busy={form.busy}
          disabled={!online}
          onPress={form.submit}
          testID="profile-save-name"
        />
      </Card>
      <Card>
        <Stack gap="xs">
          <Text variant="overline">E-mail</Text>
          <Text variant="heading" testID="profile-email">
            {user?.email}
          </Text>
          <Text variant="note">You sign in with it, and your labels and receipts go to it.</Text>
        </Stack>
        {changingEmail ? (
          <NewEmailForm onClose={() => setChangingEmail(false)} />
        ) : (
          <Button
            kind="outlined"
            label="Change e-mail"
            disabled={!online}
            onPress={() => setChangingEmail(true)}
            testID="profile-change-email"
          />
        )}
      </Card>
      <LeaveGuard when={(form.formState.isDirty && typed?.name !== user?.name) || changingEmail} />
    </Screen>
  );
}
