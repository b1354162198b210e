import type { User } from '@luggage/core';
import { eq } from 'drizzle-orm';
import { invalid, signedOut, type Refusal } from '../../errors';
import type { Services } from '../../services';
import { ACCOUNT_TRIES, isPassword } from '../auth/passwords';
import { forgive, spend, type RateLimit } from '../auth/rate-limits';
import { users } from '../../users/tables';
import { emailTaken, findUserByEmail, getUser, isLiveUser, lockUser, toUser } from '../../users/users';
import { layOut } from '../../mail/layout';
import { queueMail, type MailKind } from '../../mail/outbox';
import { checkCode, mailCode, useUpCode } from './mailed-codes';

const USER_CHANGES: RateLimit = { what: 'codes for a new e-mail address', most: 5, minutes: 60 };
const ADDRESS_CHANGES: RateLimit = { what: 'confirmation codes for this address', most: 5, minutes: 60 };
const UNIQUE_VIOLATION = '23505';

const alreadyTaken = (): Refusal => emailTaken('Use a different one');

/** The old address may be a stranger's, mistyped at sign-up, so it is not told the new one. */
export const emailChangedMail: MailKind<null> = {
  name: 'address changed',
  subjectKind: 'account',
  compose: () =>
    Promise.resolve(
      layOut({
        subject: 'Your e-mail address was changed',
        title: 'Your e-mail address was changed',
        blocks: [
          {
            kind: 'paragraph',
            text: 'Your Luggage Shipping account now uses a different e-mail address. Labels and receipts go there from now on.',
          },
          { kind: 'notice', text: 'If you didn’t make this change, reply to this e-mail right away.' },
        ],
      }),
    ),
};

export async function rename({ db }: Services, userId: string, name: string): Promise<User> {
  const [user] = await db.orm.update(users).set({ name }).where(isLiveUser(userId)).returning();
  if (!user) throw signedOut();
  return toUser(user);
}

export async function askForEmailChange(
  services: Services,
  userId: string,
  { email, password }: { email: string; password: string },
): Promise<void> {
  const user = await getUser(services, userId);
  if (email === user.email) throw invalid({ email: 'This is already your e-mail address' });
  await spend(services, ACCOUNT_TRIES, user.email);
  // Not a 401, which would tell the app that its sign-in has ended.
  if (!(await isPassword(user.passwordHash, password)))
    throw invalid({ password: 'That isn’t your password' }, 'wrong_password');
  await forgive(services, ACCOUNT_TRIES, user.email);
  await spend(services, USER_CHANGES, userId);
  if (await findUserByEmail(services, email)) throw alreadyTaken();
  await spend(services, ADDRESS_CHANGES, email);
  await mailCode(services, userId, 'change_email', email);
}

export async function confirmEmailChange(services: Services, userId: string, code: string): Promise<User> {
  const { db } = services;
  const checked = await checkCode(services, userId, 'change_email', code);
  return db.transaction(async () => {
    const user = await lockUser(services, userId);
    await useUpCode(services, checked);
    await queueMail(services, emailChangedMail, {
      userId,
      subjectId: userId,
      recipient: user.email,
      data: null,
    });
    await db.orm
      .update(users)
      .set({ email: checked.sentTo })
      .where(eq(users.id, userId))
      .catch((error: { cause?: { code?: string } }) => {
        throw error.cause?.code === UNIQUE_VIOLATION ? alreadyTaken() : (error as Error);
      });
    return toUser({ ...user, email: checked.sentTo });
  });
}
