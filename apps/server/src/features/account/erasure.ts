import { randomUUID } from 'node:crypto';
import { addMinutes } from '@luggage/core';
import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import { attempts } from '../../checkout/tables';
import { mails } from '../../mail/tables';
import type { Services } from '../../services';
import { staffTasks } from '../../staff-queue/tables';
import { signIns, users } from '../../users/tables';
import { addresses } from '../addresses/tables';
import { ownedBags } from '../bags/tables';
import { passkeyHandoffs, passkeys } from '../passkeys/tables';
import { eraseOrders } from '../shop/erasure';
import { eraseTrips } from '../trips/erasure';
import { mailedCodes, strayMails } from './tables';

const USERS_OWN = [addresses, ownedBags, staffTasks, signIns, mailedCodes, passkeys, passkeyHandoffs];
const ACCOUNTS_PER_SWEEP = 100;
/** Far longer than one try at sending a mail can last. */
const STRAY_MAIL_MINUTES = 5;

/** The files go before the commit, so a crash leaves the rows that name them. */
async function eraseMails({ db, jobs, mailer, clock }: Services, userId: string): Promise<void> {
  const erased = await db.orm
    .delete(mails)
    .where(eq(mails.userId, userId))
    .returning({ id: mails.id, status: mails.status });
  const unsent = erased.filter(({ status }) => status !== 'sent').map(({ id }) => id);
  await jobs.drop('send-mail', unsent);
  const forgetAt = addMinutes(clock.now(), STRAY_MAIL_MINUTES);
  if (unsent.length > 0) await db.orm.insert(strayMails).values(unsent.map((id) => ({ id, forgetAt })));
  await mailer.forget(erased.map(({ id }) => id));
}

/** Parcels, labels and scans go with their trip. Payments, orders and the blanked user stay: they name nobody. */
function erase(services: Services, userId: string): Promise<void> {
  const { orm } = services.db;
  return services.db.transaction(async () => {
    // The second pass, minutes later, catches whatever a request that was already in hand went on to write.
    const eraseAfter = sql`case when ${users.email} <> '' then ${users.eraseAfter} end`;
    await orm
      .update(users)
      .set({
        email: '',
        name: '',
        passwordHash: '',
        authSubject: randomUUID(),
        role: 'traveller',
        eraseAfter,
      })
      .where(eq(users.id, userId));
    await orm.delete(attempts).where(eq(attempts.userId, userId));
    await eraseTrips(services, userId);
    await eraseOrders(services, userId);
    // After trips and orders, whose own work can queue mail.
    await eraseMails(services, userId);
    for (const table of USERS_OWN) await orm.delete(table).where(eq(table.userId, userId));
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

export function forgetStrayMails({ db, mailer, clock }: Services): Promise<void> {
  return db.transaction(async () => {
    const due = await db.orm.delete(strayMails).where(lte(strayMails.forgetAt, clock.now())).returning();
    await mailer.forget(due.map(({ id }) => id));
  });
}
