import { afterAll, beforeAll, beforeEach } from 'vitest';
import { startServer } from '../../src/server';
import { readSettings } from '../../src/settings';
import { controlsOf, TEST_SETTINGS } from './controls';
import { createStorage } from './databases';
import { TODAY } from './travellers';

/** A real server in this process, on a database of its own, with its clock at `TODAY`. */
export async function startTestServer(env = {}) {
  const storage = await createStorage();
  const { url, services, stop } = await startServer(
    readSettings({ ...TEST_SETTINGS, ...storage.env, ...env }),
  );
  const controls = controlsOf(url, storage.env.DATA_DIR);
  await controls.setClock(TODAY);
  return { ...controls, services, stop: () => stop().then(storage.remove) };
}

/** One server for a test file. Each test starts with no faults and the clock within the hour after `TODAY`. */
export function useServer(env = {}) {
  const server = {} as Awaited<ReturnType<typeof startTestServer>>;
  beforeAll(
    async () =>
      void Object.assign(server, await startTestServer(typeof env === 'function' ? await env() : env)),
  );
  beforeEach(async () => {
    await server.sandbox.call('clearFaults');
    if (Math.abs(server.services.clock.now().getTime() - Date.parse(TODAY)) > 3_600_000)
      await server.setClock(TODAY);
  });
  afterAll(() => server.stop());
  return server;
}
