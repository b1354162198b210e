import { tripRoutes } from '@luggage/core';
import { implement } from '../../http/endpoint';
import type { Feature } from '../feature';
import { getTrip, listTrips } from './view';

export const tripsFeature: Feature = {
  endpoints: implement(tripRoutes, {
    listTrips: (services, { user, query }) => listTrips(services, user.id, query),
    getTrip: (services, { user, params }) => getTrip(services, user.id, params.id),
  }),
};
