import { index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../../db/columns';
import { users } from '../../users/tables';

export const rateCounts = pgTable(
  'rate_counts',
  { key: text().primaryKey(), count: integer().notNull(), resetsAt: moment().notNull() },
  (table) => [index('rate_counts_expiry').on(table.resetsAt)],
);

/** Where each user has signed in. Other people's failures never shut them out there. */
export const knownNetworks = pgTable(
  'known_networks',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    networkHash: text().notNull(),
    seenAt: moment().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.networkHash] }),
    index('known_networks_age').on(table.seenAt),
  ],
);

/** The code itself is stored nowhere: it is a keyed hash of the row's id. */
export const mailedCodes = pgTable(
  'mailed_codes',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    purpose: text().$type<'reset_password' | 'change_email' | 'confirm_email'>().notNull(),
    sentTo: text().notNull(),
    /** A hash of the network that asked for it, or empty if the signed-in user did. */
    askedFrom: text().notNull().default(''),
    tries: integer().notNull().default(0),
    /** Counted apart, so that a stranger's guesses cannot use up the asker's tries. */
    triesFromElsewhere: integer().notNull().default(0),
    expiresAt: moment().notNull(),
  },
  (table) => [
    uniqueIndex('mailed_codes_asker').on(table.userId, table.purpose, table.askedFrom),
    index('mailed_codes_expiry').on(table.expiresAt),
  ],
);
export type MailedCodeRow = typeof mailedCodes.$inferSelect;
