import { clientOf, SANDBOX_TOKEN } from './client';
import { mailsTo } from './mailbox';
import { newTraveller } from './travellers';

export const TEST_SETTINGS = {
  PORT: '0',
  SANDBOX_TOKEN,
  RATE_LIMITS: 'off',
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
};

/** What a test can do to a running server from outside. */
export function controlsOf(url: string, dataDir: string) {
  const sandbox = clientOf(url, SANDBOX_TOKEN);
  return {
    url,
    dataDir,
    sandbox,
    anonymous: clientOf(url),
    traveller: (options?) => newTraveller(url, options),
    setClock: (now: string) => sandbox.call('setClock', { body: { now } }),
    fault: (fault) => sandbox.call('addFault', { body: fault }),
    ledger: () => sandbox.call('getLedger'),
    mailsTo: (address: string) => mailsTo(dataDir, address),
  };
}
