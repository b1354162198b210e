import { createHmac, randomUUID, timingSafeEqual } from 'node:crypto';
import { addMinutes, MAILED_CODE } from '@luggage/core';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { invalid, type Refusal } from '../../errors';
import type { Services } from '../../services';
import { queueMail, type MailKind } from '../../mail/outbox';
import { fingerprint } from './rate-limits';
import { mailedCodes, type MailedCodeRow } from './tables';

type Purpose = MailedCodeRow['purpose'];

export interface CodeRequest {
  userId: string;
  purpose: Purpose;
  /** Given where anyone can ask. Each network then has a code of its own, which no other can end. */
  network?: string;
}

const WORDS: Record<Purpose, { title: string; use: string; otherwise: string; path: string }> = {
  reset_password: {
    title: 'Reset your password',
    use: 'Enter this code in the app to choose a new password.',
    otherwise: 'your password stays as it is',
    path: '/reset-password',
  },
  confirm_email: {
    title: 'Confirm your e-mail address',
    use: 'Enter this code in the app to finish creating your account.',
    otherwise: 'no labels or receipts will be sent here',
    path: '/',
  },
  change_email: {
    title: 'Confirm your new e-mail address',
    use: 'Enter this code in the app to have your labels and receipts sent here.',
    otherwise: 'no account will use this address',
    path: '/account/profile',
  },
};

function codeOf({ secret }: Services, id: string): string {
  const number = createHmac('sha256', secret).update(`mailed code\n${id}`).digest().readUIntBE(0, 6);
  return String(number % 10 ** MAILED_CODE.digits).padStart(MAILED_CODE.digits, '0');
}

export const codeMail: MailKind<{ codeId: string }> = {
  name: 'account code',
  subjectKind: 'account',
  urgent: true,
  async compose(services, { data }) {
    const [row] = await services.db.orm.select().from(mailedCodes).where(eq(mailedCodes.id, data.codeId));
    if (!row) return null;
    const { title, use, otherwise, path } = WORDS[row.purpose];
    return {
      subject: title,
      title,
      button: { label: 'Open the app', path },
      blocks: [
        { kind: 'paragraph', text: `${use} It works once, for ${MAILED_CODE.minutes} minutes.` },
        { kind: 'code', text: codeOf(services, row.id) },
        {
          kind: 'paragraph',
          text: `We will never ask you for this code. If you didn’t request it, ignore this e-mail: ${otherwise}.`,
        },
      ],
    };
  },
};

function askerOf(services: Services, { network }: CodeRequest): string {
  return network === undefined ? '' : fingerprint(services, network);
}

/** The new code ends the same asker's earlier one. */
export function mailCode(services: Services, request: CodeRequest, sentTo: string): Promise<void> {
  const { db } = services;
  const { userId, purpose } = request;
  const fresh = {
    id: randomUUID(),
    sentTo,
    tries: 0,
    triesFromElsewhere: 0,
    expiresAt: addMinutes(new Date(), MAILED_CODE.minutes),
  };
  return db.transaction(async () => {
    await db.orm
      .insert(mailedCodes)
      .values({ ...fresh, userId, purpose, askedFrom: askerOf(services, request) })
      .onConflictDoUpdate({
        target: [mailedCodes.userId, mailedCodes.purpose, mailedCodes.askedFrom],
        set: fresh,
      });
    await queueMail(services, codeMail, {
      userId,
      subjectId: userId,
      recipient: sentTo,
      data: { codeId: fresh.id },
    });
  });
}

/** One answer for every cause, so that it tells nothing about the account. */
export function wrongCode(): Refusal {
  return invalid(
    { code: 'That code is wrong or no longer works. Check our latest e-mail, or send a new code' },
    'wrong_code',
  );
}

/**
 * Counts a try. Call it outside a transaction, whose rollback would give the try back. A code works from another
 * network too, since a phone may leave the Wi-Fi between asking and entering.
 */
export async function checkCode(
  services: Services,
  request: CodeRequest,
  code: string,
): Promise<MailedCodeRow> {
  const { tries, triesFromElsewhere } = mailedCodes;
  const isAsker = eq(mailedCodes.askedFrom, askerOf(services, request));
  const open = await services.db.orm
    .update(mailedCodes)
    .set({
      tries: sql`${tries} + (${isAsker})::int`,
      triesFromElsewhere: sql`${triesFromElsewhere} + (not ${isAsker})::int`,
    })
    .where(
      and(
        eq(mailedCodes.userId, request.userId),
        eq(mailedCodes.purpose, request.purpose),
        lt(sql`case when ${isAsker} then ${tries} else ${triesFromElsewhere} end`, MAILED_CODE.tries),
        gt(mailedCodes.expiresAt, new Date()),
      ),
    )
    .returning();
  const row = open.find(({ id }) => timingSafeEqual(Buffer.from(code), Buffer.from(codeOf(services, id))));
  if (!row) throw wrongCode();
  return row;
}

/** Returns their ids. */
export async function dropCodes({ db }: Services, userId: string): Promise<string[]> {
  const ended = await db.orm
    .delete(mailedCodes)
    .where(eq(mailedCodes.userId, userId))
    .returning({ id: mailedCodes.id });
  return ended.map(({ id }) => id);
}

/** The user's other codes go too, since they were asked for with the old password or sent to the old address. */
export async function useUpCode(services: Services, { id, userId }: MailedCodeRow): Promise<void> {
  if (!(await dropCodes(services, userId)).includes(id)) throw wrongCode();
}

export async function dropExpiredCodes({ db }: Services): Promise<void> {
  await db.orm.delete(mailedCodes).where(lt(mailedCodes.expiresAt, new Date()));
}
