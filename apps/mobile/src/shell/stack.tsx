import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { ScreenSpec } from '../data/navigation';

export const NativeStack = createNativeStackNavigator();

export function stackScreen({ name, component, title, options }: ScreenSpec): ReactElement {
  return <NativeStack.Screen key={name} name={name} component={component} options={{ title, ...options }} />;
}
