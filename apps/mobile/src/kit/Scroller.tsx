import { type ReactElement, type ReactNode, useCallback, useRef } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { usePullToRefresh } from './pull-to-refresh';
import { RevealContext } from './reveal';
import { color, column, space } from './tokens';

export interface ScrollerProps {
  children?: ReactNode;
  /** Pull to refresh. Browsers have no such gesture, so show a button too. */
  onRefresh?: () => unknown;
}

export function Scroller({ children, onRefresh }: ScrollerProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const pull = usePullToRefresh(onRefresh);
  const reveal = useCallback((view: View) => {
    if (!content.current) return;
    view.measureLayout(content.current, (_x, y) =>
      scroller.current?.scrollTo({ y: Math.max(0, y - space.xxl) }),
    );
  }, []);
  return (
    <ScrollView
      ref={scroller}
      // Lets a keyboard scroll a page that holds no control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.fill}
      refreshControl={onRefresh && <RefreshControl {...pull} tintColor={color.red} colors={[color.red]} />}
    >
      <View ref={content} collapsable={false} style={[column, styles.fill, styles.content]}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  content: { gap: space.lg, paddingTop: space.xs, paddingBottom: space.xl },
});
