// React Compiler takes a fifth off a keystroke among ten bags, and nothing off the opening of a screen.
// It stays away from the forms, since react-hook-form changes its objects in place.
const COMPILED = /[\\/]src[\\/](features[\\/]booking|components[\\/](bags|collection|rates))[\\/]/;

module.exports = {
  presets: [['babel-preset-expo', { 'react-compiler': { sources: (file) => COMPILED.test(file) } }]],
  env: {
    test: {
      // The tests run no worklet, and looking for them slows every file.
      presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
      plugins: ['./test/support/import-as-require'],
    },
  },
};
