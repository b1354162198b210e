import { addMinutes } from '@luggage/core';
import { and, eq, gt, inArray, isNotNull, lte, ne, not, sql, type SQL } from 'drizzle-orm';
import { mails } from '../../mail/tables';
import type { Services } from '../../services';
import { staffTasks } from '../../staff-queue/tables';
import { users } from '../../users/tables';
import { supportMail } from '../support/support';
import { strayMails } from './tables';

/** Far longer than one try at sending a mail can last. */
const STRAY_MAIL_MINUTES = 5;
/** Inside the 30 days within which erasure is promised. */
const UNDELIVERED_DAYS = 28;

/** The traveller was told that a person will read it, so it outlives the account until it is delivered. */
function awaitsSupport({ clock }: Services): SQL {
  const oldest = addMinutes(clock.now(), -UNDELIVERED_DAYS * 24 * 60);
  return sql`(${eq(mails.kind, supportMail.name)} and ${ne(mails.status, 'sent')} and ${gt(mails.createdAt, oldest)})`;
}

/**
 * Erases the user's mails and staff tasks, and tells whether a support message had to stay.
 * The files go before the commit, so a crash leaves the rows that name them.
 */
export async function eraseMails(services: Services, userId: string): Promise<{ someLeft: boolean }> {
  const { db, jobs, mailer, clock } = services;
  const erased = await db.orm
    .delete(mails)
    .where(and(eq(mails.userId, userId), not(awaitsSupport(services))))
    .returning({ id: mails.id, status: mails.status });
  const unsent = erased.filter(({ status }) => status !== 'sent').map(({ id }) => id);
  await jobs.drop('send-mail', unsent);
  await jobs.drop('send-urgent-mail', unsent);
  const forgetAt = addMinutes(clock.now(), STRAY_MAIL_MINUTES);
  if (unsent.length > 0) await db.orm.insert(strayMails).values(unsent.map((id) => ({ id, forgetAt })));
  await mailer.forget(erased.map(({ id }) => id));

  const left = await db.orm.select({ id: mails.id }).from(mails).where(eq(mails.userId, userId));
  // The task of a message that could not be sent stays with it, so that staff can retry it.
  const isOfLeft = inArray(
    staffTasks.sourceId,
    left.map(({ id }) => id),
  );
  await db.orm.delete(staffTasks).where(and(eq(staffTasks.userId, userId), not(isOfLeft)));
  return { someLeft: left.length > 0 };
}

/** Takes each support message that outlived its account as soon as it has been delivered. */
export async function eraseDeliveredMessages(services: Services): Promise<void> {
  const { db } = services;
  const owners = await db.orm
    .selectDistinct({ id: users.id })
    .from(users)
    .innerJoin(mails, eq(mails.userId, users.id))
    .where(and(isNotNull(users.eraseAfter), eq(users.email, ''), not(awaitsSupport(services))));
  for (const { id } of owners) await db.transaction(() => eraseMails(services, id));
}

export function forgetStrayMails({ db, mailer, clock }: Services): Promise<void> {
  return db.transaction(async () => {
    const due = await db.orm.delete(strayMails).where(lte(strayMails.forgetAt, clock.now())).returning();
    await mailer.forget(due.map(({ id }) => id));
  });
}
