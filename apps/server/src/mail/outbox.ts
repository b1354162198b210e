import { eq, sql } from 'drizzle-orm';
import { statement, type Given } from '../db/statement';
import { newId } from '../ids';
import type { Services } from '../services';
import type { SubjectKind } from '../staff-queue/tables';
import { users } from '../users/tables';
import type { Email } from './blocks';
import { mails, type MailRow } from './tables';

export interface QueuedMail<Data> extends Omit<MailRow, 'data'> {
  data: Data;
}

/** One kind of e-mail. Its feature lists it under `mails`. */
export interface MailKind<Data> {
  name: string;
  subjectKind: SubjectKind;
  /** Someone is waiting for it, as for a code, so it does not queue behind other mail. */
  urgent?: boolean;
  /** Runs in the transaction that queues it, for mail that goes along with it. */
  afterQueueing?(services: Services, mail: NewMail<Data>): Promise<void>;
  /** `null` when there is no longer anything to say. */
  compose(services: Services, mail: QueuedMail<Data>): Promise<Email | null>;
}

export interface NewMail<Data> {
  userId: string;
  /** The trip, order or user that it is about. */
  subjectId: string;
  data: Data;
  /** The user's own address, unless given. */
  recipient?: string;
}

/** Set in the data of a mail that goes to someone else on the user's behalf. */
export function copyIdOf(data: unknown): string | undefined {
  return (data as { copyId?: string } | null)?.copyId;
}

const insertMail = statement(
  (orm, given: Given<Omit<MailRow, 'status' | 'sentAt' | 'recipient'> & { recipient: string | null }>) => {
    const ownAddress = orm
      .select({ email: users.email })
      .from(users)
      .where(eq(users.id, given('userId')));
    return orm.insert(mails).values({
      ...given.columns(mails, ['id', 'userId', 'kind', 'subjectKind', 'subjectId', 'data', 'createdAt']),
      recipient: sql`coalesce(${given('recipient')}, ${ownAddress})`,
    });
  },
);

/** Joins the caller's transaction, so the mail exists exactly when what it tells of does. Returns its id. */
export function queueMail<Data>(
  services: Services,
  kind: MailKind<Data>,
  mail: NewMail<NoInfer<Data>>,
): Promise<string> {
  const { db, jobs, clock } = services;
  return db.transaction(async () => {
    const id = newId();
    await insertMail(db, {
      recipient: null,
      ...mail,
      id,
      kind: kind.name,
      subjectKind: kind.subjectKind,
      createdAt: clock.now(),
    });
    await jobs.enqueue(kind.urgent ? 'send-urgent-mail' : 'send-mail', id);
    await kind.afterQueueing?.(services, mail);
    return id;
  });
}

const SEND_WAIT_MS = 5_000;

/** How a mail's delivery stands, after giving it a few seconds. A withdrawn one counts as failed. */
export async function awaitDelivery({ db, background }: Services, id: string): Promise<MailRow['status']> {
  for (const deadline = Date.now() + SEND_WAIT_MS; ; await background.pause(50)) {
    const [mail] = await db.orm.select({ status: mails.status }).from(mails).where(eq(mails.id, id));
    if (mail?.status !== 'sending' || Date.now() > deadline || background.stopping)
      return mail?.status ?? 'failed';
  }
}
