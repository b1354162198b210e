import type { Procedure } from '../checkout/procedure';
import type { Endpoint } from '../http/endpoint';
import type { PageRoute } from '../http/pages';
import type { MailKind } from '../mail/outbox';
import type { ReversalListener, Services } from '../services';

/** What a feature adds to the server. */
export interface Feature {
  endpoints?: Endpoint[];
  pages?: PageRoute[];
  mails?: MailKind<never>[];
  reversalListeners?: ReversalListener[];
  procedures?: Procedure<never>[];
  /**
   * Work that falls due by the business clock. Each runs every few seconds in every process, and when the
   * sandbox clock is set, so it must claim its rows atomically and find them by an index.
   */
  sweeps?: ((services: Services) => Promise<void>)[];
  /** Runs at every start, in one process at a time. */
  seed?: (services: Services) => Promise<void>;
}
