import { PROMO_REFUSALS, promoRefusal, type Promo, type PromoRefusal } from '@luggage/core';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { Refusal } from '../../errors';
import type { Services } from '../../services';
import { promoCodes, type PromoRow } from './tables';

function refusal(code: PromoRefusal): Refusal {
  return new Refusal(422, code, PROMO_REFUSALS[code], { promoCode: PROMO_REFUSALS[code] });
}

/** The code's terms, or the reason why it cannot be used. */
export async function usablePromo(
  { db, clock }: Services,
  code: string,
  usedFor: 'trip' | 'shop',
): Promise<PromoRow> {
  const [promo] = await db.orm.select().from(promoCodes).where(eq(promoCodes.code, code));
  if (!promo) throw refusal('promo_unknown');
  const reason = promoRefusal(promo, usedFor, clock.now());
  if (reason) throw refusal(reason);
  return promo;
}

/** One conditional increment, so that racing buyers cannot overdraw a code. */
export async function takePromoUse({ db }: Services, code: string | null): Promise<void> {
  if (!code) return;
  const taken = await db.orm
    .update(promoCodes)
    .set({ usedCount: sql`${promoCodes.usedCount} + 1` })
    .where(and(eq(promoCodes.code, code), lt(promoCodes.usedCount, promoCodes.maxUses)))
    .returning({ code: promoCodes.code });
  if (taken.length === 0) throw refusal('promo_used_up');
}

export async function returnPromoUse({ db }: Services, code: string | null): Promise<void> {
  if (!code) return;
  await db.orm
    .update(promoCodes)
    .set({ usedCount: sql`${promoCodes.usedCount} - 1` })
    .where(and(eq(promoCodes.code, code), gt(promoCodes.usedCount, 0)));
}

/** Creates a code or changes its terms. An existing code keeps its count of uses. */
export async function savePromo({ db }: Services, { usedCount, ...terms }: Promo): Promise<void> {
  const set = {
    ...terms,
    percentOff: terms.percentOff ?? null,
    amountOffCents: terms.amountOffCents ?? null,
  };
  await db.orm
    .insert(promoCodes)
    .values({ ...set, usedCount })
    .onConflictDoUpdate({ target: promoCodes.code, set });
}
