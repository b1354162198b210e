import { trackingRoutes } from '@luggage/core';
import { implement } from '../../http/endpoint';
import type { Feature } from '../feature';
import { getTrip } from '../trips/view';
import { deliveredMail, exceptionMail, lateMail } from './mails';
import { pickupRefundMail, unusedTripMail } from './notices';
import { pollActiveTrips, refreshTracking, trackParcel } from './tracking';

export const trackingFeature: Feature = {
  endpoints: implement(trackingRoutes, {
    async trackParcel(services, { user, params: { id: parcelId } }) {
      const tracking = await trackParcel(services, user.id, parcelId);
      const events = tracking.events.map((event) => ({
        ...event,
        parcelId,
        id: `${parcelId}.${Date.parse(event.occurredAt)}.${event.code}`,
      }));
      return { ...tracking, events };
    },
    async trackTrip(services, { user, params }) {
      const { checkFailed } = await refreshTracking(services, user.id, params.id);
      return { ...(await getTrip(services, user.id, params.id)), checkFailed };
    },
    async trackTrips(services, { user }) {
      const { checkFailed } = await refreshTracking(services, user.id);
      return { checkFailed };
    },
  }),
  mails: [deliveredMail, exceptionMail, lateMail, pickupRefundMail, unusedTripMail],
  sweeps: [pollActiveTrips],
};
