import { idParams } from './fields';
import type { RouteGroup } from './route';

const receipt = { method: 'GET', access: 'user', params: idParams, response: 'application/pdf' } as const;

export const receiptRoutes = {
  getTripReceipt: {
    ...receipt,
    path: '/trips/:id/receipt',
    summary: 'A trip’s dated receipt, with every charge and refund',
  },
  getOrderReceipt: {
    ...receipt,
    path: '/orders/:id/receipt',
    summary: 'A shop order’s dated receipt, with every charge and refund',
  },
} as const satisfies RouteGroup;
