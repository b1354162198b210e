import { eq } from 'drizzle-orm';
import type { Services } from '../../services';
import { ACCOUNT_TRIES, hashPassword, NETWORK_TRIES } from '../auth/passwords';
import { forgive, spend, type RateLimit } from '../auth/rate-limits';
import { beginSignIn, endEverySignIn, type Tokens } from '../../users/sign-ins';
import { users } from '../../users/tables';
import { findUserByEmail, lockUser } from '../../users/users';
import { checkCode, mailCode, useUpCode, wrongCode } from './mailed-codes';

const ADDRESS_RESETS: RateLimit = { what: 'reset codes for this address', most: 5, minutes: 60 };
const NETWORK_RESETS: RateLimit = { what: 'reset codes from this network', most: 50, minutes: 60 };

export async function askForPasswordReset(services: Services, email: string, network: string): Promise<void> {
  await spend(services, NETWORK_RESETS, network);
  await spend(services, ADDRESS_RESETS, email);
  const user = await findUserByEmail(services, email);
  if (user) await mailCode(services, user.id, 'reset_password', email);
}

export async function resetPassword(
  services: Services,
  { email, code, password }: { email: string; code: string; password: string },
  network: string,
): Promise<Tokens> {
  const { db } = services;
  await spend(services, NETWORK_TRIES, network);
  const found = await findUserByEmail(services, email);
  if (!found) throw wrongCode();
  const checked = await checkCode(services, found.id, 'reset_password', code);
  const passwordHash = await hashPassword(password);
  return db.transaction(async () => {
    const user = await lockUser(services, found.id);
    if (user.email !== checked.sentTo) throw wrongCode();
    await useUpCode(services, checked);
    await db.orm.update(users).set({ passwordHash }).where(eq(users.id, user.id));
    await endEverySignIn(services, user.id);
    await forgive(services, ACCOUNT_TRIES, email);
    return beginSignIn(services, user);
  });
}
