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
      message={`Checking your ${what}. You can leave: we’ll tell you how it ended.`}
      testID={testID}
    />
  );
}
