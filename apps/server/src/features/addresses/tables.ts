import type { PickupSpot, PostalAddress } from '@luggage/core';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { document } from '../../db/columns';
import { users } from '../../users/tables';

export const addresses = pgTable(
  'addresses',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Trips and orders copy this whole. */
    postal: document<PostalAddress>().notNull(),
    /** Rises when `postal` changes, which ends the quotes made with the old one. */
    version: integer().notNull().default(1),
    isDefault: boolean().notNull(),
    pickupSpot: text().$type<PickupSpot>(),
    driverNote: text(),
  },
  (table) => [
    index('addresses_user').on(table.userId, table.id),
    uniqueIndex('addresses_one_default')
      .on(table.userId)
      .where(sql`is_default`),
  ],
);
export type AddressRow = typeof addresses.$inferSelect;
