import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Scroller, type ScrollerProps } from './Scroller';
import { column } from './shapes';
import { Stack } from './Stack';
import { color, space } from './tokens';
import { TopBar, type TopBarProps } from './TopBar';

export interface ScreenFrameProps extends TopBarProps, ScrollerProps {
  testID: string;
  /** Pinned under the title: a progress line, a filter or a banner. */
  top?: ReactNode;
  /** Pinned under the scroller, above the keyboard. */
  footer?: ReactNode;
  /** `false` for a screen whose child scrolls itself, such as a list. */
  scroll?: boolean;
  /** The tab bar already keeps clear of the home bar. */
  aboveTabs?: boolean;
}

export function ScreenFrame(props: ScreenFrameProps): ReactElement {
  const { testID, top, footer, scroll = true, aboveTabs, children, onRefresh, ...bar } = props;
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the room kept for it is not needed as well.
      keyboardVerticalOffset={aboveTabs ? 0 : -insets.bottom}
      testID={testID}
      style={styles.page}
    >
      <View
        role="main"
        style={[styles.page, { paddingTop: insets.top, paddingBottom: aboveTabs ? 0 : insets.bottom }]}
      >
        <Stack style={[column, styles.pinned]}>
          {(bar.title ?? bar.onBack) && <TopBar {...bar} />}
          {top}
        </Stack>
        {scroll ? (
          <Scroller onRefresh={onRefresh}>{children}</Scroller>
        ) : (
          <View style={styles.page}>{children}</View>
        )}
        {footer && (
          <View style={styles.footer}>
            <Stack gap="sm" style={[column, styles.pinned]}>
              {footer}
            </Stack>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: color.page },
  pinned: { paddingVertical: space.md },
  footer: { borderTopWidth: 1, borderColor: color.outline },
});
