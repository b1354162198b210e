import { z } from 'zod';
import { cents, emailAddress, instant, nothing, opaque } from './fields';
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
    'cancelPickup',
    'track',
    'authorize',
    'capture',
    'release',
    'refund',
    'sendMail',
  ]),
  mode: z.enum(['refuse', 'fail', 'lose_reply', 'delay']),
  parcel: z.int32().min(1).optional(),
  times: z.int32().min(1).optional(),
  ms: z.int().min(0).max(600_000).optional(),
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

const sandbox = { access: 'sandbox', response: nothing } as const;

export const sandboxRoutes = {
  setClock: {
    ...sandbox,
    method: 'POST',
    path: '/sandbox/clock',
    summary: 'Set the business clock and do the work that fell due',
    body: z.object({ now: instant.regex(/^2\d{3}-/, 'Give a time in this century') }),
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
