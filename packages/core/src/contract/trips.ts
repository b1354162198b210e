import { z } from 'zod';
import { postalAddressSchema } from './addresses';
import { dropoffLocationSchema, pickupSpot } from './collection';
import {
  cents,
  clockTime,
  id,
  idParams,
  instant,
  opaque,
  pageOf,
  pageQuery,
  plainDate,
  problemSchema,
} from './fields';
import { paymentsField, refundSchema } from './ledger';
import { bagSchema } from './parcel-input';
import { paymentNotice } from './payment-methods';
import type { RouteGroup } from './route';

export const tripStatus = z.enum([
  'draft',
  'quoted',
  'scheduled',
  'paid',
  'labeled',
  'in_transit',
  'delivered',
  'cancelled',
  'exception',
  'closed',
]);
export type TripStatus = z.infer<typeof tripStatus>;

export const parcelStatus = z.enum([
  'labeled',
  'in_transit',
  'out_for_delivery',
  'delivered',
  'exception',
  'voided',
]);
export type ParcelStatus = z.infer<typeof parcelStatus>;

export const paymentStep = z.enum(['authorize', 'labels', 'pickup', 'capture']);
export type PaymentStep = z.infer<typeof paymentStep>;

export const trackingEventSchema = z.object({
  occurredAt: instant,
  city: z.string().nullable(),
  state: z.string().nullable(),
  code: z.string().describe('The carrier’s own'),
  kind: z.enum(['label_created', 'in_transit', 'out_for_delivery', 'delivered', 'exception', 'other']),
  description: z.string(),
});
export type TrackingEvent = z.infer<typeof trackingEventSchema>;

export const parcelSchema = bagSchema.extend({
  id,
  tripId: id,
  position: z.int().describe('Its number, from 1, which it keeps when others are removed'),
  status: parcelStatus.nullable().describe('null until the trip is paid, like the fields below'),
  rateCents: cents.nullable(),
  shareCents: cents.nullable().describe('Its part of the total, after discount, coverage and tax'),
  trackingNumber: z.string().nullable(),
  labelUrl: z.string().nullable().describe('null again once voided or purged'),
  lastEventAt: instant.nullable(),
  lastEvent: trackingEventSchema.nullable(),
  leftBehind: z.boolean().describe('The other bags were handed over without it'),
  late: z.boolean().describe('Under way, and a business day or more past its estimate'),
});
export type Parcel = z.infer<typeof parcelSchema>;

const copySchema = z.object({
  email: z.string(),
  labels: z.boolean().describe('Otherwise they get only the tracking link'),
  stopped: z.boolean().describe('They asked for no more e-mails about this trip'),
});

export const tripSchema = z.object({
  id,
  userId: id,
  reference: z.string().nullable().describe('Given when payment opens'),
  status: tripStatus,
  activity: z
    .enum(['paying', 'rescheduling', 'changing', 'cancelling'])
    .nullable()
    .describe('Work still running on it'),
  paymentStep: paymentStep.nullable().describe('How far a running payment has come'),
  failure: problemSchema
    .nullable()
    .describe('Why its last payment, change or cancellation failed. A scheduled trip then awaits a decision'),
  fromAddressId: id,
  toAddressId: id,
  from: postalAddressSchema,
  to: postalAddressSchema,
  timeZone: z.string().describe('Of the From address'),
  holdFor: z.object({ guestName: z.string(), arrivalDate: plainDate }).nullable(),
  needBy: plainDate.nullable(),
  returnOf: id.nullable().describe('The outbound trip, if this is a return'),
  returnTripId: id.nullable(),
  booksOn: plainDate.nullable().describe('While it is scheduled: the day on which it is booked and charged'),
  paymentMethodRef: z.string().nullable().describe('While it is scheduled: what will be charged'),
  collection: z.enum(['pickup', 'dropoff']),
  shipDate: plainDate,
  pickupDate: plainDate.nullable(),
  readyTime: clockTime.nullable(),
  closeTime: clockTime.nullable(),
  pickupSpot: pickupSpot.nullable(),
  driverNote: z.string().nullable(),
  pickupConfirmation: z.string().nullable(),
  pickupMissed: z.boolean().describe('The window closed with nothing scanned'),
  pickupOutcome: z
    .enum(['made', 'missed'])
    .nullable()
    .describe('Known once its window has closed: made if the driver took a bag'),
  pickupCancelPending: z.boolean().describe('The carrier has yet to confirm that an earlier pickup is off'),
  dropoffLocation: dropoffLocationSchema.nullable(),
  noPrinter: z.boolean(),
  carrierName: z.string(),
  carrierNotice: z.string().nullable().describe('Shown wherever a label is, while the carrier is a stand-in'),
  serviceCode: z.string().nullable(),
  serviceName: z.string().nullable(),
  estDeliveryDate: plainDate.nullable().describe('null while it cannot come true, as after a missed pickup'),
  dueBy: clockTime.nullable(),
  subtotalCents: cents.describe('Shipping, pickupCents included'),
  pickupCents: cents,
  coverageCents: cents,
  discountCents: cents,
  taxCents: cents,
  totalCents: cents,
  promoCode: z.string().nullable(),
  paymentId: id.nullable(),
  payments: paymentsField,
  paymentNotice,
  refund: refundSchema.nullable(),
  refundableCents: cents.describe('What cancelling now would return'),
  labelMail: z
    .object({
      state: z.enum(['sending', 'sent', 'failed']),
      to: z.string(),
      sentAt: instant.nullable(),
      resendAt: instant.nullable().describe('When a resend is next allowed; null if it is now'),
    })
    .nullable(),
  copyTo: z.array(copySchema),
  shareUrl: z.string().nullable().describe('Its tracking link, while there is one'),
  cancelsOn: plainDate
    .nullable()
    .describe('Once warned: the day it is cancelled if still nothing is scanned'),
  checkedAt: instant.nullable().describe('When the carrier was last asked for tracking'),
  asOf: instant.describe('The server’s time'),
  createdAt: instant,
  parcels: z.array(parcelSchema),
});
export type Trip = z.infer<typeof tripSchema>;

/** What every paying call carries. */
export const paymentFields = {
  paymentMethodRef: z.string('Choose a payment method').min(1, 'Choose a payment method').pipe(opaque),
  expectedTotalCents: cents,
};

export const tripRoutes = {
  listTrips: {
    method: 'GET',
    path: '/trips',
    summary: 'List booked and scheduled trips, newest first',
    access: 'user',
    query: pageQuery.extend({ scope: z.enum(['active', 'past']).optional() }),
    response: pageOf(tripSchema),
  },
  getTrip: {
    method: 'GET',
    path: '/trips/:id',
    summary: 'One trip with its parcels',
    access: 'user',
    params: idParams,
    response: tripSchema,
  },
} as const satisfies RouteGroup;
