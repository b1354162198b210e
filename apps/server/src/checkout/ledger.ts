// What was charged and refunded, for trips and orders alike. Every sum of money paid comes from here.
import { netPaidCents, sum, type LedgerEntry, type Refund } from '@luggage/core';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { jsonRow } from '../db/json-row';
import { rowInserter, statement, type Given } from '../db/statement';
import { newId } from '../ids';
import type { Services } from '../services';
import type { Charge } from './charge';
import { ledger, type LedgerRow, type Subject } from './tables';

const insertEntries = rowInserter(ledger);

const findEntries = statement((orm, given: Given<{ subjectIds: readonly string[] }>) =>
  orm
    .select()
    .from(ledger)
    .where(sql`${ledger.subjectId} = any(${given('subjectIds')}::uuid[]) and state <> 'failed'`)
    .orderBy(ledger.id),
);

/** Oldest first, without the charges that failed. */
export function entriesOf({ db }: Services, subjectIds: readonly string[]): Promise<LedgerRow[]> {
  return findEntries(db, { subjectIds });
}

const ENTRY = jsonRow(getTableColumns(ledger));

/** The same, as a column of a query on trips or orders. */
export function entriesColumn(subjectId: SQL): SQL<LedgerRow[]> {
  return sql`(select coalesce(json_agg(${ENTRY.json} order by id), '[]')
    from ledger where subject_id = ${subjectId} and state <> 'failed')`.mapWith((rows: unknown[][]) =>
    rows.map(ENTRY.read),
  );
}

export function centsOf(entries: readonly LedgerRow[], kind: LedgerRow['kind']): number {
  return sum(entries.filter((entry) => entry.kind === kind).map((entry) => entry.amountCents));
}

/** Every refund as one, with any that is owed but cannot be sent yet. */
export function refundOf(entries: readonly LedgerRow[], heldCents = 0): Refund | null {
  const amountCents = centsOf(entries, 'refund') + heldCents;
  if (amountCents === 0) return null;
  return {
    amountCents,
    state: heldCents > 0 || entries.some(({ state }) => state === 'pending') ? 'pending' : 'refunded',
  };
}

export function toLedgerEntry(row: LedgerRow): LedgerEntry {
  const { id, kind, amountCents, reason, note, paymentMethodRef, state, createdAt } = row;
  return {
    id,
    kind,
    amountCents,
    reason,
    note,
    paymentMethodRef,
    pending: state === 'pending',
    createdAt: createdAt.toISOString(),
  };
}

/** A payment has its attempt's id. Without the processor's own id for it, it is recorded as failed. */
export function recordCharge(
  { db, clock }: Services,
  payment: Omit<Subject, 'subjectId'> & Pick<LedgerRow, 'paymentId' | 'processorId'>,
  { request, entries }: Charge,
): Promise<void> {
  return insertEntries(
    db,
    entries.map((entry) => ({
      ...payment,
      ...entry,
      id: newId(),
      kind: 'charge',
      state: payment.processorId ? 'done' : 'failed',
      paymentMethodRef: request.paymentMethodRef,
      note: null,
      createdAt: clock.now(),
    })),
  );
}

export type RefundWanted = Pick<LedgerRow, 'amountCents' | 'reason' | 'note'>;

/** Spreads a refund over the subject's payments, newest first, and never past what remains of each. */
export async function recordRefund(
  services: Services,
  subjectId: string,
  wanted: RefundWanted,
): Promise<LedgerRow[]> {
  const entries = await entriesOf(services, [subjectId]);
  const refunds: LedgerRow[] = [];
  for (const charge of entries.filter(({ kind }) => kind === 'charge').reverse()) {
    const remaining = netPaidCents(entries.filter(({ paymentId }) => paymentId === charge.paymentId));
    const amountCents = Math.min(remaining, wanted.amountCents - centsOf(refunds, 'refund'));
    if (amountCents <= 0) continue;
    refunds.push({
      ...charge,
      ...wanted,
      amountCents,
      id: newId(),
      kind: 'refund',
      state: 'pending',
      createdAt: services.clock.now(),
    });
  }
  await insertEntries(services.db, refunds);
  return refunds;
}

export async function confirmRefund({ db }: Services, id: string): Promise<void> {
  await db.orm
    .update(ledger)
    .set({ state: 'done' })
    .where(and(eq(ledger.id, id), eq(ledger.kind, 'refund')));
}
