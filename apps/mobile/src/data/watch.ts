import { AppState } from 'react-native';
import { watchNetwork } from '../device/network';
import { api } from './api';
import { isOnline, onConnectionChange, setOnline } from './connection';
import { probeServer } from './http';
import { store } from './store';

const PROBE_EVERY_MS = 3_000;

/** Notices when the server is back, and reloads what is on screen then and when the app returns to the front. */
export function keepDataFresh(): () => void {
  const { onOnline, onOffline, onFocus, onFocusLost } = api.internalActions;
  const probeIfOffline = (): void => {
    if (!isOnline()) probeServer();
  };
  const timer = setInterval(probeIfOffline, PROBE_EVERY_MS);
  const stopConnection = onConnectionChange(() => store.dispatch(isOnline() ? onOnline() : onOffline()));
  const stopNetwork = watchNetwork((connected) => (connected ? probeIfOffline() : setOnline(false)));
  const appState = AppState.addEventListener('change', (state) =>
    store.dispatch(state === 'active' ? onFocus() : onFocusLost()),
  );
  return () => {
    clearInterval(timer);
    stopConnection();
    stopNetwork();
    appState.remove();
  };
}
