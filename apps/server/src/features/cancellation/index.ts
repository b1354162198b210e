import { cancellationRoutes } from '@luggage/core';
import { implement } from '../../http/endpoint';
import type { Feature } from '../feature';
import { answerWithTrip } from '../trips/answer';
import { cancellation, cancelTrip } from './cancel';
import { cancellationMail } from './cancellation-email';
import { closedMail } from './closed-email';
import { scheduleCancelledMail } from './scheduled';
import { cancelUnusedTrips } from './unused';

export const cancellationFeature: Feature = {
  endpoints: implement(cancellationRoutes, {
    cancelTrip: (services, call) =>
      answerWithTrip(services, call, cancelTrip(services, call.user.id, call.params.id)),
  }),
  mails: [cancellationMail, scheduleCancelledMail, closedMail],
  procedures: [cancellation],
  sweeps: [cancelUnusedTrips],
};
