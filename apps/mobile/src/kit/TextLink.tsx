import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Icon } from './icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { color as palette, space } from './tokens';

interface Props {
  label: string;
  onPress: () => void;
  testID: string;
  icon?: Icon;
  color?: string;
  disabled?: boolean;
  spokenLabel?: string;
}

/** A light action. It looks like a link, and is a button to screen readers. */
export function TextLink({
  label,
  icon: Glyph,
  color = palette.red,
  spokenLabel,
  ...rest
}: Props): ReactElement {
  return (
    <Tappable {...rest} aria-label={spokenLabel ?? label} style={styles.link}>
      {Glyph && <Glyph size={16} color={color} />}
      <Text variant="strong" color={color} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
