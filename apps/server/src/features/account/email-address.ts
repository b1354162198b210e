import type { User } from '@luggage/core';
import { eq } from 'drizzle-orm';
import { conflict, invalid, type Refusal } from '../../errors';
import { queueMail, type MailKind } from '../../mail/outbox';
import type { Services } from '../../services';
import { users, type UserRow } from '../../users/tables';
import { emailTaken, findUserByEmail, getUser, lockUser, toUser } from '../../users/users';
import { spendTry, type TryLimits } from '../auth/anonymous-tries';
import { checkCode, dropCodes, mailCode, useUpCode } from '../auth/mailed-codes';
import { requirePassword } from '../auth/passwords';
import { spend, type RateLimit } from '../auth/rate-limits';
import { freeAddress } from '../auth/sign-up';

const USER_CHANGES: RateLimit = { what: 'codes for a new e-mail address', most: 5, minutes: 60 };
const CODES: TryLimits = {
  what: 'confirmation codes',
  minutes: 60,
  perAsker: 5,
  perNetwork: 200,
  perAddress: 20,
};
const UNIQUE_VIOLATION = '23505';

const alreadyTaken = (): Refusal => emailTaken('Use a different one');

/** The old address may by now be someone else's, so it is not told the new one. */
export const emailChangedMail: MailKind<null> = {
  name: 'address changed',
  subjectKind: 'account',
  compose: () =>
    Promise.resolve({
      subject: 'Your e-mail address was changed',
      title: 'Your e-mail address was changed',
      button: { label: 'Open your profile', path: '/account/profile' },
      blocks: [
        {
          kind: 'paragraph',
          text: 'Your Luggage Shipping account now uses a different e-mail address. Labels and receipts go there from now on.',
        },
        { kind: 'notice', text: 'If you didn’t make this change, reply to this e-mail right away.' },
      ],
    }),
};

async function moveTo(services: Services, user: UserRow, email: string): Promise<User> {
  await freeAddress(services, email);
  await services.db.orm
    .update(users)
    .set({ email })
    .where(eq(users.id, user.id))
    .catch((error: { cause?: { code?: string } }) => {
      throw error.cause?.code === UNIQUE_VIOLATION ? alreadyTaken() : (error as Error);
    });
  return toUser({ ...user, email });
}

/** A confirmed account moves once the code is entered. A new one moves at once: its address may be a stranger's. */
export async function askForEmailChange(
  services: Services,
  userId: string,
  { email, password }: { email: string; password: string },
  network: string,
): Promise<User> {
  const asking = await getUser(services, userId);
  if (email === asking.email) throw invalid({ email: 'This is already your e-mail address' });
  await requirePassword(services, asking, password);
  await spend(services, USER_CHANGES, userId);
  if ((await findUserByEmail(services, email))?.emailConfirmed) throw alreadyTaken();
  await spendTry(services, CODES, { email, network });
  return services.db.transaction(async () => {
    const user = await lockUser(services, userId);
    if (user.emailConfirmed) {
      await mailCode(services, { userId, purpose: 'change_email' }, email);
      return toUser(user);
    }
    await dropCodes(services, userId);
    await mailCode(services, { userId, purpose: 'confirm_email' }, email);
    return email === user.email ? toUser(user) : moveTo(services, user, email);
  });
}

export async function resendConfirmation(services: Services, userId: string, network: string): Promise<void> {
  await spendTry(services, CODES, { email: (await getUser(services, userId)).email, network });
  await services.db.transaction(async () => {
    // Locked, or a correction at the same moment could be confirmed by a code sent to the old address.
    const { email, emailConfirmed } = await lockUser(services, userId);
    if (emailConfirmed) throw conflict('already_confirmed', 'Your e-mail address is already confirmed');
    await mailCode(services, { userId, purpose: 'confirm_email' }, email);
  });
}

/** Confirms a new account's address, or moves a confirmed account to the address that got the code. */
export async function confirmEmail(
  services: Services,
  { id: userId, emailConfirmed }: Pick<User, 'id' | 'emailConfirmed'>,
  code: string,
): Promise<User> {
  const { db } = services;
  const purpose = emailConfirmed ? 'change_email' : 'confirm_email';
  const checked = await checkCode(services, { userId, purpose }, code);
  return db.transaction(async () => {
    const user = await lockUser(services, userId);
    await useUpCode(services, checked);
    if (purpose === 'confirm_email') {
      await db.orm.update(users).set({ emailConfirmed: true }).where(eq(users.id, userId));
      return toUser({ ...user, emailConfirmed: true });
    }
    const toOldAddress = { userId, subjectId: userId, recipient: user.email, data: null };
    await queueMail(services, emailChangedMail, toOldAddress);
    return moveTo(services, user, checked.sentTo);
  });
}
