import { estimateRoutes, quoteRoutes } from '@luggage/core';
import { implement } from '../../http/endpoint';
import type { Feature } from '../feature';
import { purgeOldDrafts } from './drafts';
import { estimate } from './estimate';
import { tryPromo } from './offer';
import { quoteTrip } from './quote';

export const quotesFeature: Feature = {
  endpoints: implement(
    { ...estimateRoutes, ...quoteRoutes },
    {
      estimate: (services, { body }) => estimate(services, body),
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
    },
  ),
  sweeps: [purgeOldDrafts],
};
