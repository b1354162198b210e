import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useAnnouncement } from './announce';
import { useKeyboardHeight } from './keyboard-height';
import { Stack } from './Stack';
import { Text } from './Text';
import { color, corner, space } from './tokens';

/** Above the tab bar or a pinned button, so that a toast hides neither it nor the title. */
const CLEARANCE = 88;

export function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  // The library's own way round the keyboard works on iOS only.
  const keyboard = useKeyboardHeight();
  const config: ToastConfig = {
    done: ({ text1, isVisible }) => (isVisible ? <Bubble message={text1} /> : null),
  };
  return (
    <Stack role="status" aria-live="polite" style={styles.layer}>
      <Toast
        config={config}
        type="done"
        swipeable={false}
        position="bottom"
        avoidKeyboard={false}
        bottomOffset={bottom + keyboard + CLEARANCE}
        visibilityTime={3000}
      />
    </Stack>
  );
}

function Bubble({ message }: { message: string | undefined }): ReactElement {
  useAnnouncement(message);
  return (
    <Stack row gap="sm" testID="toast" style={styles.bubble}>
      <CircleCheck size={18} color={color.onDark} />
      <Text variant="strong" color={color.onDark} style={styles.message}>
        {message}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', bottom: 0, left: 0, right: 0, pointerEvents: 'none' },
  bubble: {
    maxWidth: '90%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: corner.tile,
    backgroundColor: color.text,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
});
