import { collectionRoutes } from '@luggage/core';
import { implement } from '../../http/endpoint';
import type { Feature } from '../feature';
import { collectionChangedMail, notCollectedMail, leftBehindMail, reminderMail } from './mails';
import { collectionOptionsAt, locationsNear } from './options';
import { pickupCancelled } from './pickups';
import { checkHandovers, remindOfPickups } from './watch';

export const collectionFeature: Feature = {
  endpoints: implement(collectionRoutes, {
    getCollectionOptions: (services, { user, query }) => collectionOptionsAt(services, user.id, query),
    listLocations: async (services, { query }) => ({
      ...(await locationsNear(services, query.zip)),
      notice: services.carrier.identity.notice,
    }),
  }),
  mails: [reminderMail, notCollectedMail, leftBehindMail, collectionChangedMail],
  reversalListeners: [pickupCancelled],
  sweeps: [remindOfPickups, checkHandovers],
};
