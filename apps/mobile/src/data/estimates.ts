import { api } from './api';
import type { InputOf, OutputOf } from './client';
import { request } from './endpoints';
import type { Outcome } from './failure';
import { queryHook } from './hooks';
import { failureOf } from './loadable';
import { store } from './store';

const estimatesApi = api.injectEndpoints({
  endpoints: (build) => ({ estimate: build.query({ queryFn: request('estimate') }) }),
});

/** Takes `{ body }`, and needs no sign-in. */
export const useEstimate = queryHook(estimatesApi.useEstimateQuery);

/** Fetches an estimate ahead of the screen that shows it. Never throws. */
export async function loadEstimate(
  input: InputOf<'estimate'>,
): Promise<Outcome<OutputOf<'estimate'> | undefined>> {
  const fetching = estimatesApi.endpoints.estimate.initiate(input, { subscribe: false, forceRefetch: true });
  const { data, error } = await store.dispatch(fetching);
  return error ? { ok: false, failure: failureOf(error) } : { ok: true, data };
}
