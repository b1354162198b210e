import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { document, moment } from '../../db/columns';
import { users } from '../../users/tables';

export const passkeys = pgTable(
  'passkeys',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    credentialId: text().notNull().unique('passkeys_credential'),
    /** COSE, as base64url. */
    publicKey: text().notNull(),
    counter: bigint({ mode: 'number' }).notNull(),
    name: text().notNull(),
    createdAt: moment().notNull(),
    lastUsedAt: moment(),
  },
  (table) => [index('passkeys_user').on(table.userId)],
);
export type PasskeyRow = typeof passkeys.$inferSelect;
export type NewPasskey = Pick<PasskeyRow, 'credentialId' | 'publicKey' | 'counter' | 'name'>;

/** One visit to the passkey window: the app opens it, the window earns a code, and the app redeems that. */
export const passkeyHandoffs = pgTable(
  'passkey_handoffs',
  {
    codeChallenge: text().primaryKey(),
    purpose: text().$type<'add' | 'sign_in'>().notNull(),
    /** For a sign-in, known once the passkey is verified. */
    userId: uuid().references(() => users.id),
    state: text().notNull(),
    redirectUri: text().notNull(),
    /** What the authenticator must sign. */
    challenge: text(),
    codeHash: text(),
    /** The one that was verified. A new one joins the account only when the signed-in app redeems the code. */
    passkey: document<NewPasskey>(),
    expiresAt: moment().notNull(),
  },
  (table) => [
    index('passkey_handoffs_expiry').on(table.expiresAt),
    index('passkey_handoffs_user').on(table.userId),
  ],
);
export type HandoffRow = typeof passkeyHandoffs.$inferSelect;
