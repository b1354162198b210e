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

function nativeSettings() {
  const json = execSync('npx expo config --type introspect --json', {
    env: { ...env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return JSON.parse(json)._internal.modResults;
}

test('asks for no permission but location in use, and has the settings that the stores need', () => {
  const { ios, android } = nativeSettings();
  if (process.env.EXPO_OS === 'ios') {
    const asked = Object.keys(ios.infoPlist).filter((key) => /UsageDescription|BackgroundModes/.test(key));
    // The second is never asked for, but App Store Connect refuses an upload without it.
    expect(asked.sort()).toEqual(['NSLocationWhenInUseUsageDescription', 'NSMotionUsageDescription']);
    expect(ios.infoPlist.UIApplicationSceneManifest).toBeDefined();
    expect(ios.entitlements).toEqual({});
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  } else {
    const kept = android.manifest.manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
    expect(kept.map(({ $ }) => $['android:name'].replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
    ]);
    expect(JSON.stringify(android.strings)).toMatch(/expo_system_ui_user_interface_style[^}]*}[^}]*light/);
  }
});

test('marks the labels folder as not for backup when iOS launches the app, once however often it is built', async () => {
  const plugin = jest.requireActual('../plugins/no-label-backups');
  const { appDelegate } = plugin({}).mods.ios;
  const build = async (contents) =>
    (await appDelegate({ modResults: { contents }, modRequest: {} })).modResults.contents;
  const template = execSync(
    `tar xzOf "${require.resolve('expo/template.tgz')}" package/ios/HelloWorld/AppDelegate.swift`,
  );
  const built = await build(template.toString());
  expect(built).toMatch(/didFinishLaunchingWithOptions[^}]*"labels"[^}]*isExcludedFromBackup = true/);
  expect(await build(built)).toBe(built);
});
