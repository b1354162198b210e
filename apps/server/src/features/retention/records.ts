import { addMinutes } from '@luggage/core';
import { and, eq, inArray, isNull, lt, ne, notExists, or, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { attempts, spentKeys } from '../../checkout/tables';
import { KEPT_DAYS } from '../../kept-days';
import { mails } from '../../mail/tables';
import type { Services } from '../../services';
import { staffTasks } from '../../staff-queue/tables';
import { staffActions } from '../admin/tables';
import { supportMail } from '../support/support';

const BATCH = 500;

interface Purge {
  table: typeof attempts | typeof mails | typeof staffTasks | typeof staffActions;
  /** The indexed column that a row's age counts from. */
  since: PgColumn;
  days: number;
  only?: SQL;
  /** Runs in each batch's transaction, just before its rows go. */
  before?: (ids: string[]) => Promise<unknown>;
}

async function purge(
  { db, clock, background }: Services,
  { table, since, days, only, before }: Purge,
): Promise<void> {
  const isDue = and(lt(since, addMinutes(clock.now(), -days * 24 * 60)), only);
  for (let purged = BATCH; purged === BATCH && !background.stopping;) {
    purged = await db.transaction(async () => {
      const due = await db.orm
        .select({ id: table.id })
        .from(table)
        .where(isDue)
        .orderBy(since)
        .limit(BATCH)
        .for('update', { skipLocked: true });
      const ids = due.map(({ id }) => id);
      if (ids.length === 0) return 0;
      await before?.(ids);
      await db.orm.delete(table).where(inArray(table.id, ids));
      return ids.length;
    });
  }
}

function oldAttempts({ db: { orm } }: Services): Purge {
  const { id, userId, key } = attempts;
  return {
    table: attempts,
    since: attempts.openedAt,
    days: KEPT_DAYS.attempts,
    only: ne(attempts.status, 'running'),
    before: (ids) =>
      orm
        .insert(spentKeys)
        .select(orm.select({ userId, key }).from(attempts).where(inArray(id, ids)))
        .onConflictDoNothing(),
  };
}

function oldMails({ db, mailer }: Services): Purge {
  // The staff queue shows a support message from its row.
  const unanswered = db.orm
    .select({ id: staffTasks.id })
    .from(staffTasks)
    .where(
      and(eq(staffTasks.userId, mails.userId), eq(staffTasks.kind, 'support'), isNull(staffTasks.resolvedAt)),
    );
  return {
    table: mails,
    since: mails.createdAt,
    days: KEPT_DAYS.mails,
    only: and(ne(mails.status, 'sending'), or(ne(mails.kind, supportMail.name), notExists(unanswered))),
    // The files go before the commit, so a crash leaves the rows that name them.
    before: (ids) => mailer.forget(ids),
  };
}

export async function purgeOldRecords(services: Services): Promise<void> {
  const days = KEPT_DAYS.staffRecords;
  await purge(services, oldAttempts(services));
  await purge(services, oldMails(services));
  await purge(services, { table: staffActions, since: staffActions.at, days });
  await purge(services, { table: staffTasks, since: staffTasks.resolvedAt, days });
}
