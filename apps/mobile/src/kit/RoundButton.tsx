import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Icon } from './icon';
import { Tappable } from './Tappable';
import { color, corner } from './tokens';

interface Props {
  icon: Icon;
  /** Spoken, not shown. */
  label: string;
  onPress: () => void;
  testID: string;
  busy?: boolean;
  disabled?: boolean;
  /** Without the grey circle, for use inside a field. */
  bare?: boolean;
}

export function RoundButton({ icon: Glyph, label, busy = false, bare, ...rest }: Props): ReactElement {
  return (
    <Tappable
      {...rest}
      aria-label={label}
      aria-busy={busy}
      style={[styles.circle, !bare && styles.filled]}
      pressedStyle={styles.pressed}
    >
      {busy ? <ActivityIndicator aria-hidden color={color.text} /> : <Glyph size={20} color={color.text} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: corner.round, alignItems: 'center', justifyContent: 'center' },
  filled: { backgroundColor: color.fill },
  pressed: { backgroundColor: color.fillPressed },
});
