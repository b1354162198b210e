import { jest } from '@jest/globals';
import { newNetwork } from './network';

/** expo-file-system's own stand-in for its native half. */
export const fileSystem = jest.requireActual('expo-file-system/mocks/FileSystem');

/** What the phone holds and does outside the app. It outlasts a restart of the app, but not a test. */
export const device = {};

export function resetDevice() {
  fileSystem.__resetMockFileSystem();
  Object.assign(device, {
    app: { running: false },
    storage: new Map(),
    keychain: new Map(),
    network: newNetwork(),
    /** `null` refuses the permission. */
    position: null,
    print: jest.fn(async () => {}),
    share: jest.fn(async () => {}),
    reload: jest.fn(async () => {}),
    authBrowser: jest.fn(async () => ({ type: 'cancel' })),
    androidTimeDialog: jest.fn(),
    androidDateDialog: jest.fn(),
    /** iOS has finished putting a modal away when this settles. */
    dismissModal: async () => {},
  });
}

export function setConnected(connected: boolean) {
  device.network.connected = connected;
  for (const watcher of device.network.watchers) watcher({ isConnected: connected });
}

export const readFile = (uri: string) => Buffer.from(new fileSystem.FileSystemFile(uri).bytesSync());

/** The URIs of all the app's documents. */
export function filesIn(uri = fileSystem.documentDirectory) {
  return new fileSystem.FileSystemDirectory(uri)
    .listAsRecords()
    .flatMap((entry) => (entry.isDirectory ? filesIn(entry.uri) : [entry.uri]));
}
