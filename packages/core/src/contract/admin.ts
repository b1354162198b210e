import { z } from 'zod';
import { plainCharacters } from '../values/text';
import {
  cents,
  id,
  idParams,
  instant,
  nothing,
  optional,
  optionalText,
  pageOf,
  pageQuery,
  plainDate,
  requiredText,
} from './fields';
import { paymentNotice } from './payment-methods';
import type { RouteGroup } from './route';
import { orderSchema } from './shop';
import { parcelStatus, trackingEventSchema, tripSchema, tripStatus } from './trips';

const person = z
  .object({ name: z.string(), email: z.string() })
  .nullable()
  .describe('null once the account is deleted');
export type Person = z.infer<typeof person>;

const taskAction = z.enum(['retry', 'stop', 'resolve']);
export type TaskAction = z.infer<typeof taskAction>;

const subject = {
  subjectKind: z.enum(['trip', 'order', 'account']),
  reference: z.string().nullable().describe('Of the trip or order'),
};

const staffActionSchema = z.object({
  id,
  action: z.enum(['ship', 'request_balance', 'resend', 'cancel', 'close', ...taskAction.options]),
  by: person,
  at: instant,
  reason: z.string().nullable().describe('Of the task that was acted on, or why a trip was closed'),
});
export type StaffAction = z.infer<typeof staffActionSchema>;

const activitySchema = staffActionSchema.extend(subject);
export type StaffActivity = z.infer<typeof activitySchema>;

const handled = { id, traveller: person, history: z.array(staffActionSchema).describe('Oldest first') };

const orderRecordSchema = z.object({ kind: z.literal('order'), ...handled, order: orderSchema });
export type OrderRecord = z.infer<typeof orderRecordSchema>;

const staffTripSchema = tripSchema.describe('Its driver note, copies and tracking link are left blank');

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
  trip: staffTripSchema,
});
export type TripRecord = z.infer<typeof tripRecordSchema>;

const recordQuery = pageQuery.extend({
  kind: z.enum(['order', 'trip'], 'Ask for order or trip').optional().describe('Both, if left out'),
  stage: z
    .enum(['ready_to_ship', 'deposit_paid'], 'Ask for ready_to_ship or deposit_paid')
    .optional()
    .describe('Only the orders that are at this stage'),
  search: optionalText(254).describe(
    'A name, a phone number, any part of an e-mail address, or a reference, tracking or pickup number',
  ),
});
export type RecordQuery = z.output<typeof recordQuery>;

export const shipmentBody = z.object({
  trackingNumber: optional(
    z
      .string('Enter the tracking number as text')
      .overwrite((text) => plainCharacters(text).replace(/[ -]/g, '').toUpperCase())
      .regex(/^[A-Z\d]{0,40}$/, 'Enter the number alone: up to 40 letters and digits'),
  ),
});

export const closureBody = z.object({
  reason: requiredText(500, 'Say why the trip is being closed').describe('The traveller is told it'),
  refundCents: cents.describe('From 0 up to what remains paid'),
});
export type ClosureInput = z.output<typeof closureBody>;

const supportMessageSchema = z.object({
  subject: z.string().nullable(),
  text: z.string(),
  bag: z.string().nullable().describe('The bag that it is about, with its coverage'),
});

const taskSchema = z.object({
  ...handled,
  ...subject,
  kind: z.string().describe('What raised it, such as exception, late, support, mail or reversal'),
  reason: z.string(),
  message: supportMessageSchema.nullable().describe('What the traveller wrote to support'),
  createdAt: instant,
  isReversal: z.boolean().describe('Resolving it records the refund, release or void as done'),
  retrying: z.boolean().describe('The server is still trying by itself'),
  actions: z.array(taskAction).describe('What staff can do now'),
});
export type StaffTask = z.infer<typeof taskSchema>;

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
    body: shipmentBody,
    response: orderSchema,
  },
  requestBalance: {
    ...act,
    path: '/admin/orders/:id/request-balance',
    summary: 'Ask the buyer of a pre-order for its balance',
    response: orderSchema,
  },
  getTripScans: {
    method: 'GET',
    path: '/admin/trips/:id/scans',
    summary: 'The stored scans of each bag of a trip, oldest first',
    access: 'staff',
    params: idParams,
    response: z.object({ parcels: z.array(z.object({ id, events: z.array(trackingEventSchema) })) }),
  },
  resendLabelsAsStaff: {
    ...act,
    path: '/admin/trips/:id/resend-label',
    summary: 'E-mail a trip’s labels to its traveller again',
    response: staffTripSchema,
  },
  cancelTripAsStaff: {
    ...act,
    path: '/admin/trips/:id/cancel',
    summary: 'Cancel and refund a trip that is scheduled, or of which no bag has been scanned',
    response: staffTripSchema,
  },
  closeTrip: {
    ...act,
    path: '/admin/trips/:id/close',
    summary: 'End a stuck trip, with a reason and a refund. Its tracking stops',
    keyed: true,
    body: closureBody,
    response: staffTripSchema,
  },
  listFlags: {
    ...list,
    path: '/admin/flags',
    summary: 'List what needs attention, newest first',
    response: pageOf(taskSchema),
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
    summary: 'Close a task. For a reversal, this states that staff did it by hand at the provider',
    response: nothing,
  },
  listStaffActivity: {
    ...list,
    path: '/admin/activity',
    summary: 'List what staff have done, newest first',
    response: pageOf(activitySchema),
  },
} as const satisfies RouteGroup;
