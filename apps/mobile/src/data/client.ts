import {
  type RouteInput,
  type RouteOutput,
  type Routes,
  routes,
  type RouteSpec,
  type SignedIn,
} from '@luggage/core';
import type { UnknownAction } from '@reduxjs/toolkit';
import { tokenVault } from '../device/token-vault';
import { api } from './api';
import { failed, type Outcome } from './failure';
import { type CallInput, send } from './http';
import { selectOwnerId, signInEnded, userChanged } from './session';
import { persistor, store } from './store';

export type RouteName = keyof Routes;
export type InputOf<Name extends RouteName> = RouteInput<Routes[Name]>;
export type OutputOf<Name extends RouteName> = RouteOutput<Routes[Name]>;

let tokens: { accessToken?: string; refreshToken?: string } = {};
let renewal: Promise<Outcome<unknown>> | undefined;
/** Goes up with each change of user, so that a reply meant for the last one is dropped. */
let generation = 0;
const cleanUps = new Set<() => unknown>();

/** Registers work, such as deleting an unsent message, for when its user signs out or another signs in. */
export function onSignOut(cleanUp: () => unknown): void {
  cleanUps.add(cleanUp);
}

async function changeSession(change: UnknownAction, newTokens: typeof tokens): Promise<void> {
  const before = store.getState();
  tokens = newTokens;
  const userId = userChanged.match(change) ? change.payload?.id : undefined;
  // The cache is emptied first, so that no listener sees one user with another's answers.
  if (userId !== before.user?.id) {
    generation += 1;
    renewal = undefined;
    store.dispatch(api.util.resetApiState());
  }
  store.dispatch(change);
  const ownerId = selectOwnerId(before);
  const chores = [
    () => tokenVault.keep(tokens.refreshToken),
    () => persistor.flush(),
    ...(ownerId && ownerId !== selectOwnerId(store.getState()) ? cleanUps : []),
  ];
  // Storage can fail. The tokens in memory still serve until the app closes.
  await Promise.allSettled(chores.map(async (chore) => await chore()));
}

/** Takes the answer of any call that signs in. */
export function beginSession({ user, accessToken, refreshToken }: SignedIn): Promise<void> {
  return changeSession(userChanged(user), { accessToken, refreshToken });
}

/** Forgets the user on this device at once, then tells the server. */
export async function signOut(): Promise<void> {
  const refreshToken = tokens.refreshToken ?? (await tokenVault.load().catch(() => undefined));
  await changeSession(userChanged(null), {});
  await send(routes.signOut, { body: { refreshToken } });
}

async function renewTokens(): Promise<Outcome<unknown>> {
  const started = generation;
  let refreshToken: string | undefined;
  try {
    refreshToken = tokens.refreshToken ?? (await tokenVault.load());
  } catch {
    // A locked keychain is no reason to sign anyone out.
    return failed('server');
  }
  const outcome = await send(routes.refresh, { body: { refreshToken } });
  if (started !== generation) return failed('dropped');
  const { user } = store.getState();
  if (outcome.ok) await beginSession(outcome.data as SignedIn);
  else if (user && outcome.failure.kind === 'refused' && outcome.failure.status === 401)
    await changeSession(
      signInEnded({ userId: user.id, email: user.email, reason: outcome.failure.message }),
      {},
    );
  return outcome;
}

async function sendSignedIn(route: RouteSpec, input: CallInput): Promise<Outcome<unknown>> {
  const started = generation;
  const tried = tokens.accessToken;
  if (tried) {
    const outcome = await send(route, input, tried);
    if (outcome.ok || outcome.failure.status !== 401 || started !== generation) return outcome;
  }
  if (tokens.accessToken === tried) {
    renewal ??= renewTokens().finally(() => (renewal = undefined));
    const renewed = await renewal;
    if (!renewed.ok) return renewed.failure.kind === 'refused' ? failed('server') : renewed;
  }
  return started === generation ? send(route, input, tokens.accessToken) : failed('dropped');
}

/** Calls any route of the contract, renewing the access token once if need be. A file comes as bytes. */
export async function call<Name extends RouteName>(
  name: Name,
  input: InputOf<Name>,
): Promise<Outcome<OutputOf<Name>>> {
  const route: RouteSpec = routes[name];
  const isPublic = route.access === 'public';
  if (!isPublic && !store.getState().user) return failed('dropped');
  const started = generation;
  const outcome = await (isPublic ? send : sendSignedIn)(route, input);
  return started === generation ? (outcome as Outcome<OutputOf<Name>>) : failed('dropped');
}
