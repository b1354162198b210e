import { type ReactElement, type ReactNode, useCallback, useRef } from 'react';
import {
  type HostInstance,
  type LayoutChangeEvent,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { focusedInput } from '../device/focused-input';
import { usePullToRefresh } from './pull-to-refresh';
import { RevealContext } from './reveal';
import { column } from './shapes';
import { color, space } from './tokens';

export interface ScrollerProps {
  children?: ReactNode;
  /** Pull to refresh. Browsers have no such gesture, so show a button too. */
  onRefresh?: () => unknown;
}

export function Scroller({ children, onRefresh }: ScrollerProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const pull = usePullToRefresh(onRefresh);
  const reveal = useCallback((view: HostInstance) => {
    if (!content.current) return;
    view.measureLayout(content.current, (_x, y) =>
      scroller.current?.scrollTo({ y: Math.max(0, y - space.xxl) }),
    );
  }, []);

  const height = useRef(0);
  /** The keyboard shortens the scroller, which can leave the input being typed in out of sight. */
  function keepInputInView({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const input = layout.height < height.current ? focusedInput() : null;
    height.current = layout.height;
    input?.measureInWindow((_x, inputTop, _width, inputHeight) =>
      scroller.current?.getNativeScrollRef()?.measureInWindow((_left, top) => {
        if (inputTop + inputHeight > top + layout.height) reveal(input);
      }),
    );
  }

  return (
    <ScrollView
      ref={scroller}
      onLayout={keepInputInView}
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
