import { idParams, nothing } from './fields';
import type { RouteGroup } from './route';
import { tripSchema } from './trips';

export const cancellationRoutes = {
  cancelTrip: {
    method: 'POST',
    path: '/trips/:id/cancel',
    summary: 'Void the labels, cancel the pickup and refund. Answers 202 while the work goes on',
    access: 'user',
    params: idParams,
    body: nothing,
    response: tripSchema,
  },
} as const satisfies RouteGroup;
