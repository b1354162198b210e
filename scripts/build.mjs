// Builds what is stale. `node scripts/build.mjs server` leaves out the web app.
import { buildServer, buildWeb } from './lib/steps.mjs';

await buildServer();
if (process.argv[2] !== 'server') await buildWeb();
