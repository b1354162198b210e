import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { liveRegion } from './announce';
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
      {...liveRegion(rest)}
      style={[
        gap !== 'none' && gaps[gap],
        row && styles.row,
        spread && styles.spread,
        wrap && styles.wrap,
        grow && styles.grow,
        style,
      ]}
    />
  );
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
