import { useIsFocused, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import type { OutputOf } from './client';
import type { Failure } from './failure';
import { type KeyedName, type RequestOf, slotOf } from './keyed-routes';
import { openCall, watchCall, type Watcher } from './open-calls';
import { isOpen } from './pending';
import { store, useAppSelector } from './store';

/** The callbacks run only while the screen is in front. What must always happen belongs in `KEYED_ROUTES`. */
interface Options<Name extends KeyedName> extends Watcher<Name> {
  /** Tells apart calls to one route that may be open together, such as an order's id. */
  scope?: string;
  /**
   * The call has ended without effect. If the traveller was away, it runs when they come back. `handled` keeps
   * the failure out of `refusal`.
   */
  onRefused?: (failure: Failure, request: RequestOf<Name>) => 'handled' | void;
}

/** `checking`: the first try has not brought the outcome. */
export type CallPhase = 'idle' | 'sending' | 'checking';

export interface KeyedCall<Name extends KeyedName> {
  phase: CallPhase;
  /** What the open call asked for, which may no longer be what the screen shows. */
  request: RequestOf<Name> | undefined;
  /** The latest 202 answer. */
  progress: OutputOf<Name> | undefined;
  /** Why the last call had no effect. */
  refusal: Failure | undefined;
  clearRefusal: () => void;
  /** Does nothing while a call is open. */
  start: (request: RequestOf<Name>) => void;
}

/** A screen's view of a call that must happen at most once. The call goes on to its end without the screen. */
export function useKeyedCall<Name extends KeyedName>(name: Name, options: Options<Name>): KeyedCall<Name> {
  const { scope, quiet } = options;
  const slot = slotOf(name, scope);
  const route = useRoute();
  const focused = useIsFocused();
  const pending = useAppSelector((state) => state.pending[slot]);
  const [firstTry, setFirstTry] = useState(false);
  const [progress, setProgress] = useState<OutputOf<Name>>();
  const [refusal, setRefusal] = useState<Failure>();
  const timesLookedAway = useRef(0);

  const onDone = useEffectEvent(options.onDone);
  const onRefused = useEffectEvent((failure: Failure, request: RequestOf<Name>) => {
    if (!options.onRefused?.(failure, request)) setRefusal(failure);
  });
  useEffect(() => {
    if (!focused) return;
    const lookAway = (): void => void (timesLookedAway.current += 1);
    const stopWatching = watchCall<Name>(slot, { quiet, onDone, onRefused });
    const appState = AppState.addEventListener('change', (state) => state === 'background' && lookAway());
    return () => {
      lookAway();
      stopWatching();
      appState.remove();
    };
  }, [focused, slot, quiet]);

  function start(request: RequestOf<Name>): void {
    // The store is asked, not this render, so that a second tap in the same frame is ignored too.
    if (isOpen(store.getState().pending[slot])) return;
    setFirstTry(true);
    setProgress(undefined);
    setRefusal(undefined);
    const atStart = timesLookedAway.current;
    openCall(
      { name, slot, request },
      {
        screen: { name: route.name, params: route.params && { ...route.params } },
        isWatching: () => timesLookedAway.current === atStart,
        onWait(answer) {
          setFirstTry(false);
          if (answer) setProgress(answer);
        },
      },
    );
  }

  const open = isOpen(pending);
  return {
    phase: open ? (firstTry ? 'sending' : 'checking') : 'idle',
    request: open ? (pending?.input as RequestOf<Name>) : undefined,
    progress,
    refusal,
    clearRefusal: () => setRefusal(undefined),
    start,
  };
}
