import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GestureRoot } from '../device/GestureRoot';
import type { Dismissal } from './dismissal';
import { RevealContext } from './reveal';
import { color, space } from './tokens';

export interface OverlayProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  testID: string;
  dismissal?: Dismissal;
  children?: ReactNode;
}

/** The dimmed layer under a dialog or a sheet. A tap on it, Escape and Android's back button all close it. */
export function Overlay(props: OverlayProps & { align: 'center' | 'flex-end' }): ReactElement | null {
  const { visible, title, onClose, testID, dismissal, align, children } = props;
  const { top } = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Modal
      visible={!dismissal?.closing}
      onDismiss={dismissal?.onDismiss}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureRoot style={styles.window}>
        <View style={styles.scrim} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
        <KeyboardAvoidingView
          behavior="padding"
          testID={testID}
          style={[styles.layer, { justifyContent: align, paddingTop: top + space.xl }]}
        >
          <RevealContext value={null}>{children}</RevealContext>
        </KeyboardAvoidingView>
      </GestureRoot>
    </Modal>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  scrim: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, backgroundColor: color.scrim },
  layer: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
});
