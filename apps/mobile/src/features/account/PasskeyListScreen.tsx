import type { Passkey } from '@luggage/core';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactElement, useState } from 'react';
import { useOwnPasskeys, useRemovePasskey } from '../../data/account-passkeys';
import { useOnline } from '../../data/connection';
import { Button } from '../../kit/Button';
import { NothingHere } from '../../kit/NothingHere';
import { ActionDialog } from '../../components/ActionDialog';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { AddPasskeyDialog } from './AddPasskeyDialog';
import { PasskeyCard } from './PasskeyCard';

export function PasskeyListScreen(): ReactElement {
  const online = useOnline();
  const passkeys = useOwnPasskeys({});
  const remove = useRemovePasskey();
  const [removing, setRemoving] = useState<Passkey>();
  const [adding, setAdding] = useState(false);

  return (
    <Screen
      title="Passkeys"
      testID="passkeys-screen"
      onRefresh={passkeys.refetch}
      footer={
        <Button
          label="Add a passkey"
          disabled={!online}
          onPress={() => setAdding(true)}
          testID="passkey-add"
        />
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
      {adding && <AddPasskeyDialog onClose={() => setAdding(false)} />}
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
