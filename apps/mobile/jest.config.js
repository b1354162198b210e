// Babel is most of a cold run, so libraries that ship CommonJS are loaded as that.
const COMMON_JS = {
  '^lucide-react-native/icons/(.*)$': '<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  '^react-redux$': require.resolve('react-redux'),
  '^immer$': require.resolve('immer'),
  // Its exports hide these two, which the tests put together.
  '^expo-file-system/((?:mocks|src)/.*)$': '<rootDir>/../../node_modules/expo-file-system/$1',
};

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const { watchPlugins, ...options } = preset;
  const [babel, babelOptions] = preset.transform['\\.[jt]sx?$'];
  const plugins = [require.resolve('./test/support/import-as-require')];
  return {
    ...options,
    testMatch: ['', `.${platform}`].map((suffix) => `<rootDir>/test/+([a-z-])${suffix}.test.ts`),
    testEnvironment: '<rootDir>/test/support/environment.mjs',
    setupFilesAfterEnv: ['<rootDir>/test/support/native-modules.ts'],
    moduleNameMapper: { ...preset.moduleNameMapper, ...COMMON_JS },
    transform: { ...preset.transform, '\\.[jt]sx?$': [babel, { ...babelOptions, plugins }] },
    transformIgnorePatterns: [...preset.transformIgnorePatterns, '/dist/cjs/', '/test/support/.*\\.mjs$'].map(
      (pattern) => pattern.replace('|expo|', '|expo|@shopify|'),
    ),
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/support/start-server.mjs',
  globalTeardown: '<rootDir>/test/support/stop-server.mjs',
  maxWorkers: 2,
  testTimeout: 300_000,
};
