import type { OwnedBag } from '@luggage/core';
import { api } from './api';
import { everyPage, request } from './endpoints';
import { mutationHook, queryHook } from './hooks';
import { repeatable } from './repeatable';

export const bagsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listOwnedBags: build.query({ queryFn: everyPage(request('listOwnedBags')), providesTags: ['OwnedBags'] }),
    listProducts: build.query({ queryFn: everyPage(request('listProducts')), providesTags: ['Products'] }),
    addOwnedBag: build.mutation({ queryFn: request('addOwnedBag'), invalidatesTags: ['OwnedBags'] }),
    removeOwnedBag: build.mutation({ queryFn: request('removeOwnedBag'), invalidatesTags: ['OwnedBags'] }),
  }),
});

/** The list changes at once, so that the next tap counts on from the new quantity. */
function quantitySet(bag: OwnedBag): ReturnType<typeof bagsApi.util.updateQueryData> {
  return bagsApi.util.updateQueryData('listOwnedBags', undefined, (list) =>
    list.map((other) => (other.id === bag.id ? bag : other)),
  );
}

const quantityApi = api.injectEndpoints({
  endpoints: (build) => ({
    setOwnedBagQuantity: build.mutation({
      queryFn: request('setOwnedBagQuantity', quantitySet),
      invalidatesTags: ['OwnedBags'],
    }),
  }),
});

export const useOwnedBags = queryHook(bagsApi.useListOwnedBagsQuery);
export const useProducts = queryHook(bagsApi.useListProductsQuery);
export const useAddOwnedBag = repeatable(mutationHook(bagsApi.useAddOwnedBagMutation));
export const useSetOwnedBagQuantity = mutationHook(quantityApi.useSetOwnedBagQuantityMutation);
export const useRemoveOwnedBag = mutationHook(bagsApi.useRemoveOwnedBagMutation);
