import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Icon } from './icon';
import { color, corner } from './tokens';

interface Props {
  icon: Icon;
  size?: number;
  fill?: string;
  tint?: string;
}

export function IconWell({
  icon: Glyph,
  size = 40,
  fill = color.fill,
  tint = color.text,
}: Props): ReactElement {
  return (
    <View aria-hidden style={[styles.well, { width: size, height: size, backgroundColor: fill }]}>
      <Glyph size={size / 2} color={tint} />
    </View>
  );
}

const styles = StyleSheet.create({
  well: { borderRadius: corner.round, alignItems: 'center', justifyContent: 'center' },
});
