import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from './Button';
import { Overlay, type OverlayProps } from './Overlay';
import { Stack } from './Stack';
import { useReadyForTap } from './tap-guard';
import { Text } from './Text';
import { color, corner, space } from './tokens';

interface Props extends OverlayProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  /** It refunds or deletes, so the second half of a double tap cannot confirm it. */
  destructive?: boolean;
  busy?: boolean;
}

/** A question with two answers. `Alert.alert` does nothing on the web. */
export function Dialog(props: Props): ReactElement {
  const {
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    onConfirm,
    destructive,
    busy,
    children,
    ...overlay
  } = props;
  const { visible, title, testID, onClose } = overlay;
  const ready = useReadyForTap(visible ? message : null);
  return (
    <Overlay {...overlay} align="center">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.box}
        contentContainerStyle={styles.content}
      >
        <Stack gap="sm">
          <Text variant="section">{title}</Text>
          <Text muted>{message}</Text>
        </Stack>
        {children}
        <Stack gap="sm">
          <Button
            kind={destructive ? 'destructive' : 'filled'}
            label={confirmLabel}
            busy={busy}
            disabled={destructive && !ready}
            onPress={onConfirm}
            testID={`${testID}-confirm`}
          />
          <Button kind="outlined" label={cancelLabel} onPress={onClose} testID={`${testID}-cancel`} />
        </Stack>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  box: {
    flexGrow: 0,
    width: '88%',
    maxWidth: 400,
    marginBottom: space.xl,
    borderRadius: corner.tile,
    backgroundColor: color.page,
  },
  content: { padding: space.xl, gap: space.lg },
});
