import { resumeAttempt } from './checkout/lease';
import { retryReversal } from './checkout/reversals';
import { features } from './features';
import { deliverMail } from './mail/delivery';
import type { Services } from './services';

const SWEEP_MS = 10_000;
const VACUUM_MS = 600_000;

const sweeps = features.flatMap((feature) => feature.sweeps ?? []);

export async function startWork(services: Services): Promise<void> {
  const { background, db, jobs } = services;
  const mails = features.flatMap((feature) => feature.mails ?? []);
  const procedures = features.flatMap((feature) => feature.procedures ?? []);
  await jobs.start({
    'resume-attempt': (job) => resumeAttempt(services, procedures, job),
    reverse: (job) => retryReversal(services, job),
    'send-mail': (job) => deliverMail(services, mails, job),
  });
  for (const sweep of sweeps) background.repeat(sweep.name, SWEEP_MS, () => sweep(services));

  // The embedded database has no autovacuum.
  if (db.embedded) {
    void background.run('Vacuum', async () => {
      await background.pause(VACUUM_MS / 10);
      background.repeat('Vacuum', VACUUM_MS, () => db.orm.execute('vacuum analyze'));
    });
  }
}

/** For the sandbox clock. Jobs go last, since sweeps queue some. */
export async function doDueWork(services: Services): Promise<void> {
  for (const sweep of sweeps) await sweep(services);
  await services.jobs.runWaiting();
}
