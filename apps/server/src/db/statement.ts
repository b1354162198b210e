// Prepared statements. Drizzle takes longer to build most queries than the database takes to run them, so those
// of quoting and booking are built once. Everything else uses `db.orm` directly.
import { eq, getTableColumns, sql, type Column, type SQL, type Table } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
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

interface Prepared<Result> {
  execute(values?: Record<string, unknown>): Promise<Result>;
}

interface Preparable<Result> {
  prepare(name: string): Prepared<Result>;
}

/** `keyOf` says under which key each named value will be passed. */
function placeholders<Values>(keyOf: (name: string) => string): Given<Values> {
  function columns<Name extends string>(table: Table, names: readonly Name[]): Record<Name, SQL> {
    const encoders = getTableColumns(table);
    const entries = names.map((name) => [
      name,
      sql`${sql.param(sql.placeholder(keyOf(name)), encoders[name])}`,
    ]);
    return Object.fromEntries(entries) as Record<Name, SQL>;
  }
  return Object.assign((name: string) => sql`${sql.placeholder(keyOf(name))}`, { columns });
}

let statementCount = 0;

function preparer<Result>(build: (orm: Orm) => Preparable<Result>): (db: Database) => Prepared<Result> {
  const name = `statement_${++statementCount}`;
  const prepared = new WeakMap<Database, Prepared<Result>>();
  return (db) => {
    let query = prepared.get(db);
    if (!query) prepared.set(db, (query = build(db.orm).prepare(name)));
    return query;
  };
}

export function statement<Values extends object, Result>(
  build: (orm: Orm, given: Given<Values>) => Preparable<Result>,
): Statement<Values, Result> {
  const given = placeholders<Values>((name) => name);
  const queryOn = preparer((orm) => build(orm, given));
  return (db, values) => queryOn(db).execute(values as Record<string, unknown>);
}

/** A statement about a few rows at once, prepared once for each number of rows. */
export function rowsStatement<Row extends object, Result>(
  build: (orm: Orm, rows: Given<Row>[]) => Preparable<Result>,
): Statement<readonly Row[], Result> {
  function prepareFor(count: number): Statement<readonly Row[], Result> {
    const keys = Array.from({ length: count }, () => new Map<string, string>());
    const given = keys.map((own, at) =>
      placeholders<Row>((name) => (own.set(name, `${name}_${at}`), `${name}_${at}`)),
    );
    const queryOn = preparer((orm) => build(orm, given));
    return (db, rows) => {
      const query = queryOn(db);
      const values: Record<string, unknown> = {};
      rows.forEach((row, at) => keys[at]?.forEach((key, name) => (values[key] = row[name as keyof Row])));
      return query.execute(values);
    };
  }
  const byCount: Statement<readonly Row[], Result>[] = [];
  return (db, rows) => (byCount[rows.length] ??= prepareFor(rows.length))(db, rows);
}

/** Inserts a few whole rows in one statement. */
export function rowInserter<Target extends Table>(
  table: Target,
): Statement<readonly Target['$inferSelect'][], void> {
  const names = Object.keys(getTableColumns(table)) as never[];
  const insert = rowsStatement((orm, rows: Given<Target['$inferSelect']>[]) =>
    orm.insert(table).values(rows.map((given) => given.columns(table, names)) as never[]),
  );
  return async (db, rows) => {
    if (rows.length > 0) await insert(db, rows);
  };
}

/** The given rows as a table for an update to read `from`, and its columns, which are typed like those of `table`. */
export function asTable<Row, Target extends Table, Name extends keyof Row & ColumnName<Target>>(
  rows: Given<Row>[],
  table: Target,
  names: readonly Name[],
): { from: SQL; columns: Record<Name, SQL> } {
  const typeOf = (name: string): SQL => sql.raw(getTableColumns<Table>(table)[name]?.getSQLType() ?? '');
  const tuples = rows
    .map((given) => given.columns(table, names))
    .map((row) => sql`${names.map((name) => sql`${row[name]}::${typeOf(name)}`)}`);
  const columns = names.map((name) => [name, sql`given.${sql.identifier(name)}`]);
  return {
    from: sql`(values ${sql.join(tuples, sql`, `)}) as given ${names.map((name) => sql.identifier(name))}`,
    columns: Object.fromEntries(columns) as Record<Name, SQL>,
  };
}

/** Sets these columns (by default, all) of a few rows, each to its own values, in one statement. */
export function rowUpdater<Target extends Table & { id: Column }, Name extends ColumnName<Target>>(
  table: Target,
  names: readonly Name[] = Object.keys(getTableColumns(table)) as Name[],
): Statement<readonly Pick<Target['$inferSelect'], Name | 'id'>[], void> {
  const update = rowsStatement((orm, rows: Given<Record<string, unknown>>[]) => {
    const {
      from,
      columns: { id, ...values },
    } = asTable<Record<string, unknown>, Table, string>(rows, table, [...new Set(['id', ...names])]);
    return orm
      .update(table as PgTable)
      .set(values)
      .from(from)
      .where(eq(table.id, id));
  });
  return async (db, rows) => {
    if (rows.length > 0) await update(db, rows);
  };
}
