import type { StaffTask, SupportRequest } from '@luggage/core';
import { and, eq, inArray } from 'drizzle-orm';
import { newId } from '../../ids';
import { queueMail, type MailKind } from '../../mail/outbox';
import { mails } from '../../mail/tables';
import type { Services } from '../../services';
import type { StaffTaskRow } from '../../staff-queue/tables';
import { addStaffTask } from '../../staff-queue/tasks';
import { lockUser } from '../../users/users';
import { spend, type RateLimit } from '../auth/rate-limits';
import { topicOf, type TopicFacts } from './topic';

const MESSAGES: RateLimit = { what: 'messages to support', most: 10, minutes: 60 };

interface SupportMessage extends Pick<SupportRequest, 'subject' | 'message'>, TopicFacts {
  name: string;
  email: string;
  /** Its task's source. Not the mail's id, under which a failure to send it raises a task of its own. */
  messageId?: string;
}

export const supportMail: MailKind<SupportMessage> = {
  name: 'support',
  subjectKind: 'account',
  compose(_services, { data: { name, email, subject, message, references, trip, bag, order } }) {
    const title = subject ?? `Message from ${name}`;
    return Promise.resolve({
      subject: references ? `Support: ${references} · ${title}` : `Support: ${title}`,
      title,
      replyTo: email,
      button: { label: 'Open Orders Admin', path: '/admin' },
      footer: 'A reply to this e-mail goes to the traveller.',
      blocks: [
        {
          kind: 'facts',
          rows: [
            ['From', `${name}\n${email}`],
            ['Trip', trip ?? null],
            ['Bag', bag ?? null],
            ['Order', order ?? null],
          ],
        },
        { kind: 'paragraph', text: message },
      ],
    });
  },
};

export async function contactSupport(
  services: Services,
  userId: string,
  request: SupportRequest,
): Promise<void> {
  const { supportEmail } = services.settings;
  const { facts, about } = await topicOf(services, userId, request);
  await spend(services, MESSAGES, userId);
  await services.db.transaction(async () => {
    // Locked, or a message could be queued after its account's mails were erased.
    const { name, email } = await lockUser(services, userId);
    const messageId = newId();
    await queueMail(services, supportMail, {
      userId,
      subjectId: userId,
      recipient: supportEmail,
      data: { subject: request.subject, message: request.message, name, email, messageId, ...facts },
    });
    await addStaffTask(services, {
      kind: 'support',
      sourceId: messageId,
      userId,
      ...about,
      reason: `The traveller wrote to support. Answer from ${supportEmail}, then mark this resolved`,
    });
  });
}

/** Returns a look-up of what was written. A task holds no personal data, so the words are read from the e-mail. */
export async function messagesOf(
  { db }: Services,
  tasks: StaffTaskRow[],
): Promise<(task: StaffTaskRow) => StaffTask['message']> {
  const userIds = tasks.map(({ userId }) => userId);
  const rows = await db.orm
    .select({ id: mails.id, data: mails.data })
    .from(mails)
    .where(and(inArray(mails.userId, userIds), eq(mails.kind, supportMail.name)));
  const written = rows.map(({ id, data }) => ({ mailId: id, ...(data as SupportMessage) }));
  return ({ sourceId }) => {
    const found = written.find(({ mailId, messageId }) => sourceId === messageId || sourceId === mailId);
    return found ? { subject: found.subject, text: found.message, bag: found.bag ?? null } : null;
  };
}
