// The browser tests visit every screen and state. With SCREENSHOTS set, they save each one.
import { buildServer, buildWeb, install, run } from './lib/steps.mjs';

await install();
await buildServer();
await buildWeb();
run('npx playwright test', { env: { SCREENSHOTS: '1' } });
