import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, Suspense, use } from 'react';

const NEVER = new Promise<never>(() => undefined);

function IfFocused({ children }: { children: ReactNode }): ReactNode {
  return useIsFocused() ? children : use(NEVER);
}

/**
 * A covered screen has no size in a browser, so a list there would find that every row fits, and load and draw them all.
 * Suspending keeps its state and stops its renders. `Activity` goes on rendering, which crashes FlashList.
 */
export function PausedWhileCovered({ children }: { children: ReactNode }): ReactElement {
  return (
    <Suspense>
      <IfFocused>{children}</IfFocused>
    </Suspense>
  );
}
