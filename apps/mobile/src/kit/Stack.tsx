import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { space } from './tokens';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Side by side, centred on the cross axis. */
  row?: boolean;
  /** Pushes a row's children to its ends. */
  spread?: boolean;
  wrap?: boolean;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Stack({ gap = 'md', row, spread, wrap, grow, style, ...rest }: Props): ReactElement {
  return (
    <View
      {...rest}
      style={[
        gap !== 'none' && { gap: space[gap] },
        row && { flexDirection: 'row', alignItems: 'center' },
        spread && { justifyContent: 'space-between' },
        wrap && { flexWrap: 'wrap' },
        grow && { flex: 1 },
        style,
      ]}
    />
  );
}
