const PACKAGES = '<rootDir>/../../node_modules';

// Babel is most of a cold run, so what ships as CommonJS is loaded as that, untouched.
const PLAIN = ['/dist/cjs/', '/expo/virtual/streams', '/test/support/.*\\.mjs$'];

const MODULES = {
  '^lucide-react-native/icons/(.*)$': `${PACKAGES}/lucide-react-native/dist/cjs/icons/$1.js`,
  '^react-redux$': require.resolve('react-redux'),
  '^immer$': require.resolve('immer'),
  // Its exports hide its native half and the stand-in for that.
  '^expo-file-system/((?:mocks|src)/.*)$': `${PACKAGES}/expo-file-system/$1`,
  '/shims/ReactFabric$': '<rootDir>/test/support/native-renderer.ts',
};

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const untouched = preset.transformIgnorePatterns.map((rule) => rule.replace('|expo|', '|expo|@shopify|'));
  return {
    ...preset,
    testMatch: ['', `.${platform}`].map((suffix) => `<rootDir>/test/+([a-z-])${suffix}.test.ts`),
    testEnvironment: '<rootDir>/test/support/environment.mjs',
    setupFilesAfterEnv: ['<rootDir>/test/support/native-modules.ts'],
    moduleNameMapper: { ...preset.moduleNameMapper, ...MODULES },
    transformIgnorePatterns: [...untouched, ...PLAIN],
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/support/start-server.mjs',
  globalTeardown: '<rootDir>/test/support/stop-server.mjs',
  maxWorkers: 2,
  // The first test of each platform also waits for Babel.
  testTimeout: 300_000,
};
