import { counted } from '@luggage/core';
import { eq } from 'drizzle-orm';
import { queueMail, type MailKind } from '../../mail/outbox';
import type { Services } from '../../services';
import { beginSignIn, endEverySignIn, type Tokens } from '../../users/sign-ins';
import { users } from '../../users/tables';
import { findUserByEmail, lockUser } from '../../users/users';
import { forgetNetworks, rememberNetwork, spendTry, type TryLimits } from '../auth/anonymous-tries';
import { checkCode, mailCode, useUpCode, wrongCode } from '../auth/mailed-codes';
import { forgiveWrongPasswords, hashPassword } from '../auth/passwords';
import { removeEveryPasskey } from '../passkeys/passkeys';

const RESETS: TryLimits = { what: 'reset codes', minutes: 60, perAsker: 5, perNetwork: 100, perAddress: 20 };

export const passwordChangedMail: MailKind<{ passkeysRemoved: number }> = {
  name: 'password changed',
  subjectKind: 'account',
  compose: (_services, { data: { passkeysRemoved } }) =>
    Promise.resolve({
      subject: 'Your password was changed',
      title: 'Your password was changed',
      button: { label: 'Open your account', path: '/account' },
      blocks: [
        {
          kind: 'paragraph',
          text: 'Every other device is now signed out of your Luggage Shipping account.',
        },
        passkeysRemoved > 0 && {
          kind: 'paragraph',
          text: `We also removed ${counted(passkeysRemoved, 'passkey')}. You can add a new one under Account, Passkeys.`,
        },
        { kind: 'notice', text: 'If you didn’t make this change, reply to this e-mail right away.' },
      ],
    }),
};

export async function askForPasswordReset(services: Services, email: string, network: string): Promise<void> {
  await spendTry(services, RESETS, { email, network });
  const user = await findUserByEmail(services, email);
  if (user) await mailCode(services, { userId: user.id, purpose: 'reset_password', network }, email);
}

/** Takes away every other way in, since the reason for a reset may be that someone else has one. */
export async function resetPassword(
  services: Services,
  { email, code, password }: { email: string; code: string; password: string },
  network: string,
): Promise<Tokens & { passkeysRemoved: number }> {
  const { db } = services;
  const userId = (await findUserByEmail(services, email))?.id;
  if (!userId) throw wrongCode();
  const checked = await checkCode(services, { userId, purpose: 'reset_password', network }, code);
  // The code proves the address as well as a confirmation code would.
  const changes = { passwordHash: await hashPassword(password), emailConfirmed: true };
  return db.transaction(async () => {
    const user = await lockUser(services, userId);
    if (user.email !== checked.sentTo) throw wrongCode();
    await useUpCode(services, checked);
    await db.orm.update(users).set(changes).where(eq(users.id, userId));
    await endEverySignIn(services, userId, 'password_reset');
    const passkeysRemoved = await removeEveryPasskey(services, userId);
    await queueMail(services, passwordChangedMail, { userId, subjectId: userId, data: { passkeysRemoved } });
    await forgetNetworks(services, userId);
    await rememberNetwork(services, userId, network);
    await forgiveWrongPasswords(services, user, network);
    return { ...(await beginSignIn(services, { ...user, ...changes })), passkeysRemoved };
  });
}
