import {
  type RouteInput,
  type RouteOutput,
  type Routes,
  routes,
  type RouteSpec,
  type SignedIn,
} from '@luggage/core';
import { tokenVault } from '../device/token-vault';
import { api } from './api';
import { failed, type Outcome } from './failure';
import { type CallInput, send } from './http';
import { userChanged } from './session';
import { persistor, store } from './store';

export type RouteName = keyof Routes;
export type InputOf<Name extends RouteName> = RouteInput<Routes[Name]>;
export type OutputOf<Name extends RouteName> = RouteOutput<Routes[Name]>;

let tokens: { accessToken?: string; refreshToken?: string } = {};
let renewal: Promise<Outcome<unknown>> | undefined;
/** Goes up with each change of user, so that a reply meant for the last one is dropped. */
let generation = 0;
const cleanUps = new Set<() => unknown>();

/** Registers work, such as deleting saved labels, for when the user leaves this device. */
export function onSignOut(cleanUp: () => unknown): void {
  cleanUps.add(cleanUp);
}

async function switchTo(signedIn: SignedIn | null): Promise<void> {
  const previous = store.getState().user;
  const changed = previous?.id !== signedIn?.user.id;
  tokens = { accessToken: signedIn?.accessToken, refreshToken: signedIn?.refreshToken };
  store.dispatch(userChanged(signedIn?.user ?? null));
  if (changed) {
    generation += 1;
    renewal = undefined;
    store.dispatch(api.util.resetApiState());
  }
  const chores = [
    () => tokenVault.keep(tokens.refreshToken),
    () => persistor.flush(),
    ...(changed && previous ? cleanUps : []),
  ];
  // Storage can fail. The tokens in memory still serve until the app closes.
  await Promise.allSettled(chores.map(async (chore) => await chore()));
}

/** Takes the answer of any call that signs in. */
export function beginSession(signedIn: SignedIn): Promise<void> {
  return switchTo(signedIn);
}

/** Forgets the user on this device at once, then tells the server. */
export async function signOut(): Promise<void> {
  const refreshToken = tokens.refreshToken ?? (await tokenVault.load().catch(() => undefined));
  await switchTo(null);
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
  if (outcome.ok) await switchTo(outcome.data as SignedIn);
  else if (outcome.failure.kind === 'refused' && outcome.failure.status === 401) await switchTo(null);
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
