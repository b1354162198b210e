import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

const DEBIAN = '/usr/lib/postgresql';

/** The folder that holds `initdb`: `PG_BIN`, one on PATH, or Debian's. */
export function findPostgres() {
  const debian = existsSync(DEBIAN) ? readdirSync(DEBIAN).map((version) => join(DEBIAN, version, 'bin')) : [];
  const folders = [process.env.PG_BIN ?? [], (process.env.PATH ?? '').split(delimiter), debian].flat();
  return folders.find((folder) => existsSync(join(folder, 'initdb')));
}

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** A throwaway cluster on loopback, with stock settings unless `fsync` is turned off. */
export async function startPostgres({ fsync = true } = {}) {
  const bin = findPostgres();
  if (!bin)
    throw new Error('PostgreSQL was not found. Install it, or set PG_BIN to the folder that holds initdb.');
  const folder = mkdtempSync(join(tmpdir(), 'luggage-postgres-'));
  const data = join(folder, 'data');
  // PostgreSQL will not run as root.
  const prefix = process.getuid?.() === 0 ? ['runuser', '-u', 'postgres', '--'] : [];
  if (prefix.length > 0) {
    chmodSync(folder, 0o711);
    execFileSync('chown', ['postgres', folder]);
  }
  const tool = (name, ...options) => {
    const [program, ...rest] = [...prefix, join(bin, name), '-D', data, ...options];
    execFileSync(program, rest, { cwd: folder, stdio: 'ignore' });
  };

  const port = await freePort();
  const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories='' -c fsync=${fsync}`;
  tool('initdb', '-U', 'luggage', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
  tool('pg_ctl', '-l', join(folder, 'log'), '-w', '-o', options, 'start');

  function stop() {
    process.off('exit', stop);
    tool('pg_ctl', '-m', 'immediate', '-w', 'stop');
    rmSync(folder, { recursive: true, force: true });
  }
  process.on('exit', stop);
  return { url: `postgres://luggage@127.0.0.1:${port}/postgres`, stop };
}
