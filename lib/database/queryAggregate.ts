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
