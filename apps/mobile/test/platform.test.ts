// What differs between iOS and Android, each part on its own.
import { expect, jest, test } from '@jest/globals';
import { isIos, launchAs, timers } from './support/app';
import { device, setConnected } from './support/device';
import { server } from './support/network';

async function show(file, name, props, prepare?) {
  jest.resetModules();
  globalThis.IS_REACT_ACT_ENVIRONMENT = true;
  const native = jest.requireActual('react-native');
  prepare?.(native);
  const { createElement } = jest.requireActual('react');
  const { renderAsync, ...tools } = jest.requireActual('@testing-library/react-native/pure');
  const screen = await renderAsync(createElement(jest.requireActual(`../src/${file}`)[name], props));
  return { screen, act: tools.act, fire: tools.fireEventAsync, native };
}

test('Discard leaves the form only once its dialog has gone, and tabs and errors can be heard', async () => {
  let dismissed = () => {};
  device.dismissModal = () => new Promise((resolve) => (dismissed = resolve));
  const app = await launchAs(await server.traveller());
  expect((await app.find('tab-account')).props.role).toBe(isIos ? 'button' : 'tab');
  await app.tap('tab-account');
  await app.tap('to-addresses');
  await app.tap('address-add');
  await app.type('address-zip', '606');
  await app.tap('address-save');
  const error = await app.find('address-zip-error');
  if (!isIos) expect(error.props).toMatchObject({ collapsable: false, accessibilityLiveRegion: 'assertive' });

  await app.tap('back');
  await app.tap('leave-confirm');
  await app.gone('leave');
  if (isIos) expect(app.has('address-zip')).toBe(true);
  dismissed();
  await app.gone('address-zip');
});

test('a sheet follows a finger, springs back from a short drag, and closes on a long drag or a flick', async () => {
  const onClose = jest.fn();
  const { screen, act, native } = await show('kit/Sheet', 'Sheet', {
    visible: true,
    title: 'State',
    onClose,
    testID: 'state',
  });
  const detector = () => screen.UNSAFE_getByType('GestureDetector');
  const offset = () => native.StyleSheet.flatten(detector().parent.props.style).transform[0].translateY;
  const send = (event, translationY, velocityY = 0, finished = true) =>
    act(async () => detector().props.gesture.settings[event]({ translationY, velocityY }, finished));

  await send('onUpdate', -30);
  expect(offset()).toBe(0);
  await send('onUpdate', 60);
  expect(offset()).toBe(60);
  await send('onEnd', 60);
  expect(offset()).toBe(0);
  await send('onEnd', 200, -2000);
  await send('onEnd', 200, 0, false);
  expect(onClose).not.toHaveBeenCalled();
  await send('onEnd', 200);
  await send('onEnd', 40, 1500);
  expect(onClose).toHaveBeenCalledTimes(2);
});

test.each(['Unfold', 'PopIn'])('%s follows the phone’s reduced-motion setting', async (name) => {
  const { screen } = await show('device/Motion', name, { testID: 'moving' });
  expect(screen.getByTestId('moving').props.entering.settings.reduceMotion).toBe('system');
});

test('a toast rises above the keyboard', async () => {
  const { screen, act, native } = await show('kit/ToastHost', 'ToastHost', {});
  const offset = () => screen.UNSAFE_getByProps({ type: 'done' }).props.bottomOffset;
  const resting = offset();
  await act(async () =>
    native.DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }),
  );
  expect(offset()).toBe(resting + 300);
  await act(async () => native.DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(offset()).toBe(resting);
});

test('the date picker offers the given days, and gives the day that was picked', async () => {
  const picked = new Date(2027, 2, 14, 12).getTime();
  device.androidDateDialog.mockResolvedValue({ action: 'dateSetAction', timestamp: picked });
  const [onChoose, onClose] = [jest.fn(), jest.fn()];
  const days = { first: '2027-03-10', last: '2028-03-09', value: '2027-01-01' };
  const { screen, fire } = await show('pickers/DatePicker', 'DatePicker', {
    ...days,
    title: 'Ship on',
    onChoose,
    onClose,
    testID: 'day',
  });
  const asked = isIos ? screen.getByTestId('day-picker').props : device.androidDateDialog.mock.calls[0][0];
  expect(asked.minimumDate).toBe(new Date(2027, 2, 10).getTime());
  expect(asked.maximumDate).toBe(new Date(2028, 2, 10).getTime() - 1);
  expect(asked.date ?? asked.value).toBe(new Date(2027, 2, 10, 12).getTime());
  if (isIos) {
    await fire(screen.getByTestId('day-picker'), 'change', { nativeEvent: { timestamp: picked } });
    expect(onChoose).not.toHaveBeenCalled();
    await fire.press(screen.getByTestId('day-done'));
  }
  expect(onChoose.mock.calls).toEqual([['2027-03-14']]);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('the street map gives way offline and when no style loads, and stays once one has', async () => {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';
  jest.doMock('@rnmapbox/maps', () => {
    const views = { MapView: 'MapView', Camera: 'Camera', MarkerView: 'MarkerView' };
    return { ...views, StyleURL: {}, setAccessToken() {}, setTelemetryEnabled() {} };
  });
  const pins = [{ id: 'one', position: { latitude: 42, longitude: -71 }, chosen: false, view: null }];
  const { screen, act } = await show('device/StreetMap', 'StreetMap', { pins, fallback: null }, (native) => {
    native.NativeModules.RNMBXModule = {};
  });
  delete process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
  const map = () => screen.UNSAFE_queryByType('MapView');
  const patience = () => timers.findLast(({ ms }) => ms === 8000);

  await act(async () => map().props.onDidFinishLoadingStyle());
  expect(map().props.onMapLoadingError).toBeUndefined();
  expect(patience().handle._destroyed).toBe(true);
  await act(async () => setConnected(false));
  expect(map()).toBeNull();
  await act(async () => setConnected(true));
  expect(map()).not.toBeNull();
  await act(async () => patience().fire());
  expect(map()).toBeNull();
});
