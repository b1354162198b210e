import uuid from 'react-native-uuid';
import { showToast } from '../kit/toast';
import { api } from './api';
import { call, type InputOf, type OutputOf } from './client';
import { type Failure, isDefinite } from './failure';
import { KEYED_ROUTES, type KeyedName, type KeyedRoute, nameInSlot, type RequestOf } from './keyed-routes';
import { pause } from './pause';
import { callClosed, callOpened, type CallRefusal, callRefused, isOpen, type PendingCall } from './pending';
import { persistor, store } from './store';

const REPEAT_FOR_MS = 60_000;
const FIRST_WAIT_MS = 1_000;
const LONGEST_WAIT_MS = 5_000;

/** The codes of failures in which our server had no say. */
const UNANSWERED = ['unreachable', 'timeout', 'server'];

interface OpenCall<Name extends KeyedName> {
  name: Name;
  slot: string;
  key: string;
  request: RequestOf<Name>;
}

/** The screen in front, if it wants to hear how a call has ended. */
export interface Watcher<Name extends KeyedName> {
  onDone: (request: RequestOf<Name>) => void;
  /** The screen shows the success itself, so there is no toast. */
  quiet?: boolean;
  /** Without it, a refusal stays in the store for Home to show. */
  onRefused?: (failure: Failure, request: RequestOf<Name>) => void;
}

interface Sender<Name extends KeyedName> {
  screen: PendingCall['screen'];
  /** False from the moment that the traveller looks away. */
  isWatching: () => boolean;
  /** After each try that did not end the call, with the answer if it was a 202. */
  onWait: (progress: OutputOf<Name> | undefined) => void;
}

const watchers = new Map<string, unknown>();
/** The keys that are being sent or asked about. */
const followed = new Set<string>();

function handOverRefusal(slot: string): void {
  const pending = store.getState().pending[slot];
  const watcher = watchers.get(slot) as Watcher<KeyedName> | undefined;
  if (!pending?.refusal || !watcher?.onRefused) return;
  store.dispatch(callClosed(slot));
  watcher.onRefused(pending.refusal, pending.input as RequestOf<KeyedName>);
}

export function watchCall<Name extends KeyedName>(slot: string, watcher: Watcher<Name>): () => void {
  watchers.set(slot, watcher);
  handOverRefusal(slot);
  return () => {
    if (watchers.get(slot) === watcher) watchers.delete(slot);
  };
}

/** False also once its user has signed out. */
function isStillOpen({ slot, key }: { slot: string; key: string }): boolean {
  const pending = store.getState().pending[slot];
  return pending?.idempotencyKey === key && isOpen(pending);
}

function waitAfter(tries: number): Promise<void> {
  return pause(Math.min(FIRST_WAIT_MS * 2 ** tries, LONGEST_WAIT_MS));
}

function succeed<Name extends KeyedName>(open: OpenCall<Name>, answer?: OutputOf<Name>): void {
  const route: KeyedRoute<Name> = KEYED_ROUTES[open.name];
  const watcher = watchers.get(open.slot) as Watcher<Name> | undefined;
  store.dispatch(callClosed(open.slot));
  if (answer && route.keep) store.dispatch(route.keep(answer));
  route.onSuccess?.(open.request);
  if (!watcher?.quiet) showToast(route.confirmation(open.request));
  watcher?.onDone(open.request);
}

function refuse({ slot }: { slot: string }, { kind, code, message, fields }: CallRefusal): void {
  store.dispatch(callRefused({ slot, refusal: { kind, code, message, fields } }));
  handOverRefusal(slot);
}

/** Resolves to the server's reason, if it gave one for not starting the work, such as a carrier outage. */
async function sendWhileWatched<Name extends KeyedName>(
  open: OpenCall<Name>,
  sender: Sender<Name>,
): Promise<Failure | undefined> {
  const input: unknown = { ...open.request, idempotencyKey: open.key };
  const deadline = Date.now() + REPEAT_FOR_MS;
  await persistor.flush();
  for (let tries = 0; ; tries++) {
    const outcome = await call(open.name, input as InputOf<Name>);
    if (!isStillOpen(open)) return undefined;
    if (outcome.ok && !outcome.accepted) return void succeed(open, outcome.data);
    if (!outcome.ok && !UNANSWERED.includes(outcome.failure.code)) {
      const { failure } = outcome;
      return isDefinite(failure) ? void refuse(open, { ...failure, kind: 'refused' }) : failure;
    }
    sender.onWait(outcome.ok ? outcome.data : undefined);
    await waitAfter(tries);
    if (!isStillOpen(open) || !sender.isWatching() || Date.now() >= deadline) return undefined;
  }
}

/** Asking closes a key that the server never saw, so that a copy still on its way cannot take effect. */
async function askUntilEnded<Name extends KeyedName>(open: OpenCall<Name>, cause?: Failure): Promise<void> {
  for (let tries = 0; isStillOpen(open); tries++) {
    const outcome = await call('closeKey', { body: { key: open.key } });
    if (!isStillOpen(open)) return;
    if (outcome.ok && outcome.data.state === 'succeeded') return succeed(open);
    const failure = outcome.ok ? outcome.data.failure : null;
    if (failure?.code === 'request_closed' && cause) return refuse(open, { ...cause, kind: 'server' });
    if (failure) return refuse(open, { ...failure, kind: 'refused' });
    await waitAfter(tries);
  }
}

async function follow(name: KeyedName, key: string, work: () => Promise<void>): Promise<void> {
  followed.add(key);
  await work().finally(() => followed.delete(key));
  store.dispatch(api.util.invalidateTags(KEYED_ROUTES[name].tags));
  await persistor.flush();
}

/**
 * Makes a call that must happen at most once. Its key is stored first. It is repeated under that key only while
 * the traveller watches, for up to a minute. From then on the app only asks how the key ended.
 */
export function openCall<Name extends KeyedName>(
  { name, slot, request }: Omit<OpenCall<Name>, 'key'>,
  sender: Sender<Name>,
): void {
  const open = { name, slot, request, key: uuid.v4() };
  void follow(name, open.key, async () => {
    const pending = { idempotencyKey: open.key, input: request, screen: sender.screen };
    store.dispatch(callOpened({ slot, call: pending }));
    const cause = await sendWhileWatched(open, sender);
    if (isStillOpen(open)) sender.onWait(undefined);
    await askUntilEnded(open, cause);
  });
}

/** Finds out how the calls that an earlier run of the app left open have ended. It never sends one again. */
export function settleStoredCalls(): () => void {
  function followNewOnes(): void {
    for (const [slot, pending] of Object.entries(store.getState().pending)) {
      const [name, key] = [nameInSlot(slot), pending.idempotencyKey];
      if (!isOpen(pending) || followed.has(key)) continue;
      void follow(name, key, async () => {
        // A request sent just before a reload gets time to arrive, and its screen time to open.
        await waitAfter(0);
        await askUntilEnded({ name, slot, key, request: pending.input as RequestOf<KeyedName> });
      });
    }
  }
  followNewOnes();
  return store.subscribe(followNewOnes);
}
