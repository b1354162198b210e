import { Children, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { space } from '../../kit/tokens';

/** Three tiles across, or two where the screen is narrow or the text large. */
export function BagTileGrid({ children, ...group }: ViewProps): ReactElement {
  const screen = useWindowDimensions();
  const width = screen.width / screen.fontScale < 350 ? '50%' : '33.33%';
  return (
    <View {...group} style={styles.grid}>
      {Children.map(children, (tile) => tile && <View style={[styles.cell, { width }]}>{tile}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
});
