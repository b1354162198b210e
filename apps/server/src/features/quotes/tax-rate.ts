import { sql } from 'drizzle-orm';
import { batched } from '../../db/batched';
import { statement, type Given } from '../../db/statement';
import type { Services } from '../../services';
import { taxRates } from '../taxes/tables';

const findRates = statement((orm, given: Given<{ states: readonly string[] }>) =>
  orm
    .select()
    .from(taxRates)
    .where(sql`${taxRates.state} = any(${given('states')}::text[])`),
);

const findRate = batched(async (db, states: readonly string[]) => {
  const rates = await findRates(db, { states });
  return states.map((wanted) => rates.find(({ state }) => state === wanted)?.shippingPpm ?? 0);
});

/** The operator's tax on shipping from this state, in parts per million. */
export function shippingTaxPpm({ db }: Services, state: string): Promise<number> {
  return findRate(db, state);
}
