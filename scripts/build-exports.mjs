// Builds what the package exports to adapters: `luggage-shipping/providers` and `luggage-shipping/contracts`.
import { build } from 'esbuild';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { root, run } from './lib/steps.mjs';

const providers = join(root, 'apps/server/src/package/providers.ts');
const contracts = join(root, 'apps/server/test/providers/contracts.ts');

rmSync(join(root, 'dist'), { recursive: true, force: true });
await build({
  entryPoints: { providers, contracts },
  outdir: join(root, 'dist'),
  bundle: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: ['vitest', 'zod', '@cantoo/pdf-lib'],
});

run('npx tsc -p scripts/tsconfig.exports.json');

// Outside the checkout there is no workspace named @luggage/core, and Node's resolution wants extensions.
const types = join(root, 'dist/types');
for (const name of readdirSync(types, { recursive: true }).filter((name) => name.endsWith('.d.ts'))) {
  const file = join(types, name);
  const core = `./${relative(dirname(file), join(types, 'packages/core/src/index')).replaceAll('\\', '/')}`;
  const text = readFileSync(file, 'utf8').replaceAll('@luggage/core', core);
  writeFileSync(file, text.replace(/((?:from |import\()['"]\.[^'"]*)/g, '$1.js'));
}
