import { bookingRoutes } from '@luggage/core';
import { implement } from '../../http/endpoint';
import type { Feature } from '../feature';
import { answerWithTrip } from '../trips/answer';
import { booking } from './booking';
import { payForTrip } from './pay';

export const bookingFeature: Feature = {
  endpoints: implement(bookingRoutes, {
    payForTrip: (services, call) =>
      answerWithTrip(
        services,
        call,
        payForTrip(services, call.user.id, call.params.id, call.idempotencyKey, call.body),
      ),
  }),
  procedures: [booking],
};
