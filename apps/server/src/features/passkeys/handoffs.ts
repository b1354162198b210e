import { hash, randomBytes } from 'node:crypto';
import {
  addMinutes,
  PASSKEY_APP_RETURN,
  PASSKEY_RETURN_PATH,
  type HandoffProof,
  type HandoffRequest,
} from '@luggage/core';
import { and, eq, gt, isNull, lt, type SQL } from 'drizzle-orm';
import { invalid, Refusal } from '../../errors';
import type { Services } from '../../services';
import { ownOrigin, type Settings } from '../../settings';
import { passkeyHandoffs as handoffs, type HandoffRow, type NewPasskey } from './tables';

const WINDOW_MINUTES = 10;
const CODE_MINUTES = 2;
const EXPO_GO_RETURN = new RegExp(`^exps?://[\\w.:-]+/--/${PASSKEY_RETURN_PATH}$`);

const digest = (text: string): string => hash('sha256', text, 'base64url');

export function isOwnReturn(settings: Settings, address: string): boolean {
  if (address === PASSKEY_APP_RETURN || address === `${ownOrigin(settings)}/${PASSKEY_RETURN_PATH}`)
    return true;
  return !settings.production && EXPO_GO_RETURN.test(address);
}

export function handoffEnded(): Refusal {
  return new Refusal(400, 'handoff_ended', 'This passkey request has ended. Start again from the app');
}

function isLive(codeChallenge: string): SQL | undefined {
  return and(eq(handoffs.codeChallenge, codeChallenge), gt(handoffs.expiresAt, new Date()));
}

function awaitsPasskey(codeChallenge: string): SQL | undefined {
  return and(isLive(codeChallenge), isNull(handoffs.codeHash));
}

export async function openHandoff(
  { db, settings }: Services,
  request: HandoffRequest & Pick<HandoffRow, 'purpose' | 'userId'>,
): Promise<void> {
  if (!isOwnReturn(settings, request.redirectUri))
    throw invalid(
      { redirectUri: `Passkeys work only in our app and at ${ownOrigin(settings)}` },
      'foreign_redirect',
    );
  const opened = await db.orm
    .insert(handoffs)
    .values({ ...request, expiresAt: addMinutes(new Date(), WINDOW_MINUTES) })
    .onConflictDoNothing()
    .returning({ purpose: handoffs.purpose });
  if (opened.length === 0) throw invalid({ codeChallenge: 'Use a new PKCE verifier for each handoff' });
}

export async function renewChallenge(
  { db }: Services,
  codeChallenge: string,
): Promise<HandoffRow & { challenge: string }> {
  const challenge = randomBytes(32).toString('base64url');
  const [handoff] = await db.orm
    .update(handoffs)
    .set({ challenge })
    .where(awaitsPasskey(codeChallenge))
    .returning();
  if (!handoff) throw handoffEnded();
  return { ...handoff, challenge };
}

export async function challengeOf(
  { db }: Services,
  codeChallenge: string,
  purpose: HandoffRow['purpose'],
): Promise<string> {
  const [handoff] = await db.orm.select().from(handoffs).where(awaitsPasskey(codeChallenge));
  if (handoff?.purpose !== purpose || !handoff.challenge) throw handoffEnded();
  return handoff.challenge;
}

/** Gives the app's address with the code in it. A handoff earns one code only. */
export async function issueCode(
  { db }: Services,
  codeChallenge: string,
  verified: { userId?: string; passkey: NewPasskey },
): Promise<{ redirectTo: string }> {
  const code = randomBytes(32).toString('base64url');
  const [handoff] = await db.orm
    .update(handoffs)
    .set({ ...verified, codeHash: digest(code), expiresAt: addMinutes(new Date(), CODE_MINUTES) })
    .where(awaitsPasskey(codeChallenge))
    .returning();
  if (!handoff) throw handoffEnded();
  return {
    redirectTo: `${handoff.redirectUri}?${new URLSearchParams({ code, state: handoff.state }).toString()}`,
  };
}

/** Whoever intercepts the code lacks the verifier, without which its handoff cannot even be found. */
export async function redeemCode(
  { db }: Services,
  { code, codeVerifier }: HandoffProof,
  purpose: HandoffRow['purpose'],
): Promise<HandoffRow & { userId: string }> {
  const [handoff] = await db.orm
    .delete(handoffs)
    .where(
      and(isLive(digest(codeVerifier)), eq(handoffs.codeHash, digest(code)), eq(handoffs.purpose, purpose)),
    )
    .returning();
  if (!handoff?.userId) throw handoffEnded();
  return { ...handoff, userId: handoff.userId };
}

export async function dropExpiredHandoffs({ db }: Services): Promise<void> {
  await db.orm.delete(handoffs).where(lt(handoffs.expiresAt, new Date()));
}
