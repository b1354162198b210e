import { supportRoutes } from '@luggage/core';
import { acknowledged, implement } from '../../http/endpoint';
import type { Feature } from '../feature';
import { contactSupport, supportMail } from './support';

export const supportFeature: Feature = {
  endpoints: implement(supportRoutes, {
    getSupportAddress: ({ settings }) => Promise.resolve({ email: settings.supportEmail }),
    contactSupport: (services, { user, body }) => acknowledged(contactSupport(services, user.id, body)),
  }),
  mails: [supportMail],
};
