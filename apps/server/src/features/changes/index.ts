import { changeRoutes } from '@luggage/core';
import { implement } from '../../http/endpoint';
import type { Feature } from '../feature';
import { answerWithTrip } from '../trips/answer';
import { changeTrip, previewChange } from './change';
import { changeMail, oldLabelUsedMail } from './emails';
import { oldLabelVoided } from './old-labels';
import { changing, rescheduling } from './record';

export const changesFeature: Feature = {
  endpoints: implement(changeRoutes, {
    previewChange: (services, { user, params, body }) => previewChange(services, user.id, params.id, body),
    previewReschedule: (services, { user, params, body }) =>
      previewChange(services, user.id, params.id, { collection: body }),
    changeTrip(services, call) {
      const { user, params, idempotencyKey: key, body } = call;
      const request = {
        procedure: changing,
        userId: user.id,
        tripId: params.id,
        key,
        input: body,
        wanted: body,
      };
      return answerWithTrip(services, call, changeTrip(services, request));
    },
    reschedule(services, call) {
      const { user, params, idempotencyKey: key, body } = call;
      const request = {
        procedure: rescheduling,
        userId: user.id,
        tripId: params.id,
        key,
        input: body,
        wanted: { collection: body },
      };
      return answerWithTrip(services, call, changeTrip(services, request));
    },
  }),
  mails: [changeMail, oldLabelUsedMail],
  procedures: [changing, rescheduling],
  reversalListeners: [oldLabelVoided],
};
