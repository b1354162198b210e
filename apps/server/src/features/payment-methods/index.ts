import { paymentMethodRoutes } from '@luggage/core';
import { implement } from '../../http/endpoint';
import type { Feature } from '../feature';
import { methodsOf } from './methods';

export const paymentMethodsFeature: Feature = {
  endpoints: implement(paymentMethodRoutes, {
    listPaymentMethods: async (services, { user }) => ({
      items: await methodsOf(services, user),
      notice: services.payments.identity.notice,
    }),
  }),
};
