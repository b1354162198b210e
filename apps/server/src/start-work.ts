import { resumeAttempt } from './checkout/lease';
import { retryReversal } from './checkout/reversals';
import { features } from './features';
import { watchHealth } from './health';
import type { QueueWork } from './jobs/queues';
import { deliverMail } from './mail/delivery';
import { mailsAtOnce } from './ports/mail';
import type { Services } from './services';

const SWEEP_MS = 10_000;
const LONGEST_WAIT_SECONDS = 600;
const VACUUM_MS = 600_000;

const sweeps = features.flatMap((feature) => feature.sweeps ?? []);

export function startWork(services: Services): void {
  const { background, db, jobs } = services;
  const mails = features.flatMap((feature) => feature.mails ?? []);
  const procedures = features.flatMap((feature) => feature.procedures ?? []);
  const mailSlots = mailsAtOnce(services.settings.smtpUrl);
  const delivery: Omit<QueueWork, 'atOnce'> = {
    handle: (job) => deliverMail(services, mails, job),
    longestWaitSeconds: LONGEST_WAIT_SECONDS,
  };
  jobs.start({
    'resume-attempt': {
      handle: (job) => resumeAttempt(services, procedures, job),
      atOnce: 16,
      longestWaitSeconds: 1,
    },
    reverse: {
      handle: (job) => retryReversal(services, job),
      atOnce: 16,
      longestWaitSeconds: LONGEST_WAIT_SECONDS,
    },
    'send-mail': { ...delivery, atOnce: mailSlots.ordinary },
    'send-urgent-mail': { ...delivery, atOnce: mailSlots.urgent },
  });
  watchHealth(services);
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
  for (const sweep of sweeps) await services.background.runInTurn(sweep.name, () => sweep(services));
  await services.jobs.runWaiting();
}
