import type { Logger } from 'pino';

/** What an operator's `createCarrier` or `createProcessor` is given. It reads its own settings from the environment. */
export interface AdapterContext {
  log: Logger;
}
