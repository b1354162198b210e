import { quoteRoutes } from '@luggage/core';
import { implement } from '../../http/endpoint';
import type { Feature } from '../feature';
import { purgeOldDrafts } from './drafts';
import { tryPromo } from './offer';
import { quoteTrip } from './quote';

export const quotesFeature: Feature = {
  endpoints: implement(quoteRoutes, {
    quoteTrip: (services, { user, body }) => quoteTrip(services, user.id, body),
    async tryPromo(services, { user, body }) {
      const { discountCents, taxCents, totalCents } = await tryPromo(
        services,
        user.id,
        body.quoteId,
        body.code,
      );
      return { code: body.code, discountCents, taxCents, totalCents };
    },
  }),
  sweeps: [purgeOldDrafts],
};
