import { estimateRoutes, quoteRoutes } from '@luggage/core';
import { implement } from '../../http/endpoint';
import type { Feature } from '../feature';
import { tryPromo } from './discounts';
import { purgeOldDrafts } from './drafts';
import { estimate } from './estimate';
import { quoteTrip } from './quote';

export const quotesFeature: Feature = {
  endpoints: implement(
    { ...estimateRoutes, ...quoteRoutes },
    {
      estimate: (services, { body }) => estimate(services, body),
      quoteTrip: (services, { user, body }) => quoteTrip(services, user.id, body),
      tryPromo: (services, { user, body }) => tryPromo(services, user.id, body),
    },
  ),
  sweeps: [purgeOldDrafts],
};
