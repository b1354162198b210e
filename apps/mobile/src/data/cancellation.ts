import { api } from './api';
import { request } from './endpoints';
import { mutationHook } from './hooks';
import { tripSeen } from './known-trips';

const cancellationApi = api.injectEndpoints({
  endpoints: (build) => ({
    cancelTrip: build.mutation({ queryFn: request('cancelTrip', tripSeen), invalidatesTags: ['Trips'] }),
  }),
});

export const useCancelTrip = mutationHook(cancellationApi.useCancelTripMutation);
