import type { HandoffProof } from '@luggage/core';
import { useEffect, useRef, useState } from 'react';
import { type PasskeyPurpose, type PasskeyWindow, preparePasskeyWindow } from '../device/passkey-window';
import { call } from './client';
import { api } from './api';
import { request } from './endpoints';
import { mutationHook, queryHook } from './hooks';
import type { Failure, Outcome } from './failure';

const accountPasskeysApi = api.injectEndpoints({
  endpoints: (build) => ({
    listOwnPasskeys: build.query({ queryFn: request('listOwnPasskeys'), providesTags: ['Passkeys'] }),
    addPasskey: build.mutation({ queryFn: request('addPasskey'), invalidatesTags: ['Passkeys'] }),
    removePasskey: build.mutation({ queryFn: request('removePasskey'), invalidatesTags: ['Passkeys'] }),
    signInWithPasskey: build.mutation({ queryFn: request('signInWithPasskey') }),
  }),
});

export const useOwnPasskeys = queryHook(accountPasskeysApi.useListOwnPasskeysQuery);
export const useAddPasskey = mutationHook(accountPasskeysApi.useAddPasskeyMutation);
export const useRemovePasskey = mutationHook(accountPasskeysApi.useRemovePasskeyMutation);
export const usePasskeySignIn = mutationHook(accountPasskeysApi.useSignInWithPasskeyMutation);

type Redeem = (proof: HandoffProof) => Promise<Outcome<unknown>>;

const trouble = (message: string): { ok: false; failure: Failure } => ({
  ok: false,
  failure: { kind: 'refused', code: 'passkey_window', message },
});
const NOT_OPENED = trouble('We couldn’t open the passkey window. Allow pop-ups, then try again.');
const STILL_OPEN = trouble('A passkey window is still open. Close it, then try again.');
const UNAVAILABLE = trouble('Passkeys aren’t available here right now. They need a secure connection.');

const prepare = (purpose: PasskeyPurpose): Promise<PasskeyWindow | null> =>
  preparePasskeyWindow(purpose).catch(() => null);

/** Call it straight from a tap. Gives `null` if the user closed the window, which is not a failure. */
export async function visitPasskeyWindow(
  passkeyWindow: PasskeyWindow,
  redeem: Redeem,
): Promise<Outcome<unknown> | null> {
  const proof = await passkeyWindow.open().catch(() => null);
  if (!proof) return NOT_OPENED;
  if (proof === 'busy') return STILL_OPEN;
  return proof === 'closed' ? null : redeem(proof);
}

/** Has the password checked, and gives the window in which the passkey is then made. */
export async function beginAddingPasskey(password: string): Promise<Outcome<PasskeyWindow>> {
  const passkeyWindow = await prepare('add');
  if (!passkeyWindow) return UNAVAILABLE;
  const outcome = await call('beginAddingPasskey', { body: { ...passkeyWindow.handoff, password } });
  return outcome.ok ? { ...outcome, data: passkeyWindow } : outcome;
}

async function signInThrough(
  passkeyWindow: PasskeyWindow | null,
  redeem: Redeem,
): Promise<Outcome<unknown> | null> {
  if (!passkeyWindow) return UNAVAILABLE;
  // Side by side: the window must open from the tap, and needs the handoff only at the user's next tap.
  const visiting = visitPasskeyWindow(passkeyWindow, redeem);
  const begun = await call('beginPasskeySignIn', { body: passkeyWindow.handoff });
  return begun.ok ? visiting : begun;
}

/** Call `start` straight from a tap. */
export function useSignInWindow(redeem: Redeem): {
  start: () => void;
  busy: boolean;
  failure: Failure | undefined;
} {
  const next = useRef<Promise<PasskeyWindow | null>>(null);
  const [state, setState] = useState<{ busy: boolean; failure?: Failure }>({ busy: false });
  useEffect(() => {
    next.current = prepare('sign_in');
  }, []);

  async function run(): Promise<void> {
    const prepared = next.current;
    next.current = prepare('sign_in');
    setState({ busy: true });
    const outcome = await signInThrough(await prepared, redeem);
    setState({ busy: false, failure: outcome?.ok === false ? outcome.failure : undefined });
  }
  return { start: () => void run(), busy: state.busy, failure: state.failure };
}
