import { api } from './api';
import { request } from './endpoints';
import { queryHook } from './hooks';

const estimatesApi = api.injectEndpoints({
  endpoints: (build) => ({ estimate: build.query({ queryFn: request('estimate') }) }),
});

/** Takes `{ body }`, and needs no sign-in. */
export const useEstimate = queryHook(estimatesApi.useEstimateQuery);
