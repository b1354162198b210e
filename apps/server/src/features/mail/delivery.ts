import { eq } from 'drizzle-orm';
import { TryAgain, type Job } from '../../jobs/jobs';
import type { Services } from '../../services';
import type { MailKind, QueuedMail } from './outbox';
import { mails } from './tables';

export async function deliverMail(services: Services, kinds: MailKind<never>[], job: Job): Promise<void> {
  const { db, mailer, clock } = services;
  const [mail] = await db.orm.select().from(mails).where(eq(mails.id, job.id));
  if (mail?.status !== 'sending') return;
  const content = await kinds
    .find((kind) => kind.name === mail.kind)
    ?.compose(services, mail as QueuedMail<never>);
  if (!content) return;
  const outcome = await mailer.sendMail({ ...content, id: mail.id, to: mail.recipient });
  if (outcome.state !== 'done') throw new TryAgain();
  await db.orm.update(mails).set({ status: 'sent', sentAt: clock.now() }).where(eq(mails.id, mail.id));
}
