import type { Page } from '@luggage/core';
import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { InfiniteQueryConfigOptions } from '@reduxjs/toolkit/query';
import { call, type InputOf, type OutputOf, type RouteName } from './client';
import type { Failure } from './failure';
import { pause } from './pause';
import { type AppState, store } from './store';

/** What a `queryFn` gives. */
export type Answer<Data> = { data: Data; error?: undefined } | { error: Failure };

type Effect = UnknownAction | ThunkAction<unknown, AppState, unknown, UnknownAction>;

/** The `queryFn` of a route. `onAnswer` makes an action of each answer, such as `tripSeen`. */
export function request<Name extends RouteName>(
  name: Name,
  onAnswer?: (data: OutputOf<Name>, input: InputOf<Name>) => Effect,
): (input: InputOf<Name>) => Promise<Answer<OutputOf<Name>>> {
  return async (input) => {
    // The screen that asks is painted first, with whatever it already has.
    await pause();
    const outcome = await call(name, input);
    if (!outcome.ok) return { error: outcome.failure };
    if (onAnswer) store.dispatch(onAnswer(outcome.data, input));
    return { data: outcome.data };
  };
}

/** The `infiniteQueryOptions` of every list that comes in pages. */
export const BY_CURSOR = {
  initialPageParam: '',
  getNextPageParam: (page: Page<unknown>): string | null => page.nextCursor,
};

interface Paged<Query, Item> {
  infiniteQueryOptions: InfiniteQueryConfigOptions<Page<Item>, string, { query: Query }>;
  queryFn: (page: { queryArg: { query: Query }; pageParam: string }) => Promise<Answer<Page<Item>>>;
}

/** Defines the `infiniteQuery` of a long list, from the `queryFn` of its route. */
export function inPages<Query extends object, Item>(
  load: (input: { query: Query }) => Promise<Answer<Page<Item>>>,
): Paged<Query, Item> {
  return {
    infiniteQueryOptions: BY_CURSOR,
    queryFn: ({ queryArg, pageParam }) =>
      load({ query: { ...queryArg.query, cursor: pageParam || undefined } }),
  };
}

/** The `queryFn` that reads every page of a short list, from that of its route. */
export function everyPage<Item>(
  load: (input: { query: { cursor?: string } }) => Promise<Answer<Page<Item>>>,
): (nothing: void) => Promise<Answer<Item[]>> {
  return async () => {
    const items: Item[] = [];
    let cursor: string | undefined;
    do {
      const page = await load({ query: { cursor } });
      if (page.error) return page;
      items.push(...page.data.items);
      cursor = page.data.nextCursor ?? undefined;
    } while (cursor);
    return { data: items };
  };
}
