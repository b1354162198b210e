import { quoteRoutes, tripRoutes } from '@luggage/core';
import { implement } from '../../http/endpoint';
import type { Feature } from '../feature';
import { answerWithTrip } from './answer';
import { booking } from './booking';
import { cancellation, cancelTrip } from './cancel';
import { purgeOldDrafts } from './drafts';
import { tryPromo } from './offer';
import { payForTrip } from './pay';
import { quoteTrip } from './quote';
import { getTrip, listTrips } from './view';

export const tripsFeature: Feature = {
  endpoints: implement(
    { ...quoteRoutes, ...tripRoutes },
    {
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
      listTrips: (services, { user, query }) => listTrips(services, user.id, query),
      getTrip: (services, { user, params }) => getTrip(services, user.id, params.id),
      payForTrip: (services, call) =>
        answerWithTrip(
          services,
          call,
          payForTrip(services, call.user.id, call.params.id, call.idempotencyKey, call.body),
        ),
      cancelTrip: (services, call) =>
        answerWithTrip(services, call, cancelTrip(services, call.user.id, call.params.id)),
    },
  ),
  procedures: [booking, cancellation],
  sweeps: [purgeOldDrafts],
};
