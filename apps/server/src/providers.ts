import { createCarrier } from './adapters/carrier';
import { CARRIER, loadAdapter, PROCESSOR } from './adapters/installed';
import { createMailer } from './adapters/mail';
import { createPayments } from './adapters/payments';
import type { Endpoint } from './http/endpoint';
import type { Carrier } from './ports/carrier';
import { guard, type Guarded } from './ports/guard';
import type { Processor } from './ports/payments';
import { sandboxEndpoints } from './sandbox/routes';
import { withFaults } from './sandbox/faults';
import { SandboxState } from './sandbox/state';
import type { Providers, Services } from './services';

export interface OpenProviders extends Providers {
  /** With `SANDBOX_TOKEN` only. */
  sandbox: { state: SandboxState; endpoints: Endpoint[] } | null;
  close(): void;
}

/** The one place that chooses the carrier, the payment processor and the way mail leaves. */
export async function openProviders({
  settings,
  db,
  clock,
  log,
  background,
}: Omit<Services, keyof Providers>): Promise<OpenProviders> {
  const builtInCarrier = createCarrier({ db, clock, markupPercent: settings.markupPercent });
  const builtInProcessor = createPayments({ db });
  const carrier = await loadAdapter<Carrier>(CARRIER, settings.carrierModule, builtInCarrier, { log });
  const payments = await loadAdapter<Processor>(PROCESSOR, settings.processorModule, builtInProcessor, {
    log,
  });
  const mailer = createMailer({
    smtpUrl: settings.smtpUrl,
    folder: settings.mailFolder,
    from: settings.mailFrom,
    log,
  });

  const state = settings.sandboxToken ? new SandboxState(db, clock, background) : null;
  const prepare = <Calls extends object>(calls: Calls): Guarded<Calls> =>
    guard(state ? withFaults(calls, { db, state, background }) : calls, db, log);

  return {
    carrier: {
      ...prepare(carrier.calls),
      identity: carrier.identity,
      forget: (labels) => carrier.forget(labels),
      expectDropoff: carrier.expectDropoff?.bind(carrier),
    },
    payments: { ...prepare(payments.calls), identity: payments.identity },
    mailer: { ...prepare(mailer.calls), forget: (ids) => mailer.forget(ids) },
    sandbox: state && {
      state,
      endpoints: sandboxEndpoints(state, builtInCarrier.sandbox, builtInProcessor.sandbox),
    },
    close: () => mailer.close(),
  };
}
