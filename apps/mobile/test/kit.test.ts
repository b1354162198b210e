import { expect, jest, test } from '@jest/globals';
import { fireEventAsync, renderAsync } from '@testing-library/react-native/pure';
import { createElement } from 'react';
import { isDisabled, isIos } from './support/app';
import { readFile, setConnected } from './support/device';

globalThis.IS_REACT_ACT_ENVIRONMENT = true;

test('a second watcher of the network, such as a map, leaves the first one listening', () => {
  const { watchNetwork } = jest.requireActual('../src/device/network');
  const first = jest.fn();
  watchNetwork(first);
  watchNetwork(() => {})();
  setConnected(false);
  expect(first).toHaveBeenLastCalledWith(false);
});

test('a saved label moves to a new folder', async () => {
  const { labelShelf } = jest.requireActual('../src/device/label-shelf');
  for (const name of ['1.pdf', '2.pdf']) await labelShelf.put(`old/${name}`, Buffer.from(name));
  for (const name of ['1.pdf', '2.pdf']) await labelShelf.move(`old/${name}`, `new/${name}`);
  expect((await labelShelf.keys()).sort()).toEqual(['new/1.pdf', 'new/2.pdf']);
  expect(String(readFile(await labelShelf.find('new/1.pdf')))).toBe('1.pdf');
});

if (isIos)
  test('the date picker does not take a day that is not offered', async () => {
    const { DatePicker } = jest.requireActual('../src/pickers/DatePicker');
    const days = { first: '2027-03-10', opensOn: '2027-05-31', isOffered: (day) => day !== '2027-05-31' };
    const screen = await renderAsync(createElement(DatePicker, { ...days, title: 'Ship on', testID: 'day' }));
    expect(isDisabled(screen.getByTestId('day-done'))).toBe(true);
    const timestamp = new Date(2027, 5, 1, 12).getTime();
    await fireEventAsync(screen.getByTestId('day-picker'), 'change', { nativeEvent: { timestamp } });
    expect(isDisabled(screen.getByTestId('day-done'))).toBe(false);
  });
else
  test('a status is a live region for TalkBack, as it is in a browser', async () => {
    const { Stack } = jest.requireActual('../src/kit/Stack');
    const screen = await renderAsync(createElement(Stack, { role: 'status', testID: 'booked' }));
    expect(screen.getByTestId('booked').props).toMatchObject({
      collapsable: false,
      accessibilityLiveRegion: 'polite',
    });
  });
