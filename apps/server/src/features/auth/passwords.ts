import { hash, verify } from '@node-rs/argon2';
import { Refusal } from '../../errors';
import { newId } from '../../ids';
import type { Services } from '../../services';
import { forgive, spend, type RateLimit } from './rate-limits';
import { beginSignIn, type Tokens } from '../../users/sign-ins';
import { users } from '../../users/tables';
import { emailTaken, findUserByEmail } from '../../users/users';

export const ACCOUNT_TRIES: RateLimit = { what: 'sign-in attempts', most: 10, minutes: 15 };
export const NETWORK_TRIES: RateLimit = {
  what: 'sign-in attempts from this network',
  most: 300,
  minutes: 15,
};
const NETWORK_SIGN_UPS: RateLimit = { what: 'new accounts from this network', most: 200, minutes: 60 };

/** The library's defaults are Argon2id with 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

export function isPassword(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password.normalize('NFKC'));
}

export async function signUp(
  services: Services,
  { email, password, name }: { email: string; password: string; name: string },
  network: string,
): Promise<Tokens> {
  await spend(services, NETWORK_SIGN_UPS, network);
  const [user] = await services.db.orm
    .insert(users)
    .values({
      id: newId(),
      email,
      name,
      passwordHash: await hashPassword(password),
      createdAt: services.clock.now(),
    })
    .onConflictDoNothing()
    .returning();
  if (user) return beginSignIn(services, user);
  throw emailTaken('Sign in instead');
}

export async function signIn(
  services: Services,
  { email, password }: { email: string; password: string },
  network: string,
): Promise<Tokens> {
  await spend(services, NETWORK_TRIES, network);
  await spend(services, ACCOUNT_TRIES, email);
  const user = await findUserByEmail(services, email);
  // An unknown address costs a hash too, so that the time taken tells nothing.
  const matches = user ? await isPassword(user.passwordHash, password) : await hashPassword(password);
  if (!user || !matches)
    throw new Refusal(401, 'wrong_credentials', 'That e-mail address and password don’t match');
  await forgive(services, ACCOUNT_TRIES, email);
  return beginSignIn(services, user);
}
