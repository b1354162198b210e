// Bundles for both phone platforms, which catches an import that only the web accepts.
import { run } from './lib/steps.mjs';

// Hermes's compiler ships for x86 Linux only.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';
run(`npx expo export --platform ios --platform android --output-dir .cache/phones ${bytecode}`, {
  cwd: 'apps/mobile',
  env: { EXPO_PUBLIC_API_URL: 'https://luggage-shipping.example' },
});
