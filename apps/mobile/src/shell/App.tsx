import './zod-settings';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { restoreAnswers } from '../data/answer-cache';
import { keepLabelsSaved } from '../data/label-store';
import { settleStoredCalls } from '../data/open-calls';
import { keepReadyForOffline } from '../data/prefetch';
import { persistor, store } from '../data/store';
import { keepDataFresh } from '../data/watch';
import { GestureRoot } from '../device/GestureRoot';
import { ToastHost } from '../kit/ToastHost';
import { ErrorBoundary } from './ErrorBoundary';
import { Navigation } from './Navigation';
import { Splash } from './Splash';

void SplashScreen.preventAutoHideAsync();

/** Runs once the user is known, and before the first screen. */
async function startUp(): Promise<void> {
  await restoreAnswers();
  keepLabelsSaved();
  keepReadyForOffline();
  SplashScreen.hide();
}

export function App(): ReactElement {
  useEffect(() => keepDataFresh(), []);
  useEffect(() => settleStoredCalls(), []);
  return (
    <GestureRoot style={{ flex: 1 }}>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <Provider store={store}>
          <PersistGate persistor={persistor} loading={<Splash />} onBeforeLift={startUp}>
            <ErrorBoundary>
              <Navigation />
            </ErrorBoundary>
          </PersistGate>
        </Provider>
        <ToastHost />
      </SafeAreaProvider>
    </GestureRoot>
  );
}
