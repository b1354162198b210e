import type { ReactElement } from 'react';
import type { CallPhase } from '../data/keyed-call';
import { Notice } from '../kit/Notice';

interface Props {
  phase: CallPhase;
  /** As in "Checking your payment". */
  what: string;
  testID: string;
}

/** Says that a keyed call has no outcome yet. */
export function CheckingNotice({ phase, what, testID }: Props): ReactElement | null {
  if (phase !== 'checking') return null;
  return (
    <Notice
      pinned
      kind="info"
      title={`Checking your ${what}`}
      message="You can leave this screen. We’ll tell you how it ended, and it can’t happen twice."
      testID={testID}
    />
  );
}
