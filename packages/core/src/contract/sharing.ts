import { z } from 'zod';
import { LIMITS } from '../values/limits';
import { emailAddress, idParams, instant, nothing, opaque, plainDate } from './fields';
import type { RouteGroup } from './route';
import { parcelSchema, trackingEventSchema, tripSchema, tripStatus } from './trips';

const COPY_COUNT = `A trip can be sent to at most ${LIMITS.copiesPerTrip} other people`;

export const copyList = z
  .array(z.object({ email: emailAddress, labels: z.boolean('Say whether they get the labels') }), COPY_COUNT)
  .max(LIMITS.copiesPerTrip, COPY_COUNT)
  .refine(
    (copies) => new Set(copies.map(({ email }) => email)).size === copies.length,
    'An e-mail address is listed twice',
  );
export type CopyInput = z.output<typeof copyList>[number];

const sharedTripSchema = z.object({
  status: tripStatus,
  fromTown: z.string(),
  toTown: z.string(),
  timeZone: z.string().describe('Of the destination'),
  estDeliveryDate: plainDate.nullable(),
  checkedAt: instant.nullable(),
  carrierNotice: tripSchema.shape.carrierNotice,
  parcels: z.array(
    parcelSchema.pick({ position: true, status: true, late: true }).extend({
      events: z.array(trackingEventSchema).describe('Oldest first, in our words rather than the carrier’s'),
    }),
  ),
});
export type SharedTrip = z.infer<typeof sharedTripSchema>;

const onTrip = { access: 'user', params: idParams } as const;

export const sharingRoutes = {
  setCopies: {
    ...onTrip,
    method: 'PUT',
    path: '/trips/:id/copies',
    summary: 'Set who else gets the trip’s labels, or its tracking link',
    body: z.object({ copyTo: copyList }),
    response: tripSchema,
  },
  shareTrip: {
    ...onTrip,
    method: 'POST',
    path: '/trips/:id/share',
    summary: 'The trip’s tracking link, which is made if there is none',
    body: nothing,
    response: z.object({ url: z.string(), token: z.string() }),
  },
  unshareTrip: {
    ...onTrip,
    method: 'DELETE',
    path: '/trips/:id/share',
    summary: 'Withdraw the tracking link',
    response: nothing,
  },
  getSharedTrip: {
    method: 'GET',
    path: '/tracking/:token',
    summary: 'What a tracking link shows',
    access: 'public',
    requestsPerMinute: LIMITS.linkViewsPerMinute,
    params: z.object({ token: opaque }),
    response: sharedTripSchema,
  },
} as const satisfies RouteGroup;
