import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import type { Icon } from './icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { color, corner, size, space, tones } from './tokens';

const KINDS = {
  filled: { text: color.onDark, fill: color.red, pressed: color.redPressed, edge: 'transparent' },
  outlined: { text: color.text, fill: color.page, pressed: color.fillPressed, edge: color.text },
  destructive: {
    text: tones.trouble.text,
    fill: color.redTint,
    pressed: color.fillPressed,
    edge: 'transparent',
  },
};

interface Props {
  label: string;
  onPress: () => void;
  testID: string;
  kind?: keyof typeof KINDS;
  icon?: Icon;
  busy?: boolean;
  disabled?: boolean;
  /** A fuller name for screen readers, where several buttons share a label. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: Props): ReactElement {
  const { label, kind = 'filled', icon: Glyph, busy = false, disabled, spokenLabel, style, ...rest } = props;
  const look = KINDS[kind];
  return (
    <Tappable
      {...rest}
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={busy || disabled}
      style={[styles.button, { backgroundColor: look.fill, borderColor: look.edge }, style]}
      pressedStyle={{ backgroundColor: look.pressed }}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={look.text} />
      ) : (
        Glyph && <Glyph size={18} color={look.text} />
      )}
      <Text variant="action" color={look.text} centred style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.round,
    borderWidth: 2,
  },
  label: { flexShrink: 1 },
});
