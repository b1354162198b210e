import { z } from 'zod';
import { idParams, nothing } from './fields';
import type { RouteGroup } from './route';
import { tripSchema } from './trips';

export const labelPaper = z.enum(['letter', '4x6']);
export type LabelPaper = z.infer<typeof labelPaper>;

export const labelRoutes = {
  getLabel: {
    method: 'GET',
    path: '/parcels/:id/label',
    summary: 'One label: as the carrier drew it, or laid out on US Letter',
    access: 'user',
    params: idParams,
    query: z.object({ paper: labelPaper.default('4x6') }),
    response: 'application/pdf',
  },
  getLabelPicture: {
    method: 'GET',
    path: '/parcels/:id/label.png',
    summary: 'One label as a picture',
    access: 'user',
    params: idParams,
    response: 'image/png',
  },
  getCounterCode: {
    method: 'GET',
    path: '/parcels/:id/code.png',
    summary: 'A code that a counter scans to print the label',
    access: 'user',
    params: idParams,
    response: 'image/png',
  },
  getTripLabels: {
    method: 'GET',
    path: '/trips/:id/labels',
    summary: 'Every live label of a trip, a page each',
    access: 'user',
    params: idParams,
    query: z.object({ paper: labelPaper.default('letter') }),
    response: 'application/pdf',
  },
  resendLabels: {
    method: 'POST',
    path: '/trips/:id/resend-label',
    summary: 'E-mail the labels again, at most once in 5 minutes',
    access: 'user',
    params: idParams,
    body: nothing,
    response: tripSchema,
  },
} as const satisfies RouteGroup;
