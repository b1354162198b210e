import { z } from 'zod';
import { cents, id, instant } from './fields';

const chargeReason = z.enum(['booking', 'change', 'order', 'deposit', 'balance']);
const refundReason = z.enum(['cancellation', 'change', 'pickup_fee', 'staff']);
export type RefundReason = z.infer<typeof refundReason>;

export const ledgerEntrySchema = z.object({
  id,
  kind: z.enum(['charge', 'refund']),
  amountCents: cents,
  reason: z.union([chargeReason, refundReason]),
  note: z.string().nullable().describe('Why a refund is less than its line'),
  paymentMethodRef: z.string().nullable(),
  pending: z.boolean().describe('A refund that the processor has not confirmed yet'),
  createdAt: instant,
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

export const refundSchema = z.object({
  amountCents: cents,
  state: z.enum(['pending', 'refunded']).describe('refunded only once the processor has confirmed all of it'),
});
export type Refund = z.infer<typeof refundSchema>;

/** On every trip and order. */
export const paymentsField = z.array(ledgerEntrySchema).describe('Each charge and refund, oldest first');
