import { type ReactElement, Suspense } from 'react';
import { ScreenFrame } from '../kit/ScreenFrame';
import { Skeleton } from '../kit/Skeleton';
import { UntilConfirmed } from './UntilConfirmed';

/** Holds a screen's place while its code loads. */
export function screenLayout({ children }: { children: ReactElement }): ReactElement {
  const placeholder = (
    <ScreenFrame testID="opening">
      <Skeleton />
    </ScreenFrame>
  );
  return (
    <Suspense fallback={placeholder}>
      <UntilConfirmed>{children}</UntilConfirmed>
    </Suspense>
  );
}
