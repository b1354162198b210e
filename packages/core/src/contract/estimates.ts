import { z } from 'zod';
import { LIMITS } from '../values/limits';
import { addressBody } from './addresses';
import { plainDate, zipCode } from './fields';
import { parcelList, quoteSchema, unavailableServices } from './quotes';
import type { RouteGroup } from './route';

const DAY_COUNT = `Ask for 1 to ${LIMITS.datesPerEstimate} days`;

const kind = addressBody.shape.kind
  .nullish()
  .transform((given) => given ?? 'residential')
  .describe('residential, if left out, or business');

export const estimateBody = z.object({
  fromZip: zipCode,
  toZip: zipCode,
  parcels: parcelList,
  collection: z.enum(['pickup', 'dropoff'], 'Choose pickup or drop-off'),
  fromKind: kind,
  toKind: kind,
  fromState: addressBody.shape.state.nullish().describe('For tax, where the From ZIP serves two states'),
  needBy: plainDate.nullish(),
  shipDates: z
    .array(plainDate, DAY_COUNT)
    .min(1, DAY_COUNT)
    .max(LIMITS.datesPerEstimate, DAY_COUNT)
    .nullish()
    .describe('Prices these days instead, late ones too. Days on which bags cannot leave are left out'),
});
export type EstimateInput = z.output<typeof estimateBody>;

const estimatedServiceSchema = quoteSchema.pick({
  serviceCode: true,
  serviceName: true,
  totalCents: true,
  estDeliveryDate: true,
  dueBy: true,
  spareBusinessDays: true,
});
export type EstimatedService = z.infer<typeof estimatedServiceSchema>;

export type DatedService = EstimatedService & { shipDate: string };

const town = z.string().nullable().describe('"Chicago, IL"; null for a ZIP code that is too new to name');

export const estimateSchema = z.object({
  fromTown: town,
  toTown: town,
  days: z
    .array(z.object({ shipDate: plainDate, services: z.array(estimatedServiceSchema) }))
    .describe(
      `The next ${LIMITS.daysPerEstimate} ship days or, with a needBy, the last ${LIMITS.daysPerEstimate} from which something is on time`,
    ),
  recommended: z
    .object({ shipDate: plainDate, serviceCode: z.string() })
    .nullable()
    .describe('The best of these days and services; null without a needBy, or if nothing is on time'),
  unavailable: unavailableServices,
});
export type Estimate = z.infer<typeof estimateSchema>;

export const estimateRoutes = {
  estimate: {
    method: 'POST',
    path: '/estimates',
    summary: `Price bags between two ZIP codes on several days, storing nothing. At most ${LIMITS.estimatesPerMinute} a minute`,
    access: 'public',
    requestsPerMinute: LIMITS.estimatesPerMinute,
    body: estimateBody,
    response: estimateSchema,
  },
} as const satisfies RouteGroup;
