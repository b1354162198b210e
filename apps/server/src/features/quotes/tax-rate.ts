import { eq } from 'drizzle-orm';
import { statement, type Given } from '../../db/statement';
import type { Services } from '../../services';
import { taxRates } from '../taxes/tables';

const findRate = statement((orm, given: Given<{ state: string }>) =>
  orm
    .select({ ppm: taxRates.shippingPpm })
    .from(taxRates)
    .where(eq(taxRates.state, given('state'))),
);

/** The operator's tax on shipping from this state, in parts per million. */
export async function shippingTaxPpm({ db }: Services, state: string): Promise<number> {
  const [rate] = await findRate(db, { state });
  return rate?.ppm ?? 0;
}
