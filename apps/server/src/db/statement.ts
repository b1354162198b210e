import { getTableColumns, sql, type SQL, type Table } from 'drizzle-orm';
import type { Database } from './database';
import type { Orm } from './driver';

let statementCount = 0;

interface Preparable<Result> {
  prepare(name: string): { execute(values?: Record<string, unknown>): Promise<Result> };
}

/** A query built and planned once. Drizzle takes longer to build most queries than the database takes to run them. */
export function statement<Result>(
  build: (orm: Orm) => Preparable<Result>,
): (db: Database, values?: Record<string, unknown>) => Promise<Result> {
  const name = `statement_${++statementCount}`;
  const prepared = new WeakMap<Database, ReturnType<Preparable<Result>['prepare']>>();
  return (db, values) => {
    let query = prepared.get(db);
    if (!query) prepared.set(db, (query = build(db.orm).prepare(name)));
    return query.execute(values);
  };
}

/** A statement's value, passed to the driver as it is. */
export function given(name: string): SQL {
  return sql`${sql.placeholder(name)}`;
}

/** For `values` and `set`: a placeholder for each column, named and encoded as that column is. */
export function givenColumns<Target extends Table, Name extends keyof Target['_']['columns'] & string>(
  table: Target,
  names: readonly Name[],
  suffix = '',
): Record<Name, SQL> {
  const columns = getTableColumns(table);
  const entries = names.map((name) => [
    name,
    sql`${sql.param(sql.placeholder(name + suffix), columns[name])}`,
  ]);
  return Object.fromEntries(entries) as Record<Name, SQL>;
}

/** Inserts a few rows in one statement, prepared once for each number of rows. */
export function rowInserter<Target extends Table, Name extends keyof Target['_']['columns'] & string>(
  table: Target,
  names: readonly Name[],
): (
  db: Database,
  rows: Required<Pick<Target['$inferInsert'], Name & keyof Target['$inferInsert']>>[],
) => Promise<void> {
  const byCount = new Map<number, ReturnType<typeof statement>>();
  return async (db, rows) => {
    const count = rows.length;
    const insert =
      byCount.get(count) ??
      statement((orm) =>
        orm
          .insert(table)
          .values(Array.from({ length: count }, (_, at) => givenColumns(table, names, `_${at}`)) as never[]),
      );
    byCount.set(count, insert);
    const values: Record<string, unknown> = {};
    rows.forEach((row: Record<string, unknown>, at) =>
      names.forEach((name) => (values[`${name}_${at}`] = row[name])),
    );
    await insert(db, values);
  };
}
