import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { cardStyle } from './shapes';

export function Card({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[cardStyle, style]} />;
}
