import { createHmac, randomUUID, timingSafeEqual } from 'node:crypto';
import { addMinutes, MAILED_CODE } from '@luggage/core';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { invalid, type Refusal } from '../../errors';
import type { Services } from '../../services';
import { layOut } from '../../mail/layout';
import { queueMail, type MailKind } from '../../mail/outbox';
import { mailedCodes, type MailedCodeRow } from './tables';

type Purpose = MailedCodeRow['purpose'];

const WORDS: Record<Purpose, { title: string; use: string; otherwise: string }> = {
  reset_password: {
    title: 'Reset your password',
    use: 'Enter this code in the app to choose a new password.',
    otherwise: 'your password stays as it is',
  },
  change_email: {
    title: 'Confirm your new e-mail address',
    use: 'Enter this code in the app to have your labels and receipts sent here.',
    otherwise: 'no account will use this address',
  },
};

function codeOf({ secret }: Services, id: string): string {
  const number = createHmac('sha256', secret).update(`mailed code\n${id}`).digest().readUIntBE(0, 6);
  return String(number % 10 ** MAILED_CODE.digits).padStart(MAILED_CODE.digits, '0');
}

export const codeMail: MailKind<{ codeId: string }> = {
  name: 'account code',
  subjectKind: 'account',
  async compose(services, { data }) {
    const [row] = await services.db.orm.select().from(mailedCodes).where(eq(mailedCodes.id, data.codeId));
    if (!row) return null;
    const { title, use, otherwise } = WORDS[row.purpose];
    return layOut({
      subject: title,
      title,
      blocks: [
        { kind: 'paragraph', text: `${use} It works once, for ${MAILED_CODE.minutes} minutes.` },
        { kind: 'code', text: codeOf(services, row.id) },
        {
          kind: 'paragraph',
          text: `We will never ask you for this code. If you didn’t request it, ignore this e-mail: ${otherwise}.`,
        },
      ],
    });
  },
};

/** The new code ends any earlier one for the same purpose. */
export function mailCode(
  services: Services,
  userId: string,
  purpose: Purpose,
  sentTo: string,
): Promise<void> {
  const { db } = services;
  const fresh = {
    id: randomUUID(),
    sentTo,
    tries: 0,
    expiresAt: addMinutes(new Date(), MAILED_CODE.minutes),
  };
  return db.transaction(async () => {
    await db.orm
      .insert(mailedCodes)
      .values({ ...fresh, userId, purpose })
      .onConflictDoUpdate({ target: [mailedCodes.userId, mailedCodes.purpose], set: fresh });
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

/** Counts a try. Call it outside a transaction, whose rollback would give the try back. */
export async function checkCode(
  services: Services,
  userId: string,
  purpose: Purpose,
  code: string,
): Promise<MailedCodeRow> {
  const [row] = await services.db.orm
    .update(mailedCodes)
    .set({ tries: sql`${mailedCodes.tries} + 1` })
    .where(
      and(
        eq(mailedCodes.userId, userId),
        eq(mailedCodes.purpose, purpose),
        lt(mailedCodes.tries, MAILED_CODE.tries),
        gt(mailedCodes.expiresAt, new Date()),
      ),
    )
    .returning();
  if (!row || !timingSafeEqual(Buffer.from(code), Buffer.from(codeOf(services, row.id)))) throw wrongCode();
  return row;
}

/** The user's other code goes too, since it was asked for with the old password or sent to the old address. */
export async function useUpCode({ db }: Services, { id, userId }: MailedCodeRow): Promise<void> {
  const ended = await db.orm
    .delete(mailedCodes)
    .where(eq(mailedCodes.userId, userId))
    .returning({ id: mailedCodes.id });
  if (!ended.some((row) => row.id === id)) throw wrongCode();
}

export async function dropExpiredCodes({ db }: Services): Promise<void> {
  await db.orm.delete(mailedCodes).where(lt(mailedCodes.expiresAt, new Date()));
}
