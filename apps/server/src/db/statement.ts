// Prepared statements. Drizzle takes longer to build most queries than the database takes to run them, so those
// of quoting and booking are built once. Everything else uses `db.orm` directly.
import { getTableColumns, sql, type SQL, type Table } from 'drizzle-orm';
import type { Database } from './database';
import type { Orm } from './driver';

type ColumnName<Target extends Table> = keyof Target['_']['columns'] & keyof Target['$inferInsert'] & string;

/** Placeholders for a statement's values. A name that `Values` lacks does not compile. */
export interface Given<Values> {
  /** A value that goes to the driver as it is. */
  (name: keyof Values & string): SQL;
  /** For `values` and `set`: the values named after these columns, each encoded as its column is. */
  columns<Target extends Table, Name extends keyof Values & ColumnName<Target>>(
    table: Target,
    names: readonly Name[],
  ): Record<Name, SQL>;
}

export type Statement<Values, Result> = (db: Database, values: Values) => Promise<Result>;

interface Preparable<Result> {
  prepare(name: string): { execute(values?: Record<string, unknown>): Promise<Result> };
}

function columnPlaceholders<Name extends string>(
  table: Table,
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

const placeholders = Object.assign((name: string) => sql`${sql.placeholder(name)}`, {
  columns: columnPlaceholders,
});

let statementCount = 0;

export function statement<Values extends object, Result>(
  build: (orm: Orm, given: Given<Values>) => Preparable<Result>,
): Statement<Values, Result> {
  const name = `statement_${++statementCount}`;
  const prepared = new WeakMap<Database, ReturnType<Preparable<Result>['prepare']>>();
  return (db, values) => {
    let query = prepared.get(db);
    if (!query) prepared.set(db, (query = build(db.orm, placeholders).prepare(name)));
    return query.execute(values as Record<string, unknown>);
  };
}

/** Inserts a few whole rows in one statement, prepared once for each number of rows. */
export function rowInserter<Target extends Table>(
  table: Target,
): Statement<readonly Target['$inferSelect'][], void> {
  const names = Object.keys(getTableColumns(table));
  const byCount = new Map<number, Statement<object, unknown>>();
  return async (db, rows) => {
    const count = rows.length;
    if (count === 0) return;
    const blanks = (): unknown[] =>
      Array.from({ length: count }, (_, at) => columnPlaceholders(table, names, `_${at}`));
    const insert = byCount.get(count) ?? statement((orm) => orm.insert(table).values(blanks() as never[]));
    byCount.set(count, insert);
    const values: Record<string, unknown> = {};
    rows.forEach((row: Record<string, unknown>, at) =>
      names.forEach((name) => (values[`${name}_${at}`] = row[name])),
    );
    await insert(db, values);
  };
}
