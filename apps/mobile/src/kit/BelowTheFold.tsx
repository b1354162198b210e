import { type ReactNode, useDeferredValue } from 'react';

/** Draws its children just after the rest of a long screen has been painted. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
