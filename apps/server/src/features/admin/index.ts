import { adminRoutes } from '@luggage/core';
import { acknowledged, implement } from '../../http/endpoint';
import type { Feature } from '../feature';
import { actOnFlag, listFlags } from './attention';
import { listStaffActivity } from './history';
import { actOnOrder, listRecords } from './records';

export const adminFeature: Feature = {
  endpoints: implement(adminRoutes, {
    listRecords: (services, { query }) => listRecords(services, query),
    markShipped: (services, { user, params }) => actOnOrder(services, user.id, params.id, 'ship'),
    requestBalance: (services, { user, params }) =>
      actOnOrder(services, user.id, params.id, 'request_balance'),
    listFlags: (services, { query }) => listFlags(services, query.cursor),
    retryFlag: (services, { user, params }) => acknowledged(actOnFlag(services, user.id, params.id, 'retry')),
    stopFlag: (services, { user, params }) => acknowledged(actOnFlag(services, user.id, params.id, 'stop')),
    resolveFlag: (services, { user, params }) =>
      acknowledged(actOnFlag(services, user.id, params.id, 'resolve')),
    listStaffActivity: (services, { query }) => listStaffActivity(services, query.cursor),
  }),
};
