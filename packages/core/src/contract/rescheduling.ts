import { z } from 'zod';
import { collectionBody } from './collection';
import { cents, clockTime, idParams, plainDate } from './fields';
import type { RouteGroup } from './route';
import { tripSchema } from './trips';

export const reschedulingRoutes = {
  previewReschedule: {
    method: 'POST',
    path: '/trips/:id/collection/preview',
    summary: 'The delivery estimate and refund that a change of collection would give',
    access: 'user',
    params: idParams,
    body: collectionBody,
    response: z.object({ estDeliveryDate: plainDate, dueBy: clockTime.nullable(), refundCents: cents }),
  },
  reschedule: {
    method: 'POST',
    path: '/trips/:id/collection',
    summary: 'Move the pickup or switch to drop-off, free and on the same labels',
    access: 'user',
    keyed: true,
    params: idParams,
    body: collectionBody,
    response: tripSchema,
  },
} as const satisfies RouteGroup;
