import type { Services } from '../../services';
import { taxRates } from './tables';

export function listTaxRates({ db }: Services): Promise<(typeof taxRates.$inferSelect)[]> {
  return db.orm.select().from(taxRates).orderBy(taxRates.state);
}

/** A rate that is left out stays as it is. */
export function saveTaxRate(
  { db }: Services,
  rate: typeof taxRates.$inferInsert,
): Promise<(typeof taxRates.$inferSelect)[]> {
  return db.orm
    .insert(taxRates)
    .values(rate)
    .onConflictDoUpdate({ target: taxRates.state, set: rate })
    .returning();
}
