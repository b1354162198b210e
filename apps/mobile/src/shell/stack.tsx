import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { AppScreen } from './screens';

export const NativeStack = createNativeStackNavigator();

export function stackScreen({ name, component, title, options }: AppScreen): ReactElement {
  return <NativeStack.Screen key={name} name={name} component={component} options={{ title, ...options }} />;
}
