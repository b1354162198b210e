import type { HandoffProof, HandoffRequest, Passkey } from '@luggage/core';
import { and, desc, eq } from 'drizzle-orm';
import { conflict, notFound } from '../../errors';
import { newId } from '../../ids';
import type { Services } from '../../services';
import { rememberNetwork } from '../auth/anonymous-tries';
import { requirePassword } from '../auth/passwords';
import { spend, type RateLimit } from '../auth/rate-limits';
import { beginSignIn, type Tokens } from '../../users/sign-ins';
import { getUser, lockUser } from '../../users/users';
import { queueMail, type MailKind } from '../../mail/outbox';
import { handoffEnded, openHandoff, redeemCode } from './handoffs';
import { passkeyHandoffs, passkeys, type PasskeyRow } from './tables';

const MOST_PASSKEYS = 20;
const ADDITIONS: RateLimit = { what: 'tries at adding a passkey', most: 20, minutes: 60 };

export const passkeyAddedMail: MailKind<{ name: string }> = {
  name: 'passkey added',
  subjectKind: 'account',
  compose: (_services, { data }) =>
    Promise.resolve({
      subject: 'A passkey was added to your account',
      title: 'You have a new passkey',
      button: { label: 'See your passkeys', path: '/account/passkeys' },
      blocks: [
        { kind: 'paragraph', text: `“${data.name}” can now sign in to your Luggage Shipping account.` },
        {
          kind: 'notice',
          text: 'If you didn’t add it, reset your password. That removes every passkey and signs out every other device.',
        },
      ],
    }),
};

function toPasskey({ id, name, createdAt, lastUsedAt }: PasskeyRow): Passkey {
  return { id, name, createdAt: createdAt.toISOString(), lastUsedAt: lastUsedAt?.toISOString() ?? null };
}

export async function listOwnPasskeys({ db }: Services, userId: string): Promise<{ items: Passkey[] }> {
  const rows = await db.orm
    .select()
    .from(passkeys)
    .where(eq(passkeys.userId, userId))
    .orderBy(desc(passkeys.id));
  return { items: rows.map(toPasskey) };
}

async function checkRoom({ db }: Services, userId: string): Promise<void> {
  if ((await db.orm.$count(passkeys, eq(passkeys.userId, userId))) >= MOST_PASSKEYS)
    throw conflict('too_many_passkeys', `You can have at most ${MOST_PASSKEYS} passkeys. Remove one first`);
}

export async function beginAddingPasskey(
  services: Services,
  userId: string,
  { password, ...request }: HandoffRequest & { password: string },
): Promise<void> {
  await requirePassword(services, await getUser(services, userId), password);
  await spend(services, ADDITIONS, userId);
  await checkRoom(services, userId);
  await openHandoff(services, { ...request, purpose: 'add', userId });
}

export function addPasskey(services: Services, userId: string, proof: HandoffProof): Promise<Passkey> {
  const { db, clock } = services;
  return db.transaction(async () => {
    await lockUser(services, userId);
    const handoff = await redeemCode(services, proof, 'add');
    if (handoff.userId !== userId || !handoff.passkey) throw handoffEnded();
    await checkRoom(services, userId);
    const [added] = await db.orm
      .insert(passkeys)
      .values({ ...handoff.passkey, id: newId(), userId, createdAt: clock.now() })
      .onConflictDoNothing()
      .returning();
    if (!added) throw conflict('passkey_exists', 'This passkey has already been added');
    await queueMail(services, passkeyAddedMail, { userId, subjectId: userId, data: { name: added.name } });
    return toPasskey(added);
  });
}

export async function removePasskey({ db }: Services, userId: string, id: string): Promise<void> {
  const removed = await db.orm
    .delete(passkeys)
    .where(and(eq(passkeys.id, id), eq(passkeys.userId, userId)))
    .returning({ id: passkeys.id });
  if (removed.length === 0) throw notFound('passkey');
}

/** Handoffs go too, or a passkey that is half added could still join. Returns how many passkeys there were. */
export async function removeEveryPasskey({ db }: Services, userId: string): Promise<number> {
  await db.orm.delete(passkeyHandoffs).where(eq(passkeyHandoffs.userId, userId));
  const removed = await db.orm
    .delete(passkeys)
    .where(eq(passkeys.userId, userId))
    .returning({ id: passkeys.id });
  return removed.length;
}

/** A passkey cannot be guessed, so this has no limit of its own that a neighbour could use up. */
export function beginPasskeySignIn(services: Services, request: HandoffRequest): Promise<void> {
  return openHandoff(services, { ...request, purpose: 'sign_in', userId: null });
}

export async function signInWithPasskey(
  services: Services,
  proof: HandoffProof,
  network: string,
): Promise<Tokens> {
  const { db } = services;
  const { userId, passkey } = await redeemCode(services, proof, 'sign_in');
  return db.transaction(async () => {
    const user = await lockUser(services, userId);
    // It may have been removed since the window checked it.
    if (!passkey || !(await db.orm.$count(passkeys, eq(passkeys.credentialId, passkey.credentialId))))
      throw handoffEnded();
    await rememberNetwork(services, userId, network);
    return beginSignIn(services, user);
  });
}
