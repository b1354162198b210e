import { api } from './api';
import { inPages, request } from './endpoints';
import { mutationHook, pagesHook, queryHook } from './hooks';

const adminApi = api.injectEndpoints({
  endpoints: (build) => ({
    listRecords: build.infiniteQuery({ ...inPages(request('listRecords')), providesTags: ['Admin'] }),
    listFlags: build.infiniteQuery({ ...inPages(request('listFlags')), providesTags: ['Admin'] }),
    listStaffActivity: build.infiniteQuery({
      ...inPages(request('listStaffActivity')),
      providesTags: ['Admin'],
    }),
    markShipped: build.mutation({ queryFn: request('markShipped'), invalidatesTags: ['Admin', 'Orders'] }),
    requestBalance: build.mutation({
      queryFn: request('requestBalance'),
      invalidatesTags: ['Admin', 'Orders'],
    }),
    getTripScans: build.query({ queryFn: request('getTripScans'), providesTags: ['Admin'] }),
    resendLabelsAsStaff: build.mutation({
      queryFn: request('resendLabelsAsStaff'),
      invalidatesTags: ['Admin', 'Trips'],
    }),
    cancelTripAsStaff: build.mutation({
      queryFn: request('cancelTripAsStaff'),
      invalidatesTags: ['Admin', 'Trips'],
    }),
    closeTrip: build.mutation({ queryFn: request('closeTrip'), invalidatesTags: ['Admin', 'Trips'] }),
    retryFlag: build.mutation({ queryFn: request('retryFlag'), invalidatesTags: ['Admin'] }),
    stopFlag: build.mutation({ queryFn: request('stopFlag'), invalidatesTags: ['Admin'] }),
    resolveFlag: build.mutation({ queryFn: request('resolveFlag'), invalidatesTags: ['Admin'] }),
  }),
});

export const useRecords = pagesHook(adminApi.useListRecordsInfiniteQuery);
export const useStaffTasks = pagesHook(adminApi.useListFlagsInfiniteQuery);
export const useStaffActivity = pagesHook(adminApi.useListStaffActivityInfiniteQuery);
export const useTripScans = queryHook(adminApi.useGetTripScansQuery);

export const useMarkShipped = mutationHook(adminApi.useMarkShippedMutation);
export const useRequestBalance = mutationHook(adminApi.useRequestBalanceMutation);
export const useResendAsStaff = mutationHook(adminApi.useResendLabelsAsStaffMutation);
export const useCancelAsStaff = mutationHook(adminApi.useCancelTripAsStaffMutation);
export const useCloseTrip = mutationHook(adminApi.useCloseTripMutation);
export const useRetryTask = mutationHook(adminApi.useRetryFlagMutation);
export const useStopTask = mutationHook(adminApi.useStopFlagMutation);
export const useResolveTask = mutationHook(adminApi.useResolveFlagMutation);
