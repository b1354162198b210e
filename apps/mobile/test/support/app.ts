import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { format } from 'node:util';
import { device } from './device';
import { server } from './network';

export const isIos = process.env.EXPO_OS === 'ios';

const PATIENCE = { timeout: 20_000, interval: 25 };

/** The running app's timers, which end with it. */
export const timers = [];
const startTimer = setTimeout;
globalThis.setTimeout = (fire, ms, ...values) => {
  const handle = startTimer(fire, ms, ...values);
  timers.push({ fire, ms, handle });
  return handle;
};

let quit = async () => {};
/** What would be a red or yellow box on a phone. Any that is left fails the test. */
export const complaints: string[] = [];

beforeEach(() => {
  for (const level of ['error', 'warn'])
    jest.spyOn(console, level).mockImplementation((...parts) => void complaints.push(format(...parts)));
});

afterEach(async () => {
  await quit();
  expect(complaints.splice(0)).toEqual([]);
});

/** Browsers show text outside a `Text`, and phones throw. */
function strayText(node, inText = false) {
  if (typeof node === 'string') return inText ? [] : [node];
  const holdsText = typeof node.type === 'string' ? node.type === 'Text' : inText;
  return node.children.flatMap((child) => strayText(child, holdsText));
}

/** A cold start: ends the running app, and loads every module afresh. Only the device is kept. */
export async function launch() {
  await quit();
  jest.resetModules();
  const instance = (device.app = { running: true });
  process.env.EXPO_PUBLIC_API_URL = server.url;
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  globalThis.XMLHttpRequest = jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default;
  const { createElement } = jest.requireActual('react');
  const native = jest.requireActual('react-native');
  native.UIManager.getViewManagerConfig.mockReturnValue({});
  const { act, fireEventAsync, renderAsync, waitFor } = jest.requireActual(
    '@testing-library/react-native/pure',
  );
  const screen = await renderAsync(createElement(jest.requireActual('../../src/shell/App').App));
  quit = async () => {
    quit = async () => {};
    instance.running = false;
    await screen.unmountAsync();
    for (const { handle } of timers.splice(0)) clearTimeout(handle);
  };

  const until = (check) => waitFor(check, PATIENCE);

  /** Waits for a test id on the screen in front. */
  async function find(testId: string | RegExp) {
    const [found] = await until(() => screen.getAllByTestId(testId));
    expect(strayText(screen.UNSAFE_root)).toEqual([]);
    return found;
  }

  async function tap(testId: string | RegExp) {
    await until(() => expect(isDisabled(screen.getAllByTestId(testId)[0])).toBe(false));
    await fireEventAsync.press(await find(testId));
  }

  return {
    screen,
    until,
    find,
    tap,
    has: (testId: string) => screen.queryAllByTestId(testId).length > 0,
    gone: (testId: string) => until(() => expect(screen.queryAllByTestId(testId)).toHaveLength(0)),
    read: (text: string | RegExp) => until(() => screen.getAllByText(text)),
    type: async (testId: string, text: string) => fireEventAsync.changeText(await find(testId), text),
    fire: fireEventAsync,
    pressAndroidBack: () => act(async () => native.DeviceEventEmitter.emit('hardwareBackPress')),
    returnToFront: () =>
      act(async () => {
        for (const [event, listener] of native.AppState.addEventListener.mock.calls)
          if (event === 'change') listener('active');
      }),
  };
}

export const isDisabled = (element) => element.props.accessibilityState?.disabled === true;

export const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));

export async function signIn(app, { email }) {
  await app.type('sign-in-email', email);
  await app.type('sign-in-password', server.password);
  await app.tap('sign-in-submit');
  await app.find('home-screen');
}

export async function launchAs(traveller) {
  const app = await launch();
  await signIn(app, traveller);
  return app;
}
