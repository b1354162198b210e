import { adminRoutes } from '@luggage/core';
import { acknowledged, implement } from '../../http/endpoint';
import type { Feature } from '../feature';
import { markShipped, requestBalance } from '../shop/staff';
import { listStaffActivity } from './history';
import { actOnOrder } from './order-actions';
import { listRecords } from './records';
import { actOnTask, listStaffTasks } from './tasks';
import { cancelTripAsStaff, closeTripAsStaff, getTripScans, resendLabelsAsStaff } from './trip-actions';

export const adminFeature: Feature = {
  endpoints: implement(adminRoutes, {
    listRecords: (services, { query }) => listRecords(services, query),
    markShipped: (services, { user, params, body }) =>
      actOnOrder(services, user.id, 'ship', () => markShipped(services, params.id, body.trackingNumber)),
    requestBalance: (services, { user, params }) =>
      actOnOrder(services, user.id, 'request_balance', () => requestBalance(services, params.id)),
    getTripScans: (services, { params }) => getTripScans(services, params.id),
    resendLabelsAsStaff: (services, { user, params }) => resendLabelsAsStaff(services, user.id, params.id),
    cancelTripAsStaff: (services, { user, params }) => cancelTripAsStaff(services, user.id, params.id),
    closeTrip: (services, { user, params, idempotencyKey, body }) =>
      closeTripAsStaff(services, user.id, params.id, idempotencyKey, body),
    listFlags: (services, { query }) => listStaffTasks(services, query.cursor),
    retryFlag: (services, { user, params }) => acknowledged(actOnTask(services, user.id, params.id, 'retry')),
    stopFlag: (services, { user, params }) => acknowledged(actOnTask(services, user.id, params.id, 'stop')),
    resolveFlag: (services, { user, params }) =>
      acknowledged(actOnTask(services, user.id, params.id, 'resolve')),
    listStaffActivity: (services, { query }) => listStaffActivity(services, query.cursor),
  }),
};
