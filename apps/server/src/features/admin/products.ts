import { formatCents, LIMITS, longestFirst, sizeProblem, type Product } from '@luggage/core';
import { eq } from 'drizzle-orm';
import { conflict, invalid, notFound } from '../../errors';
import { newId } from '../../ids';
import type { Services } from '../../services';
import { bagModels } from '../bags/tables';

export type ProductTerms = Omit<Product, 'id' | 'sku' | 'isPreorder'>;

function shippingProblem(bag: ProductTerms): string | null {
  if (longestFirst(bag)[0] > LIMITS.maxSideIn) return `No side of a bag may be over ${LIMITS.maxSideIn} in`;
  if (bag.emptyWeightLb >= LIMITS.maxWeightLb)
    return `An empty bag must weigh less than ${LIMITS.maxWeightLb} lb`;
  return sizeProblem(bag);
}

function preorderProblem({ series, priceCents, depositCents, estShipDate }: ProductTerms): string | null {
  if (series !== 'II')
    return depositCents === null && estShipDate === null
      ? null
      : 'Only Series II bags are pre-orders, with a deposit and a ship date';
  if (depositCents === null || estShipDate === null)
    return 'A Series II bag is a pre-order, so it needs a deposit and a ship date';
  return depositCents < priceCents
    ? null
    : `The deposit must be less than the price, ${formatCents(priceCents)}`;
}

function checked(terms: ProductTerms): ProductTerms & Pick<Product, 'isPreorder'> {
  const problem = (terms.series === 'accessory' ? null : shippingProblem(terms)) ?? preorderProblem(terms);
  if (problem) throw invalid({ product: problem });
  return { ...terms, isPreorder: terms.series === 'II' };
}

/** Retired ones too. */
export function listCatalogue({ db }: Services): Promise<Product[]> {
  return db.orm.select().from(bagModels).orderBy(bagModels.id);
}

export async function addProduct({ db }: Services, sku: string, terms: ProductTerms): Promise<Product> {
  const [product] = await db.orm
    .insert(bagModels)
    .values({ ...checked(terms), id: newId(), sku })
    .onConflictDoNothing()
    .returning();
  if (!product) throw conflict('sku_taken', `There is already a product with the SKU ${sku}`);
  return product;
}

/** Orders and trips keep their own copies, so only the ship date of a waiting pre-order changes with it. */
export function changeProduct(
  { db }: Services,
  sku: string,
  changes: Partial<ProductTerms>,
): Promise<Product> {
  return db.transaction(async () => {
    const [before] = await db.orm.select().from(bagModels).where(eq(bagModels.sku, sku)).for('no key update');
    if (!before) throw notFound('product');
    const series = changes.series ?? before.series;
    if ((series === 'accessory') !== (before.series === 'accessory'))
      throw conflict(
        'series_fixed',
        'A bag can’t become an accessory, or an accessory a bag. Add a new product',
      );
    const inStock = series !== 'II' && { depositCents: null, estShipDate: null };
    const terms = checked({ ...before, ...inStock, ...changes });
    await db.orm.update(bagModels).set(terms).where(eq(bagModels.id, before.id));
    return { ...before, ...terms };
  });
}
