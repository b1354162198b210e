import {
  customType,
  pgSchema,
  type ConvertCustomConfig,
  type PgCustomColumnBuilder,
} from 'drizzle-orm/pg-core';
import { toJson } from '../json';

/** The built-in providers' own records, which our transactions never touch. */
export const provider = pgSchema('provider');

// Drizzle hands a prepared statement's nulls to a column's encoder, which its own JSON and time columns mishandle.

export const moment = customType<{ data: Date; driverData: string | null }>({
  dataType: () => 'timestamp with time zone',
  toDriver: (value: Date | null) => value?.toISOString() ?? null,
  fromDriver: (value) => new Date(String(value)),
});

type DocumentColumn<Data> = PgCustomColumnBuilder<
  ConvertCustomConfig<'', { data: Data; driverData: unknown }>
>;

/** `json`, not `jsonb`: these are read whole, and text is quicker to store. */
export function document<Data>(): DocumentColumn<Data> {
  return customType<{ data: Data; driverData: unknown }>({
    dataType: () => 'json',
    toDriver: (value) => (value === null ? null : toJson(value)),
  })();
}

export const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });
