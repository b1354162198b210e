import { useNavigation } from '@react-navigation/native';
import type { SerializedError } from '@reduxjs/toolkit';
import { useCallback, useEffect, useEffectEvent, useMemo } from 'react';
import { failed, type Failure } from './failure';

/** What every reading hook returns. `data` stays through a failed reload, so both can be set. */
export interface Loadable<Data> {
  data: Data | undefined;
  failure: Failure | undefined;
  refetch: () => Promise<unknown>;
}

export interface PagedLoadable<Item> extends Loadable<Item[]> {
  hasMore: boolean;
  loadingMore: boolean;
  loadMore: () => void;
}

/** RTK Query reports an exception as a `SerializedError`. */
export function failureOf(error: Failure | SerializedError): Failure {
  return 'kind' in error ? error : failed('server').failure;
}

interface Shown<Data> {
  data: Data | undefined;
  error: Failure | SerializedError | undefined;
}

/** All that a screen watches of a query, so that a reload which brings nothing new draws nothing. */
export function shownOf<Data>(state: {
  currentData?: Data;
  error?: Shown<Data>['error'];
  isFetching: boolean;
}): Shown<Data> {
  return { data: state.currentData, error: state.isFetching ? undefined : state.error };
}

/** Also reloads whenever the user comes back to the screen. A query that is held off has no `ask`. */
export function useLoadable<Data>(
  { data, error }: Shown<Data>,
  ask?: () => PromiseLike<unknown>,
): Loadable<Data> {
  const refetch = useCallback(async (): Promise<unknown> => await ask?.(), [ask]);
  const reload = useEffectEvent(refetch);
  const navigation = useNavigation();
  // Listeners, since `useIsFocused` would render the whole screen again as it is being left.
  useEffect(() => {
    let away = !navigation.isFocused();
    const stopBlur = navigation.addListener('blur', () => (away = true));
    const stopFocus = navigation.addListener('focus', () => {
      if (away) void reload();
      away = false;
    });
    return () => {
      stopBlur();
      stopFocus();
    };
  }, [navigation]);
  return useMemo(() => ({ data, failure: error && failureOf(error), refetch }), [data, error, refetch]);
}
