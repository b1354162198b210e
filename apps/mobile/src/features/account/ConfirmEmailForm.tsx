import { confirmEmailBody } from '@luggage/core';
import type { ReactElement, ReactNode } from 'react';
import { useConfirmEmailChange } from '../../data/account';
import { useOnline } from '../../data/connection';
import { Button } from '../../kit/Button';
import { Notice } from '../../kit/Notice';
import { showToast } from '../../kit/toast';
import { CODE_INPUT } from '../../components/code-input';
import { FailureNotice } from '../../components/FailureNotice';
import { useZodForm } from '../../components/form';
import { FormField } from '../../components/FormField';

interface Props {
  /** Unknown when the code was asked for before a restart. */
  email: string | undefined;
  onDone: () => void;
  /** Shown under the code. */
  children: ReactNode;
}

export function ConfirmEmailForm({ email, onDone, children }: Props): ReactElement {
  const online = useOnline();
  const confirm = useConfirmEmailChange();
  const form = useZodForm(confirmEmailBody, { code: '' }, async (body) => {
    const outcome = await confirm.run({ body });
    if (!outcome.ok) return outcome;
    showToast('E-mail address changed');
    return onDone();
  });
  return (
    <>
      {email && <Notice kind="info" message={`A code is on its way to ${email}.`} />}
      <FormField form={form} name="code" {...CODE_INPUT} testID="new-email-code" />
      {children}
      <FailureNotice failure={form.failure} />
      <Button
        label="Confirm new e-mail"
        busy={form.busy}
        disabled={!online}
        onPress={form.submit}
        testID="new-email-confirm"
      />
    </>
  );
}
