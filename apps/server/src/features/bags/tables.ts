import type { Product } from '@luggage/core';
import { boolean, date, integer, numeric, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../../db/columns';
import { users } from '../../users/tables';

const MEASURE = { precision: 6, scale: 2, mode: 'number' } as const;

export const bagModels = pgTable('bag_models', {
  id: uuid().primaryKey(),
  sku: text().notNull().unique(),
  series: text().$type<Product['series']>().notNull(),
  name: text().notNull(),
  description: text().notNull(),
  lengthIn: numeric(MEASURE).notNull(),
  widthIn: numeric(MEASURE).notNull(),
  heightIn: numeric(MEASURE).notNull(),
  emptyWeightLb: numeric(MEASURE).notNull(),
  priceCents: integer().notNull(),
  depositCents: integer(),
  isPreorder: boolean().notNull(),
  estShipDate: date(),
  active: boolean().notNull(),
});

export const ownedBags = pgTable(
  'owned_bags',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    bagModelId: uuid()
      .notNull()
      .references(() => bagModels.id),
    quantity: integer().notNull(),
    addedAt: moment().notNull(),
  },
  (table) => [uniqueIndex('owned_bags_model').on(table.userId, table.bagModelId)],
);
