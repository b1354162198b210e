// A trip's e-mails as they go to the other people on it.
import { addMinutes, hasEnded, LIMITS, sum, type Trip } from '@luggage/core';
import { and, count, eq, gt, isNull, sql } from 'drizzle-orm';
import { Refusal } from '../../errors';
import type { Email } from '../../mail/blocks';
import { copyIdOf, queueMail, type MailKind, type NewMail } from '../../mail/outbox';
import { mails } from '../../mail/tables';
import type { Services } from '../../services';
import { users } from '../../users/tables';
import { copiesOf, isReceiving } from './copies';
import { tripButton } from './email-blocks';
import { stopPath, trackingPath } from './share-link';
import { copies, trips, type CopyRow } from './tables';
import { getTrip } from './view';

/** What a template writes from. */
export interface Reading {
  trip: Trip;
  /** The traveller's name if the reader is someone else, who must be told nothing of money. */
  copyFrom: string | null;
}

/** The button is the reader's: the trip in the app for the traveller, and its tracking link for a copy. */
export type TripEmail = Omit<Email, 'button'>;

/** One template for the traveller and the copies. A copy's mail is withdrawn if they are no longer to get it. */
export function copiedMail<Data extends object | null>(
  name: string,
  write: (services: Services, reading: Reading, data: Data) => Promise<TripEmail | null>,
  audience: 'with labels' | 'anyone' = 'with labels',
): MailKind<Data> {
  return {
    name,
    subjectKind: 'trip',
    async compose(services, { userId, subjectId, data }) {
      const trip = await getTrip(services, userId, subjectId);
      const copyId = copyIdOf(data);
      if (!copyId) {
        const email = await write(services, { trip, copyFrom: null }, data);
        return email && { ...email, button: tripButton(trip) };
      }

      const [copy] = await services.db.orm
        .select({ labels: copies.labels, stop: copies.stopToken, link: trips.shareToken, from: users.name })
        .from(copies)
        .innerJoin(trips, eq(trips.id, copies.tripId))
        .innerJoin(users, eq(users.id, trips.userId))
        .where(and(eq(copies.id, copyId), isReceiving, isNull(users.deletedAt)));
      if (!copy || (audience === 'with labels' && !copy.labels)) return null;
      const email = await write(services, { trip: { ...trip, driverNote: null }, copyFrom: copy.from }, data);
      return (
        email && {
          footer: `${copy.from} asked us to send you this trip’s labels, and any changes to it.`,
          ...email,
          stopPath: stopPath(copy.stop),
          button: copy.link
            ? {
                label: hasEnded(trip.status) ? 'See the trip' : 'Track the bags',
                path: trackingPath(copy.link),
              }
            : { label: 'Manage these e-mails', path: stopPath(copy.stop) },
        }
      );
    },
  };
}

type Addressed = Pick<CopyRow, 'email'>;

/** Those of the people whom this account may still send a copy today. */
async function withinLimits<Person extends Addressed>(
  { db, clock }: Services,
  userId: string,
  people: Person[],
  perAddress: number = LIMITS.dailyCopiesPerAddress,
): Promise<Person[]> {
  if (people.length === 0) return [];
  const isRecent = gt(mails.createdAt, addMinutes(clock.now(), -24 * 60));
  const sent = await db.orm
    .select({ to: mails.recipient, times: count() })
    .from(mails)
    .where(and(eq(mails.userId, userId), isRecent, sql`${mails.data} ->> 'copyId' is not null`))
    .groupBy(mails.recipient);
  return people
    .filter(({ email }) => (sent.find(({ to }) => to === email)?.times ?? 0) < perAddress)
    .slice(0, Math.max(0, LIMITS.dailyCopiesPerUser - sum(sent.map(({ times }) => times))));
}

/** So that nobody is put on a trip whose first e-mail would be left out. */
export async function refuseTooManyCopies(
  services: Services,
  userId: string,
  people: Addressed[],
): Promise<void> {
  if ((await withinLimits(services, userId, people)).length === people.length) return;
  throw new Refusal(
    429,
    'rate_limited',
    `Too many copies: the limit is ${LIMITS.dailyCopiesPerUser} e-mails in 24 hours, and ${LIMITS.dailyCopiesPerAddress} to one address. Add this person tomorrow, or forward your own e-mail`,
  );
}

interface CopyOptions {
  /** Everyone who gets the labels, unless given. */
  to?: CopyRow[];
  /** It goes even to someone who has had their day's share, since nothing later would put them right. */
  isLastWord?: boolean;
}

/** Inside the transaction that the mail tells of. `kind` comes from `copiedMail`. */
export async function queueCopies<Data extends object | null>(
  services: Services,
  kind: MailKind<Data>,
  mail: NewMail<NoInfer<Data>>,
  { to, isLastWord }: CopyOptions = {},
): Promise<void> {
  const people = to ?? (await copiesOf(services, mail.subjectId)).filter(({ labels }) => labels);
  const allowed = await withinLimits(services, mail.userId, people, isLastWord ? Infinity : undefined);
  for (const { id, email } of allowed)
    await queueMail(services, kind, { ...mail, recipient: email, data: { ...mail.data, copyId: id } });
}

/** Whenever the traveller is sent this kind, so is everyone who gets the labels. */
export function alwaysCopied<Data extends object>(
  kind: MailKind<Data>,
  options?: CopyOptions,
): MailKind<Data> {
  return { ...kind, afterQueueing: (services, mail) => queueCopies(services, kind, mail, options) };
}
