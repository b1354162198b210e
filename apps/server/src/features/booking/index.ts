import { bookingRoutes, type Trip } from '@luggage/core';
import { implement, type Call } from '../../http/endpoint';
import type { Services } from '../../services';
import type { Feature } from '../feature';
import { answerWithTrip } from '../trips/answer';
import { agreeToTrip, booking, scheduling, type AgreeRequest } from './agree';
import { automaticBooking } from './automatic';
import { advanceSchedules } from './watch';

const agreeBy =
  (procedure: AgreeRequest['procedure']) =>
  (services: Services, call: Call<typeof bookingRoutes.payForTrip>): Promise<Trip> => {
    const { user, params, idempotencyKey: key, body: input } = call;
    return answerWithTrip(
      services,
      call,
      agreeToTrip(services, { procedure, user, tripId: params.id, key, input }),
    );
  };

export const bookingFeature: Feature = {
  endpoints: implement(bookingRoutes, { payForTrip: agreeBy(booking), scheduleTrip: agreeBy(scheduling) }),
  procedures: [booking, scheduling, automaticBooking],
  sweeps: [advanceSchedules],
};
