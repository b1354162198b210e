import { api } from './api';
import { request } from './endpoints';
import { queryHook } from './hooks';

const paymentMethodsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listPaymentMethods: build.query({ queryFn: request('listPaymentMethods') }),
  }),
});

export const usePaymentMethods = queryHook(paymentMethodsApi.useListPaymentMethodsQuery);
