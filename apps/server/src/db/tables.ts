import { pgTable, text } from 'drizzle-orm/pg-core';

/** Values made once and shared by every process. */
export const generatedSettings = pgTable('generated_settings', {
  name: text().primaryKey(),
  value: text().notNull(),
});
