import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import type { Loadable } from '../data/loadable';
import { Button } from '../kit/Button';
import { NothingHere } from '../kit/NothingHere';
import { Skeleton } from '../kit/Skeleton';
import { FailureNotice } from './FailureNotice';

interface Props<Data> {
  query: Loadable<Data>;
  /** Completes "Couldn’t load …": "your trips". */
  what: string;
  children: (data: Data) => ReactNode;
}

/** A skeleton, a failure with a way to retry, or the data, under a banner if it could not be refreshed. */
export function Loaded<Data>({ query, what, children }: Props<Data>): ReactElement {
  const { data, failure, refetch } = query;
  if (data !== undefined) {
    return (
      <>
        {/* The offline banner already covers an unreachable server. */}
        {failure?.kind !== 'unreachable' && <FailureNotice failure={failure} onRetry={refetch} />}
        {children(data)}
      </>
    );
  }
  if (!failure) return <Skeleton label={`Loading ${what}`} />;
  return (
    <NothingHere
      icon={CloudOff}
      title={`Couldn’t load ${what}`}
      message={failure.message}
      testID="load-failed"
    >
      <Button kind="outlined" label="Try again" onPress={() => void refetch()} testID="load-retry" />
    </NothingHere>
  );
}
