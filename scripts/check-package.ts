// Installs the package outside the checkout, from its tarball and from a git URL, and books a trip with each.
// With the tarball it also goes live on adapters of its own, which needs PostgreSQL. `--tarball` stops there.
import assert from 'node:assert/strict';
import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Random } from '../bench/lib/random';
import { paymentFor, randomQuote, signUpTraveller } from '../bench/lib/travellers';
import manifest from '../package.json';

const checkout = fileURLToPath(new URL('..', import.meta.url));
// Without the variables that `npm run` adds, which would point npm back at the checkout.
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^(npm_|INIT_CWD)/.test(name)),
);

async function bookATrip(url: string, mailFolder: string): Promise<void> {
  const page = await (await fetch(url)).text();
  const script = await fetch(new URL(/<script src="([^"]+)"/.exec(page)?.[1] ?? '', url));
  assert.match(script.headers.get('content-type') ?? '', /javascript/);

  const random = new Random('package');
  const traveller = await signUpTraveller(url, random);
  const quoted = await traveller.api.call('quoteTrip', randomQuote(traveller, random, 3));
  const trip = await traveller.api.call('payForTrip', paymentFor(quoted, random.pick(quoted.quotes)));
  assert.equal(trip.status, 'labeled');
  await traveller.api.call('getLabelPicture', { params: { id: random.pick(trip.parcels).id } });
  const mailed = (): boolean =>
    existsSync(mailFolder) && readdirSync(mailFolder).some((name) => name.endsWith('.eml'));
  for (let waits = 0; !mailed(); waits++) {
    assert.ok(waits < 100, 'No e-mail was written');
    await setTimeout(200);
  }
}

function run(command: string, cwd: string): void {
  execSync(command, { cwd, env, stdio: 'inherit' });
}

const INSTALL = 'npm install --no-audit --no-fund --loglevel=error';

function install(source: string): string {
  const folder = mkdtempSync(join(tmpdir(), 'luggage-package-'));
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
  writeFileSync(join(folder, 'package.json'), '{}');
  run(`${INSTALL} "${source}"`, folder);
  return folder;
}

function checkOwnAdapters(folder: string): void {
  const tools = (['vitest', 'typescript', '@types/node'] as const).map(
    (name) => `${name}@${manifest.devDependencies[name]}`,
  );
  run(`${INSTALL} ${tools.join(' ')}`, folder);
  run(`npx tsx apps/server/test/package/own-adapters.ts "${folder}"`, checkout);
}

async function checkServing(folder: string): Promise<void> {
  // In a process group of its own, so that the server ends with npx.
  const server = spawn('npx', ['--no', 'luggage-shipping', 'serve'], {
    cwd: folder,
    env: { ...env, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
    detached: true,
  });
  const closed = once(server, 'close');
  let url: string | undefined;
  for await (const line of createInterface(server.stdout))
    if ((url = /http:\/\/localhost:\d+/.exec(line)?.[0])) break;
  assert.ok(url && server.pid, 'The server did not start');
  server.stdout.resume();
  try {
    await bookATrip(url, join(folder, 'data/mail'));
  } finally {
    process.kill(-server.pid);
    await closed;
  }
  console.log('Served the app and booked a trip');
}

const packed = mkdtempSync(join(tmpdir(), 'luggage-tarball-'));
run(`npm pack --loglevel=error --pack-destination "${packed}"`, checkout);
const fromTarball = install(join(packed, `${manifest.name}-${manifest.version}.tgz`));
rmSync(packed, { recursive: true });
await checkServing(fromTarball);
checkOwnAdapters(fromTarball);
if (!process.argv.includes('--tarball')) await checkServing(install(`git+${pathToFileURL(checkout).href}`));
