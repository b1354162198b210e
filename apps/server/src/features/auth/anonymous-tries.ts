import { and, eq, lt, sql } from 'drizzle-orm';
import type { Services } from '../../services';
import { users } from '../../users/tables';
import { hasEmail } from '../../users/users';
import { fingerprint, forgive, giveBack, spend, type RateLimit } from './rate-limits';
import { knownNetworks } from './tables';

const KNOWN_FOR_DAYS = 365;

/** Someone who is not signed in can be told apart only by the address that they name and where they call from. */
export interface Asker {
  email: string;
  network: string;
}

export interface TryLimits {
  /** Completes "Too many …". */
  what: string;
  minutes: number;
  /** For one address from one network. Whoever is past it uses up nothing of the other two. */
  perAsker: number;
  /** Bounds one network's tries at many addresses. */
  perNetwork: number;
  /** Bounds many networks' tries at one address. */
  perAddress: number;
}

type Count = [limit: RateLimit, who: string];

function ownCount({ what, minutes, perAsker }: TryLimits, { email, network }: Asker): Count {
  return [{ what, minutes, most: perAsker }, `${email} ${network}`];
}

function sharedCounts({ what, minutes, perNetwork, perAddress }: TryLimits, asker: Asker): Count[] {
  return [
    [{ what: `${what} from this network`, minutes, most: perNetwork }, asker.network],
    [{ what: `${what} for this address`, minutes, most: perAddress }, asker.email],
  ];
}

async function isKnown(services: Services, { email, network }: Asker): Promise<boolean> {
  const found = await services.db.orm
    .select({ id: users.id })
    .from(users)
    .innerJoin(knownNetworks, eq(knownNetworks.userId, users.id))
    .where(and(hasEmail(email), eq(knownNetworks.networkHash, fingerprint(services, network))));
  return found.length > 0;
}

/**
 * Counts a try, and refuses it past a limit. The limits that people share do not apply on a network from which the
 * account has signed in before. Returns a function that takes the try back, for when it turns out to be right.
 */
export async function spendTry(
  services: Services,
  limits: TryLimits,
  asker: Asker,
): Promise<() => Promise<void>> {
  if (!services.settings.rateLimits) return () => Promise.resolve();
  await spend(services, ...ownCount(limits, asker));
  const shared = (await isKnown(services, asker)) ? [] : sharedCounts(limits, asker);
  for (const count of shared) await spend(services, ...count);
  return async () => {
    await forgiveTries(services, limits, asker);
    for (const count of shared) await giveBack(services, ...count);
  };
}

export function forgiveTries(services: Services, limits: TryLimits, asker: Asker): Promise<void> {
  return forgive(services, ...ownCount(limits, asker));
}

export async function rememberNetwork(services: Services, userId: string, network: string): Promise<void> {
  if (!services.settings.rateLimits) return;
  const seenAt = new Date();
  await services.db.orm
    .insert(knownNetworks)
    .values({ userId, networkHash: fingerprint(services, network), seenAt })
    .onConflictDoUpdate({ target: [knownNetworks.userId, knownNetworks.networkHash], set: { seenAt } });
}

/** After a reset, since whoever had the old password may have signed in from some of them. */
export async function forgetNetworks({ db }: Services, userId: string): Promise<void> {
  await db.orm.delete(knownNetworks).where(eq(knownNetworks.userId, userId));
}

export async function dropOldNetworks({ db }: Services): Promise<void> {
  const oldest = sql`now() - make_interval(days => ${KNOWN_FOR_DAYS})`;
  await db.orm.delete(knownNetworks).where(lt(knownNetworks.seenAt, oldest));
}
