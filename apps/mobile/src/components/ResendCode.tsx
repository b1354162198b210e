import type { ReactElement } from 'react';
import type { Failure, Outcome } from '../data/failure';
import { Stack } from '../kit/Stack';
import { TextLink } from '../kit/TextLink';
import { showToast } from '../kit/toast';
import { FailureNotice } from './FailureNotice';

interface Props {
  send: () => Promise<Outcome<unknown>>;
  busy: boolean;
  failure: Failure | undefined;
}

export function ResendCode({ send, busy, failure }: Props): ReactElement {
  async function resend(): Promise<void> {
    if ((await send()).ok) showToast('New code sent. Use the latest one');
  }
  return (
    <>
      <Stack row>
        <TextLink
          label="Send a new code"
          disabled={busy}
          onPress={() => void resend()}
          testID="resend-code"
        />
      </Stack>
      <FailureNotice failure={failure} />
    </>
  );
}
