import { createHmac } from 'node:crypto';
import { counted } from '@luggage/core';
import { eq, lt, sql } from 'drizzle-orm';
import { Refusal } from '../../errors';
import type { Services } from '../../services';
import { rateCounts } from './tables';

export interface RateLimit {
  /** Completes "Too many …". */
  what: string;
  most: number;
  minutes: number;
}

/** A keyed hash, so that no table of limits holds an e-mail or network address. */
export function fingerprint({ secret }: Services, text: string): string {
  return createHmac('sha256', secret).update(`fingerprint\n${text}`).digest('base64url');
}

function keyOf(services: Services, limit: RateLimit, who: string): string {
  return fingerprint(services, `${limit.what}\n${who}`);
}

/** Counts one use, across all processes, and refuses it past the limit. */
export async function spend(services: Services, limit: RateLimit, who: string): Promise<void> {
  if (!services.settings.rateLimits) return;
  const lapsed = sql`${rateCounts.resetsAt} <= now()`;
  const resetsAt = sql`now() + make_interval(mins => ${limit.minutes})`;
  const [row] = await services.db.orm
    .insert(rateCounts)
    .values({ key: keyOf(services, limit, who), count: 1, resetsAt })
    .onConflictDoUpdate({
      target: rateCounts.key,
      set: {
        count: sql`case when ${lapsed} then 1 else ${rateCounts.count} + 1 end`,
        resetsAt: sql`case when ${lapsed} then ${resetsAt} else ${rateCounts.resetsAt} end`,
      },
    })
    .returning();
  if (!row || row.count <= limit.most) return;
  const wait = counted(Math.max(1, Math.ceil((row.resetsAt.getTime() - Date.now()) / 60_000)), 'minute');
  const message = `Too many ${limit.what}: the limit is ${limit.most} in ${limit.minutes} minutes. Try again in ${wait}`;
  throw new Refusal(429, 'rate_limited', message);
}

/** Uncounts one use. */
export async function giveBack(services: Services, limit: RateLimit, who: string): Promise<void> {
  await services.db.orm
    .update(rateCounts)
    .set({ count: sql`greatest(${rateCounts.count} - 1, 0)` })
    .where(eq(rateCounts.key, keyOf(services, limit, who)));
}

export async function forgive(services: Services, limit: RateLimit, who: string): Promise<void> {
  if (!services.settings.rateLimits) return;
  await services.db.orm.delete(rateCounts).where(eq(rateCounts.key, keyOf(services, limit, who)));
}

export async function dropLapsedCounts({ db }: Services): Promise<void> {
  await db.orm.delete(rateCounts).where(lt(rateCounts.resetsAt, sql`now()`));
}
