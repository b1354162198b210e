import { randomUUID } from 'node:crypto';
import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import { attempts, spentKeys } from '../../checkout/tables';
import { keptAnswers } from '../../http/tables';
import type { Services } from '../../services';
import { knownNetworks, mailedCodes } from '../auth/tables';
import { signIns, users } from '../../users/tables';
import { addresses } from '../addresses/tables';
import { ownedBags } from '../bags/tables';
import { passkeyHandoffs, passkeys } from '../passkeys/tables';
import { promoUses } from '../promos/tables';
import { eraseOrders } from '../shop/erasure';
import { eraseTrips } from '../trips/erasure';
import { eraseMails } from './mail-erasure';

const USERS_OWN = [
  spentKeys,
  promoUses,
  keptAnswers,
  addresses,
  ownedBags,
  signIns,
  knownNetworks,
  mailedCodes,
  passkeys,
  passkeyHandoffs,
];
const ACCOUNTS_PER_SWEEP = 100;

/** Parcels, labels, scans, copies and links go with their trip. Payments, orders and the blanked user stay: they name nobody. */
function erase(services: Services, userId: string): Promise<void> {
  const { orm } = services.db;
  return services.db.transaction(async () => {
    const blank = { email: '', name: '', passwordHash: '', role: 'traveller' } as const;
    const [before] = await orm.select().from(users).where(eq(users.id, userId)).for('no key update');
    await orm
      .update(users)
      .set({ ...blank, authSubject: randomUUID() })
      .where(eq(users.id, userId));
    await orm.delete(attempts).where(eq(attempts.userId, userId));
    await eraseTrips(services, userId);
    await eraseOrders(services, userId);
    // After trips and orders, whose own work can queue mail.
    const { someLeft } = await eraseMails(services, userId);
    for (const table of USERS_OWN) await orm.delete(table).where(eq(table.userId, userId));
    // The second pass, minutes later, catches whatever a request that was already in hand went on to write.
    const isSecondPass = before?.email === '';
    if (isSecondPass && !someLeft)
      await orm.update(users).set({ eraseAfter: null }).where(eq(users.id, userId));
  });
}

/** Claiming an account sets the time of its next pass, so one that fails is retried and holds up no other. */
export async function eraseDeletedAccounts(services: Services): Promise<void> {
  const { db, background } = services;
  const isDue = lte(users.eraseAfter, sql`now()`);
  const due = db.orm.select({ id: users.id }).from(users).where(isDue).limit(ACCOUNTS_PER_SWEEP);
  const claimed = await db.orm
    .update(users)
    .set({ eraseAfter: sql`now() + interval '5 minutes'` })
    .where(and(inArray(users.id, due), isDue))
    .returning({ id: users.id });
  for (const { id } of claimed) await background.run('Erasing an account', () => erase(services, id));
}
