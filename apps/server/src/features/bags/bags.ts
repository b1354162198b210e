import { LIMITS, type OwnedBag, type Page, type Product } from '@luggage/core';
import { and, desc, eq, gt, lt, ne, sql } from 'drizzle-orm';
import { idsBelow, PAGE_PROBE, toPage } from '../../db/paging';
import { invalid, notFound } from '../../errors';
import { newId } from '../../ids';
import type { Services } from '../../services';
import { bagModels, ownedBags } from './tables';

function toOwnedBag(
  { id, userId, bagModelId, quantity, addedAt }: typeof ownedBags.$inferSelect,
  model: Product,
): OwnedBag {
  return { id, userId, bagModelId, quantity, addedAt: addedAt.toISOString(), model };
}

/** In the order in which they were added to the catalogue. */
export async function listProducts({ db }: Services, cursor?: string): Promise<Page<Product>> {
  const onSale = and(eq(bagModels.active, true), cursor ? gt(bagModels.id, cursor) : undefined);
  return toPage(await db.orm.select().from(bagModels).where(onSale).orderBy(bagModels.id).limit(PAGE_PROBE));
}

export async function listOwnedBags(
  { db }: Services,
  userId: string,
  cursor?: string,
): Promise<Page<OwnedBag>> {
  const rows = await db.orm
    .select({ owned: ownedBags, model: bagModels })
    .from(ownedBags)
    .innerJoin(bagModels, eq(bagModels.id, ownedBags.bagModelId))
    .where(and(eq(ownedBags.userId, userId), lt(ownedBags.id, idsBelow(cursor))))
    .orderBy(desc(ownedBags.id))
    .limit(PAGE_PROBE);
  return toPage(rows.map(({ owned, model }) => toOwnedBag(owned, model)));
}

export async function addOwnedBag(
  { db, clock }: Services,
  userId: string,
  bag: Pick<OwnedBag, 'bagModelId' | 'quantity'>,
): Promise<OwnedBag> {
  const [model] = await db.orm
    .select()
    .from(bagModels)
    .where(and(eq(bagModels.id, bag.bagModelId), ne(bagModels.series, 'accessory')));
  if (!model) throw invalid({ bagModelId: 'Choose one of our bags' });
  const quantity = sql`${ownedBags.quantity} + ${bag.quantity}`;
  const [owned] = await db.orm
    .insert(ownedBags)
    .values({ ...bag, id: newId(), userId, addedAt: clock.now() })
    .onConflictDoUpdate({
      target: [ownedBags.userId, ownedBags.bagModelId],
      set: { quantity },
      setWhere: sql`${quantity} <= ${LIMITS.ownedBagsPerModel}`,
    })
    .returning();
  if (!owned)
    throw invalid({
      quantity: `You can list at most ${LIMITS.ownedBagsPerModel} of one model, counting those already listed`,
    });
  return toOwnedBag(owned, model);
}

export async function setOwnedBagQuantity(
  { db }: Services,
  userId: string,
  id: string,
  quantity: number,
): Promise<OwnedBag> {
  const [row] = await db.orm
    .update(ownedBags)
    .set({ quantity })
    .from(bagModels)
    .where(and(eq(ownedBags.id, id), eq(ownedBags.userId, userId), eq(bagModels.id, ownedBags.bagModelId)))
    .returning({ owned: ownedBags, model: bagModels });
  if (!row) throw notFound('bag');
  return toOwnedBag(row.owned, row.model);
}

export async function removeOwnedBag({ db }: Services, userId: string, id: string): Promise<void> {
  const removed = await db.orm
    .delete(ownedBags)
    .where(and(eq(ownedBags.id, id), eq(ownedBags.userId, userId)))
    .returning({ id: ownedBags.id });
  if (removed.length === 0) throw notFound('bag');
}
