import { buildServer, buildWeb, install } from './lib/steps.mjs';

install();
await buildServer();
await buildWeb();

console.log('Opening the database…');
process.argv.splice(2, 0, 'serve');
await import('../apps/server/dist/cli.js');
