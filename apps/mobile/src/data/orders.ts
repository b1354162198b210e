import { mutation, pagedQuery, query } from './endpoints';

export const useOrders = pagedQuery('listOrders', { tags: ['Orders'] });
export const useOrder = query('getOrder', { tags: ['Orders'] });
export const useCancelOrder = mutation('cancelOrder', { tags: ['Orders'] });

export const useCartPrice = query('previewOrder');
/** Prices the cart with a code before the code is kept, so that a refused one leaves the total alone. */
export const useTryCartPromo = mutation('previewOrder');
