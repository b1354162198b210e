import { collectionRoutes, reschedulingRoutes } from '@luggage/core';
import { implement } from '../../http/endpoint';
import type { Feature } from '../feature';
import { answerWithTrip } from '../trips/answer';
import { collectionChangedMail, notCollectedMail, reminderMail } from './mails';
import { collectionOptionsAt, locationsNear } from './options';
import { previewReschedule, reschedule, rescheduling } from './reschedule';
import { noticeMissedPickups, remindOfPickups } from './watch';

export const collectionFeature: Feature = {
  endpoints: implement(
    { ...collectionRoutes, ...reschedulingRoutes },
    {
      getCollectionOptions: (services, { user, query }) => collectionOptionsAt(services, user.id, query),
      listLocations: async (services, { query }) => ({
        items: await locationsNear(services, query.zip),
        notice: services.carrier.identity.notice,
      }),
      previewReschedule: (services, { user, params, body }) =>
        previewReschedule(services, user.id, params.id, body),
      reschedule: (services, call) =>
        answerWithTrip(
          services,
          call,
          reschedule(services, call.user.id, call.params.id, call.idempotencyKey, call.body),
        ),
    },
  ),
  mails: [reminderMail, notCollectedMail, collectionChangedMail],
  procedures: [rescheduling],
  sweeps: [remindOfPickups, noticeMissedPickups],
};
