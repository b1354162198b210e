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

const BEGIN = { add: 'beginAddingPasskey', sign_in: 'beginPasskeySignIn' } as const;

const windowTrouble = (message: string): Failure => ({ kind: 'refused', code: 'passkey_window', message });
const NOT_OPENED = windowTrouble('We couldn’t open the passkey window. Allow pop-ups, then try again.');
const STILL_OPEN = windowTrouble('A passkey window is still open. Close it, then try again.');
const UNAVAILABLE = windowTrouble('Passkeys aren’t available here right now. They need a secure connection.');

const prepare = (purpose: PasskeyPurpose): Promise<PasskeyWindow | null> =>
  preparePasskeyWindow(purpose).catch(() => null);

async function visit(
  purpose: PasskeyPurpose,
  passkeyWindow: PasskeyWindow | null,
  redeem: Redeem,
): Promise<Failure | undefined> {
  if (!passkeyWindow) return UNAVAILABLE;
  // Side by side: the window must open from the tap, and needs the handoff only at the user's next tap.
  const beginning = call(BEGIN[purpose], { body: passkeyWindow.handoff });
  const visiting = passkeyWindow.open().catch(() => null);
  const begun = await beginning;
  if (!begun.ok) return begun.failure;
  const proof = await visiting;
  if (!proof) return NOT_OPENED;
  if (proof === 'busy') return STILL_OPEN;
  if (proof === 'closed') return undefined;
  const outcome = await redeem(proof);
  return outcome.ok ? undefined : outcome.failure;
}

/** Call `start` straight from a tap. Closing the window is not a failure. */
export function usePasskeyWindow(
  purpose: PasskeyPurpose,
  redeem: Redeem,
): { start: () => void; busy: boolean; failure: Failure | undefined } {
  const next = useRef<Promise<PasskeyWindow | null>>(null);
  const [state, setState] = useState<{ busy: boolean; failure?: Failure }>({ busy: false });
  useEffect(() => {
    next.current = prepare(purpose);
  }, [purpose]);

  async function run(): Promise<void> {
    const prepared = next.current;
    next.current = prepare(purpose);
    setState({ busy: true });
    setState({ busy: false, failure: await visit(purpose, await prepared, redeem) });
  }
  return { start: () => void run(), busy: state.busy, failure: state.failure };
}
