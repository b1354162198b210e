import { api } from './api';
import { request } from './endpoints';
import { mutationHook } from './hooks';
import { tripSeen } from './known-trips';

const sharingApi = api.injectEndpoints({
  endpoints: (build) => ({
    setCopies: build.mutation({ queryFn: request('setCopies', tripSeen), invalidatesTags: ['Trips'] }),
    shareTrip: build.mutation({ queryFn: request('shareTrip'), invalidatesTags: ['Trips'] }),
    unshareTrip: build.mutation({ queryFn: request('unshareTrip'), invalidatesTags: ['Trips'] }),
  }),
});

export const useSetCopies = mutationHook(sharingApi.useSetCopiesMutation);
export const useShareTrip = mutationHook(sharingApi.useShareTripMutation);
export const useUnshareTrip = mutationHook(sharingApi.useUnshareTripMutation);
