// Stand-ins for native code. Everything above it, the libraries' JavaScript mostly included, runs as on a phone.
import { beforeEach, jest } from '@jest/globals';
import { hash, randomFillSync } from 'node:crypto';
import { device, fileSystem, resetDevice } from './device';
import { gestureHandler, modal, reanimated } from './motion';
import { nativeNetworking } from './network';

const mockDefault = (path, make) => jest.doMock(path, () => ({ __esModule: true, default: make() }));

beforeEach(resetDevice);

mockDefault('react-native/Libraries/Network/RCTNetworking', () =>
  nativeNetworking(device.network, device.app),
);

mockDefault('@react-native-community/netinfo', () => ({
  // As in the library.
  configure: () => device.network.watchers.clear(),
  addEventListener(watcher) {
    const { watchers, connected } = device.network;
    watchers.add(watcher);
    watcher({ isConnected: connected });
    return () => watchers.delete(watcher);
  },
}));

mockDefault('@react-native-async-storage/async-storage', () => {
  const { app, storage } = device;
  return {
    getItem: async (key) => storage.get(key) ?? null,
    setItem: async (key, text) => void (app.running && storage.set(key, text)),
    removeItem: async (key) => void (app.running && storage.delete(key)),
  };
});

jest.doMock('expo-secure-store', () => ({
  getItemAsync: async (key) => device.keychain.get(key) ?? null,
  setItemAsync: async (key, text) => void device.keychain.set(key, text),
  deleteItemAsync: async (key) => void device.keychain.delete(key),
}));

mockDefault('expo-file-system/src/ExpoFileSystem', () => fileSystem);
jest.doMock('expo-print', () => ({ printAsync: device.print }));
jest.doMock('expo-sharing', () => ({ shareAsync: device.share }));
jest.doMock('expo-image', () => ({ Image: 'ExpoImage' }));
jest.doMock('expo-mail-composer', () => ({ isAvailableAsync: async () => true }));
jest.doMock('expo-splash-screen', () => ({ preventAutoHideAsync: async () => true, hide() {} }));
jest.doMock('expo-constants', () => ({
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: { hostUri: '192.168.1.20:8081' } },
  ExecutionEnvironment: { Bare: 'bare' },
}));
jest.doMock('expo-web-browser', () => ({ openAuthSessionAsync: device.authBrowser }));
jest.doMock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  CryptoEncoding: { BASE64: 'base64' },
  getRandomValues: randomFillSync,
  digestStringAsync: async (algorithm, text, { encoding }) => hash(algorithm, text, encoding),
}));
jest.doMock('expo', () => ({ ...jest.requireMock('expo-modules-core'), reloadAppAsync: device.reload }));
jest.doMock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.doMock('react-native-gesture-handler', () => gestureHandler);
jest.doMock('react-native-reanimated', () => reanimated(jest.requireActual('react')));
jest.doMock('react-native-worklets', () => ({ scheduleOnRN: (call) => call() }));
jest.doMock('react-native/Libraries/Modal/Modal', () => modal(jest.requireActual('react')));
jest.doMock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.doMock('expo-location', () => ({
  Accuracy: {},
  PermissionStatus: { GRANTED: 'granted' },
  requestForegroundPermissionsAsync: async () => ({ status: device.position ? 'granted' : 'denied' }),
  getCurrentPositionAsync: async () => ({ coords: device.position }),
}));

const PICKER_SPECS = '@react-native-community/datetimepicker/src/specs';
mockDefault(`${PICKER_SPECS}/NativeModuleTimePicker`, () => ({ open: device.androidTimeDialog }));
mockDefault(`${PICKER_SPECS}/NativeModuleDatePicker`, () => ({
  open: device.androidDateDialog,
  dismiss: async () => false,
}));
for (const unused of ['MaterialDatePicker', 'MaterialTimePicker'])
  mockDefault(`${PICKER_SPECS}/NativeModule${unused}`, () => ({}));

// Nothing is laid out here, so the list is told of a phone's screen.
jest.doMock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(100),
  };
});
