import type { ReactElement } from 'react';
import type { Failure } from '../data/failure';
import { Notice } from '../kit/Notice';

interface Props {
  failure: Failure | undefined;
  /** Offered unless the server has said a definite no. */
  onRetry?: () => unknown;
}

/** Why a call failed: the server's own words, or the retry banner. */
export function FailureNotice({ failure, onRetry }: Props): ReactElement | null {
  if (!failure) return null;
  const refused = failure.kind === 'refused';
  return (
    <Notice
      kind="trouble"
      message={failure.message}
      action={onRetry && !refused ? { label: 'Try again', onPress: () => void onRetry() } : undefined}
      testID={refused ? 'refusal' : 'retry-banner'}
    />
  );
}
