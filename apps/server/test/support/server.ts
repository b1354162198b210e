import { afterAll, beforeAll, beforeEach } from 'vitest';
import { startServer } from '../../src/server';
import { readSettings } from '../../src/settings';
import { clientOf, SANDBOX_TOKEN } from './client';
import { createStorage } from './databases';
import { mailsTo } from './mailbox';
import { newTraveller, TODAY } from './travellers';

export const TEST_SETTINGS = {
  PORT: '0',
  SANDBOX_TOKEN,
  RATE_LIMITS: 'off',
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
};

/** A real server in this process, on a database of its own, with its clock at `TODAY`. */
export async function startTestServer(env = {}) {
  const storage = await createStorage();
  const { url, services, stop } = await startServer(
    readSettings({ ...TEST_SETTINGS, ...storage.env, ...env }),
  );
  const sandbox = clientOf(url, SANDBOX_TOKEN);
  const setClock = (now: string) => sandbox.call('setClock', { body: { now } });
  await setClock(TODAY);
  return {
    url,
    services,
    sandbox,
    setClock,
    dataDir: storage.env.DATA_DIR,
    anonymous: clientOf(url),
    traveller: (options?) => newTraveller(url, options),
    fault: (fault) => sandbox.call('addFault', { body: fault }),
    ledger: () => sandbox.call('getLedger'),
    mailsTo: (address: string) => mailsTo(storage.env.DATA_DIR, address),
    stop: () => stop().then(storage.remove),
  };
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
