import type { ReactElement } from 'react';
import { View } from 'react-native';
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
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: corner.round,
        backgroundColor: fill,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Glyph size={size / 2} color={tint} />
    </View>
  );
}
