import { z } from 'zod';
import { idParams, opaque } from './fields';
import { optionalPromoCode } from './quotes';
import type { RouteGroup } from './route';
import { paymentFields, tripSchema } from './trips';

export const payBody = z.object({
  quoteId: opaque,
  ...paymentFields,
  acceptedTerms: z.literal(true, 'Confirm that your bags hold no prohibited items'),
  promoCode: optionalPromoCode,
});
export type PayInput = z.output<typeof payBody>;

export const bookingRoutes = {
  payForTrip: {
    method: 'POST',
    path: '/trips/:id/pay',
    summary: 'Pay for a quote and buy its labels. Repeat the call with the same key to learn how it ended',
    access: 'user',
    keyed: true,
    params: idParams,
    body: payBody,
    response: tripSchema,
  },
} as const satisfies RouteGroup;
