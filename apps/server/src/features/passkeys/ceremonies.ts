import type { MadeCredential, UsedCredential } from '@luggage/core';
import { and, eq, isNull } from 'drizzle-orm';
import { Refusal } from '../../errors';
import type { Services } from '../../services';
import { ownOrigin } from '../../settings';
import { users } from '../../users/tables';
import { getUser } from '../../users/users';
import { challengeOf, issueCode, renewChallenge } from './handoffs';
import { passkeys, type HandoffRow } from './tables';

/** In order: Android also says Linux, and an iPhone also says Mac. */
const DEVICES = Object.entries({
  iPhone: 'iPhone',
  iPad: 'iPad',
  Android: 'Android',
  CrOS: 'Chromebook',
  Mac: 'Mac',
  Windows: 'Windows',
  Linux: 'Linux',
});

function nameFor(userAgent: string): string {
  const device = DEVICES.find(([sign]) => userAgent.includes(sign))?.[1];
  return device ? `${device} passkey` : 'Passkey';
}

function expectations({ settings }: Services): { expectedOrigin: string; expectedRPID: string } {
  const { origin, hostname } = new URL(ownOrigin(settings));
  return { expectedOrigin: origin, expectedRPID: hostname };
}

function notVerified(): Refusal {
  return new Refusal(400, 'passkey_not_verified', 'We couldn’t verify that passkey. Try again');
}

export async function ceremonyOptions(
  services: Services,
  codeChallenge: string,
): Promise<{ purpose: HandoffRow['purpose']; options: unknown }> {
  const { purpose, userId, challenge } = await renewChallenge(services, codeChallenge);
  const webAuthn = await import('@simplewebauthn/server');
  const shared = {
    rpID: expectations(services).expectedRPID,
    challenge: Buffer.from(challenge, 'base64url'),
  };
  if (!userId)
    return {
      purpose,
      options: await webAuthn.generateAuthenticationOptions({ ...shared, userVerification: 'required' }),
    };

  const user = await getUser(services, userId);
  const options = await webAuthn.generateRegistrationOptions({
    ...shared,
    rpName: 'Luggage Shipping',
    userID: Buffer.from(user.authSubject),
    userName: user.email,
    userDisplayName: user.name,
    excludeCredentials: await services.db.orm
      .select({ id: passkeys.credentialId })
      .from(passkeys)
      .where(eq(passkeys.userId, userId)),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  return { purpose, options };
}

/** We ask for no attestation, and checking a certificate would make the library fetch any address named in it. */
async function carriesCertificate({ response }: MadeCredential): Promise<boolean> {
  const { decodeAttestationObject } = await import('@simplewebauthn/server/helpers');
  const attestation = decodeAttestationObject(
    new Uint8Array(Buffer.from(response.attestationObject, 'base64url')),
  );
  return (
    !['none', 'packed'].includes(attestation.get('fmt')) ||
    attestation.get('attStmt').get('x5c') !== undefined
  );
}

export async function checkMadePasskey(
  services: Services,
  { codeChallenge, credential }: { codeChallenge: string; credential: MadeCredential },
  userAgent = '',
): Promise<{ redirectTo: string }> {
  const expectedChallenge = await challengeOf(services, codeChallenge, 'add');
  const { verifyRegistrationResponse } = await import('@simplewebauthn/server');
  if (await carriesCertificate(credential).catch(() => true)) throw notVerified();
  const result = await verifyRegistrationResponse({
    ...expectations(services),
    expectedChallenge,
    response: { ...credential, clientExtensionResults: {} },
  }).catch(() => null);
  const made = result?.registrationInfo?.credential;
  if (made?.id !== credential.id) throw notVerified();
  const publicKey = Buffer.from(made.publicKey).toString('base64url');
  return issueCode(services, codeChallenge, {
    passkey: { credentialId: made.id, publicKey, counter: made.counter, name: nameFor(userAgent) },
  });
}

export async function checkUsedPasskey(
  services: Services,
  { codeChallenge, credential }: { codeChallenge: string; credential: UsedCredential },
): Promise<{ redirectTo: string }> {
  const { db, clock } = services;
  const expectedChallenge = await challengeOf(services, codeChallenge, 'sign_in');
  const [found] = await db.orm
    .select({ passkey: passkeys, authSubject: users.authSubject })
    .from(passkeys)
    .innerJoin(users, and(eq(users.id, passkeys.userId), isNull(users.deletedAt)))
    .where(eq(passkeys.credentialId, credential.id));
  if (found?.authSubject !== Buffer.from(credential.response.userHandle, 'base64url').toString())
    throw new Refusal(
      400,
      'unknown_passkey',
      'This passkey is no longer on an account. Sign in with your password',
    );

  const { id, userId, credentialId, publicKey, counter, name } = found.passkey;
  const { verifyAuthenticationResponse } = await import('@simplewebauthn/server');
  const result = await verifyAuthenticationResponse({
    ...expectations(services),
    expectedChallenge,
    response: { ...credential, clientExtensionResults: {} },
    credential: {
      id: credential.id,
      publicKey: new Uint8Array(Buffer.from(publicKey, 'base64url')),
      counter,
    },
  }).catch(() => null);
  if (!result?.verified) throw notVerified();
  await db.orm
    .update(passkeys)
    .set({ counter: result.authenticationInfo.newCounter, lastUsedAt: clock.now() })
    .where(eq(passkeys.id, id));
  return issueCode(services, codeChallenge, { userId, passkey: { credentialId, publicKey, counter, name } });
}
