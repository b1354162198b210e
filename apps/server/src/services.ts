import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Database } from './db/database';
import type { Background } from './jobs/background';
import type { Jobs } from './jobs/jobs';
import type { Carrier, CarrierCalls } from './ports/carrier';
import type { Guarded } from './ports/guard';
import type { MailCalls } from './ports/mail';
import type { PaymentCalls, Processor } from './ports/payments';
import type { Settings } from './settings';

export interface Providers {
  carrier: Guarded<CarrierCalls> & Omit<Carrier, 'calls'>;
  payments: Guarded<PaymentCalls> & Omit<Processor, 'calls'>;
  mailer: Guarded<MailCalls> & { forget(ids: readonly string[]): Promise<void> };
}

/** How a feature follows one kind of reversal. A reversal has the id of the label, pickup or refund that it is about. */
export interface ReversalListener {
  subjectKind: 'trip' | 'order';
  kind: 'booked_label' | 'booked_pickup' | 'refund';
  /** Runs in the transaction that records them as done. Reversals that it queues and returns are tried next. */
  done(services: Services, subjectId: string, ids: string[]): Promise<string[] | void>;
  /** Returns whether it has dealt with the refusal, so that the reversal is over. */
  refused?(services: Services, reversal: { id: string; subjectId: string }): Promise<boolean>;
}

/** What use cases work with. Each takes it as its first argument. */
export interface Services extends Providers {
  settings: Settings;
  secret: string;
  db: Database;
  clock: Clock;
  log: Logger;
  jobs: Jobs;
  background: Background;
  reversalListeners: ReversalListener[];
}
