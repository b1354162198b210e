import type { ReactElement } from 'react';
import { screenLayout } from './screen-layout';
import { wizardScreens } from './screens';
import { NativeStack, stackScreen } from './stack';

export function Wizard(): ReactElement {
  return (
    <NativeStack.Navigator screenOptions={{ headerShown: false }} screenLayout={screenLayout}>
      {wizardScreens.map(stackScreen)}
    </NativeStack.Navigator>
  );
}
