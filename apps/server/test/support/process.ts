import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const PROGRAM = fileURLToPath(new URL('../../dist/cli.js', import.meta.url));

/** The built server in a process of its own. It gets no settings but these. */
export async function spawnServer(env: Record<string, string | undefined>) {
  const child = spawn(process.execPath, [PROGRAM, 'serve'], { env: { PATH: process.env.PATH, ...env } });
  const exited = once(child, 'exit').then(([code]) => code);
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        const address = /http:\/\/localhost:\d+(?=\D)/.exec(String(chunk));
        if (address) resolve(address[0]);
      });
    }
    void once(child, 'close').then(([code]) =>
      reject(new Error(`The server exited with ${code}: ${output}`)),
    );
  });
  return {
    url,
    pid: child.pid,
    output: () => output,
    /** Gives the exit code. */
    stop: (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), exited),
  };
}
