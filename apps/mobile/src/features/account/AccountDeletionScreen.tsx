import { deleteAccountBody } from '@luggage/core';
import type { ReactElement } from 'react';
import { useDeleteAccount } from '../../data/account';
import { signOut } from '../../data/client';
import { useOnline } from '../../data/connection';
import { Button } from '../../kit/Button';
import { Notice } from '../../kit/Notice';
import { Text } from '../../kit/Text';
import { showToast } from '../../kit/toast';
import { useZodForm } from '../../components/form';
import { FormField } from '../../components/FormField';
import { Screen } from '../../components/Screen';
import { DeletionRefusal } from './DeletionRefusal';

export function AccountDeletionScreen(): ReactElement {
  const online = useOnline();
  const deletion = useDeleteAccount();
  const form = useZodForm(deleteAccountBody, { confirm: '' }, async (body) => {
    const outcome = await deletion.run({ body });
    if (!outcome.ok) return outcome;
    showToast('Your account has been deleted');
    return signOut();
  });
  return (
    <Screen
      title="Delete account"
      testID="delete-account-screen"
      footer={
        <>
          <DeletionRefusal failure={form.failure} />
          <Button
            kind="destructive"
            label="Delete my account"
            busy={form.busy}
            disabled={!online}
            onPress={form.submit}
            testID="delete-account-submit"
          />
        </>
      }
    >
      <Notice
        kind="warning"
        title="This can’t be undone"
        message="You are signed out everywhere at once. Within minutes we erase your profile, passkeys, addresses, bags, trips and labels."
      />
      <Text muted>
        We keep only what was sold, the amounts and the dates, for our accounts. They no longer carry your
        name or address.
      </Text>
      <FormField
        form={form}
        name="confirm"
        label="Type DELETE to confirm"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        testID="delete-account-confirm"
      />
    </Screen>
  );
}
