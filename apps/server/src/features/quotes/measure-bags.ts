import { sizeProblem, type Bag, type ParcelInput } from '@luggage/core';
import { and, ne, sql } from 'drizzle-orm';
import { statement, type Given } from '../../db/statement';
import { invalid } from '../../errors';
import type { Services } from '../../services';
import { bagModels } from '../bags/tables';

const findModels = statement((orm, given: Given<{ ids: string[] }>) =>
  orm
    .select({
      id: bagModels.id,
      lengthIn: bagModels.lengthIn,
      widthIn: bagModels.widthIn,
      heightIn: bagModels.heightIn,
    })
    .from(bagModels)
    .where(and(sql`${bagModels.id} = any(${given('ids')}::uuid[])`, ne(bagModels.series, 'accessory'))),
);

/** An app bag takes its model's sizes, and is always covered. */
export async function measureBags({ db }: Services, inputs: ParcelInput[]): Promise<Bag[]> {
  const ids = inputs.flatMap((input) => (input.kind === 'app_bag' ? [input.bagModelId] : []));
  const models = ids.length > 0 ? await findModels(db, { ids }) : [];
  return inputs.map((input, at) => {
    if (input.kind === 'own') return { bagModelId: null, ...input };
    const model = models.find(({ id }) => id === input.bagModelId);
    const problem = model ? sizeProblem(model) : 'This is not one of our bags';
    if (!model || problem) throw invalid({ [`parcels.${at}.bagModelId`]: problem ?? '' });
    const { id, ...sides } = model;
    return { ...input, ...sides, packaging: null, coverage: true };
  });
}
