import { sql, type Column, type InferColumnsDataTypes, type SQL } from 'drizzle-orm';

interface JsonRow<Row> {
  json: SQL;
  read: (values: unknown[]) => Row;
}

/** Lets a statement carry another table's rows as JSON, and decodes each as its columns would. */
export function jsonRow<Columns extends Record<string, Column>>(
  columns: Columns,
): JsonRow<InferColumnsDataTypes<Columns>> {
  const entries = Object.entries(columns);
  return {
    json: sql`json_build_array${Object.values(columns)}`,
    read(values) {
      const row: Record<string, unknown> = {};
      entries.forEach(([name, column], at) => {
        row[name] = values[at] === null ? null : column.mapFromDriverValue(values[at]);
      });
      return row as InferColumnsDataTypes<Columns>;
    },
  };
}
