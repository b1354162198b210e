import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { outlined, space } from './tokens';

export const cardStyle = { ...outlined, padding: space.lg, gap: space.md } as const;

export function Card({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[cardStyle, style]} />;
}
