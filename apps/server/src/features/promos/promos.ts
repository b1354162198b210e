import { PROMO_REFUSALS, promoRefusal, type Promo, type PromoRefusal } from '@luggage/core';
import { and, eq, gt, lt, sql, type SQL } from 'drizzle-orm';
import { Refusal } from '../../errors';
import type { Services } from '../../services';
import { promoCodes, promoUses, type PromoRow } from './tables';

function refusal(code: PromoRefusal): Refusal {
  return new Refusal(422, code, PROMO_REFUSALS[code], { promoCode: PROMO_REFUSALS[code] });
}

const usesOf = (userId: string, code: string): SQL | undefined =>
  and(eq(promoUses.code, code), eq(promoUses.userId, userId));

/** The code's terms, or the reason why it cannot be used. */
export async function usablePromo(
  { db, clock }: Services,
  userId: string,
  code: string,
  usedFor: 'trip' | 'shop',
): Promise<PromoRow> {
  const [promo] = await db.orm.select().from(promoCodes).where(eq(promoCodes.code, code));
  if (!promo) throw refusal('promo_unknown');
  const reason = promoRefusal(promo, usedFor, clock.now());
  if (reason) throw refusal(reason);
  if (promo.usesPerUser !== null) {
    const [own] = await db.orm.select().from(promoUses).where(usesOf(userId, code));
    if (own && own.count >= promo.usesPerUser) throw refusal('promo_used_by_you');
  }
  return promo;
}

/** Inside a transaction. The increment is conditional, so that racing buyers cannot overdraw a code. */
export async function takePromoUse({ db }: Services, userId: string, code: string | null): Promise<void> {
  if (!code) return;
  const [taken] = await db.orm
    .update(promoCodes)
    .set({ usedCount: sql`${promoCodes.usedCount} + 1` })
    .where(and(eq(promoCodes.code, code), lt(promoCodes.usedCount, promoCodes.maxUses)))
    .returning({ usesPerUser: promoCodes.usesPerUser });
  if (!taken) throw refusal('promo_used_up');
  const [own] = await db.orm
    .insert(promoUses)
    .values({ code, userId, count: 1 })
    .onConflictDoUpdate({
      target: [promoUses.code, promoUses.userId],
      set: { count: sql`${promoUses.count} + 1` },
    })
    .returning();
  if (own && own.count > (taken.usesPerUser ?? Infinity)) throw refusal('promo_used_by_you');
}

export async function returnPromoUse({ db }: Services, userId: string, code: string | null): Promise<void> {
  if (!code) return;
  await db.orm
    .update(promoCodes)
    .set({ usedCount: sql`${promoCodes.usedCount} - 1` })
    .where(and(eq(promoCodes.code, code), gt(promoCodes.usedCount, 0)));
  await db.orm
    .update(promoUses)
    .set({ count: sql`${promoUses.count} - 1` })
    .where(and(usesOf(userId, code), gt(promoUses.count, 0)));
}

/** Creates a code or changes its terms. An existing code keeps its count of uses. */
export async function savePromo({ db }: Services, { usedCount, ...terms }: Promo): Promise<void> {
  const set = {
    ...terms,
    percentOff: terms.percentOff ?? null,
    amountOffCents: terms.amountOffCents ?? null,
    usesPerUser: terms.usesPerUser ?? null,
  };
  await db.orm
    .insert(promoCodes)
    .values({ ...set, usedCount })
    .onConflictDoUpdate({ target: promoCodes.code, set });
}
