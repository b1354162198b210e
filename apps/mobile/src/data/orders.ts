import { api } from './api';
import { inPages, request } from './endpoints';
import { mutationHook, pagesHook, queryHook } from './hooks';

const ordersApi = api.injectEndpoints({
  endpoints: (build) => ({
    listOrders: build.infiniteQuery({ ...inPages(request('listOrders')), providesTags: ['Orders'] }),
    getOrder: build.query({ queryFn: request('getOrder'), providesTags: ['Orders'] }),
    cancelOrder: build.mutation({ queryFn: request('cancelOrder'), invalidatesTags: ['Orders'] }),
    previewOrder: build.query({ queryFn: request('previewOrder') }),
    previewOrderAddress: build.query({ queryFn: request('previewOrderAddress'), keepUnusedDataFor: 0 }),
    tryCartPromo: build.mutation({ queryFn: request('previewOrder') }),
  }),
});

export const useOrders = pagesHook(ordersApi.useListOrdersInfiniteQuery);
export const useOrder = queryHook(ordersApi.useGetOrderQuery);
export const useCancelOrder = mutationHook(ordersApi.useCancelOrderMutation);
export const useOrderAddressPrice = queryHook(ordersApi.usePreviewOrderAddressQuery);

export const useCartPrice = queryHook(ordersApi.usePreviewOrderQuery);
/** Prices the cart with a code before the code is kept, so that a refused one leaves the total alone. */
export const useTryCartPromo = mutationHook(ordersApi.useTryCartPromoMutation);
