import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Luggage Shipping',
  slug: 'luggage-shipping',
  version: '0.1.0',
  scheme: 'luggageshipping',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'com.luggageshipping.app',
    supportsTablet: true,
    requireFullScreen: true,
    // Plain http is for a development server on the local network only.
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: 'com.luggageshipping.app',
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#D62828' },
    // The offline cache holds addresses, which should not travel in a device backup.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  // babel.config.js says where it applies.
  experiments: { reactCompiler: true },
  plugins: [
    // Built with Xcode 27, an app without the scene life cycle stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/no-label-backups',
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 96, backgroundColor: '#FFFFFF' }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location sorts drop-off points by distance. It stays on this device.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never shown. App Store Connect wants it because the library links Core Motion (ITMS-90683).
        motionUsagePermission: 'Luggage Shipping does not read your motion or fitness activity.',
      },
    ],
    'expo-mail-composer',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
  ],
};

export default config;
