import { paymentMethodRoutes } from '@luggage/core';
import { Refusal } from '../../errors';
import { implement } from '../../http/endpoint';
import type { Feature } from '../feature';

export const paymentMethodsFeature: Feature = {
  endpoints: implement(paymentMethodRoutes, {
    async listPaymentMethods({ payments }, { user }) {
      const listed = await payments.listMethods({ customerId: user.id, email: user.email });
      if (listed.state === 'done') return { items: listed.value, notice: payments.identity.notice };
      if (listed.state === 'refused' && listed.final)
        throw new Refusal(422, 'processor_refused', listed.reason);
      throw new Refusal(
        503,
        'processor_unavailable',
        'The payment processor isn’t answering. Try again in a moment',
      );
    },
  }),
};
