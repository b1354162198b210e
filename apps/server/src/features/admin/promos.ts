import { addDays, dateIn, type Promo } from '@luggage/core';
import { eq, sql } from 'drizzle-orm';
import { notFound } from '../../errors';
import type { Services } from '../../services';
import { promoCodes } from '../promos/tables';

export function listPromos({ db }: Services): Promise<Promo[]> {
  return db.orm.select().from(promoCodes).orderBy(promoCodes.code);
}

export async function findPromo({ db }: Services, code: string): Promise<Promo | undefined> {
  const [promo] = await db.orm.select().from(promoCodes).where(eq(promoCodes.code, code));
  return promo;
}

/** The code stays, with its count of uses, so that whoever types it hears "Code expired". */
export async function endPromo({ db, clock }: Services, code: string): Promise<Promo> {
  const yesterday = addDays(dateIn(clock.now(), 'America/Los_Angeles'), -1);
  const [promo] = await db.orm
    .update(promoCodes)
    .set({ validUntil: sql`least(${promoCodes.validUntil}, ${yesterday})` })
    .where(eq(promoCodes.code, code))
    .returning();
  if (!promo) throw notFound('promo code');
  return promo;
}
