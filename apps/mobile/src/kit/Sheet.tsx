import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetPanel } from '../device/SheetPanel';
import { Overlay, type OverlayProps } from './Overlay';
import { RoundButton } from './RoundButton';
import { Stack } from './Stack';
import { Text } from './Text';
import { color, corner, size, space } from './tokens';

export function Sheet({ children, footer, ...overlay }: OverlayProps & { footer?: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const header = (
    <Stack row style={styles.padded}>
      <Text variant="section" style={styles.title}>
        {overlay.title}
      </Text>
      <RoundButton icon={X} label="Close" onPress={overlay.onClose} testID={`${overlay.testID}-close`} />
    </Stack>
  );
  return (
    <Overlay {...overlay} align="flex-end">
      <SheetPanel
        header={header}
        grip={<View style={styles.grip} />}
        onClose={overlay.onClose}
        testID={overlay.testID}
        style={[styles.sheet, { paddingBottom: bottom }]}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer && <Stack style={styles.padded}>{footer}</Stack>}
      </SheetPanel>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.content,
    borderTopLeftRadius: corner.tile,
    borderTopRightRadius: corner.tile,
    backgroundColor: color.page,
  },
  grip: {
    position: 'absolute',
    top: space.sm,
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: corner.round,
    backgroundColor: color.fillPressed,
  },
  padded: { padding: space.lg },
  title: { flex: 1 },
  content: { gap: space.md, padding: space.lg, paddingTop: space.xs },
});
