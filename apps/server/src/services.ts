import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Database } from './db/database';
import type { Background } from './jobs/background';
import type { Jobs } from './jobs/jobs';
import type { Carrier, CarrierCalls } from './ports/carrier';
import type { MailCalls } from './ports/mail';
import type { Guarded } from './ports/guard';
import type { PaymentCalls, Processor } from './ports/payments';
import type { Settings } from './settings';

export interface Providers {
  carrier: Guarded<CarrierCalls> & Omit<Carrier, 'calls'>;
  payments: Guarded<PaymentCalls> & Omit<Processor, 'calls'>;
  mailer: Guarded<MailCalls> & { forget(ids: readonly string[]): Promise<void> };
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
}
