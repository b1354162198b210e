import { z } from 'zod';
import { cents, idParams, opaque } from './fields';
import { optionalPromoCode } from './quotes';
import type { RouteGroup } from './route';
import { copyList } from './sharing';
import { paymentFields, tripSchema } from './trips';

const copyTo = copyList.nullish().describe('Left out, a scheduled trip keeps its copies');

export const payBody = z.object({
  quoteId: opaque,
  ...paymentFields,
  acceptedTerms: z.literal(true, 'Confirm that your bags hold no prohibited items'),
  promoCode: optionalPromoCode,
  copyTo,
  returnLeg: z
    .object({ quoteId: opaque, expectedTotalCents: cents, copyTo })
    .nullish()
    .describe('Agrees to the return too. It is booked at once if its day is on sale, and else scheduled'),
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
  scheduleTrip: {
    method: 'POST',
    path: '/trips/:id/schedule',
    summary: 'Agree to a quote whose day is not on sale yet. Nothing is charged until its booksOn day',
    access: 'user',
    keyed: true,
    params: idParams,
    body: payBody,
    response: tripSchema,
  },
} as const satisfies RouteGroup;
