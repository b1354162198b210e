module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    test: {
      // The tests run no worklet, and looking for them slows every file.
      presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
      plugins: ['./test/support/import-as-require'],
    },
  },
};
