import { useNavigation } from '@react-navigation/native';
import type { SerializedError } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';
import { failed, type Failure } from './failure';

/** What every reading hook returns. `data` stays through a failed reload, so both can be set. */
export interface Loadable<Data> {
  data: Data | undefined;
  failure: Failure | undefined;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

export interface PagedLoadable<Item> extends Loadable<Item[]> {
  hasMore: boolean;
  loadMore: () => void;
}

interface QueryResult<Data> {
  currentData?: Data;
  error?: Failure | SerializedError;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch: () => PromiseLike<unknown>;
}

/** Also reloads whenever the user comes back to the screen. */
export function useLoadable<Data>(result: QueryResult<Data>): Loadable<Data> {
  const { currentData, error, isFetching } = result;
  const refetch = async (): Promise<unknown> => (result.isUninitialized ? undefined : await result.refetch());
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
  const failure = error && ('kind' in error ? error : failed('server').failure);
  return { data: currentData, failure: isFetching ? undefined : failure, isFetching, refetch };
}
