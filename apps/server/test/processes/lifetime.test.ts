import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createStorage, POSTGRES_URL } from '../support/databases';
import { PROGRAM } from '../support/process';
import { LABELS_MAIL, newTrip, startCluster } from './cluster';

// Neither depends on the database, so they run on the one that starts sooner.
describe.runIf(POSTGRES_URL)('the process', () => {
  test('outlives the crash of an idle printing thread', async () => {
    const preload = fileURLToPath(new URL('crash-idle-thread.cjs', import.meta.url));
    const cluster = await startCluster({ env: () => ({ NODE_OPTIONS: `--require "${preload}"` }) });
    onTestFinished(cluster.stop);
    const [server] = cluster.servers;
    const [first, second] = [await newTrip(cluster), await newTrip(cluster)];
    await first.pay();
    await expect.poll(first.subjects).toEqual([LABELS_MAIL]);

    process.kill(server.pid, 'SIGUSR2');
    await expect.poll(server.output).toContain('A printing thread crashed');
    expect((await second.pay()).body.status).toBe('labeled');
  });

  test('stops when npx, which started it, gets SIGTERM', async () => {
    const { env, remove } = await createStorage();
    onTestFinished(remove);
    const bin = join(env.DATA_DIR, 'node_modules/.bin');
    mkdirSync(bin, { recursive: true });
    const launcher = `#!/bin/sh\nexec "${process.execPath}" "${PROGRAM}" "$@"\n`;
    writeFileSync(join(bin, 'luggage-shipping'), launcher, { mode: 0o755 });
    const npx = spawn('npx', ['--offline', '--no', 'luggage-shipping', 'serve'], {
      cwd: env.DATA_DIR,
      env: { ...env, PATH: process.env.PATH, HOME: env.DATA_DIR, PORT: '0' },
    });
    let output = '';
    npx.stdout.on('data', (chunk) => (output += chunk));
    await expect.poll(() => output).toContain('Mail:');
    const health = `${/http:\/\/localhost:\d+/.exec(output)[0]}/api/health`;
    expect((await fetch(health)).status).toBe(200);

    npx.kill('SIGTERM');
    // The pipe closes only when the last process that holds it has ended.
    await once(npx, 'close');
    await expect(fetch(health)).rejects.toThrow();
  });
});
