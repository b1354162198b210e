import type { Page } from '@luggage/core';
import {
  type fakeBaseQuery,
  skipToken,
  type TypedUseInfiniteQuery,
  type TypedUseMutation,
  type TypedUseQuery,
} from '@reduxjs/toolkit/query/react';
import { useCallback, useMemo } from 'react';
import type { Failure, Outcome } from './failure';
import { failureOf, type Loadable, type PagedLoadable, shownOf, useLoadable } from './loadable';

// These give RTK Query's generated hooks the shapes that `Loaded`, `LoadedList` and the forms take.

type BaseQuery = ReturnType<typeof fakeBaseQuery<Failure>>;

const WHILE_SHOWN = { refetchOnFocus: true, refetchOnReconnect: true };

/** Give the hook `null` to hold off. */
export function queryHook<Data, Input>(
  useQuery: TypedUseQuery<Data, Input, BaseQuery>,
): (input: Input | null, options?: { pollMs?: number }) => Loadable<Data> {
  return function useShownQuery(input, options) {
    const result = useQuery(input === null ? skipToken : input, {
      ...WHILE_SHOWN,
      pollingInterval: options?.pollMs,
      selectFromResult: shownOf<Data>,
    });
    return useLoadable(result, input === null ? undefined : result.refetch);
  };
}

export function pagesHook<Item, Input>(
  useInfiniteQuery: TypedUseInfiniteQuery<Page<Item>, Input, string, BaseQuery>,
): (input: Input) => PagedLoadable<Item> {
  return function usePages(input) {
    const result = useInfiniteQuery(input, {
      ...WHILE_SHOWN,
      selectFromResult: (state) => ({
        ...shownOf(state),
        hasMore: state.hasNextPage,
        loadingMore: state.isFetchingNextPage,
      }),
    });
    const { data, ...loadable } = useLoadable(result, result.refetch);
    return {
      ...loadable,
      data: useMemo(() => data?.pages.flatMap((page) => page.items), [data]),
      hasMore: result.hasMore,
      loadingMore: result.loadingMore,
      loadMore(): void {
        if (result.hasMore) void result.fetchNextPage();
      },
    };
  };
}

export interface Mutation<Input, Data> {
  /** Never throws. */
  run: (input: Input) => Promise<Outcome<Data>>;
  busy: boolean;
  /** Of the last run. */
  failure: Failure | undefined;
}

/** Its tags reload after a failure too, since a lost reply may hide a change. */
export function mutationHook<Data, Input>(
  useMutation: TypedUseMutation<Data, Input, BaseQuery>,
): () => Mutation<Input, Data> {
  return function useRun() {
    const [trigger, { isLoading, error }] = useMutation();
    const run = useCallback(
      async (input: Input): Promise<Outcome<Data>> => {
        const result = await trigger(input);
        return result.error
          ? { ok: false, failure: failureOf(result.error) }
          : { ok: true, data: result.data };
      },
      [trigger],
    );
    const failure = useMemo(() => error && failureOf(error), [error]);
    return { run, busy: isLoading, failure };
  };
}
