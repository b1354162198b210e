import { z } from 'zod';
import { cents, id, idParams, instant, nothing, optionalText, pageOf, pageQuery, plainDate } from './fields';
import { paymentNotice } from './payment-methods';
import type { RouteGroup } from './route';
import { orderSchema } from './shop';
import { parcelStatus, tripStatus } from './trips';

const person = z
  .object({ name: z.string(), email: z.string() })
  .nullable()
  .describe('null once the account is deleted');
export type Person = z.infer<typeof person>;

const flagAction = z.enum(['retry', 'stop', 'resolve']);
export type FlagAction = z.infer<typeof flagAction>;

const subject = {
  subjectKind: z.enum(['trip', 'order', 'account']),
  reference: z.string().nullable().describe('Of the trip or order'),
};

const staffActionSchema = z.object({
  id,
  action: z.enum(['ship', 'request_balance', ...flagAction.options]),
  by: person,
  at: instant,
  reason: z.string().nullable().describe('Of the flag that was acted on'),
});
export type StaffAction = z.infer<typeof staffActionSchema>;

const activitySchema = staffActionSchema.extend(subject);
export type StaffActivity = z.infer<typeof activitySchema>;

const handled = { id, traveller: person, history: z.array(staffActionSchema).describe('Oldest first') };

const orderRecordSchema = z.object({ kind: z.literal('order'), ...handled, order: orderSchema });
export type OrderRecord = z.infer<typeof orderRecordSchema>;

const tripRecordSchema = z.object({
  kind: z.literal('trip'),
  ...handled,
  reference: z.string().nullable(),
  status: tripStatus,
  fromTown: z.string(),
  toTown: z.string(),
  shipDate: plainDate,
  serviceName: z.string().nullable(),
  pickupConfirmation: z.string().nullable(),
  totalCents: cents,
  refundOwedCents: cents,
  refundedCents: cents,
  paymentNotice,
  parcels: z.array(z.object({ trackingNumber: z.string(), status: parcelStatus })),
});
export type TripRecord = z.infer<typeof tripRecordSchema>;

const recordQuery = pageQuery.extend({
  kind: z.enum(['order', 'trip'], 'Ask for order or trip').optional().describe('Both, if left out'),
  search: optionalText(254).describe('A whole e-mail address, reference or tracking number'),
});
export type RecordQuery = z.output<typeof recordQuery>;

const flagSchema = z.object({
  ...handled,
  ...subject,
  reason: z.string(),
  createdAt: instant,
  isReversal: z.boolean().describe('Resolving it records the refund, release or void as done'),
  retrying: z.boolean().describe('The server is still trying by itself'),
  actions: z.array(flagAction).describe('What staff can do now'),
});
export type StaffFlag = z.infer<typeof flagSchema>;

const list = { method: 'GET', access: 'staff', query: pageQuery } as const;
const act = { method: 'POST', access: 'staff', params: idParams, body: nothing } as const;

export const adminRoutes = {
  listRecords: {
    ...list,
    path: '/admin/records',
    summary: 'List or search everyone’s orders and trips, newest first',
    query: recordQuery,
    response: pageOf(z.discriminatedUnion('kind', [orderRecordSchema, tripRecordSchema])),
  },
  markShipped: {
    ...act,
    path: '/admin/orders/:id/ship',
    summary: 'Mark a fully paid order as shipped',
    response: orderSchema,
  },
  requestBalance: {
    ...act,
    path: '/admin/orders/:id/request-balance',
    summary: 'Ask the buyer of a pre-order for its balance',
    response: orderSchema,
  },
  listFlags: {
    ...list,
    path: '/admin/flags',
    summary: 'List what needs attention, newest first',
    response: pageOf(flagSchema),
  },
  retryFlag: {
    ...act,
    path: '/admin/flags/:id/retry',
    summary: 'Try a stuck reversal or a failed e-mail again now',
    response: nothing,
  },
  stopFlag: {
    ...act,
    path: '/admin/flags/:id/stop',
    summary: 'Stop the automatic retries of a reversal, before doing it by hand',
    response: nothing,
  },
  resolveFlag: {
    ...act,
    path: '/admin/flags/:id/resolve',
    summary: 'Close a flag. For a reversal, this states that staff did it by hand at the provider',
    response: nothing,
  },
  listStaffActivity: {
    ...list,
    path: '/admin/activity',
    summary: 'List what staff have done, newest first',
    response: pageOf(activitySchema),
  },
} as const satisfies RouteGroup;
