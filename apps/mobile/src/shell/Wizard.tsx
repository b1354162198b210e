import { type ReactElement, useEffect } from 'react';
import { holdLabelDownloads } from '../data/label-store';
import { screenLayout } from './screen-layout';
import { wizardScreens } from './screens';
import { NativeStack, stackScreen } from './stack';

export function Wizard(): ReactElement {
  // Booking has the connection and the processor to itself.
  useEffect(() => holdLabelDownloads(), []);
  return (
    <NativeStack.Navigator screenOptions={{ headerShown: false }} screenLayout={screenLayout}>
      {wizardScreens.map(stackScreen)}
    </NativeStack.Navigator>
  );
}
