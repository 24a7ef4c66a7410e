import type { SqlParameters, SqlReader } from '@/services/database';

/** Runs an aggregate query without GROUP BY, which always yields exactly one row. */
export async function queryAggregate<Row>(
  reader: SqlReader,
  sql: string,
  parameters?: SqlParameters,
): Promise<Row> {
  const [row] = await reader.queryRows<Row>(sql, parameters);
  if (row === undefined) throw new Error(`sql yielded no row: ${sql}`);
  return row;
}

/**
 * Runs a query whose only column is a `json_group_array`, and returns the array. For hundreds of
 * rows, parsing one string is faster than receiving each value from SQLite.
 */
export async function queryJsonArray<Item>(
  reader: SqlReader,
  sql: string,
  parameters?: SqlParameters,
): Promise<Item[]> {
  const row = await queryAggregate<Record<string, string>>(reader, sql, parameters);
  const [json] = Object.values(row) as [string];
  return JSON.parse(json) as Item[];
}
