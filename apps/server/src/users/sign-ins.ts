import { createHmac, hash, randomBytes } from 'node:crypto';
import { addMinutes, type SignedIn, type User } from '@luggage/core';
import { and, eq, isNull, lt, sql } from 'drizzle-orm';
import { createSigner, createVerifier } from 'fast-jwt';
import { batched } from '../db/batched';
import { statement, type Given } from '../db/statement';
import { signedOut } from '../errors';
import { newId } from '../ids';
import type { Services } from '../services';
import { endSignIns, whyEnded } from './ended-sign-ins';
import { endedSignIns, signIns, users, type EndCause, type UserRow } from './tables';
import { toUser } from './users';

const ACCESS_MS = 15 * 60_000;
/** A reply can be lost after the token has rotated, and two tabs can refresh at once. */
const GRACE_MS = 60_000;
export const IDLE_DAYS = 90;

export interface Caller extends Omit<User, 'createdAt'> {
  signInId: string;
}

export type Tokens = Required<SignedIn>;

interface Claims {
  /** The sign-in. */
  sid: string;
  /** The user. */
  sub: string;
}

interface AccessTokens {
  sign(claims: Claims): string;
  verify(token: string): Claims;
}

const accessTokensByServer = new WeakMap<Services, AccessTokens>();

function accessTokens(services: Services): AccessTokens {
  const tokens = accessTokensByServer.get(services) ?? {
    sign: createSigner({ key: services.secret, algorithm: 'HS256', expiresIn: ACCESS_MS }),
    // The cache ends with the token, and holds no more than its signature proves: the sign-in is still looked up.
    verify: createVerifier({ key: services.secret, algorithms: ['HS256'], cache: true }),
  };
  accessTokensByServer.set(services, tokens);
  return tokens;
}

function issue(services: Services, user: UserRow, signInId: string, refreshToken: string): Tokens {
  return {
    accessToken: accessTokens(services).sign({ sid: signInId, sub: user.id }),
    refreshToken,
    user: toUser(user),
  };
}

function signatureOf({ secret }: Services, text: string): string {
  return createHmac('sha256', secret).update(`refresh\n${text}`).digest('base64url');
}

/** Signed, so that an old token can be told from a made-up one: only a real reuse ends the sign-in. */
function refreshTokenOf(services: Services, signInId: string, nonce: string): string {
  return `${signInId}.${nonce}.${signatureOf(services, `${signInId}.${nonce}`)}`;
}

function signInIdOf(services: Services, refreshToken: string | undefined): string | null {
  const [signInId = '', nonce = ''] = refreshToken?.split('.') ?? [];
  return digest(refreshToken ?? '') === digest(refreshTokenOf(services, signInId, nonce)) ? signInId : null;
}

function digest(token: string): string {
  return hash('sha256', token, 'base64url');
}

function idleLimit(): Date {
  return addMinutes(new Date(), -IDLE_DAYS * 24 * 60);
}

export async function beginSignIn(services: Services, user: UserRow): Promise<Tokens> {
  const id = newId();
  const refreshToken = refreshTokenOf(services, id, randomBytes(24).toString('base64url'));
  await services.db.orm
    .insert(signIns)
    .values({ id, userId: user.id, refreshHash: digest(refreshToken), rotatedAt: new Date() });
  return issue(services, user, id, refreshToken);
}

export async function renewSignIn(services: Services, presented: string | undefined): Promise<Tokens> {
  const { orm } = services.db;
  const id = signInIdOf(services, presented);
  if (!id || !presented) throw await whyEnded(services, null);
  // The next token follows from this one, so a repeat within the grace period gets the same answer.
  const next = refreshTokenOf(services, id, signatureOf(services, presented).slice(0, 32));
  await orm
    .update(signIns)
    .set({ refreshHash: digest(next), rotatedAt: new Date() })
    .where(and(eq(signIns.id, id), eq(signIns.refreshHash, digest(presented))));

  const [found] = await orm
    .select()
    .from(signIns)
    .innerJoin(users, and(eq(users.id, signIns.userId), isNull(users.deletedAt)))
    .where(eq(signIns.id, id));
  const fresh =
    found?.sign_ins.refreshHash === digest(next) &&
    Date.now() - found.sign_ins.rotatedAt.getTime() < GRACE_MS;
  if (fresh) return issue(services, found.users, id, next);
  await endSignIns(services, eq(signIns.id, id), 'token_reused');
  throw await whyEnded(services, id);
}

export async function endSignIn(services: Services, refreshToken: string | undefined): Promise<void> {
  const id = signInIdOf(services, refreshToken);
  if (id) await services.db.orm.delete(signIns).where(eq(signIns.id, id));
}

export function endEverySignIn(services: Services, userId: string, cause: EndCause): Promise<void> {
  return endSignIns(services, eq(signIns.userId, userId), cause);
}

export async function dropIdleSignIns({ db }: Services): Promise<void> {
  await db.orm.delete(signIns).where(lt(signIns.rotatedAt, idleLimit()));
  await db.orm.delete(endedSignIns).where(lt(endedSignIns.endedAt, idleLimit()));
}

const findCallers = statement((orm, given: Given<{ ids: readonly string[] }>) =>
  orm
    .select({
      id: users.id,
      email: users.email,
      emailConfirmed: users.emailConfirmed,
      name: users.name,
      role: users.role,
      signInId: signIns.id,
    })
    .from(signIns)
    .innerJoin(users, and(eq(users.id, signIns.userId), isNull(users.deletedAt)))
    .where(sql`${signIns.id} = any(${given('ids')}::uuid[])`),
);

const findCaller = batched(async (db, ids: readonly string[]) => {
  const callers = await findCallers(db, { ids });
  return ids.map((id) => callers.find(({ signInId }) => signInId === id));
});

/** What a genuine, unexpired access token says. Its sign-in may have ended since. */
export function claimsOf(services: Services, accessToken: string): Claims | undefined {
  try {
    return accessTokens(services).verify(accessToken);
  } catch {
    return undefined;
  }
}

/** Asks the database every time, so that signing out, a reset or a lost role takes effect at once. */
export async function callerOf(services: Services, accessToken: string): Promise<Caller> {
  const claims = claimsOf(services, accessToken);
  const caller = claims && (await findCaller(services.db, claims.sid));
  if (!caller) throw signedOut();
  return caller;
}
