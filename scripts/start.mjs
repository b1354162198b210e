import { buildServer, buildWeb, install } from './lib/steps.mjs';

install();
await buildServer();
await buildWeb();

// Stopping npm ends the shell between us, but passes no signal on. Left running, we would keep the port and the lock.
const shell = process.ppid;
setInterval(() => process.ppid === shell || process.emit('SIGTERM'), 250).unref();

console.log('Opening the database…');
process.argv.splice(2, 0, 'serve');
await import('../apps/server/dist/cli.js');
