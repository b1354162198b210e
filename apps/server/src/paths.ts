import { fileURLToPath } from 'node:url';

// This file and its bundle both lie one folder below apps/server, so the same paths serve both.
const fromServer = (path: string): string => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const MIGRATIONS_FOLDER = fromServer('migrations');
export const WEB_FOLDER = fromServer('../mobile/dist');

/** The bundle of `<name>.worker.ts`. */
export function workerFile(name: string): string {
  return fromServer(`dist/${name}.worker.js`);
}
