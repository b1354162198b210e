import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { usePasskeySignIn, useSignInWindow } from '../../data/account-passkeys';
import { beginSession } from '../../data/client';
import { Button } from '../../kit/Button';
import { FailureNotice } from '../../components/FailureNotice';

export function PasskeySignIn(): ReactElement {
  const signIn = usePasskeySignIn();
  const { start, busy, failure } = useSignInWindow(async (body) => {
    const outcome = await signIn.run({ body });
    if (outcome.ok) await beginSession(outcome.data);
    return outcome;
  });
  return (
    <>
      <Button
        kind="outlined"
        icon={KeyRound}
        label="Use a passkey"
        busy={busy}
        onPress={start}
        testID="sign-in-passkey"
      />
      <FailureNotice failure={failure} />
    </>
  );
}
