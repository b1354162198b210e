import type { User } from '@luggage/core';
import { isNotNull, isNull } from 'drizzle-orm';
import { boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../db/columns';
import { EMAIL_TRIGRAMS, searchIndex, USER_WORDS } from '../db/search-terms';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey(),
    /** What authenticators know the user by, so that a passkey holds neither our id nor an e-mail address. */
    authSubject: uuid().notNull().defaultRandom(),
    email: text().notNull(),
    /** False from sign-up until a mailed code is entered, where mail really goes out. */
    emailConfirmed: boolean().notNull().default(true),
    name: text().notNull(),
    passwordHash: text().notNull(),
    role: text().$type<User['role']>().notNull().default('traveller'),
    createdAt: moment().notNull(),
    deletedAt: moment(),
    /** Set from deletion until erasure is done, in the database's own time. */
    eraseAfter: moment(),
  },
  (table) => [
    uniqueIndex('users_email').on(table.email).where(isNull(table.deletedAt)),
    index('users_to_erase').on(table.eraseAfter).where(isNotNull(table.eraseAfter)),
    searchIndex('users_name_search', USER_WORDS),
    searchIndex('users_email_search', EMAIL_TRIGRAMS),
  ],
);
export type UserRow = typeof users.$inferSelect;

/** One for each signed-in device. Deleting it ends that sign-in at once. */
export const signIns = pgTable(
  'sign_ins',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    refreshHash: text().notNull(),
    rotatedAt: moment().notNull(),
  },
  (table) => [index('sign_ins_user').on(table.userId), index('sign_ins_age').on(table.rotatedAt)],
);

/** Lets a device that comes back be told why it was signed out. It names no user. */
export const endedSignIns = pgTable(
  'ended_sign_ins',
  {
    id: uuid().primaryKey(),
    cause: text()
      .$type<'password_reset' | 'account_deleted' | 'address_claimed' | 'token_reused'>()
      .notNull(),
    endedAt: moment().notNull(),
  },
  (table) => [index('ended_sign_ins_age').on(table.endedAt)],
);
export type EndCause = typeof endedSignIns.$inferSelect.cause;
