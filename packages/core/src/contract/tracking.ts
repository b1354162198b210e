import { z } from 'zod';
import { id, idParams, instant, nothing } from './fields';
import type { RouteGroup } from './route';
import { parcelStatus, trackingEventSchema, tripSchema } from './trips';

const checkFailed = z
  .boolean()
  .describe('The carrier was asked and did not answer. It can be tried again at once');

export const parcelTrackingSchema = z.object({
  status: parcelStatus,
  events: z.array(trackingEventSchema),
  checkedAt: instant.nullable(),
});
export type ParcelTracking = z.infer<typeof parcelTrackingSchema>;

const storedEventSchema = trackingEventSchema.extend({ id: z.string(), parcelId: id });

export const trackingRoutes = {
  trackParcel: {
    method: 'GET',
    path: '/parcels/:id/tracking',
    summary: 'A parcel’s timeline. Asks the carrier at most once in 5 minutes',
    access: 'user',
    params: idParams,
    response: parcelTrackingSchema.extend({
      events: z.array(storedEventSchema).describe('Oldest first'),
      checkFailed,
    }),
  },
  trackTrip: {
    method: 'POST',
    path: '/trips/:id/track',
    summary: 'The trip, after asking the carrier at most once in 5 minutes',
    access: 'user',
    params: idParams,
    body: nothing,
    response: tripSchema.extend({ checkFailed }),
  },
  trackTrips: {
    method: 'POST',
    path: '/trips/track',
    summary: 'Ask the carrier about the user’s active trips, each at most once in 5 minutes',
    access: 'user',
    body: nothing,
    response: z.object({ checkFailed }),
  },
} as const satisfies RouteGroup;
