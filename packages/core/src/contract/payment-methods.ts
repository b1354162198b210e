import { z } from 'zod';
import type { RouteGroup } from './route';

const paymentMethodSchema = z.object({
  ref: z.string().describe('Send it as paymentMethodRef'),
  name: z.string(),
  note: z.string().nullable(),
});
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

export const paymentNotice = z
  .string()
  .nullable()
  .describe('Says that no money moves, while the payment processor is a stand-in');

export const paymentMethodRoutes = {
  listPaymentMethods: {
    method: 'GET',
    path: '/payment-methods',
    summary: 'What the payment processor lets this user pay with, the preferred method first',
    access: 'user',
    response: z.object({ items: z.array(paymentMethodSchema), notice: paymentNotice }),
  },
} as const satisfies RouteGroup;
