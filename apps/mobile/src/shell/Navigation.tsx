import {
  DefaultTheme,
  NavigationContainer,
  type ParamListBase,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useUser } from '../data/auth';
import { pause } from '../data/pause';
import { color } from '../kit/tokens';
import { Splash } from './Splash';
import { Tabs } from './Tabs';
import { Wizard } from './Wizard';
import { linkingFor } from './linking';
import { loadLaterScreens } from './screen-components';
import { screenLayout } from './screen-layout';
import { signedOutScreens, stackScreens } from './screens';
import { NativeStack, stackScreen } from './stack';
import { useWaitingLink } from './waiting-link';

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: color.red, background: color.page },
};

/** Time for the first screen to be painted. */
const BEFORE_PRELOAD_MS = 300;

/** So that screens open at once, and after the connection drops. After a failure, opening one asks again. */
function preloadScreens(): void {
  pause(BEFORE_PRELOAD_MS)
    .then(loadLaterScreens)
    .catch(() => undefined);
}

export function Navigation(): ReactElement {
  const userId = useUser()?.id;
  const signedIn = userId !== undefined;
  const linking = useMemo(() => linkingFor(signedIn), [signedIn]);
  const navigation = useNavigationContainerRef<ParamListBase>();
  useWaitingLink(navigation, signedIn);
  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      onReady={preloadScreens}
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
