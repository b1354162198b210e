import type { Ledger } from '@luggage/core';
import { bigint, integer, jsonb, text } from 'drizzle-orm/pg-core';
import { provider } from '../../db/columns';

export type HoldState = Ledger['payments'][number]['state'];

export const processorHolds = provider.table('holds', {
  reference: text().primaryKey(),
  sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
  amountCents: integer().notNull(),
  state: text().$type<HoldState>().notNull(),
  refusal: text(),
  refundedCents: integer().notNull().default(0),
  // Whether each refund was accepted, by its reference. In this row, so that one row lock orders them all.
  refunds: jsonb().$type<Record<string, boolean>>().notNull().default({}),
});
