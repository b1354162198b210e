import { and, eq } from 'drizzle-orm';
import { newId } from '../../ids';
import type { Services } from '../../services';
import { beginSignIn, endEverySignIn, type Tokens } from '../../users/sign-ins';
import { users } from '../../users/tables';
import { emailTaken, hasEmail, markDeleted } from '../../users/users';
import { rememberNetwork, spendTry, type TryLimits } from './anonymous-tries';
import { dropCodes, mailCode } from './mailed-codes';
import { hashPassword } from './passwords';

const SIGN_UPS: TryLimits = { what: 'sign-ups', minutes: 60, perAsker: 10, perNetwork: 200, perAddress: 30 };

/** An account that never confirmed its address has no claim to it, and holds nothing, so it is erased. */
export async function freeAddress(services: Services, email: string): Promise<void> {
  for (const id of await markDeleted(services, and(hasEmail(email), eq(users.emailConfirmed, false)))) {
    await endEverySignIn(services, id, 'address_claimed');
    await dropCodes(services, id);
  }
}

export async function signUp(
  services: Services,
  { email, password, name }: { email: string; password: string; name: string },
  network: string,
): Promise<Tokens> {
  const { db, clock, settings } = services;
  await spendTry(services, SIGN_UPS, { email, network });
  const passwordHash = await hashPassword(password);
  // Without a mail server no stranger can get the mail, and no code could arrive.
  const emailConfirmed = !settings.smtpUrl;
  return db.transaction(async () => {
    await freeAddress(services, email);
    const [user] = await db.orm
      .insert(users)
      .values({ id: newId(), email, name, passwordHash, emailConfirmed, createdAt: clock.now() })
      .onConflictDoNothing()
      .returning();
    if (!user) throw emailTaken('Sign in instead');
    if (!emailConfirmed) await mailCode(services, { userId: user.id, purpose: 'confirm_email' }, email);
    await rememberNetwork(services, user.id, network);
    return beginSignIn(services, user);
  });
}
