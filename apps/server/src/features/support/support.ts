import { formatTown, type SupportRequest } from '@luggage/core';
import type { Services } from '../../services';
import { spend, type RateLimit } from '../auth/rate-limits';
import { lockUser } from '../../users/users';
import { layOut } from '../../mail/layout';
import { queueMail, type MailKind } from '../../mail/outbox';
import { ownedTrip } from '../trips/queries';

const MESSAGES: RateLimit = { what: 'messages to support', most: 10, minutes: 60 };

interface SupportMessage extends Omit<SupportRequest, 'tripId'> {
  name: string;
  email: string;
  trip: string | null;
}

export const supportMail: MailKind<SupportMessage> = {
  name: 'support',
  subjectKind: 'account',
  compose(_services, { data: { name, email, subject, message, trip } }) {
    const title = subject ?? `Message from ${name}`;
    const content = layOut({
      subject: `Support: ${title}`,
      title,
      footer: 'A reply to this e-mail goes to the traveller.',
      blocks: [
        {
          kind: 'facts',
          rows: [
            ['From', `${name}\n${email}`],
            ['Trip', trip],
          ],
        },
        { kind: 'paragraph', text: message },
      ],
    });
    return Promise.resolve({ ...content, replyTo: email });
  },
};

async function describeTrip(services: Services, userId: string, tripId: string): Promise<string> {
  const { reference, from, to } = await ownedTrip(services, userId, tripId);
  return `${reference ?? 'Not booked'}, ${formatTown(from)} to ${formatTown(to)}`;
}

export async function contactSupport(
  services: Services,
  userId: string,
  { tripId, ...written }: SupportRequest,
): Promise<void> {
  const trip = tripId ? await describeTrip(services, userId, tripId) : null;
  await spend(services, MESSAGES, userId);
  await services.db.transaction(async () => {
    // Locked, or a message could be queued after its account's mails were erased.
    const { name, email } = await lockUser(services, userId);
    await queueMail(services, supportMail, {
      userId,
      subjectId: userId,
      recipient: services.settings.supportEmail,
      data: { ...written, name, email, trip },
    });
  });
}
