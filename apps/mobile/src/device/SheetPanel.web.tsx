import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SheetPanelProps } from './sheet-panel';

/** In a browser, dragging down belongs to the browser. */
export function SheetPanel({ header, children, style }: SheetPanelProps): ReactElement {
  return (
    <View style={style}>
      {header}
      {children}
    </View>
  );
}
