import { api } from './api';
import { request } from './endpoints';
import { queryHook } from './hooks';

const collectionApi = api.injectEndpoints({
  endpoints: (build) => ({
    getCollectionOptions: build.query({
      queryFn: request('getCollectionOptions'),
      providesTags: ['Addresses'],
    }),
    listLocations: build.query({ queryFn: request('listLocations') }),
  }),
});

export const useCollectionOptions = queryHook(collectionApi.useGetCollectionOptionsQuery);
export const useLocations = queryHook(collectionApi.useListLocationsQuery);
