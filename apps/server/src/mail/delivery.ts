import { eq } from 'drizzle-orm';
import { statement, type Given } from '../db/statement';
import { TryAgain, type Job } from '../jobs/jobs';
import type { Outcome } from '../ports/outcome';
import type { Services } from '../services';
import { ownOrigin } from '../settings';
import { addStaffTask } from '../staff-queue/tasks';
import { layOut } from './layout';
import { copyIdOf, type MailKind, type QueuedMail } from './outbox';
import { mails, type MailRow } from './tables';

const GIVE_UP_AFTER_MS = 7 * 24 * 3_600_000;
/** An old mail gets this many tries too, when staff queue it again or the server has been down. */
const LEAST_TRIES = 3;

const findMail = statement((orm, given: Given<{ id: string }>) =>
  orm
    .select()
    .from(mails)
    .where(eq(mails.id, given('id'))),
);

const markSent = statement((orm, given: Given<Pick<MailRow, 'id' | 'sentAt'>>) =>
  orm
    .update(mails)
    .set({ status: 'sent', ...given.columns(mails, ['sentAt']) })
    .where(eq(mails.id, given('id')))
    .returning({ id: mails.id }),
);

function giveUp(services: Services, mail: MailRow, why: string): Promise<void> {
  const { db } = services;
  const { id, userId, subjectKind, subjectId } = mail;
  return db.transaction(async () => {
    const failed = await db.orm
      .update(mails)
      .set({ status: 'failed' })
      .where(eq(mails.id, id))
      .returning({ id: mails.id });
    if (failed.length === 0) return;
    const reason = `${copyIdOf(mail.data) ? 'Someone else’s copy of the' : 'The'} ${mail.kind} e-mail could not be sent. ${why}`;
    await addStaffTask(services, { kind: 'mail', sourceId: id, userId, subjectKind, subjectId, reason });
  });
}

/** `null` when the mail no longer has anything to say. */
async function send(
  services: Services,
  kinds: MailKind<never>[],
  mail: MailRow,
): Promise<Outcome<null> | null> {
  const kind = kinds.find(({ name }) => name === mail.kind);
  if (!kind) throw new Error(`No feature lists the ${mail.kind} e-mail`);
  const email = await kind.compose(services, mail as QueuedMail<never>);
  if (!email) return null;
  const content = layOut(email, ownOrigin(services.settings));
  const replyTo = content.replyTo ?? services.settings.supportEmail;
  return services.mailer.sendMail({ ...content, replyTo, id: mail.id, to: mail.recipient });
}

/** The job of both mail queues. A mail ends sent, withdrawn, or failed and flagged for staff: it is never dropped. */
export async function deliverMail(services: Services, kinds: MailKind<never>[], job: Job): Promise<void> {
  const { db, mailer, clock } = services;
  const [mail] = await findMail(db, { id: job.id });
  if (mail?.status !== 'sending') return;
  const age = clock.now().getTime() - mail.createdAt.getTime();
  const lastTry = age > GIVE_UP_AFTER_MS && job.tries >= LEAST_TRIES;

  const outcome = await send(services, kinds, mail).catch(async (error: unknown) => {
    if (lastTry) await giveUp(services, mail, 'It could not be composed');
    throw error;
  });

  if (!outcome) {
    // An earlier try may have left a copy, which nothing could find once the row is gone.
    await mailer.forget([mail.id]);
    await db.orm.delete(mails).where(eq(mails.id, mail.id));
  } else if (outcome.state === 'done') {
    const marked = await markSent(db, { id: mail.id, sentAt: clock.now() });
    // The account was erased while the mail was on its way.
    if (marked.length === 0) await mailer.forget([mail.id]);
  } else if (lastTry || (outcome.state === 'refused' && outcome.final)) {
    await giveUp(
      services,
      mail,
      outcome.state === 'refused' ? outcome.reason : 'The mail server never answered',
    );
  } else {
    throw new TryAgain();
  }
}
