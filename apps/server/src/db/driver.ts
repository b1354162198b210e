import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

export type Orm = PgDatabase<PgQueryResultHKT>;

/** Where a statement runs: the pool, or the open transaction. */
export type CurrentConnection<Connection> = () => Connection | undefined;

/** What differs between a PostgreSQL server and the embedded database. */
export interface Driver<Connection> {
  orm: Orm;
  /** For pg-boss. Without values, the text may hold several statements. */
  runSql(text: string, values?: unknown[]): Promise<{ rows: unknown[] }>;
  inTransaction<Result>(work: (connection: Connection) => Promise<Result>): Promise<Result>;
  /** Runs the migrations and then `setUp`, while no other process does. */
  migrate(setUp: () => Promise<void>): Promise<void>;
  /** Whether a database server has just refused a write for lack of space. */
  diskIsFull(): boolean;
  close(): Promise<void>;
}

export class DatabaseDown extends Error {}
