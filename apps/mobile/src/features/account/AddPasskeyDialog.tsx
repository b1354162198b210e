import { passwordBody } from '@luggage/core';
import { type ReactElement, useState } from 'react';
import { FailureNotice } from '../../components/FailureNotice';
import { useZodForm } from '../../components/form';
import { FormField } from '../../components/FormField';
import { PASSWORD_INPUT } from '../../components/input-kinds';
import { beginAddingPasskey, useAddPasskey, visitPasskeyWindow } from '../../data/account-passkeys';
import type { Failure } from '../../data/failure';
import type { PasskeyWindow } from '../../device/passkey-window';
import { Dialog } from '../../kit/Dialog';
import { showToast } from '../../kit/toast';

/** Two taps, since a browser opens a window only straight from a tap, and a wrong password must open none. */
export function AddPasskeyDialog({ onClose }: { onClose: () => void }): ReactElement {
  const add = useAddPasskey();
  const [ready, setReady] = useState<PasskeyWindow>();
  const [visit, setVisit] = useState<{ busy: boolean; failure?: Failure }>({ busy: false });
  const form = useZodForm(passwordBody, { password: '' }, async ({ password }) => {
    setVisit({ busy: false });
    const outcome = await beginAddingPasskey(password);
    return outcome.ok ? setReady(outcome.data) : outcome;
  });

  async function create(passkeyWindow: PasskeyWindow): Promise<void> {
    setVisit({ busy: true });
    const outcome = await visitPasskeyWindow(passkeyWindow, (body) => add.run({ body }));
    if (outcome?.ok) showToast('Passkey added');
    if (!outcome || outcome.ok) return onClose();
    // Its handoff may be used up, so the next try opens another.
    setReady(undefined);
    setVisit({ busy: false, failure: outcome.failure });
  }

  return (
    <Dialog
      visible
      title="Add a passkey"
      message={
        ready
          ? 'Next, your device asks for your face, fingerprint or screen lock.'
          : 'A passkey opens your account, so enter your password first.'
      }
      confirmLabel={ready ? 'Create passkey' : 'Continue'}
      busy={form.busy || visit.busy}
      onConfirm={ready ? () => void create(ready) : form.submit}
      onClose={onClose}
      testID="passkey-adding"
    >
      {!ready && (
        <FormField
          form={form}
          name="password"
          label="Your password"
          {...PASSWORD_INPUT}
          autoFocus
          testID="passkey-password"
        />
      )}
      <FailureNotice failure={form.failure ?? visit.failure} />
    </Dialog>
  );
}
