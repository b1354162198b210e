import { api } from './api';
import { everyPage, request } from './endpoints';
import { mutationHook, queryHook } from './hooks';

export const bagsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listOwnedBags: build.query({ queryFn: everyPage(request('listOwnedBags')), providesTags: ['OwnedBags'] }),
    listProducts: build.query({ queryFn: everyPage(request('listProducts')), providesTags: ['Products'] }),
    addOwnedBag: build.mutation({ queryFn: request('addOwnedBag'), invalidatesTags: ['OwnedBags'] }),
    removeOwnedBag: build.mutation({ queryFn: request('removeOwnedBag'), invalidatesTags: ['OwnedBags'] }),
  }),
});

export const useOwnedBags = queryHook(bagsApi.useListOwnedBagsQuery);
export const useProducts = queryHook(bagsApi.useListProductsQuery);
export const useAddOwnedBag = mutationHook(bagsApi.useAddOwnedBagMutation);
export const useRemoveOwnedBag = mutationHook(bagsApi.useRemoveOwnedBagMutation);
