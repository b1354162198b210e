import type { Product } from '@luggage/core';
import type { Services } from '../../services';
import { bagModels } from './tables';

const IN_STOCK = { depositCents: null, isPreorder: false, estShipDate: null, active: true };

const CATALOGUE: Omit<Product, 'id'>[] = [
  {
    ...IN_STOCK,
    sku: 'S1-WEEKENDER',
    series: 'I',
    name: 'Weekender 22',
    description: 'A soft-sided bag for three or four days away.',
    lengthIn: 22,
    widthIn: 14,
    heightIn: 9,
    emptyWeightLb: 4.5,
    priceCents: 14_900,
  },
  {
    ...IN_STOCK,
    sku: 'S1-VOYAGER',
    series: 'I',
    name: 'Voyager 28',
    description: 'Two weeks of clothes, under every size surcharge.',
    lengthIn: 28,
    widthIn: 18,
    heightIn: 12,
    emptyWeightLb: 7,
    priceCents: 21_900,
  },
];

/** Fills an empty catalogue. After that it is the operator's. */
export async function seedCatalogue({ db }: Services): Promise<void> {
  if ((await db.orm.$count(bagModels)) > 0) return;
  const id = (at: number): string => `00000000-0000-7000-8000-${String(at + 1).padStart(12, '0')}`;
  await db.orm.insert(bagModels).values(CATALOGUE.map((product, at) => ({ ...product, id: id(at) })));
}
