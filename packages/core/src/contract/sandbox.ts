import { z } from 'zod';
import { cents, emailAddress, nothing, opaque } from './fields';
import { promoSchema } from './promos';
import type { RouteGroup } from './route';

const faultSchema = z.object({
  call: z.enum([
    'quote',
    'pickupOptions',
    'findLocations',
    'buyLabel',
    'voidLabel',
    'schedulePickup',
    'updatePickup',
    'cancelPickup',
    'track',
    'authorize',
    'capture',
    'release',
    'refund',
    'sendMail',
  ]),
  mode: z.enum(['refuse', 'fail', 'lose_reply', 'delay']),
  parcel: z.int32().min(1).nullish(),
  times: z.int32().min(1).nullish(),
  ms: z.int().min(0).max(600_000).nullish(),
});
export type Fault = z.infer<typeof faultSchema>;

const ledgerSchema = z.object({
  payments: z.array(
    z.object({
      reference: z.string(),
      amountCents: cents,
      refundedCents: cents,
      state: z.enum(['authorized', 'captured', 'released', 'declined']),
    }),
  ),
  labels: z.array(z.object({ reference: z.string(), trackingNumber: z.string(), voided: z.boolean() })),
  pickups: z.array(
    z.object({
      reference: z.string(),
      confirmation: z.string(),
      cancelled: z.boolean(),
      labelReferences: z.array(z.string()),
      date: z.string(),
      spot: z.string().nullable(),
      note: z.string().nullable(),
    }),
  ),
});
export type Ledger = z.infer<typeof ledgerSchema>;

const scanSchema = z.object({
  trackingNumber: opaque,
  kind: z.enum(['in_transit', 'out_for_delivery', 'delivered', 'exception']),
});
export type Scan = z.infer<typeof scanSchema>;

const ISO_TIME = 'Give a time with its zone, like 2027-03-09T15:00:00Z';

const sandbox = { access: 'sandbox', response: nothing } as const;

export const sandboxRoutes = {
  setClock: {
    ...sandbox,
    method: 'POST',
    path: '/sandbox/clock',
    summary: 'Set the business clock and do the work that fell due',
    body: z.object({
      now: z
        .string(ISO_TIME)
        .regex(/^2\d{3}-\d\d-\d\dT[\d:.]+(Z|[+-][\d:]+)$/, ISO_TIME)
        .refine((text) => !Number.isNaN(Date.parse(text)), ISO_TIME),
    }),
  },
  addFault: {
    ...sandbox,
    method: 'POST',
    path: '/sandbox/faults',
    summary: 'Make a provider call go wrong',
    body: faultSchema,
  },
  clearFaults: { ...sandbox, method: 'DELETE', path: '/sandbox/faults', summary: 'Clear every fault' },
  addScan: {
    ...sandbox,
    method: 'POST',
    path: '/sandbox/scans',
    summary: 'Have the carrier record a scan',
    body: scanSchema,
  },
  missPickup: {
    ...sandbox,
    method: 'POST',
    path: '/sandbox/missed-pickups',
    summary: 'Have the driver never come for a pickup',
    body: z.object({ confirmation: opaque }),
  },
  addPromo: {
    ...sandbox,
    method: 'POST',
    path: '/sandbox/promos',
    summary: 'Create a promo code',
    body: promoSchema,
  },
  grantStaff: {
    ...sandbox,
    method: 'POST',
    path: '/sandbox/staff',
    summary: 'Make a user staff',
    body: z.object({ email: emailAddress }),
  },
  getLedger: {
    ...sandbox,
    method: 'GET',
    path: '/sandbox/ledger',
    summary: 'The providers’ own records',
    response: ledgerSchema,
  },
} as const satisfies RouteGroup;
