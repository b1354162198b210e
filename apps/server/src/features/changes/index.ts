import { reschedulingRoutes } from '@luggage/core';
import { implement } from '../../http/endpoint';
import type { Feature } from '../feature';
import { answerWithTrip } from '../trips/answer';
import { previewReschedule, reschedule, rescheduling } from './reschedule';

export const changesFeature: Feature = {
  endpoints: implement(reschedulingRoutes, {
    previewReschedule: (services, { user, params, body }) =>
      previewReschedule(services, user.id, params.id, body),
    reschedule: (services, call) =>
      answerWithTrip(
        services,
        call,
        reschedule(services, call.user.id, call.params.id, call.idempotencyKey, call.body),
      ),
  }),
  procedures: [rescheduling],
};
