import { type ReactElement, type ReactNode, use, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { RevealContext } from '../../kit/reveal';

/** Scrolls to its content when it appears or `when` turns true, for news that a tap on the pinned button brought. */
export function ScrollIntoView({
  when = true,
  children,
}: {
  when?: boolean;
  children: ReactNode;
}): ReactElement {
  const view = useRef<View>(null);
  const reveal = use(RevealContext);
  useEffect(() => {
    if (when && view.current) reveal?.(view.current);
  }, [reveal, when]);
  return (
    <View ref={view} collapsable={false}>
      {children}
    </View>
  );
}
