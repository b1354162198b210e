import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, Suspense, use } from 'react';
import { FlatList } from 'react-native';
import type { ListProps } from './list-props';

const NEVER = new Promise<never>(() => undefined);

/**
 * A covered screen has no size in a browser, so a list there would measure its rows wrongly and ask for more.
 * Suspending keeps its state and stops its renders.
 */
function IfFocused({ focused, children }: { focused: boolean; children: ReactNode }): ReactNode {
  return focused ? children : use(NEVER);
}

/** FlatList is in the web build anyway, where FlashList would bring in the whole of react-native-web. */
export function List<Item>(props: ListProps<Item>): ReactElement {
  // Read out here, since a component that suspends on its first render never hears of a change.
  const focused = useIsFocused();
  return (
    <Suspense>
      <IfFocused focused={focused}>
        {/* `tabIndex` lets a keyboard scroll a list whose controls are all disabled, as they are offline. */}
        <FlatList {...props} initialNumToRender={5} windowSize={5} tabIndex={0} />
      </IfFocused>
    </Suspense>
  );
}
