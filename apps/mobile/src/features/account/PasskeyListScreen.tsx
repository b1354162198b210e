import type { Passkey } from '@luggage/core';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactElement, useState } from 'react';
import {
  useAddPasskey,
  useOwnPasskeys,
  usePasskeyWindow,
  useRemovePasskey,
} from '../../data/account-passkeys';
import { useOnline } from '../../data/connection';
import { Button } from '../../kit/Button';
import { NothingHere } from '../../kit/NothingHere';
import { showToast } from '../../kit/toast';
import { ActionDialog } from '../../components/ActionDialog';
import { FailureNotice } from '../../components/FailureNotice';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { PasskeyCard } from './PasskeyCard';

export function PasskeyListScreen(): ReactElement {
  const online = useOnline();
  const passkeys = useOwnPasskeys({});
  const add = useAddPasskey();
  const remove = useRemovePasskey();
  const [removing, setRemoving] = useState<Passkey>();
  const adding = usePasskeyWindow('add', async (body) => {
    const outcome = await add.run({ body });
    if (outcome.ok) showToast('Passkey added');
    return outcome;
  });

  return (
    <Screen
      title="Passkeys"
      testID="passkeys-screen"
      onRefresh={passkeys.refetch}
      footer={
        <>
          <FailureNotice failure={adding.failure} />
          <Button
            label="Add a passkey"
            busy={adding.busy}
            disabled={!online}
            onPress={adding.start}
            testID="passkey-add"
          />
        </>
      }
    >
      <Loaded query={passkeys} what="your passkeys">
        {({ items }) =>
          items.length === 0 ? (
            <NothingHere
              icon={KeyRound}
              title="No passkeys yet"
              testID="no-passkeys"
              message="With a passkey, your face, fingerprint or screen lock signs you in. Your password keeps working too."
            />
          ) : (
            items.map((passkey) => (
              <PasskeyCard key={passkey.id} passkey={passkey} onRemove={() => setRemoving(passkey)} />
            ))
          )
        }
      </Loaded>
      {removing && (
        <ActionDialog
          title="Remove this passkey?"
          message="It will no longer sign you in. Your password still will."
          confirmLabel="Remove"
          destructive
          action={() => remove.run({ params: { id: removing.id } })}
          done="Passkey removed"
          onClose={() => setRemoving(undefined)}
          testID="passkey-removal"
        />
      )}
    </Screen>
  );
}
