import { hash, verify } from '@node-rs/argon2';
import { invalid, Refusal } from '../../errors';
import type { Services } from '../../services';
import { beginSignIn, type Tokens } from '../../users/sign-ins';
import type { UserRow } from '../../users/tables';
import { findUserByEmail, lockUser } from '../../users/users';
import { forgiveTries, rememberNetwork, spendTry, type TryLimits } from './anonymous-tries';
import { forgive, spend, type RateLimit } from './rate-limits';

const SIGN_INS: TryLimits = {
  what: 'sign-in attempts',
  minutes: 15,
  perAsker: 10,
  perNetwork: 300,
  perAddress: 50,
};
const SIGNED_IN_TRIES: RateLimit = { what: 'wrong passwords', most: 10, minutes: 15 };

/** The library's defaults are Argon2id with 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

function isPassword(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password.normalize('NFKC'));
}

function wrongCredentials(): Refusal {
  return new Refusal(401, 'wrong_credentials', 'That e-mail address and password don’t match');
}

export async function signIn(
  services: Services,
  { email, password }: { email: string; password: string },
  network: string,
): Promise<Tokens> {
  const takeTryBack = await spendTry(services, SIGN_INS, { email, network });
  const found = await findUserByEmail(services, email);
  // An unknown address costs a hash too, so that the time taken tells nothing.
  const matches = found ? await isPassword(found.passwordHash, password) : await hashPassword(password);
  if (!found || !matches) throw wrongCredentials();
  await takeTryBack();
  return services.db.transaction(async () => {
    // A reset that came while the password was being checked must end this sign-in too.
    const user = await lockUser(services, found.id);
    if (user.passwordHash !== found.passwordHash) throw wrongCredentials();
    await rememberNetwork(services, user.id, network);
    return beginSignIn(services, user);
  });
}

/** For changes that someone holding an unlocked phone must not be able to make. */
export async function requirePassword(services: Services, user: UserRow, password: string): Promise<void> {
  await spend(services, SIGNED_IN_TRIES, user.id);
  // Not a 401, which would tell the app that its sign-in has ended.
  if (!(await isPassword(user.passwordHash, password)))
    throw invalid({ password: 'That isn’t your password' }, 'wrong_password');
  await forgive(services, SIGNED_IN_TRIES, user.id);
}

export async function forgiveWrongPasswords(
  services: Services,
  { id, email }: UserRow,
  network: string,
): Promise<void> {
  await forgiveTries(services, SIGN_INS, { email, network });
  await forgive(services, SIGNED_IN_TRIES, id);
}
