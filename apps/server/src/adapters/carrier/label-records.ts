// The carrier's record of each label. A trip's bags are asked about side by side, so they share their statements.
import { and, eq, isNull, sql } from 'drizzle-orm';
import { batched, batchedWrite } from '../../db/batched';
import { asTable, rowsStatement, statement, type Given } from '../../db/statement';
import {
  carrierLabels as labels,
  carrierPickups as pickups,
  type LabelRecord,
  type PickupRecord,
} from './tables';

const AS_BOUGHT = [
  'reference',
  'trackingNumber',
  'fromZip',
  'toZip',
  'serviceCode',
  'shipDate',
  'collection',
  'createdAt',
] as const;

/** Gives the first label that was bought under its reference. */
export const recordLabel = batchedWrite(
  'reference',
  rowsStatement((orm, rows: Given<Pick<LabelRecord, (typeof AS_BOUGHT)[number]>>[]) =>
    orm
      .insert(labels)
      .values(rows.map((given) => given.columns(labels, AS_BOUGHT)))
      // Unlike "do nothing", this waits for a simultaneous first call and returns its row.
      .onConflictDoUpdate({ target: labels.reference, set: { reference: sql`excluded.reference` } })
      .returning({ reference: labels.reference, trackingNumber: labels.trackingNumber }),
  ),
);

/** Gives nothing if the label has been scanned. */
export const recordVoid = batchedWrite(
  'reference',
  rowsStatement((orm, rows: Given<Pick<LabelRecord, 'reference' | 'voidedAt'>>[]) => {
    const { from, columns } = asTable(rows, labels, ['reference', 'voidedAt']);
    return orm
      .update(labels)
      .set({ voidedAt: sql`coalesce(${labels.voidedAt}, ${columns.voidedAt})` })
      .from(from)
      .where(and(eq(labels.reference, columns.reference), sql`${labels.scans} = '[]'`))
      .returning({ reference: labels.reference });
  }),
);

const findWithPickups = statement((orm, given: Given<{ trackingNumbers: readonly string[] }>) =>
  orm
    .select({ label: labels, pickup: pickups })
    .from(labels)
    .leftJoin(
      pickups,
      and(sql`${pickups.labelReferences} @> array[${labels.reference}]`, isNull(pickups.refusal)),
    )
    .where(sql`${labels.trackingNumber} = any(${given('trackingNumbers')}::text[])`)
    .orderBy(pickups.sequence),
);

/** By tracking number, with the pickups that were to take it, oldest first. */
export const findLabel = batched(async (db, trackingNumbers: readonly string[]) => {
  const found = await findWithPickups(db, { trackingNumbers });
  return trackingNumbers.map((wanted): [LabelRecord, PickupRecord[]] | undefined => {
    const rows = found.filter(({ label }) => label.trackingNumber === wanted);
    return rows[0] && [rows[0].label, rows.flatMap((row) => row.pickup ?? [])];
  });
});
