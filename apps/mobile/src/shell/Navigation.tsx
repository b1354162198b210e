import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo } from 'react';
import { useUser } from '../data/auth';
import { color } from '../kit/tokens';
import { preloadScreens } from '../components/lazy-screen';
import { linkingFor } from './linking';
import { screenLayout } from './screen-layout';
import { signedOutScreens, stackScreens } from './screens';
import { Splash } from './Splash';
import { NativeStack, stackScreen } from './stack';
import { Tabs } from './Tabs';
import { Wizard } from './Wizard';

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: color.red, background: color.page },
};

export function Navigation(): ReactElement {
  const userId = useUser()?.id;
  const signedIn = userId !== undefined;
  const linking = useMemo(() => linkingFor(signedIn), [signedIn]);
  useEffect(() => {
    if (signedIn) void preloadScreens();
  }, [signedIn]);
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      fallback={<Splash />}
      documentTitle={{
        formatter: (options) => [options?.title, 'Luggage Shipping'].filter(Boolean).join(' · '),
      }}
    >
      <NativeStack.Navigator screenOptions={{ headerShown: false }} screenLayout={screenLayout}>
        {signedIn ? (
          <NativeStack.Group navigationKey={userId}>
            <NativeStack.Screen name="Tabs" component={Tabs} />
            <NativeStack.Screen
              name="Booking"
              component={Wizard}
              options={{ presentation: 'fullScreenModal' }}
            />
            {stackScreens.map(stackScreen)}
          </NativeStack.Group>
        ) : (
          signedOutScreens.map(stackScreen)
        )}
      </NativeStack.Navigator>
    </NavigationContainer>
  );
}
