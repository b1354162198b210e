import type { ReactElement } from 'react';
import { View } from 'react-native';
import { color } from './tokens';

export function Rule(): ReactElement {
  return <View style={{ height: 1, backgroundColor: color.rule }} />;
}
