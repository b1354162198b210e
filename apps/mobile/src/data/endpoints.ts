import type { Page } from '@luggage/core';
import type { UnknownAction } from '@reduxjs/toolkit';
import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useMemo, useState } from 'react';
import { api, type Tag } from './api';
import { call, type InputOf, type OutputOf, type RouteName } from './client';
import type { Failure, Outcome } from './failure';
import { type Loadable, type PagedLoadable, shownOf, useLoadable } from './loadable';
import { pause } from './pause';
import { type AppState, store } from './store';

type PagedName = { [Name in RouteName]: OutputOf<Name> extends Page<unknown> ? Name : never }[RouteName];
type ItemOf<Name extends RouteName> = OutputOf<Name> extends Page<infer Item> ? Item : never;
type Answer<Data> = { data: Data } | { error: Failure };

export interface EndpointOptions<Data, Input> {
  /** What a query shows, or what a mutation makes stale. */
  tags?: Tag[];
  /** Turns each answer into an action for the store, such as `tripSeen`. */
  keep?: (data: Data, input: Input) => UnknownAction;
}

function answer<Data, Input>(
  outcome: Outcome<Data>,
  input: Input,
  keep?: EndpointOptions<Data, Input>['keep'],
): Answer<Data> {
  if (!outcome.ok) return { error: outcome.failure };
  if (keep) store.dispatch(keep(outcome.data, input));
  return { data: outcome.data };
}

/** The screen that asks is painted first, with whatever it already has. */
async function read<Name extends RouteName>(
  name: Name,
  input: InputOf<Name>,
): Promise<Outcome<OutputOf<Name>>> {
  await pause();
  return call(name, input);
}

// Endpoints are keyed by their route's name, which the compiler knows only as this stand-in.
const keyOf = (kind: string, name: RouteName): 'endpoint' => `${kind}:${name}` as 'endpoint';

interface InjectedQuery {
  useEndpoint: (input: unknown, options?: { pollMs?: number }) => Loadable<unknown>;
  isFresh: (state: AppState, input: unknown) => boolean;
}

function injectQuery(
  key: 'endpoint',
  tags: Tag[] | undefined,
  load: (input: unknown) => Promise<Answer<unknown>>,
): InjectedQuery {
  const { useQuery, select } = api.injectEndpoints({
    overrideExisting: true,
    endpoints: (build) => ({ [key]: build.query<unknown, unknown>({ queryFn: load, providesTags: tags }) }),
  }).endpoints[key];
  return {
    useEndpoint(input, options) {
      const result = useQuery(input ?? skipToken, {
        pollingInterval: options?.pollMs,
        selectFromResult: shownOf,
      });
      return useLoadable<unknown>(result, input === null ? undefined : result.refetch);
    },
    isFresh: (state, input) => select(input)(state).isSuccess,
  };
}

function callForPage(
  name: PagedName,
  input: unknown,
  cursor: string | null,
): Promise<Outcome<Page<unknown>>> {
  const given = input as { query?: object };
  return read(name, {
    ...given,
    query: { ...given.query, cursor: cursor ?? undefined },
  });
}

/** Makes a hook that reads a route. Give the hook `null` to hold off. */
export function query<Name extends RouteName>(
  name: Name,
  { tags, keep }: EndpointOptions<OutputOf<Name>, InputOf<Name>> = {},
): (input: InputOf<Name> | null, options?: { pollMs?: number }) => Loadable<OutputOf<Name>> {
  const { useEndpoint } = injectQuery(keyOf('query', name), tags, async (input) =>
    answer(await read(name, input as InputOf<Name>), input as InputOf<Name>, keep),
  );
  return useEndpoint as () => Loadable<OutputOf<Name>>;
}

interface WholeList<Item> {
  useList: () => Loadable<Item[]>;
  /** Whether the list has come and is not being asked for again. */
  selectFresh: (state: AppState) => boolean;
}

/** Makes a hook that reads every page of a short list. */
export function wholeListQuery<Name extends PagedName>(
  name: Name,
  { tags, keep }: EndpointOptions<ItemOf<Name>[], undefined>,
): WholeList<ItemOf<Name>> {
  const { useEndpoint, isFresh } = injectQuery(keyOf('list', name), tags, async (input) => {
    const items: unknown[] = [];
    let cursor: string | null = null;
    do {
      const outcome = await callForPage(name, input, cursor);
      if (!outcome.ok) return { error: outcome.failure };
      items.push(...outcome.data.items);
      cursor = outcome.data.nextCursor;
    } while (cursor);
    return answer({ ok: true, accepted: false, data: items as ItemOf<Name>[] }, undefined, keep);
  });
  return {
    useList: () => useEndpoint({}) as Loadable<ItemOf<Name>[]>,
    selectFresh: (state) => isFresh(state, {}),
  };
}

/** Makes a hook that reads a long list a page at a time. `keep` gets the first page. */
export function pagedQuery<Name extends PagedName>(
  name: Name,
  { tags, keep }: EndpointOptions<Page<ItemOf<Name>>, InputOf<Name>> = {},
): (input: InputOf<Name>) => PagedLoadable<ItemOf<Name>> {
  const key = keyOf('pages', name);
  const { useInfiniteQuery } = api.injectEndpoints({
    overrideExisting: true,
    endpoints: (build) => ({
      [key]: build.infiniteQuery<Page<unknown>, unknown, string | null>({
        infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
        providesTags: tags,
        async queryFn({ queryArg, pageParam }) {
          const outcome = (await callForPage(name, queryArg, pageParam)) as Outcome<Page<ItemOf<Name>>>;
          return answer(outcome, queryArg as InputOf<Name>, pageParam ? undefined : keep);
        },
      }),
    }),
  }).endpoints[key];
  return function usePages(input) {
    const result = useInfiniteQuery(input, {
      selectFromResult: (state) => ({
        ...shownOf(state),
        hasMore: state.hasNextPage,
        loadingMore: state.isFetchingNextPage,
      }),
    });
    const { data, ...loadable } = useLoadable(result, result.refetch);
    return {
      ...loadable,
      data: useMemo(() => data?.pages.flatMap((page) => page.items as ItemOf<Name>[]), [data]),
      hasMore: result.hasMore,
      loadingMore: result.loadingMore,
      loadMore(): void {
        if (result.hasMore) void result.fetchNextPage();
      },
    };
  };
}

export interface Mutation<Name extends RouteName> {
  /** Never throws. */
  run: (input: InputOf<Name>) => Promise<Outcome<OutputOf<Name>>>;
  busy: boolean;
  /** Of the last run. */
  failure: Failure | undefined;
  clearFailure: () => void;
}

/** Makes a hook that changes something. Its tags reload after a failure too, since a lost reply may hide a change. */
export function mutation<Name extends RouteName>(
  name: Name,
  { tags = [], keep }: EndpointOptions<OutputOf<Name>, InputOf<Name>> = {},
): () => Mutation<Name> {
  return function useMutation() {
    const [running, setRunning] = useState(0);
    const [failure, setFailure] = useState<Failure>();
    const clearFailure = useCallback(() => setFailure(undefined), []);
    const run = useCallback(async (input: InputOf<Name>) => {
      setRunning((count) => count + 1);
      setFailure(undefined);
      const outcome = await call(name, input);
      answer(outcome, input, keep);
      store.dispatch(api.util.invalidateTags(tags));
      setFailure(outcome.ok ? undefined : outcome.failure);
      setRunning((count) => count - 1);
      return outcome;
    }, []);
    return { run, busy: running > 0, failure, clearFailure };
  };
}
