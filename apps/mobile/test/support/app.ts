import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { format } from 'node:util';
import { device } from './device';
import { server } from './network';

export const isIos = process.env.EXPO_OS === 'ios';

const PATIENCE = { timeout: 45_000, interval: 50 };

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
  // React Native's stand-in window is as wide as a tablet.
  const phone = { width: 390, height: 844, scale: 3, fontScale: 1 };
  native.Dimensions.set({ window: phone, screen: phone });
  const { act, fireEventAsync, renderAsync, waitFor } = jest.requireActual(
    '@testing-library/react-native/pure',
  );
  const { App } = jest.requireActual('../../src/shell/App');
  // Babel blocks for long enough to run out a request's time, so it does its work first.
  await jest.requireActual('../../src/shell/screen-components').loadLaterScreens();
  const screen = await renderAsync(createElement(App));
  quit = async () => {
    quit = async () => {};
    instance.running = false;
    await screen.unmountAsync();
    for (const { handle } of timers.splice(0)) clearTimeout(handle);
  };

  const until = (check) => waitFor(check, PATIENCE);

  /** A failing `getBy` would print the whole tree at every try. */
  const first = (wanted, matches) =>
    until(() => {
      const [found] = matches();
      if (!found) throw new Error(`${wanted} is not on the screen in front`);
      return found;
    }).catch((error) => {
      throw new Error(`${error.message}. The app reads: ${textOf(screen.UNSAFE_root)}`);
    });

  async function find(testId: string | RegExp, accept = (element) => !!element) {
    const found = await first(testId, () => screen.queryAllByTestId(testId).filter(accept));
    expect(strayText(screen.UNSAFE_root)).toEqual([]);
    return found;
  }

  const tap = async (testId: string | RegExp) =>
    fireEventAsync.press(await find(testId, (control) => !isDisabled(control)));

  const notify = (source, event, value) =>
    act(async () => {
      for (const [name, listener] of source.addEventListener.mock.calls) if (name === event) listener(value);
    });

  return {
    screen,
    until,
    find,
    tap,
    has: (testId: string) => screen.queryAllByTestId(testId).length > 0,
    gone: (testId: string) => until(() => expect(screen.queryAllByTestId(testId).length).toBe(0)),
    read: (text: string | RegExp) => first(text, () => screen.queryAllByText(text)),
    labelled: (label: RegExp) => first(label, () => screen.queryAllByLabelText(label)),
    type: async (testId: string, text: string) => fireEventAsync.changeText(await find(testId), text),
    fire: fireEventAsync,
    pressAndroidBack: () => act(async () => native.DeviceEventEmitter.emit('hardwareBackPress')),
    sendToBack: () => notify(native.AppState, 'change', 'background'),
    returnToFront: () => notify(native.AppState, 'change', 'active'),
    openLink: (url: string) => notify(native.Linking, 'url', { url }),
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
