import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { space } from '../../kit/tokens';

/** For words above a footer's button. Capped, so that large text cannot push the form off a small screen. */
export function Pinned({ children }: { children: ReactNode }): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <ScrollView tabIndex={0} style={{ maxHeight: height / 4 }} contentContainerStyle={{ gap: space.sm }}>
      {children}
    </ScrollView>
  );
}
