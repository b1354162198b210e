import { sharingRoutes } from '@luggage/core';
import { acknowledged, implement } from '../../http/endpoint';
import type { Feature } from '../feature';
import { setCopies } from './copies';
import { linkMail } from './link-mail';
import { sharedTrip, shareTrip, unshareTrip } from './links';
import { stopPages } from './stop-pages';
import { trackingPage } from './tracking-page';

export const sharingFeature: Feature = {
  endpoints: implement(sharingRoutes, {
    setCopies: (services, { user, params, body }) => setCopies(services, user.id, params.id, body.copyTo),
    shareTrip: (services, { user, params }) => shareTrip(services, user.id, params.id),
    unshareTrip: (services, { user, params }) => acknowledged(unshareTrip(services, user.id, params.id)),
    getSharedTrip: (services, { params }) => sharedTrip(services, params.token),
  }),
  pages: [trackingPage, ...stopPages],
  mails: [linkMail],
};
