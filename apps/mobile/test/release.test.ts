import { afterEach, expect, jest, test } from '@jest/globals';
import { execSync } from 'node:child_process';

const { env } = process;

afterEach(() => void (globalThis.__DEV__ = true));

function originFor(address, { development }) {
  jest.resetModules();
  const { serverOrigin } = jest.requireActual('../src/device/api-address');
  globalThis.__DEV__ = development;
  env.EXPO_PUBLIC_API_URL = address;
  return serverOrigin();
}

test.each(['', 'http://api.example.com', 'api.example.com', 'https://'])(
  'a release build refuses the address "%s"',
  (address) => expect(() => originFor(address, { development: false })).toThrow(/https address/),
);

test('a release build takes https, and development finds the computer that serves it', () => {
  expect(originFor(' https://api.example.com/ ', { development: false })).toBe('https://api.example.com');
  expect(originFor('', { development: true })).toBe('http://192.168.1.20:3000');
});

test('asks for no permission but location in use', () => {
  const json = execSync('npx expo config --type introspect --json', {
    env: { ...env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const { ios, android } = JSON.parse(json)._internal.modResults;
  if (process.env.EXPO_OS === 'ios') {
    const asked = Object.keys(ios.infoPlist).filter((key) => /UsageDescription|BackgroundModes/.test(key));
    expect(asked).toEqual(['NSLocationWhenInUseUsageDescription']);
    expect(ios.entitlements).toEqual({});
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  } else {
    const kept = android.manifest.manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
    expect(kept.map(({ $ }) => $['android:name'].replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
    ]);
  }
});
