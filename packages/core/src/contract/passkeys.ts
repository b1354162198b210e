import { z } from 'zod';
import { currentPassword, signedInSchema } from './auth';
import { id, idParams, instant, nothing, opaque } from './fields';
import type { RouteGroup } from './route';

/** The last part of the address at which the passkey window hands back to the app. */
export const PASSKEY_RETURN_PATH = 'passkey';
export const PASSKEY_APP_RETURN = `luggageshipping://${PASSKEY_RETURN_PATH}`;

export const passkeySchema = z.object({
  id,
  name: z.string(),
  createdAt: instant,
  lastUsedAt: instant.nullable(),
});
export type Passkey = z.infer<typeof passkeySchema>;

const codeChallenge = z.string().regex(/^[\w-]{43}$/, 'Send the S256 challenge of a PKCE verifier');
const codeVerifier = z.string().regex(/^[\w.~-]{43,128}$/, 'Send the PKCE verifier');
const base64url = z.string().regex(/^[\w-]+$/, 'Send this as base64url');

const handoffBody = z.object({ codeChallenge, state: opaque, redirectUri: opaque });
export type HandoffRequest = z.infer<typeof handoffBody>;

export const passwordBody = z.object({ password: currentPassword });

const redeemBody = z.object({ code: opaque, codeVerifier });
export type HandoffProof = z.infer<typeof redeemBody>;

const credential = z.object({ id: base64url.max(1_364), rawId: base64url, type: z.literal('public-key') });
const madeCredential = credential.extend({
  response: z.object({ clientDataJSON: base64url, attestationObject: base64url }),
});
export type MadeCredential = z.infer<typeof madeCredential>;

const usedCredential = credential.extend({
  response: z.object({
    clientDataJSON: base64url,
    authenticatorData: base64url,
    signature: base64url,
    userHandle: base64url,
  }),
});
export type UsedCredential = z.infer<typeof usedCredential>;

const wayBack = z.object({ redirectTo: z.string() });

/** What the page in the passkey window loads and calls. It finds its handoff by the PKCE challenge. */
const windowRoutes = {
  getPasskeyPage: {
    method: 'GET',
    path: '/passkey-window',
    summary: 'The page that talks to the authenticator',
    access: 'public',
    response: 'text/html',
  },
  getPasskeyScript: {
    method: 'GET',
    path: '/passkey-window/script.js',
    summary: 'That page’s script',
    access: 'public',
    response: 'text/javascript',
  },
  getPasskeyOptions: {
    method: 'POST',
    path: '/passkey-window/options',
    summary: 'WebAuthn options with a new challenge',
    access: 'public',
    body: z.object({ codeChallenge }),
    response: z.object({ purpose: z.enum(['add', 'sign_in']), options: z.unknown() }),
  },
  checkMadePasskey: {
    method: 'POST',
    path: '/passkey-window/made',
    summary: 'Verify a new passkey, for a single-use code',
    access: 'public',
    body: z.object({ codeChallenge, credential: madeCredential }),
    response: wayBack,
  },
  checkUsedPasskey: {
    method: 'POST',
    path: '/passkey-window/used',
    summary: 'Verify a passkey’s signature, for a single-use code',
    access: 'public',
    body: z.object({ codeChallenge, credential: usedCredential }),
    response: wayBack,
  },
} as const satisfies RouteGroup;

export const passkeyRoutes = {
  listOwnPasskeys: {
    method: 'GET',
    path: '/passkeys',
    summary: 'List the user’s passkeys',
    access: 'user',
    response: z.object({ items: z.array(passkeySchema) }),
  },
  beginAddingPasskey: {
    method: 'POST',
    path: '/passkeys/handoff',
    summary: 'Check the password, and open a handoff in which the passkey window makes a passkey',
    access: 'user',
    body: handoffBody.extend(passwordBody.shape),
    response: nothing,
  },
  addPasskey: {
    method: 'POST',
    path: '/passkeys',
    summary: 'Trade the window’s code and the PKCE verifier for the new passkey',
    access: 'user',
    body: redeemBody,
    response: passkeySchema,
  },
  removePasskey: {
    method: 'DELETE',
    path: '/passkeys/:id',
    summary: 'Remove a passkey',
    access: 'user',
    params: idParams,
    response: nothing,
  },
  beginPasskeySignIn: {
    method: 'POST',
    path: '/auth/passkey/handoff',
    summary: 'Open a handoff in which the passkey window asks for a passkey',
    access: 'public',
    body: handoffBody,
    response: nothing,
  },
  signInWithPasskey: {
    method: 'POST',
    path: '/auth/passkey',
    summary: 'Trade the window’s code and the PKCE verifier for tokens',
    access: 'public',
    body: redeemBody,
    response: signedInSchema,
  },
  ...windowRoutes,
} as const satisfies RouteGroup;
