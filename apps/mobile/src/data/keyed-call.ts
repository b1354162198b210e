import type { Routes } from '@luggage/core';
import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import uuid from 'react-native-uuid';
import { api, type Tag } from './api';
import { call, type InputOf, type OutputOf, type RouteName } from './client';
import type { Failure, Outcome } from './failure';
import { callClosed, callOpened } from './pending';
import { persistor, store, useAppSelector } from './store';

const FIRST_WAIT_MS = 1_000;
const LONGEST_WAIT_MS = 5_000;

type KeyedName = { [Name in RouteName]: Routes[Name] extends { keyed: true } ? Name : never }[RouteName];
type RequestOf<Name extends KeyedName> = Omit<InputOf<Name>, 'idempotencyKey'>;

interface Options<Name extends KeyedName> {
  /** Tells apart calls to one route that may be open together, such as an order's id. */
  scope?: string;
  /** Reloaded once the answer is known. */
  tags: Tag[];
  onDone: (data: OutputOf<Name>, request: RequestOf<Name>) => void;
  /** The server's definite no. */
  onRefused: (failure: Failure, request: RequestOf<Name>) => void;
}

export interface KeyedCall<Name extends KeyedName> {
  /** `checking`: the outcome is unknown, and the call is being repeated. */
  phase: 'idle' | 'sending' | 'checking';
  /** The latest 202 answer. */
  progress: OutputOf<Name> | undefined;
  /** Does nothing while a call is open. */
  start: (request: RequestOf<Name>) => void;
}

function isDefinite(outcome: Outcome<unknown>): boolean {
  if (outcome.ok) return !outcome.accepted;
  const { kind, status } = outcome.failure;
  return kind === 'refused' && status !== 401 && status !== 429;
}

/**
 * A call that must happen exactly once. Its key and request are stored before it is sent, and it is repeated
 * under that key, across restarts too, until the server gives a definite answer.
 */
export function useKeyedCall<Name extends KeyedName>(name: Name, options: Options<Name>): KeyedCall<Name> {
  const slot = `${name}:${options.scope ?? ''}`;
  const route = useRoute();
  const pending = useAppSelector((state) => state.pending[slot]);
  const [firstTry, setFirstTry] = useState(false);
  const [progress, setProgress] = useState<OutputOf<Name>>();

  const finish = useEffectEvent((outcome: Outcome<OutputOf<Name>>, request: RequestOf<Name>) => {
    setProgress(undefined);
    store.dispatch(callClosed(slot));
    store.dispatch(api.util.invalidateTags(options.tags));
    if (outcome.ok) options.onDone(outcome.data, request);
    else options.onRefused(outcome.failure, request);
    void persistor.flush();
  });

  useEffect(() => {
    if (!pending) return;
    const request = pending.input as RequestOf<Name>;
    let watching = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const attempt = async (waitMs: number): Promise<void> => {
      await persistor.flush();
      const keyed: unknown = { ...request, idempotencyKey: pending.idempotencyKey };
      const outcome = await call(name, keyed as InputOf<Name>);
      if (!watching || store.getState().pending[slot] !== pending) return;
      setFirstTry(false);
      if (isDefinite(outcome)) return finish(outcome, request);
      if (outcome.ok) setProgress(outcome.data);
      timer = setTimeout(() => void attempt(Math.min(2 * waitMs, LONGEST_WAIT_MS)), waitMs);
    };
    void attempt(FIRST_WAIT_MS);
    return () => {
      watching = false;
      clearTimeout(timer);
    };
  }, [name, slot, pending]);

  return {
    phase: pending ? (firstTry ? 'sending' : 'checking') : 'idle',
    progress,
    start(input): void {
      // The store is asked, not this render, so that a second tap in the same frame is ignored too.
      if (store.getState().pending[slot]) return;
      setFirstTry(true);
      const screen = { name: route.name, params: route.params && { ...route.params } };
      store.dispatch(callOpened({ slot, call: { idempotencyKey: uuid.v4(), input, screen } }));
    },
  };
}
